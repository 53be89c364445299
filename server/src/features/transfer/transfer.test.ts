import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getVehiclePast } from '@garage/core/dossier/contracts';
import { downloadFile, pullChanges, pushChanges, uploadFile } from '@garage/core/garage/contracts';
import { perChildTable, TABLES } from '@garage/core/garage/tables';
import { DAY_MS, HOUR_MS } from '@garage/core/measures/time';
import { getInbox } from '@garage/core/notifications/contracts';
import { acceptTransfer, cancelTransfer, declineTransfer, listTransfers } from '@garage/core/transfer/contracts';
import { addVehicle, newRecord } from '../../../../dev/records.ts';
import { pdf } from '../../../../test/support/files.ts';
import { offer, sell } from '../../../../test/support/handovers.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';

const server = serverForTests();
const WHOLE = TABLES.length;

/** A vehicle with one record of each kind, on offer. */
async function pendingSale() {
  const [seller, buyer] = await Promise.all([server.signUp(), server.signUp()]);
  const fileId = randomUUID();
  const vehicleId = await addVehicle(seller, {}, { ...perChildTable(() => [{}]), documents: [{ fileId }] });
  return { seller, buyer, vehicleId, fileId, offered: await offer(seller, buyer, vehicleId) };
}

const rowCounts = (...users) =>
  Promise.all(
    users.map(async (user) => Object.values((await user.call(pullChanges, { query: {} })).rows).flat().length),
  );
const inboxOf = async (user) => (await user.call(getInbox)).map(({ body }) => body).join('\n');
const isApplied = async (user, change) =>
  (await user.call(pushChanges, { body: { batchId: randomUUID(), changes: [change] } })).refusals.length === 0;

test("accepting moves the vehicle, its records and its files, which then outlive the seller's account", async () => {
  const { seller, buyer, vehicleId, fileId, offered } = await pendingSale();
  await seller.call(uploadFile, { params: { vehicleId, fileId } }, { upload: pdf() });
  expect(await inboxOf(buyer)).toContain('Accept within 7 days');
  expect(await rowCounts(seller, buyer)).toEqual([WHOLE, 0]);

  await buyer.call(acceptTransfer, offered);
  expect(await rowCounts(seller, buyer)).toEqual([0, WHOLE]);
  expect(await inboxOf(seller)).toContain('has left your garage');
  expect(await inboxOf(buyer)).toContain('is now yours');

  await server.db.deleteFrom('profiles').where('id', '=', seller.id).execute();
  expect(await buyer.download(downloadFile, { params: { fileId }, query: {} })).toEqual(pdf());
  expect((await buyer.call(getVehiclePast, { params: { vehicleId } })).ownerChanges).toHaveLength(1);
});

test('an unknown username, oneself and a second offer each get their own refusal, and a retry none', async () => {
  const { seller, buyer, vehicleId, offered } = await pendingSale();
  expect(await outcomeOf(offer(seller, { username: 'nobody' }, vehicleId))).toBe('unknown_username');
  expect(await outcomeOf(offer(seller, seller, vehicleId))).toBe('transfer_to_self');
  expect(await outcomeOf(offer(seller, buyer, vehicleId, offered.params.transferId))).toBe('ok');

  await seller.call(cancelTransfer, offered);
  expect(await inboxOf(buyer)).toContain('cancelled the transfer');
  expect(await race(4, () => offer(seller, buyer, vehicleId))).toEqual({ ok: 1, transfer_pending: 3 });
});

test('only the recipient answers, only the sender cancels, and a declined offer is over', async () => {
  const { seller, buyer, offered } = await pendingSale();
  const stranger = await server.signUp();
  for (const [contract, wrongSide] of [
    [acceptTransfer, seller],
    [declineTransfer, seller],
    [cancelTransfer, buyer],
  ]) {
    expect(await race(2, (index) => [wrongSide, stranger][index].call(contract, offered))).toEqual({ not_found: 2 });
  }
  expect(await stranger.call(listTransfers)).toEqual([]);

  await buyer.call(declineTransfer, offered);
  expect(await inboxOf(seller)).toContain('declined');
  expect(await outcomeOf(buyer.call(acceptTransfer, offered))).toBe('transfer_closed');
});

test('an old acceptance cannot take a vehicle again after it was handed back', async () => {
  const { seller, buyer, vehicleId, offered } = await pendingSale();
  await buyer.call(acceptTransfer, offered);
  await sell(buyer, seller, vehicleId);
  await buyer.call(acceptTransfer, offered);
  expect(await rowCounts(seller, buyer)).toEqual([WHOLE, 0]);
});

test('an offer expires after 7 days by the clock alone, and both sides are told', async () => {
  const [{ seller, buyer, vehicleId, offered }, forgotten] = [await pendingSale(), await pendingSale()];
  server.clock.advance(7 * DAY_MS - HOUR_MS);
  expect(await buyer.call(listTransfers)).toMatchObject([{ status: 'pending' }]);
  server.clock.advance(HOUR_MS);
  expect(await buyer.call(listTransfers)).toMatchObject([{ status: 'expired' }]);
  expect(await outcomeOf(buyer.call(acceptTransfer, offered))).toBe('transfer_expired');
  expect(await outcomeOf(sell(seller, buyer, vehicleId))).toBe('ok');

  await server.context.jobs.run('expire-transfer-offers');
  expect(await inboxOf(forgotten.seller)).toContain('did not answer in time');
  expect(await inboxOf(forgotten.buyer)).toContain('has expired');
});

describe.each([0, 3, 15])('an acceptance with a head start of %d ms leaves one owner and every record', (ms) => {
  const against = ({ buyer, offered }, rival) =>
    Promise.all([outcomeOf(buyer.call(acceptTransfer, offered)), sleep(ms).then(rival)]);

  test('against a cancellation', async () => {
    const sale = await pendingSale();
    const outcomes = await against(sale, () => outcomeOf(sale.seller.call(cancelTransfer, sale.offered)));
    expect([
      ['ok', 'transfer_closed', 0, WHOLE],
      ['transfer_closed', 'ok', WHOLE, 0],
    ]).toContainEqual([...outcomes, ...(await rowCounts(sale.seller, sale.buyer))]);
  });

  test("against the vehicle's deletion", async () => {
    const sale = await pendingSale();
    const deletion = { table: 'vehicles', id: sale.vehicleId, action: 'delete' };
    const outcomes = await against(sale, () => isApplied(sale.seller, deletion));
    expect([
      ['ok', false, 0, WHOLE],
      ['not_found', true, 0, 0],
    ]).toContainEqual([...outcomes, ...(await rowCounts(sale.seller, sale.buyer))]);
  });

  test('against a second acceptance', async () => {
    const { seller, buyer, vehicleId, offered } = await pendingSale();
    expect(await against({ buyer, offered }, () => outcomeOf(buyer.call(acceptTransfer, offered)))).toEqual([
      'ok',
      'ok',
    ]);
    expect(await rowCounts(seller, buyer)).toEqual([0, WHOLE]);
    expect((await buyer.call(getVehiclePast, { params: { vehicleId } })).ownerChanges).toHaveLength(1);
  });

  test("against a push, whose record goes along or is handed back to the seller's device", async () => {
    const sale = await pendingSale();
    const late = newRecord('costs', { vehicleId: sale.vehicleId });
    const [accepted, wasApplied] = await against(sale, () => isApplied(sale.seller, late));
    expect([accepted, ...(await rowCounts(sale.seller, sale.buyer))]).toEqual(['ok', 0, WHOLE + Number(wasApplied)]);
  });
});
