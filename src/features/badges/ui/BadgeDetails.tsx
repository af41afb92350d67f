import { StyleSheet, View } from 'react-native';
import { showSheet } from '../../../design/overlays';
import { ProgressBar } from '../../../design/Progress';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { formatDistance } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { useIsPro } from '../../pro/ui/useIsPro';
import { useDayOf } from '../../shell/ui/useDayOf';
import { OpenWalkButton } from '../../walks/ui/OpenWalkButton';
import type { Badge } from '../badges';
import { BadgeArt } from './BadgeArt';

/** When the badge was earned, or how far the user has come. */
export function BadgeStatus({ badge: { title, award, needs, progress } }: { badge: Badge }) {
  const { units } = useLive(useFeatures().settings);
  const counting = useIsPro();
  const dayOf = useDayOf();
  if (award)
    return (
      <Text
        variant="label"
        color="earned"
        centred
      >{`Earned ${dayOf(award.earnedAt).replaceAll(' ', '\u00a0')}`}</Text>
    );
  if (!counting || !('figure' in needs) || !needs.unit)
    return (
      <Text variant="label" color="secondary" centred>
        Locked
      </Text>
    );

  const done = Math.min(progress, needs.goal);
  return (
    <View style={styles.progress}>
      <ProgressBar label={title} fraction={done / needs.goal} />
      <Text variant="caption" color="secondary" centred>
        {needs.unit === 'distance'
          ? `${formatDistance(done, units)} of ${formatDistance(needs.goal, units)}`
          : `${done} of ${needs.goal} ${needs.unit}`}
      </Text>
    </View>
  );
}

export function showBadge(badge: Badge, { linkWalk }: { linkWalk: boolean }) {
  void showSheet(badge.title, (close) => (
    <>
      <View style={styles.details}>
        <BadgeArt art={badge.art} size={176} locked={!badge.award} />
        <Text centred>{badge.criterion}</Text>
        <BadgeStatus badge={badge} />
      </View>
      {linkWalk && badge.award && (
        <OpenWalkButton walkId={badge.award.walkId} onOpen={() => close(null)} />
      )}
    </>
  ));
}

const styles = StyleSheet.create({
  details: { alignItems: 'center', gap: space.m },
  progress: { alignSelf: 'stretch', gap: 6 },
});
