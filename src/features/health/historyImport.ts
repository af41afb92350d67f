import type { Database } from '../../db/database';
import { readMark, writeMark } from '../../db/marks';
import type { Changes } from '../../live/changes';
import { createJob, type Work } from '../../live/job';
import { createQueue } from '../../live/queue';
import { HealthLocked, type HealthStore, type Workout } from '../../services/healthStore';
import type { Clock } from '../../services/system';
import { DAY_MS } from '../../time/localDate';
import type { HeartRate } from '../heart-rate/heartRate';
import type { Recorder } from '../recording/recorder';
import type { Eraser } from '../settings/eraser';
import type { Settings } from '../settings/settings';
import type { WalkStore } from '../walks/walkStore';
import type { Weather } from '../weather/weather';
import { isNews, type ImportReport, type Outcome } from './importReport';
import { routeOf, walkIdOf } from './workoutWalk';

const PAGE_SIZE = 50;
const RECHECK_FOR_MS = 7 * DAY_MS;
const CURSOR = 'healthImport';
const REPORT = 'healthImportReport';

interface Cursor {
  anchor: string | null;
  /** How far the import got while reading was seen to work. Refused reads move `anchor` too. */
  provenAnchor: string | null;
  /** A re-import, until it has reached the end, takes deleted and erased walks too. */
  revive: boolean;
  /** After Cancel, only later workouts are taken, until the user resumes from the earlier place. */
  cancelled?: { at: number; place: Cursor };
}

const START: Cursor = { anchor: null, provenAnchor: null, revive: false };

export interface HistoryImportDeps {
  db: Database;
  changes: Changes;
  clock: Clock;
  eraser: Eraser;
  settings: Settings;
  recorder: Recorder;
  walks: WalkStore;
  heartRate: HeartRate;
  weather: Weather;
}

/** A locked phone or a fault of SQLite's disk would fail every workout, and so stops the import. */
function blameWorkout(error: unknown): Outcome {
  if (error instanceof HealthLocked || /disk (is full|I\/O)/.test(String(error))) throw error;
  return 'unreadable';
}

export function createHistoryImport(deps: HistoryImportDeps, health: HealthStore) {
  const { db, changes, clock, eraser, settings, recorder, walks, heartRate, weather } = deps;
  const job = createJob<ImportReport>();
  const readCursor = async () => (await readMark<Cursor>(db, CURSOR)) ?? START;

  async function recheckUntil(workout: Workout, giveUpAt: number) {
    if (giveUpAt > clock.now())
      await db.run('INSERT OR IGNORE INTO workoutsToRecheck VALUES (?, ?)', [workout.id, giveUpAt]);
  }

  async function store(id: string, workout: Workout, revive: boolean): Promise<Outcome> {
    const route = routeOf(workout, await workout.fixes());
    if (route.every(({ fixes }) => fixes.length === 0)) return 'no-route';
    const [pulses, ...counts] = await Promise.all([
      health.heartRateDuring(workout),
      ...route.map((stretch) => health.stepsDuring(stretch)),
    ]);
    const steps = workout.own?.steps ?? counts.reduce((sum, count) => sum + count, 0);
    const result = await walks.add(
      { id, source: 'imported', route, steps, healthSampleId: workout.id },
      {
        revive,
        async alongside(tx) {
          await heartRate.save(tx, id, pulses);
          if (workout.weather) await weather.save(tx, id, workout.weather);
        },
      },
    );
    return 'added' in result ? 'imported' : result.refused;
  }

  async function take(workout: Workout, revive: boolean): Promise<Outcome | 'later'> {
    const id = walkIdOf(workout);
    if (await walks.get(id)) return 'known';

    // It may be a second recording of the active walk, which can be compared only once stored.
    const overlapsActive = workout.endedAt > (recorder.active.get()?.startedAt ?? Infinity);
    const outcome = overlapsActive ? 'later' : await store(id, workout, revive).catch(blameWorkout);
    if (outcome === 'no-route') await recheckUntil(workout, workout.endedAt + RECHECK_FOR_MS);
    if (outcome === 'later' || outcome === 'unreadable')
      await recheckUntil(workout, clock.now() + RECHECK_FOR_MS);
    return outcome;
  }

  /** Quietly takes workouts whose route came late, or that failed to open. */
  async function recheck(stillWanted: () => boolean) {
    const rows = await db.all<{ id: string; giveUpAt: number }>('SELECT * FROM workoutsToRecheck');
    for (const { id, giveUpAt } of rows) {
      if (!stillWanted()) return;
      const workout = await health.workout(id);
      const outcome = workout && (await take(workout, false));
      const hopeful =
        (outcome === 'no-route' || outcome === 'unreadable') && giveUpAt > clock.now();
      if (!hopeful && outcome !== 'later')
        await db.run('DELETE FROM workoutsToRecheck WHERE id = ?', [id]);
    }
  }

  async function plan() {
    const cursor = await readCursor();
    const proven = await health.showsOthersWorkouts();
    const since = cursor.revive ? 0 : (cursor.cancelled?.at ?? (await eraser.erasedAt()) ?? 0);
    const anchor = proven ? cursor.provenAnchor : cursor.anchor;
    const total = await health.countWorkouts({ anchor, since });
    return { cursor: { ...cursor, anchor }, proven, since, total };
  }

  async function importPages(
    { cursor, proven, since, total }: Awaited<ReturnType<typeof plan>>,
    requested: boolean,
    { report, checkpoint }: Work,
  ) {
    const result: ImportReport = { requested, counts: {} };
    let done = 0;
    for (;;) {
      const page = await health.workouts({ anchor: cursor.anchor, since }, PAGE_SIZE);
      if (page.workouts.length === 0) break;
      for (const workout of page.workouts) {
        report(done++, Math.max(total, done));
        await checkpoint();
        const outcome = await take(workout, cursor.revive);
        if (outcome !== 'later') result.counts[outcome] = (result.counts[outcome] ?? 0) + 1;
      }
      cursor.anchor = page.anchor;
      if (proven) cursor.provenAnchor = page.anchor;
      await writeMark(db, CURSOR, cursor);
    }
    if (cursor.revive) await writeMark(db, CURSOR, { ...cursor, revive: false });
    if (isNews(result)) await writeMark(db, REPORT, result);
    settings.update({ importDoneAt: clock.now() });
    changes.emit('health');
    return result;
  }

  const enqueue = createQueue();
  let turn = 0;

  function run(how: 'automatic' | 'requested' | 'afresh') {
    const ownTurn = turn;
    return enqueue(async () => {
      await recorder.ready;
      if (how === 'afresh') await writeMark(db, CURSOR, { ...START, revive: true });
      const { cancelled } = await readCursor();
      if (how === 'requested' && cancelled) await writeMark(db, CURSOR, cancelled.place);
      const prepare = () => recheck(() => turn === ownTurn).then(plan);
      // Most returns to the foreground find nothing, and must not flash a progress bar.
      const planned = how === 'automatic' ? await prepare() : null;
      if (turn !== ownTurn || (planned?.total === 0 && !planned.cursor.revive)) return;
      await job.run(async (work) => importPages(planned ?? (await prepare()), !planned, work));
    });
  }

  /** Also drops the runs that were waiting behind this one. `then` goes before any later run. */
  async function halt(then = async () => {}) {
    turn++;
    await Promise.all([job.cancel(), enqueue(then)]);
  }

  async function setAside() {
    if (job.state.get().status !== 'cancelled') return;
    const cursor = await readCursor();
    const cancelled = { at: clock.now(), place: cursor.cancelled?.place ?? cursor };
    await writeMark(db, CURSOR, { ...START, cancelled });
    changes.emit('health');
  }

  eraser.register({ stop: () => halt(), forget: job.dismiss });

  return {
    state: job.state,
    dismiss: job.dismiss,
    run,
    cancel: () => halt(setAside),
    isCancelled: async () => !!(await readCursor()).cancelled,
    lastReport: () => readMark<ImportReport>(db, REPORT),
  };
}
