import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { pullChanges, pushChanges } from '@garage/core/garage/contracts';
import { recordSchemas } from '@garage/core/garage/records';
import { CHILD_TABLES, TABLES } from '@garage/core/garage/tables';
import { addVehicle, newRecord, pushAll } from '../../../../dev/records.ts';
import { outcomeOf, serverForTests } from '../../../../test/support/jestServer.ts';

const server = serverForTests();
const push = (user, changes, rest = {}) =>
  user.call(pushChanges, { body: { batchId: randomUUID(), changes, ...rest } });
const pull = (user, query = {}) => user.call(pullChanges, { query });
const update = ({ table, id }, fields) => ({ table, id, action: 'update', fields });
const remove = ({ table, id }) => ({ table, id, action: 'delete' });
const reasons = ({ refusals }) => refusals.map(({ reason }) => reason);

async function garageWithLog() {
  const owner = await server.signUp();
  const vehicle = newRecord('vehicles');
  const log = newRecord('fuelLogs', { vehicleId: vehicle.id });
  const { counter } = await push(owner, [vehicle, log]);
  return { owner, vehicle, log, cursor: counter };
}

test.each(TABLES)('the %s table has the columns of its schema', async (table) => {
  const snake = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const { rows } = await sql`
    select column_name as name, is_nullable = 'YES' as nullable from information_schema.columns
    where table_name = ${snake(table)} and column_name not in ('id', 'owner_id', 'counter', 'received_at', 'edited_at', 'origin')
  `.execute(server.db);
  const expected = Object.entries(recordSchemas[table].shape).map(([name, field]) => [
    snake(name),
    field.safeParse(null).success,
  ]);
  expect(Object.fromEntries(rows.map(({ name, nullable }) => [name, nullable]))).toEqual(Object.fromEntries(expected));
});

test('every kind of record comes back as it was pushed', async () => {
  const owner = await server.signUp();
  const vehicle = newRecord('vehicles', { plate: "ზეთი'); drop table vehicles; --" });
  const records = [vehicle, ...CHILD_TABLES.map((table) => newRecord(table, { vehicleId: vehicle.id }))];
  await pushAll(owner, records);

  const { rows, head } = await pull(owner);
  for (const { table, id, fields } of records)
    expect(rows[table]).toMatchObject([{ id, ...fields, origin: 'owner', editedAt: null }]);
  expect(await pull(owner, { cursor: head })).toEqual({ head, rows: {}, tombstones: [], next: null });
});

test('two cars with a chassis number and no VIN both save', async () => {
  const cars = [1, 2].map(() => newRecord('vehicles', { chassisNumber: 'NHP10-2345678' }));
  expect(reasons(await push(await server.signUp(), cars))).toEqual([]);
});

test('edits to different fields both stand, and a device can set nothing that the server owns', async () => {
  const { owner, vehicle, log } = await garageWithLog();
  await push(owner, [update(log, { notes: 'From the phone' })]);
  await push(owner, [
    update(log, { quantity: 41, origin: 'workshop', editedAt: null, vehicleId: await addVehicle(owner) }),
  ]);

  expect((await pull(owner)).rows.fuelLogs).toMatchObject([
    { notes: 'From the phone', quantity: 41, origin: 'owner', editedAt: expect.any(String), vehicleId: vehicle.id },
  ]);
});

test('a batch that is sent again is answered from the log, not applied again', async () => {
  const { owner, log } = await garageWithLog();
  const batchId = randomUUID();
  const first = await push(owner, [update(log, { notes: 'Old' })], { batchId });
  await push(owner, [update(log, { notes: 'New' })]);

  expect(await push(owner, [update(log, { notes: 'Old' })], { batchId })).toEqual(first);
  expect((await pull(owner)).rows.fuelLogs[0].notes).toBe('New');
});

test('one bad record blocks nothing, and the next pull repairs it', async () => {
  const { owner, vehicle, log, cursor } = await garageWithLog();
  const bad = [{ title: 'x'.repeat(201) }, { notes: 'a\0b' }, { costMinor: 1e15 }, { date: '2026-02-30' }];
  const reply = await push(owner, [
    update(log, { quantity: -1 }),
    ...[...bad, {}].map((fields) => newRecord('costs', { vehicleId: vehicle.id, ...fields })),
  ]);

  expect(reply.refusals.map(({ field }) => field)).toEqual(['quantity', 'title', 'notes', 'costMinor', 'date']);
  expect((await pull(owner, { cursor })).rows).toMatchObject({ fuelLogs: [{ quantity: 40 }], costs: [{}] });
});

test('a delete cascades, beats an edit, and its id never comes back', async () => {
  const { owner, vehicle, log, cursor } = await garageWithLog();
  await push(owner, [remove(vehicle)]);

  expect((await pull(owner, { cursor })).tombstones).toHaveLength(2);
  expect(
    reasons(
      await push(owner, [vehicle, update(log, { notes: 'Late' }), newRecord('costs', { vehicleId: vehicle.id })]),
    ),
  ).toEqual(['gone', 'gone', 'parent_gone']);
  expect((await pull(owner)).rows).toEqual({});
});

test('another account can neither read nor change a garage', async () => {
  const { owner, vehicle, log } = await garageWithLog();
  const before = await pull(owner);
  const stranger = await server.signUp();
  const attempts = [
    vehicle,
    update(log, { notes: 'Mine' }),
    newRecord('costs', { vehicleId: vehicle.id }),
    remove(log),
    remove(vehicle),
  ];

  expect(reasons(await push(stranger, attempts))).toEqual(['gone', 'gone', 'parent_gone', 'gone', 'gone']);
  expect(await pull(stranger)).toMatchObject({ rows: {}, tombstones: [] });
  expect(await pull(owner)).toEqual(before);
});

test('pages hold 2,000 changes and miss none, even when thousands share one counter', async () => {
  const owner = await server.signUp();
  const doomed = await addVehicle(owner, {}, { costs: Array(2100).fill({}) });
  await push(owner, [remove({ table: 'vehicles', id: doomed })]);
  await addVehicle(owner, {}, { costs: Array(1000).fill({}), parts: Array(1000).fill({}) });

  const pages = [await pull(owner)];
  while (pages.at(-1).next) pages.push(await pull(owner, { page: pages.at(-1).next }));
  const ids = pages.map(({ rows, tombstones }) => [...Object.values(rows).flat(), ...tombstones].map(({ id }) => id));

  expect(ids.map((page) => page.length)).toEqual([2000, 2000, 102]);
  expect(new Set(ids.flat()).size).toBe(4102);
});

test('a counter that the log lacks reveals a restore, even after new writes have overtaken it', async () => {
  const { owner, log, cursor } = await garageWithLog();
  server.clock.advance(1000);
  await push(owner, [update(log, { notes: 'Later' })]);

  expect(await outcomeOf(pull(owner, { cursor, seen: cursor + 1 }))).toBe('server_restored');
  expect(await outcomeOf(push(owner, [], { seen: cursor + 1 }))).toBe('server_restored');
});

test('a batch past 500 changes is refused whole', async () => {
  const changes = Array.from({ length: 501 }, () => newRecord('vehicles'));
  expect(await outcomeOf(push(await server.signUp(), changes))).toBe('invalid');
});
