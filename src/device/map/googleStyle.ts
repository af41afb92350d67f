import type { MapStyleElement } from 'react-native-maps';
import type { Palette } from '../../design/palette';

const paint = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const hide = (featureType: string, elementType: string) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** Warm ground and outlined streets, which still show through the fog. Later rules win. */
export function googleStyle(palette: Palette): MapStyleElement[] {
  return [
    paint('all', 'geometry', palette.ground),
    paint('landscape.man_made', 'geometry.stroke', palette.building),
    paint('poi.park', 'geometry', palette.park),
    paint('water', 'geometry', palette.water),
    paint('road', 'geometry.fill', palette.street),
    paint('road', 'geometry.stroke', palette.streetEdge),
    paint('transit.line', 'geometry', palette.building),
    paint('administrative', 'geometry.stroke', palette.streetEdge),
    paint('all', 'labels.text.fill', palette.mapLabel),
    paint('all', 'labels.text.stroke', palette.ground),
    hide('all', 'labels.icon'),
    hide('poi.business', 'all'),
    hide('administrative.land_parcel', 'all'),
  ];
}
