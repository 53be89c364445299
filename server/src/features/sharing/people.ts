import { sql, type RawBuilder } from 'kysely';
import type { Person } from '@garage/core/account/contracts';

/** Selects what others may know of the user whose id is in the column. */
export const personIn = (column: string): RawBuilder<Person> => sql`(
  select json_build_object('id', id, 'username', username, 'avatarId', avatar_id)
  from profiles where profiles.id = ${sql.ref(column)})`;
