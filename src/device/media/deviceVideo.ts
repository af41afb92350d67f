import type { VideoFilesModule } from '../../../modules/video-files';
import type { Files } from '../../services/files';
import type { VideoEncoder } from '../../services/videoEncoder';

export function deviceVideo(native: VideoFilesModule, files: Files) {
  // An empty file makes the folder and gives the URI. The module then replaces it.
  const reserve = async (name: string) => (await files.create('cache', name)).close();

  const encoder: VideoEncoder = {
    async begin(name, { width, height, fps, bitsPerSecond }) {
      const uri = await reserve(name);
      await native.begin(uri, width, height, fps, bitsPerSecond);
      return {
        addFrame: (pixels) => native.addFrame(pixels),
        finish: () => native.finish().then(() => uri),
        cancel: () => native.cancel().then(() => files.remove('cache', name)),
      };
    },
  };

  async function copyVideo(ref: string, name: string) {
    const uri = await reserve(name);
    await native.exportBare(ref.replace('ph://', ''), uri);
    return uri;
  }

  return { encoder, copyVideo };
}
