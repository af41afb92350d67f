import type { Database, Transaction } from '../../db/database';
import { trackOf } from '../../geo/filter/filter';
import { spanOf, type Route } from '../../geo/route';
import { createLive } from '../../live/live';
import type { HeartRate } from '../heart-rate/heartRate';
import { durationS, shortness, type ActiveWalk } from '../recording/activeWalk';
import type { Recorder } from '../recording/recorder';
import type { Steps } from '../steps/steps';
import { duplicatesOf } from '../walks/duplicates';
import type { Walk } from '../walks/walk';
import type { WalkStore } from '../walks/walkStore';
import { mergeRoute, watchRoute } from './mergeRoute';
import type { Recording } from './messages';
import type { SharedWalks } from './sharedWalks';

/** A watch that missed more of a walk than this missed too many of its steps. */
const MIN_SHARE_FOR_STEPS = 0.9;

/** A walk that ended on the watch and is too short to save unasked. */
export interface ShortWalk {
  walkId: string;
  distanceM: number;
  durationS: number;
  /** It is paused on the phone, and nothing suggests that bad GPS made it short. */
  canGoOn: boolean;
}

export type Verdict = 'save' | 'discard';

interface Deps {
  db: Database;
  recorder: Recorder;
  walks: WalkStore;
  heartRate: HeartRate;
  steps: Steps;
  shared: SharedWalks;
}

const starterOf = ({ source }: Pick<Walk, 'source'>) => (source === 'watch' ? 'watch' : 'phone');

function overlaps(walk: ActiveWalk, route: Route): boolean {
  const { startedAt, endedAt } = spanOf(route);
  const until = walk.state === 'recording' ? Infinity : (walk.stretches.at(-1)?.endedAt ?? 0);
  return walk.startedAt < endedAt && startedAt < until;
}

/** Turns each of the watch's recordings into a walk, or adds it to the walk that it belongs to. */
export function createHandover({ db, recorder, walks, heartRate, steps, shared }: Deps) {
  const shortWalk = createLive<ShortWalk | null>(null);

  async function saveMeasures(tx: Transaction, walk: Walk, recording: Recording) {
    await heartRate.save(tx, walk.id, recording.heartRates);
    const watchedS = trackOf(watchRoute(recording)).durationS;
    const sawEnough = watchedS >= walk.durationS * MIN_SHARE_FOR_STEPS;
    if (recording.steps > (sawEnough ? 0 : walk.steps))
      await steps.saveWatchCount(tx, walk.id, recording.steps);
  }

  /** Every step can be repeated, so a kill between two of them loses nothing. */
  async function store(recording: Recording, route: Route, mayAdd: boolean) {
    const { walkId: id } = recording;
    // Started on both devices while they were apart, one outing has two ids.
    const known = (await walks.get(id)) ?? (await duplicatesOf(db, id, route))[0];
    if (known) {
      const merged = mergeRoute(await walks.route(known.id), recording, starterOf(known));
      await walks.replaceRoute(known.id, merged);
    } else if (mayAdd && route.length > 0) {
      const alongside = (tx: Transaction, walk: Walk) => saveMeasures(tx, walk, recording);
      await walks.add({ id, source: 'watch', route, steps: recording.steps }, { alongside });
    }
    await db.transaction(async (tx) => {
      const walk = known && (await walks.get(known.id, tx));
      if (walk) await saveMeasures(tx, walk, recording);
      await shared.closeRecording(tx, id);
    });
  }

  /** The phone took up the watch's walk only after finishing its own record of the same outing. */
  const isSavedAlready = async (walk: ActiveWalk, route: Route) =>
    walk.source === 'watch' && (await duplicatesOf(db, walk.id, route)).length > 0;

  /** Resolves with a question for the user, where the recording can't be settled without one. */
  async function settle(recording: Recording, verdict?: Verdict): Promise<ShortWalk | null> {
    const { walkId, t } = recording;
    const agreed = await shared.get(walkId);
    const route = watchRoute(recording);
    const active = recorder.active.get();
    const own = active?.id === walkId ? active : null;
    const phoneIsStillOnIt = own ? agreed?.lastPress !== 'stop' : active && overlaps(active, route);
    if (phoneIsStillOnIt) return null;

    const track = trackOf(route);
    const figures = {
      distanceM: Math.max(track.distanceM, own?.distanceM ?? 0),
      durationS: Math.max(track.durationS, own ? durationS(own, t) : 0),
    };
    const short = verdict ? null : shortness(figures);
    // If it ended on the phone, the user has answered there.
    if (short && agreed?.onPhone !== 'ended')
      return { walkId, ...figures, canGoOn: own !== null && short === 'too-short' };

    if (own && (verdict === 'discard' || (await isSavedAlready(own, route)))) {
      await recorder.discard();
    } else if (own) {
      const complete = (phone: Route) => mergeRoute(phone, recording, starterOf(own));
      await recorder.finish({ at: t, complete });
    }
    await store(recording, route, !short && verdict !== 'discard');
    return null;
  }

  return {
    shortWalk,
    /** One that fails, as on a full disk, stays for the next time and holds up no other. */
    async settleAll() {
      let question: ShortWalk | null = null;
      for (const recording of await shared.recordings()) {
        const asked = await settle(recording).catch(console.warn);
        question ??= asked ?? null;
      }
      if (question?.walkId !== shortWalk.get()?.walkId) shortWalk.set(question);
    },
    async decide(walkId: string, verdict: Verdict) {
      const recording = (await shared.recordings()).find((kept) => kept.walkId === walkId);
      if (recording) await settle(recording, verdict);
    },
  };
}
