import { sql, type RawBuilder } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { MESSAGES_PER_PAGE, type Message, type MessagePage } from '@garage/core/chat/contracts';
import type { Database } from '../../platform/database.ts';
import { hasBlocked } from '../people/blocks.ts';
import { personIn } from '../people/persons.ts';
import { placeIn } from './rooms.ts';

/** Selects a `Message` from `messages`. */
export const MESSAGE = [
  'messages.id',
  'messages.roomId',
  'messages.seq',
  'messages.text',
  'messages.location',
  'messages.isRemoved',
  'messages.sentAt',
  personIn('messages.senderId').as('sender'),
] as const;

const READER = sql.ref('roomMembers.userId');
const SENDER = sql.ref('messages.senderId');

/** A block hides messages both ways, except that nobody can hide theirs from a room's moderator. */
const IS_BLOCKED: RawBuilder<boolean> = sql`(
  ${hasBlocked(READER, SENDER)}
  or (${hasBlocked(SENDER, READER)} and not moderates(${READER}, messages.room_id)))`;

// Tests of the sender stand inside coalesce() to hide them from the planner. Where few people write, it would expect
// them to leave nothing, and scan a whole history instead of walking back from its newest message.

/** Whether a row of `roomMembers` may see a row of `messages`: the one rule behind history, sockets and pushes. */
export const IS_VISIBLE: RawBuilder<boolean> = sql`(
  messages.room_id = room_members.room_id
  and messages.seq > room_members.hidden_seq
  and coalesce(not ${IS_BLOCKED}, false))`;

export const IS_UNREAD: RawBuilder<boolean> = sql`(
  ${IS_VISIBLE}
  and messages.seq > room_members.read_seq
  and coalesce(messages.sender_id <> room_members.user_id, false)
  and not messages.is_removed)`;

export async function pageOf(db: Database, userId: string, roomId: string, before = Infinity): Promise<MessagePage> {
  // Everything up to the head has committed, so a reader who holds it has missed nothing.
  const { lastSeq: head } = await placeIn(db, roomId, userId);
  const messages = await db
    .selectFrom(['messages', 'roomMembers'])
    .select(MESSAGE)
    .where('roomMembers.roomId', '=', roomId)
    .where('roomMembers.userId', '=', userId)
    .where(IS_VISIBLE)
    .where('seq', '<=', Math.min(head, before - 1))
    .orderBy('seq', 'desc')
    .limit(MESSAGES_PER_PAGE + 1)
    .execute();
  return { messages: messages.slice(0, MESSAGES_PER_PAGE), head, hasOlder: messages.length > MESSAGES_PER_PAGE };
}

/** Throws `not_found` unless the user may see the message. */
export const messageSeenBy = (db: Database, userId: string, messageId: string): Promise<Message> =>
  db
    .selectFrom(['messages', 'roomMembers'])
    .select(MESSAGE)
    .where('messages.id', '=', messageId)
    .where('roomMembers.userId', '=', userId)
    .where(IS_VISIBLE)
    .executeTakeFirstOrThrow(() => errors.not_found());
