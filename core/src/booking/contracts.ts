import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, instant, text, TEXT_LIMITS } from '../api/fields.ts';
import { recordSchemas } from '../garage/records.ts';
import { day } from '../measures/days.ts';
import { DISTANCE_UNITS } from '../measures/units.ts';
import { ofProvider } from '../providers/contracts.ts';
import { providerSummary } from '../providers/listing.ts';
import { DAYS_BOOKABLE, MAX_OPEN_BOOKINGS, STATUSES } from './rules.ts';

export const bookingErrors = defineErrors({
  not_bookable: [409, 'This provider takes no bookings in the app. Call it instead.'],
  too_soon: [409, 'A visit must be booked at least 1 hour ahead.'],
  too_far_ahead: [409, `A visit can be booked at most ${DAYS_BOOKABLE} days ahead.`],
  slot_taken: [409, 'That time is not free.'],
  already_requested: [409, 'This id has already requested a different visit, which stands.'],
  too_many_bookings: [409, `You can have at most ${MAX_OPEN_BOOKINGS} upcoming visits.`],
  too_late_to_cancel: [409, 'A visit cannot be cancelled less than 2 hours before it starts.'],
  status_changed: [409, "The appointment's status does not allow this."],
  own_visit: [403, "A listing's members cannot book, confirm or rate their own visits there."],
});

export const MAX_NOTE_LENGTH = 1000;
export const PAST_APPOINTMENTS_SHOWN = 200;

const visit = z.object({
  id,
  status: z.enum(STATUSES),
  slotStart: instant,
  slotEnd: instant,
  serviceName: z.string(),
  priceFromMinor: z.int(),
  currency: z.string(),
  vehicleName: z.string(),
  plate: z.string(),
  note: z.string(),
  declineReason: z.string(),
  stars: z.int().nullable(),
});

/** A visit as its customer sees it. */
const appointment = visit.extend({
  /** One that is no longer listed has no page. */
  provider: providerSummary.extend({ isListed: z.boolean() }),
  /** Null once the vehicle has left the customer's garage. */
  vehicleId: id.nullable(),
  canCancel: z.boolean(),
});
export type Appointment = z.infer<typeof appointment>;

/** A visit as the provider sees it. */
const agendaEntry = visit.extend({ customer: z.string().nullable(), distanceUnit: z.enum(DISTANCE_UNITS) });
export type AgendaEntry = z.infer<typeof agendaEntry>;

const ofAppointment = z.object({ appointmentId: id });

export const getSlots = endpoint({
  method: 'GET',
  path: '/providers/:providerId/slots',
  summary: 'List the free times for a service on a day, or on the first day that has any',
  params: ofProvider,
  query: z.object({ serviceId: id, day: day.optional() }),
  response: z.object({
    freeDays: z.array(day),
    day: day.nullable(),
    starts: z.array(instant),
    earliestCancellable: instant,
  }),
});

export const bookVisit = endpoint({
  method: 'POST',
  path: '/appointments',
  summary: 'Request a visit',
  body: z.object({
    id,
    providerId: id,
    serviceId: id,
    vehicleId: id,
    slotStart: instant,
    note: text(MAX_NOTE_LENGTH).default(''),
  }),
});
export type Booking = z.output<typeof bookVisit.body>;

export const getAppointments = endpoint({
  method: 'GET',
  path: '/appointments',
  summary: `List your upcoming appointments, and the latest ${PAST_APPOINTMENTS_SHOWN} past ones`,
  response: z.object({ upcoming: z.array(appointment), past: z.array(appointment) }),
});

export const cancelVisit = endpoint({
  method: 'POST',
  path: '/appointments/:appointmentId/cancel',
  summary: 'Cancel your visit, at least 2 hours before it',
  params: ofAppointment,
});

export const rateVisit = endpoint({
  method: 'PUT',
  path: '/appointments/:appointmentId/rating',
  summary: 'Rate your completed visit, or change its rating',
  params: ofAppointment,
  body: z.object({ stars: z.int().min(1).max(5) }),
});

export const getAgenda = endpoint({
  method: 'GET',
  path: '/business/:providerId/agenda',
  summary: "List a day's visits at your listing (today's by default), and all unanswered requests",
  params: ofProvider,
  query: z.object({ day: day.optional() }),
  response: z.object({
    day,
    visits: z.array(agendaEntry),
    requests: z.array(agendaEntry),
    /** The days that have confirmed visits yet to be completed. */
    busyDays: z.array(z.object({ day, count: z.int() })),
  }),
});

export const confirmVisit = endpoint({
  method: 'POST',
  path: '/appointments/:appointmentId/confirm',
  summary: 'Confirm a request at your listing',
  params: ofAppointment,
});

export const declineVisit = endpoint({
  method: 'POST',
  path: '/appointments/:appointmentId/decline',
  summary: 'Decline a request, or call off a confirmed visit, at your listing',
  params: ofAppointment,
  body: z.object({ reason: text(TEXT_LIMITS.title) }),
});

export const completeVisit = endpoint({
  method: 'POST',
  path: '/appointments/:appointmentId/complete',
  summary: "Complete a confirmed visit, which writes a service record into its customer's garage",
  params: ofAppointment,
  body: recordSchemas.serviceRecords.pick({
    title: true,
    odometerKm: true,
    costMinor: true,
    currency: true,
    notes: true,
  }),
});
export type WorkDone = z.output<typeof completeVisit.body>;
