import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Banner } from '../../../design/Banner';
import { Glass } from '../../../design/Glass';
import { useAction } from '../../../design/useAction';
import { messageOf } from '../../../text/messageOf';
import { useFeatures } from '../../../useFeatures';
import { useShown } from '../../map/ui/useShown';
import type { Health } from '../health';
import { describeImport, isNews } from '../importReport';
import { ImportProgress } from './ImportProgress';

/** Fewer workouts are done before a progress bar could be read. */
const WORTH_A_BAR = 5;

function ImportBanner({ health }: { health: Health }) {
  const state = useShown(health.importing.state);
  const resume = useAction(health.connect);
  const { dismiss } = health.importing;
  // Once seen, the result stays only in Settings.
  useFocusEffect(useCallback(() => dismiss, [dismiss]));

  switch (state.status) {
    case 'idle':
      return null;
    case 'running':
      if ((state.total ?? 0) < WORTH_A_BAR) return null;
      return (
        <Glass style={{ padding: 14 }}>
          <ImportProgress health={health} progress={state} />
        </Glass>
      );
    case 'done': {
      if (!isNews(state.result)) return null;
      const tone = state.result.counts.imported ? 'accent' : 'info';
      return (
        <Banner icon="heart" tone={tone} {...describeImport(state.result)} onDismiss={dismiss} />
      );
    }
    case 'cancelled':
    case 'failed':
      return (
        <Banner
          icon="heart"
          tone={state.status === 'failed' ? 'danger' : 'info'}
          title="Import stopped"
          message={
            state.status === 'failed'
              ? messageOf(state.error)
              : 'The rest waits until you resume it, here or in Settings.'
          }
          action={{ label: 'Resume import', onPress: resume.run }}
          onDismiss={dismiss}
        />
      );
  }
}

export function HealthImportBanner() {
  const { health } = useFeatures();
  return health && <ImportBanner health={health} />;
}
