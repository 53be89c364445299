import type * as MapLibre from 'maplibre-gl';

/** `MapView` draws nothing until this is loaded. */
export let mapLibre: typeof MapLibre;

export async function loadMapLibre(): Promise<void> {
  mapLibre = await import('maplibre-gl');
  mapLibre.setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
}
