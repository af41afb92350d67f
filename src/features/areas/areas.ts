export function createAreas(_deps: object) {
  return {};
}
