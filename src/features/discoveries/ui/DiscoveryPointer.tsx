export function DiscoveryPointer() {
  return null;
}
