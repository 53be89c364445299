import { GARAGE_LIMITS } from '@garage/core/garage/contracts';
import { putBack } from '../../app/src/store/garage/attention.ts';
import { deleteRecord, saveRecords } from '../../app/src/store/garage/edits.ts';
import { addVehicle, newRecord } from '../../dev/records.ts';
import { beginCommits } from '../../server/src/features/garage/commits.ts';
import { insertRows } from '../../server/src/features/garage/writes.ts';
import { sell } from '../support/handovers.ts';
import { importOf, USUAL_ANSWERS } from '../support/imports.ts';
import { outcomeOf, serverForTests } from '../support/jestServer.ts';
import { startDevice } from './device.ts';

const server = serverForTests();

function stock(owner, table, count, fields) {
  const rows = Array.from({ length: count }, () => newRecord(table, fields)).map(({ id, fields }) => ({
    id,
    ...fields,
  }));
  return server.db.transaction().execute(async (trx) => {
    const [commit] = await beginCommits(trx, [owner.id], new Date());
    await insertRows(commit, table, rows, 'import');
  });
}

test('a full garage still takes corrections and deletes, and what it refused can then be put back', async () => {
  const owner = await server.signUp();
  const vehicleId = await addVehicle(owner, {}, { costs: [{ notes: 'Short' }], parts: [{ notes: 'Misspelt' }] });
  await stock(owner, 'vehicles', GARAGE_LIMITS.vehicles - 2);
  const lastId = await addVehicle(owner);
  const phone = await startDevice(server, owner);
  await phone.sync();
  const [[cost], [part]] = [await phone.db.all('costs'), await phone.db.all('parts')];

  await saveRecords(
    phone,
    newRecord('fuelLogs', { vehicleId }),
    { table: 'costs', id: cost.id, fields: { ...cost, notes: 'Much longer' } },
    { table: 'parts', id: part.id, fields: { ...part, notes: 'Right' } },
  );
  await phone.sync();
  const refused = await phone.attention();
  expect(refused).toMatchObject([
    { table: 'fuelLogs', reason: 'garage_full' },
    { table: 'costs', reason: 'garage_full' },
  ]);
  expect(await phone.db.all('costs')).toMatchObject([{ notes: 'Short' }]);
  expect(await phone.db.all('parts')).toMatchObject([{ notes: 'Right', _status: 'synced' }]);

  await deleteRecord(phone, 'vehicles', lastId);
  await phone.sync();
  await putBack(
    phone,
    refused.map(({ id }) => id),
  );
  await phone.sync();
  expect(await phone.db.all('fuelLogs')).toMatchObject([{ _status: 'synced' }]);
  expect(await phone.db.all('costs')).toMatchObject([{ notes: 'Much longer', _status: 'synced' }]);
});

test('a garage that is full of notes refuses an import and a transfer', async () => {
  const [owner, seller] = [await server.signUp(), await server.signUp()];
  const notes = 'ზ'.repeat(10_000);
  const count = GARAGE_LIMITS.notesBytes / Buffer.byteLength(notes);
  await stock(owner, 'costs', count, { vehicleId: await addVehicle(owner), notes });

  expect(await outcomeOf(importOf(owner, 'Date,Litres\n2025-03-14,40', USUAL_ANSWERS))).toBe('garage_full');
  expect(await outcomeOf(sell(seller, owner, await addVehicle(seller)))).toBe('garage_full');
});
