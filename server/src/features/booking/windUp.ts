import { sql } from 'kysely';
import { isOpen, OPEN_STATUSES } from '@garage/core/booking/rules';
import type { WindUp } from '../account/deletion.ts';
import { tellCustomer, tellProvider } from './notices.ts';
import { asOf, changeVisit } from './visits.ts';

/** Cancels the user's coming visits, and those at listings that nobody else runs. The other side is told. */
export const windUpVisits: WindUp = (platform, userId) =>
  platform.db.transaction().execute(async (trx) => {
    const now = platform.clock.now();
    const runAlone = trx
      .selectFrom('providerMembers')
      .select('providerId')
      .groupBy('providerId')
      .having(sql<boolean>`every(user_id = ${userId})`);
    const visits = await trx
      .selectFrom('appointments')
      .selectAll()
      .where((eb) => eb('userId', '=', userId).or('providerId', 'in', runAlone))
      .where('status', 'in', OPEN_STATUSES)
      .where('slotStart', '>', now.toISOString())
      .forUpdate()
      .execute();
    for (const visit of visits.filter((stored) => isOpen(asOf(now, stored)))) {
      const tell = visit.userId === userId ? tellProvider : tellCustomer;
      await tell(platform, trx, await changeVisit(trx, visit, { status: 'cancelled' }));
    }
  });
