import { sql } from 'kysely';
import { partsOfRoom, type RoomKindName } from '@garage/core/chat/rooms';
import type { Transaction } from '../../platform/database.ts';
import type { Task } from '../../platform/jobs.ts';
import type { Platform } from '../../platform/platform.ts';
import { notify } from '../notifications/notify.ts';
import { IS_UNREAD, MESSAGE } from './history.ts';
import { headersOf, type RoomKinds } from './rooms.ts';

export const pushUnread: Task<{ roomId: string }> = { name: 'push-unread-messages' };

// Whoever is looking has marked the message read by then. A group waits longer, so that a lively talk is one push.
const WAIT_SECONDS: Record<RoomKindName, number> = { dm: 3, help: 3, community: 20 };

export const queuePush = ({ db, jobs }: Platform, roomId: string): Promise<void> =>
  jobs.enqueue(db, pushUnread, { roomId }, WAIT_SECONDS[partsOfRoom(roomId).kind]);

/** Tells each member of the newest message that they have neither read nor been told of. */
export async function tellThoseNotLooking(platform: Platform, kinds: RoomKinds, roomId: string): Promise<void> {
  const { db } = platform;
  await db.updateTable('chatRooms').set({ pushQueuedAt: null }).where('id', '=', roomId).execute();
  await db.transaction().execute(async (trx) => {
    for (const [seq, members] of Map.groupBy(await claimUntold(trx, roomId), ({ pushedSeq }) => pushedSeq)) {
      const to = members.map(({ userId }) => userId);
      // A group has one title for everyone, and a message in a room of two has one recipient.
      const [viewerId] = to;
      const header = viewerId && (await headersOf(trx, kinds, viewerId, [roomId])).get(roomId);
      const message = await trx
        .selectFrom('messages')
        .select(MESSAGE)
        .where('roomId', '=', roomId)
        .where('seq', '=', seq)
        .where('isRemoved', '=', false)
        // A removal then waits, and takes this notice away too.
        .forShare()
        .executeTakeFirst();
      if (!header || !message) continue;
      await notify(platform, trx, {
        to,
        topic: 'chats',
        route: `/chat/${roomId}`,
        actorId: message.sender.id,
        collapseKey: roomId,
        compose(i18n) {
          const words = message.text || i18n._('Shared a location');
          return { title: header.title, body: header.person ? words : `${message.sender.username}: ${words}` };
        },
      });
    }
  });
}

async function claimUntold(trx: Transaction, roomId: string): Promise<{ userId: string; pushedSeq: number }[]> {
  const newestUnread = sql<number>`(select seq from messages where ${IS_UNREAD} order by seq desc limit 1)`;
  return trx
    .updateTable('roomMembers')
    .set({ pushedSeq: newestUnread })
    .where('roomId', '=', roomId)
    .where('pushedSeq', '<', newestUnread)
    .returning(['userId', 'pushedSeq'])
    .execute();
}
