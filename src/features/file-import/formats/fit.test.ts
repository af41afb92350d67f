import FitParser from 'fit-file-parser';
import { FitEncoder } from 'fit-file-parser/encoder';
import { expect, test } from 'vitest';
import { file, fitBytes, read, street } from '../../../../test/support/importing';
import { kindOf } from '../activity';
import { chunksOf, joined, sliced } from './chunks';
import { fitFormat } from './fit';
import { readFitMessages } from './fitMessages';

const word = (value) => [24, 16, 8, 0].map((shift) => (value >> shift) & 255);

function fitOf(messages) {
  const data = messages.flat();
  const size = word(data.length).reverse();
  const bytes = Uint8Array.of(12, 0x20, 0, 0, ...size, ...Buffer.from('.FIT'), ...data);
  const crc = FitEncoder.calculateCRC(bytes);
  return Uint8Array.of(...bytes, crc & 255, crc >> 8);
}

/** Big-endian, with a developer's field, short times that wrap, and a moment with no position. */
function unusualFit({ subSport = 0 } = {}) {
  const fields = [0, 4, 0x85, 1, 4, 0x85, 2, 2, 0x84, 3, 1, 2, 1, 0, 2, 0];
  const values = (lat) => [...word(lat), ...word(-840_000_000), 10, 100, 97, 7, 7];
  const start = 1_100_000_020;
  return fitOf([
    [0x60, 0, 1, 0, 20, 5, 253, 4, 0x86, ...fields],
    [0x61, 0, 1, 0, 20, 4, ...fields],
    [0, ...word(start), ...values(0x7fffffff)],
    ...[10, 20, 30, 40].map((s) => [0xa0 | ((start + s) & 31), ...values(-4e8 + 150 * s)]),
    [0x42, 0, 1, 0, 18, 2, 5, 1, 0, 6, 1, 0],
    [2, 17, subSport],
  ]);
}

test.each([1, 7, 4096])(
  'in pieces of %i bytes, FIT reads as its library reads it',
  async (size) => {
    const bytes = unusualFit();
    const recordings = [];
    await readFitMessages(
      sliced(chunksOf(file('a.fit', bytes)), size),
      fitFormat((recording) => recordings.push(recording)),
    );
    const { records } = await new FitParser({ force: true }).parseAsync(bytes.buffer);
    const fixes = records.slice(1).map((record) => ({
      t: record.timestamp.getTime(),
      lat: expect.closeTo(record.position_lat, 7),
      lon: expect.closeTo(record.position_long, 7),
      altitudeM: expect.closeTo(record.altitude),
    }));
    expect(fixes).toHaveLength(4);
    expect(recordings).toMatchObject([{ activity: 'hiking', route: [{ fixes }] }]);
  },
);

test('chained files each give their walk, and padding gives nothing', async () => {
  const [first, second] = [2, 1].map((day) => fitBytes({ segments: [street(day)] }));
  const chain = joined([first, fitOf([]), second, new Uint8Array(100)]);
  const { recordings, skipped } = await read([file('a.fit', chain)]);
  expect(skipped).toEqual([]);
  expect(recordings.map(({ route }) => route[0].startedAt)).toEqual([
    street(2)[0].t,
    street(1)[0].t,
  ]);
});

test('a treadmill’s virtual route is no walk', async () => {
  const { recordings } = await read([file('a.fit', unusualFit({ subSport: 58 }))]);
  expect(recordings.map(kindOf)).toEqual(['virtual']);
});

test('no changed byte goes unnoticed', async () => {
  const bytes = unusualFit();
  for (let at = 0; at < bytes.length; at++)
    expect((await read([file('a.fit', bytes.with(at, bytes[at] ^ 4))])).finds).toEqual([]);
});
