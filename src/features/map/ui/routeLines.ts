import type { Palette } from '../../../design/palette';
import type { MapLine } from '../../../services/mapView';

/** A route as every map draws it: a line on a contrasting casing. */
export function routeLines(paths: MapLine['paths'], colors: Palette): MapLine[] {
  const drawn = paths.filter((path) => path.length > 1);
  if (drawn.length === 0) return [];
  return [
    { id: 'route-casing', paths: drawn, color: colors.routeCasing, width: 5 },
    { id: 'route', paths: drawn, color: colors.route, width: 3 },
  ];
}
