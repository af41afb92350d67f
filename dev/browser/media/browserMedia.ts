import { createQueue } from '../../../src/live/queue';
import { CHOSEN_PHOTO_SIDE } from '../../../src/services/camera';
import { writeWhole } from '../../../src/services/files';
import type { AssetUris } from '../../../src/services/photoLibrary';
import type { VideoEncoder } from '../../../src/services/videoEncoder';
import type { StandIns } from '../../stand-ins/standIns';
import { canvasTypesetter } from './canvasTypesetter';
import { LANDSCAPES, paintLandscape } from './landscape';
import { decodePhoto, jpegOf, photoMetadata } from './photos';
import { videos } from './videos';

const STILL_SIDE = 1280;

/** The user's own files lie outside the app's folders, as a phone's photo library does. */
const shelf = () => caches.open('photo-library');

/** A ref is `sample:kind:number:…` or `own:kind:key`. Samples repeat after a dozen scenes. */
function sourceOf(ref: string) {
  const [origin, kind, key] = ref.split(':');
  const scene = origin === 'sample' ? Number(key) % LANDSCAPES : null;
  return { isVideo: kind === 'video', scene, address: `/${origin}/${kind}/${scene ?? key}` };
}

async function fileOf(ref: string) {
  const { scene, address } = sourceOf(ref);
  if (scene !== null) return (await videos()).sampleClip(scene);
  const stored = await (await shelf()).match(address);
  if (!stored) throw new Error('That item is no longer in the photo library.');
  return stored.blob();
}

async function stillOf(ref: string, maxSide: number) {
  const { isVideo, scene } = sourceOf(ref);
  if (scene === null) {
    const decode = isVideo ? (await videos()).firstFrame : decodePhoto;
    return jpegOf(await decode(await fileOf(ref)), maxSide);
  }
  const canvas = new OffscreenCanvas(1200, 900);
  paintLandscape(canvas, scene);
  return jpegOf(canvas, maxSide);
}

/** Gives the stand-in library and camera real pictures, and adds the WebCodecs encoder. */
export function browserMedia({ photoLibrary, camera, files }: StandIns) {
  const shown = new Map<string, Promise<AssetUris>>();
  // A map full of pins would otherwise have every sample painted in one task.
  const inTurn = createQueue();
  let chosen = 0;

  async function show(ref: string): Promise<AssetUris> {
    return {
      still: URL.createObjectURL(await stillOf(ref, STILL_SIDE)),
      video: sourceOf(ref).isVideo ? URL.createObjectURL(await fileOf(ref)) : null,
    };
  }

  async function copyPhoto(ref: string, name: string, maxSide: number) {
    const jpeg = await stillOf(ref, maxSide);
    return writeWhole(files, 'cache', name, new Uint8Array(await jpeg.arrayBuffer()));
  }

  const videoEncoder: VideoEncoder = {
    begin: async (name, format) => (await videos()).beginVideo(files, name, format),
  };

  return {
    videoEncoder,
    fallbackTypesetter: canvasTypesetter,
    camera: {
      ...camera,
      choosePhoto: async () =>
        camera.outcome.get() === 'cancel'
          ? null
          : copyPhoto(`sample:photo:${chosen++}`, `${crypto.randomUUID()}.jpg`, CHOSEN_PHOTO_SIDE),
    },
    photoLibrary: {
      ...photoLibrary,
      copyPhoto,
      copyVideo: async (ref: string, name: string) =>
        (await videos()).bareCopy(files, await fileOf(ref), name),

      async urisOf(ref: string) {
        if (!(await photoLibrary.urisOf(ref))) return null;
        const { address } = sourceOf(ref);
        if (!shown.has(address))
          shown.set(
            address,
            inTurn(() => show(ref)),
          );
        return shown.get(address)!;
      },

      /** Without its own metadata, the file counts as taken here and now. */
      async addFile(file: File, { ownMetadata }: { ownMetadata: boolean }) {
        const type = /\.hei[cf]$/i.test(file.name) ? 'image/heic' : file.type;
        const kind = type.startsWith('video/') ? 'video' : 'photo';
        const ref = `own:${kind}:${crypto.randomUUID()}`;
        const { address } = sourceOf(ref);
        await (await shelf()).put(address, new Response(new Blob([file], { type })));
        try {
          shown.set(address, Promise.resolve(await show(ref)));
        } catch (cause) {
          await (await shelf()).delete(address);
          throw new Error(`This browser can’t show “${file.name}”.`, { cause });
        }
        if (!ownMetadata) return photoLibrary.add([{ ref, kind }]);

        const read = kind === 'video' ? (await videos()).videoMetadata : photoMetadata;
        // Formats such as PNG have none to read.
        const own = await read(file).catch(() => null);
        const takenAt = own?.takenAt ?? file.lastModified;
        return photoLibrary.add([{ ref, kind, takenAt, position: own?.position ?? null }]);
      },
    },
  };
}
