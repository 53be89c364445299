import { sql } from 'kysely';
import type { Person } from '@garage/core/account/contracts';
import { errors } from '@garage/core/api/errors';
import { directRoomIdOf } from '@garage/core/chat/rooms';
import { peopleErrors, type Contact } from '@garage/core/community/people';
import type { Database, Transaction } from '../../platform/database.ts';
import { areBlocked } from '../people/blocks.ts';

/** Everyone who is more than a stranger to the user. */
export async function contactsOf(db: Database, userId: string): Promise<Contact[]> {
  const { rows } = await sql<Contact>`
    select id, username, avatar_id, relation from profiles join (
      select addressee_id as id, case status when 'accepted' then 'friend' else 'asked_by_me' end as relation
      from friendships where requester_id = ${userId}
      union all
      select requester_id, case status when 'accepted' then 'friend' else 'asking_me' end
      from friendships where addressee_id = ${userId}
      union all
      select blocked_id, 'blocked' from blocks where blocker_id = ${userId}
    ) as relations using (id)
    order by username`.execute(db);
  return rows;
}

/** Null if the person has blocked the viewer, to whom they then do not exist. */
export async function contactSeenBy(db: Database, viewerId: string, person: Person): Promise<Contact | null> {
  if (person.id === viewerId) return { ...person, relation: 'self' };
  const known = (await contactsOf(db, viewerId)).find(({ id }) => id === person.id);
  if (known) return known;
  return (await areBlocked(db, viewerId, person.id)) ? null : { ...person, relation: 'stranger' };
}

/** Changes between two people take turns, so that a request or a chat cannot slip past a block. */
export function between<T>(
  db: Database,
  userId: string,
  otherId: string,
  work: (trx: Transaction) => Promise<T>,
): Promise<T> {
  if (userId === otherId) throw peopleErrors.yourself();
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${directRoomIdOf(userId, otherId)}, 0))`.execute(trx);
    await trx
      .selectFrom('profiles')
      .select('id')
      .where('id', '=', otherId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => errors.not_found());
    return work(trx);
  });
}
