import type { Transaction } from '../../db/database';
import type { Sql } from '../../services/sql';

/** A file stays as it is while it holds anything that this device couldn't write again. */
const REWRITABLE = `newerThan IS NULL
  AND key NOT IN (SELECT cloudKey FROM waitingRecords WHERE cloudKey IS NOT NULL)`;

async function keysWhere(sql: Sql, condition: string) {
  const rows = await sql.all<{ key: string }>(`SELECT key FROM cloudFiles WHERE ${condition}`);
  return rows.map(({ key }) => key);
}

export const knownFiles = (sql: Sql) =>
  sql.all<{ key: string; newerThan: string | null }>('SELECT key, newerThan FROM cloudFiles');

export const rewritableFiles = (sql: Sql) => keysWhere(sql, `${REWRITABLE} AND NOT retiring`);

/** Files in which no record's current version lies. */
export const spentFiles = (sql: Sql) =>
  keysWhere(sql, `${REWRITABLE} AND NOT EXISTS (SELECT 1 FROM ledger WHERE cloudKey = key)`);

export async function noteFile(sql: Sql, key: string, newerThan: string | null) {
  await sql.run(
    'INSERT INTO cloudFiles (key, newerThan) VALUES (?1, ?2) ON CONFLICT DO UPDATE SET newerThan = ?2',
    [key, newerThan],
  );
}

export async function retireFile(sql: Sql, key: string | null | undefined) {
  if (key) await sql.run('UPDATE cloudFiles SET retiring = 1 WHERE key = ?', [key]);
}

export async function resendRetiring(sql: Sql) {
  for (const key of await keysWhere(sql, `${REWRITABLE} AND retiring`))
    await sql.run('UPDATE ledger SET sent = 0 WHERE cloudKey = ?', [key]);
}

/** For a file that is gone. That never means "deleted": what lay only there is sent again. */
export async function forgetFile(tx: Transaction, key: string) {
  await tx.run('UPDATE ledger SET sent = 0, cloudKey = NULL WHERE cloudKey = ?', [key]);
  await tx.run('UPDATE waitingRecords SET cloudKey = NULL WHERE cloudKey = ?', [key]);
  await tx.run('DELETE FROM cloudFiles WHERE key = ?', [key]);
}
