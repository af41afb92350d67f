import type { Category } from '../../src/features/discoveries/place';

export type Tags = Record<string, string | undefined>;

const oneOf =
  (...values: string[]) =>
  (value: string | undefined) =>
    values.includes(value ?? '');

const isClosed = oneOf('no', 'private');
const isPark = oneOf('park', 'garden', 'nature_reserve');
const isSight = oneOf('attraction', 'museum', 'viewpoint', 'artwork');
const isPath = oneOf('path', 'footway', 'track', 'bridleway');
const NOT_FOR_WALKING = /^(motorway|trunk|construction|proposed|abandoned|raceway|bus)/;

export function isWalkable(tags: Tags): boolean {
  return (
    !!tags.highway && !NOT_FOR_WALKING.test(tags.highway) && !isClosed(tags.foot ?? tags.access)
  );
}

export function categoryOf(tags: Tags): Category | null {
  if (isPath(tags.highway)) return isWalkable(tags) && tags.footway !== 'sidewalk' ? 'trail' : null;
  if (isClosed(tags.access)) return null;
  if (isPark(tags.leisure)) return 'park';
  // These name people who were murdered, and are nothing to collect.
  if ((tags['memorial:type'] ?? tags.memorial) === 'stolperstein') return null;
  const isLandmark =
    isSight(tags.tourism) ||
    (tags.historic ?? 'no') !== 'no' ||
    oneOf('place_of_worship', 'fountain')(tags.amenity) ||
    oneOf('church', 'cathedral')(tags.building) ||
    tags.natural === 'peak' ||
    tags.man_made === 'lighthouse';
  return isLandmark ? 'landmark' : null;
}
