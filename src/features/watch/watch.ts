export function createWatch(_deps: object) {
  return {};
}
