import type { ExpressionSpecification, LayerSpecification, SourceSpecification } from 'maplibre-gl';
import type { Palette } from '../../../src/design/palette';
import { OPEN_FREE_MAP } from '../../../src/device/tiles/httpTileSource';
import { TOWN_BOUNDS, TOWN_MIN_ZOOM, TOWN_TILES } from '../../stand-ins/town/extent';

// MapLibre's tiles are 512 points wide, so each zoom here is one less than the app's.

/** Keeps MapLibre from asking for the tiles that only touch the town's edge. */
const EDGE_DEG = 1e-6;

const MAJOR = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];

/** Both sources follow the OpenMapTiles schema, so the same layers draw either. */
export function baseSource(online: boolean): SourceSpecification {
  if (online) return { type: 'vector', url: OPEN_FREE_MAP };
  const { west, south, east, north } = TOWN_BOUNDS;
  return {
    type: 'vector',
    tiles: [`${location.origin}/data/tiles/{z}/{x}/{y}.pbf`],
    bounds: [west + EDGE_DEG, south + EDGE_DEG, east - EDGE_DEG, north - EDGE_DEG],
    minzoom: TOWN_MIN_ZOOM,
    maxzoom: TOWN_TILES.zoom,
  };
}

const from = (layer: string, id = layer) => ({ id, source: 'base', 'source-layer': layer });
const isOneOf = (...classes: string[]): ExpressionSpecification => [
  'in',
  ['get', 'class'],
  ['literal', classes],
];

function widening(
  far: number | ExpressionSpecification,
  near: number | ExpressionSpecification,
): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.6], ['zoom'], 11, far, 18, near];
}

function streetWidth(edge: number) {
  const byClass = (major: number, minor: number, service: number): ExpressionSpecification => [
    'match',
    ['get', 'class'],
    MAJOR,
    major,
    'minor',
    minor,
    service,
  ];
  return widening(
    byClass(1.4 + edge / 2, 0.5 + edge / 2, 0.3),
    byClass(34 + edge, 24 + edge, 11 + edge),
  );
}

export function baseLayers(colors: Palette): LayerSpecification[] {
  const round = { 'line-cap': 'round', 'line-join': 'round' } as const;
  const isLine: ExpressionSpecification = ['!=', ['geometry-type'], 'Polygon'];
  const isStreet: ExpressionSpecification = [
    'all',
    isLine,
    ['any', isOneOf(...MAJOR, 'minor', 'service'), ['==', ['get', 'subclass'], 'pedestrian']],
  ];
  // With no glyph server in the style, MapLibre draws names in the page's own font.
  const name = { 'text-field': '{name}', 'text-font': ['TextStrong'] };
  const ink = {
    'text-color': colors.mapLabel,
    'text-halo-color': colors.ground,
    'text-halo-width': 1.4,
  };

  return [
    { id: 'ground', type: 'background', paint: { 'background-color': colors.ground } },
    {
      ...from('landcover'),
      type: 'fill',
      filter: isOneOf('grass', 'wood', 'wetland'),
      paint: { 'fill-color': colors.park },
    },
    { ...from('water'), type: 'fill', paint: { 'fill-color': colors.water } },
    {
      ...from('waterway'),
      type: 'line',
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
      paint: { 'line-color': colors.water, 'line-width': widening(0.8, 14) },
    },
    { ...from('building'), type: 'fill', paint: { 'fill-color': colors.building } },
    {
      ...from('transportation', 'path'),
      type: 'line',
      minzoom: 12,
      filter: ['all', isLine, isOneOf('path', 'track', 'rail')],
      paint: { 'line-color': colors.streetEdge, 'line-width': widening(0.6, 4) },
    },
    {
      ...from('transportation', 'street-edge'),
      type: 'line',
      filter: isStreet,
      layout: round,
      paint: { 'line-color': colors.streetEdge, 'line-width': streetWidth(3) },
    },
    {
      ...from('transportation', 'street'),
      type: 'line',
      filter: isStreet,
      layout: round,
      paint: { 'line-color': colors.street, 'line-width': streetWidth(0) },
    },
    {
      ...from('transportation_name'),
      type: 'symbol',
      minzoom: 13.5,
      layout: { ...name, 'symbol-placement': 'line', 'text-size': 11 },
      paint: ink,
    },
    {
      ...from('poi'),
      type: 'symbol',
      minzoom: 14.5,
      filter: isOneOf('park', 'attraction', 'museum', 'castle', 'place_of_worship'),
      layout: { ...name, 'text-size': 10.5, 'text-max-width': 8 },
      paint: ink,
    },
    { ...from('water_name'), type: 'symbol', layout: { ...name, 'text-size': 12 }, paint: ink },
    {
      ...from('place'),
      type: 'symbol',
      maxzoom: 13.5,
      filter: isOneOf('country', 'city', 'town', 'village', 'suburb'),
      layout: { ...name, 'text-size': 13 },
      paint: ink,
    },
  ];
}

/** What the app draws: fills, then lines, each in the order given. */
export const overlayLayers: LayerSpecification[] = [
  {
    id: 'fills',
    type: 'fill',
    source: 'fills',
    layout: { 'fill-sort-key': ['get', 'order'] },
    // Antialiasing is a stroke, which would show the hairlines that join the fog's islands.
    paint: { 'fill-color': ['get', 'color'], 'fill-antialias': false },
  },
  {
    id: 'lines',
    type: 'line',
    source: 'lines',
    layout: { 'line-sort-key': ['get', 'order'], 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
  },
];
