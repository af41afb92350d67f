import type { Feature, Geometry, Position } from 'geojson';
import { boundsOf, centreOf } from '../../src/geo/coordinates';
import type { OsmFeature, Tags } from './osm';

/** A feature in the OpenMapTiles schema, with the layer and zooms that hold it. */
export interface MapFeature {
  layer: string;
  minZoom: number;
  feature: Feature;
}

type Classes = Record<string, string>;

/** Each class of the schema, with the OpenStreetMap values that it stands for. */
const ROADS: Classes = {
  motorway: 'motorway motorway_link',
  trunk: 'trunk trunk_link',
  primary: 'primary primary_link',
  secondary: 'secondary secondary_link',
  tertiary: 'tertiary tertiary_link',
  minor: 'unclassified residential living_street road',
  service: 'service',
  track: 'track',
  path: 'pedestrian path footway cycleway steps bridleway',
};
const LANDCOVER: Classes = {
  wood: 'wood forest',
  grass: 'grass grassland meadow park garden allotments village_green recreation_ground scrub',
  wetland: 'wetland',
  sand: 'sand beach',
};
const POIS: Classes = {
  park: 'park',
  garden: 'garden',
  attraction: 'attraction viewpoint',
  museum: 'museum',
  art_gallery: 'artwork gallery',
  castle: 'castle ruins',
  monument: 'monument',
  place_of_worship: 'place_of_worship',
};
const ROAD_ZOOMS: Record<string, number> = {
  tertiary: 11,
  minor: 12,
  service: 13,
  track: 13,
  path: 13,
};

function classify(classes: Classes, ...values: (string | undefined)[]) {
  for (const [name, members] of Object.entries(classes)) {
    const subclass = members.split(' ').find((member) => values.includes(member));
    if (subclass) return { class: name, subclass };
  }
  return null;
}

export const roadClass = (tags: Tags) => classify(ROADS, tags.highway)?.class;
export const isBarred = (access: string | undefined) => access === 'no' || access === 'private';

function middleOf(ring: Position[]): Geometry {
  const { lat, lon } = centreOf(boundsOf(ring.map(([lon = 0, lat = 0]) => ({ lat, lon })))!);
  return { type: 'Point', coordinates: [lon, lat] };
}

export function toMapFeatures({ geometry, properties: tags }: OsmFeature): MapFeature[] {
  const { name } = tags;
  const found: MapFeature[] = [];

  function add(layer: string, minZoom: number, fields: Tags, shape = geometry) {
    const properties = Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
    found.push({ layer, minZoom, feature: { type: 'Feature', geometry: shape, properties } });
  }

  function addPoi(point: Geometry) {
    const poi = classify(POIS, tags.leisure, tags.tourism, tags.historic, tags.amenity);
    if (poi && name) add('poi', 14, { ...poi, name }, point);
  }

  if (geometry.type === 'Point') {
    addPoi(geometry);
    if (tags.place && name) add('place', 0, { class: tags.place, name });
  }

  if (geometry.type === 'LineString') {
    const brunnel = ['bridge', 'tunnel'].find((key) => tags[key] && tags[key] !== 'no');
    const road = roadClass(tags);
    if (road && tags.area !== 'yes') {
      const kind = { class: road, subclass: road === 'path' ? tags.highway : undefined };
      const access = isBarred(tags.access) ? 'no' : undefined;
      const { foot, service } = tags;
      add('transportation', ROAD_ZOOMS[road] ?? 0, { ...kind, brunnel, access, foot, service });
      if (name) add('transportation_name', 13, { ...kind, name });
    }
    if (tags.railway === 'rail') add('transportation', 12, { class: 'rail', brunnel });
    if (tags.waterway) add('waterway', 12, { class: tags.waterway, brunnel, name });
  }

  if (geometry.type === 'MultiPolygon') {
    const middle = middleOf(geometry.coordinates[0]![0]!);
    const cover = classify(LANDCOVER, tags.landuse, tags.natural, tags.leisure);
    addPoi(middle);
    if (cover) add('landcover', cover.class === 'wood' ? 0 : 11, cover);
    if (tags.building) add('building', 14, {});
    if (tags.leisure === 'nature_reserve') add('park', 12, { class: tags.leisure, name });
    if (tags.natural === 'water' || tags.waterway === 'riverbank') {
      add('water', 0, { class: 'lake' });
      if (name) add('water_name', 12, { class: 'lake', name }, middle);
    }
  }
  return found;
}
