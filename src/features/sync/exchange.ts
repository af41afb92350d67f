import type { Work } from '../../live/job';
import type { CloudEntry, CloudStore } from '../../services/cloudStore';
import type { System } from '../../services/system';
import { BATCH_FORMAT, decodeBatch, encodeBatch, NewerFormat } from './batch';
import {
  forgetFile,
  knownFiles,
  noteFile,
  resendRetiring,
  retireFile,
  rewritableFiles,
  spentFiles,
} from './cloudFiles';
import { batchKey, eraOf, isWhole, parseBatchKey } from './cloudKeys';
import { createMerge, understood, type MergeDeps } from './merge';
import { BATCH_BYTES, readBatches, type Outgoing } from './outgoing';

/** Each change makes a small file. This many are joined, so that ten years stay a short list. */
const MAX_SMALL_FILES = 40;
const SMALL_BYTES = BATCH_BYTES / 4;
/** Each read waits for a download, so a new phone asks for several at a time. */
const READ_AHEAD = 8;
/** In place of what the app knew, while a file is being merged. It is read again after a kill. */
const UNFINISHED = '';

export type Cloud = Pick<CloudStore, 'list' | 'read' | 'write' | 'remove'>;

/** How many cloud files keep this device from being up to date, by reason. */
export interface Backlog {
  unread: number;
  newer: number;
  uploading: number;
  noRoom: number;
}

interface Visit {
  cloud: Cloud;
  era: number;
  listing: readonly CloudEntry[];
  work: Work;
}

function batchesIn(listing: readonly CloudEntry[], era: number) {
  return listing
    .flatMap(({ key, size, upload }) => {
      const named = eraOf(key) === era && parseBatchKey(key);
      return named ? [{ key, upload, ...named, looksWhole: size === named.size }] : [];
    })
    .sort((a, b) => (a.key < b.key ? -1 : 1));
}

/** Merges what is new in the cloud, sends what is new here, and removes files that are spent. */
export async function exchange(
  deps: MergeDeps & { system: System },
  { cloud, era, listing, work }: Visit,
): Promise<Backlog> {
  const { db, ledger, system } = deps;
  const merge = createMerge(deps, work);
  // The app's version counts, since an update may know more values of a kind, such as a new badge.
  const knowledge = [system.description, BATCH_FORMAT, ledger.kinds.size].join();
  const failures: unknown[] = [];
  let files = batchesIn(listing, era);
  let serial = files[files.length - 1]?.serial ?? 0;
  let unread = 0;

  async function mergeFile(key: string, bytes: Uint8Array) {
    try {
      const records = decodeBatch(bytes);
      const usable = records.flatMap((record) => understood(ledger, record) ?? []);
      await noteFile(db, key, UNFINISHED);
      await merge.each(usable, (tx, record) => merge.one(tx, record, key));
      await noteFile(db, key, usable.length < records.length ? knowledge : null);
    } catch (error) {
      if (error instanceof NewerFormat) await noteFile(db, key, knowledge);
      // One bad file must not keep this phone's walks from going up.
      else failures.push(error);
    }
  }

  async function receive() {
    const known = await knownFiles(db);
    const merged = new Set(
      known
        .filter(({ newerThan }) => newerThan === null || newerThan === knowledge)
        .map(({ key }) => key),
    );
    const wanted = files.filter(({ key, looksWhole }) => !merged.has(key) || !looksWhole);
    const read = ({ key }: { key: string }) => cloud.read(key).catch(() => null);
    const reads = wanted.slice(0, READ_AHEAD).map(read);
    for (const [done, { key }] of wanted.entries()) {
      work.report(done, wanted.length);
      const bytes = await reads.shift();
      const next = wanted[done + READ_AHEAD];
      if (next) reads.push(read(next));
      await work.checkpoint();
      if (bytes && isWhole(key, bytes)) {
        if (!merged.has(key)) await mergeFile(key, bytes);
      } else if (!merged.has(key)) unread++;
      else if (bytes) await retireFile(db, key);
    }
    await merge.finish();
    if (unread === 0 && failures.length === 0 && wanted.length > 0)
      await db.run('DELETE FROM restoredRecords');

    // Only now, since a file that another device rewrote has just handed its records on.
    const present = new Set(files.map(({ key }) => key));
    for (const { key } of known)
      if (!present.has(key)) await db.transaction((tx) => forgetFile(tx, key));
  }

  async function sendBatch(batch: Outgoing[]) {
    const bytes = encodeBatch(batch.map(({ record }) => record));
    const key = batchKey(era, ++serial, bytes);
    await cloud.write(key, bytes);
    await db.transaction(async (tx) => {
      await noteFile(tx, key, null);
      const { changes: current } = await tx.run(
        'UPDATE ledger SET sent = 1, cloudKey = ? WHERE seq IN (SELECT value FROM json_each(?))',
        [key, JSON.stringify(batch.map(({ seq }) => seq))],
      );
      // What was deleted or replaced must not linger in the cloud, even if that was during the
      // write. A walk's fields are the exception, or a rename would send the route again.
      if (current < batch.length) await retireFile(tx, key);
      const replaced = batch.filter(({ record }) => !record.walkId);
      for (const old of new Set(replaced.map(({ cloudKey }) => cloudKey)))
        await retireFile(tx, old);
    });
  }

  async function retireSmallFiles() {
    const small = (await rewritableFiles(db)).filter(
      (key) => parseBatchKey(key)!.size < SMALL_BYTES,
    );
    if (small.length > MAX_SMALL_FILES) for (const key of small) await retireFile(db, key);
  }

  async function send() {
    await resendRetiring(db);
    return (await readBatches(deps, 'unsent', work, sendBatch)) > 0;
  }

  /** Nothing goes until everything that replaces it is safely up. */
  async function removeSpent() {
    const spent = new Set(await spentFiles(db));
    if (spent.size === 0) return;
    const safe = new Set(
      files.filter((file) => file.looksWhole && file.upload === 'done').map(({ key }) => key),
    );
    if ((await knownFiles(db)).some(({ key }) => !spent.has(key) && !safe.has(key))) return;
    for (const key of spent) {
      await cloud.remove(key);
      await db.transaction((tx) => forgetFile(tx, key));
    }
  }

  await receive();
  await retireSmallFiles();
  if (await send()) {
    // Sending a deletion retires a file, whose other records then need a new one.
    await send();
    files = batchesIn(await cloud.list(), era);
  }
  await removeSpent();
  if (failures.length > 0) throw failures[0];

  return {
    unread,
    newer: (await knownFiles(db)).filter(({ newerThan }) => newerThan === knowledge).length,
    uploading: files.filter(({ upload }) => upload === 'waiting').length,
    noRoom: files.filter(({ upload }) => upload === 'no-room').length,
  };
}
