import type * as ExpoImageManipulator from 'expo-image-manipulator';
import { readWhole, writeWhole, type Files } from '../../services/files';

const QUALITY = 0.88;

type Manipulator = Pick<typeof ExpoImageManipulator, 'ImageManipulator' | 'SaveFormat'>;

/** Deletes a file that a library left in its own folder, which Delete all data doesn't empty. */
export type Discard = (uri: string) => void;

export type JpegCopier = ReturnType<typeof jpegCopier>;

/** The manipulator encodes bare pixels, so a copy keeps none of the original's metadata. */
export function jpegCopier(manipulator: Manipulator, files: Files, discard: Discard) {
  return async (source: string, name: string, maxSide: number) => {
    const context = manipulator.ImageManipulator.manipulate(source);
    // A photo's pixels take up to 200 MB, which can't wait for the garbage collector.
    const held: { release(): void }[] = [context];
    try {
      let image = await context.renderAsync();
      held.push(image);
      if (Math.max(image.width, image.height) > maxSide) {
        context.resize(image.width > image.height ? { width: maxSide } : { height: maxSide });
        image = await context.renderAsync();
        held.push(image);
      }
      const saved = await image.saveAsync({
        format: manipulator.SaveFormat.JPEG,
        compress: QUALITY,
      });
      held.push({ release: () => discard(saved.uri) });
      return await writeWhole(files, 'cache', name, await readWhole(files, saved.uri));
    } finally {
      for (const resource of held) resource.release();
    }
  };
}
