import fc from 'fast-check';
import { gzipSync, strToU8, unzlibSync, zlibSync } from 'fflate';
import { expect, test } from 'vitest';
import { createTestWalker } from '../../../test/support/createTestWalker';
import {
  file,
  fitBytes,
  fogOf,
  fogOfWorldTiles,
  gpxText,
  HEALTH_END,
  HEALTH_START,
  healthRecord,
  healthWorkout,
  importFiles,
  read,
  street,
  tcxText,
  zipBytes,
} from '../../../test/support/importing';
import { gpxLines } from '../file-export/gpxWriter';
import { joined } from './formats/chunks';
import { FitEncoder } from 'fit-file-parser/encoder';

const fixes = street(1, { lengthM: 84 });
const span = { startedAt: fixes[0].t, endedAt: fixes.at(-1).t };
const track = { segments: [fixes], name: 'Park', bpm: 90 };
const gpx = strToU8(gpxText(track, { segments: [street(2, { lengthM: 42 })] }));
const [[tileName, tile]] = Object.entries(fogOfWorldTiles([[2_251_700, 1_355_300]]));
const exported = gpxLines({
  walk: {
    id: 'a',
    title: 'Park',
    steps: 9,
    utcOffsetMin: 60,
    countVehicle: false,
    cuts: [{ ...span, endedAt: fixes[2].t }],
  },
  route: [{ source: 'phone', ...span, fixes }],
  heartRate: [{ t: span.startedAt, bpm: 80 }],
  weather: { tempC: 4, condition: 'rain', precipMm: 1 },
});

function resigned(fit) {
  const crc = FitEncoder.calculateCRC(fit.subarray(0, -2));
  return joined([fit.subarray(0, -2), Uint8Array.of(crc & 255, crc >> 8)]);
}

// Those with a third item are changed first and packed after, so that no checksum catches it.
const SEEDS = [
  ['a.gpx', gpx],
  ['own.gpx', strToU8([...exported].join(''))],
  ['a.tcx', strToU8(tcxText(track))],
  ['a.fit', fitBytes(track)],
  ['a.gpx.gz', gzipSync(gpx, { mtime: 0 })],
  ['a.zip', zipBytes({ 'a.gpx': gpx, 'in.zip': zipBytes({ 'a.fit': fitBytes(track) }) })],
  [tileName, tile],
  ['signed.fit', fitBytes(track), resigned],
  [tileName, unzlibSync(tile), zlibSync],
  [
    'strava.zip',
    strToU8('a,b,Activity Name,Activity Type,Filename\n1,2,"Park",Walk,activities/1.gpx\n'),
    (list) => zipBytes({ 'activities.csv': list, 'activities/1.gpx': gpx }),
  ],
  [
    'export.zip',
    strToU8(
      HEALTH_START +
        healthRecord('HeartRate', span.endedAt, 99) +
        healthWorkout('Walking', span, ['r.gpx']) +
        HEALTH_END,
    ),
    (xml) => zipBytes({ 'export.xml': xml, 'r.gpx': gpxText(track) }),
  ],
];

const mutation = fc.record({
  at: fc.noBias(fc.nat()),
  remove: fc.constantFrom(0, 1, 1, 1, 4, 40),
  insert: fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc
      .constantFrom('0', '9', '-', '1e9', '<', '>', '"', '&', '</trk>', '<trkseg>')
      .map((text) => strToU8(text)),
    fc.constant(Uint8Array.of(255, 255, 255, 255)),
  ),
  inPlace: fc.boolean(),
});

const mutated = (bytes, { at, remove, insert, inPlace }) =>
  joined([
    bytes.subarray(0, at % bytes.length),
    insert,
    bytes.subarray((at % bytes.length) + (inPlace ? insert.length : remove)),
  ]);

test.each(SEEDS.map(([name, bytes, pack = (same) => same]) => [name, { bytes, pack }]))(
  'a changed %s is refused with a reason, or stored whole and can be undone',
  async (name, { bytes, pack }) => {
    const walker = await createTestWalker();
    const { walks, fileImport } = walker.features;
    const property = fc.asyncProperty(
      fc.array(mutation, { minLength: 1, maxLength: 2 }),
      async (mutations) => {
        const skipped = await importFiles(
          walker,
          [file(name, pack(mutations.reduce(mutated, bytes)))],
          { runs: true },
        );
        // That is how a reader's own crash would be reported.
        for (const { reason } of skipped) expect(reason).not.toMatch('Reading failed');
        const imports = await fileImport.list();
        expect(skipped.length + imports.length).toBeGreaterThan(0);
        for (const walk of await walks.list())
          expect((await walks.track(walk.id)).distanceM).toBe(walk.distanceM);
        await fileImport.undo(imports.map(({ id }) => id));
        expect([await walks.list(), fogOf(walker).size]).toEqual([[], 0]);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 40 });
  },
);

test.each(SEEDS.filter(({ length }) => length === 2))(
  '%s is reported as truncated wherever it is cut',
  async (name, bytes) => {
    for (let length = bytes.length - 2; length >= 12; length -= Math.ceil(bytes.length / 150)) {
      const { finds, skipped } = await read([file(name, bytes.subarray(0, length))]);
      expect({ length, finds, skipped }).toEqual({
        length,
        finds: [],
        skipped: [{ file: name, reason: expect.stringMatching('truncated') }],
      });
    }
  },
);
