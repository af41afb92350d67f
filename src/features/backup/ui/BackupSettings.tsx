import { ask, toast } from '../../../design/overlays';
import { JobProgress } from '../../../design/Progress';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { useAction } from '../../../design/useAction';
import type { JobState } from '../../../live/job';
import { counted, formatDate } from '../../../text/format';
import { messageOf } from '../../../text/messageOf';
import { dateIn } from '../../../time/localDate';
import { useFeatures, useLive } from '../../../useFeatures';
import { UnusableBackup } from '../backupFile';
import type { RestoreReport } from '../restore';

const PARTLY_RESTORED = 'What was restored so far stays. Restore the same file again for the rest.';

function describeReport(report: RestoreReport, timeZone: string) {
  const { walksAdded, walksRevived, walksAlreadyHere, duplicates, otherRecords } = report;
  return [
    `From the backup of ${formatDate(dateIn(timeZone, report.backedUpAt), 'medium')}:`,
    walksAdded > 0 && `${counted(walksAdded, 'walk')} added`,
    walksRevived > 0 && `${counted(walksRevived, 'deleted walk')} brought back`,
    walksAlreadyHere > 0 && `${counted(walksAlreadyHere, 'walk')} already here`,
    duplicates > 0 && `${counted(duplicates, 'duplicate')} counted only once`,
    otherRecords > 0 && `${counted(otherRecords, 'other item')} restored`,
    walksAdded + walksRevived + otherRecords === 0 && 'Nothing was missing from this phone',
  ]
    .filter(Boolean)
    .join('\n•  ');
}

function announce(end: JobState<RestoreReport>, timeZone: string) {
  const tell = (title: string, message: string) =>
    void ask({ title, message, choices: [], cancel: 'Done' });
  if (end.status === 'done') tell('Backup restored', describeReport(end.result, timeZone));
  if (end.status === 'cancelled') toast(PARTLY_RESTORED);
  if (end.status === 'failed') {
    const effect = end.error instanceof UnusableBackup ? 'Nothing was changed.' : PARTLY_RESTORED;
    tell('Couldn’t restore', `${messageOf(end.error)} ${effect}`);
  }
}

export function BackupSettings() {
  const { backup, shareSheet, fileInbox, clock } = useFeatures();
  const jobs = [
    {
      label: 'Backing up',
      progress: useLive(backup.creating.state),
      onCancel: backup.creating.cancel,
    },
    {
      label: 'Restoring',
      progress: useLive(backup.restoring.state),
      onCancel: backup.restoring.cancel,
    },
  ];
  const job = jobs.find(({ progress }) => progress.status === 'running');

  const create = useAction(async () => {
    const end = await backup.create();
    if (end.status === 'failed') throw end.error;
    if (end.status === 'done') await shareSheet.share([end.result.file]);
  });
  const restore = useAction(async () => {
    const [file] = await fileInbox.pick({ multiple: false });
    if (!file) return;
    announce(await backup.restore(file), clock.timeZone());
    await fileInbox.discard([file]);
  });

  return (
    <Section
      title="Backup"
      footnote="One file with everything, to keep wherever you like. It isn’t encrypted. Restoring adds to what is here, and brings back what you’ve deleted since."
      padded={job !== undefined}
    >
      {job?.progress.status === 'running' ? (
        <JobProgress {...job} progress={job.progress} />
      ) : (
        <>
          <Row
            icon="archive"
            title="Back up to a file"
            onPress={create.run}
            disabled={create.busy}
          />
          <Row
            icon="undo"
            title="Restore from a backup"
            onPress={restore.run}
            disabled={restore.busy}
          />
        </>
      )}
    </Section>
  );
}
