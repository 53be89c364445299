import { randomUUID } from 'node:crypto';
import * as contracts from '@garage/core/assistant/contracts';
import { DAY_MS } from '@garage/core/measures/time';
import { startCheckout } from '@garage/core/plans/contracts';
import { newRecord, pushAll } from '../../../../dev/records.ts';
import { asker, MID_MONTH } from '../../../../test/support/assistant.ts';
import { pdf, photo } from '../../../../test/support/files.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';

const server = serverForTests();
beforeEach(() => server.clock.set(MID_MONTH));

const read = (user, checkId) => user.call(contracts.getCheck, { params: { checkId } });
const download = (user, photoId) => outcomeOf(user.download(contracts.downloadDamagePhoto, { params: { photoId } }));
const remove = (user, table, id) => pushAll(user, [{ table, id, action: 'delete', fields: {} }]);
const buyPlus = (user) => user.call(startCheckout, { body: { id: randomUUID(), plan: 'plus' } });

test('twenty parallel requests with one check left give one result', async () => {
  const owner = await asker(server, { used: 9 });
  const before = server.analyzer.asked.length;
  const { ok, allowance_spent = 0, check_in_progress = 0 } = await race(20, () => owner.ask());

  expect([ok, allowance_spent + check_in_progress]).toEqual([1, 19]);
  expect(server.analyzer.asked.length - before).toBe(1);
  expect(await owner.used()).toBe(10);
});

test('a repeated request gives the stored result and counts once, even when it was the last', async () => {
  const owner = await asker(server, { used: 8 });
  const id = randomUUID();
  await race(5, () => owner.ask({ id }));
  expect(await owner.used()).toBe(9);

  const last = await owner.ask();
  expect(await owner.ask({ id: last.id })).toEqual(last);
});

test('the allowance resets on the first in UTC', async () => {
  const owner = await asker(server, { used: 10 });
  server.clock.set('2027-01-31T23:50:00Z');
  expect(await outcomeOf(owner.ask())).toBe('allowance_spent');
  server.clock.set('2027-02-01T00:00:01Z');
  await owner.ask();
  expect(await owner.call(contracts.getAllowance)).toMatchObject({ used: 1, limit: 10, resetsOn: '2027-03-01' });
});

test('Plus allows 200, and then names the day of the reset', async () => {
  const owner = await asker(server, { used: 199 });
  await buyPlus(owner);
  await owner.ask();
  await expect(owner.ask()).rejects.toMatchObject({ code: 'allowance_spent', details: { resetsOn: '2027-02-01' } });
});

test('a symptom needs words, and damage needs one to four photos', async () => {
  const owner = await asker(server);
  const five = Array.from({ length: 5 }, () => randomUUID());
  for (const fields of [{ description: ' ' }, { mode: 'damage' }, { mode: 'damage', photoIds: five }]) {
    expect(await outcomeOf(owner.ask(fields))).toBe('invalid');
  }
  expect(await outcomeOf(owner.upload(pdf()))).toBe('unsupported_file');
});

test("another user's car, result and photo do not exist", async () => {
  const [owner, stranger] = [await asker(server), await asker(server)];
  const photoId = await owner.upload(await photo());
  const { id } = await owner.ask({ mode: 'damage', photoIds: [photoId] });

  const outcomes = [
    await outcomeOf(stranger.ask({ vehicleId: owner.vehicleId })),
    await outcomeOf(stranger.ask({ id })),
    await outcomeOf(stranger.ask({ mode: 'damage', photoIds: [photoId] })),
    await outcomeOf(stranger.upload(await photo(), photoId)),
    await outcomeOf(read(stranger, id)),
    await outcomeOf(stranger.call(contracts.deleteCheck, { params: { checkId: id } })),
    await download(stranger, photoId),
  ];
  expect(new Set(outcomes)).toEqual(new Set(['not_found']));
  expect(await stranger.used()).toBe(0);
});

test('a result outlives its car', async () => {
  const owner = await asker(server);
  const check = await owner.ask();
  await remove(owner, 'vehicles', owner.vehicleId);
  expect(await read(owner, check.id)).toEqual(check);
});

test('photos go with their result, which stays counted, and unused ones go after a day', async () => {
  const owner = await asker(server);
  const [shown, unused] = [await owner.upload(await photo()), await owner.upload(await photo())];
  const { id } = await owner.ask({ mode: 'damage', photoIds: [shown] });
  server.clock.advance(2 * DAY_MS);
  await server.context.jobs.run('remove-abandoned-damage-photos');
  expect([await download(owner, shown), await download(owner, unused)]).toEqual(['ok', 'not_found']);

  await owner.call(contracts.deleteCheck, { params: { checkId: id } });
  expect([await download(owner, shown), await owner.used()]).toEqual(['not_found', 1]);
});

test('a suggestion whose record was deleted offers an id that sync accepts', async () => {
  const owner = await asker(server);
  const { id } = await owner.ask();
  for (let round = 0; round < 3; round++) {
    const [, { nextRecordId }] = (await read(owner, id)).suggestions;
    await pushAll(owner, [newRecord('parts', { vehicleId: owner.vehicleId }, nextRecordId)]);
    expect((await read(owner, id)).suggestions[1].lastRecordId).toBe(nextRecordId);
    await remove(owner, 'parts', nextRecordId);
  }
});

test('past results come newest first, a page at a time', async () => {
  const owner = await asker(server);
  await buyPlus(owner);
  const ids = [];
  while (ids.length <= contracts.CHECKS_PER_PAGE) ids.unshift((await owner.ask()).id);

  const first = await owner.call(contracts.listChecks, { query: {} });
  const second = await owner.call(contracts.listChecks, { query: { olderThan: first.checks.at(-1).id } });
  expect([...first.checks, ...second.checks].map(({ id }) => id)).toEqual(ids);
  expect([first.hasOlder, second.hasOlder]).toEqual([true, false]);
});

describe('without a model or a payment service', () => {
  const bare = serverForTests({ ports: { analyzer: null, payments: null } });

  test('the server says so', async () => {
    const owner = await asker(bare);
    expect(await owner.call(contracts.getAllowance)).toMatchObject({ isConfigured: false });
    expect(await outcomeOf(owner.ask())).toBe('ai_not_configured');
    expect(await outcomeOf(buyPlus(owner))).toBe('payments_not_configured');
  });
});
