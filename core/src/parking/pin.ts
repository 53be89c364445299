import { z } from 'zod';
import { id, instant, text, TEXT_LIMITS } from '../api/fields.ts';
import { latitude, longitude, type Position } from '../measures/geo.ts';

/** What the driver adds to a pin. Each may be empty. */
export const parkingDetails = z.object({
  floor: text(TEXT_LIMITS.short),
  spot: text(TEXT_LIMITS.short),
  note: text(TEXT_LIMITS.title),
});
export type ParkingDetails = z.infer<typeof parkingDetails>;

export const NO_DETAILS: ParkingDetails = { floor: '', spot: '', note: '' };

/** It never leaves the device. One that was saved underground has no position. */
export const parkingPin = parkingDetails.extend({
  id,
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  accuracyM: z.number().min(0).nullable(),
  savedAt: instant,
});
export type ParkingPin = z.infer<typeof parkingPin>;

export interface MeasuredPosition extends Position {
  accuracyM: number | null;
}

export const positionOf = ({ lat, lng, accuracyM }: ParkingPin): MeasuredPosition | null =>
  lat === null || lng === null ? null : { lat, lng, accuracyM };
