export function FileSettings() {
  return null;
}
