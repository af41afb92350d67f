import type { WritableLive } from '../../../src/live/live';
import { createSignal } from '../../../src/live/signal';
import type { Files } from '../../../src/services/files';
import type { KeyValueStore } from '../../../src/services/keyValueStore';
import type { DatabaseFile } from '../../../src/services/sql';
import type { Clock } from '../../../src/services/system';
import type { CloudDisk } from '../cloudStore';

export interface Write {
  to: 'database' | 'store' | 'files' | 'cloud';
  /** The statement, key or file name. */
  what: string;
}

const WRITES_NOTHING = /^\s*(SELECT|BEGIN|ROLLBACK|PRAGMA user_version$)/;

/**
 * One run of the app. Its code can't be stopped from outside, so after `kill` it hears nothing
 * more, its writes go nowhere, and whatever it awaits never comes.
 */
export function createAppProcess(beforeWrite: (write: Write) => void) {
  let alive = true;
  const killed = createSignal();

  function survives(write?: Write) {
    if (alive && write) beforeWrite(write);
    return alive;
  }

  const call = async <T>(work: () => Promise<T>, write?: Write) =>
    survives(write) ? work() : new Promise<T>(() => {});

  return {
    untilKilled: <T>(work: Promise<T>) =>
      new Promise<T | void>((resolve, reject) => {
        if (!alive) resolve();
        void work.then(resolve, reject).finally(killed.subscribe(resolve));
      }),
    isAlive: () => alive,
    kill() {
      alive = false;
      killed.emit();
    },
    live: <T>(live: WritableLive<T>): WritableLive<T> => ({
      ...live,
      subscribe(listener) {
        const stop = live.subscribe((value) => alive && listener(value));
        killed.subscribe(stop);
        return stop;
      },
    }),
    clock: ({ now, timeZone, after }: Clock): Clock => ({
      now,
      timeZone,
      after: (delayMs, callback) => after(delayMs, () => alive && callback()),
    }),
    /** The system's own memory is no write of the app's. */
    store: (store: KeyValueStore, owner: 'app' | 'system'): KeyValueStore => {
      const mayWrite = (what: string) =>
        survives(owner === 'app' ? { to: 'store', what } : undefined);
      return {
        ...store,
        set: (key, value) => void (mayWrite(key) && store.set(key, value)),
        remove: (key) => mayWrite(key) && store.remove(key),
        clearAll: () => void (mayWrite('*') && store.clearAll()),
      };
    },
    database: (file: DatabaseFile): DatabaseFile => ({
      rawFiles: file.rawFiles,
      async open() {
        const sql = await call(file.open);
        const run = <T>(what: string, work: () => Promise<T>) =>
          call(work, WRITES_NOTHING.test(what) ? undefined : { to: 'database', what });
        return {
          exec: (script) => run(script, () => sql.exec(script)),
          run: (statement, params) => run(statement, () => sql.run(statement, params)),
          all: (statement, params) => run(statement, () => sql.all(statement, params)),
        };
      },
    }),
    files: (files: Files): Files => ({
      async create(folder, what) {
        const writer = await call(() => files.create(folder, what), { to: 'files', what });
        return {
          write: (bytes) => call(() => writer.write(bytes), { to: 'files', what }),
          close: () => call(writer.close),
        };
      },
      uriOf: (folder, name) => call(() => files.uriOf(folder, name)),
      open: (uri) => call(() => files.open(uri)),
      remove: (folder, what) => call(() => files.remove(folder, what), { to: 'files', what }),
      clear: (what) => call(() => files.clear(what), { to: 'files', what }),
    }),
    cloud: (disk: CloudDisk): CloudDisk => ({
      list: () => call(() => disk.list()),
      read: (path) => call(() => disk.read(path)),
      write: (what, bytes) => call(() => disk.write(what, bytes), { to: 'cloud', what }),
      remove: (what) => call(() => disk.remove(what), { to: 'cloud', what }),
    }),
  };
}
