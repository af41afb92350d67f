import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import type { LatLon } from '../../../src/geo/coordinates';
import type { TileReader } from '../tileSource';

/** A line, or a single point, with its OpenMapTiles fields. */
export type Drawn = { path: readonly LatLon[] } & Record<string, unknown>;

function toFeature({ path, ...properties }: Drawn): Feature {
  const coordinates = path.map(({ lat, lon }) => [lon, lat]);
  return {
    type: 'Feature',
    properties,
    geometry:
      path.length > 1
        ? { type: 'LineString', coordinates }
        : { type: 'Point', coordinates: coordinates[0]! },
  };
}

/** Real vector tiles, buffers and all, of a town that a test or a benchmark makes up. */
export function drawnTiles(layers: Record<string, readonly Drawn[]>): TileReader {
  const indexes = Object.entries(layers).map(([name, drawn]) => ({
    name,
    index: new GeoJSONVT({ type: 'FeatureCollection', features: drawn.map(toFeature) }),
  }));
  return async (x, y) => {
    const filled = indexes.flatMap(({ name, index }) => {
      const tile = index.getTile(14, x, y);
      return tile?.features.length ? [[name, tile] as const] : [];
    });
    return fromGeojsonVt(Object.fromEntries(filled), { version: 2, extent: 4096 });
  };
}
