import { first, type Transaction } from '../../db/database';
import type { Ledger, RecordBody, RecordKind } from '../../db/ledger';
import { unpackRoute } from '../../geo/packedRoute';
import type { TimeRange } from '../../geo/route';
import type { Sql, SqlValue } from '../../services/sql';
import { duplicatesOf, isSameOuting, isSpareCopy } from './duplicates';
import type { Walk } from './walk';
import { overlapsIn, readPackedRoute, readRoute, walksDuring } from './walkRows';
import { UNTOUCHED, type WalkCause, type WalkFacts, type WalkWriter } from './walkWriter';

/**
 * A second copy of one outing, which syncs but is neither shown nor counted. It isn't deleted,
 * because the other copy may already have been, on a phone that is yet to be heard from.
 */
export type SpareWalk = WalkFacts & TimeRange & { packed: Uint8Array };

type Row = Pick<SpareWalk, 'id' | 'startedAt' | 'endedAt' | 'packed'> & { facts: string };

async function select(sql: Sql, condition: string, params: SqlValue[]): Promise<SpareWalk[]> {
  const rows = await sql.all<Row>(`SELECT * FROM spareWalks WHERE ${condition}`, params);
  return rows.map(({ facts, ...row }) => ({
    ...UNTOUCHED,
    ...(JSON.parse(facts) as WalkFacts),
    ...row,
  }));
}

export const readSpare = async (sql: Sql, id: string) =>
  (await select(sql, 'id = ?', [id]))[0] ?? null;

const sparesDuring = (sql: Sql, { startedAt, endedAt }: TimeRange) =>
  select(sql, overlapsIn('spareWalks'), [startedAt, endedAt]);

export async function putSpare(sql: Sql, spare: SpareWalk) {
  const { source, utcOffsetMin, importId, createdAt, updatedAt } = spare;
  const { title, cuts, countVehicle, steps, healthSampleId } = spare;
  const origin = { source, utcOffsetMin, importId, createdAt, updatedAt };
  const facts = JSON.stringify({ ...origin, title, cuts, countVehicle, steps, healthSampleId });
  const row = [spare.id, spare.startedAt, spare.endedAt, facts, spare.packed];
  await sql.run('REPLACE INTO spareWalks VALUES (?, ?, ?, ?, ?)', row);
}

export const removeSpare = (sql: Sql, id: string) =>
  sql.run('DELETE FROM spareWalks WHERE id = ?', [id]);

const routeOf = async (sql: Sql, walk: Walk | SpareWalk) =>
  'packed' in walk ? unpackRoute(walk.packed) : readRoute(sql, walk.id);

async function givesWay(sql: Sql, copy: Walk | SpareWalk, kept: Walk | SpareWalk) {
  return (
    isSpareCopy(copy, kept) && isSameOuting(await routeOf(sql, copy), await routeOf(sql, kept))
  );
}

async function isSpare(sql: Sql, copy: Walk | SpareWalk) {
  for (const other of [...(await walksDuring(sql, copy)), ...(await sparesDuring(sql, copy))])
    if (await givesWay(sql, copy, other)) return true;
  return false;
}

export async function spareIdsOf(sql: Sql, walk: Walk) {
  const ids: string[] = [];
  for (const spare of await sparesDuring(sql, walk))
    if (await givesWay(sql, spare, walk)) ids.push(spare.id);
  return ids;
}

interface Attachment {
  kind: RecordKind<unknown>;
  body: RecordBody<unknown>;
}

/** Gives a copy's weather and heart rate to the one that is shown, unless that has its own. */
export async function handOver(
  tx: Transaction,
  ledger: Ledger,
  { from, attachments }: { from: SpareWalk; attachments: Attachment[] },
) {
  const [shown] = await duplicatesOf(tx, from.id, unpackRoute(from.packed));
  for (const { kind, body } of attachments) {
    if (!shown || (await kind.read(tx, shown.id))) continue;
    await kind.write(tx, shown.id, body);
    await ledger.observed(tx, kind.name, shown.id);
  }
}

/** Decides from the synced records alone, so that every phone sets the same copies aside. */
export function createSpareSorter(ledger: Ledger, writer: WalkWriter) {
  async function handoverOf(tx: Transaction, walk: Walk) {
    const attachments: Attachment[] = [];
    for (const kind of ledger.kinds.values()) {
      const body = kind.walkIdOf && !kind.staysWithSpare && (await kind.read(tx, walk.id));
      if (body) attachments.push({ kind, body });
    }
    return { from: { ...walk, packed: (await readPackedRoute(tx, walk.id))! }, attachments };
  }

  async function setAside(tx: Transaction, walk: Walk) {
    const handover = await handoverOf(tx, walk);
    await putSpare(tx, handover.from);
    await writer.remove(tx, walk, 'merged');
    await handOver(tx, ledger, handover);
  }

  /** A spare copy may take the walk's place. */
  async function removeShown(tx: Transaction, walk: Walk, cause: WalkCause) {
    const handover = (await sparesDuring(tx, walk)).length > 0 && (await handoverOf(tx, walk));
    await writer.remove(tx, walk, cause);
    if (!handover) return;
    await sortSpares(tx, walk);
    await handOver(tx, ledger, handover);
  }

  /** Call it whenever a walk comes, goes or is first edited. */
  async function sortSpares(tx: Transaction, span: TimeRange) {
    const contested = await first(
      tx,
      `SELECT 1 WHERE (SELECT count(*) FROM walks WHERE ${overlapsIn('walks')}) > 1
         OR EXISTS (SELECT 1 FROM spareWalks WHERE ${overlapsIn('spareWalks')})`,
      [span.startedAt, span.endedAt],
    );
    if (!contested) return;
    for (const spare of await sparesDuring(tx, span)) {
      if (await isSpare(tx, spare)) continue;
      const { packed, ...facts } = spare;
      await removeSpare(tx, spare.id);
      await writer.add(tx, facts, unpackRoute(packed), 'merged');
    }
    for (const walk of await walksDuring(tx, span))
      if (await isSpare(tx, walk)) await setAside(tx, walk);
  }

  return { sortSpares, removeShown };
}
