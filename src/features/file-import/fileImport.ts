export function createFileImport(_deps: object) {
  return {};
}
