import { router } from 'expo-router';
import { IconButton } from '../../../design/Button';
import { ask, toast } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { useAction } from '../../../design/useAction';
import { useFeatures, useLive } from '../../../useFeatures';

export function SupportSettings() {
  const { settings, support, mailer, clipboard } = useFeatures();
  const { supportId } = useLive(settings);

  const copyId = useAction(async () => {
    await clipboard.copy(supportId);
    toast('Support ID copied');
  });

  const contact = useAction(async () => {
    const draft = support.draft();
    if (await mailer.compose(draft)) return;
    const copy = await ask({
      title: 'No mail app is set up',
      message: `Write to ${draft.to} from anywhere, and include your support ID.`,
      choices: [{ value: true, label: 'Copy address and ID' }],
    });
    if (!copy) return;
    await clipboard.copy(`${draft.to}\n${draft.body.trim()}`);
    toast('Address and ID copied');
  });

  return (
    <Section title="Support" footnote="The support ID is random. Support mail holds no location.">
      <Row
        title="Support ID"
        detail={supportId}
        icon="shield"
        trailing={<IconButton icon="copy" label="Copy support ID" onPress={copyId.run} />}
      />
      <Row icon="mail" title="Contact support" onPress={contact.run} disabled={contact.busy} />
      <Row icon="info" title="Credits" onPress={() => router.push('/credits')} />
    </Section>
  );
}
