import { createSignal } from '../../src/live/signal';
import type { SharedFile } from '../../src/services/shareSheet';
import { cameraStandIn } from './camera';
import { clipboardStandIn } from './clipboard';
import { compassStandIn } from './compass';
import { entitlementsStandIn } from './entitlements';
import { fileInboxStandIn } from './fileInbox';
import { healthStoreStandIn } from './healthStore';
import { liveActivityStandIn } from './liveActivity';
import { locationStandIn } from './location';
import { mailerStandIn } from './mailer';
import { notifierStandIn } from './notifier';
import { pedometerStandIn } from './pedometer';
import { photoLibraryStandIn } from './photoLibrary';
import { watchLinkStandIn } from './watchLink';
import { weatherProviderStandIn } from './weatherProvider';
import { createOutbox } from './outbox';
import type { World } from './world';

export type StandIns = ReturnType<typeof createStandIns>;

/** The stand-ins that the browser and the tests share. Each is a service plus its controls. */
export function createStandIns(world: World) {
  const outbox = createOutbox();
  const felt = createSignal<'tap' | 'success'>();
  return {
    outbox,
    clock: world.clock,
    files: world.files,
    lifecycle: { foreground: world.foreground },
    network: { online: world.online },
    system: {
      description: 'Simulator',
      usesMiles: false,
      randomUuid: (): string => crypto.randomUUID(),
      openSettings: () => outbox.send({ kind: 'system-settings' }),
      openUrl: (url: string) => outbox.send({ kind: 'link', url }),
    },
    haptics: { felt, tap: () => felt.emit('tap'), success: () => felt.emit('success') },
    shareSheet: { share: (files: readonly SharedFile[]) => outbox.send({ kind: 'share', files }) },
    mailer: mailerStandIn({ ...world, outbox }),
    photoLibrary: photoLibraryStandIn(world),
    camera: cameraStandIn(world),
    location: locationStandIn(world),
    notifier: notifierStandIn(world),
    compass: compassStandIn(world),
    pedometer: pedometerStandIn(world),
    healthStore: healthStoreStandIn(world),
    weatherProvider: weatherProviderStandIn(world),
    clipboard: clipboardStandIn(world),
    entitlements: entitlementsStandIn(world),
    watchLink: watchLinkStandIn(world),
    liveActivity: liveActivityStandIn(world),
    fileInbox: fileInboxStandIn(),
  };
}
