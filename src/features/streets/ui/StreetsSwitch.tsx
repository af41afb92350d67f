import { IconButton } from '../../../design/Button';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';
import { useStreetsShown } from './queries';

export function StreetsSwitch() {
  const shown = useStreetsShown();
  const show = useAction(useFeatures().streets.setShown);
  return (
    <IconButton
      glass
      icon="street"
      label="Missed streets"
      on={shown}
      onPress={() => show.run(!shown)}
    />
  );
}
