import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NewerDatabase } from '../../../db/database';
import { Button } from '../../../design/Button';
import { Empty } from '../../../design/States';
import { Text } from '../../../design/Text';
import { useAction } from '../../../design/useAction';
import { messageOf } from '../../../text/messageOf';
import { useFeatures, useLive } from '../../../useFeatures';

export function StorageFaultScreen({ error }: { error: unknown }) {
  const { backup, settings } = useFeatures();
  const { supportId } = useLive(settings);
  const { top, bottom } = useSafeAreaInsets();
  const rescue = useAction(() => backup.exportDatabase());
  const advice =
    error instanceof NewerDatabase
      ? 'Update the app to open them.'
      : 'Export a copy, make sure the phone has free space, then close the app and open it again.';
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}>
      <Empty
        icon="warning"
        title="Your walks can’t be opened"
        message={`Nothing has been changed or deleted. ${advice} Don’t delete the app: that would delete them too.`}
      >
        <Button label="Export the database" icon="share" onPress={rescue.run} busy={rescue.busy} />
        <Text variant="footnote" color="secondary" centred selectable>
          {`${messageOf(error)}\nSupport ID ${supportId}`}
        </Text>
      </Empty>
    </ScrollView>
  );
}
