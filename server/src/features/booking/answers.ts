import { randomUUID } from 'node:crypto';
import { errors } from '@garage/core/api/errors';
import { bookingErrors, type WorkDone } from '@garage/core/booking/contracts';
import { OPEN_STATUSES, type AppointmentStatus } from '@garage/core/booking/rules';
import { localDayOf } from '@garage/core/measures/localTime';
import { nameIn } from '@garage/core/providers/listing';
import type { Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { beginCommits, type Commit } from '../garage/commits.ts';
import { insertRows } from '../garage/writes.ts';
import { assertMember } from '../providers/members.ts';
import { summaryOf } from '../providers/queries.ts';
import { tellCustomer } from './notices.ts';
import type { Visit } from './tables.ts';
import { assertCustomerIsNoMember, changeVisit, lockVisit } from './visits.ts';

type Answer =
  { status: 'confirmed' } | { status: 'declined'; declineReason: string } | { status: 'completed'; work: WorkDone };

const FOLLOWS: Record<Answer['status'], AppointmentStatus[]> = {
  confirmed: ['requested'],
  declined: OPEN_STATUSES,
  completed: ['confirmed'],
};

/** A member moves a visit on. Giving the same answer again changes nothing. */
export const answerVisit = (
  platform: Platform,
  memberId: string,
  appointmentId: string,
  answer: Answer,
): Promise<void> =>
  platform.db.transaction().execute(async (trx) => {
    const now = platform.clock.now();
    const customerId = await customerAtListingOf(trx, memberId, appointmentId);
    // The garage first, then the visit: a transfer locks them in that order too.
    const [commit] = await beginCommits(trx, answer.status === 'completed' && customerId ? [customerId] : [], now);
    const visit = await lockVisit(trx, appointmentId, now);
    if (visit.status === answer.status) return;
    if (!FOLLOWS[answer.status].includes(visit.status)) throw bookingErrors.status_changed();
    if (answer.status !== 'declined') await assertCustomerIsNoMember(trx, visit);

    const { work, ...changes } = { work: undefined, ...answer };
    if (commit && work) await writeServiceRecord(commit, visit, work);
    await tellCustomer(platform, trx, await changeVisit(trx, visit, changes));
  });

/** Throws `not_found` unless the visit is at one of the member's listings. */
async function customerAtListingOf(trx: Transaction, memberId: string, appointmentId: string): Promise<string | null> {
  const { providerId, userId } = await trx
    .selectFrom('appointments')
    .select(['providerId', 'userId'])
    .where('id', '=', appointmentId)
    .executeTakeFirstOrThrow(() => errors.not_found());
  await assertMember(trx, memberId, providerId);
  return userId;
}

async function writeServiceRecord(commit: Commit, visit: Visit, work: WorkDone): Promise<void> {
  const { vehicleId, providerId, slotStart } = visit;
  // Its owner has deleted the vehicle. A transfer would have cancelled the visit.
  if (!vehicleId) return;
  // Paperwork done days later is still dated on the visit, since that is when the reading was taken.
  const date = localDayOf(slotStart < commit.at ? slotStart : commit.at);
  const workshop = nameIn('en', await summaryOf(commit.trx, providerId));
  await insertRows(commit, 'serviceRecords', [{ ...work, id: randomUUID(), vehicleId, date, workshop }], 'workshop');
}
