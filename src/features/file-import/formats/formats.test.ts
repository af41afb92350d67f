import { gzipSync, strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import {
  file,
  fitBytes,
  storedSegments,
  gpxText,
  read,
  tcxText,
  withPause,
  zipBytes,
} from '../../../../test/support/importing';
import { LIMITS } from '../limits';
import { joined } from './chunks';
import { readGpx } from './gpx';
import { readTime } from './values';

const track = { segments: withPause(), name: 'Über die Brücke 🌉', bpm: 97 };
const gpx = gpxText(track);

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
      expect(recordings.map(storedSegments)).toEqual(Array(6).fill(track.segments));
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
    expect([recording.title, storedSegments(recording)]).toEqual([track.name, track.segments]);
  });

  test('has no heart rate where every sample is 0', async () => {
    const { recordings } = await read([file('walk.gpx', gpxText({ ...track, bpm: 0 }))]);
    expect(recordings[0].heartRate).toEqual([]);
  });

  test('goes straight on across the laps of a TCX file, and is not named after the watch', async () => {
    const laps = tcxText({ segments: track.segments }).replace('</Track>\n', '</Track></Lap><Lap>');
    const [recording] = (await read([file('laps.tcx', laps)])).recordings;
    expect([recording.title, storedSegments(recording)]).toEqual([null, [track.segments.flat()]]);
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
