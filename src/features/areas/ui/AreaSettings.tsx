export function AreaSettings() {
  return null;
}
