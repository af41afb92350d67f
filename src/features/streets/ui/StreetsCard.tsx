import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glass } from '../../../design/Glass';
import { Icon } from '../../../design/Icon';
import type { IconName } from '../../../design/iconPaths';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { useAction } from '../../../design/useAction';
import { centreOf, type LatLon, type Viewport } from '../../../geo/coordinates';
import { greatCircleM } from '../../../geo/sphere';
import { useFeatures, useLive } from '../../../useFeatures';
import { AreaDownload } from '../../areas/ui/AreaDownload';
import { useAreaAt, useUnfinishedArea } from '../../areas/ui/queries';
import { useGetArea } from '../../areas/ui/useGetArea';
import { HOME_RADIUS_M } from '../streets';
import { openStreets } from './openStreets';
import { useHome, useHomeGoal, useStreetsShown, useUnmatchedWalks } from './queries';
import { StreetRing } from './StreetRing';
import { checkingWords, goalWords } from './streetWords';
import { STREETS_FROM_ZOOM } from './useStreetLines';

/** Farther out than this, the screen holds several areas. */
const CARD_FROM_ZOOM = 11;
const NEAR_HOME_M = 3 * HOME_RADIUS_M;

interface ChipProps {
  icon: IconName;
  fraction?: number;
  title: string;
  detail: string;
  onPress: () => void;
  onDismiss?: () => void;
}

function Chip({ icon, fraction = 0, title, detail, onPress, onDismiss }: ChipProps) {
  return (
    <Glass style={styles.chip}>
      <Touchable onPress={() => onPress()} style={[styles.face, onDismiss && { paddingRight: 0 }]}>
        <StreetRing icon={icon} fraction={fraction} />
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text variant="footnote" color="secondary">
            {detail}
          </Text>
        </View>
      </Touchable>
      {onDismiss && (
        <Touchable aria-label="No thanks" onPress={() => onDismiss()} style={styles.dismiss}>
          <Icon name="close" size={16} color="secondary" />
        </Touchable>
      )}
    </Glass>
  );
}

function StreetsHere({ centre, tooFarOut }: { centre: LatLon; tooFarOut: boolean }) {
  const { units } = useLive(useFeatures().settings);
  const home = useHome();
  const goal = useHomeGoal(home.data);
  const unmatched = useUnmatchedWalks();
  if (home.isPending || goal.isPending) return null;

  const notice = unmatched > 1 ? checkingWords(unmatched) : tooFarOut && 'Zoom in to see streets';
  const onPress = () => openStreets(centre);
  if (!home.data || !goal.data?.total || greatCircleM(home.data, centre) > NEAR_HOME_M)
    return (
      <Chip
        icon="street"
        title="Streets"
        detail={notice || 'What is left to walk here'}
        onPress={onPress}
      />
    );
  return (
    <Chip
      icon="home"
      fraction={goal.data.finished / goal.data.total}
      title="Around home"
      detail={notice || goalWords(goal.data, units)}
      onPress={onPress}
    />
  );
}

/** Around home, a download, or the offer of one, which each town makes until it is answered. */
export function StreetsCard({ viewport }: { viewport: Viewport }) {
  const { areas } = useFeatures();
  const centre = centreOf(viewport.bounds);
  const closeEnough = viewport.zoom >= CARD_FROM_ZOOM;
  const here = useAreaAt(centre, closeEnough).data;
  const unfinished = useUnfinishedArea();
  const shown = useStreetsShown();
  const getArea = useGetArea();
  // A hint must not take the place of an offer that was just declined, until the switch asks anew.
  const [declined, setDeclined] = useState<string | null>(null);
  if (declined && !shown) setDeclined(null);
  const decline = useAction((regionKey: string) => {
    setDeclined(regionKey);
    return areas.settleOffer(regionKey);
  });

  if (unfinished)
    return (
      <Glass style={styles.download}>
        <AreaDownload area={unfinished} />
      </Glass>
    );
  if (!closeEnough || !here) return null;
  if (here.covered)
    return <StreetsHere centre={centre} tooFarOut={shown && viewport.zoom < STREETS_FROM_ZOOM} />;
  if (here.offer)
    return (
      <Chip
        icon="download"
        title="Get this area"
        detail="See the streets you have missed"
        onPress={() => getArea.run(here)}
        onDismiss={() => decline.run(here.area.regionKey)}
      />
    );
  if (!shown || declined === here.area.regionKey) return null;
  return (
    <Chip
      icon="street"
      title="Streets"
      detail="This area isn’t downloaded"
      onPress={() => openStreets(centre)}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', flexDirection: 'row', maxWidth: '100%' },
  face: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: 6,
    paddingRight: 14,
  },
  words: { flexShrink: 1 },
  dismiss: { alignItems: 'center', justifyContent: 'center' },
  download: { padding: 14 },
});
