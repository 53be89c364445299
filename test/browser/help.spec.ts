import * as help from '@garage/core/help/contracts';
import { HOUR_MS } from '@garage/core/measures/time';
import { registerPushToken } from '@garage/core/notifications/contracts';
import { about, askForHelp, helperAt, northOf, noticesOf } from '../support/help.ts';
import { button, fill, goOffline, goOnline, link, stat, text } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ serviceWorkers: 'allow' });

const SPOT = { lat: 41.71514, lng: 44.78712 };
const toggle = (page) => page.getByRole('switch', { name: 'Help drivers near me' });

test('acceptance 9: a helper 5 km away accepts, chats and earns 50 points; one 11 km away is not reached', async ({
  server,
  open,
}) => {
  const [stranded, near] = [await server.signUp('stranded'), await server.signUp('near')];
  const far = await helperAt(server, northOf(SPOT, 11), 50);
  for (const { call, username } of [near, far]) await call(registerPushToken, { body: { token: username } });

  const helper = await open(near, { path: '/help', at: northOf(SPOT, 5) });
  await toggle(helper).click();
  await expect(text(helper, 'All quiet')).toBeVisible();
  await expect(link(helper, /^Points.* 0$/)).toBeVisible();

  const driver = await open(stranded, { path: '/help', at: SPOT });
  await link(driver, 'Request help').click();
  await driver.getByRole('radio', { name: 'Flat battery' }).click();
  await fill(driver, { 'Note (optional)': 'Silver Prius, no cables' });
  await button(driver, 'Send to drivers nearby').click();
  await expect(text(driver, 'Sent to 1 driver')).toBeVisible();
  await expect.poll(() => server.notifier.sent).toMatchObject([{ token: 'near', body: 'Silver Prius, no cables' }]);
  expect((await far.call(help.listHelpRequests)).nearby).toEqual([]);

  await link(helper, /Flat battery.*no cables/).click();
  await button(helper, 'Accept and help').click();
  await fill(helper, { Message: 'Ten minutes away, with cables' });
  await button(helper, 'Send').click();

  await expect(text(driver, '@near will help you')).toBeVisible();
  await button(driver, 'Share my exact location').click();
  await expect(text(driver, 'Ten minutes away, with cables')).toBeVisible();
  await expect(text(helper, /41\.71514, 44\.78712/)).toBeVisible();

  await button(driver, 'Back').click();
  await button(driver, 'Mark as resolved').click();
  await button(driver, 'Yes, it is resolved').click();
  await expect(text(driver, 'Have a safe drive.')).toBeVisible();

  await helper.goto('/profile');
  await link(helper, /^Points.* 50$/).click();
  await expect(stat(helper, 'Balance')).toContainText('50');
  await expect(text(helper, '+50')).toBeVisible();
  expect(await noticesOf(far)).toEqual([]);
});

test('a request that is not sent, reaches nobody, loses its helper or expires always says what to do next', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const distant = await helperAt(server, northOf(SPOT, 30), 50);
  const page = await open(user, { path: '/help/request', at: SPOT });
  await page.getByRole('radio', { name: 'Out of fuel' }).click();

  await goOffline(page);
  await button(page, 'Send to drivers nearby').click();
  await expect(page.getByRole('alert')).toContainText('Not sent.');
  await expect(button(page, 'Call 112')).toBeVisible();
  await goOnline(page);
  expect((await user.call(help.listHelpRequests)).mine).toEqual([]);

  await button(page, 'Send to drivers nearby').click();
  await expect(text(page, 'No helpers within 10 km')).toBeVisible();
  await expect(link(page, 'Find towing')).toBeVisible();
  await button(page, 'Search up to 50 km').click();
  await expect(text(page, 'Sent to 1 driver')).toBeVisible();

  const [request] = (await distant.call(help.listHelpRequests)).nearby;
  await distant.call(help.acceptHelpRequest, about(request));
  await button(page, 'I still need help').click();
  await button(page, 'Ask other drivers').click();
  await expect(text(page, 'No helpers within 50 km')).toBeVisible();

  server.clock.advance(HOUR_MS);
  await Promise.all([askForHelp(user, SPOT), askForHelp(user, SPOT)]);
  await link(page, 'Ask again').click();
  await expect(text(page, 'No requests left today')).toBeVisible();
});

test('with location denied, helping cannot be switched on', async ({ server, open }) => {
  const page = await open(await server.signUp(), { path: '/help' });

  await expect(text(page, 'Helping needs your location.')).toBeVisible();
  await expect(toggle(page)).toBeDisabled();
});
