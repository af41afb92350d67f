import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createWalker } from '../dev/stand-ins/node/walker';
import { NewerDatabase } from '../src/db/database';
import { uncover } from '../src/geo/uncover';
import { writeWhole } from '../src/services/files';
import { DAY_MS } from '../src/time/localDate';
import {
  createTestWalker,
  fixesAlong,
  recordedRoute,
  START_AT,
  straightRoute,
} from './support/createTestWalker';

const street = (bearingDeg) => straightRoute({ lengthM: 120, bearingDeg });
const FIXES = fixesAlong(street(90), { stepM: 30 });
const past = (id, daysAgo, bearingDeg) => ({
  id,
  source: 'imported',
  title: id,
  route: recordedRoute(street(bearingDeg), { startedAt: START_AT - daysAgo * DAY_MS, stepM: 30 }),
});

/** Each step can be taken again after a failure, as a user would. */
const stepsOf = (walker, backupFile) => [
  () => walker.features.recorder.start({ id: 'recorded', at: START_AT }),
  ...FIXES.map((fix) => async () => {
    walker.clock.advance(fix.t - walker.clock.now());
    await walker.standIns.location.deliver([fix]);
  }),
  async () => walker.features.recorder.active.get() && walker.features.recorder.finish(),
  () => walker.features.walks.add(past('imported', 9, 90)),
  () => walker.features.walks.delete('imported'),
  async () => {
    const end = await walker.features.backup.restore(backupFile);
    if (end.status !== 'done') throw end.error;
  },
];

async function expectConsistent({ features: { walks, fog, db } }) {
  const stored = await walks.list();
  const tracks = await Promise.all(stored.map(({ id }) => walks.track(id)));
  expect(stored.map(({ distanceM }) => distanceM)).toEqual(
    tracks.map(({ distanceM }) => distanceM),
  );
  expect(new Map(fog.cleared())).toEqual(new Map(uncover(tracks.flatMap(({ lines }) => lines))));
  const listed = await db.all(`SELECT id FROM ledger WHERE kind = 'walk' AND life % 2 = 0`);
  expect(listed.map(({ id }) => id).sort()).toEqual(stored.map(({ id }) => id).sort());
}

test.each(['fails', 'kills the app'])(
  'whichever write %s in record, finish, import, delete and restore, nothing is lost',
  async (fault) => {
    // Background work reports the failures that this test causes.
    const warnings = vi.spyOn(console, 'warn').mockImplementation(() => {});
    onTestFinished(() => warnings.mockRestore());
    const source = await createTestWalker();
    await source.features.walks.add(past('restored', 5, 0));
    const backupFile = await source.features.files.open(
      (await source.features.backup.create()).result.file.uri,
    );

    async function run(faultAt) {
      const walker = await createWalker({ inMemory: true });
      let writes = 0;
      walker.faults.beforeWrite = () => {
        if (writes++ !== faultAt) return;
        if (fault === 'fails') throw new Error('database or disk is full');
        walker.kill();
      };
      try {
        for (const step of stepsOf(walker, backupFile)) {
          const succeeded = await walker.untilKilled(
            step().then(
              () => true,
              () => false,
            ),
          );
          await walker.settle();
          if (!walker.isAlive())
            await walker.relaunch({ background: walker.standIns.location.updating.get() });
          if (succeeded) continue;
          await expectConsistent(walker);
          // Opening the app after a kill, before any fix has come, would rightly pause the walk.
          if (fault === 'fails' || !walker.features.recorder.active.get()) await walker.reopen();
          await step();
        }
        await expectConsistent(walker);
        delete walker.faults.beforeWrite;
        await walker.relaunch();
        await expectConsistent(walker);
        const { walks, recorder } = walker.features;
        expect(recorder.active.get()).toBeNull();
        expect((await walks.route('recorded'))[0].fixes).toHaveLength(FIXES.length);
        return { writes, walks: await walks.list() };
      } catch (cause) {
        throw new Error(`Write ${faultAt} did harm.`, { cause });
      } finally {
        walker.dispose();
      }
    }

    const faultless = await run(-1);
    expect(faultless.walks.map(({ id }) => id)).toEqual(['recorded', 'restored']);
    expect(faultless.writes).toBeGreaterThan(40);
    for (let write = 0; write < faultless.writes; write++)
      expect((await run(write)).walks).toEqual(faultless.walks);
  },
);

test('Delete all data that is killed once the tables are empty ends at the next launch', async () => {
  for (let killAt = 1, killed = true; killed; killAt++) {
    const walker = await createTestWalker();
    await walker.importWalk(street(0), { title: 'A private title' });
    await walker.features.settings.prefer('maxHr', 170);
    const photo = await writeWhole(walker.features.files, 'kept', 'spot.jpg', Uint8Array.of(1));
    let writes = 0;
    walker.faults.beforeWrite = ({ what }) => {
      if ((writes > 0 || what === 'COMMIT') && writes++ === killAt) walker.kill();
    };
    await walker.untilKilled(walker.features.eraser.eraseAll());
    killed = !walker.isAlive();
    delete walker.faults.beforeWrite;
    await walker.relaunch();

    expect(existsSync(new URL(photo))).toBe(false);
    expect(walker.features.settings.get().maxHr).toBe(190);
    expect(walker.features.fog.cleared().size).toBe(0);
    walker.kill();
    expect(readFileSync(walker.databasePath).includes('A private title')).toBe(false);
  }
});

describe('a database that won’t open', () => {
  test.each([
    ['is damaged', Error, (bytes) => bytes.fill(7, 0, 4096)],
    // SQLite keeps `user_version` at byte 60.
    ['is from a newer app', NewerDatabase, (bytes) => bytes.writeUInt32BE(999, 60)],
    ['won’t migrate', Error, (bytes) => bytes.writeUInt32BE(0, 60)],
  ])('because it %s is left as it is, and can be exported', async (_why, failure, spoil) => {
    const warnings = vi.spyOn(console, 'warn').mockImplementation(() => {});
    onTestFinished(() => warnings.mockRestore());
    const walker = await createTestWalker();
    await walker.importWalk();
    await walker.features.sync.setEnabled(true);
    await walker.settle();
    walker.kill();
    const bytes = readFileSync(walker.databasePath);
    spoil(bytes);
    writeFileSync(walker.databasePath, bytes);

    const elsewhere = [];
    walker.faults.beforeWrite = ({ to, what }) =>
      to !== 'database' && what !== 'entitlement' && elsewhere.push(what);
    await walker.relaunch();
    await walker.reopen();
    await expect(walker.features.db.ready).rejects.toThrow(failure);
    expect(elsewhere).toEqual([]);
    await walker.features.backup.exportDatabase();
    const [shared] = walker.standIns.outbox.items.get()[0].files;
    walker.kill();
    expect(readFileSync(new URL(shared.uri)).equals(bytes)).toBe(true);
  });
});
