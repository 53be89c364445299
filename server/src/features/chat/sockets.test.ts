import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createApiClient } from '@garage/core/api/client';
import { listMessages, MAX_MESSAGE_LENGTH } from '@garage/core/chat/contracts';
import { CLOSE_CODES } from '@garage/core/chat/frames';
import { addCommunity, addDirectChat, say } from '../../../../dev/conversations.ts';
import { connect, openSocket, overhear, roomFollower, until } from '../../../../test/support/chatSocket.ts';
import { serverForTests } from '../../../../test/support/jestServer.ts';
import { startServerProcess } from '../../../../test/support/serverProcess.ts';
import { announcer } from './announcements.ts';
import { send } from './sending.ts';

const server = serverForTests();
const users = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const [DROPPED, NOT_UTF8, TOO_BIG] = [1006, 1007, 1009];

async function conversation() {
  const [sender, reader] = await users(2);
  return { sender, reader, roomId: await addDirectChat(sender, reader), healthy: await overhear(server.url, reader) };
}

test('a malformed or oversized frame closes that socket alone, before or after hello', async () => {
  const { sender, reader, roomId, healthy } = await conversation();
  const frames = [
    ['{"type":', CLOSE_CODES.malformed],
    ['null', CLOSE_CODES.malformed],
    ['{"type":"hello","token":7}', CLOSE_CODES.malformed],
    [Buffer.from([0xff, 0xfe]), NOT_UTF8],
    ['x'.repeat(5000), TOO_BIG],
  ];
  for (const [frame, code] of frames) {
    for (const { socket, closed } of [await openSocket(server.url), await overhear(server.url, reader)]) {
      socket.send(frame, { binary: false });
      expect(await closed).toBe(code);
    }
  }
  await say(sender, roomId, 'Still here');
  await healthy.hears('Still here');
});

test('a reader that has stalled is dropped, and the others miss nothing', async () => {
  const { sender, reader, roomId, healthy } = await conversation();
  const stalled = await overhear(server.url, reader);
  stalled.socket.pause();

  // Each is 12 KB as JSON. Announcing them over and over outgrows the system's buffers without 1,500 requests.
  const bulky = [];
  while (bulky.length < 10) bulky.push(await say(sender, roomId, '\u0001'.repeat(MAX_MESSAGE_LENGTH)));
  const announce = announcer(server.context.pool);
  for (let round = 1; round < 150; round++) {
    await until(() => healthy.heard.length === round * bulky.length);
    await Promise.all(bulky.map(({ id }) => announce(id)));
  }
  await until(() => healthy.heard.length === 1500);

  stalled.socket.resume();
  expect(await stalled.closed).toBe(DROPPED);
  expect(stalled.heard.length).toBeLessThan(1500);
});

test("a session's sixth socket replaces its oldest", async () => {
  const { reader, healthy: oldest } = await conversation();
  for (let count = 0; count < 5; count++) await overhear(server.url, reader);
  expect(await oldest.closed).toBe(CLOSE_CODES.tooManySockets);
});

test('when the listening connection is cut, it comes back and readers catch up', async () => {
  const { sender, reader, roomId } = await conversation();
  let shown;
  await connect(
    server.url,
    reader,
    roomFollower(reader, roomId, ({ messages }) => (shown = messages.map(({ text }) => text))),
  );
  await until(() => shown);

  const cut = await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name like 'listen %'`.execute(server.db);
  expect(cut.rows).toHaveLength(1);
  await say(sender, roomId, 'Unheard');
  await until(() => shown.length === 1);
  await say(sender, roomId, 'Live again');
  await until(() => shown.length === 2);
  expect(shown).toEqual(['Live again', 'Unheard']);
});

test('with two processes, and one killed mid-conversation, every acknowledged message reaches everyone once and in order', async () => {
  const members = await users(4);
  const { roomId } = await addCommunity(members[0], members.slice(1));
  const doomed = await startServerProcess(server);
  const [acknowledged, screens, retried] = [[], [], new Set()];

  async function takePart(user, index) {
    const url = index % 2 ? doomed.url : server.url;
    const follow = roomFollower(user, roomId, ({ messages }) => (screens[index] = messages));
    const { closed } = await connect(url, user, follow);
    if (url === doomed.url) closed.then(() => connect(server.url, user, follow));

    return async function talk() {
      let client = createApiClient({ baseUrl: url, token: user.token, fetch });
      for (let line = 0; line < 12; line++) {
        const draft = [roomId, `${index}: ${line}`, randomUUID()];
        const sending = say(client, ...draft).catch(() => {
          retried.add(index);
          return say((client = user), ...draft);
        });
        if (index === 1 && line === 5) doomed.child.kill('SIGKILL');
        acknowledged.push(await sending);
      }
    };
  }

  try {
    const talks = await Promise.all(members.map(takePart));
    await Promise.all(talks.map((talk) => talk()));
  } finally {
    await doomed.stop();
  }

  const inOrder = acknowledged.toSorted((a, b) => b.seq - a.seq);
  await until(() => members.every((_, index) => screens[index]?.length >= 48));
  expect(retried).toContain(1);
  expect(screens).toEqual(Array(4).fill(inOrder));
  expect((await members[0].call(listMessages, { params: { roomId }, query: {} })).messages).toEqual(inOrder);
});

test('a message whose announcement was lost is sent before the next one', async () => {
  const { sender, roomId, healthy } = await conversation();
  await say(sender, roomId, 'First');
  await healthy.hears('First');
  await send(server.context, async () => undefined, {
    id: randomUUID(),
    roomId,
    senderId: sender.id,
    text: 'Second',
    location: null,
  });
  await say(sender, roomId, 'Third');
  await healthy.hears('Third');
  expect(healthy.texts()).toEqual(['First', 'Second', 'Third']);
});
