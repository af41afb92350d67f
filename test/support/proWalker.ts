import { packPlaces } from '../../scripts/places/packPlaces';
import { nodeBundledData } from '../../dev/stand-ins/node/bundledData';
import type { WalkerOptions } from '../../dev/stand-ins/node/walker';
import type { Plan } from '../../dev/stand-ins/entitlements';
import type { Place } from '../../src/features/discoveries/place';
import { fileOf } from '../../src/services/files';
import { createTestWalker, type TestWalker } from './createTestWalker';

export async function setPlan(walker: TestWalker, plan: Plan) {
  walker.standIns.entitlements.setPlan(plan);
  await walker.reopen();
}

export async function createProWalker(options?: WalkerOptions) {
  const walker = await createTestWalker(options);
  await setPlan(walker, 'pro');
  return walker;
}

/** Bundles these places, as they are at each launch, beside the real towns. */
export const bundling = (places: Place[]) => () => {
  const bytes = packPlaces(places, []);
  const open = async (name: 'towns' | 'places') =>
    name === 'towns' ? nodeBundledData().open(name) : fileOf(name, bytes);
  return { bundledData: { open } };
};

/** A new phone, with no subscription, on which the walker's backup has been restored. */
export async function restoredCopy(walker: TestWalker) {
  const backup: any = await walker.features.backup.create();
  const copy = await createTestWalker({ now: walker.clock.now() });
  await copy.features.backup.restore(await walker.features.files.open(backup.result.file.uri));
  await copy.settle();
  return copy;
}
