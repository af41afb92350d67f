import type { LatLon } from '../../../src/geo/coordinates';
import { DAY_MS } from '../../../src/time/localDate';
import { strollPath } from '../../stand-ins/town/demoTown';
import { gapM, type Path } from '../../stand-ins/town/paths';
import { fixesAlong } from '../../stand-ins/town/streetWalks';
import type { Simulator } from './simulator';

const DRIVING_MPS = 14;

/** What a click on the map does. It starts no recording: that is the app's Start walk. */
export function sendWalker({ walker, mapClick }: Simulator, point: LatLon) {
  const how = mapClick.get();
  if (how === 'jump') walker.placeAt(point);
  else void walker.follow(walker.wayTo(point), how === 'drive' ? { speedMps: DRIVING_MPS } : {});
}

/** Does what a user would have to do first. A new walk begins at `start`. */
export async function ensureRecording(simulator: Simulator, start: LatLon) {
  const { recorder, settings, steps } = simulator.features;
  const { permission } = simulator.services.location;
  if (permission.get() !== 'granted') simulator.whileAway(() => permission.set('granted'));
  simulator.foreground.set(true);
  if (!settings.get().onboarded) await steps.requestAccess();
  settings.update({ onboarded: true });
  await recorder.ready;
  const state = recorder.active.get()?.state;
  if (state === 'recording') return;
  simulator.walker.placeAt(start);
  await (state === 'paused' ? recorder.resume() : recorder.start());
}

/** Records a walk along the path. During a walk, the walker first goes to its start. */
export async function recordAlong(simulator: Simulator, path: Path) {
  const { walker } = simulator;
  const start = path[0]!;
  await ensureRecording(simulator, start);
  const approach = gapM(walker.body.get(), start) > 1 ? walker.wayTo(start) : [];
  await walker.follow([...approach, ...path]);
}

export const takeStroll = (simulator: Simulator) => recordAlong(simulator, strollPath());

/** Puts a finished walk in the app's history, without the wait of recording it. */
export async function addPastWalk(
  { features, clock }: Simulator,
  path: Path,
  { daysAgo = 1, title }: { daysAgo?: number; title?: string } = {},
) {
  const startedAt = Math.round(clock.now() - daysAgo * DAY_MS);
  const fixes = fixesAlong(path, { startedAt });
  const result = await features.walks.add({
    id: crypto.randomUUID(),
    source: 'app',
    title,
    route: [{ source: 'phone', startedAt, endedAt: fixes.at(-1)!.t, fixes }],
  });
  if ('refused' in result) throw new Error(`The app refused a past walk as ${result.refused}.`);
  return result.added;
}
