import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database.ts';

/** A user's id, or a column that holds one, as `sql.ref('table.userId')`. */
type Who = string | Expression<unknown>;

/** For `where`: neither of the two has blocked the other. */
export const notBlocked = (one: Who, other: Who): RawBuilder<boolean> =>
  sql`(not exists (select from blocks where blocker_id = ${one} and blocked_id = ${other})
    and not exists (select from blocks where blocker_id = ${other} and blocked_id = ${one}))`;

/** Whether either of the two has blocked the other. */
export async function areBlocked(db: Database, one: string, other: string): Promise<boolean> {
  const { isClear } = await db.selectNoFrom(notBlocked(one, other).as('isClear')).executeTakeFirstOrThrow();
  return !isClear;
}
