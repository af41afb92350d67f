import { describe, expect, test } from 'vitest';
import { memoryCloud } from '../../../dev/stand-ins/node/memoryCloud';
import { createTestWalker } from '../../../test/support/createTestWalker';
import { pauseOf, sync, twoPhones, walksOn } from '../../../test/support/syncing';
import { decodeBatch } from './batch';

describe('sync pauses', () => {
  test.each([
    ['signed-out', (phone, on) => phone.standIns.cloudStore.signedInAs.set(on ? null : 'personal')],
    ['offline', (phone, on) => phone.world.online.set(!on)],
    ['storage-full', (phone, on) => phone.standIns.cloudStore.full.set(on)],
  ])('when %s, and goes on by itself', async (cause, set) => {
    const { a, b } = await twoPhones();
    set(a, true);
    const walk = await a.importWalk();
    await sync(a, b);
    expect(pauseOf(a)).toBe(cause);
    expect(await walksOn(b)).toEqual([]);

    set(a, false);
    await a.wait(5000);
    await sync(b);
    expect(pauseOf(a)).toBeUndefined();
    expect(await walksOn(b)).toMatchObject([{ id: walk.id }]);
  });

  test('when the account changes in the middle of a sync', async () => {
    const { a, b, files } = await twoPhones();
    await b.walk();
    await sync(b);
    await a.importWalk();
    a.features.walks.events.subscribe(() => a.standIns.cloudStore.signedInAs.set('other'));
    await a.wait(5000);
    expect(pauseOf(a)).toBe('other-account');
    expect([...files.keys()].filter((path) => path.startsWith('other'))).toEqual([]);
  });

  test('for another account, and sends it nothing until asked to', async () => {
    const { a, files } = await twoPhones();
    const inOther = () => [...files.keys()].filter((path) => path.startsWith('other'));
    await a.importWalk();
    await sync(a);
    a.standIns.cloudStore.signedInAs.set('other');
    await a.relaunch();
    await a.importWalk();
    await sync(a);
    expect(pauseOf(a)).toBe('other-account');
    expect(inOther()).toEqual([]);

    await a.features.sync.rejoin();
    await a.settle();
    expect(decodeBatch(files.get(inOther()[0])).filter(({ kind }) => kind === 'walk')).toHaveLength(
      2,
    );
  });
});

describe('Delete all data', () => {
  test('that leaves the iCloud copy turns sync off', async () => {
    const { a } = await twoPhones();
    const walk = await a.importWalk();
    await sync(a);
    await a.features.eraser.eraseAll();
    await a.relaunch();
    expect(await walksOn(a)).toEqual([]);

    await a.features.sync.setEnabled(true);
    await a.settle();
    expect(await walksOn(a)).toEqual([walk]);
  });

  test.each([
    ['before', 'DELETE FROM "walks"', 1],
    ['after', 'VACUUM', 0],
  ])(
    'everywhere, if killed %s it commits, is all or nothing and leaves sync on',
    async (_, write, left) => {
      const { a, records } = await twoPhones();
      await a.importWalk();
      await sync(a);
      a.faults.beforeWrite = ({ what }) => what.startsWith(write) && a.kill();
      await a.untilKilled(a.features.sync.eraseEverywhere());
      expect(a.isAlive()).toBe(false);

      delete a.faults.beforeWrite;
      await a.relaunch();
      expect(a.features.settings.get().syncEnabled).toBe(true);
      expect(await walksOn(a)).toHaveLength(left);
      expect(records().filter(({ kind }) => kind === 'walk')).toHaveLength(left);
    },
  );

  test.each([
    ['rejoin', 1],
    ['followErasure', 0],
  ])('reaches iCloud once online, and another phone stops and asks (%s)', async (answer, left) => {
    const { a, b, records } = await twoPhones();
    await a.importWalk();
    await sync(a, b);
    a.world.online.set(false);
    await a.features.sync.eraseEverywhere();
    await a.relaunch();
    a.world.online.set(true);
    await sync(a, b);
    expect(records()).toEqual([]);
    expect(pauseOf(b)).toBe('erased-elsewhere');
    expect(await walksOn(b)).toHaveLength(1);

    await b.features.sync[answer]();
    await sync(b, a);
    expect(pauseOf(b)).toBeUndefined();
    for (const phone of [a, b]) expect(await walksOn(phone)).toHaveLength(left);
  });
});

test('a download that never ends holds up neither recording nor turning sync off', async () => {
  const { a, files } = await twoPhones();
  await a.importWalk();
  await sync(a);
  const cloud = { ...memoryCloud(), read: () => new Promise(() => {}) };
  for (const file of files) cloud.files.set(...file);
  const { features } = await createTestWalker({ cloud });
  await features.sync.setEnabled(true);
  await expect.poll(() => features.sync.progress.get().total).toBe(1);

  await features.recorder.start();
  await features.recorder.finish();
  await features.sync.setEnabled(false);
  expect(features.sync.progress.get().status).toBe('cancelled');
});
