import { sql } from 'kysely';
import { syncErrors } from '@garage/core/garage/contracts';
import type { Instant } from '@garage/core/measures/time';
import type { Database, Transaction } from '../../platform/database.ts';

/** The head of a garage that nothing was written to. */
export const FIRST_HEAD = 1;

/** The right to write to one owner's garage until the transaction ends. Every write takes one. */
export interface Commit {
  trx: Transaction;
  ownerId: string;
  counter: number;
  at: Instant;
}

/**
 * Locks the owners' heads and advances them. Check who owns what only after this: until then a
 * transfer may be under way.
 */
export async function beginCommits<const Owners extends string[]>(
  trx: Transaction,
  ownerIds: Owners,
  now: Date,
): Promise<{ [Index in keyof Owners]: Commit }> {
  const commits = new Map<string, Commit>();
  // Always in id order, so that two transfers between the same people cannot deadlock.
  for (const ownerId of ownerIds.toSorted()) {
    // The lock gives the order. The clock only stops a number being used again after a restore.
    const { counter } = await trx
      .insertInto('garageHeads')
      .values({ ownerId, counter: now.getTime() * 1000 })
      .onConflict((conflict) =>
        conflict.column('ownerId').doUpdateSet({ counter: sql`greatest(garage_heads.counter + 1, excluded.counter)` }),
      )
      .returning('counter')
      .executeTakeFirstOrThrow();
    await trx.insertInto('garageCommits').values({ ownerId, counter }).execute();
    commits.set(ownerId, { trx, ownerId, counter, at: now.toISOString() });
  }
  return ownerIds.map((ownerId) => commits.get(ownerId)) as { [Index in keyof Owners]: Commit };
}

/** A device that has seen a counter which the log lacks knows a later time than this database does. */
export async function assertNotRestored(db: Database, ownerId: string, seen: number): Promise<void> {
  if (seen <= FIRST_HEAD) return;
  await db
    .selectFrom('garageCommits')
    .select('counter')
    .where('ownerId', '=', ownerId)
    .where('counter', '=', seen)
    .executeTakeFirstOrThrow(() => syncErrors.server_restored());
}
