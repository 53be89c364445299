import { randomUUID } from 'node:crypto';
import { sendMessage, type Message } from '@garage/core/chat/contracts';
import { roomIdOf } from '@garage/core/chat/rooms';
import { createCommunity, joinCommunity, type CommunityDetails } from '@garage/core/community/communities';
import { openDirectChat } from '@garage/core/community/people';
import type { Position } from '@garage/core/measures/geo';
import type { User } from './users.ts';

/** A community that the members join in the order given. */
export async function addCommunity(
  admin: User,
  members: User[] = [],
  details: Partial<CommunityDetails> = {},
): Promise<{ communityId: string; roomId: string }> {
  const communityId = randomUUID();
  await admin.call(createCommunity, { body: { id: communityId, name: 'Drivers', description: '', ...details } });
  for (const member of members) await member.call(joinCommunity, { params: { communityId } });
  return { communityId, roomId: roomIdOf('community', communityId) };
}

/** Gives the room's id. */
export const addDirectChat = async (user: User, other: User): Promise<string> =>
  (await user.call(openDirectChat, { params: { personId: other.id } })).roomId;

export const say = (
  sender: Pick<User, 'call'>,
  roomId: string,
  content: string | Position,
  id = randomUUID(),
): Promise<Message> =>
  sender.call(sendMessage, {
    params: { roomId },
    body: typeof content === 'string' ? { id, text: content } : { id, location: content },
  });
