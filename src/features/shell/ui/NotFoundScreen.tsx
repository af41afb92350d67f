import { Button } from '../../../design/Button';
import { Screen } from '../../../design/Screen';
import { Empty } from '../../../design/States';
import { goToMap } from '../../map/ui/showOnMap';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <Empty icon="fog" title="Lost in the fog" message="That link leads to no screen.">
        <Button label="Open the map" onPress={goToMap} />
      </Empty>
    </Screen>
  );
}
