import { z } from 'zod';
import type { Viewport } from '../../geo/coordinates';
import { latToY, lonToX } from '../../geo/mercator';
import { groupPins } from '../../geo/pinGroups';
import type { MediaItem } from './mediaItem';

/** In points. Pins any closer would hide the map that they are on. */
const PIN_SPACING = 88;
/** Squares are a quarter of a tile wide, which is 64 to 128 points. */
const levelAt = (zoom: number) => Math.max(0, Math.floor(zoom)) + 2;

/** A block of the world's 2^level × 2^level squares, both ends included. */
export const squaresSchema = z.object({
  level: z.int(),
  west: z.int(),
  east: z.int(),
  north: z.int(),
  south: z.int(),
});

export type Squares = z.infer<typeof squaresSchema>;

export interface Pin {
  /** The pin shows this item, and stands exactly where it was taken. */
  cover: MediaItem;
  count: number;
  squares: Squares[];
}

/** What is in view and one square beyond: two blocks where the view crosses ±180°. */
export function squaresIn({ bounds, zoom }: Viewport): Squares[] {
  const level = levelAt(zoom);
  const across = 2 ** level;
  const block = {
    level,
    west: Math.floor(lonToX(bounds.west) * across) - 1,
    east: Math.floor(lonToX(bounds.east) * across) + 1,
    north: Math.floor(latToY(bounds.north) * across) - 1,
    south: Math.floor(latToY(bounds.south) * across) + 1,
  };
  if (bounds.west <= bounds.east) return [block];
  return [
    { ...block, east: across },
    { ...block, west: 0 },
  ];
}

/** Takes each square's newest item and count, and joins those whose pins would crowd each other. */
export function gatherPins(heaps: readonly { cover: MediaItem; count: number }[], zoom: number) {
  const level = levelAt(zoom);
  const newestFirst = heaps
    .map((heap) => ({ ...heap, lat: heap.cover.lat, lon: heap.cover.lon }))
    .sort((a, b) => b.cover.takenAt - a.cover.takenAt);
  return groupPins(newestFirst, zoom, PIN_SPACING).map((group): Pin => ({
    cover: group[0].cover,
    count: group.reduce((sum, { count }) => sum + count, 0),
    squares: group.map(({ lat, lon }) => {
      const column = Math.floor(lonToX(lon) * 2 ** level);
      const row = Math.floor(latToY(lat) * 2 ** level);
      return { level, west: column, east: column, north: row, south: row };
    }),
  }));
}
