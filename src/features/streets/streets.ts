export function createStreets(_deps: object) {
  return {};
}
