import type { LatLon } from '../../../src/geo/coordinates';
import { RADIANS } from '../../../src/geo/mercator';
import { createPacer } from '../../../src/live/job';
import { createLive } from '../../../src/live/live';
import type { KeyValueStore } from '../../../src/services/keyValueStore';
import { HOME } from '../../stand-ins/town/extent';
import { gapM, lengthOf, offsetM, type Path } from '../../stand-ins/town/paths';
import { streetPath } from '../../stand-ins/town/streetGraph';
import { fixesAlong, WALKING_MPS } from '../../stand-ins/town/streetWalks';
import { remembered, type Body } from '../../stand-ins/world';
import type { SimulatedClock } from './clock';

/** A speed at which the walker never waits for real time. */
export const INSTANT = 1e9;
export const STEP_MS = 2000;

/** Steps are taken in bursts, so that a fast walker causes no more drawing than this allows. */
const BURST_MS = 120;
/** A recording's longer gaps pass at once. */
const LONGEST_WAIT_MS = 10_000;
/** A click on a map of the world would otherwise start a walk of months. */
const FARTHEST_WALK_M = 30_000;
/** More would crowd the app out of localStorage. */
const MAX_SAVED_STEPS = 5000;

type Step = LatLon & { t: number };

export type Walker = ReturnType<typeof createWalker>;

/** The simulated person. Each move resolves when it ends, is stopped or is replaced by another. */
export function createWalker(clock: SimulatedClock, memory: KeyValueStore) {
  const saved = remembered(memory, 'walker.whereabouts', {
    at: HOME,
    trail: [] as LatLon[],
    trailEnded: true,
  });
  const speed = remembered(memory, 'walker.speed', 30);
  const body = createLive<Body>({ ...saved.get().at, t: clock.now(), headingDeg: 0, strideM: 0 });
  const journey = createLive<{ doneM: number; totalM: number } | null>(null);
  let { trail, trailEnded } = saved.get();
  let current: object | null = null;

  function save() {
    const { lat, lon } = body.get();
    saved.set({ at: { lat, lon }, trail: trail.slice(-MAX_SAVED_STEPS), trailEnded });
  }

  function stop() {
    current = null;
    save();
    journey.set(null);
  }

  function placeAt({ lat, lon }: LatLon) {
    trailEnded = true;
    body.set({ ...body.get(), lat, lon, t: clock.now(), strideM: 0 });
    stop();
  }

  function stepTo({ lat, lon }: LatLon, t: number) {
    const from = body.get();
    const strideM = gapM(from, { lat, lon });
    const bearingDeg = (Math.atan2(...offsetM(from, { lat, lon })) / RADIANS + 360) % 360;
    if (strideM > 0) {
      if (trailEnded) trail = [{ lat: from.lat, lon: from.lon }];
      trailEnded = false;
      trail.push({ lat, lon });
    }
    clock.advance(t - clock.now());
    body.set({ lat, lon, t, strideM, headingDeg: strideM > 0 ? bearingDeg : from.headingDeg });
    return strideM;
  }

  /** Takes timed steps at their own pace, starting now. */
  async function play(steps: readonly Step[], totalM = lengthOf(steps)) {
    const mine = (current = {});
    const pace = createPacer();
    let [t, dueAt, doneM] = [clock.now(), performance.now(), 0];
    journey.set({ doneM, totalM });

    for (let i = 1; i < steps.length; i++) {
      const takesMs = Math.max(0, steps[i]!.t - steps[i - 1]!.t);
      dueAt += Math.min(takesMs, LONGEST_WAIT_MS) / speed.get();
      const earlyMs = dueAt - performance.now();
      if (earlyMs > BURST_MS) {
        journey.set({ doneM, totalM });
        await new Promise((resolve) => setTimeout(resolve, earlyMs));
      } else await pace();
      if (current !== mine) return;
      // Neither a stalled page nor a date moved forward is made up for.
      dueAt = Math.max(dueAt, performance.now() - STEP_MS);
      t = Math.max(t + takesMs, clock.now() - STEP_MS);
      doneM += stepTo(steps[i]!, t);
    }
    stop();
  }

  /** Jumps to the path's start if the walker is somewhere else. */
  function follow(path: Path, { speedMps = WALKING_MPS } = {}) {
    if (path[0] && gapM(body.get(), path[0]) > 1) placeAt(path[0]);
    const spacingM = (speedMps * STEP_MS) / 1000;
    return play(fixesAlong(path, { startedAt: 0, speedMps, spacingM }), lengthOf(path));
  }

  /** Along streets in the demo town, and straight elsewhere. Too far to walk, it is a jump. */
  function wayTo(point: LatLon): Path {
    const from = body.get();
    if (gapM(from, point) > FARTHEST_WALK_M) return [point];
    return [from, ...(streetPath(from, point) ?? [point])];
  }

  return {
    body,
    speed,
    /** Null while the walker stands. */
    journey,
    play,
    follow,
    wayTo,
    placeAt,
    stop,
    save,
    /** The way walked since the walker was last placed or `endRoute` was called. */
    lastRoute: (): Path => [...trail],
    endRoute: () => void (trailEnded = true),
    stand(seconds: number) {
      const length = Math.round((seconds * 1000) / STEP_MS) + 1;
      return play(Array.from({ length }, (_, i) => ({ ...body.get(), t: i * STEP_MS })));
    },
    /** A GPS goes on reporting someone who stands still. */
    idle() {
      if (!current) stepTo(body.get(), clock.now());
    },
  };
}
