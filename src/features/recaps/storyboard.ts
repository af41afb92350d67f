import type { LocalDate } from '../../time/localDate';
import type { TracedWalk } from '../sharing/sharing';
import { lengthM, sliceOf, type Trace } from '../sharing/trace';
import { addToTally, emptyTally, type Place, type Recap, type Tally } from './recap';

export const VIDEO = { width: 1080, height: 1920, fps: 24, bitsPerSecond: 6_000_000 };

/** The home map, and the trips beside it. */
export const FRAMED_PLACES = 5;

const SECONDS = { home: 7, trip: 1.5, rest: 0.5, count: 0.75, finale: 3 };
const frames = (seconds: number) => Math.round(seconds * VIDEO.fps);

/** What one frame of the video adds to the one before. */
export interface Moment {
  /** Null in the finale, which shows every place at once. */
  place: Place | null;
  /** Frames since the scene began. */
  frame: number;
  walked: Trace;
  date: LocalDate | null;
  tally: Tally;
}

const walkingFrames = (placeIndex: number) =>
  frames(placeIndex === 0 ? SECONDS.home : SECONDS.trip);

export function frameCount({ places }: Recap): number {
  const scenes = Math.max(1, Math.min(places.length, FRAMED_PLACES));
  const walking = walkingFrames(0) + (scenes - 1) * walkingFrames(1);
  return walking + scenes * frames(SECONDS.rest) + frames(SECONDS.finale);
}

/** Gives each walk an equal part of the frames, and counts it into the tally as it is drawn. */
function* play(walks: readonly TracedWalk[], length: number, tally: Tally) {
  for (let frame = 0; frame < length; frame++) {
    const from = (frame * walks.length) / length;
    const to = ((frame + 1) * walks.length) / length;
    let walked: Trace = [];
    let date: LocalDate | null = null;
    for (let index = Math.floor(from); index < to; index++) {
      const { walk, trace } = walks[index]!;
      const [start, end] = [Math.max(0, from - index), Math.min(1, to - index)];
      const metres = lengthM(trace);
      walked = [...walked, ...sliceOf(trace, start * metres, end * metres)];
      date = walk.localDate;
      addToTally(tally, walk, end - start);
    }
    yield { frame, walked, date, tally };
  }
}

/** Home comes first, then each trip. Walks with no map of their own are counted in the finale. */
export function* moments(recap: Recap): Generator<Moment> {
  const tally = emptyTally();
  const framed = recap.places.slice(0, FRAMED_PLACES);
  let left = frameCount(recap);

  for (const [index, place] of framed.entries()) {
    const walking = walkingFrames(index);
    for (const moment of play(place.walks, walking, tally)) yield { ...moment, place };
    const date = place.walks.at(-1)!.walk.localDate;
    for (let rest = 0; rest < frames(SECONDS.rest); rest++)
      yield { place, frame: walking + rest, walked: [], date, tally };
    left -= walking + frames(SECONDS.rest);
  }

  const played = new Set(framed.flatMap(({ walks }) => walks));
  const others = recap.walks.filter((walk) => !played.has(walk));
  const counting = framed.length > 0 ? frames(SECONDS.count) : walkingFrames(0);
  const finale = { place: null, walked: [], date: null };
  for (const { frame } of play(others, counting, tally)) yield { ...finale, frame, tally };
  for (let frame = counting; frame < left; frame++) yield { ...finale, frame, tally: recap.totals };
}
