import { errors } from '@garage/core/api/errors';
import { bookingErrors } from '@garage/core/booking/contracts';
import { statusAt } from '@garage/core/booking/rules';
import type { Transaction } from '../../platform/database.ts';
import { membersOf } from '../providers/members.ts';
import type { Visit } from './tables.ts';

export const asOf = <Stored extends Visit>(now: Date, visit: Stored): Stored => ({
  ...visit,
  status: statusAt(now, visit),
});

/** The visit as it stands now. Nobody else can change it until the transaction ends. */
export async function lockVisit(trx: Transaction, appointmentId: string, now: Date): Promise<Visit> {
  const visit = await trx
    .selectFrom('appointments')
    .selectAll()
    .where('id', '=', appointmentId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => errors.not_found());
  return asOf(now, visit);
}

export const changeVisit = (
  trx: Transaction,
  { id }: Visit,
  changes: Partial<Pick<Visit, 'status' | 'declineReason' | 'stars'>>,
): Promise<Visit> =>
  trx.updateTable('appointments').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

/** A workshop's word on its own member's car, or a member's stars for their own workshop, would prove nothing. */
export async function assertCustomerIsNoMember(trx: Transaction, { providerId, userId }: Visit): Promise<void> {
  if (userId && (await membersOf(trx, providerId)).includes(userId)) throw bookingErrors.own_visit();
}
