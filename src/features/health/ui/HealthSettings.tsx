import { View } from 'react-native';
import { ask } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { counted } from '../../../text/format';
import { messageOf } from '../../../text/messageOf';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import { useShown } from '../../map/ui/useShown';
import type { Health } from '../health';
import { describeImport, HOW_TO_ALLOW } from '../importReport';
import { ImportProgress } from './ImportProgress';

type Status = Awaited<ReturnType<Health['status']>>;

function describeStatus({ reads, writes, unsavedWalks }: Status) {
  if (!writes)
    return reads
      ? { title: 'Connected, read only', detail: 'New walks aren’t saved to Health' }
      : { title: 'Not connected', detail: 'Connect to import past walks and save new ones' };
  const waiting = unsavedWalks > 0 && `${counted(unsavedWalks, 'walk')} waiting to be saved`;
  return reads
    ? { title: 'Connected', detail: waiting || 'Imports your walks and saves new ones' }
    : { title: 'Connected for saving', detail: waiting || 'Health shows this app nothing to read' };
}

function ImportRows({ health, status }: { health: Health; status?: Status }) {
  const state = useShown(health.importing.state);
  const reimport = useAction(health.reimport);
  const resume = useAction(health.connect);
  if (state.status === 'running')
    return (
      <View style={{ padding: space.l }}>
        <ImportProgress health={health} progress={state} />
      </View>
    );

  function outcome() {
    if (state.status === 'failed') return messageOf(state.error);
    if (!status?.lastImport || status.importCancelled) return undefined;
    const { title, message = '' } = describeImport(status.lastImport);
    return `${title}. ${message}`;
  }
  return (
    <>
      {status?.importCancelled && (
        <Row
          icon="play"
          title="Resume import"
          detail="You stopped it, so some past walks are missing"
          onPress={resume.run}
          trailing={null}
        />
      )}
      <Row
        icon="refresh"
        title="Re-import history"
        detail={outcome()}
        onPress={reimport.run}
        trailing={null}
      />
    </>
  );
}

function HealthSection({ health }: { health: Health }) {
  const { healthRead: asked } = useLive(useFeatures().settings);
  const status = useStored({ key: ['health-status'], topics: ['health'], read: health.status });
  const connect = useAction(async () => {
    if (!asked) return health.connect();
    const open = await ask({
      title: 'Change Health access',
      message: `iOS asks only once. ${HOW_TO_ALLOW}`,
      choices: [{ value: true, label: 'Open Health' }],
    });
    if (open) await health.openHealthApp();
  });
  const unknown = status.isError
    ? { title: 'Health didn’t answer', detail: messageOf(status.error) }
    : { title: 'Checking…' };

  return (
    <Section
      title="Apple Health"
      footnote="Re-import also brings back Health walks that you deleted here."
    >
      <Row
        icon="heart"
        {...(status.data ? describeStatus(status.data) : unknown)}
        onPress={connect.run}
      />
      <ImportRows health={health} status={status.data} />
    </Section>
  );
}

export function HealthSettings() {
  const { health } = useFeatures();
  return health && <HealthSection health={health} />;
}
