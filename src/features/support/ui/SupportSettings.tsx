export function SupportSettings() {
  return null;
}
