import { HOME, nearbyPaths, strollPath } from '../../stand-ins/town/demoTown';
import { cutAt } from '../../stand-ins/town/paths';
import { movedTo } from '../../stand-ins/town/streetWalks';
import { addPastWalk, recordAlong } from '../simulator/outings';
import type { Simulator } from '../simulator/simulator';
import type { Scenario } from '../simulator/subject';
import { INSTANT } from '../simulator/walker';

export const PLACES = {
  Neubrandenburg: HOME,
  Berlin: { lat: 52.5163, lon: 13.3777 },
  Helsinki: { lat: 60.1695, lon: 24.9454 },
  'New York': { lat: 40.758, lon: -73.9855 },
  Tokyo: { lat: 35.6852, lon: 139.7528 },
  Sydney: { lat: -33.8587, lon: 151.214 },
  'Rural Kansas': { lat: 38.6, lon: -100.7 },
  'The date line, Fiji': { lat: -16.8, lon: 179.999 },
};

async function atOnce(simulator: Simulator, move: () => Promise<void>) {
  const { speed } = simulator.walker;
  const usual = speed.get();
  speed.set(INSTANT);
  await move();
  speed.set(usual);
}

async function addHistory(simulator: Simulator) {
  const [park, ramparts] = nearbyPaths();
  await addPastWalk(simulator, movedTo(park, PLACES.Helsinki), {
    daysAgo: 400,
    title: 'A day in Helsinki',
  });
  await addPastWalk(simulator, ramparts, { daysAgo: 40, title: 'Along the ramparts' });
  await addPastWalk(simulator, park, { daysAgo: 8, title: 'Down to the park' });
  await addPastWalk(simulator, strollPath(), { daysAgo: 1, title: 'Round the old town' });
}

export const walkingScenarios: Scenario[] = [
  {
    id: 'new-ground',
    check: 2,
    title: 'Cells and new ground',
    next: 'Press Walk 500 m on the Walker tab, then tap Finish in the app. The summary says “New ground!” and counts the new cells.',
  },
  {
    id: 'repeat',
    check: 3,
    title: 'No repeat credit',
    next: 'This route has been walked once. Press Repeat last route on the Walker tab, then tap Finish in the app. There are no new cells and no banner.',
    async after(simulator) {
      const path = cutAt(strollPath(), 500);
      await addPastWalk(simulator, path);
      await atOnce(simulator, () => simulator.walker.follow(path));
      simulator.walker.placeAt(HOME);
    },
  },
  {
    id: 'short-walk',
    check: 4,
    title: 'Short walk discarded',
    next: 'A walk has been recording for 30 seconds. Tap Finish, then Discard. Walks stays empty.',
    after: (simulator) => atOnce(simulator, () => recordAlong(simulator, cutAt(strollPath(), 42))),
  },
  {
    id: 'location-denied',
    check: 9,
    title: 'Location denied',
    next: 'The Map asks you to turn on location, and Start walk is disabled. Allow Location on the Phone tab to see both recover.',
    before: ({ standIns }) => standIns.location.permission.set('denied'),
  },
  {
    id: 'delete-all',
    check: 11,
    title: 'Delete everything',
    next: 'Four walks are stored. In Settings, tap Delete all data and confirm. The map is fogged again and Walks is empty.',
    after: addHistory,
  },
  {
    id: 'history',
    title: 'Four walks in two towns',
    next: 'Browse and filter Walks, or tap the town’s name on the Map to fly to Helsinki.',
    after: addHistory,
  },
];
