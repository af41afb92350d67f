export function StreetsSwitch() {
  return null;
}
