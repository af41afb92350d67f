import type * as ReactNativeSkia from '@shopify/react-native-skia';
import type { fontFiles } from '../../../../design/fonts';
import type { Typesetter } from '../../../../services/typesetter';

export type FontName = keyof typeof fontFiles;

type SkiaLibrary = Pick<
  typeof ReactNativeSkia,
  | 'Skia'
  | 'AlphaType'
  | 'BlendMode'
  | 'ClipOp'
  | 'ColorType'
  | 'FilterMode'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'StrokeCap'
  | 'StrokeJoin'
>;

export type Kit = ReturnType<typeof createKit>;

/** Skia is handed in, so that its headless build can draw the same pictures in Node. */
export function createKit(
  library: SkiaLibrary,
  fonts: Iterable<readonly [string, ReactNativeSkia.SkData]>,
  fallback?: Typesetter,
) {
  const { Skia } = library;
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [name, data] of fonts) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error('A font could not be loaded.');
    provider.registerFont(typeface, name);
  }
  // On a phone, paragraphs fall back to the system's fonts for other scripts and emoji, and shape
  // them. `drawText` would draw boxes.
  const typesetter = Skia.ParagraphBuilder.Make({ maxLines: 1, ellipsis: '…' }, provider);
  return { library, typesetter, fallback };
}
