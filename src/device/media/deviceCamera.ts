import type * as ExpoImagePicker from 'expo-image-picker';
import { CHOSEN_PHOTO_SIDE, type Camera } from '../../services/camera';
import type { Discard, JpegCopier } from './jpegCopier';

type Picker = Pick<
  typeof ExpoImagePicker,
  'launchCameraAsync' | 'launchImageLibraryAsync' | 'requestCameraPermissionsAsync'
>;

interface Deps {
  copyJpeg: JpegCopier;
  discard: Discard;
  newId: () => string;
}

const uriOf = ({ assets }: ExpoImagePicker.ImagePickerResult) => assets?.[0]?.uri ?? null;

export function deviceCamera(picker: Picker, { copyJpeg, discard, newId }: Deps): Camera {
  async function shoot(mediaTypes: ExpoImagePicker.MediaType[]) {
    if (!(await picker.requestCameraPermissionsAsync()).granted)
      throw new Error('The camera is turned off for this app. You can allow it in Settings.');
    return picker.launchCameraAsync({ mediaTypes, quality: 0.92 });
  }

  return {
    capture: async () => uriOf(await shoot(['images', 'videos'])),
    async choosePhoto(from) {
      // The system's picker runs outside the app, so it needs no access to the library.
      const uri = uriOf(
        await (from === 'camera'
          ? shoot(['images'])
          : picker.launchImageLibraryAsync({ mediaTypes: ['images'] })),
      );
      return uri && copyJpeg(uri, `${newId()}.jpg`, CHOSEN_PHOTO_SIDE).finally(() => discard(uri));
    },
  };
}
