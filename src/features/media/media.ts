import type { Database, Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import { readMark, writeMark } from '../../db/marks';
import type { Background } from '../../live/background';
import type { Changes } from '../../live/changes';
import { createLive, type Live } from '../../live/live';
import type { Unsubscribe } from '../../live/signal';
import type { Camera } from '../../services/camera';
import {
  canSeePhotos,
  type LibraryChange,
  type PhotoAccess,
  type PhotoLibrary,
} from '../../services/photoLibrary';
import type { Clock, Lifecycle, System } from '../../services/system';
import { DAY_MS } from '../../time/localDate';
import type { Recorder } from '../recording/recorder';
import type { WalkStore } from '../walks/walkStore';
import { attachable, placeAssets } from './mediaItem';
import { createMediaStore } from './mediaStore';
import { createScanner } from './scanner';

const ACCESS_MARK = 'photoAccess';
/** Photos from a friend or a separate camera mostly arrive within this time. */
const LATE_PHOTOS_MS = 14 * DAY_MS;

interface Deps {
  db: Database;
  ledger: Ledger;
  changes: Changes;
  background: Background;
  clock: Clock;
  lifecycle: Lifecycle;
  system: System;
  photoLibrary: PhotoLibrary;
  camera: Camera;
  walks: WalkStore;
  recorder: Recorder;
}

export type Media = ReturnType<typeof createMedia>;

/**
 * Besides its store's topic, it emits 'library' when the photo library or access to it changes, and
 * 'active media' when a walk starts or ends.
 */
export function createMedia(deps: Deps) {
  const { db, changes, background, lifecycle, photoLibrary, walks, recorder } = deps;
  const access = createLive<PhotoAccess | null>(null);
  const onArrival = (tx: Transaction, walkId: string): Promise<void> => scanner.queue(tx, walkId);
  const store = createMediaStore({ ...deps, onArrival });
  const scanner = createScanner({ ...deps, access, store });
  let stopWatching: Unsubscribe | null = null;
  let activeId: string | undefined;

  async function follow(change: LibraryChange | null) {
    if (!change) await db.transaction((tx) => scanner.queueSince(tx, 0));
    if (change?.removedRefs.length) await store.hideAssets(change.removedRefs);
    if (change?.addedTimes.length) await scanner.queueWalksAt(change.addedTimes);
    changes.emit('library');
  }

  /** The library tells nothing of what changed while the app wasn't running. */
  async function catchUp(current: PhotoAccess) {
    const now = deps.clock.now();
    if (current === 'granted')
      await db.transaction((tx) => scanner.queueSince(tx, now - LATE_PHOTOS_MS));
    if (current !== 'limited') return;
    const picked = await photoLibrary.takenBetween({ startedAt: 0, endedAt: now });
    await scanner.queueWalksAt(picked.map(({ takenAt }) => takenAt));
  }

  async function adopt(current: PhotoAccess) {
    if (current !== access.get()) {
      access.set(current);
      stopWatching?.();
      stopWatching = canSeePhotos(current)
        ? photoLibrary.watch((change) => background.run(() => follow(change)))
        : null;
      changes.emit('library');
      if (current !== ((await readMark(db, ACCESS_MARK)) ?? 'undetermined'))
        await db.transaction(async (tx) => {
          await writeMark(tx, ACCESS_MARK, current);
          if (canSeePhotos(current)) await scanner.queueSince(tx, 0);
        });
      else await catchUp(current);
    }
    scanner.wake();
  }

  function readAccess() {
    if (lifecycle.foreground.get()) background.run(async () => adopt(await photoLibrary.access()));
  }

  readAccess();
  lifecycle.foreground.subscribe(readAccess);
  recorder.active.subscribe((walk) => {
    if (walk?.id === activeId) return;
    activeId = walk?.id;
    changes.emit('active media');
  });
  walks.onWrite(async (tx, { type, walk }) => {
    if (type !== 'deleted') return scanner.queue(tx, walk.id);
    await scanner.forget(tx, walk.id);
    await store.dropWalk(tx, walk.id);
  });

  return {
    /** Null until the system has answered. Read again on each return to the foreground. */
    access: access as Live<PhotoAccess | null>,

    /** Shows the system's prompt, or opens its settings where no prompt can be shown any more. */
    async requestAccess() {
      const current = await photoLibrary.access();
      if (current === 'denied' || current === 'limited') return deps.system.openSettings();
      await adopt(await photoLibrary.requestAccess());
    },

    /** Opens the camera and saves to the library, where the walk finds it. False if cancelled. */
    async capture() {
      const uri = await deps.camera.capture();
      if (uri === null) return false;
      await photoLibrary.save(uri);
      changes.emit('library');
      return true;
    },

    /** What the walk in progress has taken so far. Nothing is stored until it is finished. */
    async ofActiveWalk() {
      const walk = recorder.active.get();
      if (!walk || !canSeePhotos(access.get())) return [];
      const range = { startedAt: walk.startedAt, endedAt: deps.clock.now() };
      return placeAssets(
        walk.id,
        attachable(await photoLibrary.takenBetween(range), []),
        walk.lines,
      );
    },

    /** The library may have changed while the app was not running. */
    lookAgain: (walkId: string) => db.transaction((tx) => scanner.queue(tx, walkId)),

    /** Null for an asset that was deleted, which then leaves every strip and pin. */
    async urisOf(assetRef: string) {
      const uris = await photoLibrary.urisOf(assetRef);
      if (uris === null && canSeePhotos(await photoLibrary.access()))
        await store.hideAssets([assetRef]);
      return uris;
    },

    ofWalk: store.ofWalk,
    photosOn: store.photosOn,
    pinsIn: store.pinsIn,
    within: store.within,
  };
}
