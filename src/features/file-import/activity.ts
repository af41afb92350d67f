import { greatCircleM } from '../../geo/sphere';
import { pointCount, type Route } from '../../geo/route';
import { HOUR_MS } from '../../time/localDate';
import { lengthMs } from '../../time/ranges';
import type { Recording } from './formats/recording';

/** A `log` is a whole day of a tracker left running, with some walking in it. */
export type OnFoot = 'walk' | 'run' | 'log';

export const SKIP_REASONS = {
  planned: 'A planned route, not a recording.',
  untimed: 'A planned route: its points have no times.',
  noPositions: 'It has no positions.',
  ride: 'A ride, not a walk.',
  drive: 'A drive, not a walk.',
  otherSport: 'Another sport, not a walk.',
  virtual: 'A virtual route, not real ground.',
  tooFast: 'Too fast to be on foot: a ride or a drive.',
  still: 'It hardly moves.',
};

type Kind = OnFoot | keyof typeof SKIP_REASONS;

// The first match counts, so "motorcycling" is a drive and "Skilanglauf" is no run.
// Strava's list and OpenTracks write the type in the account's language.
const WORDS: readonly [Kind, RegExp][] = [
  ['drive', /driv|motor|mobil|\b(car|auto|bus|train|atv|flight|flying|airplane)\b/],
  [
    'otherSport',
    /swim|\b(ski|row|skat)|ski\b|board|kayak|canoe|paddl|sail|boat|surf|equestr|horse|soccer|ball\b|tennis|rugby|hockey|cricket|schwimm/,
  ],
  ['ride', /\brid(e|ing)\b|bik(e|ing)|cycl|\bmtb\b|radfahr|vélo|bici|fiets|pedal|ライド|骑行|вело/],
  ['virtual', /virtu[ae]l/],
  [
    'walk',
    /walk|hik(e|ing)|trek|snowshoe|mountaineer|wande[rl]|spazier|marche|randonn|camm?in|sender|ウォー|ハイ[キク]|步行|徒步|健走|ходьб/,
  ],
  ['run', /\brun|jog|lauf|course à pied|carrera|corsa|corrida|hardlo|ランニング|跑|бег/],
];

/** Strava's GPX often states no type, but its ready-made titles do. */
const STRAVA_TITLE = /^(?:morning|lunch|afternoon|evening|night) (walk|hike|run|ride)$/i;

const HOP_MS = 10_000;
const MOVING_MPS = 0.25;
const WALKING_MPS = 2.1;
const RUNNING_MPS = 4.5;
const LEAST_MOVED_M = 20;
const LOG = { longerThanMs: 6 * HOUR_MS, movingShareBelow: 1 / 3 };

/** What a file's own word for its activity says, such as "TrailRun" or "e_bike", if anything. */
export function statedKind(activity: string): Kind | undefined {
  const words = activity
    .slice(0, 100)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .toLowerCase();
  return WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

function movingHops(route: Route) {
  const hops: { mps: number; ms: number }[] = [];
  for (const { fixes } of route) {
    let from = fixes[0]!;
    for (let i = 1; i < fixes.length; i++) {
      const to = fixes[i]!;
      const ms = to.t - from.t;
      if (ms >= 0 && ms < HOP_MS && i < fixes.length - 1) continue;
      const mps = (greatCircleM(from, to) / ms) * 1000;
      if (ms > 0 && mps >= MOVING_MPS) hops.push({ mps, ms });
      from = to;
    }
  }
  return hops;
}

function kindByPace(route: Route): Kind {
  const hops = movingHops(route).sort((a, b) => a.mps - b.mps);
  if (hops.reduce((sum, { mps, ms }) => sum + (mps * ms) / 1000, 0) < LEAST_MOVED_M) return 'still';
  const movingMs = hops.reduce((sum, { ms }) => sum + ms, 0);
  // The median by time, so that neither a long lunch nor a bus home decides what a track was.
  let untilMedian = movingMs / 2;
  const { mps } = hops.find(({ ms }) => (untilMedian -= ms) <= 0)!;
  if (mps > RUNNING_MPS) return 'tooFast';
  const totalMs = lengthMs(route);
  if (totalMs > LOG.longerThanMs && movingMs < totalMs * LOG.movingShareBelow) return 'log';
  return mps > WALKING_MPS ? 'run' : 'walk';
}

/** Takes the route in order of time. */
export function kindOf({
  planned,
  route,
  untimedPoints,
  activity,
  title,
  exported,
}: Recording): Kind {
  if (planned) return 'planned';
  if (pointCount(route) === 0) return untimedPoints > 0 ? 'untimed' : 'noPositions';
  if (exported) return 'walk';
  if (pointCount(route) === 1) return 'still';
  // Some planners stamp every point with the moment of saving.
  if (route[0]!.startedAt === route.at(-1)!.endedAt) return 'untimed';
  const stated =
    statedKind(activity ?? '') ?? statedKind(STRAVA_TITLE.exec(title ?? '')?.[1] ?? '');
  return stated ?? kindByPace(route);
}

export const isOnFoot = (kind: Kind): kind is OnFoot => !(kind in SKIP_REASONS);
