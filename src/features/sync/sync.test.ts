import { cpSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { memoryCloud } from '../../../dev/stand-ins/node/memoryCloud';
import { HOME, recordedRoute, straightRoute } from '../../../test/support/createTestWalker';
import { createProWalker } from '../../../test/support/proWalker';
import { sync, twoPhones, walksOn } from '../../../test/support/syncing';
import { writeWhole } from '../../services/files';
import { batchKey } from './cloudKeys';

test('a finished walk goes up by itself and arrives on return to the app; one in progress stays', async () => {
  const { a, b, files } = await twoPhones();
  await a.features.recorder.start();
  await a.follow(straightRoute());
  expect(files.size).toBe(0);

  await a.features.recorder.finish();
  await a.features.settings.prefer('units', 'mi');
  await a.wait(5000);
  await b.reopen();
  expect(await walksOn(b)).toHaveLength(1);
  expect(await walksOn(b)).toEqual(await walksOn(a));
  expect(b.features.settings.get().units).toBe('mi');
});

test('an idle sync reads nothing, and a rename sends only the title', async () => {
  const { a, b, reads, records } = await twoPhones();
  const { id } = await a.importWalk();
  await sync(a, b);
  const before = records().length;
  reads.length = 0;
  await sync(a, b);
  expect(reads).toEqual([]);

  await b.features.walks.rename(id, 'Lakeside');
  await sync(b, a);
  expect(records().slice(before)).toMatchObject([
    { kind: 'walk.title', body: { value: 'Lakeside' } },
  ]);
});

test('a slow clock can still overwrite a title, and a rename and a trim both stand', async () => {
  const { a, b } = await twoPhones();
  const { id, startedAt } = await a.importWalk();
  await a.features.walks.rename(id, 'First');
  await sync(a, b);
  const cuts = [{ startedAt, endedAt: startedAt + 60_000 }];
  await a.features.walks.setCuts(id, cuts);
  await b.features.walks.rename(id, 'Second');
  await sync(a, b, a);
  expect(await walksOn(a)).toMatchObject([{ title: 'Second', cuts }]);
  expect(await walksOn(b)).toEqual(await walksOn(a));
});

test('a deletion beats a later rename, and leaves nothing of the walk in iCloud', async () => {
  const { a, b, records } = await twoPhones();
  const kept = await a.importWalk();
  const { id } = await a.importWalk(undefined, { title: 'Secret' });
  await sync(a, b);
  await b.features.walks.delete(id);
  await a.features.walks.rename(id, 'Still secret');
  await sync(b, a, b);
  expect(await walksOn(a)).toEqual([kept]);
  expect(records().filter((record) => record.id === id)).toMatchObject([
    { kind: 'walk', body: null },
  ]);
});

test('a new phone that read Health first ends with the recordings, once each', async () => {
  const { a, b } = await twoPhones();
  const [first, second] = [await a.walk(), await a.walk()];
  await b.importWalk(undefined, { id: first.id, startedAt: first.startedAt });
  await b.importWalk(undefined, { id: 'another app’s workout', startedAt: second.startedAt });
  await sync(b, a, b, a);
  expect(await walksOn(b)).toEqual([second, first]);
  expect(await walksOn(a)).toEqual([second, first]);
});

describe('two imports of one outing', () => {
  const longer = straightRoute({ lengthM: 520 });

  test('count once, keep the heart rate that either had, and are deleted together', async () => {
    const { a, b, records } = await twoPhones();
    const { id, startedAt } = await a.importWalk();
    const samples = [0, 1, 2].map((i) => ({ t: startedAt + i * 5000, bpm: 120 }));
    await a.features.db.transaction((tx) => a.features.heartRate.save(tx, id, samples));
    const kept = await b.importWalk(longer, { startedAt });
    await sync(a, b, a);
    expect(await walksOn(b)).toEqual([kept]);
    expect(await walksOn(a)).toMatchObject([{ id: kept.id, avgHr: 120 }]);

    await b.features.walks.delete(kept.id);
    await sync(b, a);
    expect(await walksOn(a)).toEqual([]);
    expect(records().filter(({ body }) => body)).toEqual([]);
  });

  test('leave the other standing when one is taken back', async () => {
    const { a, b } = await twoPhones();
    const first = await a.importWalk(undefined, { title: 'From Health', steps: 700 });
    const { id } = await b.importWalk(longer, { startedAt: first.startedAt });
    await sync(a, b, a);
    await b.features.walks.delete(id, { alone: true });
    await sync(b, a);
    for (const phone of [a, b]) expect(await walksOn(phone)).toEqual([first]);
  });

  test('aren’t both lost when one replaced the other, and its deletion arrives last', async () => {
    const { a, b, files } = await twoPhones();
    const { id, startedAt } = await a.importWalk(longer);
    await sync(a, b);
    await a.features.walks.delete(id);
    await sync(a);
    const late = [...files];
    const replacement = await a.importWalk(undefined, { startedAt, title: 'Better' });
    await sync(a);
    for (const [path] of late) files.delete(path);
    await sync(b);
    for (const file of late) files.set(...file);
    await sync(b, a, b);
    for (const phone of [a, b]) expect(await walksOn(phone)).toEqual([replacement]);
  });
});

test('a phone set up from an old device backup brings nothing back, and syncs beside its twin', async () => {
  const { addPhone } = await twoPhones();
  const original = await addPhone({ inMemory: false });
  const [gone, kept] = [await original.importWalk(), await original.importWalk()];
  await sync(original);
  original.kill();
  const twin = await addPhone({
    inMemory: false,
    prepare: ({ databasePath }) => cpSync(original.databasePath, databasePath),
  });
  await original.relaunch();
  await original.features.walks.delete(gone.id);
  const added = await twin.walk();
  await sync(original, twin, original);
  for (const phone of [original, twin])
    expect(await walksOn(phone)).toMatchObject([{ id: added.id }, { id: kept.id }]);
});

test('heart rate stays out of iCloud, and a merge doesn’t erase it', async () => {
  const { a, b } = await twoPhones();
  const { id, startedAt } = await a.importWalk();
  const samples = [0, 1, 2].map((i) => ({ t: startedAt + i * 5000, bpm: 120 }));
  await a.features.db.transaction((tx) => a.features.heartRate.save(tx, id, samples));
  await sync(a, b);
  expect(await walksOn(b)).toMatchObject([{ avgHr: null }]);

  await b.features.walks.replaceRoute(
    id,
    recordedRoute(straightRoute({ lengthM: 700 }), { startedAt }),
  );
  await sync(b, a);
  expect(await walksOn(a)).toMatchObject([{ avgHr: 120, durationS: 500 }]);
});

describe('cloud files', () => {
  test.each([
    ['vanish', (files, path) => files.delete(path)],
    ['are cut short', (files, path) => files.set(path, files.get(path).slice(0, 99))],
  ])('that %s delete nothing, and are written again', async (_fault, damage) => {
    const { a, b, addPhone, files } = await twoPhones();
    const walk = await a.importWalk();
    await sync(a, b);
    for (const path of [...files.keys()]) damage(files, path);
    await sync(b);

    const fresh = await addPhone();
    expect(await walksOn(fresh)).toEqual([walk]);
    expect(fresh.features.sync.outcome.get().backlog.unread).toBe(0);
  });

  test('keep no route that was deleted while it was going up', async () => {
    const { a, records } = await twoPhones();
    await a.importWalk();
    const { id } = await a.importWalk();
    a.faults.beforeWrite = ({ to }) => to === 'cloud' && void a.features.walks.delete(id);
    await sync(a, a);
    expect(records().filter((record) => record.id === id)).toMatchObject([{ body: null }]);
  });

  test('keep no photo that was taken off its spot', async () => {
    const cloud = memoryCloud();
    const phone = await createProWalker({ cloud });
    const { spots, files } = phone.features;
    await phone.importWalk();
    const photoUri = await writeWhole(files, 'cache', 'a.jpg', Buffer.from('the photo'));
    const draft = { ...HOME, title: 'Bench', note: '', photoUri };
    const spot = await spots.get(await spots.pin(draft, null));
    await phone.features.sync.setEnabled(true);
    await sync(phone);
    const inCloud = () => Buffer.concat([...cloud.files.values()]).includes('the photo');
    expect(inCloud()).toBe(true);
    await spots.edit(spot, { ...draft, photoUri: null });
    await sync(phone);
    expect(inCloud()).toBe(false);
  });

  test('with a value that only a newer app knows are read again after an update', async () => {
    const { a, addPhone } = await twoPhones();
    let description = '1.0';
    const old = await addPhone({
      services: ({ system }) => ({ system: { ...system, description } }),
    });
    old.features.ledger.kinds.get('units').schema = z.literal('km');
    await a.features.settings.prefer('units', 'mi');
    await sync(a, old);
    expect(old.features.sync.outcome.get().backlog.newer).toBe(1);
    description = '1.1';
    await old.relaunch();
    expect(old.features.settings.get().units).toBe('mi');
  });

  test('stay few however many changes are made', async () => {
    const { a, b, files } = await twoPhones();
    for (let day = 0; day < 60; day++) {
      await a.importWalk(straightRoute({ lengthM: 60 }));
      await sync(a);
    }
    expect(files.size).toBeLessThan(25);
    await sync(b);
    expect(await walksOn(b)).toEqual(await walksOn(a));
  });

  test('from a newer app are left untouched, and are read after an update', async () => {
    const { a, b, files } = await twoPhones();
    const received = [];
    const kind = {
      name: 'future',
      schema: z.string(),
      read: async () => ({ value: 'hello' }),
      write: async (_tx, _id, body) => void received.push(body.value),
    };
    a.features.ledger.register(kind);
    await a.features.db.transaction((tx) => a.features.ledger.edited(tx, 'future', 'one'));
    const { id } = await a.importWalk();
    await sync(a);
    const laterFormat = Uint8Array.of(2, 7, 7, 7);
    files.set(`personal/${batchKey(0, 9, laterFormat)}`, laterFormat);
    const newer = [...files.keys()];

    await sync(b);
    await b.features.walks.delete(id);
    await sync(b, b);
    expect(b.features.sync.outcome.get().backlog.newer).toBe(2);
    expect([...files.keys()]).toEqual(expect.arrayContaining(newer));

    b.features.ledger.register(kind);
    await sync(b);
    expect(received).toEqual(['hello']);
  });
});
