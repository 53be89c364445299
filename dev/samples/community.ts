import { markRoomRead } from '@garage/core/chat/contracts';
import { requestFriend } from '@garage/core/community/people';
import type { Position } from '@garage/core/measures/geo';
import { instantAfter, MINUTE_MS } from '@garage/core/measures/time';
import { addCommunity, addDirectChat, say } from '../conversations.ts';
import type { User } from '../users.ts';
import type { Demo } from './demo.ts';

type Line = [minutesAgo: number, sender: User, content: string | Position];

export async function loadCommunitySamples({ context, owner, friend, provider }: Demo): Promise<void> {
  async function talk(roomId: string, lines: Line[]): Promise<void> {
    for (const [minutesAgo, sender, content] of lines) {
      const { id, seq } = await say(sender, roomId, content);
      await sender.call(markRoomRead, { params: { roomId }, body: { seq } });
      const sentAt = instantAfter(context.clock.now(), -minutesAgo * MINUTE_MS);
      await context.db.updateTable('messages').set({ sentAt }).where('id', '=', id).execute();
    }
  }

  await owner.call(requestFriend, { body: { username: friend.username } });
  await friend.call(requestFriend, { body: { username: owner.username } });
  await provider.call(requestFriend, { body: { username: owner.username } });

  const hybrids = await addCommunity(owner, [friend, provider], {
    name: 'Tbilisi hybrids (sample)',
    description: 'Prius, Camry, Aqua and the rest: batteries, parts and good workshops.',
  });
  await talk(hybrids.roomId, [
    [1510, friend, 'The battery fan has been loud all week. Is that something to worry about?'],
    [1502, provider, 'Usually it is only dust in the intake by the rear seat.'],
    [1501, provider, 'Clean the filter first. If it stays loud, have the cells tested.'],
    [1490, owner, 'Same on mine last summer. Cleaning took ten minutes.'],
    [42, friend, 'გავწმინდე და ახლა ჩუმადაა. მადლობა!'],
    [35, provider, 'Good. Do it with every oil change.'],
  ]);

  const mountains = await addCommunity(friend, [owner], {
    name: 'Mountain roads (sample)',
    description: 'Passes, snow chains and company for the drive.',
  });
  await talk(mountains.roomId, [
    [4400, friend, 'Anyone driving to Gudauri this weekend?'],
    [4380, owner, 'Saturday, early. I have a spare set of chains.'],
  ]);

  await addCommunity(provider, [friend], {
    name: 'Imports from America (sample)',
    description: 'Auctions, shipping to Poti, customs and first repairs.',
  });
  await addCommunity(provider, [], {
    name: 'LPG and CNG (sample)',
    description: 'Conversions, inspections and where to fill up.',
  });

  await talk(await addDirectChat(friend, owner), [
    [190, owner, 'Do you still have that roof box?'],
    [184, friend, 'Yes, come and get it today if you like.'],
    [180, owner, 'Thanks! Where will you be?'],
    [9, friend, { lat: 41.7093, lng: 44.7518 }],
    [8, friend, 'By the park gate, until seven.'],
  ]);
}
