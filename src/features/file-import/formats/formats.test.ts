import { gzipSync, strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createTestWalker } from '../../../../test/support/createTestWalker';
import {
  file,
  fitBytes,
  fogOfWorldTiles,
  gpxText,
  HEALTH_END,
  HEALTH_START,
  healthEvent,
  healthRecord,
  healthWorkout,
  read,
  street,
  tcxText,
  withPause,
  zipBytes,
} from '../../../../test/support/importing';
import { cellId } from '../../../geo/cell';
import { storedRoute } from '../../../geo/packedRoute';
import { LIMITS } from '../limits';
import { joined } from './chunks';
import { readGpx } from './gpx';
import { readStravaList } from './stravaList';
import { readTime } from './values';

const track = { segments: withPause(), name: 'Über die Brücke 🌉', bpm: 97 };
const gpx = gpxText(track);
const fixesOf = ({ route }) => storedRoute(route).map(({ fixes }) => fixes);

async function reasonFor(content, name = 'walk.gpx') {
  const { finds, skipped } = await read([file(name, content)]);
  expect(finds).toEqual([]);
  return skipped.map(({ reason }) => reason).join();
}

describe('one walk', () => {
  const formats = { gpx: strToU8(gpx), tcx: strToU8(tcxText(track)), fit: fitBytes(track) };

  test.each(Object.entries(formats))(
    'reads alike as %s, however packed or named',
    async (type, bytes) => {
      const { recordings, skipped } = await read([
        file(`walk.${type}`, bytes),
        file('download', bytes),
        file(`WALK.${type.toUpperCase()}.GZ`, gzipSync(bytes)),
        file('two members.gz', joined([gzipSync(bytes.slice(0, 99)), gzipSync(bytes.slice(99))])),
        file('walks.zip', zipBytes({ [`2026\\Walk.${type.toUpperCase()}.gz`]: gzipSync(bytes) })),
        file('stored.zip', zipBytes({ [`walk.${type}`]: bytes }, { level: 0 })),
      ]);
      expect(skipped).toEqual([]);
      expect(recordings.map(fixesOf)).toEqual(Array(6).fill(track.segments));
      expect(recordings[0].heartRate).toEqual(
        track.segments.flat().map(({ t }) => ({ t, bpm: 97 })),
      );
    },
  );

  const local = (time) => new Date(Date.parse(time) + 7_200_000).toISOString().slice(0, 19);

  test.each(
    Object.entries({
      'a byte order mark': `\ufeff${gpx}`,
      'space before the declaration': `\ufeff \r\n${' '.repeat(70_000)}${gpx}`,
      CRLF: gpx.replaceAll('\n', '\r\n'),
      'prefixed elements': gpx.replace(/<(\/?)(?=\w+[ >])/g, '<$1ns0:'),
      'no namespaces': gpx.replace(/ xmlns\S*="[^"]*"/g, ''),
      'offsets and fractions': gpx.replace(
        /(?<=<time>)[^<]*/g,
        (time) => `${local(time)}.0000000+02:00`,
      ),
      'spaces around values': gpx
        .replace(/>([\d:.TZ-]+)</g, '>\n $1\n<')
        .replace(/lat="/g, 'lat=" '),
      'decimal commas': gpx.replace(/(l[a-z]+="\d+)\./g, '$1,'),
      'CDATA and comments': gpx.replace(
        /<name>(.*?)</,
        '<!-- <name>Old</name> --><name><![CDATA[$1]]><',
      ),
      'points without a position': gpx.replace(
        '<trkseg>',
        '<trkseg><trkpt><ele>3</ele></trkpt><trkpt lat="" lon="NaN"/>',
      ),
      'a waypoint and a link': gpx.replace(
        '<trk>',
        '<wpt lat="1" lon="2"><name>Café</name><time>soon</time></wpt><trk><link><type>text/html</type></link>',
      ),
      'a point at 0°, 0°': gpx.replace(
        '<trkseg>',
        '<trkseg><trkpt lat="0" lon="0.0"><time>2026-06-09T07:00:00Z</time></trkpt>',
      ),
      'a name where GPX 1.0 has it': gpx.replace(/<trk>(<name>.*<\/name>)/, '$1<trk>'),
      'padding at the end': `${gpx}\0\0\0\x1a`,
    }),
  )('is unchanged by %s', async (_, text) => {
    expect(await read([file('walk.gpx', text)])).toEqual(await read([file('walk.gpx', gpx)]));
  });

  test('is unchanged by where the stream splits', async () => {
    const bytes = [...strToU8(gpx)].map((byte) => Uint8Array.of(byte)).reverse();
    const [recording] = await readGpx(async () => bytes.pop() ?? null);
    expect([recording.title, fixesOf(recording)]).toEqual([track.name, track.segments]);
  });

  test('has no heart rate where every sample is 0', async () => {
    const { recordings } = await read([file('walk.gpx', gpxText({ ...track, bpm: 0 }))]);
    expect(recordings[0].heartRate).toEqual([]);
  });

  test('goes straight on across the laps of a TCX file, and is not named after the watch', async () => {
    const laps = tcxText({ segments: track.segments }).replace('</Track>\n', '</Track></Lap><Lap>');
    const [recording] = (await read([file('laps.tcx', laps)])).recordings;
    expect([recording.title, fixesOf(recording)]).toEqual([null, [track.segments.flat()]]);
  });
});

test.each([
  ['2025-08-29T20:12:19.97+02:00', '2025-08-29T18:12:19.970Z'],
  ['2025-08-29T20:12:19.480000', '2025-08-29T20:12:19.480Z'],
  ['2025-08-29 20:12:19 -0330', '2025-08-29T23:42:19.000Z'],
  ['2025-12-24T下午4:00:01Z', '2025-12-24T16:00:01.000Z'],
  ['2025-12-25T上午12:58:51Z', '2025-12-25T00:58:51.000Z'],
  ['2025-12-25T12:58:51\u202fPMZ', '2025-12-25T12:58:51.000Z'],
  ['2025-06-01 오후 6:35:00 +0900', '2025-06-01T09:35:00.000Z'],
  ['2025-06-01 6.35.00 p. m. +0200', '2025-06-01T16:35:00.000Z'],
])('the time %s is %s', (text, expected) => {
  expect(new Date(readTime(text)).toISOString()).toBe(expected);
});

describe('a file that cannot be used says why', () => {
  test('text in another encoding', async () => {
    const plain = gpxText({ ...track, name: 'Génolhac' });
    expect(await reasonFor(Buffer.from(plain.replace('UTF-8', 'ISO-8859-1'), 'latin1'))).toMatch(
      'ISO-8859-1',
    );
    expect(await reasonFor(Buffer.from(plain, 'latin1'))).toMatch('not valid UTF-8');
    expect(await reasonFor(Buffer.from(`\ufeff${plain}`, 'utf16le'))).toMatch('UTF-16');
    expect(await reasonFor(Buffer.from(plain, 'utf16le').swap16())).toMatch('UTF-16');
  });

  test('a value that could mean anything', async () => {
    expect(await reasonFor(gpx.replace(/(?<=<time>)[^<]*/, '01/02/2026 09:00'))).toMatch(
      /line 7, “01\/02\/2026 09:00” is not a time/,
    );
    expect(await reasonFor(gpx.replace(/lat="[^"]*/, 'lat="53°33′N'))).toMatch(/line 5, “53°33′N”/);
  });

  test('an entity, which is neither expanded nor fetched', async () => {
    for (const definition of ['"expanded"', 'SYSTEM "secret.txt"']) {
      const text = gpx
        .replace('<gpx', `<!DOCTYPE gpx [<!ENTITY a ${definition}>]><gpx`)
        .replace('Über', '&a;');
      expect(await reasonFor(text)).toMatch('never expanded');
    }
  });

  test('a bare ampersand, which is no truncation', async () => {
    expect(await reasonFor(gpx.replace('Über', 'Fish & chips'))).toMatch('Line 3 has a bare “&”');
  });

  test('something else altogether', async () => {
    expect(await reasonFor('')).toMatch('empty');
    expect(await reasonFor('<!doctype html><html><body>Sign in</body></html>')).toMatch(
      'not a GPX',
    );
    expect(await reasonFor('<kml/>')).toMatch('not a GPX');
    expect(await reasonFor('{"type":"Feature"}')).toMatch('not a GPX');
    expect(await reasonFor(zipBytes({ 'notes.txt': 'hello' }), 'a.zip')).toMatch('holds no GPX');
    expect(await reasonFor('Activity ID,Filename', 'activities.csv')).toMatch('whole zip');
    expect(await reasonFor('WALKBACKUP\x01', 'Walks.walkbackup')).toMatch('Restore');
  });

  test('a changed digit inside a zip, or in any member of a gzip', async () => {
    const zip = Buffer.from(zipBytes({ 'walk.gpx': gpx }, { level: 0 }));
    zip[zip.indexOf('lat="5') + 5]++;
    expect(await reasonFor(zip, 'a.zip')).toMatch('checksum');

    const members = gpx.match(/[^]{1,5000}/g).map((text) => gzipSync(strToU8(text), { level: 0 }));
    for (const find of ['indexOf', 'lastIndexOf']) {
      const gzip = Buffer.concat(members);
      gzip[gzip[find]('lat="5') + 5]++;
      expect(await reasonFor(gzip)).toMatch('checksum');
    }
  });

  test('each limit', async () => {
    const points = '<trkpt lat="1" lon="1"/>'.repeat(LIMITS.pointsInWalk + 1);
    expect(await reasonFor(`<gpx><trk>${points}</trk></gpx>`)).toMatch('limit of 250,000 points');
    expect(await reasonFor(`<gpx>${'<trk/>'.repeat(100_001)}</gpx>`)).toMatch(
      'limit of 100,000 tracks',
    );
    expect(await reasonFor(`<gpx>${'<a>'.repeat(100)}`)).toMatch('limit of 64');
    expect(await reasonFor(`<gpx><!--${' '.repeat(9 << 20)}`)).toMatch('limit of 8 MB');

    const swollen = Buffer.from(zipBytes({ 'walk.gpx': gpx }));
    swollen.writeUInt32LE(2 ** 31, swollen.indexOf('PK\x01\x02') + 24);
    expect(await reasonFor(swollen, 'a.zip')).toMatch('limit of 400 times');

    const padding = gzipSync(strToU8(`<a/><!--${' '.repeat(1 << 20)}-->`));
    const bomb = joined([gzipSync(strToU8('<gpx>')), ...Array(1000).fill(padding)]);
    expect(await reasonFor(bomb)).toMatch('limit of 400 times');

    const { skipped } = await read([
      { name: 'huge.zip', size: 2 ** 40, read: () => expect.unreachable() },
    ]);
    expect(skipped[0].reason).toMatch('limit of 64 GB');
  });
});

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
    expect((await read([file('a.zip', zip64)])).recordings.map(fixesOf)).toEqual([track.segments]);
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
    expect(recordings.map(fixesOf)).toEqual([track.segments]);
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
