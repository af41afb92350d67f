import type { Bounds, LatLon } from '../../geo/coordinates';
import type { Region } from '../towns/towns';

export interface ExploredTown {
  region: Region;
  /** To one decimal. Null outside the town, where screens say "Near" it. */
  percent: number | null;
  clearedM2: number;
}

export interface Explored {
  at(point: LatLon): Promise<ExploredTown>;
  /** Most cleared first. `bounds` frames the cleared ground. */
  visited(): Promise<(ExploredTown & { bounds: Bounds })[]>;
}

export function createExplored(_deps: object) {
  return {} as Explored;
}
