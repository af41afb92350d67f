import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../design/Banner';
import { Button } from '../../../design/Button';
import { Glass } from '../../../design/Glass';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import type { JobState } from '../../../live/job';
import { createLive } from '../../../live/live';
import { formatDistance } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { ExploredChip } from '../../fog/ui/ExploredChip';
import { isNews, type ImportReport } from '../../health/importReport';
import { HealthImportBanner } from '../../health/ui/HealthImportBanner';
import type { ActiveWalk } from '../../recording/activeWalk';
import { useLiveRoute } from '../../recording/ui/useLiveRoute';
import { StepsChip } from '../../steps/ui/StepsChip';
import { StreetsCard } from '../../streets/ui/StreetsCard';
import { LocationBanner } from './LocationBanner';
import { mapSubject } from './showOnMap';
import { useShown } from './useShown';
import { WalkingMap } from './WalkingMap';

const NEIGHBOURHOOD_ZOOM = 15;
const NO_IMPORT = createLive<JobState<ImportReport>>({ status: 'idle' });

function WalkButton({ active }: { active: ActiveWalk | null }) {
  const { recorder, whereabouts, settings, haptics } = useFeatures();
  const { units } = useLive(settings);
  const access = useLive(whereabouts.access);
  const start = useAction(async () => {
    haptics.tap();
    await recorder.start();
  });
  if (!active)
    return (
      <Button
        label="Start walk"
        icon="walker"
        onPress={start.run}
        busy={start.busy}
        disabled={access !== 'granted'}
        style={styles.start}
      />
    );
  const label = `${active.state === 'paused' ? 'Walk paused' : 'Walking'} · ${formatDistance(active.distanceM, units)}`;
  return (
    <Button
      label={label}
      icon={active.state === 'paused' ? 'pause' : 'walker'}
      onPress={() => router.navigate('/active')}
      style={styles.start}
    />
  );
}

/** A second card under the import's would cover the very fog that is lifting. */
function UnlessImporting({ children }: { children: ReactNode }) {
  const state = useShown(useFeatures().health?.importing.state ?? NO_IMPORT);
  const hasCard = state.status === 'done' ? isNews(state.result) : state.status !== 'idle';
  return hasCard ? null : children;
}

export function MapScreen() {
  const active = useShown(useFeatures().recorder.active);
  const liveRoute = useLiveRoute(active);
  const subject = useShown(mapSubject);
  const forgetSubject = useCallback(() => mapSubject.set(null), []);
  // What was highlighted may be deleted or trimmed elsewhere.
  useFocusEffect(useCallback(() => forgetSubject, [forgetSubject]));

  return (
    <WalkingMap
      streetZoom={NEIGHBOURHOOD_ZOOM}
      route={subject?.highlight?.paths ?? liveRoute}
      sight={subject?.sight}
      top={(viewport) => (
        <>
          <View style={styles.chips}>
            <View style={styles.explored}>{viewport && <ExploredChip viewport={viewport} />}</View>
            <StepsChip />
          </View>
          <LocationBanner />
          <HealthImportBanner />
          {subject?.highlight ? (
            <Banner
              icon="route"
              tone="accent"
              title={subject.highlight.title}
              onDismiss={forgetSubject}
            />
          ) : (
            <UnlessImporting>{viewport && <StreetsCard viewport={viewport} />}</UnlessImporting>
          )}
        </>
      )}
      bottom={
        <Glass corner={29} style={styles.dock}>
          <WalkButton active={active} />
        </Glass>
      }
    />
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  explored: { flexShrink: 1 },
  dock: { alignSelf: 'center', marginBottom: space.l },
  start: { minWidth: 220, minHeight: 58 },
});
