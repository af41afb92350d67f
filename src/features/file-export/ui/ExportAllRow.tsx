import { View } from 'react-native';
import { JobProgress } from '../../../design/Progress';
import { Row } from '../../../design/Row';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { counted } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { useTotals } from '../../walks/ui/queries';

export function ExportAllRow() {
  const { fileExport } = useFeatures();
  const progress = useLive(fileExport.progress);
  const walks = useTotals(undefined).data?.walks ?? 0;
  const share = useAction(fileExport.shareAll);
  if (progress.status === 'running')
    return (
      <View style={{ padding: space.l }}>
        <JobProgress label="Exporting walks" progress={progress} onCancel={fileExport.cancel} />
      </View>
    );
  return (
    <Row
      icon="share"
      title="Export all walks"
      detail={walks > 0 ? `${counted(walks, 'walk')} as a zip of GPX files` : 'No walks yet'}
      onPress={share.run}
      disabled={walks === 0 || share.busy}
    />
  );
}
