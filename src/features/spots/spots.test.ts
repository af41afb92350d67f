import { expect, test } from 'vitest';
import { memoryCloud } from '../../../dev/stand-ins/node/memoryCloud';
import { HOME, type TestWalker } from '../../../test/support/createTestWalker';
import { createProWalker, restoredCopy, setPlan } from '../../../test/support/proWalker';
import { turnOnAndSync } from '../../../test/support/syncing';
import { readWhole, writeWhole } from '../../services/files';
import { problemsWith } from './spot';

const BENCH = { ...HOME, title: ` Ben's "bench"; 日本 `, note: '', photoUri: null };

const photo = (walker: TestWalker, ...bytes: number[]) =>
  writeWhole(walker.features.files, 'cache', `${bytes.join('')}.jpg`, Uint8Array.from(bytes));

async function photoOf({ features: { spots, files } }: TestWalker, id: string) {
  const uri = await spots.photoUri((await spots.get(id))!);
  return uri && [...(await readWhole(files, uri))];
}

test.each(['a', '👨‍👩‍👧‍👦', '🇩🇪', '👍🏽', 'e\u0301', '한', 'क्षि', '1️⃣'])(
  '%s counts as one character',
  (one) => {
    expect(problemsWith({ title: one.repeat(60), note: one.repeat(500) })).toEqual({
      title: null,
      note: null,
    });
    expect(problemsWith({ title: one.repeat(61), note: one.repeat(501) })).toEqual({
      title: expect.stringContaining('60'),
      note: expect.stringContaining('500'),
    });
  },
);

test('a spot needs a title', async () => {
  const { spots } = (await createProWalker()).features;
  await expect(spots.pin({ ...BENCH, title: ' \n' }, null)).rejects.toThrow('title');
  expect(await spots.count()).toBe(0);
});

test('a spot keeps its photo when the original and the walk are gone, and in a backup', async () => {
  const walker = await createProWalker();
  const { spots, files, walks } = walker.features;
  const walk = await walker.importWalk();
  const id = await spots.pin({ ...BENCH, photoUri: await photo(walker, 1, 2, 255) }, walk.id);
  await files.clear('cache');
  await walks.delete(walk.id);
  expect(await photoOf(walker, id)).toEqual([1, 2, 255]);

  const copy = await restoredCopy(walker);
  expect(await copy.features.spots.get(id)).toMatchObject({
    ...HOME,
    title: BENCH.title.trim(),
    note: null,
  });
  expect(await photoOf(copy, id)).toEqual([1, 2, 255]);
});

test('an edit keeps, replaces or removes the photo, and a failed one changes nothing', async () => {
  const walker = await createProWalker();
  const { spots, files } = walker.features;
  const id = await spots.pin({ ...BENCH, photoUri: await photo(walker, 1) }, null);
  const spot = (await spots.open(id))!;

  await spots.edit(spot, { ...BENCH, title: 'Oak', photoUri: spot.photoUri });
  walker.faults.beforeWrite = ({ what }) => {
    if (what.includes('INSERT INTO spots')) throw new Error('database or disk is full');
  };
  const replaced = { ...BENCH, photoUri: await photo(walker, 2) };
  await expect(spots.edit(spot, replaced)).rejects.toThrow('full');
  await walker.settle();
  expect((await spots.get(id))!.title).toBe('Oak');
  expect(await photoOf(walker, id)).toEqual([1]);

  walker.faults.beforeWrite = () => {};
  await spots.edit(spot, replaced);
  await walker.settle();
  expect(await photoOf(walker, id)).toEqual([2]);
  expect(await files.uriOf('kept', spot.photoRef!)).toBeNull();

  await spots.edit(spot, BENCH);
  expect(await photoOf(walker, id)).toBeNull();
});

test('an edit is saved although the photo was replaced, or the spot deleted, meanwhile', async () => {
  const walker = await createProWalker();
  const { spots } = walker.features;
  const id = await spots.pin({ ...BENCH, photoUri: await photo(walker, 1) }, null);
  const opened = (await spots.open(id))!;
  const typed = { ...BENCH, note: 'Mind the wasps', photoUri: opened.photoUri };

  await spots.edit(opened, { ...BENCH, photoUri: await photo(walker, 2) });
  await walker.settle();
  await spots.edit(opened, typed);
  expect(await photoOf(walker, id)).toEqual([2]);

  await spots.delete(id);
  await walker.settle();
  await spots.edit(opened, typed);
  expect(await spots.get(id)).toMatchObject({ note: typed.note, photoRef: null });
});

test('an unsaved draft and its photo outlive a kill, and leave nothing once dropped', async () => {
  const walker = await createProWalker();
  const photoUri = await photo(walker, 7);
  await walker.features.spots.drafts.keep(null, { ...BENCH, photoUri });
  await walker.features.files.clear('cache');
  await walker.relaunch();

  const { spots, files } = walker.features;
  const kept = (await spots.drafts.read(null))!;
  await spots.drafts.keep(null, { ...kept, note: 'More' });
  const id = await spots.pin(kept, null);
  await spots.drafts.keep(null, null);
  expect(await spots.get(id)).toMatchObject({ title: BENCH.title.trim() });
  expect(await photoOf(walker, id)).toEqual([7]);
  expect(await spots.drafts.read(null)).toBeNull();
  await expect(readWhole(files, kept.photoUri!)).rejects.toThrow();
});

test('after a lapse a spot can be read and deleted, but not made or changed', async () => {
  const walker = await createProWalker();
  const { spots } = walker.features;
  await spots.pin(BENCH, null);
  await setPlan(walker, 'lapsed');
  const [spot] = await spots.list();
  await expect(spots.pin(BENCH, null)).rejects.toThrow('Pro');
  await expect(spots.edit(spot, BENCH)).rejects.toThrow('Pro');
  await spots.delete(spot.id);
  expect(await spots.list()).toEqual([]);
});

test('a view across ±180° holds the spots on both sides', async () => {
  const { spots } = (await createProWalker()).features;
  for (const lon of [179.9, -179.9, 0]) await spots.pin({ ...BENCH, lat: -16.8, lon }, null);
  const found = await spots.within({ south: -17, north: -16, west: 179, east: -179 });
  expect(found.map((spot) => Math.abs(spot.lon))).toEqual([179.9, 179.9]);
});

test('a spot, its new photo and its deletion each reach another phone', async () => {
  const cloud = memoryCloud();
  const [one, other] = [await createProWalker({ cloud }), await createProWalker({ cloud })];
  const id = await one.features.spots.pin({ ...BENCH, photoUri: await photo(one, 1) }, null);
  await turnOnAndSync(one, other);
  const spot = (await other.features.spots.open(id))!;
  await other.features.spots.edit(spot, { ...BENCH, photoUri: await photo(other, 2) });
  await turnOnAndSync(other, one);
  expect(await photoOf(one, id)).toEqual([2]);

  await one.features.spots.delete(id);
  await turnOnAndSync(one, other);
  expect(await other.features.spots.count()).toBe(0);
});
