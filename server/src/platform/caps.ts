import { createHash } from 'node:crypto';
import { sql, type InsertQueryBuilder } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { instantAfter, type Instant } from '@garage/core/measures/time';
import type { Clock } from '../ports/clock.ts';
import type { Database, Tables } from './database.ts';

declare module './database.ts' {
  interface Tables {
    rateLimits: { key: string; used: number; resetsAt: Instant };
  }
}

/** A limit on how often something may happen, which holds under parallel requests and across processes. */
export interface Cap {
  name: string;
  limit: number;
  windowMs: number;
}

interface Dependencies {
  db: Database;
  clock: Clock;
}

// Subjects are email and network addresses, which need not lie here in the clear.
const keyOf = (cap: Cap, subject: string): string =>
  `${cap.name}:${createHash('sha256').update(subject).digest('base64url')}`;

/** The statement behind `spend`, for a busy query to carry along and so save a commit. */
export function counting(
  { db, clock }: Dependencies,
  cap: Cap,
  subject: string,
): InsertQueryBuilder<Tables, 'rateLimits', { used: number; resetsAt: Instant }> {
  const now = clock.now();
  const lapsed = sql<boolean>`rate_limits.resets_at <= ${now}`;
  return db
    .insertInto('rateLimits')
    .values({ key: keyOf(cap, subject), used: 1, resetsAt: instantAfter(now, cap.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${lapsed} then 1 else rate_limits.used + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['used', 'resetsAt']);
}

/** Counts one use, and throws `rate_limited` past the cap. Pass a transaction as `db` to count only if it commits. */
export async function spend({ db, clock }: Dependencies, cap: Cap, subject: string): Promise<void> {
  const { used, resetsAt } = await counting({ db, clock }, cap, subject).executeTakeFirstOrThrow();
  if (used > cap.limit) {
    throw errors.rate_limited({ retryAfterSeconds: Math.ceil((Date.parse(resetsAt) - clock.now().getTime()) / 1000) });
  }
}

export async function refund({ db }: Dependencies, cap: Cap, subject: string): Promise<void> {
  await db
    .updateTable('rateLimits')
    .set({ used: sql`greatest(used - 1, 0)` })
    .where('key', '=', keyOf(cap, subject))
    .execute();
}

export async function forgetLapsedCaps({ db, clock }: Dependencies): Promise<void> {
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', clock.now().toISOString()).execute();
}
