import fc from 'fast-check';
import IndexedPointInAreaLocator from 'jsts/org/locationtech/jts/algorithm/locate/IndexedPointInAreaLocator.js';
import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import Location from 'jsts/org/locationtech/jts/geom/Location.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import { expect, test } from 'vitest';
import { seededRandom } from '../../dev/stand-ins/seededRandom';
import { shifted } from '../../dev/stand-ins/town/paths';
import { cellId } from './cell';
import { wrapLon } from './coordinates';
import { createCoverage } from './coverage';
import { ALL_FOG, areaM2, maskToWrite, without } from './masks';
import { latToY, lonToX, viewportOf, xToLon, yToLat } from './mercator';
import { outline, tileZoomFor } from './outline';
import { circleMasks, uncover } from './uncover';

const BERLIN = { lat: 52.52, lon: 13.405 };

const geometryOf = (coordinates) =>
  new GeoJSONReader(new GeometryFactory()).read({ type: 'Polygon', coordinates });
const faultIn = (polygon) => new IsValidOp(geometryOf(polygon)).getValidationError()?.toString();
const inMercator = (polygon) =>
  polygon.map((ring) => ring.map(([lon, lat]) => [lonToX(lon), latToY(lat)]));

function foggedIn(band) {
  const locators = band.map((polygon) => new IndexedPointInAreaLocator(geometryOf(polygon)));
  return ({ lat, lon }) =>
    locators.some((each) => each.locate(new Coordinate(wrapLon(lon), lat)) !== Location.EXTERIOR);
}

const phoneViewport = (centre, zoom) =>
  viewportOf({ ...centre, zoom }, { width: 390, height: 844 });

/** Random blots around a point, at the zoom that will be drawn: far more ragged than any walk. */
function blots({ centre, zoom, seed, density, blotSize }) {
  const viewport = phoneViewport(centre, zoom);
  const tileZoom = tileZoomFor(viewport);
  const across = 32 * 2 ** tileZoom;
  const random = seededRandom(seed);
  const side = 36;
  const clear = new Uint8Array(side * side);
  for (let count = (density * side ** 2) / blotSize ** 2; count > 0; count--) {
    const [x, y, radius] = [random() * side, random() * side, (0.3 + random() / 2) * blotSize];
    clear.forEach((_, i) => {
      if (((i % side) - x) ** 2 + (Math.floor(i / side) - y) ** 2 <= radius ** 2) clear[i] ^= 1;
    });
  }
  const tiles = new Map();
  const pixels = [];
  clear.forEach((isClear, i) => {
    const x = (Math.floor(lonToX(centre.lon) * across) - side / 2 + (i % side)) & (across - 1);
    const y = Math.floor(latToY(centre.lat) * across) - side / 2 + Math.floor(i / side);
    if (y < 0 || y >= across) return;
    maskToWrite(tiles, cellId(x >> 5, y >> 5))[y & 31] |= isClear << x;
    // Just off the centre, through which a hairline bridge may run.
    pixels.push({ lat: yToLat((y + 0.505) / across), lon: xToLon((x + 0.5) / across), isClear });
  });
  return { viewport, pixels, tileOf: (z, id) => (z === tileZoom ? tiles.get(id) : undefined) };
}

const anyBlots = fc.record({
  centre: fc.record({
    lat: fc.oneof(fc.integer({ min: -85, max: 85 }), fc.constantFrom(-85.0511, 85.0511)),
    lon: fc.oneof(fc.integer({ min: -179, max: 179 }), fc.constantFrom(-180, -22.5, 67.5)),
  }),
  zoom: fc.oneof(fc.integer({ min: 0, max: 14 }), fc.constantFrom(15, 16, 17.5)),
  seed: fc.nat(),
  density: fc.constantFrom(0.1, 0.5, 1.5),
  blotSize: fc.constantFrom(1, 2, 5, 14),
});

test('polygons are valid, and fog exactly the pixels that are not clear', () => {
  fc.assert(
    fc.property(anyBlots, (given) => {
      const { viewport, pixels, tileOf } = blots(given);
      const bands = outline(tileOf, viewport);
      for (const polygon of bands.flat()) {
        expect(faultIn(polygon)).toBeUndefined();
        expect(faultIn(inMercator(polygon))).toBeUndefined();
      }
      const fogged = foggedIn(bands[bands.length >> 1]);
      expect(pixels.filter((pixel) => fogged(pixel) === Boolean(pixel.isClear))).toEqual([]);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('polygons stay valid when small islands are dropped to fit a budget', () => {
  fc.assert(
    fc.property(anyBlots, fc.integer({ min: 1, max: 80 }), (given, shortfall) => {
      const { viewport, tileOf } = blots(given);
      const budget = Math.max(15, outline(tileOf, viewport)[0].flat(2).length - shortfall);
      for (const band of outline(tileOf, viewport, budget)) {
        expect(band.flat(2).length).toBeLessThanOrEqual(budget);
        for (const polygon of band) expect(faultIn(polygon)).toBeUndefined();
      }
    }),
    { seed: 2, numRuns: 40 },
  );
});

test('fog covers the rest of the world, with no edge that a map would take the other way round', () => {
  const coverage = createCoverage();
  coverage.add(circleMasks(BERLIN, 300));
  for (const band of coverage.outline(phoneViewport(BERLIN, 16))) {
    const fogged = foggedIn(band);
    expect(fogged(BERLIN)).toBe(false);
    for (let lon = -180; lon < 180; lon += 7.5)
      for (const lat of [-85, 0, 85]) expect(fogged({ lat, lon })).toBe(true);
    for (const ring of band.flat())
      expect(ring.slice(1).every(([lon], i) => Math.abs(lon - ring[i][0]) < 180)).toBe(true);
  }
});

test('the soft edge is three bands whose holes shrink in turn', () => {
  const coverage = createCoverage();
  coverage.add(circleMasks(BERLIN, 100));
  expect(coverage.outline(phoneViewport(BERLIN, 14.9))).toHaveLength(1);
  const bands = coverage.outline(phoneViewport(BERLIN, 17)).map(foggedIn);
  const depths = Array.from(
    { length: 30 },
    (_, i) => bands.filter((fogged) => fogged(shifted(BERLIN, 85 + i, 0))).length,
  );
  expect([...new Set(depths)]).toEqual([0, 1, 2, 3]);
});

test('a lone walk shows at every zoom, at any latitude and heading', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -600_000, max: 600_000 }),
      fc.integer({ min: 0, max: 23 }),
      (place, heading) => {
        const start = { lat: place / 1e4, lon: place / 7e3 };
        const [east, north] = [Math.sin, Math.cos].map((f) => f((heading * Math.PI) / 12) * 4);
        const coverage = createCoverage();
        coverage.add(
          uncover([Array.from({ length: 125 }, (_, i) => shifted(start, i * east, i * north))]),
        );
        for (const zoom of [14, 13, 12, 8, 1])
          expect(coverage.outline(phoneViewport(start, zoom))[0].flat().length).toBeGreaterThan(3);
      },
    ),
    { seed: 3, numRuns: 100 },
  );
});

test('a missed street between walked ones still shows at zoom 13', () => {
  const coverage = createCoverage();
  const street = (eastM) => Array.from({ length: 100 }, (_, i) => shifted(BERLIN, eastM, i * 5));
  const walked = Array.from({ length: 12 }, (_, i) => i * 91);
  coverage.add(uncover(walked.map(street)));
  const fogged = foggedIn(coverage.outline(phoneViewport(BERLIN, 13))[0]);
  for (const eastM of walked) expect(fogged(shifted(BERLIN, eastM + 45, 250))).toBe(true);
});

test('a ring has its true area, and leaves its middle fogged', () => {
  const middle = circleMasks(BERLIN, 200);
  const ring = new Map(
    [...circleMasks(BERLIN, 400)].map(([cell, mask]) => [
      cell,
      without(mask, middle.get(cell) ?? ALL_FOG),
    ]),
  );
  const coverage = createCoverage();
  coverage.add(ring);
  expect(areaM2(ring) / (Math.PI * (400 ** 2 - 200 ** 2))).toBeCloseTo(1, 2);
  const fogged = foggedIn(coverage.outline(phoneViewport(BERLIN, 12))[0]);
  expect([0, 300, 500].map((m) => fogged(shifted(BERLIN, m, 0)))).toEqual([true, false, true]);
});
