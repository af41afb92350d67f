import type { CloudEntry, CloudStore } from '../../services/cloudStore';

interface NativeFile {
  name: string;
  size: number;
}

/** modules/icloud-files. */
export interface ICloudFiles {
  account(): Promise<string | null | undefined>;
  /** iCloud's index, which has other devices' files before they are downloaded. */
  indexed(): Promise<(NativeFile & { uploaded: boolean; overQuota: boolean })[]>;
  onDisk(): Promise<NativeFile[]>;
  read(name: string): Promise<Uint8Array>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  addListener(event: 'onChange', listener: () => void): { remove(): void };
}

export function iCloudStore(native: ICloudFiles): CloudStore {
  return {
    account: async () => (await native.account()) ?? null,
    async list() {
      const entries = new Map<string, CloudEntry>();
      // The index learns of this phone's writes late, and a file that seems missing is sent again.
      // The disk comes first, because the index is empty until the container has been opened.
      for (const { name: key, size } of await native.onDisk())
        entries.set(key, { key, size, upload: 'waiting' });
      for (const { name: key, size, uploaded, overQuota } of await native.indexed())
        entries.set(key, {
          key,
          size,
          upload: uploaded ? 'done' : overQuota ? 'no-room' : 'waiting',
        });
      return [...entries.values()];
    },
    read: (key) => native.read(key),
    write: (key, bytes) => native.write(key, bytes),
    remove: (key) => native.remove(key),
    changed: {
      subscribe(listener) {
        const subscription = native.addListener('onChange', () => listener());
        return () => subscription.remove();
      },
    },
  };
}
