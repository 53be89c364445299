import type { LineLayerSpecification } from '@maplibre/maplibre-react-native';
import type { LineString } from 'geojson';
import type { Bounds } from '@garage/core/map/mercator';
import type { Position } from '@garage/core/measures/geo';
import type { Camera, LngLat } from './types';

export const ZOOM_LIMITS = { minZoom: 3, maxZoom: 18 };
export const MOVE_MS = 450;

// About 50 m, so that fitting to a single point does not zoom in without end.
const FIT_MARGIN_DEGREES = 0.0005;
const FIT_PADDING = { top: 64, right: 36, bottom: 36, left: 36 };

export const toLngLat = ({ lat, lng }: Position): LngLat => [lng, lat];

/** A map that was dragged round the world reports longitudes past 180°. */
export const toPosition = ([lng, lat]: LngLat): Position => ({ lat, lng: lng - 360 * Math.round(lng / 360) });

/** A camera in MapLibre's terms. */
export function stopOf(
  camera: Camera,
): { center: LngLat; zoom: number } | { bounds: Bounds; padding: typeof FIT_PADDING } {
  if ('center' in camera) return { center: toLngLat(camera.center), zoom: camera.zoom };
  const [lats, lngs] = [camera.fit.map(({ lat }) => lat), camera.fit.map(({ lng }) => lng)];
  const bounds: Bounds = [
    Math.min(...lngs) - FIT_MARGIN_DEGREES,
    Math.max(-90, Math.min(...lats) - FIT_MARGIN_DEGREES),
    Math.max(...lngs) + FIT_MARGIN_DEGREES,
    Math.min(90, Math.max(...lats) + FIT_MARGIN_DEGREES),
  ];
  return { bounds, padding: FIT_PADDING };
}

export const LINE_ID = 'straight-line';

export const lineThrough = (positions: Position[]): LineString => ({
  type: 'LineString',
  coordinates: positions.map(toLngLat),
});

export const lineLayer = (color: string): LineLayerSpecification => ({
  id: LINE_ID,
  source: LINE_ID,
  type: 'line',
  layout: { 'line-cap': 'round' },
  paint: { 'line-color': color, 'line-width': 4, 'line-dasharray': [1, 2] },
});
