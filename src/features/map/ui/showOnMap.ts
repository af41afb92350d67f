import { router } from 'expo-router';
import { createLive } from '../../../live/live';
import type { MapLine } from '../../../services/mapView';
import type { Sight } from '../camera';

export interface MapSubject {
  sight: Sight;
  /** Drawn and named on the Map until the user closes it or leaves. */
  highlight?: { title: string; paths: MapLine['paths'] };
}

export const mapSubject = createLive<MapSubject | null>(null);

export function goToMap() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Opens the Map on a town, a walk, a street or a place. */
export function showOnMap(subject: MapSubject) {
  mapSubject.set(subject);
  goToMap();
}
