import { cellCentre } from '../../geo/cell';
import { boundsOf, type Bounds } from '../../geo/coordinates';
import { decodeMasks } from '../../geo/maskCodec';
import { areaM2 } from '../../geo/masks';
import { unpackRoute } from '../../geo/packedRoute';
import type { Background } from '../../live/background';
import { createJob, type Work } from '../../live/job';
import { createLive, type Live } from '../../live/live';
import { createQueue } from '../../live/queue';
import type { FileInbox } from '../../services/fileInbox';
import type { FileSource } from '../../services/files';
import type { Clock, System } from '../../services/system';
import { counted } from '../../text/format';
import type { HeartRate } from '../heart-rate/heartRate';
import { unpackSeries } from '../heart-rate/series';
import type { Eraser } from '../settings/eraser';
import type { Weather } from '../weather/weather';
import { createImportStore, type ImportRecord, type ImportStoreDeps } from './importStore';
import {
  extendPreview,
  REFUSALS,
  type FoundWalk,
  type Offer,
  type Preview,
  type PreviewDeps,
} from './preview';
import type { Skipped } from './scan';
import { createSpool, type Spool } from './spool';

interface Deps extends ImportStoreDeps, Omit<PreviewDeps, 'store'> {
  clock: Clock;
  system: System;
  fileInbox: FileInbox;
  background: Background;
  eraser: Eraser;
  heartRate: HeartRate;
  weather: Weather;
}

export interface Outcome {
  /** What Undo takes back: the walks as one import, and each layer as another. */
  importIds: string[];
  walks: number;
  distanceM: number;
  layerM2: number;
  /** Somewhere that was cleared, to show on the map. */
  bounds: Bounds | null;
  skipped: Skipped[];
  complete: boolean;
}

export type Stage =
  | { name: 'idle' | 'reading' | 'saving' | 'undoing' }
  | { name: 'preview'; preview: Preview }
  | { name: 'saved'; outcome: Outcome };

const IDLE: Stage = { name: 'idle' };
const NOTHING: Preview = { fileNames: [], offers: [], skipped: [] };

const nameOf = ([first = '', ...others]: string[]) =>
  others.length === 0 ? first : `${first} and ${counted(others.length, 'other file')}`;

/** One import at a time, from the chosen files to Undo. It goes on when its screen is left. */
export function createFileImport(deps: Deps) {
  const { files, clock, system, fileInbox, background, eraser, walks, heartRate, weather } = deps;
  const store = createImportStore(deps);
  const stage = createLive(IDLE);
  const arrivals = createLive(0);
  const job = createJob<unknown>();
  const enqueue = createQueue();
  const spools: Spool[] = [];
  let cancels = 0;

  async function removeSpools() {
    for (const spool of spools.splice(0)) await spool.remove();
  }

  async function read(chosen: readonly FileSource[]) {
    const before = stage.get();
    let preview = before.name === 'preview' ? before.preview : NOTHING;
    stage.set({ name: 'reading' });
    await job.run(async (work) => {
      const spool = await createSpool(files, `import-${spools.length}`);
      spools.push(spool);
      preview = await extendPreview({ ...deps, store }, { preview, chosen, spool, work });
    });
    stage.set(preview === NOTHING ? IDLE : { name: 'preview', preview });
    if (preview === NOTHING) await removeSpools();
  }

  /** Files that come while others are being read or previewed join them. */
  function open(chosen: readonly FileSource[]) {
    const cancelsBefore = cancels;
    return enqueue(async () => {
      if (chosen.length > 0 && cancels === cancelsBefore) await read(chosen);
      await fileInbox.discard(chosen);
    });
  }

  async function saveWalk(found: FoundWalk, record: ImportRecord) {
    const route = unpackRoute(await found.route());
    const samples = found.heartRate && unpackSeries(await found.heartRate());
    return walks.add(
      { ...found.details, title: found.title, route, importId: record.id },
      {
        revive: true,
        async alongside(tx, { id }) {
          await store.note(tx, record);
          if (samples) await heartRate.save(tx, id, samples);
          if (found.weather) await weather.save(tx, id, found.weather);
        },
      },
    );
  }

  async function saveOffers(offers: Offer[], name: string, outcome: Outcome, work: Work) {
    const record = { id: system.randomUuid(), name, importedAt: clock.now() };
    const total = offers.reduce(
      (sum, offer) => sum + (offer.kind === 'layer' ? offer.parts.length : 1),
      0,
    );
    let done = 0;
    const step = () => {
      work.report(done++, total);
      return work.checkpoint();
    };
    outcome.importIds.push(record.id);
    for (const offer of offers) {
      if (offer.kind === 'layer') {
        outcome.importIds.push(offer.id);
        for (const [index, part] of offer.parts.entries()) {
          await step();
          const masks = decodeMasks(await part());
          await store.addPart({ ...record, id: offer.id, name: offer.name }, index, masks);
          outcome.layerM2 += areaM2(masks);
          outcome.bounds = boundsOf([...masks.keys()].map(cellCentre));
        }
        continue;
      }
      await step();
      const result = await saveWalk(offer, record);
      if ('refused' in result) {
        outcome.skipped.push({ file: offer.file, reason: REFUSALS[result.refused] });
      } else {
        outcome.walks++;
        outcome.distanceM += result.added.distanceM;
        outcome.bounds = result.added.bounds ?? outcome.bounds;
      }
    }
  }

  async function cancel() {
    cancels++;
    await job.cancel();
  }

  const close = () =>
    enqueue(async () => {
      job.dismiss();
      stage.set(IDLE);
      await removeSpools();
    });

  fileInbox.opened.subscribe((opened) => {
    background.run(() => open(opened));
    arrivals.set(arrivals.get() + 1);
  });
  eraser.register({ stop: () => cancel().then(close) });

  return {
    stage: stage as Live<Stage>,
    /** The progress of the current stage, or why the last one failed. */
    progress: job.state,
    /** Counts the times that another app has opened files with this one. */
    arrivals: arrivals as Live<number>,
    list: store.list,
    open,
    pick: async () => open(await fileInbox.pick({ multiple: true })),

    /** Commits walk by walk, so Cancel, a fault or a kill leaves only whole walks. */
    save: (isTicked: (offer: Offer) => boolean) =>
      enqueue(async () => {
        const current = stage.get();
        if (current.name !== 'preview') return;
        const { offers, fileNames } = current.preview;
        const outcome: Outcome = {
          importIds: [],
          walks: 0,
          distanceM: 0,
          layerM2: 0,
          bounds: null,
          skipped: [],
          complete: false,
        };
        stage.set({ name: 'saving' });
        const end = await job.run((work) =>
          saveOffers(offers.filter(isTicked), nameOf(fileNames), outcome, work),
        );
        stage.set({ name: 'saved', outcome: { ...outcome, complete: end.status === 'done' } });
        await removeSpools();
      }),

    /** Resolves with whether all of it was taken back. */
    undo: (importIds: readonly string[]) =>
      enqueue(async () => {
        stage.set({ name: 'undoing' });
        const end = await job.run((work) => store.undo(importIds, work));
        stage.set(IDLE);
        return end.status === 'done';
      }),

    cancel,
    /** Drops the preview. */
    close,
    dismissOutcome() {
      if (stage.get().name !== 'saved') return;
      job.dismiss();
      stage.set(IDLE);
    },
  };
}
