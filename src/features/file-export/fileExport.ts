export function createFileExport(_deps: object) {
  return {};
}
