import { router } from 'expo-router';
import type { LatLon } from '../../../geo/coordinates';

/** Opens the list of the unfinished streets nearest to a point. */
export const openStreets = ({ lat, lon }: LatLon) =>
  router.push({ pathname: '/streets', params: { lat: lat.toFixed(5), lon: lon.toFixed(5) } });
