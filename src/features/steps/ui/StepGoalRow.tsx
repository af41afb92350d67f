import { NumberPreferenceRow } from '../../settings/ui/NumberPreferenceRow';

export function StepGoalRow() {
  return (
    <NumberPreferenceRow
      name="stepGoal"
      icon="target"
      title="Step goal"
      label="Steps a day"
      advice="A thousand steps take about ten minutes."
    />
  );
}
