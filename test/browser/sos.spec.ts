import { addVehicle } from '../../dev/records.ts';
import { placeProviders } from '../support/placeProviders.ts';
import { button, goOffline, goOnline, link, synced, text } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ serviceWorkers: 'allow' });

const GUDAURI = { lat: 42.4781, lng: 44.4762 };

async function readySms(page) {
  await page.evaluate(() => (window.open = (url) => void (window.opened = url)));
  await button(page, 'Send by SMS').click();
  return decodeURIComponent(await page.evaluate(() => window.opened));
}

test('SOS works offline without having been opened before, and also signed out', async ({ server, open }) => {
  await placeProviders(server.db, [
    { name: 'Capital Towing', kind: 'towing', lat: 41.72, lng: 44.79 },
    { name: 'Pass Rescue', kind: 'roadside', lat: 42.35, lng: 44.69 },
    { name: 'Gudauri Motors', kind: 'workshop', ...GUDAURI },
  ]);
  const owner = await server.signUp();
  await addVehicle(owner, { plate: 'AA-001-AA' });
  const page = await open(owner, { at: GUDAURI });
  const calls = () => button(page, /^Call /).evaluateAll((buttons) => buttons.map(({ ariaLabel }) => ariaLabel));
  await synced(page);
  await goOffline(page);

  await link(page, 'SOS').click();
  await expect(text(page, '42.47810, 44.47620')).toBeVisible();
  await expect.poll(calls).toEqual(['Call Pass Rescue', 'Call Capital Towing', 'Call 112']);
  expect(await readySms(page)).toMatch(/^sms:.*Toyota Camry, AA-001-AA.*42\.47810, 44\.47620/s);

  await goOnline(page);
  await page.goto('/profile');
  await button(page, /^Sign out/).click();
  await button(page.getByRole('dialog'), /^Sign out/).click();
  await expect(button(page, 'Send code')).toBeVisible();
  await goOffline(page);
  await page.goto('/sos');

  await expect(button(page, 'Pass Rescue')).toBeInViewport();
  await expect.poll(calls).toEqual(['Call Pass Rescue', 'Call Capital Towing', 'Call 112']);
  await expect(text(page, 'Saved on this device')).toBeVisible();
  await expect(link(page, 'Request help from drivers')).toHaveAttribute('href', '/help/request');
  const sms = await readySms(page);
  expect(sms).toContain('42.47810, 44.47620');
  expect(sms).not.toContain('AA-001-AA');
});
