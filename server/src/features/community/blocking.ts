import { directRoomIdOf } from '@garage/core/chat/rooms';
import type { Platform } from '../../platform/platform.ts';
import { areBlocked } from '../chat/blocks.ts';
import { leaveRoom, openRoom } from '../chat/rooms.ts';
import { between } from './contacts.ts';
import { endFriendship } from './friends.ts';

export function block({ db }: Platform, blockerId: string, blockedId: string): Promise<void> {
  const pair = [blockerId, blockedId];
  return between(db, blockerId, blockedId, async (trx) => {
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
      .execute();
  });
}

/** Their conversation comes back, unless the other has a block of their own. */
export function unblock(platform: Platform, blockerId: string, blockedId: string): Promise<void> {
  return between(platform.db, blockerId, blockedId, async (trx) => {
    const lifted = await trx
      .deleteFrom('blocks')
      .where((eb) => eb.and({ blockerId, blockedId }))
      .returningAll()
      .executeTakeFirst();
    if (!lifted || (await areBlocked(trx, blockerId, blockedId))) return;
    await openRoom(platform, trx, directRoomIdOf(blockerId, blockedId), [blockerId, blockedId], { withHistory: true });
  });
}
