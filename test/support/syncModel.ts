import assert from 'node:assert/strict';
import { memoryCloud } from '../../dev/stand-ins/node/memoryCloud';
import { HOME, recordedRoute, START_AT, straightRoute } from '../../dev/stand-ins/node/paths';
import { createWalker, type Walker } from '../../dev/stand-ins/node/walker';
import { seededRandom } from '../../dev/stand-ins/seededRandom';
import { shifted } from '../../dev/stand-ins/town/paths';
import { uncover } from '../../src/geo/uncover';
import { fileOf, readWhole } from '../../src/services/files';
import { DAY_MS } from '../../src/time/localDate';
import { checkPromises, type Deed } from './syncPromises';

const STEPS = 30;
const WORKOUTS = 3;

/** A phone's own copy of the cloud, which follows the real one late, out of order and badly. */
function laggingCloud(real: Map<string, Uint8Array>, everWritten: Map<string, Uint8Array>) {
  const local = memoryCloud();
  const traffic = { calls: 0 };
  return {
    traffic,
    list: local.list,
    read: (path: string) => (traffic.calls++, local.read(path)),
    async write(path: string, bytes: Uint8Array) {
      traffic.calls++;
      for (const files of [local.files, real, everWritten]) files.set(path, bytes);
    },
    async remove(path: string) {
      traffic.calls++;
      for (const files of [local.files, real]) files.delete(path);
    },
    catchUp(random = () => 0) {
      for (const [path, bytes] of everWritten) {
        const luck = random();
        if (luck < 0.7 && !real.has(path)) local.files.delete(path);
        else if (luck < 0.75) local.files.set(path, bytes);
        else if (luck < 0.85) local.files.set(path, bytes.slice(0, bytes.length * random()));
      }
    },
  };
}

const sorted = (masks: ReadonlyMap<number, Int32Array>) => [...masks].sort(([a], [b]) => a - b);

/** Three phones do 30 random things, then the network heals. Throws if a promise was broken. */
export async function runSchedule(seed: number) {
  const random = seededRandom(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  const real = new Map<string, Uint8Array>();
  const everWritten = new Map<string, Uint8Array>();
  const clouds = [0, 1, 2].map(() => laggingCloud(real, everWritten));
  const deeds: Deed[] = [];
  const phones: Walker[] = [];
  let names = 0;
  let saved: { bytes: Uint8Array; ids: string[] } | undefined;

  const street = (index: number, lengthM = 120) =>
    straightRoute({ lengthM, from: shifted(HOME, index * 70, 0) });

  /** A deed that a kill cuts short is logged but never `done`: it may or may not have happened. */
  async function attempt(deed: Omit<Deed, 'done'>, work: () => Promise<unknown>) {
    const logged = { ...deed, done: false };
    deeds.push(logged);
    logged.done = (await work()) !== false;
  }

  async function someWalk(phone: number) {
    const walks = await phones[phone].features.walks.list();
    return walks[below(walks.length)];
  }

  async function sync(phone: number) {
    const { sync, walks } = phones[phone].features;
    const held = (await walks.list()).map(({ id }) => id);
    await sync.now();
    const outcome = sync.outcome.get();
    if (outcome && 'failed' in outcome) throw outcome.failed;
    if (outcome && 'backlog' in outcome)
      for (const id of held) deeds.push({ phone, did: 'upload', id, done: true });
    else if (outcome?.paused === 'erased-elsewhere') {
      if (random() < 0.3) await attempt({ phone, did: 'keep' }, sync.rejoin);
      else await attempt({ phone, did: 'follow erasure' }, sync.followErasure);
    }
  }

  const actions: [weight: number, act: (phone: number) => Promise<unknown>][] = [
    [36, (phone) => (clouds[phone].catchUp(random), sync(phone))],
    [
      10,
      async (phone) => {
        const { recorder } = phones[phone].features;
        await recorder.start({ id: `walk-${names++}` });
        await phones[phone].follow(street(below(6)), { stepM: 60 });
        await attempt({ phone, did: 'record', id: recorder.active.get()!.id }, recorder.finish);
      },
    ],
    [
      14,
      async (phone) => {
        const { walks } = phones[phone].features;
        const index = below(WORKOUTS);
        // The same outing, from Health or from either of two files. One of them is a little longer.
        const copy = below(3);
        const route = recordedRoute(street(index, copy === 2 ? 130 : 120), {
          startedAt: START_AT - (100 + index) * DAY_MS + copy * 1000,
          stepM: 60,
        });
        const id = `workout-${index}/${copy}`;
        const walk = { id, source: 'imported' as const, route, steps: 170 };
        const revive = (await walks.refusal(walk)) === 'deleted' && random() < 0.6;
        await attempt(
          { phone, did: revive ? 'revive' : 'import', id: walk.id },
          async () => 'added' in (await walks.add(walk, { revive })),
        );
      },
    ],
    [
      13,
      async (phone) => {
        const walk = await someWalk(phone);
        if (!walk) return;
        const title = `Title ${names++}`;
        await attempt({ phone, did: 'rename', id: walk.id, replaced: walk.title }, () =>
          phones[phone].features.walks.rename(walk.id, title),
        );
      },
    ],
    [
      6,
      async (phone) => {
        const walk = await someWalk(phone);
        if (!walk) return;
        const cut = { startedAt: walk.startedAt, endedAt: walk.startedAt + 1 + below(40_000) };
        await attempt({ phone, did: 'trim', id: walk.id }, () =>
          phones[phone].features.walks.setCuts(walk.id, [cut]),
        );
      },
    ],
    [
      9,
      async (phone) => {
        const walk = await someWalk(phone);
        if (walk)
          await attempt({ phone, did: 'delete', id: walk.id }, () =>
            phones[phone].features.walks.delete(walk.id),
          );
      },
    ],
    [
      4,
      async (phone) => {
        const { backup, files, walks } = phones[phone].features;
        const ids = (await walks.list()).map(({ id }) => id);
        if (saved?.ids.length) {
          for (const id of saved.ids) deeds.push({ phone, did: 'restore', id, done: false });
          assert.equal((await backup.restore(fileOf('backup', saved.bytes))).status, 'done');
          for (const id of saved.ids) deeds.push({ phone, did: 'restore', id, done: true });
        } else {
          const { result }: any = await backup.create();
          saved = { ids, bytes: await readWhole(files, result.file.uri) };
        }
      },
    ],
    [1, (phone) => attempt({ phone, did: 'erase here' }, phones[phone].features.eraser.eraseAll)],
    [
      2,
      (phone) =>
        attempt({ phone, did: 'erase everywhere' }, phones[phone].features.sync.eraseEverywhere),
    ],
    [3, (phone) => phones[phone].features.sync.setEnabled(true)],
    [6, async (phone) => phones[phone].world.online.set(random() < 0.5)],
  ];
  const deck = actions.flatMap(([weight, act]) => Array(weight).fill(act));

  async function step() {
    const index = below(phones.length);
    const phone = phones[index];
    let writesLeft = random() < 0.25 ? below(1 + below(60)) : Infinity;
    phone.faults.beforeWrite = () => writesLeft-- === 0 && phone.kill();
    await phone.untilKilled(deck[below(deck.length)](index));
    await phone.wait(below(2000));
    delete phone.faults.beforeWrite;
    if (!phone.isAlive()) await phone.relaunch();
  }

  /** Until a whole round moves no file, which also shows that an idle sync is idle. */
  async function heal() {
    for (const phone of phones) {
      phone.world.online.set(true);
      await phone.features.sync.setEnabled(true);
      await phone.settle();
    }
    const activity = () =>
      clouds.reduce((sum, { traffic }) => sum + traffic.calls, 0) +
      deeds.filter(({ did }) => did !== 'upload').length;
    for (let round = 0, before = -1; before !== activity(); round++) {
      assert(round < 12, 'The phones never come to rest.');
      before = activity();
      for (const [index, phone] of phones.entries()) {
        clouds[index].catchUp();
        await sync(index);
        await phone.settle();
      }
    }
  }

  try {
    for (const cloud of clouds) {
      const now = START_AT + Math.round((random() - 0.5) * 6 * DAY_MS);
      const phone = await createWalker({ cloud, now, inMemory: true });
      phones.push(phone);
      await phone.features.sync.setEnabled(true);
      await phone.settle();
    }
    for (let count = 0; count < STEPS; count++) await step();
    await heal();

    const { walks } = phones[0].features;
    const final = await walks.list();
    const tracks = await Promise.all(final.map(({ id }) => walks.track(id)));
    const fog = sorted(uncover(tracks.flatMap(({ lines }) => lines)));
    for (const { features } of phones) {
      assert.deepEqual(await features.walks.list(), final);
      assert.deepEqual(sorted(features.fog.cleared()), fog);
    }
    checkPromises(deeds, final);
  } catch (cause) {
    throw new Error(`Schedule ${seed} failed.`, { cause });
  } finally {
    for (const phone of phones) phone.dispose();
  }
}
