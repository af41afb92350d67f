import { randomUUID } from 'expo-crypto';
import * as FileSystem from 'expo-file-system';
import * as manipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { VideoFiles } from '../../../modules/video-files';
import type { Services } from '../../services/services';
import { appFiles } from '../system/appFiles';
import { deviceCamera } from './deviceCamera';
import { devicePhotoLibrary } from './devicePhotoLibrary';
import { deviceShareSheet } from './deviceShareSheet';
import { deviceVideo } from './deviceVideo';
import { jpegCopier } from './jpegCopier';

export function mediaServices() {
  const files = appFiles(FileSystem);
  const discard = (uri: string) => new FileSystem.File(uri).delete();
  const copyJpeg = jpegCopier(manipulator, files, discard);
  const video = VideoFiles && deviceVideo(VideoFiles, files);
  return {
    photoLibrary: {
      ...devicePhotoLibrary(MediaLibrary, { platform: Platform.OS, discard }),
      copyPhoto: copyJpeg,
      copyVideo: video?.copyVideo,
    },
    camera: deviceCamera(ImagePicker, { copyJpeg, discard, newId: randomUUID }),
    shareSheet: deviceShareSheet(Share),
    videoEncoder: video?.encoder,
  } satisfies Partial<Services>;
}
