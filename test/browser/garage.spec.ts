import { addDays, addMonths } from '@garage/core/measures/days';
import { addVehicle } from '../../dev/records.ts';
import { DESKTOP } from '../support/chromium.ts';
import { pdf, photo } from '../support/files.ts';
import { button, chooseFile, field, fill, link, save, select, stat, synced, text, today } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const written = (day) =>
  new Date(day).toLocaleDateString('en-US', { timeZone: 'UTC', dateStyle: 'medium' }).replace(/(\w+) (\d+),/, '$2 $1');
const tab = (page, name) => page.getByRole('tab', { name });

test('acceptance 1: a new account adds a 2015 sedan, and it appears in the garage', async ({ server, open }) => {
  const page = await open(null);
  await fill(page, { Email: 'New.Driver@example.com' });
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await fill(page, { Code: server.mailer.lastCode('new.driver@example.com') });
  await button(page, 'Sign in').click();

  await expect(text(page, 'Your garage is empty')).toBeVisible();
  await link(page, 'Add vehicle').click();
  await button(page, 'Toyota').click();
  await fill(page, { Model: 'cam' });
  await button(page, 'Camry').click();
  await button(page, '2015').click();
  await save(page);

  await expect(link(page, /2015 Toyota Camry/)).toBeVisible();
  await synced(page);
  expect(await server.db.selectFrom('vehicles').select(['model', 'year']).execute()).toEqual([
    { model: 'Camry', year: 2015 },
  ]);
});

test('acceptance 2: 40 L over 500 km shows 8.0 L/100 km', async ({ server, open }) => {
  const owner = await server.signUp();
  await addVehicle(owner, {}, { fuelLogs: [{ odometerKm: 10_000 }] });
  const page = await open(owner);

  await link(page, 'Add fill-up').click();
  await expect(text(page, 'Last reading: 10,000 km')).toBeVisible();
  await save(page, { Odometer: '10,500', Litres: '40', 'Total price': '152,40' });
  await link(page, /2015 Toyota Camry/).click();

  await expect(link(page, /10,500.*152\.40.*8\.0 L\/100 km/)).toBeInViewport();
  await expect(stat(page, 'Average consumption')).toContainText('8.0 L/100 km');
});

test('a fill-up from the garage takes four taps besides its digits, and no scrolling', async ({ server, open }) => {
  const owner = await server.signUp();
  await addVehicle(owner);
  const page = await open(owner);

  for (const [control, digits] of [
    [link(page, 'Add fill-up'), '10500'],
    [field(page, 'Litres'), '40'],
    [field(page, 'Total price'), '150'],
    [button(page, 'Save')],
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
    await control.click();
    if (digits) await page.locator('input:focus').pressSequentially(digits);
  }
  await expect
    .poll(() => server.db.selectFrom('fuelLogs').selectAll().execute())
    .toMatchObject([{ odometerKm: 10_500, quantity: 40, costMinor: 15_000, fullTank: true }]);
});

test('a date reads with its month in words, whichever order the browser types it in', async ({ server, open }) => {
  const owner = await server.signUp();
  const page = await open(owner, { path: `/vehicles/${await addVehicle(owner)}/fuel/new` });
  await fill(page, { Date: '2026-01-08', Litres: '40' });
  await expect(text(page, '8 Jan 2026')).toBeVisible();
});

test('acceptance 3: a fill-up below the odometer is rejected, and what was typed stays', async ({ server, open }) => {
  const page = await open(await server.signUp());
  await link(page, 'Add vehicle').click();
  await save(page, { Make: 'Moskvich', Model: '412', Year: '1975', Odometer: '20000' });

  await link(page, 'Add fill-up').click();
  await fill(page, { Odometer: '19000', Litres: '30', 'Total price': '110' });
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('The reading must be above 20,000 km (typed on the vehicle');
  await expect(field(page, 'Litres')).toHaveValue('30');
  await save(page, { Odometer: '20100' });
  await expect(stat(page, 'Odometer')).toContainText('20,100 km');
});

test('acceptance 4: completing a yearly reminder makes one that is due in 12 months', async ({ server, open }) => {
  const owner = await server.signUp();
  const page = await open(owner, { path: `/vehicles/${await addVehicle(owner)}?tab=reminders` });
  await link(page, 'Add reminder').click();
  await save(page, { Title: 'Inspection', 'Due date': today(), 'Months between': '12' });
  await expect(text(page, 'Due now')).toBeVisible();

  await button(page, 'Mark done: Inspection').click();

  await expect(link(page, `Inspection ${written(addMonths(today(), 12))}`)).toBeVisible();
  await expect(link(page, /Inspection.*Done/)).toBeVisible();
});

test('a one-off reminder that was marked done by mistake is reopened by Undo', async ({ server, open }) => {
  const owner = await server.signUp();
  const vehicleId = await addVehicle(owner, {}, { reminders: [{ title: 'Wipers', dueDate: today() }] });
  const page = await open(owner, { path: `/vehicles/${vehicleId}?tab=reminders` });
  await button(page, 'Mark done: Wipers').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Mark done: Wipers')).toBeVisible();
});

test('correcting a wrong completion moves the one reminder that follows it', async ({ server, open }) => {
  const owner = await server.signUp();
  const reminders = [{ title: 'Oil', dueDate: addDays(today(), -40), repeatMonths: 12, repeatKm: 15_000 }];
  const page = await open(owner, { path: `/vehicles/${await addVehicle(owner, {}, { reminders })}?tab=reminders` });
  await expect(text(page, 'Overdue')).toBeVisible();
  await button(page, 'Snooze Oil').click();
  await button(page, /For a week/).click();
  await expect(text(page, `Snoozed until ${written(addDays(today(), 7))}`)).toBeVisible();

  await button(page, 'Mark done: Oil').click();
  await fill(page, { 'Done at': '618000' });
  await button(page, 'Mark done').click();
  await link(page, /Oil.*Done/).click();
  await save(page, { 'Done at': '61800' });

  await expect(text(page, 'at 76,800 km')).toBeVisible();
  await expect(button(page, 'Mark done: Oil')).toHaveCount(1);
});

const TABS = [
  {
    name: 'Service',
    add: 'Add service',
    values: { 'Work done': 'ზეთის შეცვლა', Cost: '0' },
    shows: /ზეთის შეცვლა.*0\.00/,
    edit: 'Work done',
  },
  { name: 'Parts', add: 'Add part', values: { Name: 'Air filter' }, shows: /Air filter.*Not installed/, edit: 'Name' },
  {
    name: 'Costs',
    add: 'Add cost',
    values: { Amount: '1 250,50', Title: '<b>Policy</b>' },
    shows: /<b>Policy.*1,250\.50/,
    edit: 'Title',
  },
  { name: 'Mods', add: 'Add modification', values: { Title: 'Roof rack' }, shows: /Roof rack/, edit: 'Title' },
  {
    name: 'Resale',
    add: 'Add resale details',
    values: { 'Asking price': '21000' },
    shows: /21,000\.00.*Good/,
    edit: 'Notes',
  },
];

test('each tab starts empty, then adds, edits and deletes', async ({ server, open }) => {
  const owner = await server.signUp();
  const page = await open(owner, { path: `/vehicles/${await addVehicle(owner)}` });
  for (const { name, add, values, shows, edit } of TABS) {
    await tab(page, name).click();
    await expect(link(page, 'Add the first one')).toBeVisible();
    await link(page, add).click();
    await save(page, values);
    await link(page, shows).click();
    await save(page, { [edit]: 'Corrected' });
    await expect(link(page, /Corrected/)).toBeVisible();
    await button(page, /^Delete /).click();
    await expect(link(page, 'Add the first one')).toBeVisible();
  }
});

test('a swipe deletes a record, Undo brings it back, and only a lapsed Undo reaches the server', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const vehicleId = await addVehicle(owner, {}, { modifications: [{ title: 'Tow bar' }, { title: 'Spoiler' }] });
  const page = await open(owner, { path: `/vehicles/${vehicleId}?tab=mods`, hasTouch: true });
  const onServer = async () =>
    (await server.db.selectFrom('modifications').select('title').execute()).map(({ title }) => title);

  await expect(link(page, /Tow bar/)).toBeInViewport();
  const { y } = await link(page, /Tow bar/).boundingBox();
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 300, y: y + 20 }] });
  for (const x of [280, 240, 180, 100, 60])
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y: y + 20 }] });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(link(page, /Tow bar/)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(link(page, /Tow bar/)).toBeVisible();

  await button(page, 'Delete Spoiler').click();
  await expect(button(page, 'Undo')).toBeVisible();
  expect(await onServer()).toHaveLength(2);
  await expect.poll(onServer).toEqual(['Tow bar']);
});

test('the Costs tab sums by category and month, and never across currencies', async ({ server, open }) => {
  const owner = await server.signUp();
  const vehicleId = await addVehicle(
    owner,
    {},
    {
      fuelLogs: [
        { date: '2026-02-10', odometerKm: 1000 },
        { date: '2026-03-01', odometerKm: 2000 },
      ],
      serviceRecords: [{ date: '2026-03-20', costMinor: 30_000 }],
      costs: [{ category: 'tax', costMinor: 70_000, currency: 'USD' }],
    },
  );
  const page = await open(owner, {
    path: `/vehicles/${vehicleId}?tab=costs`,
    viewport: DESKTOP,
    timezoneId: 'America/Los_Angeles',
  });

  await expect(stat(page, 'Total spent')).toContainText('500.00 ₾');
  await expect(stat(page, 'Fuel')).toContainText('200.00 ₾');
  await expect(stat(page, 'Cost per km')).toContainText('0.50 ₾');
  await expect(link(page, /^1 Mar 2026/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Spending by month' })).toBeVisible();
  await button(page, 'Totals by month').click();
  await expect(stat(page, 'March 2026')).toContainText('400.00 ₾');
  await button(page, 'Close').click();
  await page.getByRole('radio', { name: 'USD' }).click();
  await expect(stat(page, 'Total spent')).toContainText('$700.00');
});

test('a car in miles and gallons reads back as typed, and an unclear total is asked about', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp());
  await link(page, 'Add vehicle').click();
  await select(page, 'Distance in', 'Miles');
  await select(page, 'Fuel in', 'US gallons');
  await select(page, 'Consumption in', 'US mpg');
  await save(page, { Make: 'Ford', Model: 'Fusion', Year: '2014' });
  await link(page, 'Add fill-up').click();
  await save(page, { Odometer: '44,704', Gallons: '9', 'Total price': '120' });

  await link(page, 'Add fill-up').click();
  await fill(page, { Odometer: '45,004', Gallons: '10', 'Total price': '1,250' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose which amount you mean.');
  await button(page, /^1,250\.00/).click();
  await save(page);

  await expect(stat(page, 'Average consumption')).toContainText('30.0 mpg');
  await link(page, /Ford Fusion/).click();
  await link(page, /45,004.mi.*10.gal/).click();
  await expect(field(page, 'Odometer')).toHaveValue('45004');
  await expect(field(page, 'Gallons')).toHaveValue('10');
  await expect(field(page, 'Total price')).toHaveValue('1250');
});

test('a vehicle is edited, guards what was typed, and takes its records with it when deleted', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  await addVehicle(owner, {}, { fuelLogs: [{}] });
  const page = await open(owner);
  await link(page, /Toyota Camry/).click();
  const openForm = () =>
    button(page, 'Vehicle actions')
      .click()
      .then(() => link(page, 'Edit vehicle').click());

  await openForm();
  await fill(page, { VIN: '1HGCM82633AOO4352' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(['no I, O or Q', 'Some fields need correcting']);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await chooseFile(page, 'Choose photo', 'car.jpg', await photo());
  await expect(button(page, 'Remove photo')).toBeVisible();
  await save(page, { VIN: ' 1hgcm82633a004352 ' });
  await expect.poll(() => server.db.selectFrom('vehicleFiles').select('id').execute()).toHaveLength(1);

  await openForm();
  await expect(field(page, 'VIN')).toHaveValue('1HGCM82633A004352');
  await fill(page, { Plate: 'AA-000-AA' });
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await openForm();
  await expect(field(page, 'Plate')).toHaveValue('');
  await button(page, 'Delete vehicle').click();
  await button(page.getByRole('dialog'), 'Delete vehicle').click();
  await expect(text(page, 'Your garage is empty')).toBeVisible();
  await expect.poll(() => server.db.selectFrom('fuelLogs').select('id').execute()).toEqual([]);
});

test("a document's expiry shows among the reminders, and a file that is no document waits to be fixed", async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  await addVehicle(owner);
  const page = await open(owner);
  await link(page, /Toyota Camry/).click();
  await tab(page, 'Documents').click();
  await link(page, 'Add document').click();
  await chooseFile(page, 'Choose PDF', 'policy.pdf', Buffer.from('<html>not a PDF</html>'));
  await expect(text(page, 'policy.pdf')).toBeVisible();
  await save(page, { Title: 'Policy', 'Expires on': addDays(today(), 5) });
  await button(page, 'Back').click();

  await link(page, 'Review').click();
  await expect(text(page, 'This file is not a JPEG, PNG, WebP or PDF')).toBeVisible();
  await link(page, 'Fix').click();
  await chooseFile(page, 'Choose PDF', 'real.pdf', pdf());
  await expect(text(page, 'real.pdf')).toBeVisible();
  await save(page);
  await link(page, 'Back to the garage').click();

  await expect(text(page, 'Renew: Policy')).toBeVisible();
  await synced(page);
  expect(await server.db.selectFrom('vehicleFiles').select('id').execute()).toHaveLength(1);
});
