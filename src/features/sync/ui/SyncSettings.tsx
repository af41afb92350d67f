import { ActivityIndicator, View } from 'react-native';
import { ProgressBar } from '../../../design/Progress';
import { Row, SwitchRow } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { useColors } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { useFeatures, useLive } from '../../../useFeatures';
import { questionFor } from './syncQuestions';
import { describeLastSync, describeOutcome } from './syncWords';

function SyncStatus() {
  const { sync } = useFeatures();
  const colors = useColors();
  const outcome = useLive(sync.outcome);
  const progress = useLive(sync.progress);
  const question = questionFor(outcome);
  const act = useAction(() => question?.(sync) ?? sync.now());
  const running = progress.status === 'running';
  const paused = outcome !== null && !('backlog' in outcome);

  if (running && progress.total && progress.done > 0)
    return (
      <Row
        icon="refresh"
        title="Syncing"
        trailing={
          <View style={{ flex: 1 }}>
            <ProgressBar label="Syncing" fraction={progress.done / progress.total} />
          </View>
        }
      />
    );
  return (
    <Row
      {...describeOutcome(outcome)}
      icon={paused ? 'warning' : 'refresh'}
      tone={paused ? 'earned' : undefined}
      onPress={act.run}
      trailing={
        running && !paused ? (
          <ActivityIndicator aria-label="Syncing" color={colors.secondary} />
        ) : (
          <Text variant="label" color="accent">
            {question ? 'Choose' : paused ? 'Retry' : 'Sync now'}
          </Text>
        )
      }
    />
  );
}

export function SyncSettings() {
  const { sync, settings, clock } = useFeatures();
  const { syncEnabled } = useLive(settings);
  const lastSyncAt = useLive(sync.lastSyncAt);
  const toggle = useAction((on: boolean) => sync.setEnabled(on));
  if (!sync.available) return null;
  return (
    <Section
      title="iCloud"
      footnote="Keeps your walks, spots and badges in your own iCloud, for your other iPhones and your next one. Heart rate and daily steps stay out of it."
    >
      <SwitchRow
        icon="cloud"
        tone="info"
        title="iCloud sync"
        detail={lastSyncAt === null ? undefined : describeLastSync(lastSyncAt, clock)}
        on={syncEnabled}
        onChange={toggle.run}
      />
      {syncEnabled && <SyncStatus />}
    </Section>
  );
}
