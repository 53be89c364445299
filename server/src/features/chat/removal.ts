import { errors } from '@garage/core/api/errors';
import type { Database } from '../../platform/database.ts';
import type { Announce } from './announcements.ts';
import { messageSeenBy } from './history.ts';
import { roomFor, type RoomKinds } from './rooms.ts';

/** Throws `not_found` unless the user wrote the message or moderates its room. */
export async function assertMayRemove(
  db: Database,
  kinds: RoomKinds,
  userId: string,
  messageId: string,
): Promise<void> {
  const { sender, roomId } = await messageSeenBy(db, userId, messageId);
  if (sender.id === userId) return;
  const { isModerator } = await roomFor(db, kinds, userId, roomId);
  if (!isModerator) throw errors.not_found();
}

/** Erases a message's content: from history, from open screens, and from the inboxes that may quote it. */
export async function eraseMessage(db: Database, announce: Announce, messageId: string): Promise<void> {
  const erased = await db
    .updateTable('messages')
    .set({ text: '', location: null, isRemoved: true })
    .where('id', '=', messageId)
    .returning(['roomId', 'senderId'])
    .executeTakeFirst();
  if (!erased) return;
  await db
    .deleteFrom('notifications')
    .where('collapseKey', '=', erased.roomId)
    .where('actorId', '=', erased.senderId)
    .execute();
  await announce(messageId);
}
