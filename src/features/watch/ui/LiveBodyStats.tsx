import { Stat } from '../../../design/Stat';
import { Text } from '../../../design/Text';
import { formatCount } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { useShown } from '../../map/ui/useShown';

export function LiveBodyStats() {
  const { watch } = useFeatures();
  const steps = useShown(watch.stepCount);
  const bpm = useShown(watch.bpm);
  const hasEnded = useLive(watch.hasEndedWalk);
  return (
    <>
      <Stat label="Steps" value={steps === null ? '–' : formatCount(steps)} />
      {bpm !== null && <Stat label="Heart rate" value={`${bpm} bpm`} />}
      {hasEnded && (
        <Text variant="footnote" color="secondary" style={{ width: '100%' }}>
          Ended on your watch. The walk is saved once its route is here.
        </Text>
      )}
    </>
  );
}
