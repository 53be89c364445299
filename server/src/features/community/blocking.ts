import { sql } from 'kysely';
import { directRoomIdOf } from '@garage/core/chat/rooms';
import type { Platform } from '../../platform/platform.ts';
import { leaveRoom, openRoom, roomExists } from '../chat/rooms.ts';
import { areBlocked } from '../people/blocks.ts';
import { between } from './contacts.ts';
import { endFriendship } from './friends.ts';

export interface BlockHooks {
  /** Ends what else the two have under way. It runs once the block has committed, and is safe to repeat. */
  afterBlock: (platform: Platform, blockerId: string, blockedId: string) => Promise<void>;
}

export async function block(
  platform: Platform,
  blockerId: string,
  blockedId: string,
  { afterBlock }: BlockHooks,
): Promise<void> {
  const pair = [blockerId, blockedId];
  await between(platform.db, blockerId, blockedId, async (trx) => {
    await trx
      .insertInto('blocks')
      .values({ blockerId, blockedId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await endFriendship(trx, blockerId, blockedId);
    await leaveRoom(trx, directRoomIdOf(blockerId, blockedId), pair);
    await trx
      .deleteFrom('notifications')
      .where('topic', '=', 'chats')
      .where('userId', 'in', pair)
      .where('actorId', 'in', pair)
      .where(sql<boolean>`(user_id = ${blockerId} or not moderates(user_id, collapse_key))`)
      .execute();
  });
  await afterBlock(platform, blockerId, blockedId);
}

/** A conversation that they had comes back, unless the other has a block of their own. */
export function unblock(platform: Platform, blockerId: string, blockedId: string): Promise<void> {
  return between(platform.db, blockerId, blockedId, async (trx) => {
    const lifted = await trx
      .deleteFrom('blocks')
      .where((eb) => eb.and({ blockerId, blockedId }))
      .returningAll()
      .executeTakeFirst();
    if (!lifted || (await areBlocked(trx, blockerId, blockedId))) return;
    const roomId = directRoomIdOf(blockerId, blockedId);
    if (await roomExists(trx, roomId))
      await openRoom(platform, trx, roomId, [blockerId, blockedId], { withHistory: true });
  });
}
