import type { LocalDate } from '../../time/localDate';
import type { TracedWalk } from '../sharing/sharing';
import { lengthM, sliceOf, type Trace } from '../sharing/trace';
import { addToTally, emptyTally, type Place, type Recap, type Tally } from './recap';

export const VIDEO = { width: 1080, height: 1920, fps: 24, bitsPerSecond: 6_000_000 };

/** The home map, and the trips beside it. */
export const FRAMED_PLACES = 9;
const UNHURRIED_PLACES = 5;

/** Seconds of walking, and then of rest. They add up to between 10 and 20. */
const PACES = {
  home: { walkS: 7, restS: 0.5 },
  trip: { walkS: 1.25, restS: 0.75 },
  briskHome: { walkS: 5, restS: 0.5 },
  briskTrip: { walkS: 0.875, restS: 0.5 },
  finale: { walkS: 0.75, restS: 2.25 },
  finaleAlone: { walkS: 7, restS: 3.5 },
};

/** What one frame of the video adds to the one before. */
export interface Moment {
  walked: Trace;
  /** Of the walk being drawn. Null in a rest. */
  date: LocalDate | null;
  tally: Tally;
  /** In the scene, this one included. */
  framesLeft: number;
}

/** Gives each walk an equal part of the frames, and counts it into the tally as it is drawn. */
function* play(walks: readonly TracedWalk[], frames: number, tally: Tally) {
  for (let frame = 0; frame < frames; frame++) {
    const from = (frame * walks.length) / frames;
    const to = ((frame + 1) * walks.length) / frames;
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
    yield { walked, date };
  }
}

/**
 * Home comes first, then the trips by date, then a finale with no place of its own, which counts the
 * walks that had no map. The scenes share one tally, so they must be played in order.
 */
export function scenes(recap: Recap) {
  const tally = emptyTally();

  function scene(
    place: Place | null,
    walks: readonly TracedWalk[],
    { walkS, restS }: typeof PACES.home,
  ) {
    const frames = (walkS + restS) * VIDEO.fps;
    function* moments(): Generator<Moment> {
      let left = frames;
      for (const step of play(walks, walkS * VIDEO.fps, tally))
        yield { ...step, tally, framesLeft: left-- };
      while (left > 0)
        yield { walked: [], date: null, tally: place ? tally : recap.totals, framesLeft: left-- };
    }
    return { place, frames, moments: moments() };
  }

  const arrival = ({ walks }: Place) => walks[0]!.walk.startedAt;
  const trips = recap.places.slice(1, FRAMED_PLACES).sort((a, b) => arrival(a) - arrival(b));
  const framed = [...recap.places.slice(0, 1), ...trips];
  const played = new Set(framed.flatMap(({ walks }) => walks));
  const others = recap.walks.filter((walk) => !played.has(walk));
  const [home, trip] =
    framed.length > UNHURRIED_PLACES
      ? [PACES.briskHome, PACES.briskTrip]
      : [PACES.home, PACES.trip];
  return [
    ...framed.map((place, index) => scene(place, place.walks, index === 0 ? home : trip)),
    scene(null, others, framed.length > 0 ? PACES.finale : PACES.finaleAlone),
  ];
}

export const frameCount = (recap: Recap) =>
  scenes(recap).reduce((sum, { frames }) => sum + frames, 0);
