import { sql } from 'kysely';
import type { Output } from '@garage/core/api/endpoint';
import { HELP_LIMITS, type getPoints } from '@garage/core/help/contracts';
import { POINTS_FOR_HELP } from '@garage/core/help/rules';
import type { Instant } from '@garage/core/measures/time';
import type { Database, Transaction } from '../../platform/database.ts';
import type { StoredRequest } from './tables.ts';

/** Answers how many points were given: none if this request has given them before. */
export async function awardPoints(
  trx: Transaction,
  request: StoredRequest,
  userId: string,
  now: Instant,
): Promise<number> {
  const entry = await trx
    .insertInto('pointsEntries')
    .values({ userId, amount: POINTS_FOR_HELP, reason: request.type, requestId: request.id, createdAt: now })
    .onConflict((conflict) => conflict.column('requestId').doNothing())
    .returning('amount')
    .executeTakeFirst();
  return entry?.amount ?? 0;
}

export async function pointsOf(db: Database, userId: string): Promise<Output<typeof getPoints>> {
  const history = await db
    .selectFrom('pointsEntries')
    .select(['id', 'amount', 'reason', 'createdAt'])
    .select([sql<number>`sum(amount) over ()`.as('balance'), sql<number>`count(*) over ()`.as('timesHelped')])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(HELP_LIMITS.pointsHistory)
    .execute();
  return { balance: history[0]?.balance ?? 0, timesHelped: history[0]?.timesHelped ?? 0, history };
}
