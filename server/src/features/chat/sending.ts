import { sql } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { MESSAGES_PER_MINUTE, type Draft, type Message } from '@garage/core/chat/contracts';
import { instantAfter, MINUTE_MS } from '@garage/core/measures/time';
import { counting, spend, type Cap } from '../../platform/caps.ts';
import { violates } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Announce } from './announcements.ts';
import { MESSAGE, messageSeenBy } from './history.ts';
import { queuePush } from './pushes.ts';

const MESSAGES: Cap = { name: 'messages', limit: MESSAGES_PER_MINUTE, windowMs: MINUTE_MS };

interface Sending extends Draft {
  roomId: string;
  senderId: string;
}

/**
 * Resolves only once every process has been told. If this one dies sooner, the sender has no acknowledgement and tries
 * again, which stores nothing new and repeats the telling.
 */
export async function send(platform: Platform, announce: Announce, sending: Sending): Promise<Message> {
  const appended = await append(platform, sending).catch((error: unknown) => {
    if (!violates(error, 'messages_pkey')) throw error;
  });
  const { needsPush, ...message } = appended ?? { ...(await sentBefore(platform, sending)), needsPush: true };
  await Promise.all([announce(message.id), needsPush && queuePush(platform, message.roomId)]);
  return message;
}

/**
 * One statement, so that the room is locked for no longer than the commit takes. It stores nothing for a sender who is
 * past the cap or not in the room.
 */
function append(
  { db, clock }: Platform,
  { id, roomId, senderId, text, location }: Sending,
): Promise<(Message & { needsPush: boolean }) | undefined> {
  const now = clock.now().toISOString();
  // A mark this old belongs to a job that was never queued.
  const lapsed = instantAfter(now, -MINUTE_MS);
  return db
    .with('cap', () => counting({ db, clock }, MESSAGES, senderId))
    .with('room', (query) =>
      query
        .updateTable('chatRooms')
        .from('roomMembers')
        .set({
          lastSeq: sql`last_seq + 1`,
          pushQueuedAt: sql`case when push_queued_at > ${lapsed} then push_queued_at else ${now} end`,
        })
        .where('id', '=', roomId)
        .where('roomMembers.roomId', '=', roomId)
        .where('roomMembers.userId', '=', senderId)
        .where(sql<boolean>`(select used from cap) <= ${MESSAGES.limit}`)
        .returning(['lastSeq', 'pushQueuedAt']),
    )
    .insertInto('messages')
    .columns(['id', 'roomId', 'seq', 'senderId', 'text', 'location', 'sentAt'])
    .expression(sql`select ${id}, ${roomId}, last_seq, ${senderId}, ${text}, ${location}, ${now} from room`)
    .returning([...MESSAGE, sql<boolean>`(select push_queued_at = ${now} from room)`.as('needsPush')])
    .executeTakeFirst();
}

/** A message that was not stored is refused with the reason, unless it is a repeat. */
async function sentBefore(platform: Platform, { id, roomId, senderId }: Sending): Promise<Message> {
  await spend(platform, MESSAGES, senderId);
  const message = await messageSeenBy(platform.db, senderId, id);
  if (message.roomId !== roomId || message.sender.id !== senderId) throw errors.not_found();
  return message;
}
