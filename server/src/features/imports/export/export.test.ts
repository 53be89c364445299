import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { derivedId } from '@garage/core/api/ids';
import { downloadFile, uploadFile } from '@garage/core/garage/contracts';
import { FUEL_TYPES, FUELS } from '@garage/core/garage/fuels';
import { CONDITIONS, COST_CATEGORIES } from '@garage/core/garage/records';
import { fieldsOf, perChildTable } from '@garage/core/garage/tables';
import { exportArchive, exportTable } from '@garage/core/imports/export/contracts';
import { addDays } from '@garage/core/measures/days';
import { CONSUMPTION_UNITS, DISTANCE_UNITS, toKm, toLitres, VOLUME_UNITS } from '@garage/core/measures/units';
import { addVehicle, newRecord, pushAll } from '../../../../../dev/records.ts';
import { pdf, photo } from '../../../../../test/support/files.ts';
import { importOf, previewOf, zipOf } from '../../../../../test/support/imports.ts';
import { outcomeOf, serverForTests } from '../../../../../test/support/jestServer.ts';
import { recordsOf, vehiclesOf } from '../../garage/reads.ts';

const server = serverForTests();
const garageOf = async ({ id }) =>
  Promise.all((await vehiclesOf(server.db, id)).map((vehicle) => recordsOf(server.db, vehicle)));
const csvOf = async (user, table, query = {}) =>
  Buffer.from(await user.download(exportTable, { params: { table }, query })).toString();

/** All that an owner wrote, without ids and in a fixed order. */
async function contentsOf(owner) {
  const sorted = (items) => items.sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
  const contents = (await garageOf(owner)).map((records) => ({
    vehicle: fieldsOf('vehicles', records.vehicle),
    ...perChildTable((table) => sorted(records[table].map((row) => ({ ...fieldsOf(table, row), vehicleId: null })))),
  }));
  return sorted(contents);
}

function garages() {
  const oneOf = (values) => fc.constantFrom(...values);
  const piece = oneOf([
    '=',
    '+',
    '-',
    '@',
    "'",
    '"',
    '\\"',
    ',',
    ';',
    '\t',
    '\n',
    '\r\n',
    ' ',
    '007',
    '1,250',
    '2026-01-02',
    'ზეთი',
    'масло',
    '₾',
    '🚗',
  ]);
  const text = fc.string({ unit: piece, maxLength: 3 });
  const title = text.filter((value) => value.trim() !== '');
  const date = fc.nat(9000).map((days) => addDays('2001-01-01', days));
  const km = fc.option(fc.integer({ min: 1, max: 999_999 }));
  const currency = oneOf(['GEL', 'USD', 'JPY', 'KWD']);
  const priced = { costMinor: fc.option(fc.nat(5_000_000)), currency, notes: text };
  const some = (fields) => fc.array(fc.record(fields), { maxLength: 4 });
  const quantity = fc.integer({ min: 1000, max: 200_000_000 }).map((millionths) => millionths / 1e6);

  const vehicle = fc.record({
    make: title,
    model: title,
    plate: text,
    chassisNumber: text,
    fuelType: oneOf(FUEL_TYPES),
    typedOdometerKm: km,
    typedOdometerOn: fc.option(date),
    distanceUnit: oneOf(DISTANCE_UNITS),
    volumeUnit: oneOf(VOLUME_UNITS),
    consumptionUnit: oneOf(CONSUMPTION_UNITS),
    cngUnit: oneOf(['m3', 'kg']),
  });
  const children = fc.record({
    fuelLogs: some({
      date,
      odometerKm: km,
      fuel: oneOf(FUELS),
      quantity,
      fullTank: fc.boolean(),
      missedPrevious: fc.boolean(),
      ...priced,
    }),
    serviceRecords: some({ date, odometerKm: fc.nat(3), title, workshop: text, ...priced }),
    parts: some({
      name: title,
      partNumber: text,
      installedOn: fc.option(date),
      source: oneOf(['manual', 'ai']),
      ...priced,
    }),
    costs: some({ ...priced, date, category: oneOf(COST_CATEGORIES), title: text, costMinor: fc.nat() }),
    reminders: some({
      title,
      dueDate: date,
      dueOdometerKm: km,
      repeatKm: km,
      status: oneOf(['active', 'done']),
      doneOn: fc.option(date),
    }),
    modifications: some({ date, title, ...priced }),
    resaleEntries: some({
      date,
      askingPriceMinor: fc.option(fc.nat()),
      currency,
      condition: oneOf(CONDITIONS),
      notes: text,
    }),
  });
  return fc.array(fc.tuple(vehicle, children), { minLength: 1, maxLength: 3 });
}

test('any garage, exported and imported, is the same garage, and importing it again adds nothing', async () => {
  await fc.assert(
    fc.asyncProperty(garages(), fc.constantFrom('comma', 'semicolon'), async (garage, separator) => {
      const [owner, heir] = [await server.signUp(), await server.signUp()];
      for (const [vehicle, children] of garage) await addVehicle(owner, vehicle, children);
      const contents = await contentsOf(owner);
      const archive = await owner.download(exportArchive, { query: { separator } });

      for (const importer of [heir, heir, owner]) {
        await importOf(importer, archive);
        expect(await contentsOf(importer)).toEqual(contents);
      }
    }),
    { seed: 5, numRuns: 20, endOnFailure: true },
  );
});

test('a vehicle in miles and gallons is exported as typed, and its CSV file alone imports to the same values', async () => {
  const [owner, heir] = [await server.signUp(), await server.signUp()];
  const fill = { odometerKm: toKm(45_004, 'mi'), quantity: toLitres(10.125, 'us_gal'), costMinor: 3550 };
  await addVehicle(owner, { distanceUnit: 'mi', volumeUnit: 'us_gal' }, { fuelLogs: [fill] });
  const csv = await csvOf(owner, 'fuelLogs', { separator: 'semicolon' });
  expect(csv).toContain('\r\n2015 Toyota Camry;2026-01-15;45004;mi;petrol;10,125;us_gal;35,5;GEL;yes;no;;');

  await importOf(heir, csv);
  expect(await garageOf(heir)).toMatchObject([{ vehicle: { model: 'Camry', distanceUnit: 'mi' }, fuelLogs: [fill] }]);
});

test('other scripts stay intact, and what starts like a formula stays text', async () => {
  const owner = await server.signUp();
  await addVehicle(
    owner,
    {},
    { serviceRecords: [{ title: 'ზეთის შეცვლა', workshop: '=1+1', notes: 'Замена масла 120 ₾' }] },
  );
  const csv = await csvOf(owner, 'serviceRecords');
  expect(csv).toMatch(/^\uFEFFVehicle,Date,/);
  expect(csv).toContain(",ზეთის შეცვლა,'=1+1,100,GEL,Замена масла 120 ₾,");
});

test("one vehicle's archive brings its photo and documents, and keeps a reminder linked to its successor", async () => {
  const [owner, heir] = [await server.signUp(), await server.signUp()];
  const [photoId, fileId, doneId] = [randomUUID(), randomUUID(), randomUUID()];
  await addVehicle(owner, { model: 'Prius' });
  const vehicleId = await addVehicle(
    owner,
    { photoId },
    { documents: [{ fileId, fileKind: 'pdf', title: 'პოლისი 2026/27' }] },
  );
  await owner.call(uploadFile, { params: { vehicleId, fileId: photoId } }, { upload: await photo(300, 200) });
  await owner.call(uploadFile, { params: { vehicleId, fileId } }, { upload: pdf() });
  await pushAll(owner, [
    newRecord('reminders', { vehicleId, status: 'done' }, doneId),
    newRecord('reminders', { vehicleId }, derivedId(doneId, 'successor')),
  ]);

  expect(await outcomeOf(heir.download(exportArchive, { query: { vehicleId } }))).toBe('not_found');
  await importOf(heir, await owner.download(exportArchive, { query: { vehicleId } }));

  const [{ vehicle, documents, reminders }, ...others] = await garageOf(heir);
  const download = (id) => heir.download(downloadFile, { params: { fileId: id }, query: {} });
  expect(others).toEqual([]);
  expect(await download(documents[0].fileId)).toEqual(pdf());
  expect(await sharp(await download(vehicle.photoId)).metadata()).toMatchObject({ width: 300, height: 200 });
  const idOf = (wanted) => reminders.find(({ status }) => status === wanted).id;
  expect(idOf('active')).toBe(derivedId(idOf('done'), 'successor'));
});

test('an archive that a Mac has unpacked and packed again still brings its documents', async () => {
  const owner = await server.signUp();
  const path = 'files/1 Страховой პოლისი.pdf';
  const archive = await zipOf({
    'Garage/documents.csv': `Vehicle,Type,Title,Expires on,File kind,File,Vehicle ID\n2015 Kia Rio,other,,,pdf,${path},1`,
    [`Garage/${path}`.normalize('NFD')]: pdf(),
  });
  // Clears each entry's flag that says its name is UTF-8.
  for (let at = 0; (at = archive.indexOf('PK\x01\x02', at + 1)) > 0;) archive[at + 9] = 0;

  await importOf(owner, archive);
  expect(await garageOf(owner)).toMatchObject([{ documents: [{ fileKind: 'pdf' }] }]);
});

test('a document without its file is listed, and one that is no photo or PDF stops the whole import', async () => {
  const owner = await server.signUp();
  const csv =
    'Vehicle,Type,Title,Expires on,File kind,File,Vehicle ID\n2015 Kia Rio,other,,,pdf,a.pdf,1\n2015 Kia Rio,receipt,,,pdf,b.pdf,1';
  const { problems } = await previewOf(owner, await zipOf({ 'documents.csv': csv, 'a.pdf': pdf() }));
  expect(problems).toMatchObject([{ sheet: 'documents.csv', line: 3, skipped: true }]);

  const archive = await zipOf({ 'documents.csv': csv, 'a.pdf': pdf(), 'b.pdf': 'Only words' });
  await expect(importOf(owner, archive)).rejects.toMatchObject({
    code: 'unsupported_file',
    details: { file: 'b.pdf' },
  });
  expect(await garageOf(owner)).toEqual([]);
  expect(await server.db.selectFrom('storedFiles').select('id').where('ownerId', '=', owner.id).execute()).toEqual([]);
});
