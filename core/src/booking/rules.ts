import { HOUR_MS, instantAfter, type Instant } from '../measures/time.ts';

export const STATUSES = ['requested', 'confirmed', 'completed', 'cancelled', 'declined'] as const;
export type AppointmentStatus = (typeof STATUSES)[number];

/** Those in which an appointment holds its bay. */
export const OPEN_STATUSES: AppointmentStatus[] = ['requested', 'confirmed'];
export const isOpen = ({ status }: { status: AppointmentStatus }): boolean => OPEN_STATUSES.includes(status);

export const DAYS_BOOKABLE = 30;
export const MAX_OPEN_BOOKINGS = 20;

export const earliestBookable = (now: Date): Instant => instantAfter(now, HOUR_MS);

/** A visit that starts before this can no longer be cancelled by its customer. */
export const earliestCancellable = (now: Date): Instant => instantAfter(now, 2 * HOUR_MS);

interface Stored {
  status: AppointmentStatus;
  slotStart: Instant;
  userId: string | null;
}

/** A request still unanswered at its slot is declined, and an open visit goes with its customer's account. */
export function statusAt(now: Date, { status, slotStart, userId }: Stored): AppointmentStatus {
  if (isOpen({ status }) && userId === null) return 'cancelled';
  return status === 'requested' && slotStart <= now.toISOString() ? 'declined' : status;
}
