import { useIsFocused } from 'expo-router';
import { getGreatCircleBearing } from 'geolib';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Glass } from '../../../design/Glass';
import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { space, TOUCH, useColors } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { wrapLon as shortestTurn } from '../../../geo/coordinates';
import { formatDistance } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { useShown } from '../../map/ui/useShown';
import { useIsPro } from '../../pro/ui/useIsPro';
import { byNearness } from '../discoveries';
import type { Discovery } from '../place';
import { showDiscovery } from './DiscoveryDetails';
import { directionOf } from './discoveryWords';
import { useNearby } from './queries';

const HEADING_STEP_DEG = 3;
const CELEBRATION_MS = 3000;
/** The list is in order as of a few steps ago, so the nearest is among its first. */
const CONTENDERS = 20;

/** Until the compass speaks, north is up, as it is on the map. */
function Arrow({ bearingDeg }: { bearingDeg: number }) {
  const { compass, lifecycle } = useFeatures();
  const seen = [useIsFocused(), useLive(lifecycle.foreground)].every(Boolean);
  const [headingDeg, setHeadingDeg] = useState(0);
  useEffect(() => {
    if (!seen) return;
    return compass.watch((deg) =>
      setHeadingDeg(Math.round(deg / HEADING_STEP_DEG) * HEADING_STEP_DEG),
    );
  }, [compass, seen]);

  // The angle runs on past 360°, or the arrow would spin the long way round.
  const [angle, setAngle] = useState(Math.round(bearingDeg));
  const turn = shortestTurn(Math.round(bearingDeg) - headingDeg - angle);
  if (turn !== 0) setAngle(angle + turn);

  return (
    <Animated.View
      testID="discovery-arrow"
      style={{
        transform: [{ rotate: `${angle}deg` }],
        transitionProperty: 'transform',
        transitionDuration: 200,
      }}
    >
      <Icon name="arrow" size={20} color="onAccent" filled />
    </Animated.View>
  );
}

function useJustCollected() {
  const { reached } = useFeatures().discoveries;
  const [latest, setLatest] = useState<Discovery | null>(null);
  useEffect(() => reached.subscribe(setLatest), [reached]);
  useEffect(() => {
    if (!latest) return;
    AccessibilityInfo.announceForAccessibility(`Collected ${latest.name}`);
    const timer = setTimeout(() => setLatest(null), CELEBRATION_MS);
    return () => clearTimeout(timer);
  }, [latest]);
  return latest;
}

function Chip({
  discovery,
  status,
  children,
}: PropsWithChildren<{ discovery: Discovery; status: string }>) {
  const collected = discovery.collectedAt !== null;
  const backgroundColor = useColors()[collected ? 'earnedSoft' : 'accent'];
  return (
    <Touchable
      aria-label={`${collected ? 'Discovery' : 'Nearest discovery'}: ${discovery.name}, ${status}`}
      onPress={() => showDiscovery(discovery, 'map')}
    >
      <Glass corner={TOUCH / 2 + 2} style={styles.chip}>
        <View style={[styles.dial, { backgroundColor }]}>{children}</View>
        <View style={styles.words}>
          <Text variant="label" numberOfLines={1}>
            {discovery.name}
          </Text>
          <Text variant="footnote" color={collected ? 'earned' : 'secondary'} numberOfLines={1}>
            {status}
          </Text>
        </View>
      </Glass>
    </Touchable>
  );
}

function Pointer() {
  const { whereabouts, settings } = useFeatures();
  const { units } = useLive(settings);
  const position = useShown(whereabouts.position);
  const waiting = useNearby().data?.filter((place) => place.collectedAt === null) ?? [];
  const justCollected = useJustCollected();
  if (justCollected)
    return (
      <Chip discovery={justCollected} status="Collected!">
        <Icon name="star" size={20} color="earned" filled />
      </Chip>
    );

  const nearest = position && byNearness(waiting.slice(0, CONTENDERS), position)[0];
  if (!nearest) return null;
  return (
    <Chip
      discovery={nearest}
      status={`${formatDistance(nearest.distanceM, units)} ${directionOf(position, nearest)}`}
    >
      <Arrow bearingDeg={getGreatCircleBearing(position, nearest)} />
    </Chip>
  );
}

export function DiscoveryPointer() {
  return useIsPro() ? <Pointer /> : null;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: 5,
    paddingRight: space.l,
  },
  dial: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  words: { flexShrink: 1 },
});
