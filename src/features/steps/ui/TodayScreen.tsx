import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../design/Banner';
import { Icon } from '../../../design/Icon';
import { Ring } from '../../../design/Ring';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Stat } from '../../../design/Stat';
import { Failure, Loading } from '../../../design/States';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { counted, formatCount, formatDate, formatDistance } from '../../../text/format';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import { useShown } from '../../map/ui/useShown';
import type { DaySteps } from '../dailySteps';
import { StepGoalRow } from './StepGoalRow';
import { WeekChart } from './WeekChart';

function MotionBanner() {
  const { steps } = useFeatures();
  const access = useLive(steps.access);
  const allow = useAction(() => steps.requestAccess());
  const askable = access === 'undetermined' || access === 'denied';
  return (
    <Banner
      icon="steps"
      title="Steps aren’t being counted"
      message={
        askable
          ? 'The app needs the motion sensor, or steps from Apple Health. Walks record without them.'
          : 'This phone doesn’t share its step count. Walks record without it.'
      }
      action={askable ? { label: 'Allow motion', onPress: allow.run } : undefined}
    />
  );
}

function DayCard({ day }: { day: DaySteps }) {
  const { units, stepGoal } = useLive(useFeatures().settings);
  const steps = day.steps ?? 0;
  const reached = steps >= stepGoal;
  return (
    <Section
      title={formatDate(day.date, 'full')}
      footnote={day.estimated ? 'Distance is estimated from your steps and stride.' : undefined}
      padded
    >
      <View
        accessible
        role="group"
        aria-label={`Steps: ${day.steps === null ? 'not counted' : formatCount(steps)}`}
        style={styles.ring}
      >
        <Ring fraction={steps / stepGoal} size={228} thickness={18}>
          <Icon
            name={reached ? 'sparkle' : 'steps'}
            color={reached ? 'earned' : 'accent'}
            size={26}
          />
          <Text variant={steps < 100_000 ? 'hero' : 'largeTitle'} maxFontSizeMultiplier={1}>
            {day.steps === null ? '–' : formatCount(steps)}
          </Text>
          <Text
            variant="label"
            color={reached ? 'earned' : 'secondary'}
            maxFontSizeMultiplier={1.2}
          >
            {reached
              ? 'Goal reached'
              : `${Math.floor((100 * steps) / stepGoal)}% of ${counted(stepGoal, 'step')}`}
          </Text>
        </Ring>
      </View>
      <View style={styles.pair}>
        <Stat label="Distance" value={formatDistance(day.distanceM, units)} />
        <Stat
          label={reached ? 'Steps beyond' : 'Steps to go'}
          value={formatCount(Math.abs(stepGoal - steps))}
        />
      </View>
    </Section>
  );
}

function WeekCard({ week }: { week: readonly DaySteps[] }) {
  const { units, stepGoal } = useLive(useFeatures().settings);
  const counts = week.flatMap(({ steps }) => steps ?? []);
  if (counts.length === 0) return null;
  const steps = counts.reduce((sum, count) => sum + count);
  const reached = counts.filter((count) => count >= stepGoal).length;
  const distanceM = week.reduce((sum, day) => sum + day.distanceM, 0);
  return (
    <Section
      title="Last 7 days"
      footnote={`The dashed line is your goal.${reached ? ` You reached it on ${counted(reached, 'day')}.` : ''}`}
      padded
    >
      <WeekChart week={week} goal={stepGoal} />
      <View style={styles.pair}>
        <Stat label="Daily average" value={formatCount(steps / counts.length)} />
        <Stat label="Total distance" value={formatDistance(distanceM, units)} />
      </View>
    </Section>
  );
}

/** Before the first reading, which fails only if the phone's storage does. */
function Unread() {
  const { steps } = useFeatures();
  const reading = useStored({
    key: ['steps'],
    topics: [],
    read: () => steps.refresh().then(() => true),
  });
  if (!reading.isError) return <Loading />;
  return <Failure error={reading.error} onRetry={() => void reading.refetch()} />;
}

export function TodayScreen() {
  const week = useShown(useFeatures().steps.week);
  const today = week?.at(-1);
  return (
    <Screen tab title="Today">
      {week && today ? (
        <>
          {!today.counting && <MotionBanner />}
          <DayCard day={today} />
          <WeekCard week={week} />
          <Section>
            <StepGoalRow />
          </Section>
        </>
      ) : (
        <Unread />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: space.m },
  ring: { alignItems: 'center', paddingVertical: space.s },
});
