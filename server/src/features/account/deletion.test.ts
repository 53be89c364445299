import { globSync } from 'node:fs';
import { sql } from 'kysely';
import { deleteAccount, getProfile, requestCode } from '@garage/core/account/contracts';
import { getAppointments } from '@garage/core/booking/contracts';
import { getCommunity } from '@garage/core/community/communities';
import { downloadFile } from '@garage/core/garage/contracts';
import { getHelpRequest } from '@garage/core/help/contracts';
import { DAY_MS, instantAfter } from '@garage/core/measures/time';
import { acceptTransfer } from '@garage/core/transfer/contracts';
import { say } from '../../../../dev/conversations.ts';
import { addVehicle } from '../../../../dev/records.ts';
import { admin } from '../../../../test/support/admin.ts';
import { overhear, until } from '../../../../test/support/chatSocket.ts';
import { addDocument } from '../../../../test/support/documents.ts';
import { everyRow } from '../../../../test/support/everyRow.ts';
import { pdf } from '../../../../test/support/files.ts';
import { offer } from '../../../../test/support/handovers.ts';
import { outcomeOf, serverForTests } from '../../../../test/support/jestServer.ts';
import { OWN_WORDS, sceneWithEverything } from '../../../../test/support/scene.ts';
import { newCustomer, openWorkshop } from '../../../../test/support/workshop.ts';

const server = serverForTests();

async function freshCode({ call, email }) {
  await call(requestCode, { body: { email } });
  return { body: { code: server.mailer.lastCode(email) } };
}
const leave = async (user) => user.call(deleteAccount, await freshCode(user));
const rowsOf = (table, where) =>
  server.db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(where))
    .execute();
const noticesOf = async ({ id }) => (await rowsOf('notifications', { userId: id })).map(({ title }) => title);
const tablesWhere = (contents, test) => Object.keys(contents).filter((name) => test(contents[name]));

describe('when someone who used every feature deletes their account', () => {
  let scene, before, socket;

  beforeAll(async () => {
    // As Expo does, which leaves tokens in the jobs that check them later.
    server.notifier.send = async (pushes) => ({
      deadTokens: [],
      failures: [],
      receipts: pushes.map(({ token }) => ({ id: 'ticket', token })),
    });
    scene = await sceneWithEverything(server);
    await server.context.jobs.drain();
    delete server.notifier.send;
    socket = await overhear(server.url, scene.user);
    const code = await freshCode(scene.user);
    before = await everyRow(server);
    await scene.user.call(deleteAccount, code);
  });

  test('no table holds their id, address, name or words', async () => {
    const { id, email, username } = scene.user;
    const traces = new RegExp(`${id}|${email}|\\b${username}\\b|${OWN_WORDS}`);

    // A new table fails here until the scene fills it. A reservation lasts only while a model works, and the other
    // two hold what operators import.
    const unused = tablesWhere(before, (rows) => rows.length === 0).filter((name) => name.startsWith('public.'));
    expect(unused).toEqual(['public.ai_reservations', 'public.complaints', 'public.fuel_prices']);
    expect(tablesWhere(before, (rows) => traces.test(rows.join()))).toContain('pgboss.job');
    expect(tablesWhere(await everyRow(server), (rows) => traces.test(rows.join()))).toEqual([]);
  });

  test('the car that they handed on keeps its history, and its document is all that is left on the volume', async () => {
    const { soldVehicleId: vehicleId, soldFileId: fileId } = scene.ids;

    expect(await rowsOf('fuelLogs', { vehicleId })).toHaveLength(1);
    expect(await rowsOf('ownerChanges', { vehicleId })).toHaveLength(1);
    expect(await scene.friend.download(downloadFile, { params: { fileId }, query: {} })).toEqual(pdf());
    expect(globSync('*/*', { cwd: server.context.settings.filesDir })).toHaveLength(1);
  });

  test('their community passes to its longest member, and their session and socket get nothing more', async () => {
    const { user, friend, ids } = scene;
    const member = await overhear(server.url, friend);
    await say(friend, ids.roomId, 'Who leads now?');
    await member.hears('Who leads now?');

    expect(await friend.call(getCommunity, { params: ids })).toMatchObject({ role: 'admin', memberCount: 2 });
    expect(socket.heard).toEqual([]);
    expect(await outcomeOf(user.call(getProfile))).toBe('unauthorized');
  });

  test('the workshop keeps their visits without plate or note, and hears that the coming ones are off', async () => {
    const visits = await rowsOf('appointments', { plate: '', note: '' });

    expect(visits.map(({ status }) => status).sort()).toEqual(['cancelled', 'completed']);
    expect(await noticesOf({ id: scene.ids.mechanicId })).toContain('A visit was cancelled');
  });

  test('their guests and their helper are told, and the driver who waited for them is offered to others', async () => {
    const { friend, ids } = scene;

    expect(await noticesOf(friend)).toEqual(
      expect.arrayContaining(['An event was cancelled', 'The help request was cancelled', 'Your helper cannot come']),
    );
    expect(await friend.call(getHelpRequest, { params: { requestId: ids.promisedRequestId } })).toMatchObject({
      status: 'open',
      reached: 1,
    });
  });
});

test("a session alone cannot delete an account, nor can someone else's code", async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];

  expect(await outcomeOf(user.call(deleteAccount, await freshCode(other)))).toBe('wrong_code');
  expect(await outcomeOf(user.call(getProfile))).toBe('ok');
});

test("when a workshop's only member goes, its customers are told not to come", async () => {
  const [workshop, customer] = [await openWorkshop(server), await newCustomer(server)];
  await customer.book(workshop, `${instantAfter(server.clock.now(), 2 * DAY_MS).slice(0, 10)}T08:00:00.000Z`);
  await leave(workshop.member);

  expect(await customer.call(getAppointments)).toMatchObject({ upcoming: [], past: [{ status: 'cancelled' }] });
  expect(await noticesOf(customer)).toEqual(['A visit was cancelled']);
});

test('a car that is accepted while its seller leaves arrives with its document, or not at all', async () => {
  for (let round = 0; round < 5; round++) {
    const [seller, buyer] = [await server.signUp(), await server.signUp()];
    const vehicleId = await addVehicle(seller);
    const { fileId } = await addDocument(seller, vehicleId);
    const [transfer, code] = [await offer(seller, buyer, vehicleId), await freshCode(seller)];

    const [, outcome] = await Promise.all([
      seller.call(deleteAccount, code),
      outcomeOf(buyer.call(acceptTransfer, transfer)),
    ]);
    expect(await outcomeOf(buyer.download(downloadFile, { params: { fileId }, query: {} }))).toBe(outcome);
  }
});

test('an operator deletes an account only with --yes', async () => {
  const user = await server.signUp();

  expect(await admin(server, 'delete-account', user.email)).toMatchObject({ failed: true });
  expect(await outcomeOf(user.call(getProfile))).toBe('ok');
  expect(await admin(server, 'delete-account', user.id, '--yes')).toMatchObject({ failed: false });
  expect(await outcomeOf(user.call(getProfile))).toBe('unauthorized');
});

test('a deletion that deadlocks with another writer still goes through', async () => {
  const user = await server.signUp();
  const vehicleId = await addVehicle(user);
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`;
  let leaving;

  const writing = server.db.transaction().execute(async (trx) => {
    await trx.selectFrom('vehicles').select('id').where('id', '=', vehicleId).forUpdate().execute();
    leaving = outcomeOf(leave(user));
    await until(async () => (await waiting.execute(server.db)).rows.length > 0);
    await trx.selectFrom('profiles').select('id').where('id', '=', user.id).forKeyShare().execute();
  });
  // PostgreSQL ends one of the two, as a rule the one that waited first.
  await Promise.allSettled([writing]);
  expect(await leaving).toBe('ok');
  expect(await rowsOf('profiles', { id: user.id })).toEqual([]);
});
