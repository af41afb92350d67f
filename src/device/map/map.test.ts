import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { lonSpan, wrapLon } from '../../geo/coordinates';
import { viewportOf } from '../../geo/mercator';
import { appleRegion, cameraOf, paddingFor } from './camera';
import { BLANK, redraw, strokesOf } from './overlays';

const PHONE = { width: 390, height: 844 };

const square = (x, y, side = 1) => [
  [x, y],
  [x + side, y],
  [x + side, y + side],
  [x, y + side],
  [x, y],
];
const fog = (...polygons) => [{ id: 'fog', color: 'rgba(0, 0, 0, 0.8)', polygons }];
const town = (...holes) => [square(0, 0, 10), ...holes];
const keys = (items) => items.map((item) => item.key);

function swap(provider, first, second) {
  const before = redraw(BLANK, first, provider);
  return { before, after: redraw(before, second, provider) };
}

describe.each(['google', 'apple'] as const)('on %s', (provider) => {
  test('a hole that moves without changing its length gets a new view, over the old one', () => {
    const { before, after } = swap(provider, fog(town(square(1, 1))), fog(town(square(2, 1))));
    expect(keys(after.shapes)).not.toEqual(keys(before.shapes));
    expect(after.shapes[0].holes[0][0]).toEqual({ longitude: 2, latitude: 1 });
    expect(after.leaving).toEqual(before.shapes);
  });

  test('a polygon that is equal keeps its view and its coordinates', () => {
    const world = () => [square(10, 0, 80)];
    const { before, after } = swap(provider, fog(town(), world()), fog(world(), [square(0, 0, 9)]));
    expect(after.shapes[0].key).toBe(before.shapes[1].key);
    expect(after.shapes[0].outline).toBe(before.shapes[1].outline);
    expect(after.leaving).toEqual([before.shapes[0]]);
  });

  test('rings that would crash are left out, and holes are always a list', () => {
    const sliver = square(1, 1).slice(0, 2);
    const { shapes } = redraw(BLANK, fog(town(sliver), [sliver], []), provider);
    expect(shapes.map((shape) => shape.holes)).toEqual([[]]);
  });
});

test('a new hole is edited into the view on Google, and replaces it on Apple', () => {
  const steps = [fog(town(square(1, 1))), fog(town(square(1, 1), square(3, 3)))] as const;
  const google = swap('google', ...steps);
  expect(keys(google.after.shapes)).toEqual(keys(google.before.shapes));
  expect(google.after.shapes[0].holes).toHaveLength(2);
  expect(swap('apple', ...steps).after.leaving).toHaveLength(1);
});

test('on Apple, lines are added again above whatever changed beneath them', () => {
  const path = (length) => Array.from({ length }, (_, lon) => ({ lat: 0, lon }));
  const line = (id, length) => ({ id, color: '#000', width: 3, paths: [path(length), path(1)] });
  const { before, after } = swap('apple', fog(town()), fog(town(square(1, 1))));
  const changed = (provider, drawing, streets, route) => {
    const keysOf = (over, ...lines) => keys(strokesOf(lines, over, provider));
    const first = keysOf(before, line('streets', 2), line('route', 2));
    const second = keysOf(drawing, line('streets', streets), line('route', route));
    return second.map((key, index) => key !== first[index]);
  };

  expect(changed('apple', after, 2, 2)).toEqual([true, true]);
  expect(changed('apple', before, 3, 2)).toEqual([true, true]);
  expect(changed('apple', before, 2, 3)).toEqual([false, true]);
  expect(changed('google', after, 3, 3)).toEqual([false, false]);
});

test('the region that a padded map reports gives back its camera, across ±180° too', () => {
  const range = (min, max) => fc.double({ min, max, noNaN: true });
  const cameras = fc.record({ lat: range(-70, 70), lon: range(-180, 180), zoom: range(4, 20) });
  fc.assert(
    fc.property(cameras, fc.nat(600), (camera, inset) => {
      const { top, bottom } = paddingFor(inset, PHONE);
      const { bounds } = viewportOf(camera, { ...PHONE, height: PHONE.height - top - bottom });
      const googleRegion = {
        latitude: (bounds.north + bounds.south) / 2,
        longitude: bounds.west + lonSpan(bounds) / 2,
        latitudeDelta: bounds.north - bounds.south,
        longitudeDelta: bounds.east - bounds.west,
      };
      for (const found of [
        cameraOf(googleRegion, PHONE, 'google'),
        cameraOf(appleRegion(camera, PHONE), PHONE, 'apple'),
      ]) {
        expect(found.lat).toBeCloseTo(camera.lat, 6);
        expect(wrapLon(found.lon - camera.lon)).toBeCloseTo(0, 6);
        expect(found.zoom).toBeCloseTo(camera.zoom, 4);
      }
    }),
    { seed: 1 },
  );
});
