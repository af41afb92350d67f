import { View } from 'react-native';
import { Row } from '../../../design/Row';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Segmented } from '../../../design/Segmented';
import { useAction } from '../../../design/useAction';
import { useFeatures, useLive } from '../../../useFeatures';
import { AreaSettings } from '../../areas/ui/AreaSettings';
import { BackupSettings } from '../../backup/ui/BackupSettings';
import { FileSettings } from '../../file-import/ui/FileSettings';
import { HealthSettings } from '../../health/ui/HealthSettings';
import { MaxHeartRateRow } from '../../heart-rate/ui/MaxHeartRateRow';
import { PermissionSettings } from '../../onboarding/ui/PermissionSettings';
import { ProSettings } from '../../pro/ui/ProSettings';
import { StepGoalRow } from '../../steps/ui/StepGoalRow';
import { SupportSettings } from '../../support/ui/SupportSettings';
import { SyncSettings } from '../../sync/ui/SyncSettings';
import type { Units } from '../settings';
import { DeleteAllRow } from './DeleteAllRow';

const UNITS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'mi' },
] as const;

function UnitsRow() {
  const { settings } = useFeatures();
  const { units } = useLive(settings);
  const choose = useAction((chosen: Units) => settings.prefer('units', chosen));
  return (
    <Row
      icon="ruler"
      title="Units"
      trailing={
        <View style={{ width: 116, marginVertical: -4 }}>
          <Segmented label="Units" options={UNITS} value={units} onChange={choose.run} />
        </View>
      }
    />
  );
}

export function SettingsScreen() {
  return (
    <Screen tab title="Settings">
      <ProSettings />
      <Section title="Walking">
        <UnitsRow />
        <StepGoalRow />
        <MaxHeartRateRow />
      </Section>
      <HealthSettings />
      <PermissionSettings />
      <SyncSettings />
      <BackupSettings />
      <FileSettings />
      <AreaSettings />
      <SupportSettings />
      <Section footnote="There is no account and no server. Your walks stay on this phone, and in your own iCloud if you turn sync on.">
        <DeleteAllRow />
      </Section>
    </Screen>
  );
}
