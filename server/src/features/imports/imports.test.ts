import { randomUUID } from 'node:crypto';
import { fuelHistory } from '@garage/core/garage/consumption';
import { listImports, previewImport, undoImport } from '@garage/core/imports/contracts';
import { DAY_MS } from '@garage/core/measures/time';
import { addVehicle, newRecord, pushAll } from '../../../../dev/records.ts';
import { importOf, previewOf, USUAL_ANSWERS } from '../../../../test/support/imports.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';
import { recordsOf, vehiclesOf } from '../garage/reads.ts';

const server = serverForTests();
const LOG = 'Date,Odometer,Litres,Total\n2026-01-05,1000,40,120\n2026-01-19,1500,35,105\n';
const into = (vehicleId) => ({ ...USUAL_ANSWERS, vehicles: [{ into: vehicleId }] });
const garageOf = async ({ id }) =>
  Promise.all((await vehiclesOf(server.db, id)).map((vehicle) => recordsOf(server.db, vehicle)));
const undo = (user, { id }) => user.call(undoImport, { params: { importId: id } });
const retractionsOf = (vehicleId) =>
  server.db.selectFrom('retractions').select('kind').where('vehicleId', '=', vehicleId).execute();

test('nothing is imported while a question is open', async () => {
  const owner = await server.signUp();
  expect(await outcomeOf(importOf(owner, LOG, { ...USUAL_ANSWERS, distance: undefined }))).toBe('questions_open');
  expect(await outcomeOf(importOf(owner, LOG, { ...USUAL_ANSWERS, vehicles: [] }))).toBe('questions_open');
  expect(await garageOf(owner)).toEqual([]);
});

test('a request with no file, or with options that make no sense, is invalid', async () => {
  const owner = await server.signUp();
  expect(await outcomeOf(owner.call(previewImport))).toBe('invalid');
  expect(await outcomeOf(owner.call(previewImport, {}, { upload: new FormData() }))).toBe('invalid');
  expect(await outcomeOf(previewOf(owner, LOG, { distance: 'furlongs' }))).toBe('invalid');
});

test('a file that is imported several times at once is imported once', async () => {
  const owner = await server.signUp();
  const retried = randomUUID();
  expect(await race(4, (index) => importOf(owner, LOG, USUAL_ANSWERS, index < 2 ? retried : randomUUID()))).toEqual({
    ok: 4,
  });
  expect(await garageOf(owner)).toMatchObject([
    { vehicle: { model: 'Fit' }, fuelLogs: [{ origin: 'import' }, { origin: 'import' }] },
  ]);
  expect(await owner.call(listImports)).toMatchObject([{ fileName: 'log.csv', records: 2 }]);
});

test('a longer export adds only its new rows, even after an imported record was corrected', async () => {
  const owner = await server.signUp();
  await importOf(owner, LOG, USUAL_ANSWERS);
  const [{ vehicle, fuelLogs }] = await garageOf(owner);
  await pushAll(owner, [{ table: 'fuelLogs', id: fuelLogs[0].id, action: 'update', fields: { quantity: 44 } }]);

  expect(await previewOf(owner, `${LOG}2026-02-02,2000,30,90`)).toMatchObject({
    vehicles: [{ into: vehicle.id, newRecords: 1 }],
    rows: { read: 3, imported: 1, known: 2 },
  });
});

test('a fill-up that the owner already typed is not added again, and undoing leaves it', async () => {
  const owner = await server.signUp();
  const vehicleId = await addVehicle(owner, {}, { fuelLogs: [{ date: '2026-01-05', odometerKm: 1000, quantity: 40 }] });
  const done = await importOf(owner, LOG, into(vehicleId));
  expect(done.records).toBe(1);

  await undo(owner, done);
  expect(await garageOf(owner)).toMatchObject([{ fuelLogs: [{ origin: 'owner' }] }]);
  expect(await retractionsOf(vehicleId)).toEqual([]);
});

test('an undone import is gone with its vehicle; a late retry adds nothing, and a new import works', async () => {
  const owner = await server.signUp();
  const done = await importOf(owner, LOG, USUAL_ANSWERS);
  expect(await race(2, () => undo(owner, done))).toEqual({ ok: 2 });
  await importOf(owner, LOG, USUAL_ANSWERS, done.id);
  expect(await garageOf(owner)).toEqual([]);
  expect(await owner.call(listImports)).toEqual([]);

  await importOf(owner, LOG, USUAL_ANSWERS);
  expect((await garageOf(owner))[0].fuelLogs).toHaveLength(2);
});

test('undoing keeps an imported vehicle that has gained a record since', async () => {
  const owner = await server.signUp();
  const done = await importOf(owner, LOG, USUAL_ANSWERS);
  const [{ vehicle }] = await garageOf(owner);
  await pushAll(owner, [newRecord('parts', { vehicleId: vehicle.id })]);
  await undo(owner, done);
  expect(await garageOf(owner)).toMatchObject([{ fuelLogs: [], parts: [{ name: 'Brake pads' }] }]);
});

test("another owner's vehicle and import answer as if they did not exist", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const vehicleId = await addVehicle(owner);
  const done = await importOf(owner, LOG, into(vehicleId));
  expect(await outcomeOf(importOf(other, LOG, into(vehicleId)))).toBe('not_found');
  expect(await outcomeOf(importOf(other, LOG, USUAL_ANSWERS, done.id))).toBe('not_found');
  expect(await outcomeOf(undo(other, done))).toBe('not_found');
  expect(await garageOf(other)).toEqual([]);
});

test('two charges at one reading make one stretch', async () => {
  const owner = await server.signUp();
  await importOf(
    owner,
    'Date,Odometer,kWh,Partial\n2026-01-01,5000,50,\n2026-01-08,5300,40,yes\n2026-01-08,5300,11,',
    USUAL_ANSWERS,
  );
  const [records] = await garageOf(owner);
  expect(records.vehicle.fuelType).toBe('electric');
  expect(fuelHistory(records).summaries).toMatchObject([{ fuel: 'electricity', averagePer100Km: 17 }]);
});

test("records that stood for days leave a trace in the vehicle's history when their import is undone", async () => {
  const owner = await server.signUp();
  const vehicleId = await addVehicle(owner);
  const done = await importOf(owner, LOG, into(vehicleId));
  server.clock.advance(2 * DAY_MS);
  await undo(owner, done);
  expect(await retractionsOf(vehicleId)).toHaveLength(2);
});
