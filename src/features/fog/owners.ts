import { first } from '../../db/database';
import type { Sql } from '../../services/sql';
import type { Claimant, IsEarlier, PlacedClaimant } from './claims';

/** Earlier than any date. */
export const LAYER_START = Number.MIN_SAFE_INTEGER;

/** Walks are ordered by start, then by id. */
export interface WalkRef {
  id: string;
  startedAt: number;
}

/** A walk or a layer, with the short number that its rows carry. */
export interface Owner extends WalkRef, PlacedClaimant {
  /** No other owner comes after it, so its changes affect none. */
  isLatest: boolean;
}

/** `ties` lists, as JSON, the owners that started at the same moment and come first by their id. */
export type OwnerRow = WalkRef & Claimant & { ties: string };

/** Selects an `OwnerRow` from `maskOwners AS own`. */
export const OWNER_COLUMNS = `own.*, (SELECT json_group_array(owner) FROM maskOwners
  WHERE startedAt = own.startedAt AND +id < own.id) AS ties`;

export function earlierThan(row: OwnerRow): IsEarlier {
  const ties = JSON.parse(row.ties) as number[];
  return (owner, startedAt) =>
    startedAt === row.startedAt ? ties.includes(owner) : startedAt < row.startedAt;
}

export async function findOwner(sql: Sql, id: string): Promise<Owner | null> {
  const row = await first<OwnerRow & { followed: number }>(
    sql,
    `SELECT ${OWNER_COLUMNS},
       EXISTS (SELECT 1 FROM maskOwners
               WHERE startedAt >= own.startedAt AND owner != own.owner) AS followed
     FROM maskOwners AS own WHERE id = ?`,
    [id],
  );
  return row && { ...row, isEarlier: earlierThan(row), isLatest: !row.followed };
}

/** Null if there is already an owner with that id. */
export async function addOwner(sql: Sql, { id, startedAt }: WalkRef): Promise<Owner | null> {
  const statement = 'INSERT INTO maskOwners (id, startedAt) VALUES (?, ?) ON CONFLICT DO NOTHING';
  return (await sql.run(statement, [id, startedAt])).changes > 0 ? findOwner(sql, id) : null;
}

export async function walkIdsOf(sql: Sql, owners: ReadonlySet<number>): Promise<string[]> {
  if (owners.size === 0) return [];
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM maskOwners WHERE owner IN (SELECT value FROM json_each(?)) AND +startedAt > ?`,
    [JSON.stringify([...owners]), LAYER_START],
  );
  return rows.map((row) => row.id);
}
