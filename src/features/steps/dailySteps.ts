import { z } from 'zod';
import { first, type Database } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import type { Background } from '../../live/background';
import { createChore } from '../../live/chore';
import { createLive } from '../../live/live';
import type { Sql } from '../../services/sql';
import type { Clock } from '../../services/system';
import { addDays, dateIn, DAY_MS, MINUTE_MS, type LocalDate } from '../../time/localDate';
import type { Eraser } from '../settings/eraser';
import type { WalkStore } from '../walks/walkStore';
import { lastSevenDays, type Day } from './days';
import type { StepSources } from './stepSources';

const KIND = 'dailySteps';
const USUAL_STRIDE_M = 0.72;
/** Between full readings, new steps come from the motion sensor alone. */
const FULL_READING_GAP_MS = 10 * MINUTE_MS;

const totalSchema = z.object({ startedAt: z.int(), steps: z.int(), distanceM: z.number() });
type Total = z.infer<typeof totalSchema>;

export interface DaySteps extends Day {
  /** Null where nothing tells. */
  steps: number | null;
  distanceM: number;
  /** The distance is steps times stride, because Health measured none. */
  estimated: boolean;
  /** False where neither source answers any more, whatever was stored earlier. */
  counting: boolean;
}

/** What is read once for the whole week. */
interface Known {
  stored: Total | undefined;
  walkedM: number;
  /** Health has steps on some day, so a day without any is a true zero. */
  healthTells: boolean;
}

export interface DailyStepsDeps {
  db: Database;
  ledger: Ledger;
  background: Background;
  eraser: Eraser;
  clock: Clock;
  walks: WalkStore;
}

const totalOn = (sql: Sql, date: LocalDate) =>
  first<Total>(sql, 'SELECT startedAt, steps, distanceM FROM dailySteps WHERE date = ?', [date]);

const putTotal = (sql: Sql, date: LocalDate, { startedAt, steps, distanceM }: Total) =>
  sql.run('REPLACE INTO dailySteps VALUES (?, ?, ?, ?)', [date, startedAt, steps, distanceM]);

/** The one writer of daily totals, which it keeps because the sensor forgets after a week. */
export function createDailySteps(deps: DailyStepsDeps, sources: StepSources) {
  const { db, ledger, eraser, clock, walks } = deps;
  const week = createLive<readonly DaySteps[] | null>(null);
  let lastReading: { goodUntil: number; timeZone: string } | null = null;
  let strideM = USUAL_STRIDE_M;

  async function recentStrideM() {
    const strides = (await walks.list({ limit: 15 }))
      .map(({ distanceM, steps }) => distanceM / steps)
      .filter((metres) => metres > 0.4 && metres < 1.1)
      .sort((a, b) => a - b);
    return strides[Math.floor(strides.length / 2)] ?? USUAL_STRIDE_M;
  }

  async function keep(date: LocalDate, total: Total) {
    await db.transaction(async (tx) => {
      if (total.startedAt < ((await eraser.erasedAt(tx)) ?? 0)) return;
      await putTotal(tx, date, total);
      await ledger.observed(tx, KIND, date);
    });
  }

  async function readDay(day: Day, { stored, walkedM, healthTells }: Known): Promise<DaySteps> {
    const { date, startedAt } = day;
    const soFar = [{ startedAt, endedAt: Math.min(day.endedAt, clock.now()) }];
    const [sensor, health, healthM] = await Promise.all([
      sources.sensorSteps(soFar),
      sources.healthSteps(soFar),
      sources.healthMetres(soFar),
    ]);
    const counting = healthTells || sensor !== null;
    const shown = (steps: number | null, distanceM: number, estimated = false) => ({
      ...day,
      steps,
      counting,
      distanceM: Math.max(distanceM, walkedM),
      estimated: estimated && distanceM > walkedM,
    });
    if (!counting) return shown(stored?.steps ?? null, stored?.distanceM ?? 0);

    // Health includes the watch, and the sensor is fresher. Both count the same steps.
    const steps = Math.max(sensor ?? 0, health ?? 0);
    // A stored total stands in for Health, unless it was for another time zone's day.
    if (health === null && stored?.startedAt === startedAt && stored.steps > steps)
      return shown(stored.steps, stored.distanceM);

    const measured =
      health && healthM ? { steps: health, metres: healthM } : { steps: 0, metres: 0 };
    const distanceM = Math.round(measured.metres + (steps - measured.steps) * strideM);
    if (steps !== (stored?.steps ?? 0)) await keep(date, { startedAt, steps, distanceM });
    return shown(steps, distanceM, measured.steps === 0);
  }

  async function readWeek() {
    const [now, timeZone] = [clock.now(), clock.timeZone()];
    const days = lastSevenDays(now, timeZone);
    lastReading = { goodUntil: now + FULL_READING_GAP_MS, timeZone };
    strideM = await recentStrideM();
    const wholeWeek = [{ startedAt: now - 7 * DAY_MS, endedAt: now }];
    const healthTells = (await sources.healthSteps(wholeWeek)) !== null;
    const to = dateIn(timeZone, now);
    const from = addDays(to, -6);
    const totals = await db.all<Total & { date: LocalDate }>(
      'SELECT * FROM dailySteps WHERE date >= ?',
      [from],
    );
    const walked = await walks.list({ dates: { from, to } });

    const knownOf = ({ date }: Day) => ({
      healthTells,
      stored: totals.find((total) => total.date === date),
      walkedM: walked.reduce(
        (sum, walk) => sum + (walk.localDate === date ? walk.distanceM : 0),
        0,
      ),
    });
    week.set(await Promise.all(days.map((day) => readDay(day, knownOf(day)))));
  }

  const update = createChore(deps.background, async () => {
    const days = week.get() ?? [];
    const [today, reading, now] = [days.at(-1), lastReading, clock.now()];
    if (!today || reading?.timeZone !== clock.timeZone()) return readWeek();
    if (now >= Math.min(reading.goodUntil, today.endedAt)) return readWeek();

    const steps = await sources.sensorSteps([{ startedAt: today.startedAt, endedAt: now }]);
    const added = (steps ?? 0) - (today.steps ?? 0);
    if (added <= 0) return;
    const distanceM = today.distanceM + added * strideM;
    week.set([...days.slice(0, -1), { ...today, steps, distanceM }]);
  });

  function refresh() {
    lastReading = null;
    return update.run();
  }

  ledger.register({
    name: KIND,
    schema: totalSchema,
    backupOnly: true,
    async read(sql, date) {
      const value = await totalOn(sql, date);
      return value && { value };
    },
    async write(tx, date, body) {
      if (!body || body.value.steps <= ((await totalOn(tx, date))?.steps ?? 0)) return;
      await putTotal(tx, date, body.value);
      if (week.get()?.some((day) => day.date === date))
        tx.afterCommit(() => deps.background.run(refresh));
    },
  });

  return { week, refresh, onSteps: update.nudge };
}
