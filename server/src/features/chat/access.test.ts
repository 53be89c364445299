import { randomUUID } from 'node:crypto';
import { signOut } from '@garage/core/account/contracts';
import * as chat from '@garage/core/chat/contracts';
import { CLOSE_CODES } from '@garage/core/chat/frames';
import { leaveCommunity, removeMember, setMemberRole } from '@garage/core/community/communities';
import { blockPerson, unblockPerson } from '@garage/core/community/people';
import { getInbox } from '@garage/core/notifications/contracts';
import { addCommunity, addDirectChat, say } from '../../../../dev/conversations.ts';
import { openSocket, overhear } from '../../../../test/support/chatSocket.ts';
import { outcomeOf, serverForTests } from '../../../../test/support/jestServer.ts';
import { pushUnread } from './pushes.ts';
import { openRoom } from './rooms.ts';

const server = serverForTests();
const users = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const history = async (user, roomId) =>
  (await user.call(chat.listMessages, { params: { roomId }, query: {} })).messages.map(({ text }) => text);

/** A socket keeps its order, so whatever was coming has come once a later message has. */
async function allHeardBy(user, live) {
  const other = await server.signUp();
  const marker = await say(user, await addDirectChat(user, other), randomUUID());
  await live.hears(marker.text);
  return live.texts().slice(0, -1);
}

async function expectShutOut(user, roomId) {
  const params = { roomId };
  const attempts = [
    history(user, roomId),
    say(user, roomId, 'Let me in'),
    user.call(chat.getRoom, { params }),
    user.call(chat.markRoomRead, { params, body: { seq: 1 } }),
  ];
  expect(await Promise.all(attempts.map(outcomeOf))).toEqual(Array(4).fill('not_found'));
  expect((await user.call(chat.listConversations)).map(({ id }) => id)).not.toContain(roomId);
  await server.context.jobs.run(pushUnread.name, params);
  expect(await user.call(getInbox)).toEqual([]);
}

test("a non-member gets nothing of a community, nor of other people's direct messages", async () => {
  const [admin, member, outsider] = await users(3);
  const live = await overhear(server.url, outsider);
  for (const roomId of [(await addCommunity(admin, [member])).roomId, await addDirectChat(admin, member)]) {
    await say(admin, roomId, 'Private');
    await expectShutOut(outsider, roomId);
  }
  expect(await allHeardBy(outsider, live)).toEqual([]);
});

test.each([
  [
    'is removed',
    (admin, member, communityId) => admin.call(removeMember, { params: { communityId, memberId: member.id } }),
  ],
  ['leaves', (_, member, communityId) => member.call(leaveCommunity, { params: { communityId } })],
])('a member who %s gets nothing more on the socket that is still open', async (_, part) => {
  const [admin, member] = await users(2);
  const { communityId, roomId } = await addCommunity(admin, [member]);
  const live = await overhear(server.url, member);
  await say(admin, roomId, 'Before');
  await live.hears('Before');

  await part(admin, member, communityId);
  await say(admin, roomId, 'After');
  await expectShutOut(member, roomId);
  expect(await allHeardBy(member, live)).toEqual(['Before']);
});

test("a block closes the direct chat and hides each one's messages in a group, until it is lifted", async () => {
  const [blocker, blocked, third] = await users(3);
  const direct = await addDirectChat(blocked, blocker);
  const group = (await addCommunity(third, [blocker, blocked])).roomId;
  const live = await overhear(server.url, blocked);
  await say(blocker, direct, 'Earlier');
  await live.hears('Earlier');

  await blocker.call(blockPerson, { params: { personId: blocked.id } });
  await expectShutOut(blocked, direct);
  expect(await outcomeOf(addDirectChat(blocked, blocker))).toBe('not_found');
  await blocked.call(unblockPerson, { params: { personId: blocker.id } });
  await expectShutOut(blocked, direct);

  for (const [user, text] of [
    [blocker, 'Blocker'],
    [blocked, 'Blocked'],
    [third, 'Third'],
  ])
    await say(user, group, text);
  await live.hears('Third');
  expect(live.texts()).toEqual(['Earlier', 'Blocked', 'Third']);
  expect(await history(blocked, group)).toEqual(['Third', 'Blocked']);
  expect(await history(blocker, group)).toEqual(['Third', 'Blocker']);

  await blocker.call(unblockPerson, { params: { personId: blocked.id } });
  expect(await history(blocked, direct)).toEqual(['Earlier']);
});

test('an admin sees, is told of and can remove the messages of a member who has blocked them', async () => {
  const [admin, member] = await users(2);
  const { roomId } = await addCommunity(admin, [member]);
  const live = await overhear(server.url, admin);
  await say(member, roomId, 'Before');
  await server.context.jobs.run(pushUnread.name, { roomId });

  await member.call(blockPerson, { params: { personId: admin.id } });
  expect(await history(admin, roomId)).toEqual(['Before']);
  expect(await admin.call(getInbox)).toMatchObject([{ body: `${member.username}: Before` }]);

  const { id } = await say(member, roomId, 'After');
  await live.hears('After');
  expect(await admin.call(chat.listConversations)).toMatchObject([{ unread: 2, lastMessage: { id } }]);
  await admin.call(chat.removeMessage, { params: { messageId: id } });
  await say(admin, roomId, 'Behave');
  expect(await history(member, roomId)).toEqual(['', 'Before']);
});

test('an admin sees past a block only where and while they are one, and never past their own', async () => {
  const [founder, admin, member] = await users(3);
  const { communityId, roomId } = await addCommunity(founder, [admin, member]);
  const elsewhere = (await addCommunity(founder, [admin, member])).roomId;
  const appoint = (role) =>
    founder.call(setMemberRole, { params: { communityId, memberId: admin.id }, body: { role } });
  await member.call(blockPerson, { params: { personId: admin.id } });
  for (const room of [roomId, elsewhere]) await say(member, room, 'Spam');

  await appoint('admin');
  expect(await history(admin, roomId)).toEqual(['Spam']);
  expect(await history(admin, elsewhere)).toEqual([]);
  await appoint('member');
  expect(await history(admin, roomId)).toEqual([]);

  await appoint('admin');
  await admin.call(blockPerson, { params: { personId: member.id } });
  expect(await history(admin, roomId)).toEqual([]);
});

test("an ended session gets nothing, while the user's other session goes on", async () => {
  const [sender, phone] = await users(2);
  const laptop = await server.signUp(phone.username);
  const roomId = await addDirectChat(sender, phone);
  const [ended, alive] = [await overhear(server.url, phone), await overhear(server.url, laptop)];

  await phone.call(signOut);
  await say(sender, roomId, 'Private');
  await alive.hears('Private');
  ended.socket.close();
  await ended.closed;
  expect(ended.heard).toEqual([]);
  expect(await outcomeOf(history(phone, roomId))).toBe('unauthorized');

  const again = await openSocket(server.url);
  again.socket.send(JSON.stringify({ type: 'hello', token: phone.token }));
  expect(await again.closed).toBe(CLOSE_CODES.unauthorized);
});

test('someone let in without the history sees only what follows', async () => {
  const [first, newcomer] = await users(2);
  const { roomId } = await addCommunity(first);
  await say(first, roomId, 'Before');
  await server.db.transaction().execute((trx) => openRoom(server.context, trx, roomId, [first.id, newcomer.id]));
  await say(first, roomId, 'After');

  expect(await history(newcomer, roomId)).toEqual(['After']);
  expect(await history(first, roomId)).toEqual(['After', 'Before']);
});
