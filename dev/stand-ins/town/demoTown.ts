import type { LatLon } from '../../../src/geo/coordinates';
import { HOME } from './extent';
import { cutAt } from './paths';
import { streetPath } from './streetGraph';

export { HOME };

const TREPTOW_GATE = { lat: 53.55697, lon: 13.2553 };
const MONASTERY = { lat: 53.5597, lon: 13.2612 };
const FRIEDLAND_GATE = { lat: 53.5589, lon: 13.2649 };
const NEW_GATE = { lat: 53.5562, lon: 13.2657 };
const STARGARD_GATE = { lat: 53.5542, lon: 13.2613 };

/** 2 km from the market square, along the town wall, past the monastery and three gates. */
export function strollPath(): LatLon[] {
  const sights = [TREPTOW_GATE, MONASTERY, FRIEDLAND_GATE, NEW_GATE, STARGARD_GATE];
  return cutAt(streetPath(HOME, ...sights)!, 2000);
}

/** Two walks that show in the Map's first view and keep clear of the stroll. */
export function nearbyPaths(): [LatLon[], LatLon[]] {
  const at = (lat: number, lon: number) => ({ lat, lon });
  return [
    streetPath(
      at(53.5556, 13.2598),
      at(53.5552, 13.2568),
      at(53.5518, 13.2545),
      at(53.5505, 13.26),
    )!,
    streetPath(at(53.5602, 13.2552), at(53.5613, 13.2612), at(53.5607, 13.267))!,
  ];
}
