import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design/Button';
import { JobProgress } from '../../../design/Progress';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { messageOf } from '../../../text/messageOf';
import { useFeatures, useLive } from '../../../useFeatures';
import type { AreaRef } from '../areaStore';
import { useDownload } from './useDownload';

/** A download's progress, or why it stopped. */
export function AreaDownload({ area }: { area: AreaRef }) {
  const { areas } = useFeatures();
  const state = useLive(areas.download);
  const cancel = useAction(areas.cancel);
  const resume = useAction(useDownload());
  if (state.status === 'running' || state.status === 'done' || cancel.busy) {
    const progress = state.status === 'running' ? state : { done: 0, total: null };
    return <JobProgress label={`Getting ${area.name}`} progress={progress} onCancel={cancel.run} />;
  }
  return (
    <View role="alert" style={styles.stopped}>
      <Text variant="headline">The download stopped</Text>
      <Text variant="footnote" color="secondary">
        {state.status === 'failed'
          ? messageOf(state.error)
          : `The app closed before it had all of ${area.name}.`}
      </Text>
      <View style={styles.buttons}>
        <Button small label="Resume" onPress={() => resume.run(area)} style={styles.button} />
        <Button small label="Cancel" look="neutral" onPress={cancel.run} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stopped: { gap: 2 },
  buttons: { flexDirection: 'row', gap: space.s, marginTop: space.s },
  button: { flexGrow: 1 },
});
