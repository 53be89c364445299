import { randomUUID } from 'node:crypto';
import * as chat from '@garage/core/chat/contracts';
import { MINUTE_MS } from '@garage/core/measures/time';
import { getInbox, registerPushToken } from '@garage/core/notifications/contracts';
import { addCommunity, addDirectChat, say } from '../../../../dev/conversations.ts';
import { overhear, until } from '../../../../test/support/chatSocket.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';
import { pushUnread } from './pushes.ts';

const server = serverForTests();
const users = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const page = (user, roomId, before?) => user.call(chat.listMessages, { params: { roomId }, query: { before } });
const markRead = (user, { roomId, seq }) => user.call(chat.markRoomRead, { params: { roomId }, body: { seq } });

test('a text and a location reach the other person live, and stay in history', async () => {
  const [sender, reader] = await users(2);
  const roomId = await addDirectChat(sender, reader);
  const live = await overhear(server.url, reader);
  const place = await say(sender, roomId, { lat: 41.7, lng: 44.8 });
  const words = await say(sender, roomId, "გამარჯობა <b>'; --");

  await live.hears(words.text);
  expect(place).toMatchObject({ location: { lat: 41.7, lng: 44.8 }, sender: { username: sender.username } });
  expect(live.heard).toEqual([place, words]);
  expect(await page(reader, roomId)).toEqual({ messages: [words, place], head: 2, hasOlder: false });
});

test('messages sent at once get one order, which pages follow with no hole or repeat', async () => {
  const [admin, ...members] = await users(3);
  const { roomId } = await addCommunity(admin, members);
  expect(await race(70, (index) => say(members[index % 2], roomId, `${index}`))).toEqual({ ok: 70 });

  const newest = await page(admin, roomId);
  const older = await page(admin, roomId, newest.messages.at(-1).seq);
  expect([newest.hasOlder, older.hasOlder]).toEqual([true, false]);
  expect([...newest.messages, ...older.messages].map(({ seq }) => seq)).toEqual(
    Array.from({ length: 70 }, (_, index) => 70 - index),
  );
});

test('a retried message is stored once, and its id is of no use to anyone else', async () => {
  const [sender, reader] = await users(2);
  const [roomId, id] = [await addDirectChat(sender, reader), randomUUID()];

  expect(await race(8, () => say(sender, roomId, 'Once', id))).toEqual({ ok: 8 });
  expect(await outcomeOf(say(reader, roomId, 'Mine', id))).toBe('not_found');
  expect(await page(reader, roomId)).toMatchObject({ messages: [{ text: 'Once' }], head: 1 });
});

test('conversations are listed newest first, with what is unread', async () => {
  const [me, friend, silent] = await users(3);
  const group = await addCommunity(friend, [me], { name: 'Hybrids' });
  const direct = await addDirectChat(friend, me);
  await addDirectChat(silent, me);
  const first = await say(friend, group.roomId, 'One');
  await say(friend, group.roomId, 'Two');
  await say(me, direct, 'Mine');
  server.clock.advance(1000);
  await say(friend, direct, 'Yours');

  expect(await me.call(chat.listConversations)).toMatchObject([
    { title: friend.username, route: `/people/${friend.username}`, unread: 1, lastMessage: { text: 'Yours' } },
    { title: 'Hybrids', route: `/communities/${group.communityId}`, unread: 2 },
  ]);

  await markRead(me, first);
  await markRead(me, { roomId: direct, seq: 1_000_000 });
  await say(friend, direct, 'Later');
  expect(await me.call(chat.listConversations)).toMatchObject([{ unread: 1 }, { unread: 1 }]);
});

test('a direct message is pushed to someone who is not looking, and reading it clears the inbox entry', async () => {
  const [sender, away] = await users(2);
  await away.call(registerPushToken, { body: { token: away.id } });
  const message = await say(sender, await addDirectChat(sender, away), 'Are you there?');

  await until(() => server.notifier.sent.some(({ token }) => token === away.id));
  expect(server.notifier.sent[0]).toMatchObject({
    title: sender.username,
    body: 'Are you there?',
    route: `/chat/${message.roomId}`,
  });
  await markRead(away, message);
  expect(await away.call(getInbox)).toMatchObject([{ read: true }]);
});

test('in a group, neither the sender nor whoever has read the message is told of it', async () => {
  const [sender, looking, away] = await users(3);
  const { roomId } = await addCommunity(sender, [looking, away]);
  await markRead(looking, await say(sender, roomId, { lat: 41.7, lng: 44.8 }));
  await server.context.jobs.run(pushUnread.name, { roomId });

  expect(await Promise.all([sender, looking, away].map((user) => user.call(getInbox)))).toMatchObject([
    [],
    [],
    [{ title: 'Drivers', body: `${sender.username}: Shared a location` }],
  ]);
});

test('a message is removed by its writer or an admin, from screens, history and inboxes', async () => {
  const [admin, writer, reader] = await users(3);
  const { roomId } = await addCommunity(admin, [writer, reader]);
  const [typo, insult] = [await say(writer, roomId, 'Typo'), await say(writer, roomId, 'Insult')];
  await server.context.jobs.run(pushUnread.name, { roomId });
  const live = await overhear(server.url, reader);
  const remove = (user, { id }) => outcomeOf(user.call(chat.removeMessage, { params: { messageId: id } }));

  expect([await remove(reader, insult), await remove(writer, typo), await remove(admin, insult)]).toEqual([
    'not_found',
    'ok',
    'ok',
  ]);
  await until(() => live.heard.filter(({ isRemoved }) => isRemoved).length === 2);
  expect((await page(reader, roomId)).messages).toMatchObject(Array(2).fill({ text: '', isRemoved: true }));
  expect(await reader.call(getInbox)).toEqual([]);
});

test('messages have limits of length and rate, which hold under parallel requests', async () => {
  const [sender, reader] = await users(2);
  const roomId = await addDirectChat(sender, reader);
  const longest = 'ა'.repeat(chat.MAX_MESSAGE_LENGTH);
  for (const content of [`${longest}ა`, ' \n ', 'a\0b', { lat: 91, lng: 0 }]) {
    expect(await outcomeOf(say(sender, roomId, content))).toBe('invalid');
  }

  expect(await race(chat.MESSAGES_PER_MINUTE + 5, () => say(sender, roomId, longest))).toEqual({
    ok: chat.MESSAGES_PER_MINUTE,
    rate_limited: 5,
  });
  expect(await outcomeOf(say(reader, roomId, 'Not my limit'))).toBe('ok');
  server.clock.advance(MINUTE_MS);
  expect(await outcomeOf(say(sender, roomId, 'Again'))).toBe('ok');
});
