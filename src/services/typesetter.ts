import type { SkParagraph } from '@shopify/react-native-skia';

interface LineStyle {
  font: string;
  fontSize: number;
  color: string;
  /** A longer line is cut short. */
  within: number;
}

/**
 * Sets a line with the system's fonts, where Skia can't reach them as it does on a phone. Null for
 * text that the bundled fonts cover.
 */
export type Typesetter = (
  text: string,
  style: LineStyle,
) => Pick<SkParagraph, 'getMaxIntrinsicWidth' | 'getHeight' | 'paint' | 'dispose'> | null;
