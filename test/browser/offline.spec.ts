import { DAY_MS } from '@garage/core/measures/time';
import { addVehicle, pushAll } from '../../dev/records.ts';
import { photo } from '../support/files.ts';
import {
  button,
  chooseFile,
  field,
  fill,
  goOffline,
  goOnline,
  link,
  save,
  stat,
  synced,
  text,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ serviceWorkers: 'allow' });

async function addFillUp(page, odometer) {
  await link(page, 'Add fill-up').first().click();
  await save(page, { Odometer: odometer, Litres: '35,5', 'Total price': '140' });
}

async function openDocument(page, title) {
  await link(page, /Toyota Camry/).click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await button(page, new RegExp(`^${title}`)).click();
  await expect(page.getByRole('img', { name: title })).toHaveJSProperty('naturalWidth', 600);
}

test('a fill-up and a document added offline survive a reload and reach a second browser', async ({ server, open }) => {
  const owner = await server.signUp();
  await addVehicle(owner);
  const page = await open(owner);
  await synced(page);
  await goOffline(page);
  await expect(text(page, 'You are offline')).toBeVisible();

  await addFillUp(page, '61000');
  await link(page, /Toyota Camry/).click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await link(page, 'Add document').click();
  await chooseFile(page, 'Choose photo', 'card.jpg', await photo());
  await expect(text(page, 'card.jpg')).toBeVisible();
  await save(page, { Title: 'Tech passport' });

  await page.goto('/');
  await expect(text(page, '3 changes waiting to sync')).toBeVisible();
  await goOnline(page);
  await synced(page);

  const second = await open(owner);
  await expect(stat(second, 'Odometer')).toContainText('61,000 km');
  await openDocument(second, 'Tech passport');

  await goOffline(second);
  await second.goto('/');
  await openDocument(second, 'Tech passport');
});

test('with the server unreachable, the garage works under a retry banner', async ({ server, open }) => {
  const owner = await server.signUp();
  await addVehicle(owner);
  const page = await open(owner);
  await synced(page);
  await page.context().route('**/api/**', (route) => route.abort());
  await page.reload();

  await expect(text(page, 'The server cannot be reached')).toBeVisible();
  await addFillUp(page, '500');
  await expect(text(page, '1 change waiting to sync')).toBeVisible();

  // The server comes back just as Retry is pressed.
  await page.context().route('**/api/health', async (route) => {
    await page.context().unroute('**/api/**');
    await route.continue();
  });
  await button(page, 'Retry').click();
  await synced(page);
});

test('an ended session keeps the garage, and signing in again sends what waited', async ({ server, open }) => {
  const owner = await server.signUp();
  await addVehicle(owner);
  const page = await open(owner);
  await synced(page);
  server.clock.advance(91 * DAY_MS);

  await addFillUp(page, '700');
  await button(page, 'Sign in again').click();
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await fill(page, { Code: server.mailer.lastCode(owner.email) });
  await button(page, 'Sign in').click();

  await synced(page);
  expect(await server.db.selectFrom('fuelLogs').select('odometerKm').execute()).toEqual([{ odometerKm: 700 }]);
});

test('a fill-up for a car that was deleted elsewhere waits in Needs attention and can be moved', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const doomed = await addVehicle(owner);
  await addVehicle(owner, { model: 'Aqua' });
  const page = await open(owner);
  await synced(page);
  await goOffline(page);
  await addFillUp(page, '42000');

  await pushAll(owner, [{ table: 'vehicles', id: doomed, action: 'delete', fields: {} }]);
  await goOnline(page);
  await link(page, 'Review').click();
  await button(page, 'Move to 2015 Toyota Aqua').click();
  await link(page, 'Back to the garage').click();

  await expect(stat(page, 'Odometer')).toContainText('42,000 km');
  await synced(page);
});

test('the newest tab takes the garage over, and the other can take it back with nothing lost', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  await addVehicle(owner);
  const first = await open(owner);
  await synced(first);
  await goOffline(first);
  await addFillUp(first, '100');

  const second = await first.context().newPage();
  await second.goto('/');
  await expect(stat(second, 'Odometer')).toContainText('100 km');
  await addFillUp(second, '600');

  await button(first, 'Use here').click();
  await expect(stat(first, 'Odometer')).toContainText('600 km');
  await expect(button(second, 'Use here')).toBeVisible();
});
