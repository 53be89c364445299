import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createPin } from '@garage/core/pins/contracts';
import { PALETTES } from '../../app/src/platform/map/palettes.ts';
import { placeProviders } from '../support/placeProviders.ts';
import { button, field, fill, link, save, text } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const HERE = { lat: 41.7151, lng: 44.7871 };
const PROVIDERS = [
  { name: 'Vake Motors', lat: 41.722, lng: 44.775 },
  { name: 'Didube Towing', kind: 'towing', lat: 41.735, lng: 44.79 },
  { name: 'Twin Pump A', kind: 'fuel', lat: 41.697, lng: 44.775 },
  { name: 'Twin Pump B', kind: 'fuel', lat: 41.697, lng: 44.771 },
  { name: 'Boulevard Tyres', lat: 41.64, lng: 41.63 },
];

const mapOf = (page) => page.getByRole('region', { name: 'Map', exact: true });
const sheet = (page, name) => page.getByRole('region', { name });

/** The share of the map that is drawn in a colour. */
async function shareOf(page, color) {
  const picture = await page.screenshot({ clip: await mapOf(page).boundingBox() });
  const pixels = (await sharp(picture).removeAlpha().raw().toBuffer()).toString('hex').match(/.{6}/g);
  return pixels.filter((pixel) => `#${pixel}` === color.toLowerCase()).length / pixels.length;
}

test("with no tile server, pins stand on a drawn map, and another driver's new pin joins them", async ({
  server,
  open,
}) => {
  await placeProviders(server.db, PROVIDERS);
  const [driver, other] = [await server.signUp(), await server.signUp()];
  const page = await open(driver, { path: '/map', at: HERE });

  await button(page, 'Vake Motors').click();
  const pin = await other.call(createPin, {
    body: { id: randomUUID(), kind: 'community', title: 'Black ice', lat: 41.728, lng: 44.803 },
  });
  await expect(button(sheet(page, 'Vake Motors'), 'Call Vake Motors')).toBeVisible();
  await expect(button(page, 'Directions to Vake Motors')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
  await expect.poll(() => shareOf(page, PALETTES.neutral.light.water)).toBeGreaterThan(0.005);

  await button(page, 'Black ice').click();
  await expect(link(page, 'Report')).toHaveAttribute('href', `/report?kind=pin&id=${pin.id}`);
  await page.keyboard.press('Escape');

  await page.getByRole('checkbox', { name: 'Fuel' }).click();
  await expect(button(page, 'Vake Motors')).toBeHidden();
  await button(page, '2 places').click();
  await expect(button(page, 'Twin Pump B')).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Fuel' }).click();

  await mapOf(page).hover({ position: { x: 80, y: 80 } });
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await link(page, /^Meetup/).click();
  await fill(page, { Title: 'Night drive', 'End time': '17:00' });
  await button(page, 'Save').click();
  await expect(text(page, 'The end must come after the start.')).toBeVisible();
  await save(page, { 'End time': '23:00' });
  await expect(link(sheet(page, 'Night drive'), 'Who is going')).toHaveAttribute('href', /^\/events\//);
  await expect(button(page, 'Night drive')).toBeInViewport();

  await button(page, 'Remove').click();
  await button(page, 'Remove from the map').click();
  await expect(button(page, 'Night drive')).toBeHidden();
});

test('with location denied and the street tiles failing, a search finds the coast, and the map reopens there', async ({
  server,
  open,
}) => {
  await placeProviders(server.db, PROVIDERS);
  const streets = {
    version: 8,
    sources: { streets: { type: 'vector', url: `${server.url}/api/no-tiles-here` } },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': '#000' } },
      { id: 'roads', type: 'line', source: 'streets', 'source-layer': 'roads' },
    ],
  };
  server.context.settings.mapStyleUrl = `${server.url}/streets.json`;
  const page = await open(await server.signUp());
  await page.context().route('**/streets.json', (route) => route.fulfill({ json: streets }));
  await Promise.all([page.waitForRequest('**/no-tiles-here'), link(page, 'Map').click()]);
  await expect(text(page, 'Search for a town')).toBeVisible();

  await field(page, 'Search the map').fill('ბათუმ');
  await button(page, /^Batumi/).click();
  await expect(button(page, 'Boulevard Tyres')).toBeInViewport();
  await expect.poll(() => shareOf(page, PALETTES.neutral.light.water)).toBeGreaterThan(0.25);

  await page.reload();
  await expect(button(page, 'Boulevard Tyres')).toBeInViewport();
  await expect(text(page, 'Search for a town')).toBeHidden();
  await button(page, 'List').click();
  await expect(button(page, /^Boulevard Tyres Workshop/)).toBeVisible();

  await field(page, 'Search the map').fill('დიდუბე');
  await button(page, /^Didube Towing/).click();
  await expect(button(page, 'Call Didube Towing')).toBeVisible();
});

test("without WebGL, the list by distance takes the map's place", async ({ server, open }) => {
  await placeProviders(server.db, PROVIDERS);
  const page = await open(await server.signUp(), { path: '/api/health', at: HERE });
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto('/map');

  await expect(text(page, 'This device cannot draw the map')).toBeVisible();
  await expect(button(page, /\skm$/)).toHaveText([/Vake Motors.*1\.3/, /Didube/, /Pump A/, /Pump B/, /Boulevard/]);
  await button(page, /^Didube Towing/).click();
  await expect(button(page, 'Call Didube Towing')).toBeVisible();
});
