import { Banner } from '../../../design/Banner';
import { messageOf } from '../../../text/messageOf';
import { useFeatures, useLive } from '../../../useFeatures';

export function FailureBanner() {
  const progress = useLive(useFeatures().fileImport.progress);
  if (progress.status !== 'failed') return null;
  return (
    <Banner
      icon="warning"
      tone="danger"
      title="That did not finish"
      message={messageOf(progress.error)}
    />
  );
}
