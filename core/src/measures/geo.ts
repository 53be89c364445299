import { z } from 'zod';

// PostgreSQL refuses arithmetic that underflows, so one stored place at 1e-323° would fail every query that met it.
const zeroIfTiny = (degrees: number): number => (Math.abs(degrees) < 1e-12 ? 0 : degrees);

export const latitude = z.number().min(-90).max(90).overwrite(zeroIfTiny);
export const longitude = z.number().min(-180).max(180).overwrite(zeroIfTiny);
export const position = z.object({ lat: latitude, lng: longitude });
export type Position = z.infer<typeof position>;

/** A position in a query string, where numbers arrive as text. */
export const positionQuery = z.object({
  lat: z.coerce.number<number>().pipe(latitude),
  lng: z.coerce.number<number>().pipe(longitude),
});

export const EARTH_RADIUS_M = 6_371_008.8;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance in metres. A sphere is within 0.6% of the ellipsoid. */
export function distanceBetween(from: Position, to: Position): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The direction to set out in, in degrees clockwise from true north. */
export function bearingBetween(from: Position, to: Position): number {
  const [start, end, across] = [radians(from.lat), radians(to.lat), radians(to.lng - from.lng)];
  const east = Math.sin(across) * Math.cos(end);
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}
