import { REFUSALS, tickedAtFirst, type Offer } from '../../src/features/file-import/preview';
import { scan, type Skipped } from '../../src/features/file-import/scan';
import type { Walk } from '../../src/features/walks/walk';
import { areaM2 } from '../../src/geo/masks';
import { pointCount } from '../../src/geo/route';
import type { Files, FileSource } from '../../src/services/files';
import { createNodePhone, type NodePhone } from '../stand-ins/node/phone';

const UNTICKED: Partial<Record<Offer['kind'], string>> = {
  run: 'A run, which only --runs takes.',
  log: 'An all-day log that is mostly stationary, not a walk.',
  deleted: REFUSALS.deleted,
};

/** What the readers make of files, before any rule or filter. Only nested zips need a `cache`. */
export async function readFiles(files: readonly FileSource[], cache?: Files) {
  const work = { report() {}, async checkpoint() {} };
  const { kept, skipped } = await scan(files, { files: cache!, work, keep: async (find) => find });
  return { finds: kept, skipped };
}

/** Imports what the preview ticks by itself, and lists everything else. */
export async function importFiles(
  phone: NodePhone,
  files: readonly FileSource[],
  { runs = false } = {},
): Promise<Skipped[]> {
  const { fileImport } = phone.features;
  const isTicked = (offer: Offer) => tickedAtFirst(offer) || (runs && offer.kind === 'run');
  await fileImport.open(files);
  const previewed = fileImport.stage.get();
  await fileImport.save(isTicked);
  const saved = fileImport.stage.get();
  const progress = fileImport.progress.get();
  await phone.settle();
  if (progress.status === 'failed') throw progress.error;
  if (previewed.name !== 'preview' || saved.name !== 'saved') return [];

  const unticked = previewed.preview.offers.flatMap((offer) =>
    offer.kind === 'layer' || isTicked(offer)
      ? []
      : [{ file: offer.file, reason: UNTICKED[offer.kind]! }],
  );
  return [...previewed.preview.skipped, ...unticked, ...saved.outcome.skipped];
}

async function describe({ features: { walks, towns } }: NodePhone, walk: Walk) {
  return {
    startedAt: new Date(walk.startedAt).toISOString(),
    endedAt: new Date(walk.endedAt).toISOString(),
    title: walk.title,
    points: pointCount(await walks.route(walk.id)),
    distanceM: Math.round(walk.distanceM),
    newGroundM: Math.round(walk.newGroundM),
    newCells: walk.newCells,
    avgHr: walk.avgHr,
    town: walk.regionKey === null ? null : ((await towns.get(walk.regionKey))?.name ?? null),
  };
}

/** Lends the work a new phone, and throws that away afterwards. */
export async function onFreshPhone<T>(work: (phone: NodePhone) => Promise<T>): Promise<T> {
  const phone = createNodePhone();
  try {
    await phone.settle();
    return await work(phone);
  } finally {
    phone.dispose();
  }
}

/** Holds no ids or timings, so that two runs can be compared. */
export function replay(files: readonly FileSource[], options?: { runs?: boolean }) {
  return onFreshPhone(async (phone) => {
    const skipped = await importFiles(phone, files, options);
    const oldestFirst = (await phone.features.walks.list()).reverse();
    return {
      walks: await Promise.all(oldestFirst.map((walk) => describe(phone, walk))),
      skipped,
      clearedM2: Math.round(areaM2(phone.features.fog.cleared())),
    };
  });
}
