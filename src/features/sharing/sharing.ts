import type { Database } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import type { LatLon } from '../../geo/coordinates';
import { createPacer } from '../../live/job';
import { readWhole, writeWhole, type Files } from '../../services/files';
import type { PhotoLibrary } from '../../services/photoLibrary';
import type { SharedFile, ShareSheet } from '../../services/shareSheet';
import type { Clock, System } from '../../services/system';
import { formatTime } from '../../text/format';
import type { MediaItem } from '../media/mediaItem';
import type { Eraser } from '../settings/eraser';
import type { Towns } from '../towns/towns';
import type { Walk } from '../walks/walk';
import type { WalkStore } from '../walks/walkStore';
import { createPrivacyCircles } from './privacyCircles';
import { createShareJob } from './shareJob';
import { endsOf, isHidden, lengthM, traceOf, withoutCircles, type Trace } from './trace';
import { usualEnds } from './usualEnds';

/** The long side of a 12-megapixel photo. */
const PHOTO_SIDE = 4032;
const SMALL_PHOTO_SIDE = 420;

interface Deps {
  db: Database;
  ledger: Ledger;
  clock: Clock;
  system: System;
  files: Files;
  eraser: Eraser;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  walks: WalkStore;
  towns: Towns;
}

export interface TracedWalk {
  walk: Walk;
  trace: Trace;
}

/** All that a picture of some walks may know of their routes. Its fog is cleared from the traces. */
export interface Disclosure {
  walks: TracedWalk[];
  /** None when the user chose to show everything. */
  circles: readonly LatLon[];
  /** Less than half of the distance is left. */
  mostlyHidden: boolean;
}

export interface Privacy {
  showEverything: boolean;
}

export type Sharing = ReturnType<typeof createSharing>;
export type SharedWalk = NonNullable<Awaited<ReturnType<Sharing['prepare']>>>;

export function createSharing(deps: Deps) {
  const { files, photoLibrary, walks, towns } = deps;
  const circlesAround = createPrivacyCircles(deps);
  const job = createShareJob(deps);

  async function disclose(chosen: readonly Walk[], privacy: Privacy): Promise<Disclosure> {
    const pace = createPacer();
    const traced: TracedWalk[] = [];
    for (const walk of chosen) {
      traced.push({ walk, trace: traceOf((await walks.track(walk.id)).lines) });
      await pace();
    }
    if (privacy.showEverything) return { walks: traced, circles: [], mostlyHidden: false };

    // A walk that only calls at home would otherwise show a spur that ends on the doorstep.
    const passed = (await usualEnds(walks)).filter((place) =>
      traced.some(({ trace }) => trace.some((line) => line.some((at) => isHidden(at, [place])))),
    );
    const circles = await circlesAround([
      ...traced.flatMap(({ trace }) => endsOf(trace)),
      ...passed,
    ]);
    let [wholeM, shownM] = [0, 0];
    for (const each of traced) {
      wholeM += lengthM(each.trace);
      each.trace = withoutCircles(each.trace, circles);
      shownM += lengthM(each.trace);
      await pace();
    }
    return { walks: traced, circles, mostlyHidden: shownM < wholeM / 2 };
  }

  async function bareCopy({ kind, assetRef }: MediaItem, stem: string): Promise<SharedFile> {
    if (kind === 'photo') {
      const name = `${stem}.jpg`;
      return {
        name,
        mimeType: 'image/jpeg',
        uri: await photoLibrary.copyPhoto(assetRef, name, PHOTO_SIDE),
      };
    }
    if (!photoLibrary.copyVideo)
      throw new Error('This phone can’t take the position out of a video.');
    const name = `${stem}.mp4`;
    return { name, mimeType: 'video/mp4', uri: await photoLibrary.copyVideo(assetRef, name) };
  }

  return {
    job,
    disclose,
    canShare: ({ kind }: MediaItem) => kind === 'photo' || !!photoLibrary.copyVideo,

    /** What the picture of one walk shows. Null if the walk is gone. */
    async prepare(walkId: string, privacy: Privacy) {
      const walk = await walks.get(walkId);
      if (!walk) return null;
      const { walks: traced, ...hidden } = await disclose([walk], privacy);
      const town = walk.regionKey === null ? null : await towns.get(walk.regionKey);
      return { ...traced[0]!, ...hidden, town: town?.name ?? '' };
    },

    /** A small JPEG to draw into a picture. Null if it is gone, or in iCloud and out of reach. */
    async smallPhoto({ assetRef }: MediaItem) {
      const name = `${deps.system.randomUuid()}.jpg`;
      const uri = await photoLibrary.copyPhoto(assetRef, name, SMALL_PHOTO_SIDE).catch(() => null);
      return uri === null ? null : readWhole(files, uri).finally(() => files.remove('cache', name));
    },

    /** Hands the picture and position-free copies of the items to the share sheet. */
    async shareWalk(walk: Walk, drawPng: () => Promise<Uint8Array>, items: readonly MediaItem[]) {
      const stem = `walk-${walk.localDate}`;
      await job.share(async ({ report, checkpoint }) => {
        const name = `${stem}.png`;
        const uri = await writeWhole(files, 'cache', name, await drawPng());
        const ready = [{ uri, name, mimeType: 'image/png' }];
        for (const item of items) {
          report(ready.length, items.length + 1);
          await checkpoint();
          const copy = bareCopy(item, `${stem}-${ready.length}`).catch((cause: unknown) => {
            const which = `The ${item.kind} taken at ${formatTime(item.takenAt, walk.utcOffsetMin)}`;
            const advice =
              'It may be deleted, or in iCloud and out of reach. Untick it to share the rest.';
            throw new Error(`${which} couldn’t be copied. ${advice}`, { cause });
          });
          ready.push(await copy);
        }
        return ready;
      });
    },
  };
}
