import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Glass } from '../../../design/Glass';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { centreOf, type Viewport } from '../../../geo/coordinates';
import { formatArea } from '../../../text/format';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import type { Units } from '../../settings/settings';
import type { ExploredTown } from '../explored';
import { formatPercent, placeName } from './exploredWords';

/** Farther out than this, no one town is "here". */
const TOWN_ZOOM = 8;

function progress({ percent, clearedM2 }: ExploredTown, units: Units) {
  // On a small phone the line breaks, and the figure must keep its unit.
  const area = formatArea(clearedM2, units).replaceAll(' ', '\u00a0');
  if (percent === null) return clearedM2 > 0 ? `Explored ${area}` : 'Not explored yet';
  return `Explored ${formatPercent(percent)}${clearedM2 > 0 ? ` · ${area}` : ''}`;
}

export function ExploredChip({ viewport }: { viewport: Viewport }) {
  const { explored, settings } = useFeatures();
  const { units } = useLive(settings);
  const centre = centreOf(viewport.bounds);
  const inTown = viewport.zoom >= TOWN_ZOOM;
  const { data, isPending } = useStored({
    key: ['explored', centre.lat.toFixed(3), centre.lon.toFixed(3)],
    topics: ['fog'],
    read: () => explored.at(centre),
    enabled: inTown,
    keepPrevious: true,
  });
  if (inTown && isPending) return null;
  const town = inTown ? data : undefined;
  return (
    <Touchable accessibilityHint="Lists your towns" onPress={() => router.push('/towns')}>
      <Glass style={styles.chip}>
        <Text variant="headline" numberOfLines={1}>
          {town ? placeName(town) : 'Your world'}
        </Text>
        <Text variant="footnote" color="secondary">
          {town ? progress(town, units) : 'Explored towns'}
        </Text>
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: 14, paddingVertical: space.s } });
