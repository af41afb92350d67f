export function messageOf(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return /disk is full|no space left|enough space/i.test(message)
    ? 'This phone’s storage is full. Free some space and try again.'
    : message;
}
