import { NumberPreferenceRow } from '../../settings/ui/NumberPreferenceRow';

export function MaxHeartRateRow() {
  return (
    <NumberPreferenceRow
      name="maxHr"
      icon="heart"
      title="Maximum heart rate"
      label="Beats a minute"
      advice="It sets the zones of every walk, past ones too. 220 minus your age is a rough guide."
    />
  );
}
