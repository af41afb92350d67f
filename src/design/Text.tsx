import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorRole } from './palette';
import { useColors } from './theme';

const variants = StyleSheet.create({
  hero: {
    fontFamily: 'RoundedHeavy',
    fontSize: 52,
    lineHeight: 60,
    letterSpacing: -1.2,
    fontVariant: ['tabular-nums'],
  },
  largeTitle: { fontFamily: 'RoundedHeavy', fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: 'RoundedHeavy', fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  figure: {
    fontFamily: 'RoundedHeavy',
    fontSize: 22,
    lineHeight: 28,
    fontVariant: ['tabular-nums'],
  },
  headline: { fontFamily: 'Rounded', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Text', fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  footnote: { fontFamily: 'Text', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'TextStrong', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'TextStrong', fontSize: 11, lineHeight: 14 },
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorRole;
  centred?: boolean;
}

export function Text({ variant = 'body', color = 'text', centred, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      // Large type needs less help from the system's text size than small type does.
      maxFontSizeMultiplier={variants[variant].fontSize > 20 ? 1.3 : 2}
      style={[
        variants[variant],
        { color: colors[color] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
