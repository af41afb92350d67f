import { createQueue } from '../live/queue';
import type { DatabaseFile, Sql, SqlValue } from '../services/sql';

export interface Transaction extends Sql {
  /** For notifications and in-memory state, which a rollback must leave untouched. */
  afterCommit(callback: () => void): void;
}

/**
 * Queues every statement and transaction, because they share one connection: a rollback would
 * otherwise take a fix that was saved meanwhile with it. Inside a transaction use only its `tx`,
 * since a call to the database would wait for the transaction to end.
 */
export interface Database extends Sql {
  /** Rejects if the file won't open or migrate, as every statement then does. */
  ready: Promise<void>;
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
}

export class NewerDatabase extends Error {}

export async function first<Row>(sql: Sql, statement: string, params?: readonly SqlValue[]) {
  return (await sql.all<Row>(statement, params))[0] ?? null;
}

export async function countRows(sql: Sql, table: string) {
  return (await first<{ n: number }>(sql, `SELECT count(*) AS n FROM ${table}`))!.n;
}

async function inTransaction<T>(sql: Sql, work: (tx: Transaction) => Promise<T>): Promise<T> {
  const committed: (() => void)[] = [];
  let result: T;
  await sql.exec('BEGIN IMMEDIATE');
  try {
    result = await work({ ...sql, afterCommit: (callback) => void committed.push(callback) });
    await sql.exec('COMMIT');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and refuses to do so again.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
  for (const callback of committed) callback();
  return result;
}

async function migrate(sql: Sql, migrations: readonly string[]): Promise<Sql> {
  const stored =
    (await first<{ user_version: number }>(sql, 'PRAGMA user_version'))?.user_version ?? 0;
  if (stored > migrations.length)
    throw new NewerDatabase('A newer version of the app saved these walks.');
  for (const [index, script] of migrations.entries()) {
    if (index < stored) continue;
    await inTransaction(sql, (tx) => tx.exec(`${script}; PRAGMA user_version = ${index + 1}`));
  }
  return sql;
}

export function openDatabase(file: DatabaseFile, migrations: readonly string[]): Database {
  const enqueue = createQueue();
  const connection = enqueue(async () => migrate(await file.open(), migrations));
  const queued = <T>(task: (sql: Sql) => Promise<T>) => enqueue(() => connection.then(task));
  return {
    get ready() {
      return connection.then(() => undefined);
    },
    exec: (script) => queued((sql) => sql.exec(script)),
    run: (statement, params) => queued((sql) => sql.run(statement, params)),
    all: (statement, params) => queued((sql) => sql.all(statement, params)),
    transaction: (work) => queued((sql) => inTransaction(sql, work)),
  };
}
