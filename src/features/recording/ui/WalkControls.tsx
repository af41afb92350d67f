import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../design/Button';
import { Glass } from '../../../design/Glass';
import { Icon } from '../../../design/Icon';
import { Stat, Stats } from '../../../design/Stat';
import { Text } from '../../../design/Text';
import { radius, space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { MAX_ACCURACY_M } from '../../../geo/filter/filter';
import { formatCount, formatDistance, formatStopwatch } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { useShown } from '../../map/ui/useShown';
import { LiveBodyStats } from '../../watch/ui/LiveBodyStats';
import { durationS, type ActiveWalk } from '../activeWalk';
import { useFinish } from './useFinish';

function Stopwatch({ walk }: { walk: ActiveWalk }) {
  const { clock, lifecycle } = useFeatures();
  const ticking = useLive(lifecycle.foreground) && walk.state === 'recording';
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    if (!ticking) return;
    const timer = setInterval(redraw, 500);
    return () => clearInterval(timer);
  }, [ticking]);
  return <Stat label="Time" value={formatStopwatch(durationS(walk, clock.now()))} />;
}

function useStatus({ state, newGroundM }: ActiveWalk) {
  const { settings, whereabouts } = useFeatures();
  const { units } = useLive(settings);
  const accuracyM = useShown(whereabouts.position)?.accuracyM ?? 0;
  if (state === 'paused') return ['pause', 'info', 'Paused'] as const;
  if (accuracyM > MAX_ACCURACY_M) return ['warning', 'info', 'Weak GPS signal'] as const;
  if (newGroundM === 0) return ['walker', 'accent', 'Recording'] as const;
  return ['sparkle', 'earned', `${formatDistance(newGroundM, units)} of new ground`] as const;
}

function Status({ walk }: { walk: ActiveWalk }) {
  const [icon, color, words] = useStatus(walk);
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={18} />
      <Text variant="headline" color={color}>
        {words}
      </Text>
    </View>
  );
}

/** Two by two, or three and two with a heart rate, so that none is alone on its line. */
function Figures({ walk }: { walk: ActiveWalk }) {
  const { settings, watch } = useFeatures();
  const { units } = useLive(settings);
  const column = { minWidth: useShown(watch.bpm) === null ? '50%' : '33.3%' } as const;
  return (
    <Stats>
      <View style={column}>
        <Stopwatch walk={walk} />
      </View>
      <View style={column}>
        <Stat label="Distance" value={formatDistance(walk.distanceM, units)} />
      </View>
      <View style={column}>
        <Stat label="New cells" value={formatCount(walk.newCells)} />
      </View>
      <LiveBodyStats />
    </Stats>
  );
}

export function WalkControls({ walk }: { walk: ActiveWalk }) {
  const { recorder, haptics } = useFeatures();
  const paused = walk.state === 'paused';
  const finish = useFinish();
  const toggle = useAction(() => {
    haptics.tap();
    return paused ? recorder.resume() : recorder.pause();
  });
  return (
    <Glass
      corner={radius.sheet}
      style={[styles.card, { marginBottom: Math.max(useSafeAreaInsets().bottom, space.s) }]}
    >
      <Status walk={walk} />
      <Figures walk={walk} />
      <View style={styles.row}>
        <Button
          label={paused ? 'Resume' : 'Pause'}
          icon={paused ? 'play' : 'pause'}
          look={paused ? 'primary' : 'neutral'}
          onPress={toggle.run}
          style={styles.half}
        />
        <Button
          label="Finish"
          icon="flag"
          look={paused ? 'neutral' : 'primary'}
          onPress={finish.run}
          disabled={finish.busy}
          style={styles.half}
        />
      </View>
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.s, padding: space.l, gap: space.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  half: { flex: 1 },
});
