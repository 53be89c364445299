import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Person } from '@garage/core/account/contracts';
import type { Database, Transaction } from '../../platform/database.ts';

/** Selects what others may know of the user whose id a column, or an expression, gives. */
export const personIn = (column: string | Expression<unknown>): RawBuilder<Person> => sql`(
  select json_build_object('id', id, 'username', username, 'avatarId', avatar_id)
  from profiles where profiles.id = ${typeof column === 'string' ? sql.ref(column) : column})`;

/** Makes one user's requests take turns until the transaction ends, so that parallel ones cannot pass a limit. */
export async function lockPerson(trx: Transaction, userId: string): Promise<void> {
  await trx.selectFrom('profiles').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

/** The account that an operator means by a username, with or without its `@`, or by an email address. */
export function accountNamed(db: Database, typed: string): Promise<{ id: string; username: string }> {
  const name = typed.replace(/^@/, '');
  return db
    .selectFrom('profiles')
    .select(['id', 'username'])
    .where(name.includes('@') ? 'email' : 'username', '=', name)
    .executeTakeFirstOrThrow(() => new Error(`No account has the username or address ${name}.`));
}
