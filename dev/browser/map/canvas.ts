import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapLibre, StyleSpecification } from 'maplibre-gl';
import { palettes, type Scheme } from '../../../src/design/palette';
import { wrapLon, type Viewport } from '../../../src/geo/coordinates';
import type { MapCamera, MapFill, MapLine } from '../../../src/services/mapView';
import { baseLayers, baseSource, overlayLayers } from './style';
import { thriftyMap } from './thriftyMap';

const EASE_MS = 450;
const FLY_MS = 1400;
const NOTHING: FeatureCollection = { type: 'FeatureCollection', features: [] };

export type Canvas = ReturnType<typeof createCanvas>;

/** One MapLibre map, in the app's terms. */
function createCanvas(element: HTMLElement) {
  const isShown = () => element.style.opacity === '1';

  function tilesAreComing(map: MapLibre) {
    if (!map.getSource('lines')) return false;
    if (!isShown()) return !map.areTilesLoaded();
    return !map.isSourceLoaded('fills') || !map.isSourceLoaded('lines');
  }

  const options = {
    container: element,
    attributionControl: false,
    trackResize: false,
    dragRotate: false,
    boxZoom: false,
    maxPitch: 0,
    maxZoom: 19,
    fadeDuration: 0,
    validateStyle: false,
  } as const;
  const map = thriftyMap(options, tilesAreComing);
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // A tile that fails leaves blank ground under the fog, as on a phone.
  map.on('error', ({ error }) => console.warn(error.message));

  const drawn = { fills: NOTHING, lines: NOTHING };
  let look = '';

  function draw(source: keyof typeof drawn, features: FeatureCollection['features']) {
    drawn[source] = { type: 'FeatureCollection', features };
    void map.getSource<GeoJSONSource>(source)?.setData(drawn[source]);
  }

  map.on('style.load', () => {
    draw('fills', drawn.fills.features);
    draw('lines', drawn.lines.features);
  });
  // The base map loads first, and must not show without its fog.
  map.on('render', () => {
    if (isShown() || !map.getSource('fills') || !map.isSourceLoaded('fills')) return;
    element.style.opacity = '1';
    performance.mark('fog drawn');
  });
  map.on('dataloading', () => (element.ariaBusy = 'true'));
  map.on('movestart', () => (element.ariaBusy = 'true'));
  map.on('idle', () => (element.ariaBusy = 'false'));

  return {
    map,
    element,
    setLook(scheme: Scheme, online: boolean) {
      if (look === (look = `${scheme} ${online}`)) return;
      const style: StyleSpecification = {
        version: 8,
        transition: { duration: 0 },
        sources: {
          base: baseSource(online),
          fills: { type: 'geojson', data: drawn.fills, tolerance: 0, buffer: 4, maxzoom: 19 },
          lines: { type: 'geojson', data: drawn.lines, buffer: 16 },
        },
        layers: [...baseLayers(palettes[scheme]), ...overlayLayers],
      };
      map.setStyle(style);
    },
    setInteractive(interactive: boolean) {
      const { dragPan, scrollZoom, doubleClickZoom, touchZoomRotate, keyboard } = map;
      for (const gesture of [dragPan, scrollZoom, doubleClickZoom, touchZoomRotate, keyboard])
        if (interactive) gesture.enable();
        else gesture.disable();
      map.getCanvas().tabIndex = interactive ? 0 : -1;
      map.getCanvas().style.pointerEvents = interactive ? '' : 'none';
    },
    drawFills: (fills: readonly MapFill[]) =>
      draw(
        'fills',
        fills.map(({ polygons, color }, order) => ({
          type: 'Feature',
          properties: { color, order },
          geometry: { type: 'MultiPolygon', coordinates: [...polygons] },
        })),
      ),
    drawLines: (lines: readonly MapLine[]) =>
      draw(
        'lines',
        lines.map(({ paths, color, width }, order) => ({
          type: 'Feature',
          properties: { color, width, order },
          geometry: {
            type: 'MultiLineString',
            coordinates: paths.map((path) =>
              path.map(({ lat, lon }) => [path[0]!.lon + wrapLon(lon - path[0]!.lon), lat]),
            ),
          },
        })),
      ),
    moveTo({ lat, lon, zoom }: MapCamera, animated: boolean) {
      const camera = { center: { lat, lon }, zoom: zoom - 1 };
      if (!animated) map.jumpTo(camera);
      else if (map.getBounds().contains(camera.center))
        map.easeTo({ ...camera, duration: EASE_MS, easing: (t) => t * (2 - t) });
      else map.flyTo({ ...camera, duration: FLY_MS });
    },
    camera(): MapCamera {
      const { lat, lng } = map.getCenter();
      return { lat, lon: wrapLon(lng), zoom: map.getZoom() + 1 };
    },
    viewport(): Viewport {
      const [[west, south], [east, north]] = map.getBounds().toArray();
      const sides =
        east - west >= 360
          ? { west: -180, east: 180 }
          : { west: wrapLon(west), east: wrapLon(east) };
      return { bounds: { south, north, ...sides }, zoom: map.getZoom() + 1 };
    },
  };
}

const spare: Canvas[] = [];

/** A new map compiles its shaders, which takes a second without a GPU, so screens pass theirs on. */
export function borrowCanvas(host: HTMLElement): Canvas {
  const used = spare.pop();
  const element = used?.element ?? document.createElement('div');
  element.classList.add('map-canvas');
  element.style.opacity = '0';
  element.ariaBusy = 'true';
  host.prepend(element);
  used?.map.resize();
  return used ?? createCanvas(element);
}

export function returnCanvas(canvas: Canvas) {
  canvas.map.stop();
  canvas.element.remove();
  spare.push(canvas);
}
