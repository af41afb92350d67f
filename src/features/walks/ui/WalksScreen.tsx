export function WalksScreen() {
  return null;
}
