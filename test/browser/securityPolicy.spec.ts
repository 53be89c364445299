import { addVehicle } from '../../dev/records.ts';
import { addDocument } from '../support/documents.ts';
import { button, link } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test("under the website's security policy, a stored PDF opens in the browser's viewer", async ({ server, open }) => {
  const owner = await server.signUp();
  await addDocument(owner, await addVehicle(owner));
  const page = await open(owner);

  await link(page, /Toyota Camry/).click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await button(page, /^Insurance/).click();
  const [viewer] = await Promise.all([page.waitForEvent('popup'), button(page, 'Open PDF').click()]);

  await expect
    .poll(() =>
      viewer
        .frames()
        .map((frame) => frame.url())
        .join(),
    )
    .toContain('chrome-extension://');
});
