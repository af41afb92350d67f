import { isPointWithinRadius } from 'geolib';
import type { Database } from '../../db/database';
import { readMark, writeMark } from '../../db/marks';
import type { LatLon } from '../../geo/coordinates';
import { greatCircleM } from '../../geo/sphere';
import type { BundledData } from '../../services/bundledData';
import type { Clock, Lifecycle } from '../../services/system';
import { DAY_MS } from '../../time/localDate';
import type { Areas } from '../areas/areas';
import { openBundledPlaces } from './bundledPlaces';
import { NEARBY_M, withoutDuplicates, type Place } from './place';

const MARK = 'placesNearby';
const FRESH_MS = 7 * DAY_MS;
/** A look-up reaches this much further than it must, so that it serves the walker for a while. */
const ROAM_M = 500;
export const LOOKUP_M = NEARBY_M + ROAM_M;

export interface Lookup {
  centre: LatLon;
  fetchedAt: number;
  areasRevision: unknown;
  places: Place[];
}

export interface PlaceCacheDeps {
  db: Database;
  bundledData: BundledData;
  areas: Pick<Areas, 'placesNear' | 'revision'>;
  clock: Clock;
  lifecycle: Lifecycle;
}

/** The places around the walker, kept for seven days or until an area is added or removed. */
export function createPlaceCache({ db, bundledData, areas, clock, lifecycle }: PlaceCacheDeps) {
  const bundled = openBundledPlaces(bundledData);
  let held: Lookup | null = null;

  /** Where a downloaded area has a bundled place too, the bundled one stands for both. */
  async function find(centre: LatLon): Promise<Place[]> {
    const found = await Promise.all([
      bundled.around(centre, LOOKUP_M),
      areas.placesNear(centre, LOOKUP_M),
    ]);
    return withoutDuplicates(
      found.flat().filter((place) => isPointWithinRadius(place, centre, LOOKUP_M)),
    );
  }

  const serves = ({ centre, fetchedAt }: Lookup, point: LatLon) =>
    Math.abs(clock.now() - fetchedAt) < FRESH_MS && greatCircleM(centre, point) <= ROAM_M;

  async function load({ lat, lon }: LatLon): Promise<Lookup> {
    const centre = { lat, lon };
    const stored = await readMark<Lookup>(db, MARK);
    const areasRevision = await areas.revision();
    if (stored && stored.areasRevision === areasRevision && serves(stored, centre)) return stored;

    const lookup = { centre, fetchedAt: clock.now(), areasRevision, places: await find(centre) };
    // An empty answer is asked for again, and in a pocket the disk is left to the fixes.
    if (lookup.places.length > 0 && lifecycle.foreground.get()) await writeMark(db, MARK, lookup);
    return lookup;
  }

  return {
    coverage: bundled.about,
    async around(point: LatLon): Promise<Lookup> {
      if (!held || !serves(held, point)) held = await load(point);
      return held;
    },
    /** Makes the next call go back to what is stored. */
    release: () => void (held = null),
  };
}
