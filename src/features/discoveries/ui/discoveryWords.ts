import { getGreatCircleBearing } from 'geolib';
import type { LatLon } from '../../../geo/coordinates';
import type { Discovery } from '../place';

const LOOKS = {
  park: { kind: 'Park', icon: 'tree', tone: 'accent' },
  trail: { kind: 'Trail', icon: 'mountain', tone: 'accent' },
  landmark: { kind: 'Landmark', icon: 'landmark', tone: 'info' },
} as const;

const DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export function lookOf({ category, collectedAt }: Discovery) {
  return collectedAt === null ? LOOKS[category] : { ...LOOKS[category], tone: 'earned' as const };
}

export const directionOf = (from: LatLon, to: LatLon) =>
  DIRECTIONS[Math.round(getGreatCircleBearing(from, to) / 45) % 8];
