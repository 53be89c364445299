import { msg } from '@lingui/core/macro';
import type { bookingErrors } from '@garage/core/booking/contracts';
import type { ErrorTexts } from '../../ui/errorText';

export const BOOKING_TEXTS: ErrorTexts<typeof bookingErrors> = {
  not_bookable: msg`This provider takes no bookings in the app. Call it instead.`,
  too_soon: msg`A visit must be booked at least 1 hour ahead. Choose a later time.`,
  too_far_ahead: msg`That day is not open for booking yet. Choose an earlier one.`,
  slot_taken: msg`That time is no longer free. Choose another.`,
  already_requested: msg`Your first request did arrive, and stands unchanged. See it in Appointments before you book again.`,
  too_many_bookings: msg`You have too many upcoming visits. Cancel one first.`,
  too_late_to_cancel: msg`A visit cannot be cancelled less than 2 hours before it starts. Call the provider if you cannot come.`,
  status_changed: msg`This appointment has changed meanwhile. Check its status.`,
  own_visit: msg`Those who run a listing cannot book, confirm or rate their own visits there.`,
};
