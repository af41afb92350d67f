export function StorageFaultScreen(_props: { error: unknown }) {
  return null;
}
