import { ask } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';
import { goToMap } from '../../map/ui/showOnMap';

export function DeleteAllRow() {
  const { eraser } = useFeatures();
  const erase = useAction(async () => {
    const confirmed = await ask({
      title: 'Delete all data?',
      message:
        'Every walk, spot and badge is removed from this phone, and the fog returns. Health and your photo library are not touched. This can’t be undone.',
      choices: [{ value: true, label: 'Delete everything', look: 'danger' }],
    });
    if (!confirmed) return;
    await eraser.eraseAll();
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
