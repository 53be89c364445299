import { getMapArea } from '@garage/core/map/contracts';
import { getMapStyle } from '@garage/core/map/style';
import { addVehicle } from '../../dev/records.ts';
import { button, fill, goOffline, link, save, stat, synced, text } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ serviceWorkers: 'allow' });

// Away from the middle of Tbilisi, around which the app fetches its first towing list.
const CAR = { lat: 41.723817, lng: 44.751529 };
const TO_THE_SOUTH_WEST = { latitude: CAR.lat - 0.001, longitude: CAR.lng - 0.001, accuracy: 10 };

const way = (page) => stat(page, 'Way to your car');
const walkTo = (page, geolocation) => page.context().setGeolocation(geolocation);
const carOnMap = (page) => page.getByLabel('Your car', { exact: true });

test('acceptance 5: offline, parking saved on floor B2 is there on reopening and leads back to the car', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp(), { at: CAR });
  await goOffline(page);
  await button(page, 'Save parking').click();
  await link(page, 'Find my car').click();
  await link(page, /^Add floor, spot or note/).click();
  await save(page, { Floor: 'B2' });

  await walkTo(page, TO_THE_SOUTH_WEST);
  await page.goto('/');
  await link(page, /^Find my car.*B2/).click();
  await expect(stat(page, 'Floor')).toContainText('B2');
  await expect(way(page)).toContainText(/139\smWalk north-east.*Bearing 37°.*±10\sm/);
  await expect(carOnMap(page)).toBeVisible();

  await page.evaluate(() =>
    dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', { absolute: true, alpha: 240 })),
  );
  await expect(way(page)).toContainText('To your left');

  await walkTo(page, { latitude: CAR.lat - 0.0001, longitude: CAR.lng, accuracy: 15 });
  await expect(way(page)).toContainText('You are here');

  await button(page, 'Park here').click();
  await expect(stat(page, 'Floor')).toBeHidden();
  await expect(text(page, /^Parking saved$/)).toBeVisible();

  await button(page, 'Clear').click();
  await expect(text(page, 'No parking saved')).toBeVisible();
  await page.reload();
  await expect(text(page, 'No parking saved')).toBeVisible();
});

test('no request through save, sync, Navigate and signing out holds a trace of the pin', async ({ server, open }) => {
  const owner = await server.signUp();
  await addVehicle(owner);
  const page = await open(owner, { at: CAR, path: '/api/health' });
  const requests = [];
  const frames = [];
  page.context().on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => frames.push(socket.url() + payload)));

  await page.goto('/parking');
  await fill(page, { Floor: 'Mezzanine', Spot: 'Zulu', Note: 'Pomegranate' });
  await button(page, 'Save parking').click();
  await expect(way(page)).toContainText('You are here');
  await walkTo(page, TO_THE_SOUTH_WEST);

  await button(page, 'Back').click();
  await link(page, 'Add fill-up').first().click();
  await save(page, { Odometer: '61234', Litres: '30', 'Total price': '120' });
  await expect.poll(() => server.db.selectFrom('fuelLogs').select('id').execute()).toHaveLength(1);
  await synced(page);

  await button(page, 'Park here').dblclick();
  await button(page, 'Undo').click();
  await link(page, /^Find my car.*Mezzanine/).click();
  await expect(way(page)).toContainText('Walk north-east');
  await expect(carOnMap(page)).toBeVisible();

  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('parking spot is saved only on this device');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await button(page, 'Find my car').click();
  await expect(text(page, 'No parking saved')).toBeVisible();

  const sent = requests.map((request) => [request.url(), JSON.stringify(request.headers()), request.postData()]);
  const traffic = [...sent.flat(), ...frames].join('\n');
  expect(traffic).toContain('61234');
  // Without the street style, there are no tiles to ask for.
  expect(traffic).not.toContain(getMapStyle.path);
  // A colon before the digits makes them the seconds of an instant.
  expect(traffic).not.toMatch(/Mezzanine|Zulu|Pomegranate|(?<![:\d])(41\.72|44\.75)/);
  expect(requests.map((request) => request.url()).filter((url) => !url.includes(server.url))).toEqual([]);
});

test('the Map tab shows the parked car and leads to it, without asking the server about its place', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp(), { at: CAR });
  await button(page, 'Save parking').click();
  await expect(link(page, 'Find my car')).toBeVisible();
  await walkTo(page, { latitude: CAR.lat + 0.012, longitude: CAR.lng - 0.012, accuracy: 10 });
  const asked = [];
  page.on(
    'request',
    (request) => request.url().includes(getMapArea.path) && asked.push(new URL(request.url()).searchParams),
  );

  await link(page, 'Map').click();
  await expect.poll(() => asked.at(-1)?.get('zoom')).toBe('12');
  const aroundTheWalker = String(asked.at(-1));
  asked.length = 0;
  await carOnMap(page).click();
  await expect(way(page)).toContainText('Walk south-east');
  await page.goBack();
  await expect.poll(() => [...new Set(asked.map(String))]).toEqual([aroundTheWalker]);
});

test('with location denied, saving is disabled and says why', async ({ server, open }) => {
  const page = await open(await server.signUp());
  await expect(button(page, /^Save parking/)).toBeDisabled();
  await link(page, 'Why parking cannot be saved').click();
  await expect(text(page, 'Saving parking needs your location')).toBeVisible();
  await expect(button(page, 'Save parking')).toBeDisabled();
});
