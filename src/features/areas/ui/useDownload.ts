import { toast } from '../../../design/overlays';
import { useFeatures } from '../../../useFeatures';
import type { AreaRef } from '../areaStore';

/** Starts or resumes a download that the user has agreed to, and says when it is done. */
export function useDownload() {
  const { areas } = useFeatures();
  return async (area: AreaRef) => {
    const isFirst = (await areas.list()).length === 0;
    const end = await areas.get(area);
    const hint = isFirst ? ' The Map shows missed streets in violet.' : '';
    if (end.status === 'done') toast(`${area.name} is ready.${hint}`);
    // A download that could not even be noted has no card on which to say why.
    if (end.status === 'failed' && !(await areas.unfinished())) throw end.error;
  };
}
