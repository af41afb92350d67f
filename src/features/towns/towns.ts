import type { LatLon } from '../../geo/coordinates';
import type { Sql } from '../../services/sql';

export interface Region {
  key: string;
  name: string;
  countryCode: string;
  centerLat: number;
  centerLon: number;
  radiusM: number;
  cellCount: number;
  timeZone: string;
}

export interface TownMatch {
  region: Region;
  /** Whether the point lies within the town's radius, and not merely near it. */
  inside: boolean;
}

export interface Towns {
  /** Reads only the gazetteer, so it may be called inside a transaction. */
  at(point: LatLon): Promise<TownMatch>;
  /** Caches the town in `regions`, for rows that are about to name it. */
  remember(sql: Sql, region: Region): Promise<void>;
  get(key: string, sql?: Sql): Promise<Region | null>;
}

export function createTowns(_deps: object) {
  return {} as Towns;
}
