import { errors } from '@garage/core/api/errors';
import { bookingErrors } from '@garage/core/booking/contracts';
import { earliestCancellable, isOpen, OPEN_STATUSES, statusAt } from '@garage/core/booking/rules';
import type { Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { tellCustomer, tellProvider } from './notices.ts';
import { asOf, changeVisit, lockVisit } from './visits.ts';

export const cancelOwnVisit = (platform: Platform, userId: string, appointmentId: string): Promise<void> =>
  platform.db.transaction().execute(async (trx) => {
    const now = platform.clock.now();
    const visit = await lockVisit(trx, appointmentId, now);
    if (visit.userId !== userId) throw errors.not_found();
    if (visit.status === 'cancelled') return;
    if (!isOpen(visit)) throw bookingErrors.status_changed();
    if (visit.slotStart < earliestCancellable(now)) throw bookingErrors.too_late_to_cancel();
    await tellProvider(platform, trx, await changeVisit(trx, visit, { status: 'cancelled' }));
  });

/** For a vehicle that changes hands, however soon its visits are. Neither side asked for it, so both are told. */
export async function cancelOpenBookings(platform: Platform, trx: Transaction, vehicleId: string): Promise<void> {
  const visits = await trx
    .selectFrom('appointments')
    .selectAll()
    .where('vehicleId', '=', vehicleId)
    .where('status', 'in', OPEN_STATUSES)
    .forUpdate()
    .execute();
  for (const visit of visits.filter((stored) => isOpen(asOf(platform.clock.now(), stored)))) {
    const cancelled = await changeVisit(trx, visit, { status: 'cancelled' });
    await tellProvider(platform, trx, cancelled);
    await tellCustomer(platform, trx, cancelled);
  }
}

/** Nobody can answer a visit at a listing with no members, which includes a removed one. Past visits stay as they are. */
export async function cancelAtMemberlessListings(platform: Platform, trx: Transaction): Promise<void> {
  const cancelled = await trx
    .updateTable('appointments')
    .set({ status: 'cancelled' })
    .where('providerId', 'not in', trx.selectFrom('providerMembers').select('providerId'))
    .where('status', 'in', OPEN_STATUSES)
    .where('slotStart', '>', platform.clock.now().toISOString())
    .returningAll()
    .execute();
  for (const visit of cancelled) await tellCustomer(platform, trx, visit);
}

/** Writes down what `statusAt` has already decided, which frees the bays, and tells whoever was waiting. */
export async function closeLapsedVisits(platform: Platform, trx: Transaction, providerId?: string): Promise<void> {
  const now = platform.clock.now();
  const lapsed = await trx
    .selectFrom('appointments')
    .selectAll()
    .where((eb) => eb.and({ providerId }))
    .where('status', 'in', OPEN_STATUSES)
    .where((eb) =>
      eb('userId', 'is', null).or(eb('status', '=', 'requested').and('slotStart', '<=', now.toISOString())),
    )
    .forUpdate()
    .skipLocked()
    .execute();
  for (const visit of lapsed) {
    const tell = visit.userId ? tellCustomer : tellProvider;
    await tell(platform, trx, await changeVisit(trx, visit, { status: statusAt(now, visit) }));
  }
}
