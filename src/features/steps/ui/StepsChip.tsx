export function StepsChip() {
  return null;
}
