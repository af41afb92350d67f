import { afterEach, expect, test, vi } from 'vitest';
import { createLive } from '../../live/live';
import { readWhole, writeWhole } from '../../services/files';
import { appFiles } from './appFiles';
import { appLifecycle } from './appLifecycle';
import { deviceClock } from './deviceClock';
import { deviceNetwork } from './deviceNetwork';

afterEach(() => void vi.useRealTimers());

/** Like expo-file-system, it throws on a missing parent, an existing file or a missing one. */
function fakeFileSystem() {
  const disk = new Map<string, number[]>([['file:///app/towns.bin', [7, 8, 9]]]);
  const under = (uri) => [...disk.keys()].filter((key) => `${key}/`.startsWith(`${uri}/`));
  class Directory {
    uri: string;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return under(this.uri).length > 0;
    }
    delete() {
      if (!this.exists) throw new Error('path does not exist');
      under(this.uri).forEach((key) => disk.delete(key));
    }
  }
  class File extends Directory {
    get name() {
      return this.uri.split('/').at(-1);
    }
    get size() {
      return disk.get(this.uri)?.length ?? 0;
    }
    create({ intermediates, overwrite }) {
      if (!intermediates || (this.exists && !overwrite)) throw new Error('unable to create');
      disk.set(this.uri, []);
    }
    open(mode = 'rw') {
      const bytes = disk.get(this.uri);
      if (!bytes || (this.uri.startsWith('file:///app/') && mode !== 'r')) throw new Error('no');
      return {
        offset: mode === 'wa' ? bytes.length : 0,
        readBytes(length) {
          return Uint8Array.from(bytes.slice(this.offset, this.offset + length));
        },
        writeBytes(written) {
          bytes.splice(this.offset, written.length, ...written);
        },
        close() {},
      };
    }
  }
  const Paths = { document: 'file:///documents', cache: 'file:///caches' };
  const FileMode = { ReadOnly: 'r', Append: 'wa' };
  return { disk, files: appFiles({ Directory, File, FileMode, Paths } as any) };
}

test('a file is written in pieces, replaces its namesake, and is read in any order', async () => {
  const { files } = fakeFileSystem();
  await writeWhole(files, 'kept', 'a.bin', Uint8Array.of(9, 9, 9, 9, 9, 9));
  const writer = await files.create('kept', 'a.bin');
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3, 4));
  const file = await files.open(await writer.close());

  expect([...(await file.read(2, 10))]).toEqual([3, 4]);
  expect([...(await file.read(0, 1))]).toEqual([1]);
  expect(await file.read(9, 1)).toHaveLength(0);
});

test('a read-only file opens, and a missing one is named', async () => {
  const { files } = fakeFileSystem();
  expect([...(await readWhole(files, 'file:///app/towns.bin'))]).toEqual([7, 8, 9]);
  await expect(files.open('file:///caches/gone.gpx')).rejects.toThrow('gone.gpx');
});

test('clearing a folder spares the database, and what is gone can be removed again', async () => {
  const { disk, files } = fakeFileSystem();
  disk.set('file:///documents/SQLite/walks.db', [1]);
  await writeWhole(files, 'kept', 'spot.jpg', Uint8Array.of(1));
  await files.clear('kept');
  await files.clear('kept');
  await files.remove('kept', 'spot.jpg');

  expect(await files.uriOf('kept', 'spot.jpg')).toBeNull();
  expect(disk.has('file:///documents/SQLite/walks.db')).toBe(true);
});

function launch(currentState: string) {
  let change;
  const addEventListener = (_, listener) => (change = listener);
  return { ...appLifecycle({ currentState, addEventListener } as any), change };
}

test('a launch by the user is in the foreground before the app is active', () => {
  expect(launch('inactive').foreground.get()).toBe(true);
});

test('a launch by the system stays in the background until the user opens the app', () => {
  const { foreground, change } = launch('background');
  const seen = [foreground.get()];
  foreground.subscribe((value) => seen.push(value));
  ['active', 'inactive', 'active', 'inactive', 'background'].forEach(change);
  expect(seen).toEqual([false, true, false]);
});

test('the network is asked at launch, and again on return to the foreground', async () => {
  const foreground = createLive(false);
  let isConnected = false;
  const library = {
    addNetworkStateListener: () => ({ remove() {} }),
    getNetworkStateAsync: async () => ({ isConnected, isInternetReachable: isConnected }),
  };
  const { online } = deviceNetwork(library, { foreground });
  await expect.poll(online.get).toBe(false);

  isConnected = true;
  foreground.set(true);
  await expect.poll(online.get).toBe(true);
});

test('a wait that passed while the phone slept ends once, on waking, unless cancelled', () => {
  vi.useFakeTimers({ now: 0 });
  const foreground = createLive(false);
  const clock = deviceClock({} as any, { foreground });
  const ended = [];
  clock.after(3_600_000, () => ended.push('hour'));
  clock.after(3_600_000, () => ended.push('cancelled'))();
  clock.after(7_300_000, () => ended.push('later'));

  vi.setSystemTime(7_200_000);
  foreground.set(true);
  expect(ended).toEqual(['hour']);
  vi.advanceTimersByTime(100_000);
  foreground.set(false);
  expect(ended).toEqual(['hour', 'later']);
});
