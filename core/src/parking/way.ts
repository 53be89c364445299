import { bearingBetween, distanceBetween } from '../measures/geo.ts';
import type { MeasuredPosition } from './pin.ts';

const CAR_LENGTH_M = 5;

export interface Way {
  distanceM: number;
  /** Degrees clockwise from true north. */
  bearing: number;
  /** That of the rougher end. */
  accuracyM: number;
  /** So near that the bearing is only the noise of the GPS. */
  hasArrived: boolean;
}

export function wayToCar(walker: MeasuredPosition, car: MeasuredPosition): Way {
  const distanceM = distanceBetween(walker, car);
  const accuracyM = Math.max(walker.accuracyM ?? 0, car.accuracyM ?? 0, CAR_LENGTH_M);
  return { distanceM, accuracyM, bearing: bearingBetween(walker, car), hasArrived: distanceM <= accuracyM };
}

const withinCircle = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** The shorter turn from one direction to another: negative to the left, positive to the right. */
export const turnBetween = (from: number, to: number): number => withinCircle(to - from + 180) - 180;

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const compassPointOf = (bearing: number): CompassPoint =>
  COMPASS_POINTS[Math.round(withinCircle(bearing) / 45)] ?? 'n';

export type Side = 'ahead' | 'left' | 'right' | 'behind';

/** Where a bearing lies for someone who faces `heading`. */
export function sideOf(bearing: number, heading: number): Side {
  const turn = turnBetween(heading, bearing);
  if (Math.abs(turn) <= 30) return 'ahead';
  if (Math.abs(turn) >= 135) return 'behind';
  return turn < 0 ? 'left' : 'right';
}
