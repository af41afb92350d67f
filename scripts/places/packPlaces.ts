import type { Coverage, PlaceRow } from '../../src/features/discoveries/bundledPlaces';
import type { Place } from '../../src/features/discoveries/place';
import { packPoints } from '../packPoints';

const ROWS_PER_PAGE = 48;

export function packPlaces(places: readonly Place[], coverage: Coverage): Uint8Array {
  const points = places.map(({ id, name, category, lat, lon }) => {
    const row: PlaceRow = [id, name, category, lat, lon];
    return { lat, lon, reachM: 0, row };
  });
  return packPoints(points, ROWS_PER_PAGE, coverage);
}
