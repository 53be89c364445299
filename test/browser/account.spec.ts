import { getProfile } from '@garage/core/account/contracts';
import { getNotificationSettings } from '@garage/core/notifications/contracts';
import { addVehicle } from '../../dev/records.ts';
import { notify } from '../../server/src/features/notifications/notify.ts';
import { photo } from '../support/files.ts';
import { button, chooseFile, fill, goOffline, goOnline, link, save, synced, text } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ serviceWorkers: 'allow' });

test('a driver changes their username, avatar and language', async ({ server, open }) => {
  await server.signUp('Taken');
  const user = await server.signUp();
  const page = await open(user, { path: '/profile' });

  await link(page, 'Edit profile').click();
  await chooseFile(page, 'Choose photo', 'me.jpg', await photo());
  await expect(button(page, 'Remove photo')).toBeVisible();
  await fill(page, { Username: 'tAKEN' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('That username is taken');
  await save(page, { Username: 'prius_fan' });
  await expect(text(page, '@prius_fan')).toBeVisible();

  await page.getByRole('radio', { name: 'ქართული' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ka');
  await expect.poll(async () => (await user.call(getProfile)).language).toBe('ka');
});

test('signing out warns of unsent changes, and the next account on the device gets none of them', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  await addVehicle(owner);
  const page = await open(owner);
  await synced(page);
  await goOffline(page);
  await link(page, 'Add vehicle').click();
  await save(page, { Make: 'Lada', Model: 'Niva', Year: '1990' });

  await link(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(text(page, '1 change has not reached the server')).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await fill(page, { Email: 'next@example.com' });
  await goOnline(page);
  await button(page, 'Send code').click();
  await fill(page, { Code: '12345' });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('six digits');
  await fill(page, { Code: server.mailer.lastCode('next@example.com') });
  await button(page, 'Sign in').click();

  await expect(text(page, 'Your garage is empty')).toBeVisible();
  await synced(page);
  expect(await server.db.selectFrom('vehicles').select('make').execute()).toEqual([{ make: 'Toyota' }]);
});

test('a notification lands in the inbox and opens its screen, and a toggle reaches the server', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const compose = () => ({ title: 'Have a look', body: 'At your settings' });
  await notify(server.context, server.db, {
    to: [user.id],
    topic: 'account',
    route: '/profile/notifications',
    compose,
  });
  const page = await open(user);

  await link(page, 'Notifications, 1 unread').click();
  await link(page, /Have a look/).click();
  await expect(page.getByRole('switch')).toHaveCount(5);
  await page.getByRole('switch', { name: 'Chats' }).click();

  await expect
    .poll(async () => (await user.call(getNotificationSettings)).preferences)
    .toMatchObject({ chats: false, events: true });
  await button(page, 'Back').click();
  await expect(link(page, /Have a look/)).not.toContainText('New');
});
