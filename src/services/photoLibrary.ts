import type { LatLon } from '../geo/coordinates';
import type { TimeRange } from '../geo/route';
import type { Unsubscribe } from '../live/signal';
import type { Permission } from './system';

/** With `limited`, the app sees only what the user picked and what the app itself saved. */
export type PhotoAccess = Permission | 'limited';

export type MediaKind = 'photo' | 'video';

export interface LibraryAsset {
  /** Names the asset on this device only. */
  ref: string;
  kind: MediaKind;
  takenAt: number;
  position: LatLon | null;
  /** A screenshot or a screen recording. */
  ofScreen: boolean;
}

/** What an image view and a video player can load. */
export interface AssetUris {
  still: string;
  video: string | null;
}

export interface LibraryChange {
  /** When each new asset was taken. */
  addedTimes: readonly number[];
  removedRefs: readonly string[];
}

export const canSeePhotos = (access: PhotoAccess | null) =>
  access === 'granted' || access === 'limited';

export interface PhotoLibrary {
  access(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Oldest first, both ends included. */
  takenBetween(range: TimeRange): Promise<LibraryAsset[]>;
  /** Call it only with access, or iOS would prompt. Null is a change that the system can't list. */
  watch(listener: (change: LibraryChange | null) => void): Unsubscribe;
  /** Adds a file from the camera. */
  save(uri: string): Promise<void>;
  /** Null once the asset is gone. */
  urisOf(ref: string): Promise<AssetUris | null>;
  /** Writes a JPEG with no metadata to the cache, and gives its URI. */
  copyPhoto(ref: string, name: string, maxSide: number): Promise<string>;
  /** Writes an MP4 of the picture and sound alone to the cache. Android has no such call. */
  copyVideo?: (ref: string, name: string) => Promise<string>;
}
