export function createOnboarding(_deps: object) {
  return {};
}
