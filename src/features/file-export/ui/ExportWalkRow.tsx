import { Row } from '../../../design/Row';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';
import type { Walk } from '../../walks/walk';

export function ExportWalkRow({ walk }: { walk: Walk }) {
  const { fileExport } = useFeatures();
  const share = useAction(() => fileExport.shareWalk(walk));
  return (
    <Row
      icon="file"
      title="Export as GPX"
      detail="Shows where the walk starts and ends"
      onPress={share.run}
      disabled={share.busy}
    />
  );
}
