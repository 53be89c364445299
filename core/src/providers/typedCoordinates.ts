import { position, type Position } from '../measures/geo.ts';

const PAIR = /^\(?(-?\d{1,3}[.,]\d+)[,; ]+(-?\d{1,3}[.,]\d+)\)?$/;

export const coordinatesText = ({ lat, lng }: Position): string => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;

/** Reads latitude and longitude as map apps copy them, with decimal points or commas. */
export function readCoordinates(typed: string): Position | undefined {
  const [lat, lng] =
    PAIR.exec(typed.trim())
      ?.slice(1)
      .map((degrees) => Number(degrees.replace(',', '.'))) ?? [];
  return position.safeParse({ lat, lng }).data;
}
