import { button, link, save, text } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const EVENTS = { path: '/community?tab=events', at: { lat: 41.7151, lng: 44.7871 } };

test('a driver adds an event, another says that they are going, and hears when it is cancelled', async ({
  server,
  open,
}) => {
  const host = await open(await server.signUp('host'), EVENTS);
  await expect(text(host, 'Nothing planned yet')).toBeVisible();
  await link(host, 'Add event').click();
  await expect(host.getByRole('radio', { name: 'Event' })).toBeChecked();
  await save(host, { Title: 'Sunday drive', Note: 'Bring a thermos' });
  await expect(link(host, /Sunday drive/)).toBeVisible();

  const guest = await open(await server.signUp('guest'), EVENTS);
  await link(guest, /Sunday drive/).click();
  await expect(text(guest, 'Bring a thermos')).toBeVisible();
  await button(guest, 'I am going').click();
  await expect(button(guest, 'I cannot go')).toBeVisible();
  await button(guest, 'Back').click();
  await expect(link(guest, /Sunday drive.*1 going.*You are going/)).toBeVisible();

  await link(host, /Sunday drive/).click();
  await expect(link(host, '@guest')).toBeVisible();
  await button(host, 'Cancel event').click();
  await button(host.getByRole('dialog'), 'Cancel event').click();
  await expect(text(host, 'Nothing planned yet')).toBeVisible();

  await guest.goto('/inbox');
  await link(guest, /Cancelled: Sunday drive/).click();
  await expect(text(guest, 'Nothing planned yet')).toBeVisible();
});
