export function LiveBodyStats() {
  return null;
}
