import { ActivityIndicator, View } from 'react-native';
import { ask } from '../../../design/overlays';
import { ProgressBar } from '../../../design/Progress';
import { Row, SwitchRow } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { useColors } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { useFeatures, useLive } from '../../../useFeatures';
import type { PauseCause, Sync } from '../sync';
import { describeLastSync, describeOutcome } from './syncWords';

const QUESTIONS: Partial<Record<PauseCause, (sync: Sync) => Promise<void>>> = {
  async 'other-account'(sync) {
    const agreed = await ask({
      title: 'Sync with this iCloud account?',
      message:
        'Every walk on this phone is copied to the account that is signed in now, and any walks already there are added to this phone.',
      choices: [{ value: true, label: 'Sync with this account' }],
      cancel: 'Not now',
    });
    if (agreed) await sync.rejoin();
  },
  async 'erased-elsewhere'(sync) {
    const answer = await ask({
      title: 'Keep the walks on this phone?',
      message:
        'All data was deleted on another device, along with the iCloud copy. If you keep what is here, it goes back to iCloud and your other devices. Deleting can’t be undone.',
      choices: [
        { value: 'keep', label: 'Keep and sync again' },
        { value: 'delete', label: 'Delete here too', look: 'danger' },
      ],
      cancel: 'Not now',
    });
    if (answer) await (answer === 'keep' ? sync.rejoin() : sync.followErasure());
  },
};

function SyncStatus() {
  const { sync } = useFeatures();
  const colors = useColors();
  const outcome = useLive(sync.outcome);
  const progress = useLive(sync.progress);
  const question = outcome && 'paused' in outcome ? QUESTIONS[outcome.paused] : undefined;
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
