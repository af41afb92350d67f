import type * as MapLibre from 'maplibre-gl';
import { importVendor } from '../importVendor';

/** Loaded before the app starts. */
export let mapLibre: typeof MapLibre;

export async function loadMapLibre() {
  mapLibre = await importVendor('maplibre-gl.mjs');
  mapLibre.setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
}
