import { expect, test } from 'vitest';
import { z } from 'zod';
import { memoryCloud } from '../../../dev/stand-ins/node/memoryCloud';
import { createTestWalker, HOME, straightRoute } from '../../../test/support/createTestWalker';
import { contentsOf, makeEveryKind } from '../../../test/support/everyKind';
import { createProWalker } from '../../../test/support/proWalker';
import { backUp } from '../../../test/support/syncing';
import { fileOf } from '../../services/files';
import { UnusableBackup } from './backupFile';

async function restore(walker, bytes) {
  const end = await walker.features.backup.restore(fileOf('a.walkbackup', bytes));
  await walker.settle();
  return end.result ?? end.error;
}

test('backup, Delete all data and restore give back every kind of record, and the fog', async () => {
  const walker = await createTestWalker();
  const { ledger, walks, eraser } = walker.features;
  await makeEveryKind(walker);
  const [contents, listed] = [await contentsOf(walker), await walks.list()];
  expect(new Set(contents.records.map(({ kind }) => kind))).toEqual(new Set(ledger.kinds.keys()));

  const bytes = await backUp(walker);
  await eraser.eraseAll();
  expect(await contentsOf(walker)).toEqual({ records: [], routeEnds: [], cells: {} });
  expect(await restore(walker, bytes)).toMatchObject({ walksAdded: 3, duplicates: 1 });
  await walker.wait(5000);
  expect(await contentsOf(walker)).toEqual(contents);
  expect(await walks.list()).toEqual(listed);
});

test('a restore undoes deletions on every phone, keeps later edits, and deletes nothing', async () => {
  const cloud = memoryCloud();
  const [walker, other] = [await createProWalker({ cloud }), await createTestWalker({ cloud })];
  const { walks, spots } = walker.features;
  async function sync() {
    for (const { features } of [walker, other])
      await features.sync.setEnabled(true).then(features.sync.now);
  }
  const deleted = await walker.importWalk(undefined, { title: 'Deleted since' });
  const renamed = await walker.importWalk(undefined, { title: 'Old title' });
  const spot = (title) => spots.pin({ ...HOME, title, note: '', photoUri: null }, null);
  const [bench, oak] = [await spot('Bench'), await spots.get(await spot('Oak'))];
  await spots.delete(oak.id);
  const bytes = await backUp(walker);

  await walks.delete(deleted.id);
  await spots.delete(bench);
  await spots.edit(oak, { ...oak, note: '', photoUri: null });
  await walks.rename(renamed.id, 'New title');
  await walker.importWalk(undefined, { title: 'Added since' });
  await sync();
  expect(await restore(walker, bytes)).toMatchObject({
    walksAdded: 0,
    walksRevived: 1,
    walksAlreadyHere: 1,
  });
  expect(await restore(walker, bytes)).toMatchObject({ walksRevived: 0, otherRecords: 0 });

  await sync();
  for (const { features } of [walker, other]) {
    const titles = (await features.walks.list()).map(({ title }) => title);
    expect(titles).toEqual(['Deleted since', 'New title', 'Added since']);
    expect(await features.spots.count()).toBe(2);
  }
});

test('what a new phone restores before its first sync survives earlier deletions, not later ones', async () => {
  const cloud = memoryCloud();
  const sync = ({ features }) => features.sync.setEnabled(true).then(features.sync.now);
  const old = await createProWalker({ cloud });
  const early = await old.importWalk(undefined, { title: 'Deleted by mistake' });
  const late = await old.importWalk();
  const spot = await old.features.spots.pin(
    { ...HOME, title: 'Oak', note: '', photoUri: null },
    null,
  );
  const bytes = await backUp(old);
  await old.features.walks.delete(early.id);
  await old.features.spots.delete(spot);

  const fresh = await createTestWalker({ cloud, now: old.clock.now() + 1000 });
  await restore(fresh, bytes);
  await old.wait(2000);
  await old.features.walks.delete(late.id);
  for (const phone of [old, fresh, old]) await sync(phone);
  for (const { features } of [old, fresh]) {
    expect(await features.walks.list()).toMatchObject([{ title: 'Deleted by mistake' }]);
    expect(await features.spots.count()).toBe(1);
  }
});

test('a restore after a re-import counts the outing once, and keeps the copy that was named', async () => {
  const walker = await createTestWalker();
  const { walks, eraser, heartRate, db } = walker.features;
  const { id, startedAt } = await walker.importWalk();
  const beats = [0, 1, 2].map((i) => ({ t: startedAt + i * 5000, bpm: 120 }));
  await db.transaction((tx) => heartRate.save(tx, id, beats));
  await walks.rename(id, 'Lakeside');
  const bytes = await backUp(walker);
  await eraser.eraseAll();
  await walker.importWalk(straightRoute({ lengthM: 520 }), { startedAt });

  expect(await restore(walker, bytes)).toMatchObject({ walksAdded: 1, duplicates: 1 });
  expect(await walks.list()).toMatchObject([{ id, title: 'Lakeside', avgHr: 120 }]);
});

test('a backup made while walks change is whole, and a cancelled restore can be run again', async () => {
  const [source, walker] = [await createTestWalker(), await createTestWalker()];
  const { walks, backup } = source.features;
  for (let day = 0; day < 25; day++)
    await source.importWalk(straightRoute({ lengthM: 60 }), { title: `Day ${day}` });
  const [deleted, renamed] = await walks.list();
  backup.creating.state.subscribe(({ done }) => {
    if (done === 20) void Promise.all([walks.delete(deleted.id), walks.rename(renamed.id, 'New')]);
  });
  const bytes = await backUp(source);

  const stop = walker.features.walks.events.subscribe(walker.features.backup.restoring.cancel);
  await restore(walker, bytes);
  expect(await walker.features.walks.list()).toHaveLength(1);
  stop();
  expect(await restore(walker, bytes)).toMatchObject({ walksAdded: 23, walksAlreadyHere: 1 });
  expect(await walker.features.walks.list()).toEqual(await walks.list());
});

test('a foreign, newer, truncated or damaged file says so and changes nothing', async () => {
  const [source, walker] = [await createTestWalker(), await createTestWalker()];
  await source.importWalk();
  const bytes = await backUp(source);
  const { ledger, db } = source.features;
  ledger.register({ name: 'future', schema: z.null(), read: async () => ({ value: null }) });
  await db.transaction((tx) => ledger.edited(tx, 'future', 'one'));
  const writes = [];
  walker.faults.beforeWrite = (write) => writes.push(write);

  for (const [file, words] of [
    [new TextEncoder().encode('<?xml version="1.0"?><gpx/>'), 'isn’t a backup'],
    [new Uint8Array(), 'isn’t a backup'],
    [bytes.with(10, 2), 'newer version'],
    [await backUp(source), 'newer version'],
    [bytes.slice(0, -1), 'incomplete'],
    [Uint8Array.of(...bytes, 0), 'damaged'],
  ])
    expect((await restore(walker, file)).message).toContain(words);

  for (let at = 0; at < bytes.length; at++) {
    expect(await restore(walker, bytes.with(at, bytes[at] ^ 1))).toBeInstanceOf(UnusableBackup);
    expect(await restore(walker, bytes.slice(0, at))).toBeInstanceOf(UnusableBackup);
  }
  expect(writes).toEqual([]);
});

test('a backup that fills the disk fails and leaves no half of a file', async () => {
  const walker = await createTestWalker();
  await walker.importWalk();
  const names = [];
  walker.faults.beforeWrite = ({ to, what }) => {
    if (to === 'files' && names.push(what) === 3) throw new Error('No space left on device');
  };
  expect((await walker.features.backup.create()).status).toBe('failed');
  expect(await walker.features.files.uriOf('cache', names[0])).toBeNull();
});
