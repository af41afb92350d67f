export function createRecaps(_deps: object) {
  return {};
}
