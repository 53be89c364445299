import type * as MapLibre from 'maplibre-gl';

// Served as it ships. Bundling it again would only slow the build.
const LIBRARY_URL = '/vendor/maplibre-gl.mjs';

/** `MapView` draws nothing until this is loaded. */
export let mapLibre: typeof MapLibre;

export async function loadMapLibre(): Promise<void> {
  mapLibre = (await import(/* @metro-ignore */ LIBRARY_URL)) as typeof MapLibre;
  mapLibre.setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
}
