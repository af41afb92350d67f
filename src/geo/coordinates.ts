export interface LatLon {
  lat: number;
  lon: number;
}

/** `west` is greater than `east` where the box crosses ±180°. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** `zoom` counts 256-point tiles, as Google Maps does, and may be fractional. */
export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

/** GeoJSON's layout: closed rings of `[lon, lat]`, the outline first, then its holes. */
export type Polygon = [number, number][][];

export function wrapLon(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

export function lonSpan({ west, east }: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

export function centreOf(bounds: Bounds): LatLon {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: wrapLon(bounds.west + lonSpan(bounds) / 2),
  };
}

/** The box around points that lie within half a turn of the first, or null if there are none. */
export function boundsOf(points: readonly LatLon[]): Bounds | null {
  const first = points[0];
  if (!first) return null;
  let [south, north, west, east] = [first.lat, first.lat, 0, 0];
  for (const { lat, lon } of points) {
    const offset = wrapLon(lon - first.lon);
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (offset < west) west = offset;
    if (offset > east) east = offset;
  }
  return { south, north, west: wrapLon(first.lon + west), east: wrapLon(first.lon + east) };
}

export const contains = (bounds: Bounds, { lat, lon }: LatLon) =>
  lat >= bounds.south &&
  lat <= bounds.north &&
  lonSpan({ ...bounds, east: lon }) <= lonSpan(bounds);
