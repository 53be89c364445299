import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { hasCode } from '@garage/core/api/errors';
import { vehicleIdOf } from '@garage/core/garage/tables';
import { acceptTransfer, cancelTransfer, offerTransfer } from '@garage/core/transfer/contracts';
import { applyEdit, deleteRecord } from '../../app/src/store/garage/edits.ts';
import { seededRandom } from '../../dev/random.ts';
import { newRecord } from '../../dev/records.ts';
import { beginCommits } from '../../server/src/features/garage/commits.ts';
import { vehiclesOf } from '../../server/src/features/garage/reads.ts';
import { insertRows } from '../../server/src/features/garage/writes.ts';
import { backUp } from './backups.ts';
import { startDevice } from './device.ts';

const WRITTEN_FIELDS = { vehicles: ['model', 'plate'], costs: ['title', 'notes'], parts: ['name', 'notes'] };

/** Has PostgreSQL itself note each value that reaches a row, as a witness that owes nothing to the sync code. */
async function witnessArrivals(db) {
  await sql`
    create table arrivals (position serial, era int default 0, id uuid, field text, value text);
    create function note_arrivals() returns trigger language plpgsql as $$ begin
      insert into arrivals (id, field, value)
      select new.id, key, value from jsonb_each_text(to_jsonb(new))
      where key = any(tg_argv) and value is distinct from to_jsonb(old) ->> key;
      return new;
    end $$`.execute(db);
  for (const [table, fields] of Object.entries(WRITTEN_FIELDS)) {
    await sql`create trigger witness after insert or update on ${sql.table(table)} for each row execute function note_arrivals(${sql.raw(fields.join())})`.execute(
      db,
    );
  }
}

/** Two owners with two devices each, and all that can happen to them. Every value written is unique. */
export async function createWorld(server, seed) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const world = {
    devices: [],
    writes: [],
    typedOver: new Set(),
    deletedIds: new Set(),
    lostWithDatabase: new Set(),
    isNetworkFlaky: true,
  };
  await witnessArrivals(server.db);

  const flakyNetwork = (luck) => async (send) => {
    if (!world.isNetworkFlaky) return send();
    if (luck() < 0.1) throw new Error('The request was lost.');
    const reply = await send();
    await sleep(luck() * 10);
    if (luck() < 0.2) throw new Error('The reply was lost.');
    return reply;
  };
  const owners = [await server.signUp(), await server.signUp()];
  for (const [index, owner] of [...owners, ...owners].entries()) {
    world.devices.push(await startDevice(server, owner, flakyNetwork(seededRandom(seed + index + 1))));
  }

  const running = new Map();
  const inBackground = (key, work) =>
    void (
      running.has(key) ||
      running.set(
        key,
        work().then(() => running.delete(key)),
      )
    );
  world.settle = () => Promise.all(running.values());

  async function write(device, { table, id, fields }, isNew) {
    const field = pick(WRITTEN_FIELDS[table]);
    const value = `write-${world.writes.length}`;
    world.writes.push({ id, field, value, vehicleId: vehicleIdOf(table, { ...fields, id }) });
    const edit = { table, id, fields: { ...fields, [field]: value }, changed: isNew ? undefined : [field, 'currency'] };
    await device.db.write(async (batch) => {
      world.typedOver.add((await device.db.find(table, id))?.[field]);
      await applyEdit(device, batch, edit);
    });
  }

  const withRow = (act) => async (device) => {
    const held = pick(await device.rows());
    if (held) await act(device, held.table, held.row);
  };
  const addChild = (device, vehicleId, id) =>
    write(device, newRecord(pick(['costs', 'parts']), { vehicleId }, id), true);

  async function transfer([seller, buyer]) {
    const vehicle = pick(await vehiclesOf(server.db, seller.id));
    if (!vehicle) return;
    const params = { transferId: randomUUID() };
    // Meanwhile the vehicle may be deleted, or offered and moved by another of these.
    const unlessOvertaken = (call) =>
      call.catch(
        (error) => hasCode(error, 'not_found', 'transfer_pending', 'transfer_closed') || Promise.reject(error),
      );
    const body = { id: params.transferId, vehicleId: vehicle.id, username: buyer.username };
    await unlessOvertaken(seller.call(offerTransfer, { body }));
    await Promise.all([
      unlessOvertaken(buyer.call(acceptTransfer, { params })),
      random() < 0.2 && unlessOvertaken(seller.call(cancelTransfer, { params })),
    ]);
  }

  function slowCommit([first, second], work) {
    inBackground(Symbol(), () =>
      server.db.transaction().execute(async (trx) => {
        const commits = await beginCommits(trx, [first.id, second.id], new Date());
        const vehicle = pick(await vehiclesOf(trx, first.id));
        if (vehicle) await work(commits, vehicle.id);
        await sleep(20);
      }),
    );
  }
  const eitherWayRound = () => (random() < 0.5 ? owners : owners.toReversed());
  let restore;

  // A car that was handed on, and not yet pulled by its new owner, exists only in the database that is about to be lost.
  async function noteWhatNoDeviceHolds() {
    const held = (await Promise.all(world.devices.map((device) => device.rows()))).flat();
    const heldValues = new Set(held.flatMap(({ row }) => Object.values(row)));
    const { rows } = await sql`update arrivals set era = era - 1 returning value, era`.execute(server.db);
    for (const { value, era } of rows) if (era === -1 && !heldValues.has(value)) world.lostWithDatabase.add(value);
  }

  const events = {
    addVehicle: [3, (device) => write(device, newRecord('vehicles'), true)],
    addRecord: [16, withRow((device, table, row) => addChild(device, vehicleIdOf(table, row)))],
    edit: [30, withRow((device, table, row) => write(device, { table, id: row.id, fields: row }))],
    invalidEdit: [
      2,
      withRow((device, table, row) => write(device, { table, id: row.id, fields: { ...row, currency: 'lari' } })),
    ],
    remove: [4, withRow((device, table, row) => world.deletedIds.add(row.id) && deleteRecord(device, table, row.id))],
    sync: [
      32,
      (device) =>
        inBackground(device, () => device.sync().catch((error) => hasCode(error, 'offline') || Promise.reject(error))),
    ],
    // Until something ends and not for a set time, so that a slow machine lives through as much as a fast one.
    wait: [20, () => running.size > 0 && Promise.race(running.values())],
    restart: [3, async (device) => (await running.get(device), device.restart())],
    useAnothersIds: [
      2,
      async (device) => {
        const vehicle = pick(await vehiclesOf(server.db, owners.find((owner) => owner !== device.owner).id));
        if (!vehicle || (await device.db.find('vehicles', vehicle.id))) return;
        await write(device, newRecord('vehicles', {}, vehicle.id), true);
        await addChild(device, vehicle.id);
      },
    ],
    transfer: [3, () => inBackground(Symbol(), () => transfer(eitherWayRound()))],
    slowImport: [
      3,
      () =>
        slowCommit(eitherWayRound(), ([commit], vehicleId) => {
          const { id, fields } = newRecord('costs', { vehicleId });
          return insertRows(commit, 'costs', [{ id, ...fields }], 'import');
        }),
    ],
    backUpOrRestore: [
      0.7,
      async () => {
        await world.settle();
        if (restore) await noteWhatNoDeviceHolds();
        restore = await (restore ? restore() : backUp(server));
      },
    ],
  };
  const lottery = Object.values(events).flatMap(([weight, event]) => Array(weight * 10).fill(event));
  world.step = () => pick(lottery)(pick(world.devices));
  return world;
}
