import assert from 'node:assert/strict';
import type { NodePhone } from '../../dev/stand-ins/node/phone';
import type { Find } from '../../src/features/file-import/scan';
import type { Walk } from '../../src/features/walks/walk';
import { ALL_FOG, overlap } from '../../src/geo/masks';
import { greatCircleM } from '../../src/geo/sphere';
import { circleMasks } from '../../src/geo/uncover';
import { assertNear, lengthM, patchCount } from './measures';
import type { Expected } from './reading';

export interface Imported {
  features: NodePhone['features'];
  /** Oldest first. */
  walks: Walk[];
  finds: readonly Find[];
  expected: Expected;
}

const CAR_MPS = 8;
const CLEAR_OF_SLOW_M = 30;

/** Every walk or run whose device states a distance measures within 5% of it. */
function declaredDistances({ walks, expected }: Imported) {
  const declared = expected.members
    ? expected.workouts.flatMap(({ declared_distance }) =>
        declared_distance ? declared_distance[0] * 1000 : [],
      )
    : [expected.declared_distance_m];
  return walks.flatMap(({ distanceM }, index) => {
    const declaredM = declared[index];
    if (!declaredM) return [];
    assertNear('distance', distanceM, declaredM, declaredM * 0.05);
    return `${((distanceM / declaredM - 1) * 100).toFixed(1)}% from the device's distance`;
  });
}

/** Each asserts something that one sample is there to show, and says what it measured. */
const PARTICULAR: Record<string, (imported: Imported) => Promise<string>> = {
  async 'gpx/polar_walk_ten-passes.gpx'({ walks }) {
    assert.deepEqual(
      walks.map(({ newCells }) => newCells > 0),
      [true, ...Array<boolean>(9).fill(false)],
    );
    return 'only the first pass has new ground';
  },

  async 'gpx/opentracks_walk_2025-08-29.gpx'({ walks: [walk] }) {
    assertNear('distance', walk!.distanceM, 2692, 2692 * 0.04);
    return `${Math.round(walk!.distanceM)} m of 2,692 m`;
  },

  async 'gpx/guru-maps_hike.gpx'({ features, walks: [walk], expected }) {
    const { lines } = await features.walks.track(walk!.id);
    let [rawM, leftM] = [0, 0];
    for (const { start, seconds, raw_length_m } of expected.stops!) {
      const from = Date.parse(start);
      rawM += raw_length_m;
      for (const line of lines)
        leftM += lengthM(line.filter(({ t }) => t >= from && t <= from + seconds * 1000));
    }
    const note = `its stops lose ${Math.round(rawM - leftM)} m of ${rawM} m of drift`;
    assert.ok(leftM < rawM / 3, note);
    return note;
  },

  /** The preview skips it, so it is stored here as if it had been recorded as a walk. */
  async 'gpx/garmin-etrex_drive.gpx'({ features: { walks, fog }, finds: [find] }) {
    assert.equal(patchCount(fog.cleared()), 0);
    assert.ok(find && 'recording' in find);
    const { route } = find.recording;
    assert.ok('added' in (await walks.add({ id: 'drive', source: 'app', route })));
    const { fixes } = route[0]!;
    const isFastBefore = (index: number) => {
      const [from, to] = [fixes[index - 1], fixes[index]];
      return !!from && !!to && greatCircleM(from, to) > (CAR_MPS * (to.t - from.t)) / 1000;
    };
    const slow = fixes.filter((_, index) => !(isFastBefore(index) && isFastBefore(index + 1)));
    const driven = fixes.filter((fix) =>
      slow.every((other) => greatCircleM(fix, other) > CLEAR_OF_SLOW_M),
    );
    const cleared = driven.filter((fix) =>
      [...circleMasks(fix, 6)].some(([cell, mask]) =>
        overlap(mask, fog.cleared().get(cell) ?? ALL_FOG),
      ),
    );
    assert.ok(driven.length > 10);
    assert.deepEqual(cleared, []);
    return `as a walk, fog stays on all ${driven.length} points passed at car speed`;
  },
};

export async function checkFigures(sample: string, imported: Imported): Promise<string[]> {
  const { features, expected } = imported;
  if (expected.format === 'fog-of-world') {
    assert.equal(patchCount(features.fog.cleared()), expected.visited_pixels);
    return [`${expected.visited_pixels} patches`];
  }
  const particular = await PARTICULAR[sample]?.(imported);
  return [...declaredDistances(imported), ...(particular ? [particular] : [])];
}
