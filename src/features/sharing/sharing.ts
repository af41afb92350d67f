export function createSharing(_deps: object) {
  return {};
}
