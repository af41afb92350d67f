import type { heicTo } from 'heic-to';

type Picture = ImageBitmap | OffscreenCanvas | HTMLCanvasElement;

let heicDecoder: Promise<typeof heicTo> | undefined;

/** Chromium can't read an iPhone's HEIC. The decoder is 3 MB, so it stays out of the bundle. */
function loadHeicDecoder() {
  return (heicDecoder ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/vendor/heic-to.js';
    script.onload = () => resolve(Reflect.get(window, 'HeicTo') as typeof heicTo);
    script.onerror = () => reject(new Error('The HEIC decoder did not load.'));
    document.head.append(script);
  }));
}

export async function decodePhoto(blob: Blob): Promise<Picture> {
  if (!/hei[cf]/.test(blob.type)) return createImageBitmap(blob);
  return (await loadHeicDecoder())({ blob, type: 'bitmap' });
}

export function jpegOf(picture: Picture, maxSide: number) {
  const scale = Math.min(1, maxSide / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(
    Math.round(picture.width * scale),
    Math.round(picture.height * scale),
  );
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.88 });
}

export async function photoMetadata(photo: Blob) {
  const { default: exifr } = await import('exifr/dist/lite.esm.mjs');
  const tags = ((await exifr.parse(await photo.arrayBuffer(), { reviveValues: false })) ?? {}) as {
    DateTimeOriginal?: string;
    OffsetTimeOriginal?: string;
    latitude?: number;
    longitude?: number;
  };
  const { DateTimeOriginal = '', OffsetTimeOriginal = '', latitude = NaN, longitude = NaN } = tags;
  // A time with no zone is read in the local one, as a phone's library reads it.
  const time = DateTimeOriginal.replace(/(\d+):(\d+):(\d+) /, '$1-$2-$3T') + OffsetTimeOriginal;
  return {
    takenAt: Date.parse(time) || undefined,
    position: Number.isFinite(latitude + longitude) ? { lat: latitude, lon: longitude } : null,
  };
}
