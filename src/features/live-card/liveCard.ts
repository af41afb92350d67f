export function connectLiveCard(_deps: object) {
  return {};
}
