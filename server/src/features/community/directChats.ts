import { errors } from '@garage/core/api/errors';
import { directRoomIdOf } from '@garage/core/chat/rooms';
import { DAY_MS } from '@garage/core/measures/time';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Platform } from '../../platform/platform.ts';
import { openRoom, roomExists } from '../chat/rooms.ts';
import { areBlocked } from '../people/blocks.ts';
import { between } from './contacts.ts';

const NEW_CHATS: Cap = { name: 'new-direct-chats', limit: 50, windowMs: DAY_MS };

/** Gives the id of the two people's room. */
export function openChatWith(platform: Platform, userId: string, otherId: string): Promise<string> {
  const roomId = directRoomIdOf(userId, otherId);
  return between(platform.db, userId, otherId, async (trx) => {
    if (await areBlocked(trx, userId, otherId)) throw errors.not_found();
    if (!(await roomExists(trx, roomId))) await spend({ db: trx, clock: platform.clock }, NEW_CHATS, userId);
    await openRoom(platform, trx, roomId, [userId, otherId], { withHistory: true });
    return roomId;
  });
}
