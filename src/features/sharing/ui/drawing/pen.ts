import type { SkImage, SkPath, SkPathBuilder, SkPoint, SkRect } from '@shopify/react-native-skia';
import type { FontName, Kit } from './kit';

export type Box = SkRect;
export type Point = SkPoint;

export type Outline = (path: SkPathBuilder) => void;

export interface Ink {
  color: string;
  alpha?: number;
  /** A line's width. Without it, the shape is filled. */
  stroke?: number;
  blend?: 'SrcOver' | 'DstOver' | 'Lighten';
}

export interface Lettering {
  font: FontName;
  size: number;
  color: string;
  /** In ems. */
  tracking?: number;
  align?: 'left' | 'centre' | 'right';
  /** Longer text shrinks to `minSize`, and is then cut short. */
  maxWidth?: number;
  minSize?: number;
}

export const grown = ({ x, y, width, height }: Box, by: number): Box => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});

const UNBOUNDED = 100_000;
const ALIGNMENT = { left: 0, centre: 0.5, right: 1 };

export type Pen = ReturnType<typeof createPen>;

/** An offscreen surface for an area measured in units of `scale` pixels. It must be disposed of. */
export function createPen(kit: Kit, area: Omit<Box, 'x' | 'y'> & Partial<Point>, scale: number) {
  const { library, typesetter } = kit;
  const { Skia, BlendMode, ClipOp, FilterMode, MipmapMode, PaintStyle, StrokeCap } = library;
  const [width, height] = [Math.round(area.width * scale), Math.round(area.height * scale)];
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is too little memory to draw the picture.');
  const canvas = surface.getCanvas();
  canvas.scale(scale, scale);
  canvas.translate(-(area.x ?? 0), -(area.y ?? 0));
  const paint = Skia.Paint();
  paint.setStrokeJoin(library.StrokeJoin.Round);

  let lastColor = '';

  function paintOf({ color, alpha = 1, stroke, blend = 'SrcOver' }: Ink) {
    if (color !== lastColor) paint.setColor(Skia.Color((lastColor = color)));
    paint.setAlphaf(alpha);
    paint.setBlendMode(BlendMode[blend]);
    paint.setStyle(stroke ? PaintStyle.Stroke : PaintStyle.Fill);
    paint.setStrokeWidth(stroke ?? 0);
    // Round ends would show as beads where the pieces of a see-through line meet.
    paint.setStrokeCap(alpha < 1 ? StrokeCap.Butt : StrokeCap.Round);
    return paint;
  }

  function typeset(
    text: string,
    { font, color, tracking = 0 }: Lettering,
    fontSize: number,
    within: number,
  ) {
    const line = kit.fallback?.(text, { font, fontSize, color, within });
    if (line) return line;
    typesetter.reset();
    typesetter.pushStyle({
      // The rounded face has no Greek.
      fontFamilies: [font, 'TextStrong'],
      fontSize,
      color: Skia.Color(color),
      letterSpacing: tracking * fontSize,
    });
    typesetter.addText(text);
    const paragraph = typesetter.build();
    paragraph.layout(within);
    return paragraph;
  }

  function transformed(transform: () => void, draw: () => void) {
    canvas.save();
    transform();
    draw();
    canvas.restore();
  }

  function withPath(outline: Outline, draw: (path: SkPath) => void) {
    const builder = Skia.PathBuilder.Make();
    outline(builder);
    const path = builder.detach();
    draw(path);
    path.dispose();
    builder.dispose();
  }

  const rounded = (rect: Box, corner: number) => ({ rect, rx: corner, ry: corner });

  return {
    kit,
    scale,
    clear: (color: string) => canvas.clear(Skia.Color(color)),
    box: (box: Box, ink: Ink, corner = 0) => canvas.drawRRect(rounded(box, corner), paintOf(ink)),
    dot: ({ x, y }: Point, radius: number, ink: Ink) =>
      canvas.drawCircle(x, y, radius, paintOf(ink)),

    shape: (outline: Outline, ink: Ink) =>
      withPath(outline, (path) => canvas.drawPath(path, paintOf(ink))),

    /** `at.y` is the middle of the line. Returns the text's width. */
    text(text: string, at: Point, style: Lettering) {
      const { size, minSize = size, maxWidth = UNBOUNDED, align = 'left' } = style;
      let paragraph = typeset(text, style, size, UNBOUNDED);
      const fit = maxWidth / paragraph.getMaxIntrinsicWidth();
      if (fit < 1) {
        paragraph.dispose();
        paragraph = typeset(text, style, Math.max(minSize, size * fit * 0.98), maxWidth);
      }
      const used = Math.min(maxWidth, paragraph.getMaxIntrinsicWidth());
      paragraph.paint(canvas, at.x - used * ALIGNMENT[align], at.y - paragraph.getHeight() / 2);
      paragraph.dispose();
      return used;
    },

    /** Fills a square with the middle of an encoded photo. */
    photo(bytes: Uint8Array, square: Box) {
      const data = Skia.Data.fromBytes(bytes);
      const image = Skia.Image.MakeImageFromEncoded(data);
      data.dispose();
      if (!image) return;
      const side = Math.min(image.width(), image.height());
      const middle = {
        x: (image.width() - side) / 2,
        y: (image.height() - side) / 2,
        width: side,
        height: side,
      };
      canvas.drawImageRectOptions(
        image,
        middle,
        square,
        FilterMode.Linear,
        MipmapMode.Linear,
        paintOf({ color: 'black' }),
      );
      image.dispose();
    },

    /** Copies another surface of the same scale onto this one, pixel for pixel. */
    layer(source: { snapshot(): SkImage }, at: Point, alpha = 1) {
      const image = source.snapshot();
      transformed(
        () => canvas.scale(1 / scale, 1 / scale),
        () =>
          canvas.drawImage(image, at.x * scale, at.y * scale, paintOf({ color: 'black', alpha })),
      );
      image.dispose();
    },

    within: (box: Box, corner: number, draw: () => void) =>
      transformed(() => canvas.clipRRect(rounded(box, corner), ClipOp.Intersect, corner > 0), draw),
    inside: (outline: Outline, draw: () => void) =>
      withPath(outline, (path) =>
        transformed(() => canvas.clipPath(path, ClipOp.Intersect, false), draw),
      ),
    turned: (degrees: number, { x, y }: Point, draw: () => void) =>
      transformed(() => canvas.rotate(degrees, x, y), draw),

    snapshot: () => surface.makeImageSnapshot(),
    png() {
      const image = surface.makeImageSnapshot();
      const bytes = image.encodeToBytes();
      image.dispose();
      return bytes;
    },
    rgba() {
      const format = {
        colorType: library.ColorType.RGBA_8888,
        alphaType: library.AlphaType.Unpremul,
      };
      const pixels = canvas.readPixels(0, 0, { width, height, ...format });
      if (!pixels) throw new Error('There is too little memory to draw the video.');
      return pixels as Uint8Array;
    },
    dispose() {
      paint.dispose();
      surface.dispose();
    },
  };
}

/** Skia's memory lies outside the JavaScript heap, where no collector would free it in time. */
export async function disposing<Held extends { dispose(): void }, Result>(
  held: Held,
  work: (held: Held) => Result | Promise<Result>,
) {
  try {
    return await work(held);
  } finally {
    held.dispose();
  }
}
