export function createPro(_deps: object) {
  return {};
}
