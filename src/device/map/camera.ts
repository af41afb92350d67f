import type { Camera, EdgePadding, Region } from 'react-native-maps';
import { wrapLon } from '../../geo/coordinates';
import { latToY, TILE_POINTS, yToLat } from '../../geo/mercator';
import type { MapCamera } from '../../services/mapView';

export type Provider = 'google' | 'apple';

export interface Size {
  width: number;
  height: number;
}

/** Apple Maps adds the safe areas to the padding, and can fit no region once nothing is left. */
const SMALLEST_UNPADDED_HEIGHT = { google: 40, apple: 140 };

const degreesAcross = (zoom: number, width: number) => (360 * width) / (TILE_POINTS * 2 ** zoom);

/** Padding lifts the map's credit, but also moves its centre, unless the top has as much. */
export function paddingFor(bottomInset: number, { height }: Size, provider: Provider): EdgePadding {
  const room = height - SMALLEST_UNPADDED_HEIGHT[provider];
  const inset = Math.max(0, Math.min(bottomInset, room / 2));
  return { top: inset, bottom: inset, left: 0, right: 0 };
}

export function googleCamera({ lat, lon, zoom }: MapCamera): Camera {
  return { center: { latitude: lat, longitude: lon }, zoom, heading: 0, pitch: 0 };
}

/** Apple Maps has no zoom. It fits a region, and a flat one fits by its width alone. */
export function appleRegion({ lat, lon, zoom }: MapCamera, { width }: Size): Region {
  const longitudeDelta = Math.min(360, degreesAcross(zoom, width));
  return { latitude: lat, longitude: lon, longitudeDelta, latitudeDelta: longitudeDelta / 1000 };
}

/** The region itself is no viewport: it leaves out what lies under the padding. */
export function cameraOf(region: Region, { width }: Size, provider: Provider): MapCamera {
  const { latitude, latitudeDelta, longitudeDelta } = region;
  // Android's span is negative across ±180°.
  const across = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  // Google gives the mean of the edges' latitudes, which lies nearer the equator than the middle.
  const middleY = (latToY(latitude - latitudeDelta / 2) + latToY(latitude + latitudeDelta / 2)) / 2;
  return {
    lat: provider === 'google' ? yToLat(middleY) : latitude,
    lon: wrapLon(region.longitude),
    zoom: Math.log2(degreesAcross(0, width) / across),
  };
}
