import { first } from '../../db/database';
import { FILTER_VERSION } from '../../geo/filter/filter';
import { unpackRoute } from '../../geo/packedRoute';
import type { Route, TimeRange } from '../../geo/route';
import type { Sql, SqlValue } from '../../services/sql';
import { DAY_MS, type DateRange } from '../../time/localDate';
import type { Walk } from './walk';

const JSON_COLUMNS = ['cuts', 'zoneSeconds', 'bounds'] as const;
type JsonColumn = (typeof JSON_COLUMNS)[number];

type WalkRow = Omit<Walk, JsonColumn | 'state' | 'countVehicle'> &
  Record<JsonColumn, string> & { countVehicle: number; filterVersion: number };

export interface WalkQuery {
  dates?: DateRange;
  /** The last walk of the previous page. */
  before?: Pick<Walk, 'id' | 'startedAt'>;
  limit?: number;
}

export interface WalkTotals {
  walks: number;
  distanceM: number;
  durationS: number;
  newGroundM: number;
}

async function select(sql: Sql, clauses: string, params: readonly SqlValue[]): Promise<Walk[]> {
  const rows = await sql.all<WalkRow>(`SELECT * FROM walks ${clauses}`, params);
  return rows.map(({ filterVersion, ...row }) => ({
    ...row,
    state: 'finished',
    countVehicle: row.countVehicle === 1,
    cuts: JSON.parse(row.cuts) as Walk['cuts'],
    zoneSeconds: JSON.parse(row.zoneSeconds) as Walk['zoneSeconds'],
    bounds: JSON.parse(row.bounds) as Walk['bounds'],
  }));
}

function toColumns({ state, ...fields }: Partial<Walk>) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  const values = entries.map(([name, value]) => {
    if (JSON_COLUMNS.includes(name as JsonColumn)) return JSON.stringify(value);
    return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
  });
  return { names: entries.map(([name]) => name), values };
}

/** For a walk that the current filter has just measured. */
export async function putWalk(sql: Sql, walk: Walk) {
  const { names, values } = toColumns(walk);
  await sql.run(
    `REPLACE INTO walks (filterVersion, ${names.join()}) VALUES (?${',?'.repeat(names.length)})`,
    [FILTER_VERSION, ...values],
  );
}

export async function updateWalk(sql: Sql, id: string, fields: Partial<Walk>) {
  const { names, values } = toColumns(fields);
  await sql.run(`UPDATE walks SET ${names.join(' = ?, ')} = ? WHERE id = ?`, [...values, id]);
}

export async function readWalk(sql: Sql, id: string) {
  return (await select(sql, 'WHERE id = ?', [id]))[0] ?? null;
}

export function listWalks(sql: Sql, { dates, before, limit = -1 }: WalkQuery) {
  const conditions: [string, ...SqlValue[]][] = [['TRUE']];
  if (before) conditions.push(['(startedAt, id) < (?, ?)', before.startedAt, before.id]);
  if (dates) {
    // The range of starts lets one index both find and order a page; `+` keeps the other out of it.
    const [from, to] = [Date.parse(dates.from) - DAY_MS, Date.parse(dates.to) + 2 * DAY_MS];
    conditions.push(['startedAt BETWEEN ? AND ?', from, to]);
    conditions.push(['+localDate BETWEEN ? AND ?', dates.from, dates.to]);
  }
  const where = conditions.map(([text]) => text).join(' AND ');
  return select(sql, `WHERE ${where} ORDER BY startedAt DESC, id DESC LIMIT ?`, [
    ...conditions.flatMap(([, ...params]) => params),
    limit,
  ]);
}

const NO_WALKS: WalkTotals = { walks: 0, distanceM: 0, durationS: 0, newGroundM: 0 };

export async function totalWalks(sql: Sql, dates?: DateRange): Promise<WalkTotals> {
  const statement = dates
    ? `SELECT count(*) AS walks, total(distanceM) AS distanceM, total(durationS) AS durationS,
         total(newGroundM) AS newGroundM FROM walks WHERE localDate BETWEEN ? AND ?`
    : 'SELECT walks, distanceMm / 1000.0 AS distanceM, durationS, newGroundM FROM walkTotals';
  return (await first<WalkTotals>(sql, statement, dates ? [dates.from, dates.to] : [])) ?? NO_WALKS;
}

/** With the time from ?1 to ?2. No such walk started earlier than the longest one's length ago. */
export const overlapsIn = (table: 'walks' | 'spareWalks') =>
  `startedAt BETWEEN ?1 - (SELECT max(endedAt - startedAt) FROM ${table}) AND ?2 AND endedAt >= ?1`;

export const walksDuring = (sql: Sql, { startedAt, endedAt }: TimeRange) =>
  select(sql, `WHERE ${overlapsIn('walks')} ORDER BY startedAt, id`, [startedAt, endedAt]);

export async function walkOfOlderFilter(sql: Sql) {
  return (await select(sql, 'WHERE filterVersion < ? LIMIT 1', [FILTER_VERSION]))[0] ?? null;
}

export async function readPackedRoute(sql: Sql, id: string) {
  const statement = 'SELECT packed FROM routes WHERE walkId = ?';
  return (await first<{ packed: Uint8Array }>(sql, statement, [id]))?.packed;
}

export async function readRoute(sql: Sql, id: string): Promise<Route> {
  const packed = await readPackedRoute(sql, id);
  return packed ? unpackRoute(packed) : [];
}
