import { expect, test } from 'vitest';
import { file, fitBytes, gpxText, read, street, tcxText } from '../../../test/support/importing';
import { kindOf, statedKind } from './activity';

const at = (speedMps, more = {}) => ({
  segments: [street(1, { speedMps, lengthM: speedMps * 300 })],
  ...more,
});
const kindIn = async (content) => kindOf((await read([file('a', content)])).recordings[0]);

test.each(
  Object.entries({
    walk: ['walking', 'Hike', 'speed_walking', 'Wanderung', 'WheelchairWalkPace', 'Snowshoe'],
    run: ['Running', 'TrailRun', 'trail_running', 'Lauf'],
    ride: ['Biking', 'EBikeRide', 'VirtualRide', 'mountain biking', 'HandCycling'],
    virtual: ['VirtualRun', 'Virtueller Lauf'],
    drive: ['driving', 'car', 'motorcycling', 'snowmobiling'],
    otherSport: [
      'AlpineSki',
      'cross_country_skiing',
      'Skilanglauf',
      'Rowing',
      'InlineSkate',
      'soccer',
    ],
  }),
)('%s has many names', (kind, words) => {
  expect(words.map(statedKind)).toEqual(words.map(() => kind));
});

test.each([undefined, 'Other', '10', 'unknown', 'training'])(
  'the pace decides a track of type %s',
  async (type) => {
    const kinds = await Promise.all(
      [0.6, 1.9, 3, 6, 25].map((mps) => kindIn(gpxText(at(mps, { type })))),
    );
    expect(kinds).toEqual(['walk', 'walk', 'run', 'tooFast', 'tooFast']);
  },
);

test('a stated type outranks the pace, and only a ready-made title counts as one', async () => {
  expect(await kindIn(gpxText(at(1.4, { type: 'cycling' })))).toBe('ride');
  expect(await kindIn(gpxText(at(1.9, { name: 'Morning Run' })))).toBe('run');
  expect(await kindIn(gpxText(at(1.4, { name: 'Bull Run Trail' })))).toBe('walk');
});

test('a walk with a bus home is a walk, and a drive with a long stop is not', async () => {
  const bus = street(1, { fromM: 420, afterS: 310, speedMps: 12, lengthM: 2400 });
  const parked = street(1).map((fix) => ({ ...bus[0], t: fix.t }));
  expect(await kindIn(gpxText({ segments: [[...street(1), ...bus]] }))).toBe('walk');
  expect(await kindIn(gpxText({ segments: [[...parked, ...bus]] }))).toBe('tooFast');
  expect(await kindIn(gpxText({ segments: [parked] }))).toBe('still');
});

test('a tracker left running all day makes a log, unless the file says that it was a walk', async () => {
  const fixes = street(1);
  const segments = [[...fixes, { ...fixes.at(-1), t: fixes[0].t + 9 * 3_600_000 }]];
  expect(await kindIn(gpxText({ segments }))).toBe('log');
  expect(await kindIn(gpxText({ segments, type: 'walking' }))).toBe('walk');
});

test('a plan is no walk, even where it has times', async () => {
  const gpx = gpxText(at(1.4, { type: 'hiking' }));
  expect(await kindIn(gpx.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte'))).toBe('planned');
  expect(await kindIn(tcxText(at(1.4)).replaceAll('Activity', 'Course'))).toBe('planned');
  expect(await kindIn(fitBytes(at(1.4), { course: true }))).toBe('planned');
  expect(await kindIn(gpx.replace(/<time>.*/g, ''))).toBe('untimed');
  expect(await kindIn(gpx.replace(/(?<=<time>)[^<]*/g, '2026-01-01T09:00:00Z'))).toBe('untimed');
  expect(await kindIn(gpx.replace(/ lat=.*"/g, ''))).toBe('noPositions');
});
