export function createMedia(_deps: object) {
  return {};
}
