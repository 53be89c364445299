import type { SourceSpecification } from '@maplibre/maplibre-react-native';
import type { GeoJSON } from 'geojson';
import outline from './outline.json';

const source = (data: GeoJSON): SourceSpecification => ({ type: 'geojson', data, maxzoom: 12 });
const areas = (rings: number[][][]): SourceSpecification =>
  source({ type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) });
const lines = (coordinates: number[][][]): SourceSpecification => source({ type: 'MultiLineString', coordinates });

/** Reach it by `import()` alone, so that only maps download it. */
export const OUTLINE = {
  'outline-sea': areas(outline.sea),
  'outline-neighbours': areas(outline.neighbours),
  'outline-georgia': areas(outline.georgia),
  'outline-lakes': areas(outline.lakes),
  'outline-rivers': lines(outline.rivers),
  'outline-roads': lines(outline.roads),
  'outline-highways': lines(outline.highways),
  'outline-built-up': areas(outline.builtUp),
};

export type Outline = typeof OUTLINE;
