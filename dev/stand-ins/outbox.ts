import { createLive } from '../../src/live/live';
import type { SharedFile } from '../../src/services/shareSheet';

export type OutboxItem =
  | { kind: 'share'; files: readonly SharedFile[] }
  | { kind: 'mail'; to: string; subject: string; body: string }
  | { kind: 'link'; url: string }
  | { kind: 'system-settings' };

export type Outbox = ReturnType<typeof createOutbox>;

/** Whatever the app hands to another app, newest first. */
export function createOutbox() {
  const items = createLive<readonly OutboxItem[]>([]);
  return { items, send: async (item: OutboxItem) => items.set([item, ...items.get()]) };
}
