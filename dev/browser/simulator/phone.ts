import { createLive } from '../../../src/live/live';
import { createStandIns } from '../../stand-ins/standIns';
import { remembered } from '../../stand-ins/world';
import type { ModelName } from '../frame/models';
import { createClock } from './clock';
import { browserDatabaseFile } from './databaseFile';
import { browserFiles } from './files';
import { followOwnPosition } from './ownPosition';
import { keyValueStore } from './storage';
import { createWalker, STEP_MS } from './walker';

export type PhoneName = 'A' | 'B';
export type Phone = ReturnType<typeof createPhone>;

/** The simulated phone and the world around it, before the app is launched. */
export function createPhone() {
  const shared = keyValueStore('world');
  const chosen = remembered<PhoneName>(shared, 'phone', 'A');
  const name = chosen.get();
  const memory = keyValueStore(`${name}.system`);
  const cellStore = keyValueStore(`${name}.cells`);
  const files = browserFiles(name);
  const clock = createClock(shared);
  const walker = createWalker(clock, shared);
  const online = remembered(memory, 'online', true);
  const foreground = createLive(true);
  const world = { clock, files, memory, body: walker.body, online, foreground };

  setInterval(walker.idle, STEP_MS);
  addEventListener('pagehide', () => {
    clock.save();
    walker.save();
  });

  return {
    ...world,
    name,
    /** What both phones have in common, as `memory` is one phone's own. */
    shared,
    walker,
    ownPosition: followOwnPosition(walker),
    standIns: createStandIns(world),
    storage: {
      databaseFile: browserDatabaseFile(name, files),
      settingsStore: keyValueStore(`${name}.settings`),
      cellStore,
    },
    model: remembered<ModelName>(shared, 'model', 'regular'),
    /** Whether the page may ask OpenFreeMap for tiles. */
    onlineMap: remembered(shared, 'onlineMap', false),
    mapClick: createLive<'walk' | 'drive' | 'jump'>('walk'),

    /** Makes a change as if in another app: this one sees it on returning to the foreground. */
    whileAway(change: () => void) {
      const wasInFront = foreground.get();
      foreground.set(false);
      change();
      foreground.set(wasInFront);
    },
    switchTo(other: PhoneName) {
      // Two large cell sets could overflow localStorage, and the app rebuilds a missing one.
      cellStore.clearAll();
      chosen.set(other);
      relaunch();
    },
  };
}

export const relaunch = () => location.assign('/');

/** Erases both phones and the cloud, then sets the scenario up. */
export const enterScenario = (id: string) => location.assign(`/?scenario=${id}`);
