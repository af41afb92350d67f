export function StepGoalRow() {
  return null;
}
