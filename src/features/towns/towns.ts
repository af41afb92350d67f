import { first, type Database } from '../../db/database';
import type { LatLon } from '../../geo/coordinates';
import type { BundledData } from '../../services/bundledData';
import type { Sql } from '../../services/sql';
import { createGazetteer } from './gazetteer';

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

interface Deps {
  db: Database;
  bundledData: BundledData;
}

const COLUMNS = [
  'key',
  'name',
  'countryCode',
  'centerLat',
  'centerLon',
  'radiusM',
  'cellCount',
  'timeZone',
] as const satisfies (keyof Region)[];

export function createTowns({ db, bundledData }: Deps): Towns {
  return {
    at: createGazetteer(bundledData),
    async remember(sql, region) {
      await sql.run(
        `INSERT OR IGNORE INTO regions (${COLUMNS.join()}) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        COLUMNS.map((column) => region[column]),
      );
    },
    get: (key, sql = db) => first<Region>(sql, 'SELECT * FROM regions WHERE key = ?', [key]),
  };
}
