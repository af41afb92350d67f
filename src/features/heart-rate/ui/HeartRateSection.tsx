import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../design/Icon';
import { Section } from '../../../design/Section';
import { Stat } from '../../../design/Stat';
import { space } from '../../../design/theme';
import { useFeatures, useLive } from '../../../useFeatures';
import type { Walk } from '../../walks/walk';
import { ZoneBars } from './ZoneBars';

export function HeartRateSection({ walk }: { walk: Walk }) {
  const { maxHr } = useLive(useFeatures().settings);
  if (walk.avgHr === null) return null;
  return (
    <Section title="Heart rate" padded>
      <View style={styles.average}>
        <IconTile name="heart" tone="danger" size={44} />
        <Stat label="Average" value={`${walk.avgHr} bpm`} />
      </View>
      <ZoneBars zoneSeconds={walk.zoneSeconds} maxHr={maxHr} />
    </Section>
  );
}

const styles = StyleSheet.create({
  average: { flexDirection: 'row', alignItems: 'center', gap: space.m },
});
