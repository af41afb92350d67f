import type { BundledData } from './bundledData';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { CloudStore } from './cloudStore';
import type { Compass } from './compass';
import type { EntitlementService } from './entitlementService';
import type { FileInbox } from './fileInbox';
import type { Files } from './files';
import type { HealthStore } from './healthStore';
import type { KeyValueStore } from './keyValueStore';
import type { LiveActivity } from './liveActivity';
import type { LocationSource } from './location';
import type { Mailer } from './mailer';
import type { Notifier } from './notifier';
import type { Pedometer } from './pedometer';
import type { PhotoLibrary } from './photoLibrary';
import type { ShareSheet } from './shareSheet';
import type { DatabaseFile } from './sql';
import type { Clock, Haptics, Lifecycle, Network, System } from './system';
import type { TileSource } from './tileSource';
import type { Typesetter } from './typesetter';
import type { VideoEncoder } from './videoEncoder';
import type { WatchLink } from './watchLink';
import type { WeatherProvider } from './weatherProvider';

/** Every edge at which the app touches a device or an outside service. The entry hands them in. */
export interface Services {
  databaseFile: DatabaseFile;
  settingsStore: KeyValueStore;
  cellStore: KeyValueStore;
  files: Files;
  bundledData: BundledData;

  clock: Clock;
  lifecycle: Lifecycle;
  network: Network;
  system: System;
  haptics: Haptics;

  location: LocationSource;
  notifier: Notifier;
  compass: Compass;
  pedometer: Pedometer;
  photoLibrary: PhotoLibrary;
  camera: Camera;
  shareSheet: ShareSheet;
  fileInbox: FileInbox;
  mailer: Mailer;
  clipboard: Clipboard;
  tileSource: TileSource;

  // Only Apple's devices have these.
  healthStore?: HealthStore;
  cloudStore?: CloudStore;
  watchLink?: WatchLink;
  liveActivity?: LiveActivity;
  videoEncoder?: VideoEncoder;

  /** For a Skia that can't reach the system's fonts, as in a browser. */
  fallbackTypesetter?: Typesetter;

  // The release entry has neither.
  weatherProvider?: WeatherProvider;
  entitlements?: EntitlementService;
}
