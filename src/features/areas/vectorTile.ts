import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { TILE_UNITS } from './tileGrid';

const TYPES = { point: 1, line: 2 };
/** No count or coordinate in a sound geometry comes near this. */
const LARGEST_IN_GEOMETRY = 2 ** 20;

export type Tags = Record<string, string | number | boolean | undefined>;
export type FeaturesOf = ReturnType<typeof openTile>;

class WaryReader extends PbfReader {
  largest = Infinity;

  override readVarint(isSigned?: boolean): number {
    const value = super.readVarint(isSigned);
    if (value > this.largest) throw new Error('A geometry is damaged.');
    return value;
  }
}

/**
 * The decoder trusts the lengths and counts that it reads: it would run on past the end of a cut
 * file, and fill the memory with the points of a damaged line. Here both throw.
 */
export function openTile(bytes: Uint8Array) {
  const reader = new WaryReader(bytes);
  reader.readFields(() => undefined, null);
  if (reader.pos !== bytes.length) throw new Error('The tile is cut short.');
  reader.pos = 0;
  const { layers } = new VectorTile(reader);

  function linesOf(feature: VectorTileFeature): [number, number][][] {
    reader.largest = LARGEST_IN_GEOMETRY;
    const lines = feature.loadGeometry();
    reader.largest = Infinity;
    const scale = TILE_UNITS / feature.extent;
    return lines.map((line) => line.map(({ x, y }) => [x * scale, y * scale]));
  }

  return function* featuresOf(layerName: string, kind: keyof typeof TYPES) {
    const layer = layers[layerName];
    for (let i = 0; layer && i < layer.length; i++) {
      const feature = layer.feature(i);
      if (feature.type === TYPES[kind])
        yield { tags: feature.properties as Tags, lines: () => linesOf(feature) };
    }
  };
}
