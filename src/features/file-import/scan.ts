import type { Masks } from '../../geo/cell';
import { Cancelled, type Work } from '../../live/job';
import type { Files, FileSource } from '../../services/files';
import { messageOf } from '../../text/messageOf';
import { localDate } from '../../time/localDate';
import { BACKUP_MAGIC } from '../backup/backupFile';
import { isOnFoot, SKIP_REASONS, statedKind } from './activity';
import { chunksOf, peek, watched, whole, type Chunks } from './formats/chunks';
import { fitFormat } from './formats/fit';
import { readFitMessages } from './formats/fitMessages';
import { readFogOfWorldTile, fogOfWorldTileOf } from './formats/fogOfWorld';
import { gpxFormat, readGpx } from './formats/gpx';
import { createHealthExport, type HealthExport } from './formats/healthExport';
import { checkPacking, gunzipped } from './formats/inflate';
import { tooManyTracks, type Recording } from './formats/recording';
import { fileKey, readStravaList, type StravaList } from './formats/stravaList';
import { Unreadable } from './formats/unreadable';
import { readXml } from './formats/xml';
import { tcxFormat } from './formats/tcx';
import { readZip, tooManyEntries } from './formats/zip';
import { formatBytes, LIMITS } from './limits';
import { outingsOf } from './outings';

/** Tiles that share a `layer` came in the same zip, or were chosen together. */
export type Find =
  { file: string; recording: Recording } | { layer: { name: string }; tile: number; masks: Masks };

export interface Skipped {
  file: string;
  reason: string;
}

interface Options<Kept> {
  files: Files;
  work: Pick<Work, 'report' | 'checkpoint'>;
  /** Gets each find as it is read, and returns something small to stand for it. */
  keep: (find: Find) => Promise<Kept>;
}

/** A chosen file, or one in a zip. */
interface Entry {
  /** Through every zip that it lies in. */
  path: string;
  packed: FileSource;
  unpack?: (packed: Chunks) => Chunks;
  /** Its part of the progress bar. */
  share: number;
  /** What the chosen file that it came from has cost so far. */
  spent: { fileBytes: number; unpackedBytes: number; entries: number };
}

/** Entries that may refer to one another: the chosen files, or those of one zip. */
interface Bundle {
  depth: number;
  layer: { name: string };
  byKey: Map<string, Entry>;
  unread: Set<Entry>;
  strava: StravaList;
}

const PROGRESS_STEPS = 500;
const GZIP = '\x1f\x8b';
/** In any encoding. A failed download is often a sign-in page under the track's name. */
const XML_START = /^[^!-~]*(<(?!!doctype html)|$)/i;
const WORTH_READING = /\.(gpx|tcx|fit|xml|zip|fwss)(\.gz|\.txt)?$|\/[^./]+\.gz$/i;
const MAC_JUNK = /(^|\/)(__MACOSX\/|\._)/;
const NOT_OURS = 'This is not a GPX, TCX or FIT file, or an export that holds them.';

const isXml = ({ path }: Entry) => fileKey(path).endsWith('.xml');
const isStravaList = ({ path }: Entry) => /^activities.*\.csv$/.test(fileKey(path));
const totalSize = (files: readonly FileSource[]) => files.reduce((sum, { size }) => sum + size, 0);

/** Reads every chosen file to the bottom. A file with a fault gives nothing but its reason. */
export async function scan<Kept>(
  chosen: readonly FileSource[],
  { files, work, keep }: Options<Kept>,
) {
  const kept: Kept[] = [];
  const skipped: Skipped[] = [];
  let progress = 0;

  function advance(share: number) {
    const [before, after] = [progress, (progress += share * PROGRESS_STEPS)].map(Math.floor);
    if (after! > before!) work.report(after!, PROGRESS_STEPS);
  }

  const metered = ({ spent }: Entry, chunks: Chunks) =>
    watched(chunks, ({ length }) => {
      checkPacking(spent.fileBytes, (spent.unpackedBytes += length));
      return work.checkpoint();
    });

  /** The entry's content, with any gzip taken off. `plain` says that there was nothing to unpack. */
  async function open(entry: Entry, onRead: (share: number) => void = advance) {
    const { packed, unpack, share } = entry;
    const stored = watched(chunksOf(packed), ({ length }) => {
      onRead((share * length) / packed.size);
      return work.checkpoint();
    });
    const outer = await peek(unpack ? metered(entry, unpack(stored)) : stored);
    if (!outer.head.startsWith(GZIP)) return { ...outer, plain: !unpack };
    return { ...(await peek(metered(entry, gunzipped(outer.chunks)))), plain: false };
  }

  async function attempt(file: string, read: () => Promise<void>) {
    const before = kept.length;
    await work.checkpoint();
    try {
      await read();
    } catch (error) {
      if (error instanceof Cancelled) throw error;
      kept.length = before;
      const expected = error instanceof Unreadable;
      skipped.push({
        file,
        reason: expected ? error.message : `Reading failed: ${messageOf(error)}`,
      });
    }
  }

  async function readWorkouts(path: string, health: HealthExport, bundle: Bundle) {
    if (health.workouts.length === 0) throw new Unreadable('The Health export holds no workouts.');
    for (const workout of health.workouts) {
      const file = `${path}/${workout.activity} ${localDate(workout.startedAt || 0, 0)}`;
      const routeFiles = [...new Set(workout.routePaths)].map((name) =>
        bundle.byKey.get(fileKey(name)),
      );
      for (const entry of routeFiles) if (entry) bundle.unread.delete(entry);
      await attempt(file, async () => {
        const kind = routeFiles.length === 0 ? 'noPositions' : statedKind(workout.activity);
        if (kind && !isOnFoot(kind)) throw new Unreadable(SKIP_REASONS[kind]);
        const pieces: Recording[][] = [];
        for (const entry of routeFiles) {
          if (!entry)
            throw new Unreadable('Its route file is missing. Choose the whole export.zip.');
          pieces.push(await readGpx((await open(entry)).chunks));
        }
        kept.push(await keep({ file, recording: health.recordingOf(workout, pieces.flat()) }));
      });
    }
  }

  async function readTracks({ path }: Entry, head: string, content: Chunks, bundle: Bundle) {
    const waiting: Recording[] = [];
    let tracks = 0;
    let health: HealthExport | undefined;
    const found = (recording: Recording) => {
      if (++tracks > LIMITS.tracksInFile) throw tooManyTracks();
      waiting.push(recording);
    };
    const formatFor = (root: string) => {
      if (root === 'gpx') return gpxFormat(found);
      if (root === 'TrainingCenterDatabase') return tcxFormat(found);
      if (root === 'HealthData') return (health = createHealthExport()).format;
      throw new Unreadable(NOT_OURS);
    };
    const keepWaiting = () => keepRecordings(path, waiting.splice(0), bundle);
    const chunks = watched(content, keepWaiting);
    if (head.startsWith('.FIT', 8)) await readFitMessages(chunks, fitFormat(found));
    else if (XML_START.test(head)) await readXml(chunks, formatFor);
    else throw new Unreadable(NOT_OURS);
    await keepWaiting();
    if (health) await readWorkouts(path, health, bundle);
    else if (tracks === 0) throw new Unreadable('It has no track: no positions were recorded.');
  }

  async function keepRecordings(file: string, recordings: Recording[], { strava }: Bundle) {
    const listed = strava.get(fileKey(file));
    for (const recording of recordings.flatMap(outingsOf)) {
      recording.title = listed?.title ?? recording.title;
      // The list is in the account's language. A word unknown here must not hide the file's own.
      if (listed?.activity && statedKind(listed.activity)) recording.activity = listed.activity;
      kept.push(await keep({ file, recording }));
      await work.checkpoint();
    }
  }

  async function readArchive({ path, share, spent }: Entry, zip: FileSource, depth: number) {
    const listed = await readZip(zip, work.checkpoint);
    if ((spent.entries += listed.length) > LIMITS.archiveEntries) throw tooManyEntries();
    const entries = listed
      .map(({ packed, unpack }) => ({
        path: `${path}/${packed.name}`,
        packed,
        unpack,
        share,
        spent,
      }))
      .filter((entry) => !MAC_JUNK.test(entry.packed.name))
      .filter(
        (entry) =>
          WORTH_READING.test(entry.path) ||
          isStravaList(entry) ||
          fogOfWorldTileOf(entry.path) !== null,
      );
    const before = kept.length + skipped.length;
    await readBundle(entries, share, { name: path.split('/').at(-1)! }, depth + 1);
    if (depth === 0 && kept.length + skipped.length === before)
      throw new Unreadable('The zip holds no GPX, TCX or FIT file, and no Fog of World data.');
  }

  /** A zip is read from its end, so one inside another is first copied out. */
  async function readNestedArchive(entry: Entry, next: Chunks, depth: number) {
    if (depth >= LIMITS.archiveDepth)
      throw new Unreadable(`The zips nest deeper than the limit of ${LIMITS.archiveDepth}.`);
    const name = `import-zip-${depth}`;
    try {
      const copy = await files.create('cache', name);
      for (let chunk; (chunk = await next());) await copy.write(chunk);
      await readArchive(entry, await files.open(await copy.close()), depth);
    } finally {
      await files.remove('cache', name);
    }
  }

  /** A file's content says what it is. Only tiles and Strava's list are known by their names. */
  async function readEntry(entry: Entry, bundle: Bundle) {
    const { path, packed } = entry;
    if (packed.size > LIMITS.fileBytes)
      throw new Unreadable(
        `The file is larger than the limit of ${formatBytes(LIMITS.fileBytes)}.`,
      );
    let isZip = false;
    // A zip's share of the progress goes to its entries.
    const { head, chunks, plain } = await open(entry, (share) => isZip || advance(share));
    isZip = head.startsWith('PK');
    const tile = fogOfWorldTileOf(path);

    if (bundle.depth > 0 && isXml(entry) && !/gpx|TrainingCenter|HealthData/.test(head)) return;
    if (head === '') throw new Unreadable('The file is empty.');
    if (head.startsWith(BACKUP_MAGIC))
      throw new Unreadable('This is a backup. In Settings, choose “Restore from a backup”.');
    if (isZip && plain) await readArchive(entry, packed, bundle.depth);
    else if (isZip) await readNestedArchive(entry, chunks, bundle.depth);
    else if (tile !== null)
      kept.push(
        await keep({
          layer: bundle.layer,
          tile,
          masks: await readFogOfWorldTile(tile, chunks, work.checkpoint),
        }),
      );
    else if (!isStravaList(entry)) await readTracks(entry, head, chunks, bundle);
    else if (bundle.byKey.size === 1)
      throw new Unreadable('This is only Strava’s list of activities. Choose the whole zip.');
    else
      for (const [key, listed] of await readStravaList(await whole(chunks), work.checkpoint))
        bundle.strava.set(key, listed);
  }

  async function readBundle(
    entries: Entry[],
    share: number,
    layer: Bundle['layer'],
    depth: number,
  ) {
    const size = totalSize(entries.map(({ packed }) => packed));
    for (const entry of entries) entry.share = (share * entry.packed.size) / size;
    // Strava's list and Health's export go first, because they describe the other files.
    const unread = new Set([...entries.filter(isStravaList), ...entries.filter(isXml), ...entries]);
    const byKey = new Map(entries.map((entry) => [fileKey(entry.path), entry]));
    const bundle: Bundle = { depth, layer, byKey, unread, strava: new Map() };
    for (const entry of unread) await attempt(entry.path, () => readEntry(entry, bundle));
  }

  const entries = chosen.map((packed) => ({
    path: packed.name,
    packed,
    share: 0,
    spent: { fileBytes: packed.size, unpackedBytes: 0, entries: 0 },
  }));
  await readBundle(entries, 1, { name: 'Fog of World' }, 0);
  return { kept, skipped };
}
