import { ask } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';
import { goToMap } from '../../map/ui/showOnMap';

const askAboutCloud = () =>
  ask({
    title: 'Delete the iCloud copy too?',
    message:
      'If it stays, sync is turned off here, and turning it on brings everything back. If it goes, your other devices will ask whether to keep what they have.',
    choices: [
      { value: 'phone', label: 'Only from this phone', look: 'danger' },
      { value: 'everywhere', label: 'From this phone and iCloud', look: 'danger' },
    ],
  });

export function DeleteAllRow() {
  const { eraser, sync } = useFeatures();
  const erase = useAction(async () => {
    const confirmed = await ask({
      title: 'Delete all data?',
      message:
        'Every walk, spot and badge is removed from this phone, and the fog returns. Health and your photo library are not touched. This can’t be undone.',
      choices: [{ value: true, label: 'Delete everything', look: 'danger' }],
    });
    if (!confirmed) return;
    const reach = (await sync.hasCloudCopy()) ? await askAboutCloud() : 'phone';
    if (!reach) return;
    await (reach === 'everywhere' ? sync.eraseEverywhere() : eraser.eraseAll());
    goToMap();
  });
  return (
    <Row
      icon="trash"
      tone="danger"
      title="Delete all data"
      onPress={erase.run}
      disabled={erase.busy}
      trailing={null}
    />
  );
}
