import { execFileSync } from 'node:child_process';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

export type Tags = Record<string, string | undefined>;
export type OsmFeature = Feature<Geometry, Tags>;

/** A closed way comes twice, as a line and as an area. Needs osmium-tool. */
export function readOsm(path: string): OsmFeature[] {
  const json = execFileSync('osmium', ['export', '-f', 'geojson', path], { maxBuffer: Infinity });
  return (JSON.parse(json.toString()) as FeatureCollection<Geometry, Tags>).features;
}
