import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import type { Typesetter } from '../../../src/services/typesetter';

const BEYOND_BUNDLED_FONTS = /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic} -\u00ff\u2000-\u206f]/u;
/** More pixels a unit than any picture has. */
const SHARPNESS = 2;
const LINE_HEIGHT = 1.5;
/** How far below the middle of a line Skia sets the bundled fonts, in ems. */
const BASELINE_DROP = 0.36;

export const canvasTypesetter: Typesetter = (text, { font, fontSize, color, within }) => {
  if (!BEYOND_BUNDLED_FONTS.test(text)) return null;
  const context = new OffscreenCanvas(1, 1).getContext('2d')!;
  const face = `${fontSize}px "${font}", TextStrong, sans-serif`;
  context.font = face;
  const widthOf = (line: string) => context.measureText(line).width;

  const letters = Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
  let line = text;
  while (widthOf(line) > within && letters.pop()) line = `${letters.join('')}…`;
  const box = { width: Math.ceil(widthOf(line)) || 1, height: Math.ceil(fontSize * LINE_HEIGHT) };

  return {
    getMaxIntrinsicWidth: () => box.width,
    getHeight: () => box.height,
    dispose() {},
    paint(canvas, x, y) {
      const size = { width: box.width * SHARPNESS, height: box.height * SHARPNESS };
      // Resizing resets the context.
      Object.assign(context.canvas, size);
      Object.assign(context, { font: face, fillStyle: color });
      context.scale(SHARPNESS, SHARPNESS);
      context.fillText(line, 0, box.height / 2 + fontSize * BASELINE_DROP);

      const pixels = context.getImageData(0, 0, size.width, size.height).data;
      const data = Skia.Data.fromBytes(new Uint8Array(pixels.buffer));
      const format = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
      const image = Skia.Image.MakeImage(format, data, size.width * 4)!;
      const [from, to] = [
        { x: 0, y: 0, ...size },
        { x, y, ...box },
      ];
      canvas.drawImageRectOptions(image, from, to, FilterMode.Linear, MipmapMode.Linear);
      image.dispose();
    },
  };
};
