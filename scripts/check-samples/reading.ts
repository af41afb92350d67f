import assert from 'node:assert/strict';
import type { Recording } from '../../src/features/file-import/formats/recording';
import type { Find } from '../../src/features/file-import/scan';
import { areaM2 } from '../../src/geo/masks';
import { assertNear, lengthM, patchCount } from './measures';

/** An entry of the samples' expected.json. */
export interface Expected {
  format: string;
  tracks: number;
  routes?: number;
  points: number;
  points_without_time: number;
  first_time: string | null;
  last_time: string | null;
  first_point: [number, number] | null;
  length_m: number;
  length_joined_m: number;
  activity_type: string | null;
  track_names?: (string | null)[];
  heart_rate?: { samples: number };
  declared_distance_m?: number;
  stops?: { start: string; seconds: number; raw_length_m: number }[];
  visited_pixels: number;
  area_m2: number;
  workouts: { declared_distance: [number, string] | null; route_references: string[] }[];
  members?: Record<string, Expected>;
}

const fixesOf = (recordings: readonly Recording[]) =>
  recordings.flatMap(({ route }) => route.flatMap(({ fixes }) => fixes));
const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

function checkTracks(recordings: Recording[], expected: Expected) {
  const tracks =
    expected.format === 'gpx' ? recordings.filter(({ planned }) => !planned) : recordings;
  const fixes = fixesOf(tracks);
  const timeOf = (index: number) =>
    fixes.length > 0 ? new Date(fixes.at(index)!.t).toISOString() : null;
  const untimed = sum(tracks.map(({ untimedPoints }) => untimedPoints));
  const read = {
    tracks: tracks.length,
    points: fixes.length + untimed,
    points_without_time: untimed,
    first_time: timeOf(0),
    last_time: timeOf(-1),
    activity_type: recordings.find(({ activity }) => activity)?.activity ?? null,
  };
  assert.deepEqual(
    read,
    Object.fromEntries(Object.entries(expected).filter(([key]) => key in read)),
  );
  assert.equal(recordings.length - tracks.length, expected.routes ?? 0, 'planned routes');
  assert.equal(
    sum(tracks.map(({ heartRate }) => heartRate.length)),
    expected.heart_rate?.samples ?? 0,
  );
  expected.track_names?.forEach((name, index) => name && assert.equal(tracks[index]?.title, name));

  // The stated positions and lengths include the untimed points, which are only counted here.
  if (untimed > 0 || !expected.first_point) return;
  assertNear('first latitude', fixes[0]!.lat, expected.first_point[0], 1e-6);
  assertNear('first longitude', fixes[0]!.lon, expected.first_point[1], 1e-6);
  assertNear(
    'joined length',
    lengthM(fixes),
    expected.length_joined_m,
    0.1 + expected.length_joined_m * 0.005,
  );
  if (expected.format === 'tcx') return;
  const segments = tracks.flatMap(({ route }) => route.map((segment) => lengthM(segment.fixes)));
  assertNear('length', sum(segments), expected.length_m, 0.1 + expected.length_m * 0.005);
}

/** Compares what the readers found, before any filter, with what other readers found. */
export function checkReading(finds: readonly Find[], expected: Expected) {
  const recordings = finds.flatMap((find) => ('recording' in find ? [find.recording] : []));
  const tiles = finds.flatMap((find) => ('masks' in find ? [find.masks] : []));
  if (expected.format === 'fog-of-world') {
    assert.equal(sum(tiles.map(patchCount)), expected.visited_pixels);
    assertNear('area', sum(tiles.map(areaM2)), expected.area_m2, expected.area_m2 * 0.005);
  } else if (expected.format === 'apple-health') {
    const routed = expected.workouts.filter(({ route_references }) => route_references.length > 0);
    assert.equal(recordings.length, routed.length);
    if (expected.members)
      assert.equal(
        fixesOf(recordings).length,
        sum(Object.values(expected.members).map(({ points }) => points)),
      );
  } else if (expected.format === 'strava-csv') {
    assert.deepEqual(
      recordings.map(({ title, activity }) => [title, activity]),
      [['Laufen Landal Park', 'Run']],
    );
  } else checkTracks(recordings, expected);
}
