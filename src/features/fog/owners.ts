import { first } from '../../db/database';
import type { Sql } from '../../services/sql';
import type { Claimant, IsEarlier } from './claims';

/** Earlier than any date. */
export const LAYER_START = Number.MIN_SAFE_INTEGER;

/** Walks are ordered by start, then by id. */
export interface WalkRef {
  id: string;
  startedAt: number;
}

/** A walk or a layer, with the short number that its rows carry. */
export interface Owner extends WalkRef, Claimant {
  isEarlier: IsEarlier;
}

export async function earlierThan(sql: Sql, walk: WalkRef): Promise<IsEarlier> {
  const ties = await sql.all<{ owner: number }>(
    'SELECT owner FROM maskOwners WHERE startedAt = ? AND +id < ?',
    [walk.startedAt, walk.id],
  );
  return (owner, startedAt) =>
    startedAt === walk.startedAt
      ? ties.some((tie) => tie.owner === owner)
      : startedAt < walk.startedAt;
}

export async function findOwner(sql: Sql, id: string): Promise<Owner | null> {
  const row = await first<WalkRef & Claimant>(sql, 'SELECT * FROM maskOwners WHERE id = ?', [id]);
  return row && { ...row, isEarlier: await earlierThan(sql, row) };
}

export async function addOwner(sql: Sql, { id, startedAt }: WalkRef): Promise<Owner> {
  await sql.run('INSERT INTO maskOwners (id, startedAt) VALUES (?, ?)', [id, startedAt]);
  return (await findOwner(sql, id))!;
}

export async function walkIdsOf(sql: Sql, owners: ReadonlySet<number>): Promise<string[]> {
  if (owners.size === 0) return [];
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM maskOwners WHERE owner IN (SELECT value FROM json_each(?)) AND +startedAt > ?`,
    [JSON.stringify([...owners]), LAYER_START],
  );
  return rows.map((row) => row.id);
}
