import { openPointFile } from '../../db/pointFile';
import type { BundledData } from '../../services/bundledData';
import type { Category, Place } from './place';

export type PlaceRow = [id: string, name: string, category: Category, lat: number, lon: number];

/** One entry for each map extract that the file was built from. */
export type Coverage = { name: string; places: number }[];

export function openBundledPlaces(bundledData: BundledData) {
  return openPointFile<PlaceRow, Place, Coverage>(
    () => bundledData.open('places'),
    ([id, name, category, lat, lon]) => ({ id, name, category, lat, lon }),
  );
}
