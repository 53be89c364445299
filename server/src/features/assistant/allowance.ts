import { sql } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { allowanceMonth, checksLeft, resetDayAfter, type Allowance } from '@garage/core/assistant/allowance';
import { ANALYSIS_TIMEOUT_MS, assistantErrors } from '@garage/core/assistant/contracts';
import { instantAfter, type Instant } from '@garage/core/measures/time';
import { MONTHLY_CHECKS } from '@garage/core/plans/contracts';
import type { Database, Transaction } from '../../platform/database.ts';
import { standingOf } from '../plans/plus.ts';

const RESERVED_MS = 2 * ANALYSIS_TIMEOUT_MS;

/** A place in the allowance. It lapses by itself, so a crash costs the user nothing. */
export interface Reservation {
  checkId: string;
  userId: string;
  month: string;
  expiresAt: Instant;
}

export async function allowanceOf(db: Database, userId: string, now: Date): Promise<Allowance> {
  const month = allowanceMonth(now);
  const { plan } = await standingOf(db, userId, now);
  const usage = await db
    .selectFrom('aiUsage')
    .select('used')
    .where('userId', '=', userId)
    .where('month', '=', month)
    .executeTakeFirst();
  return { plan, used: usage?.used ?? 0, limit: MONTHLY_CHECKS[plan], resetsOn: resetDayAfter(month) };
}

/** Also locks the month's row, so that one user's reservations and charges take turns. */
async function addUsage(trx: Transaction, userId: string, month: string, count: number): Promise<void> {
  await trx
    .insertInto('aiUsage')
    .values({ userId, month, used: count })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'month']).doUpdateSet({ used: sql`ai_usage.used + ${count}` }),
    )
    .execute();
}

/** Returns null when a check with this id is stored already. */
export async function reserve(
  trx: Transaction,
  userId: string,
  checkId: string,
  now: Date,
): Promise<Reservation | null> {
  const month = allowanceMonth(now);
  await addUsage(trx, userId, month, 0);
  if (await trx.selectFrom('aiChecks').select('id').where('id', '=', checkId).executeTakeFirst()) return null;

  const allowance = await allowanceOf(trx, userId, now);
  if (checksLeft(allowance) === 0) throw assistantErrors.allowance_spent(allowance);
  await trx
    .deleteFrom('aiReservations')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', now.toISOString())
    .execute();
  const running = await trx.selectFrom('aiReservations').select('checkId').where('userId', '=', userId).execute();
  if (running.length >= checksLeft(allowance) || running.some((other) => other.checkId === checkId)) {
    throw assistantErrors.check_in_progress();
  }

  const reservation = await trx
    .insertInto('aiReservations')
    .values({ checkId, userId, expiresAt: instantAfter(now, RESERVED_MS) })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => errors.not_found());
  return { ...reservation, month };
}

/** Returns whether the place was still held. */
export async function release(db: Database, { checkId, expiresAt }: Reservation): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('aiReservations')
    .where('checkId', '=', checkId)
    .where('expiresAt', '=', expiresAt)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Counts the check, in the transaction that stores its result. */
export async function charge(trx: Transaction, reservation: Reservation): Promise<void> {
  await addUsage(trx, reservation.userId, reservation.month, 1);
  if (!(await release(trx, reservation))) throw assistantErrors.analysis_failed();
}
