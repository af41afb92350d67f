import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fixesAlong, HOME, pathThrough } from '../../../dev/stand-ins/node/paths';
import { greatCircleM } from '../../geo/sphere';
import type { Category } from './place';
import { reachablePlaces } from './placeRules';

type Offset = [number, number];

const STREET = pathThrough([
  [-3000, 0],
  [3000, 0],
]);

let ids = 0;
const feature = (category: Category, name: string, ...offsets: Offset[]) => ({
  id: `n${ids++}`,
  name,
  category,
  shape: [pathThrough(offsets)],
});
const square = (south: number, side: number): Offset[] => [
  [0, south],
  [side, south],
  [side, south + side],
  [0, south + side],
  [0, south],
];
const northOfStreetM = (place) => Math.round(greatCircleM(place, { ...place, lat: HOME.lat }));
const names = (places) => places.map((place) => place.name);

test('a place beside a way stays, one further off moves onto it, and one in a lake is left out', async () => {
  const places = await reachablePlaces(
    [
      feature('landmark', 'Statue', [0, 10]),
      feature('landmark', 'Tower', [500, 60]),
      feature('landmark', 'Wreck', [1000, 200]),
    ],
    [STREET],
  );
  expect(names(places)).toEqual(['Statue', 'Tower']);
  expect(places.map(northOfStreetM)).toEqual([10, 0]);
});

test('a park is met on its own path, or at its edge if it has none', async () => {
  const park = feature('park', 'Elm Park', ...square(10, 400));
  const path = pathThrough([
    [0, 150],
    [400, 150],
  ]);
  expect((await reachablePlaces([park], [STREET, path])).map(northOfStreetM)).toEqual([150]);
  expect((await reachablePlaces([park], [STREET])).map(northOfStreetM)).toEqual([0]);
  expect(await reachablePlaces([park], [])).toEqual([]);
});

test('pieces of a trail are joined; short ones, streets and remarks are left out', async () => {
  const places = await reachablePlaces(
    [
      feature('trail', 'Ridge Way', [0, 0], [0, 200]),
      feature('trail', 'Ridge Way', [0, 900], [0, 1100]),
      feature('trail', 'Ridge Way', [0, 450], [0, 650]),
      feature('trail', 'Mill Path', [0, 0], [300, 0]),
      feature('trail', 'Mill Path', [2000, 0], [2300, 0]),
      ...['Bahnhofstraße', 'West 1st Street', 'destroyed!!', '12'].map((name) =>
        feature('trail', name, [0, 0], [0, 900]),
      ),
    ],
    [STREET],
  );
  expect(names(places)).toEqual(['Ridge Way']);
});

test('one place mapped twice is kept once, and namesakes far apart both stay', async () => {
  const places = await reachablePlaces(
    [
      feature('landmark', 'St. René', [0, 0]),
      feature('landmark', 'St Rene', [30, 0]),
      feature('landmark', 'St. René', [900, 0]),
      feature('landmark', '浅草寺', [10, 0]),
    ],
    [STREET],
  );
  expect(names(places)).toEqual(['St. René', 'St. René', '浅草寺']);
});

test('whatever is kept lies within easy reach of a way, at any latitude', async () => {
  const offset = fc.tuple(fc.integer({ min: -200, max: 200 }), fc.integer({ min: -200, max: 200 }));
  const offsets = (minLength: number) => fc.array(offset, { minLength, maxLength: 5 });
  let kept = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: -80, max: 80 }),
      offsets(1),
      offsets(2),
      async (lat, outline, corners) => {
        const from = { lat, lon: 10 };
        const way = pathThrough(corners, from);
        const park = { ...feature('park', 'Park'), shape: [pathThrough(outline, from)] };
        for (const place of await reachablePlaces([park], [way])) {
          kept++;
          const gapsM = fixesAlong(way, { stepM: 1 }).map((fix) => greatCircleM(fix, place));
          expect(Math.min(...gapsM)).toBeLessThan(22);
        }
      },
    ),
    { seed: 1 },
  );
  expect(kept).toBeGreaterThan(50);
});
