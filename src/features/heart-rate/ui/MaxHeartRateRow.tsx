export function MaxHeartRateRow() {
  return null;
}
