import { createMMKV } from 'react-native-mmkv';

const RELEASE_POLL_MS = 40;
const RELEASE_POLLS = 250;

export const keyValueStore = (id: string) => createMMKV({ id });

/** A folder in the browser's private file system, made if it is missing. Reset removes it. */
export async function folderAt(...names: string[]): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create: true });
  return folder;
}

/** After a reload, the last page's SQLite worker holds its files for a moment longer. */
async function onceReleased(attempt: () => Promise<unknown>) {
  for (let poll = 1; ; poll++) {
    try {
      return await attempt();
    } catch (error) {
      const held = error instanceof DOMException && error.name === 'NoModificationAllowedError';
      if (!held || poll === RELEASE_POLLS) throw error;
      await new Promise((resolve) => setTimeout(resolve, RELEASE_POLL_MS));
    }
  }
}

/** SQLite's files serve one tab at a time. Resolves once this tab has them to itself. */
export async function claimStorage(onOtherTab: () => void) {
  // A page that was just reloaded may still hold the lock, but only a living tab answers.
  const tabs = new BroadcastChannel('storage');
  tabs.onmessage = ({ data }) => data === 'held' && onOtherTab();
  tabs.postMessage('wanted');
  await new Promise<void>((granted) => {
    void navigator.locks.request('storage', () => new Promise(() => granted()));
  });
  tabs.onmessage = ({ data }) => data === 'wanted' && tabs.postMessage('held');
  tabs.postMessage('held');
  addEventListener('pagehide', () => tabs.close());
}

/** Must run before the database opens. */
export async function wipeStorage() {
  localStorage.clear();
  for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name!);
  for (const name of await caches.keys()) await caches.delete(name);
  const root = await folderAt();
  const names = [];
  for await (const name of root.keys()) names.push(name);
  for (const name of names) await onceReleased(() => root.removeEntry(name, { recursive: true }));
}
