import { createSignal } from '../../src/live/signal';
import type { FileInbox } from '../../src/services/fileInbox';
import type { FileSource } from '../../src/services/files';

/** `opened.emit(files)` is "Open with". Its picker is always cancelled; the browser has a real one. */
export function fileInboxStandIn() {
  return {
    opened: createSignal<FileSource[]>(),
    pick: async () => [],
    discard: async () => undefined,
  } satisfies FileInbox;
}
