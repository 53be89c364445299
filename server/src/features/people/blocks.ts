import { sql, type Expression, type RawBuilder } from 'kysely';
import { accountErrors, type Person } from '@garage/core/account/contracts';
import type { Database } from '../../platform/database.ts';
import { personNamed } from '../account/profiles.ts';

declare module '../../platform/database.ts' {
  interface Tables {
    blocks: { blockerId: string; blockedId: string };
  }
}

/** A user's id, or a column that holds one, as `sql.ref('table.userId')`. */
type Who = string | Expression<unknown>;

export const hasBlocked = (blocker: Who, blocked: Who): RawBuilder<boolean> =>
  sql`exists (select from blocks where blocker_id = ${blocker} and blocked_id = ${blocked})`;

/** For `where`: neither of the two has blocked the other. */
export const notBlocked = (one: Who, other: Who): RawBuilder<boolean> =>
  sql`(not ${hasBlocked(one, other)} and not ${hasBlocked(other, one)})`;

/** Whether either of the two has blocked the other. */
export async function areBlocked(db: Database, one: string, other: string): Promise<boolean> {
  const { isClear } = await db.selectNoFrom(notBlocked(one, other).as('isClear')).executeTakeFirstOrThrow();
  return !isClear;
}

/** Finds whom a user means. Someone who has blocked them answers as a username that nobody has. */
export async function personFoundBy(db: Database, seekerId: string, username: string): Promise<Person> {
  const person = await personNamed(db, username);
  const block = await db
    .selectFrom('blocks')
    .selectAll()
    .where('blockerId', '=', person.id)
    .where('blockedId', '=', seekerId)
    .executeTakeFirst();
  if (block) throw accountErrors.unknown_username();
  return person;
}
