export function createSync(_deps: object) {
  return {};
}
