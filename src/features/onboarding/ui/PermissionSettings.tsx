import type { IconName } from '../../../design/iconPaths';
import { ask } from '../../../design/overlays';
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
  /** What a tap does once access is granted, in place of opening the system's settings. */
  onGranted?: () => Promise<void>;
}

function PermissionRow({ icon, title, feature, onGranted }: Props) {
  const { system } = useFeatures();
  const access = useLive(feature.access);
  const change = useAction(() => {
    if (access === 'undetermined') return feature.requestAccess();
    return access === 'granted' && onGranted ? onGranted() : system.openSettings();
  });
  if (access === null || access === 'unavailable') return null;
  return <Row icon={icon} tone="info" title={title} value={STATES[access]} onPress={change.run} />;
}

export function PermissionSettings() {
  const { whereabouts, steps, media, location, system } = useFeatures();

  async function offerAlways() {
    const choice = await ask({
      title: 'Location access',
      message:
        '“While Using” is enough to record from your pocket. With “Always”, a walk also goes on if the phone closes the app to free memory. The phone asks only once; after that, choose in Settings.',
      choices: [
        { value: 'always', label: 'Allow Always' },
        { value: 'settings', label: 'Open Settings', look: 'tinted' },
      ],
    });
    if (choice) await (choice === 'always' ? location.requestAlways() : system.openSettings());
  }

  return (
    <Section title="Permissions">
      <PermissionRow icon="locate" title="Location" feature={whereabouts} onGranted={offerAlways} />
      <PermissionRow icon="steps" title="Motion" feature={steps} />
      <PermissionRow icon="photo" title="Photos" feature={media} />
    </Section>
  );
}
