import type { IconName } from '../../../design/iconPaths';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { useAction } from '../../../design/useAction';
import type { Live } from '../../../live/live';
import { useFeatures, useLive } from '../../../useFeatures';

const STATES = {
  undetermined: 'Allow',
  granted: 'Allowed',
  denied: 'Off',
  off: 'Off',
  approximate: 'Approximate',
  limited: 'Limited',
};

interface Props {
  icon: IconName;
  title: string;
  feature: {
    access: Live<keyof typeof STATES | 'unavailable' | null>;
    requestAccess(): Promise<void>;
  };
}

function PermissionRow({ icon, title, feature }: Props) {
  const { system } = useFeatures();
  const access = useLive(feature.access);
  const change = useAction(() =>
    access === 'undetermined' ? feature.requestAccess() : system.openSettings(),
  );
  if (access === null || access === 'unavailable') return null;
  return <Row icon={icon} tone="info" title={title} value={STATES[access]} onPress={change.run} />;
}

export function PermissionSettings() {
  const { whereabouts, steps, media } = useFeatures();
  return (
    <Section title="Permissions">
      <PermissionRow icon="locate" title="Location" feature={whereabouts} />
      <PermissionRow icon="steps" title="Motion" feature={steps} />
      <PermissionRow icon="photo" title="Photos" feature={media} />
    </Section>
  );
}
