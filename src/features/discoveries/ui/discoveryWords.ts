import { getGreatCircleBearing } from 'geolib';
import type { LatLon } from '../../../geo/coordinates';
import { compassWord } from '../../../text/compassWord';
import type { Discovery } from '../place';

const LOOKS = {
  park: { kind: 'Park', icon: 'tree', tone: 'accent' },
  trail: { kind: 'Trail', icon: 'mountain', tone: 'accent' },
  landmark: { kind: 'Landmark', icon: 'landmark', tone: 'info' },
} as const;

export function lookOf({ category, collectedAt }: Discovery) {
  return collectedAt === null ? LOOKS[category] : { ...LOOKS[category], tone: 'earned' as const };
}

export const directionOf = (from: LatLon, to: LatLon) =>
  compassWord(getGreatCircleBearing(from, to));
