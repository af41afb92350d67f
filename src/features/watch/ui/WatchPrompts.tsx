export function WatchPrompts() {
  return null;
}
