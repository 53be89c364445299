import type {
  LayerSpecification,
  LineLayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature, GeoJSON } from 'geojson';
import { PLACE_KINDS, PLACES } from './gazetteer';
import outline from './outline.json';
import type { Palette } from './palettes';

// Closer than these, the outline would be visibly off: its coast beside a street map's, and its roads beside a pin.
const COAST_UNTIL_ZOOM = 9;
const ROADS_UNTIL_ZOOM = 14.5;

// A town's tint at zoom 16, in points for each square root of its population: about 8 km for Tbilisi.
const SPRAWL = 11;

const source = (data: GeoJSON): SourceSpecification => ({ type: 'geojson', data, maxzoom: 12 });
const areas = (rings: number[][][]): SourceSpecification =>
  source({ type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) });
const lines = (coordinates: number[][][]): SourceSpecification => source({ type: 'MultiLineString', coordinates });

const towns = PLACES.filter(({ kind }) => !['country', 'sea', 'district'].includes(kind)).map(
  ({ kind, lat, lng, population }): Feature => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { kind, sprawl: SPRAWL * Math.sqrt(Math.max(population, 2000)) },
  }),
);

const SOURCES = {
  'outline-sea': areas(outline.sea),
  'outline-neighbours': areas(outline.neighbours),
  'outline-georgia': areas(outline.georgia),
  'outline-lakes': areas(outline.lakes),
  'outline-rivers': lines(outline.rivers),
  'outline-roads': lines(outline.roads),
  'outline-highways': lines(outline.highways),
  'outline-towns': source({ type: 'FeatureCollection', features: towns }),
};
type SourceId = keyof typeof SOURCES;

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
  stroke('outline-georgia', palette.border, 1, 2),
];

const sketchLayers = (palette: Palette): LayerSpecification[] => [
  {
    id: 'outline-built-up',
    source: 'outline-towns',
    type: 'circle',
    minzoom: 7,
    maxzoom: 12,
    paint: {
      'circle-color': palette.builtUp,
      'circle-blur': 0.4,
      'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], 0, 0, 16, ['get', 'sprawl']],
    },
  },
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
export function mapStyle(palette: Palette, streets: StyleSpecification | null, hasSketch: boolean): StyleSpecification {
  const outlineLayers = hasSketch
    ? [...landLayers(palette), ...sketchLayers(palette)]
    : landLayers(palette).map((layer) => ({ ...layer, maxzoom: COAST_UNTIL_ZOOM }));
  return {
    ...streets,
    version: 8,
    sources: { ...SOURCES, ...streets?.sources },
    layers: [
      {
        id: 'outline-ground',
        type: 'background',
        paint: { 'background-color': hasSketch ? palette.abroad : palette.builtUp },
      },
      ...outlineLayers,
      // The street style's own ground would hide the outline.
      ...(streets?.layers.filter(({ type }) => type !== 'background') ?? []),
    ],
  };
}
