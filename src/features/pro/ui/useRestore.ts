import { toast } from '../../../design/overlays';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';

export function useRestore() {
  const { pro } = useFeatures();
  return useAction(async () => {
    if (await pro.restore()) toast('Pro is restored.');
    else toast('No active subscription was found to restore.', 'danger');
  });
}
