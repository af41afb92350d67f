import { z } from 'zod';
import { first, type Database, type Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import { readMark, writeMark } from '../../db/marks';
import type { Background } from '../../live/background';
import type { Changes } from '../../live/changes';
import { createPacer } from '../../live/job';
import type { Sql } from '../../services/sql';
import type { Clock } from '../../services/system';
import { todayOn } from '../../time/localDate';
import type { Pro } from '../pro/pro';
import type { WalkStore } from '../walks/walkStore';
import type { Weather } from '../weather/weather';
import { BADGES, type BadgeCode, type BadgeRule } from './badgeTable';
import {
  currentStreak,
  EMPTY_TALLY,
  TALLIED_FIELDS,
  withWalk,
  type Award,
  type TalliedWalk,
  type Tally,
} from './tally';

const KIND = 'badge';
/** The badges whose walk was trimmed or deleted since the last count. */
const DOUBTED = 'badgesInDoubt';
const PAGE = 250;
/** An import may arrive in any order, so it is counted once, when it has gone quiet. */
export const QUIET_MS = 1000;

export interface Badge extends BadgeRule {
  code: BadgeCode;
  award: Award | null;
  /** How far the figure that it needs has come. */
  progress: number;
}

interface Deps {
  db: Database;
  ledger: Ledger;
  changes: Changes;
  background: Background;
  clock: Clock;
  pro: Pro;
  walks: WalkStore;
  weather: Weather;
}

async function readTally(sql: Sql): Promise<Tally> {
  const row = await first<{ value: string }>(sql, 'SELECT value FROM badgeTally');
  const tally = row && (JSON.parse(row.value) as Tally);
  return tally?.rules === EMPTY_TALLY.rules ? tally : EMPTY_TALLY;
}

async function readAwards(sql: Sql) {
  const rows = await sql.all<Award & { code: string }>('SELECT * FROM badges');
  return new Map(rows.map(({ code, ...award }) => [code, award]));
}

/** Weather arrives after its walk, so it is looked up until the badge is won, not tallied. */
async function withWeather(sql: Sql, tally: Tally): Promise<Tally> {
  const awards = { ...tally.awards };
  for (const { code, needs } of BADGES) {
    if (!('weather' in needs) || awards[code]) continue;
    const award = await first<Award>(
      sql,
      `SELECT endedAt AS earnedAt, walkId FROM weather CROSS JOIN walks ON walks.id = walkId
       WHERE condition = ? ORDER BY startedAt LIMIT 1`,
      [needs.weather],
    );
    if (award) awards[code] = award;
  }
  return { ...tally, awards };
}

/**
 * The one writer of badges. While Pro is active each goes to the earliest walk that meets it, and
 * only trimming or deleting that walk can take it back. Its topic is 'badges'.
 */
export function createBadges({
  db,
  ledger,
  changes,
  background,
  clock,
  pro,
  walks,
  weather,
}: Deps) {
  async function write(tx: Transaction, code: string, award: Award | undefined) {
    await tx.run('DELETE FROM badges WHERE code = ?', [code]);
    if (award)
      await tx.run('INSERT INTO badges VALUES (?, ?, ?)', [code, award.earnedAt, award.walkId]);
    tx.afterCommit(() => changes.emit('badges'));
  }

  async function award(tx: Transaction, { awards }: Tally) {
    const stored = await readAwards(tx);
    const doubted = await readMark<string[]>(tx, DOUBTED);
    for (const { code } of BADGES) {
      const [held, counted] = [stored.get(code), awards[code]];
      if (held?.walkId === counted?.walkId) continue;
      // A count that falls short proves nothing: this phone may not have every walk yet.
      const isSooner = (counted?.earnedAt ?? Infinity) < (held?.earnedAt ?? Infinity);
      if (!isSooner && !doubted?.includes(code)) continue;
      await write(tx, code, counted);
      await ledger.observed(tx, KIND, code);
    }
    if (doubted) await writeMark(tx, DOUBTED, null);
  }

  async function doubt(tx: Transaction, walkId: string) {
    const codes = [...(await readAwards(tx))].flatMap(([code, held]) =>
      held.walkId === walkId ? [code] : [],
    );
    if (codes.length === 0) return;
    await writeMark(tx, DOUBTED, [...((await readMark<string[]>(tx, DOUBTED)) ?? []), ...codes]);
  }

  /** Resolves with whether walks are left. */
  async function countNextPage(tx: Transaction): Promise<boolean> {
    let tally = await readTally(tx);
    const page = await tx.all<TalliedWalk>(
      `SELECT ${TALLIED_FIELDS.join()} FROM walks WHERE (startedAt, id) > (?, ?)
       ORDER BY startedAt, id LIMIT ${PAGE}`,
      [tally.last.startedAt, tally.last.id],
    );
    tally = page.reduce(withWalk, tally);
    if (page.length < PAGE) {
      tally = await withWeather(tx, tally);
      await award(tx, tally);
      tx.afterCommit(() => changes.emit('badges'));
    }
    await tx.run('DELETE FROM badgeTally');
    if (tally.figures.walks > 0)
      await tx.run('INSERT INTO badgeTally VALUES (?, ?)', [
        tally.last.startedAt,
        JSON.stringify(tally),
      ]);
    return page.length === PAGE;
  }

  let cancelWait: (() => void) | undefined;

  function countNow() {
    cancelWait?.();
    cancelWait = undefined;
    background.run(async () => {
      const pace = createPacer();
      while (pro.isActive() && (await db.transaction(countNextPage))) await pace();
    });
  }

  function countWhenQuiet() {
    cancelWait?.();
    cancelWait = pro.isActive() ? clock.after(QUIET_MS, countNow) : undefined;
  }

  // A walk that starts after all those counted leaves the tally standing.
  async function outdate(tx: Transaction, { startedAt }: Tally['last']) {
    await tx.run('DELETE FROM badgeTally WHERE startedAt >= ?', [startedAt]);
  }

  walks.onWrite(async (tx, { type, walk }) => {
    // A new route may have moved the walk's start.
    await outdate(tx, type === 'reshaped' ? EMPTY_TALLY.last : walk);
    if (type !== 'added' && pro.isActive()) await doubt(tx, walk.id);
  });
  walks.onNewGround(async (tx, walk) => {
    await outdate(tx, walk);
    tx.afterCommit(countWhenQuiet);
  });
  walks.events.subscribe(({ cause }) => (cause === 'recorded' ? countNow() : countWhenQuiet()));
  weather.arrived.subscribe(() => cancelWait ?? countNow());
  pro.standing.subscribe(countNow);
  countNow();

  ledger.register<Award>({
    name: KIND,
    schema: z.object({ earnedAt: z.number(), walkId: z.string() }),
    async read(sql, code) {
      const value = (await readAwards(sql)).get(code);
      return value ? { value } : null;
    },
    async write(tx, code, body) {
      await write(tx, code, body?.value);
      tx.afterCommit(countWhenQuiet);
    },
  });

  return {
    async all(): Promise<Badge[]> {
      const [tally, awards] = [await readTally(db), await readAwards(db)];
      const streak = currentStreak(tally, todayOn(clock));
      // A broken streak is no progress towards the next.
      const figures = { ...tally.figures, longestStreak: streak };
      return BADGES.map((rule) => ({
        ...rule,
        award: awards.get(rule.code) ?? null,
        progress: 'figure' in rule.needs ? figures[rule.needs.figure] : 0,
      }));
    },
  };
}
