import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { lonSpan, wrapLon } from '../../geo/coordinates';
import { viewportOf } from '../../geo/mercator';
import { appleRegion, cameraOf, paddingFor } from './camera';
import { BLANK, redraw } from './overlays';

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
const path = (length) => Array.from({ length }, (_, lon) => ({ lat: 0, lon }));
const line = (id, length) => ({ id, color: '#000', width: 3, paths: [path(length), path(1)] });
const keys = (items) => items.map((item) => item.key);

function swap(provider, first, second) {
  const before = redraw(BLANK, { ...BLANK, ...first }, provider);
  return { before, after: redraw(before, { ...before, ...second }, provider) };
}

describe.each(['google', 'apple'] as const)('on %s', (provider) => {
  test('a polygon that is equal is left alone', () => {
    const world = () => [square(10, 0, 80)];
    const { before, after } = swap(
      provider,
      { fills: fog(world(), town()) },
      { fills: fog([square(0, 0, 9)], world()) },
    );
    expect(after.shapes[1]).toBe(before.shapes[0]);
    expect(after.shapes[0].outline[1]).toEqual({ longitude: 9, latitude: 0 });
  });

  test('rings that would crash are left out, and holes are always a list', () => {
    const sliver = square(1, 1).slice(0, 2);
    const { after } = swap(provider, {}, { fills: fog(town(sliver), [sliver], []) });
    expect(after.shapes.map((shape) => shape.holes)).toEqual([[]]);
  });
});

test('on Google, fog is never drawn twice, and a hole that only moves is still noticed', () => {
  const at = (x) => ({ fills: fog([square(0, 0, 10 + x), square(x, 1)]), lines: [] });
  let drawing = redraw(BLANK, at(1), 'google');
  for (const x of [2, 3, 4]) {
    const [before] = drawing.shapes;
    drawing = redraw(drawing, at(x), 'google');
    const [hole] = drawing.shapes[0].holes;
    expect(keys([...drawing.leaving, ...drawing.shapes])).toEqual([before.key]);
    expect(hole.length).not.toBe(before.holes[0].length);
    expect(hole.slice(0, 4).map(({ longitude }) => longitude)).toEqual([x, x + 1, x + 1, x]);
  }
});

test('on Apple, what changes is added over the old, and so are the lines above it', () => {
  const lines = (streets, route) => [line('streets', streets), line('route', route)];
  const first = { fills: fog(town()), lines: lines(2, 2) };
  const replaced = (provider, second) => {
    const { before, after } = swap(provider, first, second);
    const shown = keys([...after.shapes, ...after.strokes]);
    expect(shown).toEqual([...shown].sort());
    return [...before.shapes, ...before.strokes].map((old) => after.leaving.includes(old));
  };

  const fills = fog(town(square(1, 1)));
  expect(replaced('apple', { fills })).toEqual([true, true, true]);
  expect(replaced('apple', { lines: lines(3, 2) })).toEqual([false, true, true]);
  expect(replaced('apple', { lines: lines(2, 3) })).toEqual([false, false, true]);
  expect(replaced('google', { fills, lines: lines(3, 3) })).toEqual([false, false, false]);
});

test('on Apple, padding leaves some map between the safe areas', () => {
  const { top, bottom } = paddingFor(400, PHONE, 'apple');
  expect(PHONE.height - top - bottom - 62 - 34).toBeGreaterThan(0);
});

test('the region that a padded map reports gives back its camera, across ±180° too', () => {
  const range = (min, max) => fc.double({ min, max, noNaN: true });
  const cameras = fc.record({ lat: range(-70, 70), lon: range(-180, 180), zoom: range(4, 20) });
  fc.assert(
    fc.property(cameras, fc.nat(600), (camera, inset) => {
      const { top, bottom } = paddingFor(inset, PHONE, 'google');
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
