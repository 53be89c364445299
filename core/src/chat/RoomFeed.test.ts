import * as fc from 'fast-check';
import { RoomFeed } from './RoomFeed.ts';

const PAGE = 3;

/** A room in which the reader may not see every message, and a feed of it. */
function scene() {
  const room = { visible: [], head: 0, shown: undefined, fetches: 0 };
  const feed = new RoomFeed({
    async fetchPage(before = Infinity) {
      room.fetches++;
      const older = room.visible.filter(({ seq }) => seq < before);
      return { messages: older.slice(0, PAGE), head: room.head, hasOlder: older.length > PAGE };
    },
    onChange: (timeline) => (room.shown = timeline),
  });
  function write(isVisible = true) {
    const message = { id: `m${++room.head}`, seq: room.head, isRemoved: false };
    if (isVisible) room.visible.unshift(message);
    return message;
  }
  return { room, feed, write };
}

test('whatever is lost, repeated or reordered on the way, a reader holds an unbroken stretch of the room', async () => {
  const step = fc.tuple(fc.constantFrom('heard', 'lost', 'hidden', 'late', 'older', 'reconnect'), fc.nat(8));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
      const { room, feed, write } = scene();
      await feed.refresh();
      for (const [kind, age] of steps) {
        if (kind === 'heard') await feed.receive(write());
        if (kind === 'lost') for (let count = 0; count <= age; count++) write();
        if (kind === 'hidden') write(false);
        if (kind === 'late' && room.visible[age]) await feed.receive(room.visible[age]);
        if (kind === 'older') await feed.loadOlder();
        if (kind === 'reconnect') await feed.refresh();

        const { messages, head, hasOlder } = room.shown;
        const upToHead = room.visible.filter(({ seq }) => seq <= head);
        expect(messages).toEqual(hasOlder ? upToHead.slice(0, messages.length) : upToHead);
        if (kind === 'heard' || kind === 'reconnect') expect(head).toBe(room.head);
      }
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('messages that come in order cost no request', async () => {
  const { room, feed, write } = scene();
  await feed.refresh();
  for (let count = 0; count < 10; count++) await feed.receive(write());
  expect(room).toMatchObject({ fetches: 1, shown: { messages: room.visible } });
});

test('a reconnect notices that an older message was removed meanwhile', async () => {
  const { room, feed, write } = scene();
  for (let count = 0; count < 10; count++) await feed.receive(write());
  room.visible[8] = { ...room.visible[8], isRemoved: true };
  await feed.refresh();
  expect(room.shown.messages).toEqual(room.visible);
});

test('after a very long absence the newest messages come first, and the rest is older history', async () => {
  const { room, feed, write } = scene();
  await feed.receive(write());
  for (let count = 0; count < 500; count++) write();
  await feed.receive(write());
  expect(room.shown).toEqual({ messages: room.visible.slice(0, 20 * PAGE), head: room.head, hasOlder: true });
});
