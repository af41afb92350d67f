// SQLite can use the browser's private files only from a worker. Its client is databaseFile.ts.
import initSqlite from './vendor/sqlite/index.mjs';

const RELEASE_POLL_MS = 40;

const statements = new Map();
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

/** A statement stays prepared, under the client's number for it, until it is finalized. */
function all(number, sql, params) {
  if (!statements.has(number)) statements.set(number, db.prepare(sql));
  const statement = statements.get(number);
  const rows = [];
  if (params.length > 0) statement.bind(params);
  for (let names; statement.step();) {
    names ??= statement.getColumnNames();
    rows.push(Object.fromEntries(names.map((name, column) => [name, statement.get(column)])));
  }
  statement.reset(true);
  return rows;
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
  all,
  run(...statement) {
    all(...statement);
    return { changes: db.changes() };
  },
  finalize(number) {
    statements.get(number)?.finalize();
    statements.delete(number);
  },
  exportFiles: () => pool.getFileNames().map((path) => [path, pool.exportFile(path)]),
};

globalThis.onmessage = async ({ data: { id, method, args } }) => {
  try {
    globalThis.postMessage({ id, result: await methods[method](...args) });
  } catch (error) {
    globalThis.postMessage({ id, failure: error.message });
  }
};
