import { isInTown } from '../../dev/stand-ins/town/extent';
import { isBarred, roadClass } from './layers';
import type { OsmFeature } from './osm';

/** `[lat, lon]` in millionths of a degree. */
type Way = (readonly [number, number])[];

function walkableWay({ geometry, properties: tags }: OsmFeature): Way[] {
  const road = roadClass(tags);
  if (geometry.type !== 'LineString' || !road || road === 'motorway' || road === 'trunk') return [];
  if (isBarred(tags.foot ?? tags.access) || tags.service || tags.indoor) return [];
  const points = geometry.coordinates.map(([lon = 0, lat = 0]) => ({ lat, lon }));
  if (!points.every(isInTown)) return [];
  return [points.map(({ lat, lon }) => [Math.round(lat * 1e6), Math.round(lon * 1e6)])];
}

function largestNetwork(ways: Way[]): Way[] {
  const waysAt = new Map<string, Way[]>();
  for (const way of ways)
    for (const point of way) waysAt.set(point.join(), [...(waysAt.get(point.join()) ?? []), way]);

  const unvisited = new Set(ways);
  let largest: Way[] = [];
  for (const first of unvisited) {
    unvisited.delete(first);
    const network = [first];
    for (const way of network)
      for (const point of way)
        network.push(...waysAt.get(point.join())!.filter((other) => unvisited.delete(other)));
    if (network.length > largest.length) largest = network;
  }
  return largest;
}

/** The connected walkable ways, each as a flat list of steps from its previous point. */
export function packStreets(features: OsmFeature[]): number[][] {
  return largestNetwork(features.flatMap(walkableWay)).map((way) =>
    way.flatMap(([lat, lon], i) => [lat - (way[i - 1]?.[0] ?? 0), lon - (way[i - 1]?.[1] ?? 0)]),
  );
}
