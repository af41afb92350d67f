import { createLive } from '../../src/live/live';
import { createSignal } from '../../src/live/signal';
import type { FileInbox } from '../../src/services/fileInbox';
import type { FileSource } from '../../src/services/files';

/** `opened.emit(files)` is "Open with". `picker` answers the file picker, at first by cancelling. */
export function fileInboxStandIn(_world: object) {
  const picker = createLive<FileInbox['pick']>(async () => []);
  const inbox = {
    opened: createSignal<FileSource[]>(),
    pick: (options) => picker.get()(options),
    discard: async () => undefined,
  } satisfies FileInbox;
  return { ...inbox, picker };
}
