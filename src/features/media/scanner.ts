import type { Database, Transaction } from '../../db/database';
import type { Background } from '../../live/background';
import type { Live } from '../../live/live';
import { sleep } from '../../live/sleep';
import { canSeePhotos, type PhotoAccess, type PhotoLibrary } from '../../services/photoLibrary';
import type { Lifecycle } from '../../services/system';
import { MINUTE_MS } from '../../time/localDate';
import type { WalkStore } from '../walks/walkStore';
import { attachable, placeAssets, type MediaItem } from './mediaItem';
import type { MediaStore } from './mediaStore';

const BATCH = 100;
/** While an import keeps adding walks, they gather for this long and share one transaction. */
const GATHER_MS = 200;
/**
 * A walk that is finished while paused, or where the walker stopped, ends before Finish was pressed.
 * The photos taken on arriving still belong to it.
 */
const ARRIVAL_MS = 10 * MINUTE_MS;
const LAST_MOMENT = `max(endedAt, iif(source = 'app', min(createdAt, endedAt + ${ARRIVAL_MS}), 0))`;

interface Deps {
  db: Database;
  walks: WalkStore;
  photoLibrary: PhotoLibrary;
  lifecycle: Lifecycle;
  background: Background;
  access: Live<PhotoAccess | null>;
  store: MediaStore;
}

interface Scan {
  seq: number;
  walkId: string;
  startedAt: number;
  endedAt: number;
  hasRecords: number;
}

/** Compares walks with the photo library. Its queue is stored, so it outlasts a kill or a refusal. */
export function createScanner(deps: Deps) {
  const { db, walks, photoLibrary, lifecycle, background, access, store } = deps;
  let running: Promise<void> | null = null;
  let woken = false;

  const mayScan = () => canSeePhotos(access.get()) && lifecycle.foreground.get();

  async function find(scan: Scan): Promise<MediaItem[]> {
    const taken = await photoLibrary.takenBetween(scan);
    if (taken.length === 0) return [];
    const assets = attachable(taken, (await walks.get(scan.walkId))?.cuts ?? []);
    const needsRoute = assets.some(({ position }) => !position);
    if (!needsRoute) return placeAssets(scan.walkId, assets, []);
    const { lines } = await walks.track(scan.walkId);
    return placeAssets(scan.walkId, assets, lines, await store.recordsOf(scan.walkId));
  }

  async function scanBatch(failed: number[]) {
    const batch = await db.all<Scan>(
      `SELECT seq, walkId, startedAt, ${LAST_MOMENT} AS endedAt,
         EXISTS (SELECT 1 FROM media WHERE media.walkId = walks.id) AS hasRecords
       FROM mediaScans CROSS JOIN walks ON walks.id = walkId
       WHERE seq NOT IN (SELECT value FROM json_each(?)) ORDER BY seq DESC LIMIT ${BATCH}`,
      [JSON.stringify(failed)],
    );
    if (batch.length === 0) return 0;

    const results = new Map<number, { scan: Scan; found: MediaItem[] }>();
    for (const scan of batch) {
      try {
        results.set(scan.seq, { scan, found: await find(scan) });
      } catch (error) {
        // It stays queued for the next time, and holds up no other walk.
        failed.push(scan.seq);
        console.warn(error);
      }
    }
    await db.transaction(async (tx) => {
      // A walk that was deleted or changed meanwhile has lost this place in the queue.
      const current = await tx.all<{ seq: number }>(
        'DELETE FROM mediaScans WHERE seq IN (SELECT value FROM json_each(?)) RETURNING seq',
        [JSON.stringify([...results.keys()])],
      );
      for (const { seq } of current) {
        const { scan, found } = results.get(seq)!;
        if (found.length > 0 || scan.hasRecords) await store.attach(tx, scan.walkId, found);
      }
    });
    return batch.length;
  }

  async function drain() {
    const failed: number[] = [];
    while (mayScan()) {
      woken = false;
      const size = await scanBatch(failed);
      if (size === BATCH) continue;
      if (!woken) return;
      if (size > 0) await sleep(GATHER_MS);
    }
  }

  function wake() {
    woken = true;
    if (running || !mayScan()) return;
    const run = (running = drain().finally(() => {
      running = null;
      if (woken) wake();
    }));
    background.run(() => run);
  }

  return {
    wake,
    async queue(tx: Transaction, walkId: string) {
      await tx.run('REPLACE INTO mediaScans (walkId) VALUES (?)', [walkId]);
      tx.afterCommit(wake);
    },
    async forget(tx: Transaction, walkId: string) {
      await tx.run('DELETE FROM mediaScans WHERE walkId = ?', [walkId]);
    },
    async queueSince(tx: Transaction, since: number) {
      await tx.run(
        'REPLACE INTO mediaScans (walkId) SELECT id FROM walks WHERE startedAt >= ? ORDER BY startedAt',
        [since],
      );
      tx.afterCommit(wake);
    },
    async queueWalksAt(times: readonly number[]) {
      await db.run(
        `REPLACE INTO mediaScans (walkId) SELECT DISTINCT walks.id FROM json_each(?) CROSS JOIN walks
         ON startedAt BETWEEN value - ${ARRIVAL_MS} - (SELECT max(endedAt - startedAt) FROM walks) AND value
         AND ${LAST_MOMENT} >= value`,
        [JSON.stringify(times)],
      );
      wake();
    },
  };
}
