import { IconButton } from '../../../design/Button';
import { toast } from '../../../design/overlays';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';
import { useStreetsShown } from './queries';

export function StreetsSwitch() {
  const shown = useStreetsShown();
  const { streets, areas } = useFeatures();
  const toggle = useAction(async () => {
    await streets.setShown(!shown);
    if (shown) return;
    // The switch is only an icon, and there may be nothing to draw where the map is.
    const when = (await areas.list()).length > 0 ? '' : ' once you get an area';
    toast(`Streets you have missed show in violet${when}.`);
  });
  return (
    <IconButton
      glass
      icon="street"
      label="Missed streets"
      on={shown}
      onPress={() => toggle.run()}
    />
  );
}
