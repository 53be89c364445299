import { sql } from 'kysely';
import { DAY_MS, instantAfter, type Instant } from '@garage/core/measures/time';
import type { Standing } from '@garage/core/plans/contracts';
import type { Database } from '../../platform/database.ts';

export async function standingOf(db: Database, userId: string, now: Date): Promise<Standing> {
  const period = await db
    .selectFrom('plusPeriods')
    .select('endsAt')
    .where('userId', '=', userId)
    .where('endsAt', '>', now.toISOString())
    .executeTakeFirst();
  return period ? { plan: 'plus', plusUntil: period.endsAt } : { plan: 'free', plusUntil: null };
}

/** Adds days to whatever is left of Plus, and returns its new end. */
export async function extendPlus(db: Database, userId: string, days: number, now: Date): Promise<Instant> {
  const { endsAt } = await db
    .insertInto('plusPeriods')
    .values({ userId, endsAt: instantAfter(now, days * DAY_MS) })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ endsAt: sql`greatest(plus_periods.ends_at, ${now}) + ${days} * interval '24 hours'` }),
    )
    .returning('endsAt')
    .executeTakeFirstOrThrow();
  return endsAt;
}
