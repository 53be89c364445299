import { serverForTests } from '../../../../../test/support/jestServer.ts';
import { pricesAround, pricesAt } from '../fuelPrices.ts';
import { importedId } from './entry.ts';
import { importFuelPrices } from './importFuelPrices.ts';
import { importProviders } from './importProviders.ts';
import { readPriceFile } from './priceFile.ts';

const server = serverForTests();
const NOW = new Date('2027-03-20T08:00:00Z');
const BATUMI = { lat: 41.6168, lng: 41.6367 };

const load = (lines, options) =>
  importFuelPrices(server.context, ['brand,station,grade,price,date', ...lines].join('\n'), options);
const prices = async () =>
  (await pricesAround(server.db, BATUMI, 'regular')).stations.map(({ name, priceMinor }) => `${name} ${priceMinor}`);

beforeAll(async () => {
  server.clock.set(NOW);
  const stations = [
    ['town', 41.62, 41.64],
    ['airport', 41.6, 41.61],
    ['abroad', 41.39, 41.42],
  ];
  await importProviders(
    server.db,
    JSON.stringify(stations.map(([id, lat, lng]) => ({ id, name: id, kind: 'fuel', brand: 'Navtol', lat, lng }))),
  );
});
beforeEach(() => server.db.deleteFrom('fuelPrices').execute());

test("a brand's price reaches its stations in Georgia, and the newer of it and a station's own counts", async () => {
  await load(['ნავთოლი,,regular,3.90,2027-03-10', ',airport,regular,3.80,2027-03-10']);
  expect(await prices()).toEqual(['airport 380', 'town 390']);
  expect(await pricesAt(server.db, importedId('town'))).toMatchObject([{ grade: 'regular', isChainPrice: true }]);
  expect(await pricesAt(server.db, importedId('abroad'))).toEqual([]);

  await load(['NAVTOL,,regular,4.10,2027-03-12']);
  expect(await prices()).toEqual(['town 410', 'airport 410']);
});

test('an import repeats, a dry run changes nothing, and an old file cannot undo a new one', async () => {
  const file = ['Navtol,,regular,3.70,2027-03-01', 'Navtol,,regular,3.90,2027-03-10'];
  const report = { counts: { regular: 1 }, skipped: [{ row: 'line 2', reason: 'Also priced on line 3' }] };
  expect(await load(file, { dryRun: true })).toEqual(report);
  expect(await prices()).toEqual([]);
  expect([await load(file), await load(file)]).toEqual([report, report]);

  expect((await load([file[0]])).skipped).toEqual([{ row: 'line 2', reason: 'A newer price is stored' }]);
  expect(await prices()).toEqual(['town 390', 'airport 390']);
});

test.each([
  ['Other,,regular,3.90,', 'No fuel station has the brand "Other"'],
  ['Navtol,harbour,regular,3.90,', 'No fuel station has the id "harbour"'],
  ['Navtol,,kerosene,3.90,', 'The grade "kerosene"'],
  ['Navtol,,regular,abc,', 'The price "abc" is not a number'],
  ['Navtol,,regular,$3.90,', 'is not a number of lari'],
  ['Navtol,,regular,390,', 'is not between'],
  ['Navtol,,regular,3,90,2027-03-10', 'has no column'],
  ['Navtol,,regular,3.90,01/02/2027', 'could be 2027-02-01 or 2027-01-02'],
  ['Navtol,,regular,3.90,2027-02-30', 'cannot be read'],
  ['Navtol,,regular,3.90,2027-03-21', 'is in the future'],
])('the row %s is skipped with its reason', async (line, reason) => {
  expect(await load(['', line])).toEqual({
    counts: {},
    skipped: [{ row: 'line 3', reason: expect.stringContaining(reason) }],
  });
});

test.each([
  'brand,grade,price,date\nNavtol,euro_diesel,4.69,2027-03-15',
  'Prices, March;;;\r\n\r\nBRAND;Grade;Price (GEL);Date\r\n;;;\r\n Navtol ;Euro Diesel;4,69 ₾;15.03.27\r\n',
  'date\tprice\tfuel\tchain\n3/15/2027 0:00\t4.690\tევროდიზელი\tNavtol',
  '"brand","grade","price","updated_at"\n"Navtol","euro-diesel","4,69","2027-03-14T20:00:00Z"',
  'brand,grade,price,date\nNavtol,eurodiesel,GEL 4.69,15 Mar 2027 12:00 AM',
  'brand,grade,price,date\nNavtol,Евродизель,4.69,2027-03-14 9:00 pm +01',
])('a price list reads the same however it was saved: %j', (file) => {
  expect(readPriceFile(file, NOW)).toMatchObject({
    rows: [{ brand: 'Navtol', grade: 'euro_diesel', priceMinor: 469, updatedAt: '2027-03-14T20:00:00.000Z' }],
    skipped: [],
  });
});

test.each(['3,89', '3,9,', '3,89 ₾', 'GEL 3,890', '3,89,cash'])('the price %s is not read as 3 lari', (cells) => {
  expect(readPriceFile(`brand,grade,price,note,source\nNavtol,regular,${cells}`, NOW)).toEqual({
    rows: [],
    skipped: [{ row: 'line 2', reason: expect.stringContaining('decimal point') }],
  });
});

test.each([
  'brand,grade,price,note\nNavtol,regular,4,cash',
  'brand,grade,price,date\nNavtol,regular,4,15 Mar 2027',
  'brand,grade,price,octane\nNavtol,regular,4.00,92',
  'brand;grade;price;octane\nNavtol;regular;4;92',
])('a round price that leaves no doubt is read: %j', (file) => {
  expect(readPriceFile(file, NOW).rows).toMatchObject([{ priceMinor: 400 }]);
});

test('a file without the header is refused, naming the columns', () => {
  expect(() => readPriceFile('Navtol,regular,3.90', NOW)).toThrow('"grade", "price"');
});
