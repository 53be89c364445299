import { sql } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { LISTED_CONVERSATIONS, MAX_UNREAD, type Conversation } from '@garage/core/chat/contracts';
import type { Instant } from '@garage/core/measures/time';
import type { Database } from '../../platform/database.ts';
import { anyOf } from '../../platform/reading.ts';
import { IS_UNREAD, IS_VISIBLE, MESSAGE } from './history.ts';
import { headersOf, placeIn, type RoomKinds } from './rooms.ts';

export async function conversationsOf(db: Database, kinds: RoomKinds, userId: string): Promise<Conversation[]> {
  const newest = sql<{ id: string; sentAt: Instant }>`(
    select id, sent_at from messages where ${IS_VISIBLE} order by seq desc limit 1)`;
  const rooms = await db
    .selectFrom('roomMembers')
    .leftJoinLateral(newest.as('newest'), (join) => join.onTrue())
    .select((eb) => [
      'roomId as id',
      'newest.id as newestId',
      eb.fn.coalesce('newest.sentAt', 'joinedAt').as('activeAt'),
      sql<number>`(select count(*) from (select from messages where ${IS_UNREAD} limit ${MAX_UNREAD}) as counted)`.as(
        'unread',
      ),
    ])
    .where('userId', '=', userId)
    // Opening a chat with someone shows them nothing until a message is sent.
    .where((eb) => eb.or([eb('newest.id', 'is not', null), eb('roomId', 'not like', 'dm.%')]))
    .orderBy('activeAt', 'desc')
    .limit(LISTED_CONVERSATIONS)
    .execute();

  const messages = await db
    .selectFrom('messages')
    .select(MESSAGE)
    .where('id', '=', anyOf(rooms.flatMap(({ newestId }) => newestId ?? [])))
    .execute();
  const lastMessages = new Map(messages.map((message) => [message.roomId, message]));
  const headers = await headersOf(
    db,
    kinds,
    userId,
    rooms.map(({ id }) => id),
  );
  return rooms.flatMap((room) => {
    const header = headers.get(room.id);
    return header ? { ...room, ...header, lastMessage: lastMessages.get(room.id) ?? null } : [];
  });
}

export async function markRead(db: Database, userId: string, roomId: string, seq: number): Promise<void> {
  const { lastSeq } = await placeIn(db, roomId, userId);
  const place = await db
    .updateTable('roomMembers')
    .set({ readSeq: sql`greatest(read_seq, ${Math.min(seq, lastSeq)})` })
    .where('roomId', '=', roomId)
    .where('userId', '=', userId)
    .returning(['readSeq', 'pushedSeq'])
    .executeTakeFirstOrThrow(() => errors.not_found());
  if (place.readSeq < place.pushedSeq) return;
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where('collapseKey', '=', roomId)
    .where('read', '=', false)
    .execute();
}
