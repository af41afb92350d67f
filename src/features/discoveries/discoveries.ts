export function createDiscoveries(_deps: object) {
  return {};
}
