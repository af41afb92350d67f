// SQLite can use the browser's private files only from a worker. Its client is databaseFile.ts.
import initSqlite from './vendor/sqlite/index.mjs';

const RELEASE_POLL_MS = 40;

let pool;
let db;

/** After a reload, the last page's worker holds its files for a moment longer. */
async function untilReleased(entry) {
  if (entry.kind === 'directory') {
    for await (const child of entry.values()) await untilReleased(child);
    return;
  }
  try {
    (await entry.createSyncAccessHandle()).close();
  } catch (error) {
    if (error.name !== 'NoModificationAllowedError') throw error;
    await new Promise((resolve) => setTimeout(resolve, RELEASE_POLL_MS));
    await untilReleased(entry);
  }
}

const methods = {
  async open(directory, path) {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle(directory, { create: true });
    const [sqlite] = await Promise.all([initSqlite(), untilReleased(folder)]);
    // By default, a pool that fails to start deletes its files.
    pool = await sqlite.installOpfsSAHPoolVfs({ directory, preserveOnInitFailure: true });
    db = new pool.OpfsSAHPoolDb(path);
    db.exec(
      'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL',
    );
  },
  exec: (script) => void db.exec(script),
  run: (sql, bind) => ({ changes: db.exec({ sql, bind }).changes() }),
  all: (sql, bind) => db.selectObjects(sql, bind),
  exportFiles: () => pool.getFileNames().map((path) => [path, pool.exportFile(path)]),
};

globalThis.onmessage = async ({ data: { id, method, args } }) => {
  try {
    globalThis.postMessage({ id, result: await methods[method](...args) });
  } catch (error) {
    globalThis.postMessage({ id, failure: error.message });
  }
};
