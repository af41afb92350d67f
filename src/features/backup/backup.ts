export function createBackup(_deps: object) {
  return {};
}
