import type { Output } from '@garage/core/api/endpoint';
import { errors } from '@garage/core/api/errors';
import { bookingErrors, type Booking, type getSlots } from '@garage/core/booking/contracts';
import * as rules from '@garage/core/booking/rules';
import { freeSlots, type Diary, type Slot } from '@garage/core/booking/slots';
import { vehicleName } from '@garage/core/garage/tables';
import { addDays, daysBetween, type Day } from '@garage/core/measures/days';
import { localDayOf } from '@garage/core/measures/localTime';
import { DAY_MS, instantAfter, type Instant } from '@garage/core/measures/time';
import type { CatalogItem } from '@garage/core/providers/listing';
import { spend } from '../../platform/caps.ts';
import type { Database } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { beginCommits } from '../garage/commits.ts';
import { ownedVehicle } from '../garage/reads.ts';
import { lockListing, pageOf } from '../providers/listings.ts';
import { upcomingVisitsOf } from './appointments.ts';
import { closeLapsedVisits } from './cancellation.ts';
import { tellProvider } from './notices.ts';
import type { Visit } from './tables.ts';
import { asOf } from './visits.ts';

const BOOKINGS = { name: 'bookings', limit: 50, windowMs: DAY_MS };

type Wish = Pick<Booking, 'providerId' | 'serviceId'>;

interface Offer {
  service: CatalogItem;
  diary: Diary;
}

async function offerFor(db: Database, userId: string, { providerId, serviceId }: Wish, now: Date): Promise<Offer> {
  const { isBookable, isMine, catalog, hours, bays, slotStepMin } = await pageOf(db, userId, providerId);
  if (!isBookable || !hours) throw bookingErrors.not_bookable();
  if (isMine) throw bookingErrors.own_visit();
  const service = catalog.find(({ id }) => id === serviceId);
  if (!service) throw errors.not_found();

  const visits = await db
    .selectFrom('appointments')
    .selectAll()
    .where('providerId', '=', providerId)
    .where('slotStart', '>', instantAfter(now, -DAY_MS))
    .where('status', 'in', rules.OPEN_STATUSES)
    .execute();
  const taken = visits
    .filter((visit) => rules.isOpen(asOf(now, visit)))
    .map(({ bay, slotStart, slotEnd }) => ({ bay, start: Date.parse(slotStart), end: Date.parse(slotEnd) }));
  return { service, diary: { hours, bays, slotStepMin, taken } };
}

export async function slotsFor(
  { db, clock }: Platform,
  userId: string,
  wish: Wish & { day?: Day },
): Promise<Output<typeof getSlots>> {
  const now = clock.now();
  const { service, diary } = await offerFor(db, userId, wish, now);
  const free = Array.from({ length: rules.DAYS_BOOKABLE + 1 }, (_, index) => addDays(localDayOf(now), index))
    .map((day) => ({ day, slots: freeSlots(diary, day, service.durationMin, now) }))
    .filter(({ slots }) => slots.length > 0);
  const shown = free.find(({ day }) => day === wish.day) ?? free[0];
  return {
    freeDays: free.map(({ day }) => day),
    day: shown?.day ?? null,
    starts: shown?.slots.map(({ start }) => new Date(start).toISOString()) ?? [],
    earliestCancellable: rules.earliestCancellable(now),
  };
}

function slotAt(wanted: Instant, { service, diary }: Offer, now: Date): Slot {
  const [time, day] = [Date.parse(wanted), localDayOf(wanted)];
  if (time < Date.parse(rules.earliestBookable(now))) throw bookingErrors.too_soon();
  if (!(daysBetween(localDayOf(now), day) <= rules.DAYS_BOOKABLE)) throw bookingErrors.too_far_ahead();
  const slot = freeSlots(diary, day, service.durationMin, now).find(({ start }) => start === time);
  if (!slot) throw bookingErrors.slot_taken();
  return slot;
}

/** After a lost reply the form may have been changed, and success would claim a visit that was never booked. */
async function assertRepeats(db: Database, booking: Booking, earlier: Visit): Promise<void> {
  const service = await db
    .selectFrom('catalogItems')
    .select('name')
    .where('id', '=', booking.serviceId)
    .where('providerId', '=', earlier.providerId)
    .executeTakeFirst();
  const isSame =
    booking.providerId === earlier.providerId &&
    service?.name === earlier.serviceName &&
    booking.vehicleId === earlier.vehicleId &&
    Date.parse(booking.slotStart) === Date.parse(earlier.slotStart) &&
    booking.note === earlier.note;
  if (!isSame) throw rules.isOpen(earlier) ? bookingErrors.already_requested() : bookingErrors.status_changed();
}

export const book = (platform: Platform, userId: string, booking: Booking): Promise<void> =>
  platform.db.transaction().execute(async (trx) => {
    const { id, providerId, vehicleId, note } = booking;
    const now = platform.clock.now();
    // Holding the garage keeps out a transfer of the vehicle, and a second tap.
    await beginCommits(trx, [userId], now);
    const earlier = await trx.selectFrom('appointments').selectAll().where('id', '=', id).executeTakeFirst();
    if (earlier?.userId === userId) return assertRepeats(trx, booking, asOf(now, earlier));
    if (earlier) throw errors.not_found();

    const vehicle = await ownedVehicle(trx, userId, vehicleId);
    const upcoming = await upcomingVisitsOf(trx, userId, now);
    if (upcoming.length >= rules.MAX_OPEN_BOOKINGS) throw bookingErrors.too_many_bookings();
    await spend({ db: trx, clock: platform.clock }, BOOKINGS, userId);

    // Taking turns lets two bookings of one time get two bays. It is the table that forbids sharing one.
    await lockListing(trx, providerId);
    await closeLapsedVisits(platform, trx, providerId);
    const offer = await offerFor(trx, userId, booking, now);
    const { bay, start, end } = slotAt(booking.slotStart, offer, now);
    const visit = await trx
      .insertInto('appointments')
      .values({
        id,
        providerId,
        userId,
        vehicleId,
        vehicleName: vehicleName(vehicle),
        plate: vehicle.plate,
        distanceUnit: vehicle.distanceUnit,
        serviceName: offer.service.name,
        priceFromMinor: offer.service.priceFromMinor,
        currency: offer.service.currency,
        note,
        bay,
        slotStart: new Date(start).toISOString(),
        slotEnd: new Date(end).toISOString(),
        status: 'requested',
        createdAt: now.toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => bookingErrors.slot_taken());
    await tellProvider(platform, trx, visit);
  });
