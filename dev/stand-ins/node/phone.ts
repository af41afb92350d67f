import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFeatures } from '../../../src/createFeatures';
import type { LatLon } from '../../../src/geo/coordinates';
import { createLive } from '../../../src/live/live';
import type { Services } from '../../../src/services/services';
import { cloudStoreStandIn, type CloudDisk } from '../cloudStore';
import { createStandIns, type StandIns } from '../standIns';
import type { Body, World } from '../world';
import { createAppProcess, type Write } from './appProcess';
import { nodeBundledData } from './bundledData';
import { IN_MEMORY, nodeDatabaseFile } from './databaseFile';
import { nodeFiles } from './files';
import { manualClock } from './manualClock';
import { memoryCloud } from './memoryCloud';
import { memoryStore } from './memoryStore';
import { HOME, START_AT } from './paths';
import { nodeTileSource } from './tileSource';

export interface PhoneOptions {
  now?: number;
  timeZone?: string;
  at?: LatLon;
  /** Phones that are handed the same one share an iCloud account. */
  cloud?: CloudDisk;
  /** Keeps the database off the disk, for tests that make thousands of phones. */
  inMemory?: boolean;
  /** Runs at each launch, before the app does. What it returns replaces those services. */
  services?: (standIns: StandIns, world: World) => Partial<Services> | void;
  /** Runs once before the first launch, to put stored data on the phone. */
  prepare?: (storage: {
    folder: string;
    databasePath: string;
    stores: Pick<Services, 'settingsStore' | 'cellStore'>;
  }) => void;
}

export type NodePhone = ReturnType<typeof createNodePhone>;

/** The whole app on stand-ins and a temporary folder. It has launched on return; `settle` it. */
export function createNodePhone(options: PhoneOptions = {}) {
  const { now = START_AT, timeZone = 'Europe/Berlin', at = HOME, cloud = memoryCloud() } = options;
  const folder = mkdtempSync(join(tmpdir(), 'walk-tracking-map-'));
  const databasePath = join(folder, 'walks.db');
  const database = nodeDatabaseFile(options.inMemory ? IN_MEMORY : databasePath);
  const clock = manualClock(now, timeZone);
  const stores = { settingsStore: memoryStore(), cellStore: memoryStore() };
  const world: World = {
    clock,
    files: nodeFiles(folder),
    memory: memoryStore(),
    body: createLive<Body>({ lat: at.lat, lon: at.lon, t: now, headingDeg: 0, strideM: 0 }),
    online: createLive(true),
    foreground: createLive(true),
  };
  /** `beforeWrite` may throw, as a full disk does, or kill the app. */
  const faults: { beforeWrite?: (write: Write) => void } = {};

  function launch() {
    const process = createAppProcess((write) => faults.beforeWrite?.(write));
    const seen: World = {
      clock: process.clock(clock),
      files: process.files(world.files),
      memory: process.store(world.memory, 'system'),
      body: process.live(world.body),
      online: process.live(world.online),
      foreground: process.live(world.foreground),
    };
    const standIns = {
      ...createStandIns(seen),
      cloudStore: cloudStoreStandIn(seen, process.cloud(cloud)),
      tileSource: nodeTileSource(seen),
    };
    const features = createFeatures({
      ...standIns,
      databaseFile: process.database(database),
      settingsStore: process.store(stores.settingsStore, 'app'),
      cellStore: process.store(stores.cellStore, 'app'),
      bundledData: nodeBundledData(),
      ...options.services?.(standIns, seen),
    });
    return { process, standIns, features };
  }

  options.prepare?.({ folder, databasePath, stores });
  let app = launch();

  function kill() {
    app.process.kill();
    database.interrupt();
    app.features.queryClient.clear();
    clock.cancelAll();
  }

  /** Waits until the app has nothing left to do at this moment, or has been killed. */
  async function settle() {
    const { features, process } = app;
    const started = Promise.allSettled([features.fog.ready, features.recorder.ready]);
    await process.untilKilled(started.then(features.background.settled));
  }

  return {
    /** Both are replaced by a relaunch. */
    get features() {
      return app.features;
    },
    get standIns() {
      return app.standIns;
    },
    world,
    clock,
    stores,
    faults,
    folder,
    databasePath,
    settle,
    kill,
    isAlive: () => app.process.isAlive(),
    /** For awaiting the app's work when a fault may kill it meanwhile. */
    untilKilled: <T>(work: Promise<T>) => app.process.untilKilled(work),
    /** Lets time pass, and the app finish what each of its timers starts. */
    async wait(ms: number) {
      const limit = clock.now() + ms;
      do await settle();
      while (clock.step(limit));
    },
    /** `background` is a launch by the system, `afterMs` the time for which the app was dead. */
    async relaunch({ background = false, afterMs = 0 } = {}) {
      kill();
      clock.advance(afterMs);
      world.foreground.set(!background);
      app = launch();
      await settle();
    },
    /** Leaves the app and comes back, as for a visit to the system's settings. */
    async reopen() {
      world.foreground.set(false);
      world.foreground.set(true);
      await settle();
    },
    dispose() {
      kill();
      database.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
