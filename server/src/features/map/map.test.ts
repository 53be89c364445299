import { randomUUID } from 'node:crypto';
import { getMapArea, listNearbySpots } from '@garage/core/map/contracts';
import { listRescuers } from '@garage/core/map/rescuers';
import { DAY_MS } from '@garage/core/measures/time';
import { createPin } from '@garage/core/pins/contracts';
import { seededRandom } from '../../../../dev/random.ts';
import { outcomeOf, serverForTests } from '../../../../test/support/jestServer.ts';
import { placeProviders } from '../../../../test/support/placeProviders.ts';
import { removeListing } from '../providers/listings.ts';

const server = serverForTests();
let user;

beforeEach(async () => {
  await server.db.deleteFrom('providers').execute();
  await server.db.deleteFrom('pins').execute();
  user = await server.signUp();
});

const TBILISI = { lat: 41.7, lng: 44.8 };
const BATUMI = { lat: 41.64, lng: 41.64 };
const GEORGIA = { west: 40, south: 41, east: 46.8, north: 43.6, zoom: 6 };

const area = (query = {}) => user.call(getMapArea, { query: { ...GEORGIA, ...query } });
const around = ({ lat, lng }, reach, zoom) => ({
  west: lng - reach,
  east: lng + reach,
  south: lat - reach,
  north: lat + reach,
  zoom,
});
const total = ({ spots, clusters }) => clusters.reduce((sum, { count }) => sum + count, spots.length);
const namesOf = (spots) => spots.map(({ name, title }) => name ?? title);
const addPin = (author, title, position) =>
  author.call(createPin, { body: { id: randomUUID(), kind: 'community', title, ...position } });

test('every provider in view is on the map once, at every zoom', async () => {
  const random = seededRandom(6);
  const scattered = Array.from({ length: 300 }, (_, index) => ({
    kind: index % 3 ? 'workshop' : 'fuel',
    lat: TBILISI.lat + (random() - 0.5) / 50,
    lng: TBILISI.lng + (random() - 0.5) / 50,
  }));
  await placeProviders(server.db, scattered);

  for (let zoom = 0; zoom <= 18; zoom++) expect(total(await area(around(TBILISI, 0.01, zoom)))).toBe(300);
  expect(await area()).toMatchObject({ spots: [], clusters: [{ count: 300, kind: null }] });
  expect(await area({ kinds: 'fuel,event' })).toMatchObject({ clusters: [{ count: 100, kind: 'fuel' }] });
});

test('the map follows a provider that moves, changes its kind, or goes', async () => {
  await placeProviders(server.db, [
    { name: 'Stays', ...TBILISI },
    { name: 'Moves', ...TBILISI },
  ]);
  expect((await area()).clusters).toEqual([{ ...TBILISI, count: 2, kind: 'workshop' }]);

  await server.db
    .updateTable('providers')
    .set({ ...BATUMI, kind: 'towing' })
    .where('name', '=', 'Moves')
    .execute();
  expect(await area({ kinds: 'towing' })).toMatchObject({ spots: [{ name: 'Moves', ...BATUMI }], clusters: [] });

  await server.db.deleteFrom('providers').where('name', '=', 'Moves').execute();
  expect(await area()).toMatchObject({ spots: [{ name: 'Stays' }], clusters: [] });
});

test('a removed listing leaves SOS and the map at every zoom, to whoever took over its yard', async () => {
  await placeProviders(server.db, [{ name: 'Closed', kind: 'towing', ...TBILISI }]);
  const { id } = await server.db.selectFrom('providers').select('id').executeTakeFirstOrThrow();
  await removeListing(server.db, id);
  await placeProviders(server.db, [{ name: 'Successor', kind: 'towing', ...TBILISI }]);

  for (const zoom of [6, 12, 18]) {
    expect(await area(around(TBILISI, 0.001, zoom))).toMatchObject({ spots: [{ name: 'Successor' }], clusters: [] });
  }
  expect(namesOf(await user.call(listRescuers, { query: TBILISI }))).toEqual(['Successor']);
});

test('a pin leaves the map and the list when it expires, or when its author is blocked', async () => {
  const [friend, pest] = [await server.signUp(), await server.signUp()];
  await addPin(friend, 'Pothole', TBILISI);
  await addPin(pest, 'Spam', BATUMI);
  const shown = async () => [
    namesOf((await area()).spots).sort(),
    namesOf(await user.call(listNearbySpots, { query: TBILISI })),
  ];
  expect(await shown()).toEqual([
    ['Pothole', 'Spam'],
    ['Pothole', 'Spam'],
  ]);

  await server.db.insertInto('blocks').values({ blockerId: user.id, blockedId: pest.id }).execute();
  expect(await shown()).toEqual([['Pothole'], ['Pothole']]);

  server.clock.advance(7 * DAY_MS);
  expect(await shown()).toEqual([[], []]);
});

test('over a town, a pin is not swallowed by the providers around it', async () => {
  await placeProviders(server.db, [TBILISI, TBILISI]);
  await addPin(user, 'Pothole', TBILISI);
  expect(await area(around(TBILISI, 0.05, 12))).toMatchObject({
    spots: [{ title: 'Pothole' }],
    clusters: [{ count: 2 }],
  });
  expect(await area()).toMatchObject({ spots: [], clusters: [{ count: 3 }] });
});

test.each([
  ['ok', { west: -180, south: -90, east: 180, north: 90, zoom: 22 }],
  ['ok', { west: 50, east: 40, south: 44, north: 41 }],
  ['ok', around(TBILISI, 0, 22)],
  ['invalid', { kinds: 'fuel,castle' }],
  ['invalid', { zoom: 99 }],
])('an odd area is answered %s: %j', async (outcome, query) => {
  expect(await outcomeOf(area(query))).toBe(outcome);
});
