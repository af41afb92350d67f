import { getGreatCircleBearing } from 'geolib';
import type { IncomingWalk, Walk } from '../../../src/features/walks/walk';
import type { LatLon } from '../../../src/geo/coordinates';
import { greatCircleM } from '../../../src/geo/sphere';
import type { LocationAccess } from '../../../src/services/location';
import { DAY_MS } from '../../../src/time/localDate';
import { fixesAlong, recordedRoute, straightRoute, type Pace, type Path } from './paths';
import { createNodePhone, type PhoneOptions } from './phone';

const STANDING_FIX_MS = 10_000;

export interface WalkerOptions extends PhoneOptions {
  locationAccess?: LocationAccess;
}

export type Walker = Awaited<ReturnType<typeof createWalker>>;

/** A simulated phone, and a person who carries it. */
export async function createWalker({ locationAccess = 'granted', ...options }: WalkerOptions = {}) {
  const phone = createNodePhone(options);
  const { world, clock } = phone;
  let imports = 0;
  phone.standIns.location.permission.set(locationAccess);
  await phone.settle();

  async function moveTo({ lat, lon }: LatLon, onFoot: boolean) {
    const from = world.body.get();
    const strideM = onFoot ? greatCircleM(from, { lat, lon }) : 0;
    const headingDeg = strideM > 0 ? getGreatCircleBearing(from, { lat, lon }) : from.headingDeg;
    world.body.set({ lat, lon, t: clock.now(), headingDeg, strideM });
    await phone.settle();
  }

  const placeAt = (point: LatLon) => moveTo(point, false);

  /** Carries the phone along a path, and touches no button. */
  async function follow(path: Path, pace: Pace = {}) {
    for (const [index, fix] of fixesAlong(path, { ...pace, startedAt: clock.now() }).entries()) {
      await phone.wait(fix.t - clock.now());
      await moveTo(fix, index > 0);
    }
  }

  async function settled(walk: Walk) {
    await phone.settle();
    return (await phone.features.walks.get(walk.id)) ?? walk;
  }

  return Object.assign(phone, {
    placeAt,
    follow,
    /** Stands still with fixes arriving. `wait` lets time pass without any. */
    async stand(ms: number) {
      for (let left = ms; left > 0; left -= STANDING_FIX_MS) {
        await phone.wait(Math.min(left, STANDING_FIX_MS));
        await placeAt(world.body.get());
      }
    },
    /** Start, follow the path, Finish. */
    async walk(path: Path = straightRoute(), pace?: Pace) {
      await placeAt(path[0] ?? world.body.get());
      await phone.features.recorder.start();
      await follow(path, pace);
      return settled(await phone.features.recorder.finish());
    },
    /** Stores a walk without recording it. Unless told when, each is a day before the last. */
    async importWalk(
      path: Path = straightRoute(),
      {
        startedAt = clock.now() - ++imports * DAY_MS,
        ...fields
      }: Partial<IncomingWalk> & { startedAt?: number } = {},
    ) {
      const result = await phone.features.walks.add({
        id: phone.features.system.randomUuid(),
        source: 'imported',
        route: recordedRoute(path, { startedAt }),
        ...fields,
      });
      if ('refused' in result) throw new Error(`The walk was refused: ${result.refused}.`);
      return settled(result.added);
    },
  });
}
