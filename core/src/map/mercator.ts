import type { Position } from '../measures/geo.ts';

export type Bounds = [west: number, south: number, east: number, north: number];

/** A place on the Web Mercator square, from 0 to 1 eastward and southward. */
export interface Point {
  x: number;
  y: number;
}

const EDGE_LATITUDE = 85.05;

/** The width of the whole world on screen, in points. */
export const worldSize = (zoom: number): number => 512 * 2 ** zoom;

export function project({ lat, lng }: Position): Point {
  const radians = (Math.max(-EDGE_LATITUDE, Math.min(EDGE_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export const unproject = ({ x, y }: Point): Position => ({
  lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  lng: (x - 0.5) * 360,
});

export const contains = ([west, south, east, north]: Bounds, { lat, lng }: Position): boolean =>
  lng >= west && lng <= east && lat >= south && lat <= north;
