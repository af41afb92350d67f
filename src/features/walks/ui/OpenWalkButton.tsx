import { router } from 'expo-router';
import { Button } from '../../../design/Button';
import { useWalk } from './queries';

/** Shows nothing while the walk is still going, or once it has been deleted. */
export function OpenWalkButton({ walkId, onOpen }: { walkId: string; onOpen?: () => void }) {
  if (!useWalk(walkId).data) return null;
  function open() {
    onOpen?.();
    router.navigate(`/walk/${walkId}`);
  }
  return <Button label="Open the walk" icon="route" look="tinted" small onPress={open} />;
}
