import { localDayOf, weekdayOf } from '@garage/core/measures/localTime';
import { importSampleProviders } from '../../dev/samples/providers.ts';
import { approveClaim } from '../../server/src/features/providers/claims.ts';
import { importProviders } from '../../server/src/features/providers/importing/importProviders.ts';
import { LISTING, openWorkshop, TBILISI } from '../support/workshop.ts';
import { button, fill, link, save, stat, text } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance 8: in another country, fuel prices are not available', async ({ server, open }) => {
  await importSampleProviders(server.context);
  const user = await server.signUp();
  const inVladikavkaz = await open(user, { path: '/fuel-prices', at: { lat: 43.0241, lng: 44.6819 } });
  await expect(text(inVladikavkaz, 'not available in your region')).toBeVisible();
  await expect(inVladikavkaz.getByText('₾')).toHaveCount(0);

  const withoutLocation = await open(user, { path: '/fuel-prices' });
  await expect(stat(withoutLocation, 'Lowest nearby')).toContainText('3.72');
  await button(withoutLocation, 'Choose a town').click();
  await fill(withoutLocation, { Town: 'ბათ' });
  await button(withoutLocation, 'Batumi').click();
  await expect(link(withoutLocation, /₾/).first()).toContainText(/Batumi.*ago.*3\.75.*Sample/);
  await withoutLocation.getByRole('tab', { name: 'Premium' }).click();
  await expect(stat(withoutLocation, 'Lowest nearby')).toContainText('4.09');
});

test('a business is claimed or created, approved, and then run from the app', async ({ server, open }) => {
  const unnamed = { type: 'node', id: 1, lat: 41.72, lon: 44.8, tags: { shop: 'car_repair' } };
  await importProviders(server.db, JSON.stringify({ elements: [unnamed] }));
  const page = await open(await server.signUp(), { path: '/business', at: TBILISI });

  await link(page, /^Claim a listing/).click();
  await expect(text(page, '© OpenStreetMap contributors')).toBeVisible();
  await link(page, /^Workshop/).click();
  await expect(text(page, 'takes no bookings in the app')).toBeVisible();
  await link(page, /^Is this your business/).click();
  await fill(page, { 'How can we check that it is yours?': 'I own it' });
  await button(page, 'Send for approval').click();
  await expect(text(page, 'Waiting for approval')).toBeVisible();

  await link(page, /^Create a listing/).click();
  await fill(page, { Name: 'Didube Motors', Phone: 'ask', 'How can we check that it is yours?': 'I own it too' });
  await button(page, 'Send for approval').click();
  await expect(text(page, 'Enter one phone number')).toBeVisible();
  await expect(text(page, 'Choose the place on the map')).toBeVisible();
  await fill(page, { Phone: '+44 20 7946 0001', Coordinates: '41,7489, 44,7803' });
  await button(page, /^Sunday/).click();
  await page.getByRole('radio', { name: 'Set times' }).click();
  await fill(page, { Closes: '14:30' });
  await button(page, 'Done').click();
  await button(page, 'Send for approval').click();
  await expect(button(page, 'Remove the claim for Didube Motors')).toBeVisible();

  const claim = await server.db
    .selectFrom('listingClaims')
    .selectAll()
    .where('providerId', 'is', null)
    .executeTakeFirst();
  expect(claim.newListing).toMatchObject({ lat: 41.7489, lng: 44.7803 });
  await approveClaim(server.context, claim.id);
  await page.reload();
  await link(page, /^Edit listing/).click();
  await save(page, { Address: 'Tsereteli Avenue' });
  await link(page, /^Services/).click();
  await link(page, 'Add a service').click();
  await save(page, { Name: 'Clutch', 'Lowest price': '350,50', Duration: '90' });
  await button(page, 'Back').click();
  await link(page, 'See it as drivers do').click();
  for (const shown of ['Tsereteli Avenue', '09:00–14:30', '1 h 30 min', /from 350\.50/]) {
    await expect(text(page, shown)).toBeVisible();
  }
});

test('a closing time that is days away names its day', async ({ server, open }) => {
  const dayOff = (weekdayOf(localDayOf(new Date())) + 3) % 7;
  const { member, providerId } = await openWorkshop(server, { hours: LISTING.hours.with(dayOff, []) });
  const page = await open(member, { path: `/providers/${providerId}` });
  await expect(text(page, /Open now, until [A-Z][a-z]{2} 00:00/)).toBeVisible();
});
