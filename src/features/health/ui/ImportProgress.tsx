import { JobProgress } from '../../../design/Progress';
import { counted, formatCount } from '../../../text/format';
import type { Health } from '../health';

interface Props {
  health: Health;
  progress: { done: number; total: number | null };
}

export function ImportProgress({ health, progress }: Props) {
  const { done, total } = progress;
  return (
    <JobProgress
      label="Importing from Health"
      detail={total ? `${formatCount(done)} of ${counted(total, 'workout')}` : undefined}
      progress={progress}
      onCancel={health.importing.cancel}
    />
  );
}
