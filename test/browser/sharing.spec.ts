import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { uploadFile } from '@garage/core/garage/contracts';
import { addVehicle } from '../../dev/records.ts';
import { photo } from '../support/files.ts';
import { sell } from '../support/handovers.ts';
import { pagesOf } from '../support/pdfText.ts';
import { button, fill, goOffline, link, stat, text } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ serviceWorkers: 'allow' });

async function addCamry(owner) {
  const fileId = randomUUID();
  const vehicleId = await addVehicle(
    owner,
    {},
    {
      fuelLogs: [{ date: '2025-01-10', odometerKm: 90_000 }],
      serviceRecords: [
        { title: 'Timing belt', date: '2025-02-01', odometerKm: 91_000, notes: 'Paid in cash', costMinor: 76_500 },
      ],
      documents: [
        { title: 'Tech passport', fileId },
        { title: 'My licence', type: 'licence', fileKind: 'pdf' },
      ],
      resaleEntries: [{ askingPriceMinor: 890_000, currency: 'USD' }],
    },
  );
  await owner.call(uploadFile, { params: { vehicleId, fileId } }, { upload: await photo() });
  return vehicleId;
}

async function chooseAction(page, name) {
  await button(page, 'Vehicle actions').click();
  await link(page, name).click();
}

async function expectRecordsAndPassport(page) {
  await link(page, /Toyota Camry/).click();
  await page.getByRole('tab', { name: 'Service' }).click();
  await expect(text(page, 'Timing belt')).toBeVisible();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await button(page, /^Tech passport/).click();
  await expect(page.getByRole('img', { name: 'Tech passport' })).toHaveJSProperty('naturalWidth', 600);
  await button(page, 'Close').click();
}

async function downloadedText(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return (await pagesOf(await readFile(await download.path()))).join(' ');
}

test('acceptance 7: a transferred car and its records leave one garage and appear in the other', async ({
  server,
  open,
}) => {
  const [a, b] = [await server.signUp('seller'), await server.signUp('buyer')];
  await addCamry(a);
  const seller = await open(a);
  await link(seller, /Toyota Camry/).click();
  await chooseAction(seller, 'Transfer ownership');
  async function offerTo(username) {
    await fill(seller, { "New owner's username": username });
    await button(seller, 'Offer vehicle').click();
    await button(seller, 'Send offer').click();
  }

  await offerTo('seller');
  await expect(text(seller, 'This vehicle is already yours')).toBeVisible();
  await offerTo('buyer');
  await button(seller, 'Cancel transfer').click();

  // With the seller's clock stopped, this delete's Undo never lapses by itself.
  await seller.clock.setFixedTime(new Date());
  await button(seller, 'Delete My licence').click();
  await expect(stat(seller, 'Documents')).toContainText('1');
  await offerTo('@Buyer');
  await expect(text(seller, /^Pending$/)).toBeVisible();

  const buyer = await open(b);
  await button(stat(buyer, 'Offer from @seller'), 'Accept').click();
  await expectRecordsAndPassport(buyer);
  await expect(text(buyer, 'My licence')).toBeHidden();

  await link(seller, 'Back to the garage').click();
  await expect(text(seller, 'Your garage is empty')).toBeVisible();
});

test("acceptance 11: a shared garage opens read-only, and leaves the viewer's list once revoked", async ({
  server,
  open,
}) => {
  const [a, b] = [await server.signUp('owner'), await server.signUp('viewer')];
  const vehicleId = await addCamry(a);
  const owner = await open(a, { path: '/sharing' });
  for (const [Username, outcome] of [
    ['nobody', 'Nobody has that username'],
    ['owner', 'That is your own username'],
    ['viewer', '@viewer'],
    ['viewer', 'This person can already see your garage'],
  ]) {
    await fill(owner, { Username });
    await button(owner, 'Share garage').click();
    await expect(text(owner, outcome)).toBeVisible();
    await expect(button(owner, 'Share garage')).toBeEnabled();
  }

  const viewer = await open(b);
  await expect(text(viewer, 'Shared by @owner')).toBeVisible();
  await expectRecordsAndPassport(viewer);
  await expect(link(viewer, 'Add document').or(button(viewer, /^Delete/))).toHaveCount(0);
  await chooseAction(viewer, 'History dossier');
  await expect(stat(viewer, 'Timing belt')).toContainText('Entered by the owner');
  await expect(link(viewer, 'Public link')).toBeHidden();

  await button(owner, 'Revoke @viewer').click();
  await expect(text(owner, 'Only you, so far')).toBeVisible();
  await Promise.all([viewer.waitForResponse('**/api/shared-garages'), viewer.goto('/')]);
  await expect(text(viewer, 'Your garage is empty')).toBeVisible();
  await expect(text(viewer, /Shared by|Camry/)).toBeHidden();
  await viewer.goto(`/shared/${vehicleId}`);
  await expect(text(viewer, 'you do not have access')).toBeVisible();
});

test('a dossier is exported, published to a buyer with no account, revoked, and still opens offline', async ({
  server,
  open,
}) => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const vehicleId = await addCamry(first);
  await sell(first, second, vehicleId);
  const seller = await open(second);
  await link(seller, /Toyota Camry/).click();
  await chooseAction(seller, 'History dossier');
  await expect(seller.getByRole('img', { name: 'Odometer over time' })).toBeVisible();
  await button(seller, 'Export PDF').click();
  expect(await downloadedText(seller, 'Download PDF')).toMatch(/Handed to a new owner.*Timing belt.*Paid in cash/);

  await link(seller, 'Public link').click();
  await button(seller, 'Create link').click();
  const url = await text(seller, `${server.url}/d/`).innerText();
  expect(await downloadedText(seller, 'Get the sheet to print')).toContain(url);

  const buyer = await open(null, { path: url });
  await expect(stat(buyer, 'Timing belt')).toContainText('Entered by a previous owner');
  await expect(text(buyer, /Paid in cash|765|user_/)).toBeHidden();
  await Promise.all([
    seller.waitForResponse('**/public-link'),
    seller.getByRole('switch', { name: 'Show costs' }).click(),
  ]);
  await buyer.reload();
  await expect(stat(buyer, 'Timing belt')).toContainText('765.00');

  await button(seller, 'Revoke link').click();
  await button(seller, 'Revoke').click();
  await expect(button(seller, 'Create link')).toBeVisible();
  await buyer.reload();
  await expect(text(buyer, 'This link was revoked')).toBeVisible();

  await goOffline(seller);
  await seller.goto(`/vehicles/${vehicleId}/dossier`);
  await expect(stat(seller, 'Owners on record')).toContainText('2');
  await expect(stat(seller, 'Timing belt')).toContainText('Paid in cash');
});
