import { globSync } from 'node:fs';
import { join } from 'node:path';
import { addVehicle } from '../../dev/records.ts';
import { DEMO_ACCOUNTS } from '../../dev/samples/accounts.ts';
import { loadSamples } from '../../dev/samples/loadSamples.ts';
import { signInAs } from '../../dev/users.ts';
import { DESKTOP } from '../support/chromium.ts';
import { button, field, link } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { after, dialog, tab, tour, visit } from './support/tour.ts';

const TBILISI = { lat: 41.7151, lng: 44.7871 };

const ROUTES = globSync('**/[!_+]*.tsx', { cwd: join(import.meta.dirname, '../../app/src/app') }).map(
  (file) => new RegExp(`^/${file.replace(/\(.*\)\/|\/?index\.tsx|\.tsx/g, '').replace(/\[\w+\]/g, '[^/]+')}$`),
);

const GARAGE = [
  visit('Notifications', visit('Notification settings')),
  visit('Add vehicle', dialog('Fuel type')),
  visit(
    '.*Prius',
    visit('Add fill-up'),
    tab('Service'),
    tab('Parts'),
    tab('Costs', dialog('Totals by month')),
    tab('Reminders', visit('Add reminder')),
    tab('Documents', visit('Add document')),
    tab('Mods'),
    tab('Resale'),
    after('Vehicle actions', visit('Edit vehicle')),
    after('Vehicle actions', visit('Transfer ownership')),
    after('Vehicle actions', visit('History dossier$', visit('Public link', after('Create link', visit('Preview'))))),
  ),
  visit('.*Honda Fit', after('Vehicle actions', visit('History dossier'))),
  after('Save parking', visit('Find my car', visit('Edit floor'))),
];

const MAP = [
  after('Add to the map', visit('Meetup')),
  visit('Fuel prices'),
  visit('Providers', visit('.*Takes bookings', visit('Book'), visit('Do you work here'))),
];

const ASSISTANT = [
  tab('Damage'),
  tab('Suggestions'),
  visit('The brakes squeal', visit('Apply to garage')),
  visit('Upgrade', visit('Get Plus')),
];

const COMMUNITY = [
  visit('New message'),
  visit('Tbilisi hybrids', visit('About this community', visit('Edit community'))),
  tab('Communities', visit('Create a community')),
  tab('Friends', visit('demo_friend', visit('Report'))),
  tab('Events', visit('Convoy to Kazbegi')),
  visit('Help on the road', visit('Flat battery'), visit('Find towing', visit('Request help from drivers'))),
];

const PROFILE = [visit('Edit profile'), visit('Points'), visit('Share garage'), visit('Delete account')];

const TOOLS = ['Appointments', 'Compare vehicles', 'Import records', 'Export records'].map((name) => visit(name));

const BUSINESS = [
  visit('Agenda', after('Confirm', visit('Complete'))),
  visit('Services', visit('Add a service')),
  visit('Edit listing'),
];

test('every screen is reached by its links, passes axe, and is left by the Back button', async ({ server, open }) => {
  test.slow();
  await loadSamples(server);
  const seen = [];
  async function walk(account, options, ...steps) {
    const user = account && (await signInAs(server, account.username, account.email));
    const page = await open(user, { at: TBILISI, ...options });
    seen.push(page.url());
    page.on('framenavigated', (frame) => seen.push(frame.url()));
    await tour(page, ...steps);
    await page.close();
  }

  const { owner, provider } = DEMO_ACCOUNTS;
  const dark = { colorScheme: 'dark' };
  await walk(owner, {}, ...GARAGE, visit('Community', ...COMMUNITY));
  await walk(
    owner,
    { ...dark, viewport: DESKTOP },
    ...TOOLS,
    visit('Profile', ...PROFILE, visit('Assistant', ...ASSISTANT)),
    visit('Map', ...MAP),
  );
  await walk(provider, { path: '/business', viewport: DESKTOP }, ...BUSINESS);
  // Its link shows only while a record is refused.
  await walk(provider, { ...dark, path: '/attention' });
  await walk(null, {});

  expect(ROUTES.filter((route) => !seen.some((url) => route.test(new URL(url).pathname)))).toEqual([]);
});

test('the sidebar leads straight out of deep screens', async ({ server, open }) => {
  const page = await open(await server.signUp(), { viewport: DESKTOP });
  const sidebar = page.getByRole('navigation');
  async function leave(way, exit) {
    for (const name of way) await link(page, name).click();
    await link(sidebar, exit).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText([exit]);
    await expect(link(sidebar, exit)).toHaveAttribute('aria-current', 'page');
    await expect(page).toHaveURL(await link(sidebar, exit).getAttribute('href'));
  }

  await leave(['Add vehicle'], 'Profile');
  await leave([/^Points/, 'Help drivers near me'], 'Import records');
  await leave(['Export records'], 'Community');
  await leave([/^Help on the road/, 'Find towing'], 'Garage');
  // None of those screens stays mounted beneath.
  expect((await page.locator('h1').allTextContents()).sort()).toEqual(['Community', 'Garage', 'Profile']);

  await leave(['SOS', 'Request help from drivers'], 'Garage');
  await leave([], 'Profile');
});

test('a fill-up is added by keyboard alone', async ({ server, open }) => {
  const owner = await server.signUp();
  await addVehicle(owner, { fuelType: 'petrol_lpg' });
  const page = await open(owner, { viewport: DESKTOP });
  const { keyboard } = page;
  const radio = (name) => page.getByRole('radio', { name });

  async function tabTo(control, key = 'Tab') {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 40; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await keyboard.press(key);
    }
    await expect(control).toBeFocused();
  }

  await tabTo(link(page, 'Add fill-up'));
  await keyboard.press('Enter');
  await expect(field(page, 'Odometer')).toBeFocused();
  await keyboard.type('61234');

  for (const [fuel, move, press] of [
    ['LPG', 'Shift+Tab', 'Space'],
    ['Petrol', 'Shift+Tab', 'Enter'],
    ['LPG', 'Tab', 'Space'],
  ]) {
    await tabTo(radio(fuel), move);
    await keyboard.press(press);
    await expect(radio(fuel)).toBeChecked();
  }

  await tabTo(field(page, 'Litres'));
  await keyboard.type('30');
  await tabTo(field(page, 'Total price'));
  await keyboard.type('25');

  await tabTo(button(page, 'Currency: GEL'));
  await keyboard.press('Space');
  await expect(page.getByRole('dialog')).toBeVisible();
  await keyboard.press('Escape');
  await expect(button(page, 'Currency: GEL')).toBeFocused();
  await keyboard.press('Enter');
  await tabTo(page.getByRole('dialog').getByRole('radio', { name: 'USD' }));
  await keyboard.press('Space');

  await tabTo(page.getByRole('switch', { name: 'Full tank' }));
  await keyboard.press('Space');
  await tabTo(button(page, 'Save'));
  await keyboard.press('Enter');
  await expect
    .poll(() => server.db.selectFrom('fuelLogs').selectAll().execute())
    .toMatchObject([
      { odometerKm: 61_234, fuel: 'lpg', quantity: 30, costMinor: 2500, currency: 'USD', fullTank: false },
    ]);
});
