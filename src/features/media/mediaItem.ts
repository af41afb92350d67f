import { z } from 'zod';
import { stableId } from '../../db/stableId';
import { pointSchema } from '../../geo/pointSchema';
import { nearestInTime, type Fix, type TimeRange } from '../../geo/route';
import type { LibraryAsset } from '../../services/photoLibrary';

/** What syncs. The library's own id stays behind, because it differs between devices. */
export const mediaRecordSchema = pointSchema.extend({
  walkId: z.string(),
  kind: z.enum(['photo', 'video']),
  takenAt: z.int(),
});

type MediaRecord = z.infer<typeof mediaRecordSchema>;

export interface StoredMedia extends MediaRecord {
  id: string;
  /** False where the position is only that of the nearest fix. */
  geotagged: boolean;
  assetRef: string | null;
}

/** A record whose asset is in this device's library. */
export interface MediaItem extends StoredMedia {
  assetRef: string;
}

type Lines = readonly (readonly Fix[])[];

/** Leaves out pictures of the screen, and whatever was taken in a part that the user cut. */
export function attachable(assets: readonly LibraryAsset[], cuts: readonly TimeRange[]) {
  return assets.filter(
    ({ ofScreen, takenAt }) =>
      !ofScreen && !cuts.some((cut) => takenAt > cut.startedAt && takenAt < cut.endedAt),
  );
}

/**
 * An item's id comes from its kind and the second of its capture, so another device's copy of the
 * photo meets the same record, and takes its position if the copy has none.
 */
export function placeAssets(
  walkId: string,
  assets: readonly LibraryAsset[],
  lines: Lines,
  known: readonly StoredMedia[] = [],
): MediaItem[] {
  const fixes = lines.flat();
  const geotags = new Map(known.filter((item) => item.geotagged).map((item) => [item.id, item]));
  const burstSizes = new Map<string, number>();
  return assets.flatMap(({ ref, kind, takenAt, position }) => {
    const moment = `${walkId} ${kind} ${Math.floor(takenAt / 1000)}`;
    const inBurst = burstSizes.get(moment) ?? 0;
    burstSizes.set(moment, inBurst + 1);
    const id = stableId(`${moment} ${inBurst}`);

    const geotag = position ?? geotags.get(id);
    const place = geotag ?? nearestInTime(fixes, takenAt);
    if (!place) return [];
    const { lat, lon } = place;
    return { id, walkId, assetRef: ref, kind, takenAt, lat, lon, geotagged: !!geotag };
  });
}
