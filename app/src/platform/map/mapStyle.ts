import type {
  LayerSpecification,
  LineLayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import type { Place } from './gazetteer';
import type { Outline } from './outlineSources';
import type { Palette } from './palettes';
import { PLACE_KINDS } from './placeKinds';

/** What every map draws with no network. */
export interface Geography {
  outline: Outline;
  places: Place[];
}

// Closer than these, the outline would be visibly off: its coast beside a street map's, and its roads beside a pin.
const COAST_UNTIL_ZOOM = 9;
const ROADS_UNTIL_ZOOM = 14.5;
const LAST_ZOOM = 24;

const dotOf = ({ kind, lat, lng }: Place): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties: { kind },
});

type SourceId = keyof Outline;

const fill = (id: SourceId, color: string): LayerSpecification => ({
  id,
  source: id,
  type: 'fill',
  paint: { 'fill-color': color },
});

/** `far` is its width over the whole country, and `near` over a town. */
const stroke = (id: SourceId, color: string, far: number, near: number): LineLayerSpecification => ({
  id: `${id}-${near}`,
  source: id,
  type: 'line',
  layout: { 'line-join': 'round', 'line-cap': 'round' },
  paint: { 'line-color': color, 'line-width': ['interpolate', ['exponential', 1.4], ['zoom'], 5, far, 13, near] },
});

const landLayers = (palette: Palette): LayerSpecification[] => [
  fill('outline-sea', palette.water),
  fill('outline-neighbours', palette.abroad),
  stroke('outline-neighbours', palette.faintBorder, 1, 2),
  fill('outline-georgia', palette.land),
  fill('outline-built-up', palette.builtUp),
  stroke('outline-georgia', palette.border, 1, 2),
];

const sketchLayers = (palette: Palette): LayerSpecification[] => [
  ...[
    fill('outline-lakes', palette.water),
    stroke('outline-rivers', palette.water, 0.8, 14),
    stroke('outline-roads', palette.roadEdge, 0.8, 7),
    stroke('outline-highways', palette.roadEdge, 1.8, 9),
    stroke('outline-roads', palette.road, 0.3, 5),
    stroke('outline-highways', palette.highway, 1.2, 7),
  ].map((layer) => ({ ...layer, maxzoom: ROADS_UNTIL_ZOOM })),
  ...(['village', 'town', 'city', 'capital'] as const).map((kind): LayerSpecification => ({
    id: `outline-${kind}`,
    source: 'outline-towns',
    type: 'circle',
    filter: ['==', ['get', 'kind'], kind],
    minzoom: PLACE_KINDS[kind].from,
    maxzoom: PLACE_KINDS[kind].until,
    paint: {
      'circle-radius': PLACE_KINDS[kind].fontSize / 2 - 4,
      'circle-color': palette.builtUp,
      'circle-stroke-color': palette.faintInk,
      'circle-stroke-width': 1.25,
    },
  })),
];

/** The bundled outline, beneath the street style if there is one. The sketch adds rivers, main roads and towns. */
export function mapStyle(
  palette: Palette,
  { outline, places }: Geography,
  streets: StyleSpecification | null,
  hasSketch: boolean,
): StyleSpecification {
  // Always stated, because on a change of style MapLibre keeps a limit that the new one leaves out.
  const maxzoom = hasSketch ? LAST_ZOOM : COAST_UNTIL_ZOOM;
  const towns: SourceSpecification = {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: places.map(dotOf) },
    maxzoom: 12,
  };
  return {
    ...streets,
    version: 8,
    sources: { ...outline, 'outline-towns': towns, ...streets?.sources },
    layers: [
      {
        id: 'outline-ground',
        type: 'background',
        paint: { 'background-color': hasSketch ? palette.abroad : palette.builtUp },
      },
      ...landLayers(palette).map((layer) => ({ ...layer, maxzoom })),
      ...(hasSketch ? sketchLayers(palette) : []),
      // The street style's own ground would hide the outline.
      ...(streets?.layers.filter(({ type }) => type !== 'background') ?? []),
    ],
  };
}
