import { gzipSync, strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createTestWalker } from '../../../../test/support/createTestWalker';
import {
  file,
  fitBytes,
  storedSegments,
  fogOfWorldTiles,
  gpxText,
  HEALTH_END,
  HEALTH_START,
  healthEvent,
  healthRecord,
  healthWorkout,
  read,
  street,
  withPause,
  zipBytes,
} from '../../../../test/support/importing';
import { cellId } from '../../../geo/cell';
import { joined } from './chunks';
import { readStravaList } from './stravaList';

const track = { segments: withPause(), name: 'Über die Brücke 🌉', bpm: 97 };
const gpx = gpxText(track);

describe('a zip', () => {
  test('gives its walks in spite of junk and a bad file', async () => {
    const zip = zipBytes({
      '__MACOSX/._a.gpx': 'junk',
      '.DS_Store': 'junk',
      'photo.jpg': 'junk',
      'settings.xml': '<settings><',
      'a.gpx': gpx.slice(0, 2000),
      'b.gpx': gpx,
    });
    const { finds, skipped } = await read([file('walks.zip', zip)]);
    expect(finds.map((find) => find.file)).toEqual(['walks.zip/b.gpx']);
    expect(skipped).toEqual([
      { file: 'walks.zip/a.gpx', reason: expect.stringMatching('truncated') },
    ]);
  });

  test('may lie within others, up to the limit', async () => {
    const { files } = (await createTestWalker()).world;
    const nested = (depth) =>
      depth === 1 ? zipBytes({ 'a.gpx': gpx }) : zipBytes({ 'in.zip': nested(depth - 1) });
    expect((await read([file('a.zip', nested(4))], files)).recordings).toHaveLength(1);
    expect((await read([file('a.zip', nested(5))], files)).skipped[0].reason).toMatch('limit of 4');
  });

  test('may use the 64-bit records of very large exports', async () => {
    const zip = Buffer.from(zipBytes({ 'a.gpx': gpx }, { extra: { 9: new Uint8Array(24) } }));
    const [directory, end] = [zip.indexOf('PK\x01\x02'), zip.length - 22];
    [24, 20, 42].forEach((field, index) => {
      zip.writeUInt32LE(zip.readUInt32LE(directory + field), end - 24 + 8 * index);
      zip.writeUInt32LE(0xffffffff, directory + field);
    });
    zip.writeUInt16LE(1, end - 28);
    const records = Buffer.alloc(56 + 20);
    records.write('PK\x06\x06');
    records.writeUInt32LE(end - directory, 40);
    records.writeUInt32LE(directory, 48);
    records.write('PK\x06\x07', 56);
    records.writeUInt32LE(end, 64);
    const zip64 = joined([zip.subarray(0, end), records, zip.subarray(end).fill(0xff, 8, 20)]);
    expect((await read([file('a.zip', zip64)])).recordings.map(storedSegments)).toEqual([
      track.segments,
    ]);
  });

  test.each([
    'Activity ID,Activity Date,Activity Name,Activity Type,Distance,Filename,Distance\n7,"May 29, 2022","Lake, then ""home""",Hike,1,activities/12.fit.gz,1000\n',
    '\ufeffAktivitäts-ID;Aktivitätsdatum;Name der Aktivität;Aktivitätsart;Dateiname\r\n\r\n7;29.05.2022;"Lake, then ""home""";Hike;activities/12.fit.gz\r\n',
  ])('from Strava takes names and types from its list', async (list) => {
    const zip = zipBytes({
      'export/activities/12.fit.gz': gzipSync(fitBytes(track)),
      'export/activities.csv': list,
    });
    expect((await read([file('strava.zip', zip)])).recordings).toMatchObject([
      { title: 'Lake, then "home"', activity: 'Hike' },
    ]);
  });

  test.each([
    ['a column that its list lacks', 'Activity ID,Filename\n7,activities/7.gpx'],
    ['a type in an unknown language', 'ID,日,名,種,ファイル\n7,,,水泳,activities/7.gpx'],
  ])('from Strava falls back on the activity’s own file for %s', async (_, list) => {
    const swim = gpxText({ ...track, type: 'swimming' });
    const zip = zipBytes({ 'activities/7.gpx': swim, 'activities.csv': list });
    expect((await read([file('strava.zip', zip)])).recordings).toMatchObject([
      { title: track.name, activity: 'swimming' },
    ]);
  });

  test('from Strava may list years of activities', async () => {
    const names = Array.from({ length: 999 }, (_, id) => `Day ${id},\nlate`);
    const rows = names.map((name, id) => `${id},,"${name}",Walk,activities/${id}.gpx\r\n`);
    const list = await readStravaList(strToU8(`a,b,c,d,e\r\n${rows.join('')}`), async () => {});
    expect([...list.values()].map(({ title }) => title)).toEqual(names);
  });

  test('from Apple Health joins each workout to its routes, pauses, pulse and weather', async () => {
    const [before, after] = track.segments;
    const span = { startedAt: before[0].t, endedAt: after.at(-1).t };
    const details = `${healthEvent('Pause', before.at(-1).t)}${healthEvent('Resume', after[0].t)}
      <MetadataEntry key="HKWeatherTemperature" value="50 degF"/><MetadataEntry key="HKWeatherCondition" value="23"/>
      <WorkoutStatistics type="HKQuantityTypeIdentifierStepCount" startDate="" startDate="" sum="1100"/>`;
    const zip = zipBytes({
      ['export/workout-routes/오후.gpx'.normalize('NFD')]: gpxText({
        segments: [before.slice(0, 9)],
      }),
      'export/workout-routes/b.gpx': gpxText({ segments: [[...before.slice(9), ...after]] }),
      'export/workout-routes/c.gpx': gpxText({ segments: [street(2)] }),
      'export/export_cda.xml': '<?xml version="1.0"?><ClinicalDocument/>',
      'export/exportar.xml': [
        HEALTH_START,
        healthRecord('HeartRate', span.endedAt, 110),
        healthRecord('HeartRate', span.startedAt - 1000, 60),
        healthRecord('StepCount', span.startedAt, 12),
        healthWorkout('Hiking', span, ['b.gpx', '오후.gpx'], details),
        healthWorkout('Cycling', span, ['c.gpx']),
        healthWorkout('Yoga', span, []),
        healthWorkout('Walking', span, ['lost.gpx']),
        healthRecord('HeartRate', span.startedAt, 90.4),
        HEALTH_END,
      ].join(''),
    });
    const { recordings, skipped } = await read([file('export.zip', zip)]);
    expect(recordings.map(storedSegments)).toEqual([track.segments]);
    expect(recordings[0]).toMatchObject({
      steps: 1100,
      weather: { tempC: 10, condition: 'rain' },
      heartRate: [
        { t: span.startedAt, bpm: 90 },
        { t: span.endedAt, bpm: 110 },
      ],
    });
    expect(skipped.map(({ reason }) => reason).join()).toMatch(
      /A ride.*no positions.*route file is missing/,
    );
  });

  test('from Fog of World gives a patch for each pixel, and leaves look-alikes alone', async () => {
    const [x, y] = [70_365, 42_353];
    const [[name, tile]] = Object.entries(
      fogOfWorldTiles([
        [x * 32, y * 32],
        [x * 32 + 9, y * 32],
        [x * 32 - 1, y * 32 - 1],
      ]),
    );
    const snapshot = zipBytes({
      [`Model/*/${name}`]: tile,
      [`Model/#/${name}`]: 'other',
      [`Model/~/${name}`]: 'other',
    });
    const { finds, skipped } = await read([file('Snapshot.fwss', snapshot)]);
    const maskWith = (row, word) =>
      Int32Array.from({ length: 32 }, (_, index) => (index === row ? word : 0));
    expect(skipped).toEqual([]);
    expect(finds.map(({ masks }) => masks)).toEqual([
      new Map([
        [cellId(x, y), maskWith(0, 0b10_0000_0001)],
        [cellId(x - 1, y - 1), maskWith(31, 1 << 31)],
      ]),
    ]);
  });
});
