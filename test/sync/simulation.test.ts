import { fieldsOf, TABLES } from '@garage/core/garage/tables';
import { serverForTests } from '../support/jestServer.ts';
import { createWorld } from './world.ts';

const SEEDS = (process.env.SYNC_SEEDS ?? '1,2,3').split(',').map(Number);
const STEPS = Number(process.env.SYNC_STEPS ?? 700);
const ENOUGH_ARRIVALS = 100;

const byId = (rows) => Object.fromEntries(rows.map(({ table, row }) => [row.id, fieldsOf(table, row)]));

describe.each(SEEDS)('after a random history with seed %d', (seed) => {
  const server = serverForTests();
  const readArrivals = () => server.db.selectFrom('arrivals').selectAll().orderBy('position').execute();
  let world, onServer, arrivals;

  beforeAll(async () => {
    world = await createWorld(server, seed);
    for (let step = 0; step < STEPS; step++) await world.step();
    // Timing decides how much gets through, and a history with little in it would prove nothing.
    while ((await readArrivals()).length <= ENOUGH_ARRIVALS) await world.step();
    await world.settle();
    world.isNetworkFlaky = false;
    for (let round = 0; round < 3; round++) for (const device of world.devices) await device.sync();

    const read = async (table) =>
      (await server.db.selectFrom(table).selectAll().execute()).map((row) => ({ table, row }));
    onServer = (await Promise.all(TABLES.map(read))).flat();
    arrivals = await readArrivals();
  }, 600_000);

  test("each device holds exactly its owner's rows, as the server has them", async () => {
    for (const device of world.devices) {
      expect(byId(await device.rows())).toEqual(byId(onServer.filter(({ row }) => row.ownerId === device.owner.id)));
    }
  });

  test('every write is on the server, was overwritten or deleted, or is in Needs attention', async () => {
    const setAside = (await Promise.all(world.devices.map((device) => device.attention()))).flat();
    const kept = new Set(
      [...onServer.map(({ row }) => row), ...setAside.map(({ record }) => record)].flatMap(Object.values),
    );

    const lost = world.writes.filter((write) => {
      const isSameField = ({ id, field }) => id === write.id && field === write.field;
      const history = arrivals.filter(isSameField).map(({ value }) => value);
      const overwrittenOnServer = history.includes(write.value) && history.at(-1) !== write.value;
      const deleted = world.deletedIds.has(write.id) || world.deletedIds.has(write.vehicleId);
      return !(
        kept.has(write.value) ||
        world.typedOver.has(write.value) ||
        overwrittenOnServer ||
        deleted ||
        world.lostWithDatabase.has(write.value)
      );
    });
    expect(lost.map(({ id, field, value }) => ({ id, field, value }))).toEqual([]);
  });

  test('no write reached the server twice, where it could undo a later one', () => {
    const written = arrivals.filter(({ value }) => value.startsWith('write-'));
    const counts = Map.groupBy(written, ({ era, value }) => `${value} in era ${era}`);
    expect([...counts].filter(([, times]) => times.length > 1)).toEqual([]);
  });
});
