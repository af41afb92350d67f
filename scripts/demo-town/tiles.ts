import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { TOWN_MIN_ZOOM, TOWN_TILES } from '../../dev/stand-ins/town/extent';
import type { MapFeature } from './layers';

/** Every vector tile that touches the town, at every zoom. */
export function* cutTiles(features: MapFeature[]) {
  const layers = [...new Set(features.map(({ layer }) => layer))];
  for (let z = TOWN_MIN_ZOOM; z <= TOWN_TILES.zoom; z++) {
    const indexes = layers.map((name) => {
      const shown = features.filter(({ layer, minZoom }) => layer === name && minZoom <= z);
      const index = new GeoJSONVT({
        type: 'FeatureCollection',
        features: shown.map(({ feature }) => feature),
      });
      return { name, index };
    });
    const up = TOWN_TILES.zoom - z;
    for (let x = TOWN_TILES.west >> up; x <= TOWN_TILES.east >> up; x++) {
      for (let y = TOWN_TILES.north >> up; y <= TOWN_TILES.south >> up; y++) {
        const filled = indexes.flatMap(({ name, index }) => {
          const tile = index.getTile(z, x, y);
          return tile?.features.length ? [[name, tile] as const] : [];
        });
        const bytes = fromGeojsonVt(Object.fromEntries(filled), { version: 2, extent: 4096 });
        yield { path: `${z}/${x}/${y}.pbf`, bytes };
      }
    }
  }
}
