export function createSpots(_deps: object) {
  return {};
}
