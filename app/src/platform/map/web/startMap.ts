import type { Map as WebMap, MapMouseEvent } from 'maplibre-gl';
import { stopOf, toPosition, ZOOM_LIMITS } from '../geometry';
import { mapLibre } from '../mapLibre.web';
import type { CanvasProps } from '../types';

const LONG_PRESS_MS = 600;

/** Makes an empty map that reports to the latest props. Throws where there is no WebGL. */
export function startMap(container: HTMLElement, props: () => CanvasProps): WebMap {
  const stop = stopOf(props().camera);
  const map = new mapLibre.Map({
    container,
    style: { version: 8, sources: {}, layers: [] },
    ...('bounds' in stop ? { bounds: stop.bounds, fitBoundsOptions: { padding: stop.padding } } : stop),
    ...ZOOM_LIMITS,
    locale: { 'Map.Title': props().label },
    attributionControl: false,
    renderWorldCopies: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  function reportViewport(): void {
    // A screen beneath the top one has no size.
    if (container.clientWidth === 0) return;
    const [southWest, northEast] = map.getBounds().toArray();
    props().onMove({
      center: toPosition(map.getCenter().toArray()),
      zoom: map.getZoom(),
      bounds: [...southWest, ...northEast],
    });
  }
  void map.once('style.load', reportViewport);
  map.on('moveend', reportViewport);

  map.on('error', (event) => {
    if (!props().hasStreets) console.error(event.error);
    else if ('sourceId' in event || 'url' in event.error) props().onTiles(false);
    else props().onStyleFailure();
  });
  map.on('sourcedata', (event) => {
    if (event.tile && event.source.type !== 'geojson') props().onTiles(true);
  });

  reportPresses(map, props);
  return map;
}

function reportPresses(map: WebMap, props: () => CanvasProps): void {
  const report = (handler: 'onPress' | 'onLongPress') => (event: MapMouseEvent) => {
    const { target } = event.originalEvent;
    const isOnMarker = target instanceof Element && target.closest('.maplibregl-marker');
    if (!isOnMarker) props()[handler]?.(toPosition(event.lngLat.toArray()));
  };
  map.on('click', report('onPress'));
  // MapLibre counts a held finger as a right click, but not a held mouse button.
  map.on('contextmenu', report('onLongPress'));
  let holding: ReturnType<typeof setTimeout> | undefined;
  map.on('mousedown', (event) => {
    if (event.originalEvent.button === 0) holding = setTimeout(() => report('onLongPress')(event), LONG_PRESS_MS);
  });
  for (const type of ['mouseup', 'mouseout', 'dragstart', 'remove'] as const) map.on(type, () => clearTimeout(holding));
}
