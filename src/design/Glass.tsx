import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { floating, radius, useColors, useScheme } from './theme';

/** A frosted pane for whatever floats over the map. */
export function Glass({
  corner = radius.card,
  style,
  children,
  ...props
}: ViewProps & { corner?: number }) {
  const colors = useColors();
  const pane = [StyleSheet.absoluteFill, { borderRadius: corner, overflow: 'hidden' as const }];
  return (
    <View style={[floating, { borderRadius: corner }, style]} {...props}>
      <BlurView tint={useScheme()} intensity={40} style={pane} />
      <View
        style={[
          pane,
          { backgroundColor: colors.glass, borderColor: colors.glassEdge, borderWidth: 1 },
        ]}
      />
      {children}
    </View>
  );
}
