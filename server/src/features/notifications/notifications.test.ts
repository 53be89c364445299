import { signOut } from '@garage/core/account/contracts';
import {
  getInbox,
  markInboxRead,
  registerPushToken,
  updateNotificationSettings,
} from '@garage/core/notifications/contracts';
import { serverForTests } from '../../../../test/support/jestServer.ts';
import { notify } from './notify.ts';

const server = serverForTests();

async function userWithPhone() {
  const user = await server.signUp();
  await user.call(registerPushToken, { body: { token: `token-${user.id}` } });
  return user;
}

const tell = (user, title, options = {}, db = server.db) =>
  notify(server.context, db, {
    to: [user.id],
    topic: 'chats',
    route: '/chat',
    compose: () => ({ title, body: '' }),
    ...options,
  });

async function received(user) {
  await server.context.jobs.drain();
  return {
    inbox: (await user.call(getInbox)).map(({ title }) => title),
    pushed: server.notifier.sent.filter(({ token }) => token === `token-${user.id}`).map(({ title }) => title),
  };
}

test('a notice lands in the inbox and is pushed, unless its toggle is off', async () => {
  const user = await userWithPhone();
  await user.call(updateNotificationSettings, { body: { topic: 'chats', enabled: false } });
  await tell(user, 'Muted');
  server.clock.advance(1000);
  await tell(user, 'Wanted', { topic: 'events' });

  expect(await received(user)).toEqual({ inbox: ['Wanted', 'Muted'], pushed: ['Wanted'] });
});

test('nothing is sent when the transaction rolls back', async () => {
  const user = await userWithPhone();
  const attempt = server.db
    .transaction()
    .execute((trx) => tell(user, 'Never', {}, trx).then(() => Promise.reject(new Error('Undone'))));

  await expect(attempt).rejects.toThrow('Undone');
  expect(await received(user)).toEqual({ inbox: [], pushed: [] });
});

test('a failed push loses nothing else', async () => {
  const user = await userWithPhone();
  server.notifier.isDown = true;
  await tell(user, 'Kept');
  expect(await received(user)).toEqual({ inbox: ['Kept'], pushed: [] });
  server.notifier.isDown = false;
});

test('notices with one key share an inbox entry, which only its owner can mark read', async () => {
  const [user, stranger] = [await server.signUp(), await server.signUp()];
  await tell(user, 'First', { collapseKey: 'room' });
  await tell(user, 'Second', { collapseKey: 'room' });
  const ids = (await user.call(getInbox)).map(({ id }) => id);

  await stranger.call(markInboxRead, { body: { ids } });
  expect(await user.call(getInbox)).toMatchObject([{ title: 'Second', read: false }]);
});

test('notices that replace each other before the push goes out are pushed once', async () => {
  const user = await userWithPhone();
  await server.db.transaction().execute(async (trx) => {
    await tell(user, 'First', { collapseKey: 'room' }, trx);
    server.clock.advance(1000);
    await tell(user, 'Second', { collapseKey: 'room' }, trx);
  });

  expect(await received(user)).toEqual({ inbox: ['Second'], pushed: ['Second'] });
});

test('a push that was held up is dropped once its notice is read, or its time is over', async () => {
  const user = await userWithPhone();
  await server.db.transaction().execute(async (trx) => {
    await tell(user, 'Read', {}, trx);
    await trx.updateTable('notifications').set({ read: true }).where('userId', '=', user.id).execute();
    await tell(user, 'Over', { ttlSeconds: 60 }, trx);
    await tell(user, 'Still news', { ttlSeconds: 3600 }, trx);
    server.clock.advance(60_000);
  });

  expect((await received(user)).pushed).toEqual(['Still news']);
});

test('signing out stops pushes to that phone', async () => {
  const user = await userWithPhone();
  await user.call(signOut);
  await tell(user, 'Private');
  await server.context.jobs.drain();
  expect(server.notifier.sent.map(({ title }) => title)).not.toContain('Private');
});
