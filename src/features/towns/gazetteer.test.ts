import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nodeBundledData } from '../../../dev/stand-ins/node/bundledData';
import { openPointFile } from '../../db/pointFile';
import { utcOffsetMin } from '../../time/localDate';
import { closestTown, createGazetteer, townOf } from './gazetteer';

const bundledData = nodeBundledData();
const townAt = createGazetteer(bundledData);

test.each([
  ['the demo town', 53.557, 13.261, 'Neubrandenburg', true, 'Europe/Berlin'],
  ['Spandau', 52.5351, 13.1976, 'Berlin', true, 'Europe/Berlin'],
  ['Potsdam', 52.3989, 13.0657, 'Potsdam', true, 'Europe/Berlin'],
  ['Ealing', 51.513, -0.305, 'London', true, 'Europe/London'],
  ['Times Square', 40.758, -73.9855, 'New York City', true, 'America/New_York'],
  ['Brooklyn', 40.6782, -73.9442, 'New York City', true, 'America/New_York'],
  ['Nerima', 35.7356, 139.6517, 'Tokyo', true, 'Asia/Tokyo'],
  ['Bondi', -33.8915, 151.2767, 'Sydney', true, 'Australia/Sydney'],
  ['a field in Kansas', 38.68, -100.6, 'Dighton', false, 'America/Chicago'],
  ['the North Pole', 90, 0, 'Longyearbyen', false, 'Arctic/Longyearbyen'],
])('%s belongs to the right town', async (_, lat, lon, name, inside, timeZone) => {
  expect(await townAt({ lat, lon })).toMatchObject({ region: { name, timeZone }, inside });
});

test('both sides of ±180° on Taveuni are near the same Fijian town', async () => {
  const east = await townAt({ lat: -16.8, lon: 179.9999 });
  expect(east.region.countryCode).toBe('FJ');
  expect(await townAt({ lat: -16.8, lon: -179.9999 })).toEqual(east);
});

test('the index finds what a search of every town finds, on land and at sea', async () => {
  const file = openPointFile(() => bundledData.open('towns'), townOf);
  const all = await file.around({ lat: 0, lon: 0 }, 21_000_000);
  expect(all.length).toBeGreaterThan(190_000);
  for (const zone of new Set(all.map((town) => town.region.timeZone)))
    expect(Math.abs(utcOffsetMin(zone, 1.7e12))).toBeLessThanOrEqual(14 * 60);

  const degrees = (limit: number) =>
    fc.noBias(fc.integer({ min: -limit * 1e4, max: limit * 1e4 })).map((n) => n / 1e4);
  const anywhere = fc.record({ lat: degrees(90), lon: degrees(180) });
  const nearATown = fc
    .tuple(fc.noBias(fc.nat(all.length - 1)), degrees(0.1), degrees(0.1))
    .map(([index, north, east]) => ({ lat: all[index].lat + north, lon: all[index].lon + east }));
  const edges = [
    { lat: -90, lon: 0 },
    { lat: 66, lon: 180 },
    { lat: -48.88, lon: -123.39 },
  ];
  await fc.assert(
    fc.asyncProperty(fc.oneof(anywhere, nearATown), async (point) => {
      expect(await townAt(point)).toEqual(closestTown(all, point));
    }),
    { seed: 1, numRuns: 40, examples: edges.map((point) => [point]) },
  );
});

test('the file is under 6 MB, and a look-up reads a small part of it, and none before', async () => {
  const file = await bundledData.open('towns');
  let bytesRead = 0;
  const read = (offset: number, length: number) => {
    bytesRead += length;
    return file.read(offset, length);
  };
  const counted = createGazetteer({ open: async () => ({ ...file, read }) });
  expect(bytesRead).toBe(0);
  await counted({ lat: 48.8566, lon: 2.3522 });
  expect(file.size).toBeLessThan(6e6);
  expect(bytesRead).toBeLessThan(file.size / 30);
});

test('a position that is no number is refused', async () => {
  await expect(townAt({ lat: NaN, lon: NaN })).rejects.toThrow('not on Earth');
});
