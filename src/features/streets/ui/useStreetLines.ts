import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useColors } from '../../../design/theme';
import type { Viewport } from '../../../geo/coordinates';
import type { MapLine } from '../../../services/mapView';
import { useFeatures } from '../../../useFeatures';
import { tilesIn } from '../../areas/tileGrid';
import { TILE_CREDIT } from '../../areas/ui/useGetArea';
import { useStreetsShown } from './queries';

/** Farther out, a city's streets would run together and be too many to draw. */
export const STREETS_FROM_ZOOM = 13.5;
const BOLD_FROM_ZOOM = 15.5;

const loaded = (results: UseQueryResult<Pick<MapLine, 'id' | 'paths'>>[]) =>
  results.flatMap(({ data }) => (data?.paths.length ? data : []));

/** Read tile by tile, so that a pan loads only what comes into view. */
export function useStreetLines(viewport: Viewport | null): readonly MapLine[] {
  const { streets } = useFeatures();
  const color = useColors().missedStreet;
  const drawn = useStreetsShown() && viewport && viewport.zoom >= STREETS_FROM_ZOOM;
  const width = drawn && viewport.zoom >= BOLD_FROM_ZOOM ? 3 : 2;
  const tiles = useQueries({
    queries: (drawn ? tilesIn(viewport.bounds) : []).map((tile) => ({
      queryKey: ['streetLines', tile],
      queryFn: async () => ({ id: `streets-${tile}`, paths: await streets.strokesIn(tile) }),
      meta: { topics: ['streets'] },
    })),
    combine: loaded,
  });
  return useMemo(
    () => tiles.map((tile) => ({ ...tile, color, width, credit: TILE_CREDIT })),
    [tiles, color, width],
  );
}
