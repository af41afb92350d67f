import { createSignal, type Signal } from '../../src/live/signal';
import type { CloudEntry, CloudStore } from '../../src/services/cloudStore';
import { remembered, type World } from './world';

/** Where the stand-in cloud's bytes lie. Every simulated phone is handed the same one. */
export interface CloudDisk {
  list(): Promise<{ path: string; size: number }[]>;
  read(path: string): Promise<Uint8Array | undefined>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  remove(path: string): Promise<void>;
  changed?: Signal<void>;
}

/**
 * One phone's view of iCloud Drive. As there, a write succeeds even when the account is full: the
 * file stays on this phone, and goes up by itself once there is room.
 */
export function cloudStoreStandIn(
  { memory, online }: Pick<World, 'memory' | 'online'>,
  disk: CloudDisk,
) {
  const signedInAs = remembered<string | null>(memory, 'cloud.account', 'personal');
  const full = remembered(memory, 'cloud.full', false);
  const phoneId = remembered(memory, 'cloud.phoneId', '');
  if (!phoneId.get()) phoneId.set(crypto.randomUUID());

  const changed = createSignal();
  for (const source of [signedInAs, full, disk.changed]) source?.subscribe(() => changed.emit());

  function folders() {
    const account = signedInAs.get();
    if (account === null) throw new Error('Not signed in to iCloud.');
    if (!online.get()) throw new Error('The Internet connection appears to be offline.');
    return { done: `${account}/`, 'no-room': `${account}@${phoneId.get()}/` };
  }

  async function entries(upload: 'done' | 'no-room'): Promise<CloudEntry[]> {
    const folder = folders()[upload];
    return (await disk.list())
      .filter(({ path }) => path.startsWith(folder))
      .map(({ path, size }) => ({ key: path.slice(folder.length), size, upload }));
  }

  const store: CloudStore = {
    changed,
    account: async () => signedInAs.get(),
    async list() {
      const stuck = await entries('no-room');
      if (full.get()) return [...(await entries('done')), ...stuck];
      for (const { key } of stuck) {
        await store.write(key, await store.read(key));
        await disk.remove(folders()['no-room'] + key);
      }
      return entries('done');
    },
    async read(key) {
      const bytes =
        (await disk.read(folders()['no-room'] + key)) ?? (await disk.read(folders().done + key));
      if (!bytes) throw new Error('The file doesn’t exist.');
      return bytes;
    },
    write: async (key, bytes) =>
      disk.write(folders()[full.get() ? 'no-room' : 'done'] + key, bytes),
    async remove(key) {
      for (const folder of Object.values(folders())) await disk.remove(folder + key);
    },
  };
  return { ...store, signedInAs, full };
}
