export function createSupport(_deps: object) {
  return {};
}
