import { useMemo } from 'react';
import { useScheme } from '../../../design/theme';
import type { Viewport } from '../../../geo/coordinates';
import type { MapMarker } from '../../../services/mapView';
import { HomePin } from './HomePin';
import { openStreets } from './openStreets';
import { useHome, useStreetsShown } from './queries';

const HOME_FROM_ZOOM = 11;

export function useHomeMarkers(viewport: Viewport | null): readonly MapMarker[] {
  const drawn = useStreetsShown() && !!viewport && viewport.zoom >= HOME_FROM_ZOOM;
  const home = useHome(drawn).data;
  const scheme = useScheme();
  return useMemo((): MapMarker[] => {
    if (!drawn || !home) return [];
    const { lat, lon } = home;
    const [render, onPress] = [() => <HomePin />, () => openStreets(home)];
    return [{ id: `home-${scheme}`, label: 'Home', anchor: 'bottom', lat, lon, render, onPress }];
  }, [drawn, home, scheme]);
}
