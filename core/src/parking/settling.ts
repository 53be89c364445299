import type { MeasuredPosition } from './pin.ts';

/** For this long after the tap, a fix still says where the car is. */
export const SETTLING_MS = 20_000;
const WALKING_M_PER_MS = 1.4 / 1000;
const IN_SIGHT_M = 15;

export interface Sighting extends MeasuredPosition {
  msAfterTap: number;
}

const doubtOf = ({ accuracyM, msAfterTap }: Sighting): number =>
  (accuracyM ?? Infinity) + msAfterTap * WALKING_M_PER_MS;

/** A GPS sharpens while the driver walks away, so a later fix must gain more than the walk may have cost. */
export const placesCarBetter = (next: Sighting, best: Sighting | null): boolean =>
  next.msAfterTap <= SETTLING_MS && (best === null || doubtOf(next) < doubtOf(best));

/** From this near the car is in sight, so the GPS can rest. */
export const isSharpEnough = ({ accuracyM }: MeasuredPosition): boolean =>
  accuracyM !== null && accuracyM <= IN_SIGHT_M;
