export function createHealth(_deps: object) {
  return {};
}
