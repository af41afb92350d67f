import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { formatCount } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { GetAreaButton } from '../../areas/ui/GetAreaButton';
import type { Home } from '../home';
import { useHomeGoal, useUnmatchedWalks } from './queries';
import { StreetRing } from './StreetRing';
import { checkingWords, goalWords, homeRadius } from './streetWords';

function Goal({ home }: { home: Home }) {
  const { units } = useLive(useFeatures().settings);
  const goal = useHomeGoal(home).data;
  if (goal === undefined) return null;
  if (!goal?.total)
    return (
      <View style={styles.missing}>
        <Text color="secondary">
          {goal
            ? `No named street comes within ${homeRadius(units)} of home.`
            : 'Get the area around home to count its streets.'}
        </Text>
        <GetAreaButton point={home} />
      </View>
    );
  const left = goal.total - goal.finished;
  return (
    <View style={styles.goal}>
      <StreetRing icon="home" fraction={goal.finished / goal.total} size={64} />
      <View style={styles.words}>
        <Text variant="title">
          {left > 0 ? `${formatCount(left)} to go` : 'Every street walked!'}
        </Text>
        <Text color="secondary">{goalWords(goal, units)}</Text>
      </View>
    </View>
  );
}

export function AroundHome({ home }: { home: Home | null }) {
  const unmatched = useUnmatchedWalks();
  const where = home?.chosen ? 'It is where you put it' : 'It is where most walks start';
  return (
    <Section title="Around home" footnote={unmatched > 1 ? checkingWords(unmatched) : undefined}>
      {home && <Goal home={home} />}
      <Row
        icon="pin"
        title={home ? 'Move home' : 'Set home'}
        detail={home ? where : 'Or it will be where most walks start'}
        onPress={() => router.push('/home')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  goal: { flexDirection: 'row', alignItems: 'center', gap: space.l, padding: space.l },
  missing: { gap: space.m, padding: space.l },
  words: { flex: 1 },
});
