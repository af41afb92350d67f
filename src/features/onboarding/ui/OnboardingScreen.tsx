import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Appear } from '../../../design/Appear';
import { Button } from '../../../design/Button';
import type { IconName } from '../../../design/iconPaths';
import { Text } from '../../../design/Text';
import { radius, space, useColors } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';
import type { OnboardingStep } from '../onboarding';
import { FirstWalk } from './FirstWalk';

const PAGES: Record<
  OnboardingStep,
  { icon: IconName; title: string; reason: string; allow: string }
> = {
  location: {
    icon: 'locate',
    title: 'Every walk\nclears the fog',
    reason:
      'Your location lifts it as you go, even from your pocket. No account: your walks stay yours.',
    allow: 'Allow location',
  },
  motion: {
    icon: 'steps',
    title: 'Count your steps\nalong the way',
    reason: 'The motion sensor counts your steps on each walk and through the day.',
    allow: 'Allow motion',
  },
  health: {
    icon: 'heart',
    title: 'Bring your\npast walks',
    reason:
      'Walks and hikes in Apple Health clear your map from the start. New ones are saved there too, if you allow it.',
    allow: 'Allow Health',
  },
  photos: {
    icon: 'camera',
    title: 'See photos where\nyou took them',
    reason: 'Photos and videos from a walk appear along its route. They stay in your library.',
    allow: 'Allow photos',
  },
};

export function OnboardingScreen() {
  const { onboarding } = useFeatures();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const steps = onboarding.steps();
  const step = steps[index];

  const next = () => (index + 1 < steps.length ? setIndex(index + 1) : onboarding.finish());
  const allow = useAction(async () => {
    await step?.allow();
    next();
  });

  if (!step) return null;
  const page = PAGES[step.name];
  const icons = steps.slice(0, index + 1).map(({ name }) => PAGES[name].icon);
  const safe = {
    paddingTop: insets.top + space.s,
    paddingBottom: Math.max(insets.bottom, space.s),
  };
  return (
    <View style={[styles.screen, safe, { backgroundColor: colors.background }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View aria-hidden style={[styles.picture, { backgroundColor: colors.fog }]}>
          {index > 0 && <FirstWalk icons={icons.slice(0, -1)} />}
          <Appear key={index} inPlace style={StyleSheet.absoluteFill}>
            <FirstWalk icons={icons} />
          </Appear>
        </View>
        <Appear key={index} style={styles.words}>
          <Text variant="label" color="accent">
            {index === 0 && 'Welcome · '}Step {index + 1} of {steps.length}
          </Text>
          <Text role="heading" variant="largeTitle">
            {page.title}
          </Text>
          <Text color="secondary">{page.reason}</Text>
        </Appear>
      </ScrollView>
      <View style={styles.buttons}>
        <Button label={page.allow} onPress={allow.run} busy={allow.busy} />
        <Button label="Skip" look="plain" small onPress={next} disabled={allow.busy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: 20, paddingHorizontal: space.l },
  picture: { flexGrow: 1, minHeight: 150, borderRadius: radius.sheet, overflow: 'hidden' },
  // The tallest page's height, so that the picture keeps its size from step to step.
  words: { minHeight: 184, gap: 6, paddingHorizontal: space.s },
  buttons: { gap: space.xs, paddingHorizontal: space.xl, paddingTop: space.m },
});
