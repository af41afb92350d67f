import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const timing = { animationDuration: 280, animationTimingFunction: 'ease-out' } as const;
const fade = { ...timing, animationName: { from: { opacity: 0 } } };
const rise = {
  ...timing,
  animationName: { from: { opacity: 0, transform: [{ translateY: 12 }] } },
};

export function Appear({ style, inPlace, ...props }: ViewProps & { inPlace?: boolean }) {
  const still = useReducedMotion() || inPlace;
  return <Animated.View style={[style, still ? fade : rise]} {...props} />;
}
