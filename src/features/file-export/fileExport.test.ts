import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { expect, test } from 'vitest';
import {
  createTestWalker,
  pathThrough,
  shifted,
  HOME,
  straightRoute,
} from '../../../test/support/createTestWalker';
import { fogOf, importFiles, previewOf } from '../../../test/support/importing';

async function shared({ standIns, world }) {
  const [{ uri, name }] = standIns.outbox.items.get()[0].files;
  const source = { ...(await world.files.open(uri)), name };
  return { source, bytes: await source.read(0, source.size) };
}

/** Recorded with noise, a pause and a bus ride, then cut twice. */
async function eventfulWalk(walker) {
  const { recorder, walks, heartRate, weather, db } = walker.features;
  const leg = (fromM, toM) =>
    pathThrough([
      [fromM, 0],
      [toM, 0],
    ]);
  walker.standIns.location.noiseM.set(4);
  await recorder.start();
  await walker.follow(leg(0, 400));
  await recorder.pause();
  await walker.follow(leg(400, 480));
  await recorder.resume();
  await walker.follow(leg(480, 600));
  await walker.follow(leg(600, 2000), { speedMps: 14, stepM: 28 });
  const { id, startedAt } = await recorder.finish();
  await walker.settle();
  await db.transaction(async (tx) => {
    await heartRate.save(
      tx,
      id,
      Array.from({ length: 60 }, (_, i) => ({ t: startedAt + i * 4321, bpm: 80 + i })),
    );
    await weather.save(tx, id, { tempC: -1.5, condition: 'snow', precipMm: 0.4 });
  });
  await walks.setCountVehicle(id, true);
  await walks.setCuts(id, [
    { startedAt, endedAt: startedAt + 50_000 },
    { startedAt: startedAt + 120_000, endedAt: startedAt + 200_000 },
  ]);
  return walks.get(id);
}

async function everything(walker) {
  const { walks, heartRate, weather } = walker.features;
  const described = (await walks.list()).map(
    async ({ source, importId, healthSampleId, createdAt, updatedAt, ...walk }) => ({
      walk,
      route: (await walks.route(walk.id)).map(({ source, ...segment }) => segment),
      pulse: await heartRate.series(walk.id),
      weather: await weather.of(walk.id),
    }),
  );
  return { walks: await Promise.all(described), fog: fogOf(walker) };
}

test('exporting everything and importing it gives the same walks and fog', async () => {
  const [first, second] = [await createTestWalker(), await createTestWalker()];
  const { id, vehicleM } = await eventfulWalk(first);
  expect(vehicleM).toBeGreaterThan(1000);
  await first.importWalk(straightRoute({ from: { lat: -16.8, lon: 179.999 } }), {
    title: 'Fiji',
    steps: 640,
  });
  await first.features.fileExport.shareAll();

  expect(await importFiles(second, [(await shared(first)).source])).toEqual([]);
  expect(await everything(second)).toEqual(await everything(first));

  for (const walker of [first, second]) await walker.features.walks.setCuts(id, []);
  expect(await everything(second)).toEqual(await everything(first));
});

test('one walk’s file holds no place that was cut, yet gives the same walk and fog', async () => {
  const [first, second] = [await createTestWalker(), await createTestWalker()];
  const walk = await eventfulWalk(first);
  await first.features.fileExport.shareWalk(walk);
  await importFiles(second, [(await shared(first)).source]);
  const [before, after] = [await everything(first), await everything(second)];
  expect([after.walks[0].walk, after.fog]).toEqual([before.walks[0].walk, before.fog]);
  expect(after.walks[0].route[0].fixes[0].t).toBeGreaterThanOrEqual(walk.cuts[0].endedAt);
});

test('another reader sees the mended walk, with its pause and pulse', async () => {
  const walker = await createTestWalker();
  const walk = await eventfulWalk(walker);
  await walker.features.fileExport.shareWalk(walk);
  const [{ geometry, properties }] = gpx(
    new DOMParser().parseFromString(strFromU8((await shared(walker)).bytes), 'text/xml'),
  ).features;
  const { times, heart } = properties.coordinateProperties;
  const seconds = times.flat().map((time) => (Date.parse(time) - walk.startedAt) / 1000);
  expect(geometry.coordinates).toHaveLength(3);
  expect(seconds.filter((s) => s < 50 || (s > 120 && s < 200))).toEqual([]);
  expect(heart[0][0]).toBe(80 + Math.floor(seconds[0] / 4.321));
});

test('any title comes back as it was, and makes a safe file name', async () => {
  const [first, second] = [await createTestWalker(), await createTestWalker()];
  const walk = await first.importWalk(straightRoute({ lengthM: 30 }));
  const property = fc.asyncProperty(fc.string({ unit: 'binary', minLength: 1 }), async (title) => {
    await first.features.fileExport.shareWalk({ ...walk, title });
    const { source } = await shared(first);
    expect(source.name).toMatch(/^2026-06-09 1000[^/\\:.]*\.gpx$/);
    expect(Buffer.byteLength(source.name)).toBeLessThan(255);
    expect((await previewOf(second, [source])).offers).toMatchObject([{ title, kind: 'walk' }]);
    await second.features.fileImport.close();
  });
  const examples = [
    '</name>]]> & "x" &amp;',
    '../../walks.db',
    ' a\r\n\tb  c ',
    '\0\x0b\x85\u2028\uffff',
    'Morning Ride',
    '👣'.repeat(200),
    'null',
  ];
  await fc.assert(property, { seed: 1, numRuns: 40, examples: examples.map((title) => [title]) });
});

test('walks with one name and time get a file each, and a cancelled export shares nothing', async () => {
  const walker = await createTestWalker();
  const { fileExport } = walker.features;
  const { startedAt } = await walker.importWalk(straightRoute(), { title: 'Loop' });
  await walker.importWalk(straightRoute({ from: shifted(HOME, 0, 5000) }), {
    title: 'Loop',
    startedAt,
  });

  const stop = fileExport.progress.subscribe(({ done }) => done === 1 && fileExport.cancel());
  await fileExport.shareAll();
  expect([
    walker.standIns.outbox.items.get(),
    await walker.world.files.uriOf('cache', 'Walks 2026-06-10.zip'),
  ]).toEqual([[], null]);

  stop();
  await fileExport.shareAll();
  expect(Object.keys(unzipSync((await shared(walker)).bytes))).toEqual([
    '2026-06-09 1000 Loop.gpx',
    '2026-06-09 1000 Loop (2).gpx',
  ]);
});
