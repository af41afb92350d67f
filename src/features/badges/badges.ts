export function createBadges(_deps: object) {
  return {};
}
