import type { LatLon } from '../../geo/coordinates';
import { greatCircleM } from '../../geo/sphere';

export const CATEGORIES = ['park', 'trail', 'landmark'] as const;
export type Category = (typeof CATEGORIES)[number];

export const NEARBY_M = 2000;
export const COLLECT_M = 40;

export interface Place extends LatLon {
  id: string;
  name: string;
  category: Category;
}

export interface Discovery extends Place {
  fetchedAt: number;
  collectedAt: number | null;
  collectedWalkId: string | null;
}

/** How far apart two sources may put the one point that stands for the same place. */
export const SAME_PLACE_M: Record<Category, number> = { landmark: 200, park: 1000, trail: 5000 };

/** The same for spellings that differ only in case, accents, punctuation or a bracketed ending. */
export function nameKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/ \([^(]*\)$/, '')
    .replace(/[\u0300-\u036f]|[\s.,'’"„“”()–-]/g, '');
}

/**
 * Recognises a place by its id, or by its name and nearness, since ids differ between sources and
 * change when a map is edited.
 */
export function createPlaceSet<P extends Place>(places: readonly P[] = []) {
  const byId = new Map<string, P>();
  const byName = new Map<string, P[]>();

  function add(place: P) {
    const key = nameKey(place.name);
    byId.set(place.id, place);
    byName.set(key, [...(byName.get(key) ?? []), place]);
  }

  function find(place: Place): P | undefined {
    const isNear = (other: P) =>
      greatCircleM(place, other) <=
      Math.min(SAME_PLACE_M[place.category], SAME_PLACE_M[other.category]);
    return byId.get(place.id) ?? byName.get(nameKey(place.name))?.find(isNear);
  }

  places.forEach(add);
  return { add, find };
}

/** Keeps the first of each. */
export function withoutDuplicates<P extends Place>(places: readonly P[]): P[] {
  const seen = createPlaceSet<P>();
  return places.filter((place) => {
    if (seen.find(place)) return false;
    seen.add(place);
    return true;
  });
}
