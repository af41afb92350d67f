import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactNode } from 'react';
import type { WalkCardProps } from './liveActivity';

/**
 * Babel turns this function into text that the widget extension runs by itself. It can use only its
 * arguments and @expo/ui, and no syntax that needs one of Babel's helpers.
 */
export const WalkCard = (
  card: WalkCardProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout => {
  'widget';
  const colors = card.colors;
  const countsFrom = environment.isStale ? null : card.countsFrom;
  const tint = countsFrom ? colors.accent : colors.earned;
  const status = countsFrom ? 'Walking' : environment.isStale ? 'Tap to continue' : 'Paused';
  const weekMs = 7 * 24 * 3_600_000;

  const figure = (size: number, color: string) => [
    font({ size, weight: 'bold', design: 'rounded' }),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];
  const icon = (size: number) => (
    <Image
      systemName={countsFrom ? 'figure.walk' : 'pause.fill'}
      size={size}
      color={tint}
      modifiers={[accessibilityLabel(status)]}
    />
  );
  const distance = (size: number) => (
    <Text modifiers={figure(size, colors.text)}>{card.text.distance}</Text>
  );
  const clock = (size: number, color: string) => {
    // A ticking text takes all the width that it is offered.
    const modifiers = figure(size, color).concat(
      multilineTextAlignment('trailing'),
      frame({ maxWidth: size * 4.2, alignment: 'trailing' }),
    );
    if (!countsFrom) return <Text modifiers={modifiers}>{card.text.duration}</Text>;
    const interval = { lower: new Date(countsFrom), upper: new Date(countsFrom + weekMs) };
    return <Text timerInterval={interval} countsDown={false} modifiers={modifiers} />;
  };
  const stat = (label: string, alignment: 'leading' | 'center' | 'trailing', value: ReactNode) => (
    <VStack alignment={alignment} spacing={0}>
      {value}
      <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.secondary)]}>{label}</Text>
    </VStack>
  );

  const heading = (
    <HStack spacing={6}>
      {icon(16)}
      <Text modifiers={figure(15, tint)}>{status}</Text>
    </HStack>
  );
  const stats = (
    <HStack spacing={8}>
      {stat('Distance', 'leading', distance(26))}
      <Spacer />
      {stat('Steps', 'center', <Text modifiers={figure(26, colors.text)}>{card.text.steps}</Text>)}
      <Spacer />
      {stat('Time', 'trailing', clock(26, colors.text))}
    </HStack>
  );

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={8}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.ground)]}
      >
        {heading}
        {stats}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={2} modifiers={[padding({ all: 10 })]}>
        {heading}
        <HStack>
          {distance(18)}
          <Spacer />
          {clock(18, colors.text)}
        </HStack>
      </VStack>
    ),
    minimal: icon(15),
    compactLeading: (
      <HStack spacing={4}>
        {icon(14)}
        {distance(13)}
      </HStack>
    ),
    compactTrailing: clock(13, tint),
    expandedLeading: <HStack modifiers={[padding({ leading: 8, top: 6 })]}>{heading}</HStack>,
    expandedBottom: <HStack modifiers={[padding({ horizontal: 8, top: 4 })]}>{stats}</HStack>,
  };
};
