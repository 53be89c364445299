import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { claimListing, updateListing } from '@garage/core/providers/contracts';
import { admin } from '../../../../../test/support/admin.ts';
import { serverForTests } from '../../../../../test/support/jestServer.ts';
import { LISTING } from '../../../../../test/support/workshop.ts';
import { approveClaim } from '../claims.ts';
import { removeListing } from '../listings.ts';
import { searchProviders } from '../queries.ts';
import { importedId } from './entry.ts';
import { importProviders } from './importProviders.ts';

const server = serverForTests();
const load = (content, options) => importProviders(server.db, JSON.stringify(content), options);
const stored = () => server.db.selectFrom('providers').selectAll().orderBy('lat').execute();
const services = () => server.db.selectFrom('catalogItems').select(['name', 'priceFromMinor']).execute();

const SHOP = {
  id: 'a',
  kind: 'Workshop',
  name: 'First name',
  lat: 41.7,
  lng: 44.8,
  catalog: [{ name: 'Oil', priceFrom: 80.5, durationMin: 30 }],
};

const OVERPASS = {
  elements: [
    {
      type: 'node',
      id: 1,
      lat: 41.1,
      lon: 44.1,
      tags: {
        amenity: 'fuel',
        name: 'ნავთი',
        'name:en': 'Navti',
        opening_hours: '24/7',
        'contact:phone': '+44 20 7946 0001;+44 20 7946 0002',
      },
    },
    {
      type: 'way',
      id: 1,
      center: { lat: 41.2, lon: 44.2 },
      tags: { shop: 'car_repair', amenity: 'car_wash', opening_hours: '"it varies"', phone: 'ask' },
    },
    { type: 'node', id: 2, lat: 41.3, lon: 44.3, tags: { amenity: 'car_wash' } },
    { type: 'way', id: 3, tags: { amenity: 'fuel' } },
  ],
};

beforeEach(() => server.db.deleteFrom('providers').execute());

test('the command imports an Overpass answer, and accounts for every row', async () => {
  const path = join(server.context.settings.filesDir, 'osm.json');
  await writeFile(path, `\uFEFF${JSON.stringify(OVERPASS)}`);
  expect((await admin(server, 'import', 'providers', path)).output.split('\n')).toEqual([
    'Rows read: 4',
    'Imported: 2',
    '  fuel: 1',
    '  workshop: 1',
    'Skipped: 2',
    '  Not a kind that is listed: "amenity=car_wash" (1): node/2',
    '  No position. End the query with "out center" (1): way/3',
    '',
  ]);
  expect(await stored()).toMatchObject([
    { source: 'osm', name: 'Navti', nameKa: 'ნავთი', phone: '+44 20 7946 0001', hours: expect.any(Array) },
    { source: 'osm', name: '', nameKa: '', phone: '', hours: null, lng: 44.2 },
  ]);
});

test('a dry run reports the same and changes nothing', async () => {
  const report = await load(OVERPASS, { dryRun: true });
  expect(await stored()).toEqual([]);
  expect(await load(OVERPASS)).toEqual(report);
});

test('importing again refreshes a listing, until it is claimed', async () => {
  await load([SHOP]);
  await load({ providers: [{ ...SHOP, name: 'Second name' }] });
  const claim = { id: randomUUID(), evidence: 'Mine' };
  await (await server.signUp()).call(claimListing, { params: { providerId: importedId('a') }, body: claim });
  await approveClaim(server.context, claim.id);

  expect(await load([{ ...SHOP, name: 'Third name', catalog: [] }])).toEqual({
    counts: {},
    skipped: [{ row: 'a', reason: expect.stringContaining('Claimed') }],
  });
  expect(await stored()).toMatchObject([{ name: 'Second name' }]);
  expect(await services()).toEqual([{ name: 'Oil', priceFromMinor: 8050 }]);
});

test('importing again does not bring back a listing that was removed', async () => {
  await load([SHOP]);
  await removeListing(server.db, importedId('a'));
  expect(await load([SHOP])).toEqual({ counts: {}, skipped: [{ row: 'a', reason: 'Removed by an operator' }] });
  expect(await stored()).toMatchObject([{ isListed: false }]);
});

test("a member's edit keeps the brand and other names that a listing is found by", async () => {
  await load([{ ...SHOP, address: 'Old Street', brand: 'Navtol', otherNames: ['Мастерская'] }]);
  const [member, providerId] = [await server.signUp(), importedId('a')];
  await server.db.insertInto('providerMembers').values({ providerId, userId: member.id }).execute();
  await member.call(updateListing, { params: { providerId }, body: { ...LISTING, address: 'New Street' } });

  const isFoundBy = async (typed) => (await searchProviders(server.db, SHOP, typed, 1)).length > 0;
  expect(await isFoundBy('navtol мастерская didube new street')).toBe(true);
  expect([await isFoundBy('first'), await isFoundBy('old')]).toEqual([false, false]);
});

test('a phone number may have its country code in brackets', async () => {
  await load([{ ...SHOP, phone: '(+44 20) 7946 0001' }]);
  expect(await stored()).toMatchObject([{ phone: '(+44 20) 7946 0001' }]);
});

test('each bad entry is skipped with its reason', async () => {
  const { counts, skipped } = await load([
    SHOP,
    SHOP,
    { ...SHOP, id: 2, lat: 141 },
    { ...SHOP, id: 3, hours: 'often' },
    null,
  ]);
  expect(counts).toEqual({ workshop: 1 });
  expect(skipped.map(({ row, reason }) => `${row} ${reason.split(':')[0]}`)).toEqual([
    'entry 2 An earlier entry has the same id',
    'entry 3 lat',
    'entry 4 hours',
    'entry 5 entry',
  ]);
});

test('a failure midway leaves nothing behind', async () => {
  await sql`alter table catalog_items add constraint breaks check (name <> 'Broken')`.execute(server.db);
  await expect(load([{ ...SHOP, catalog: [{ ...SHOP.catalog[0], name: 'Broken' }] }])).rejects.toThrow('breaks');
  expect(await stored()).toEqual([]);
});

test('a file of something else, or half an answer, is refused as a whole', () => {
  expect(() => importProviders(server.db, '<html>')).toThrow('not JSON');
  expect(() => load({ features: [] })).toThrow('neither');
  expect(() => load({ ...OVERPASS, remark: 'runtime error: Query timed out' })).toThrow('incomplete');
});
