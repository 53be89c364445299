import { readFile } from 'node:fs/promises';
import { addDays } from '@garage/core/measures/days';
import { addVehicle } from '../../dev/records.ts';
import { DESKTOP } from '../support/chromium.ts';
import { pdf } from '../support/files.ts';
import { button, chooseFile, fill, link, select, stat, text, today } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const LOG = Buffer.from(
  'Date;Litres;Total;Odometer\n03.02.2026;38,50;61,60;14.200\n10.02.2026;abc;20;14.400\n17.02.2026;35,75;57,20;14.750',
);
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function drop(page, name, bytes) {
  const dataTransfer = await page.evaluateHandle(
    ([name, bytes]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes)], name));
      return transfer;
    },
    [name, [...bytes]],
  );
  const zone = text(page, 'Drop a file here');
  // A browser drops only on a page that has taken the drag.
  const takesDrag = (element, dataTransfer) =>
    !element.dispatchEvent(new DragEvent('dragover', { dataTransfer, bubbles: true, cancelable: true }));
  await expect.poll(() => zone.evaluate(takesDrag, dataTransfer)).toBe(true);
  await zone.dispatchEvent('drop', { dataTransfer });
}

test('an owner imports a spreadsheet, sees it in the garage, imports it again to no effect, and undoes', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp());
  await link(page, 'Bring your records from another app').click();
  await chooseFile(page, 'Choose a file', 'policy.pdf', pdf());
  await expect(text(page, /not a table of dated records/)).toBeVisible();
  await button(page, 'Choose another file').click();

  await chooseFile(page, 'Choose a file', 'საწვავი.csv', LOG);
  await expect(text(page, 'Line 3: “abc” in the column “Litres” is not a number.')).toBeVisible();
  await expect(button(page, 'Answer 3 questions to import')).toBeDisabled();
  await radio(page, 'Diesel').click();
  await button(page, 'Use the suggested answers').click();
  await button(page, 'Import 2 records').click();
  await expect(text(page, 'Enter the make.')).toBeVisible();
  await fill(page, { Make: 'Ford', Model: 'Transit', Year: '2011' });
  await button(page, 'Import 2 records').click();
  await expect(text(page, '2 records imported')).toBeVisible();

  await link(page, 'Open the garage').click();
  await link(page, /2011 Ford Transit/)
    .first()
    .click();
  await expect(text(page, '17 Feb 2026')).toBeVisible();
  await expect(text(page, /6\.5/)).toBeVisible();

  await page.goto('/import');
  await chooseFile(page, 'Choose a file', 'საწვავი.csv', LOG);
  await expect(text(page, 'Your garage already has these records.')).toBeVisible();
  await button(page, 'Close this file').click();

  await button(page, 'Undo the import of საწვავი.csv').click();
  await button(page, 'Remove the records').click();
  await expect(text(page, 'The import is undone.')).toBeVisible();
  await page.goto('/');
  await expect(text(page, 'Your garage is empty')).toBeVisible();
});

test('a dropped file with unknown columns goes into an existing vehicle, whose archive another account imports', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  await addVehicle(owner);
  const page = await open(owner, { path: '/import', viewport: DESKTOP });
  await drop(page, 'tankkaus.csv', Buffer.from('Päivä;Määrä;Hinta\n5.1.2026;40;150'));
  await select(page, 'Määrä', 'Quantity');
  await select(page, 'Hinta', 'Total paid');
  await expect(stat(page, 'Spent on fuel')).toContainText('150.00');
  await select(page, 'Import into', '2015 Toyota Camry');
  await button(page, 'Use the suggested answers').click();
  await button(page, 'Import 1 record').click();
  await expect(text(page, '1 record imported')).toBeVisible();

  await link(page, 'Export records').click();
  const downloadBy = async (name) => {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    return readFile(await download.path());
  };
  expect(String(await downloadBy('Download Fuel as CSV'))).toContain(
    '2015 Toyota Camry,2026-01-05,,km,petrol,40,l,150,GEL',
  );
  const archive = await downloadBy('Download the archive');

  const heir = await open(await server.signUp(), { path: '/import', viewport: DESKTOP });
  await drop(heir, 'garage.zip', archive);
  await button(heir, 'Import 1 record').click();
  await link(heir, 'Open the garage').click();
  await expect(link(heir, /2015 Toyota Camry/).first()).toBeVisible();
});

test('two vehicles are compared over a chosen period, in common units', async ({ server, open }) => {
  const owner = await server.signUp();
  const fuelLogs = (quantity) =>
    [40, 10].map((daysAgo, index) => ({
      date: addDays(today(), -daysAgo),
      odometerKm: 1609 * (index + 1),
      quantity,
      costMinor: quantity * 400,
    }));
  await addVehicle(owner, { model: 'Prius' }, { fuelLogs: fuelLogs(80) });
  await addVehicle(
    owner,
    { model: 'Tundra', distanceUnit: 'mi' },
    { fuelLogs: fuelLogs(240), costs: [{ date: addDays(today(), -200), category: 'insurance', costMinor: 50_000 }] },
  );
  const page = await open(owner, { path: '/compare' });
  const [prius, tundra] = [stat(page, '2015 Toyota Prius'), stat(page, '2015 Toyota Tundra')];

  await expect(stat(prius, 'Cost per km')).toContainText('0.40');
  await expect(prius).toContainText('Cheapest per km');
  await expect(stat(tundra, 'Petrol')).toContainText('14.9 L/100 km');
  await expect(stat(tundra, 'Total spent')).toContainText('2,420.00');
  await radio(page, '3 months').click();
  await expect(stat(tundra, 'Total spent')).toContainText('1,920.00');
  await expect(page.getByRole('img', { name: 'Fuel price over time' })).toBeVisible();

  await page.getByRole('checkbox', { name: '2015 Toyota Tundra' }).click();
  await expect(tundra).toBeHidden();
});
