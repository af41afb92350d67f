import { PbfWriter } from 'pbf';
import { expect, test } from 'vitest';
import { openTile } from './vectorTile';

function linesOf(geometry, extent = 4096) {
  const writer = new PbfWriter();
  writer.writeMessage(3, () => {
    writer.writeStringField(1, 'ways');
    writer.writeVarintField(5, extent);
    writer.writeMessage(2, () => {
      writer.writeVarintField(3, 2);
      writer.writePackedVarint(4, geometry);
    });
  });
  const [way] = openTile(writer.finish())('ways', 'line');
  return way.lines();
}

const LINE = [9, 2, 2, 10, 20, 0];

test('a tile of any extent is read in the same units', () => {
  expect(linesOf(LINE).flat(2)).toEqual([1, 1, 11, 1]);
  expect(linesOf(LINE, 512).flat(2)).toEqual([8, 8, 88, 8]);
});

test('a damaged count is refused, not obeyed', () => {
  const closeAMillionTimes = (1_000_000 << 3) | 7;
  expect(() => linesOf([...LINE, closeAMillionTimes])).toThrow(/damaged/);
});

test('a sign-in page is no tile', () => {
  expect(() => openTile(new TextEncoder().encode('<!doctype html><p>Sign in</p>'))).toThrow();
});
