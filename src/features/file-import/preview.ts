import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { stableId } from '../../db/stableId';
import { trackOf } from '../../geo/filter/filter';
import { encodeMasks } from '../../geo/maskCodec';
import { areaM2 } from '../../geo/masks';
import { packRoute, storedRoute } from '../../geo/packedRoute';
import { firstFix, spanOf, type Fix } from '../../geo/route';
import { thumbnailOf } from '../../geo/thumbnail';
import type { Work } from '../../live/job';
import type { Files, FileSource } from '../../services/files';
import { utcOffsetMin } from '../../time/localDate';
import { packSeries, tidySeries } from '../heart-rate/series';
import type { Towns } from '../towns/towns';
import type { IncomingWalk, Walk } from '../walks/walk';
import type { Refusal, WalkStore } from '../walks/walkStore';
import { MAX_TITLE_LENGTH } from '../walks/walkTitle';
import { isOnFoot, kindOf, SKIP_REASONS, type OnFoot } from './activity';
import { withoutCopies } from './copies';
import type { Recording } from './formats/recording';
import type { ImportStore } from './importStore';
import { splitIntoParts } from './layerParts';
import { scan, type Find, type Skipped } from './scan';
import type { Spool, Spooled } from './spool';

export interface PreviewDeps {
  files: Files;
  towns: Towns;
  walks: WalkStore;
  store: ImportStore;
}

export interface FoundWalk
  extends
    Pick<
      Walk,
      'id' | 'title' | 'startedAt' | 'endedAt' | 'utcOffsetMin' | 'distanceM' | 'thumbnail'
    >,
    Pick<Recording, 'weather'> {
  /** `deleted` is a walk that the user had, and deleted. */
  kind: OnFoot | 'deleted';
  file: string;
  details: Omit<IncomingWalk, 'route'>;
  route: Spooled;
  heartRate: Spooled | null;
}

interface FoundLayer {
  kind: 'layer';
  /** Made from the content, so that the same layer is never added twice. */
  id: string;
  name: string;
  areaM2: number;
  parts: Spooled[];
}

export type Offer = FoundWalk | FoundLayer;

export interface Preview {
  fileNames: string[];
  /** Layers, then walks from the oldest: in that order nothing has to be measured twice. */
  offers: Offer[];
  skipped: Skipped[];
}

interface FoundTile {
  layer: { name: string };
  tile: number;
  areaM2: number;
  digest: string;
  parts: Spooled[];
}

const MAX_STEPS = 10_000_000;

export const REFUSALS: Record<Refusal, string> = {
  known: 'Already among your walks.',
  duplicate: 'Already among your walks, from another recording.',
  deleted: 'You deleted this walk.',
  'no-route': 'None of its positions can be used.',
};

export const tickedAtFirst = ({ kind }: Offer) => kind === 'walk' || kind === 'layer';

/** Coarse enough that one recording has one id, whether it was saved as GPX, TCX or FIT. */
function idOf({ t, lat, lon }: Fix): string {
  return stableId(`file:${Math.floor(t / 1000)}:${lat.toFixed(3)}:${lon.toFixed(3)}`);
}

const shortened = (title: string) =>
  [...title.slice(0, 2 * MAX_TITLE_LENGTH)].slice(0, MAX_TITLE_LENGTH).join('');

function titleOf({ title, exported }: Recording): string | null {
  const text = exported ? exported.title : title?.replace(/\s+/g, ' ');
  return text ? shortened(text) : null;
}

async function previewWalk(
  { towns, walks, store }: PreviewDeps,
  spool: Spool,
  work: Work,
  { file, recording }: Extract<Find, { file: string }>,
): Promise<FoundWalk | Skipped> {
  const route = storedRoute(recording.route);
  await work.checkpoint();
  const kind = kindOf({ ...recording, route });
  if (!isOnFoot(kind)) return { file, reason: SKIP_REASONS[kind] };
  const { steps = 0, weather, exported } = recording;
  const heartRate = tidySeries(recording.heartRate);
  const start = firstFix(route)!;
  const details: FoundWalk['details'] = {
    id: idOf(start),
    ...exported,
    source: 'imported',
    steps: steps > 0 && steps < MAX_STEPS ? steps : 0,
  };
  await work.checkpoint();
  const refusal = await walks.refusal({ ...details, route });
  // A deleted walk may since have come back as another recording, such as Health's.
  const obstacle =
    refusal === 'deleted' ? await walks.refusal({ ...details, route }, { revive: true }) : refusal;
  if (obstacle) return { file, reason: REFUSALS[obstacle] };

  await work.checkpoint();
  const track = trackOf(route, details);
  await work.checkpoint();
  return {
    kind: refusal && !(await store.wasUndone(details.id)) ? 'deleted' : kind,
    id: details.id,
    file,
    title: titleOf(recording),
    ...spanOf(route),
    utcOffsetMin:
      details.utcOffsetMin ?? utcOffsetMin((await towns.at(start)).region.timeZone, start.t),
    distanceM: track.distanceM,
    thumbnail: thumbnailOf(track.lines),
    weather,
    details,
    route: await spool.put(packRoute(route)),
    heartRate: heartRate.length > 0 ? await spool.put(packSeries(heartRate)) : null,
  };
}

async function previewTile(
  spool: Spool,
  work: Work,
  { layer, tile, masks }: Extract<Find, { tile: number }>,
): Promise<FoundTile> {
  const digest = sha256.create();
  const parts: Spooled[] = [];
  let area = 0;
  for (const part of splitIntoParts(masks)) {
    const bytes = encodeMasks(part);
    digest.update(bytes);
    area += areaM2(part);
    parts.push(await spool.put(bytes));
    await work.checkpoint();
  }
  return { layer, tile, areaM2: area, digest: bytesToHex(digest.digest()), parts };
}

async function previewLayer(
  store: ImportStore,
  name: string,
  found: FoundTile[],
): Promise<FoundLayer | Skipped> {
  const tiles = [...new Map(found.map((tile) => [tile.digest, tile])).values()].sort(
    (a, b) => a.tile - b.tile,
  );
  const id = stableId(`layer:${tiles.map(({ digest }) => digest).join()}`);
  const parts = tiles.flatMap((tile) => tile.parts);
  if (parts.length === 0) return { file: name, reason: 'It holds no cleared ground.' };
  if ((await store.partIds(id)).length === parts.length)
    return { file: name, reason: 'Already on your map.' };
  return {
    kind: 'layer',
    id,
    name,
    areaM2: tiles.reduce((sum, tile) => sum + tile.areaM2, 0),
    parts,
  };
}

/** Reads more files into a preview. It changes nothing that the user has. */
export async function extendPreview(
  deps: PreviewDeps,
  {
    preview,
    chosen,
    spool,
    work,
  }: { preview: Preview; chosen: readonly FileSource[]; spool: Spool; work: Work },
): Promise<Preview> {
  const read = await scan<FoundWalk | FoundTile | Skipped>(chosen, {
    files: deps.files,
    work,
    keep: (find) =>
      'tile' in find ? previewTile(spool, work, find) : previewWalk(deps, spool, work, find),
  });
  const tiles = read.kept.filter((item) => 'tile' in item);
  const items = [...preview.offers, ...read.kept];
  for (const layer of new Set(tiles.map((tile) => tile.layer)))
    items.push(
      await previewLayer(
        deps.store,
        layer.name,
        tiles.filter((tile) => tile.layer === layer),
      ),
    );

  const offers = items.filter((item) => 'kind' in item);
  const layers = new Map(
    offers.filter((offer) => offer.kind === 'layer').map((layer) => [layer.id, layer]),
  );
  const { kept, copies } = await withoutCopies(
    offers.filter((offer) => offer.kind !== 'layer'),
    work.checkpoint,
  );
  return {
    fileNames: [...preview.fileNames, ...chosen.map(({ name }) => name)],
    offers: [...layers.values(), ...kept],
    skipped: [
      ...preview.skipped,
      ...read.skipped,
      ...items.filter((item) => 'reason' in item),
      ...copies.map(({ file }) => ({ file, reason: 'Found twice in these files.' })),
    ],
  };
}
