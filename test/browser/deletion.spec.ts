import { addVehicle } from '../../dev/records.ts';
import { button, fill, link, synced, text } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test('a driver deletes their account with a fresh code, and the same address then starts from nothing', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  await addVehicle(owner);
  const page = await open(owner);
  await synced(page);
  const lastCode = () => server.mailer.lastCode(owner.email);

  await link(page, 'Profile').click();
  await link(page, 'Delete account').click();
  await button(page, 'Send a code to confirm').click();
  await expect(text(page, 'This cannot be undone')).toBeVisible();
  await fill(page, { Code: lastCode() === '000000' ? '000001' : '000000' });
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong');

  await fill(page, { Code: lastCode() });
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account has been deleted')).toBeVisible();
  expect(await server.db.selectFrom('profiles').select('id').execute()).toEqual([]);

  await fill(page, { Email: owner.email });
  await button(page, 'Send code').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await fill(page, { Code: lastCode() });
  await button(page, 'Sign in').click();
  await expect(text(page, 'Your garage is empty')).toBeVisible();
  await synced(page);
});
