import type { Output } from '@garage/core/api/endpoint';
import { errors } from '@garage/core/api/errors';
import {
  bookingErrors,
  PAST_APPOINTMENTS_SHOWN,
  type Appointment,
  type getAppointments,
} from '@garage/core/booking/contracts';
import { earliestCancellable, isOpen, OPEN_STATUSES } from '@garage/core/booking/rules';
import type { Database } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { anyOf } from '../../platform/reading.ts';
import { vehiclesOf } from '../garage/reads.ts';
import { selectSummaries } from '../providers/queries.ts';
import type { Visit } from './tables.ts';
import { asOf, assertCustomerIsNoMember, changeVisit, lockVisit } from './visits.ts';

/** The soonest first. */
export async function upcomingVisitsOf(db: Database, userId: string, now: Date): Promise<Visit[]> {
  const visits = await db
    .selectFrom('appointments')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', 'in', OPEN_STATUSES)
    .where('slotEnd', '>', now.toISOString())
    .orderBy('slotStart')
    .execute();
  return visits.filter((visit) => isOpen(asOf(now, visit)));
}

export async function appointmentsOf({ db, clock }: Platform, userId: string): Promise<Output<typeof getAppointments>> {
  const now = clock.now();
  const upcoming = await upcomingVisitsOf(db, userId, now);
  const past = await db
    .selectFrom('appointments')
    .selectAll()
    .where('userId', '=', userId)
    .where((eb) => eb.not(eb('id', '=', anyOf(upcoming.map(({ id }) => id)))))
    .orderBy('slotStart', 'desc')
    .limit(PAST_APPOINTMENTS_SHOWN)
    .execute();
  const providers = await selectSummaries(db)
    .select('isListed')
    .where('id', '=', anyOf([...upcoming, ...past].map(({ providerId }) => providerId)))
    .execute();
  const vehicles = await vehiclesOf(db, userId);

  const describe = (visit: Visit): Appointment[] =>
    providers
      .filter(({ id }) => id === visit.providerId)
      .map((provider) => ({
        ...asOf(now, visit),
        provider,
        vehicleId: vehicles.find(({ id }) => id === visit.vehicleId)?.id ?? null,
        canCancel: isOpen(visit) && visit.slotStart >= earliestCancellable(now),
      }));
  return { upcoming: upcoming.flatMap(describe), past: past.flatMap(describe) };
}

export const rate = ({ db, clock }: Platform, userId: string, appointmentId: string, stars: number): Promise<void> =>
  db.transaction().execute(async (trx) => {
    const visit = await lockVisit(trx, appointmentId, clock.now());
    if (visit.userId !== userId) throw errors.not_found();
    if (visit.status !== 'completed') throw bookingErrors.status_changed();
    await assertCustomerIsNoMember(trx, visit);
    await trx
      .updateTable('providers')
      .set((eb) => ({
        ratingSum: eb('ratingSum', '+', stars - (visit.stars ?? 0)),
        ratingCount: eb('ratingCount', '+', visit.stars === null ? 1 : 0),
      }))
      .where('id', '=', visit.providerId)
      .execute();
    await changeVisit(trx, visit, { stars });
  });
