import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, instantAfter, MINUTE_MS } from '@garage/core/measures/time';
import { createPin, deletePin, getPin, PINS_A_DAY } from '@garage/core/pins/contracts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';
import { removePin } from './pins.ts';

const server = serverForTests();

const inHours = (hours) => instantAfter(server.clock.now(), hours * HOUR_MS);
const add = (user, pin = {}) =>
  user.call(createPin, {
    body: { id: randomUUID(), kind: 'community', title: 'Pothole', lat: 41.7, lng: 44.8, ...pin },
  });
const read = (user, { id }) => outcomeOf(user.call(getPin, { params: { pinId: id } }));
const remove = (user, { id }) => outcomeOf(user.call(deletePin, { params: { pinId: id } }));

test('a community pin stays for seven days, whatever times it is given', async () => {
  const user = await server.signUp();
  const pin = await add(user, { startsAt: inHours(1), endsAt: inHours(600) });
  server.clock.advance(7 * DAY_MS - MINUTE_MS);
  expect(await read(user, pin)).toBe('ok');
  server.clock.advance(MINUTE_MS);
  expect(await read(user, pin)).toBe('not_found');
});

test.each(['event', 'meetup'])('a pin for a future %s stays until its end', async (kind) => {
  const user = await server.signUp();
  const pin = await add(user, { kind, startsAt: inHours(240), endsAt: inHours(243) });
  server.clock.advance(242 * HOUR_MS);
  expect(await read(user, pin)).toBe('ok');
  server.clock.advance(HOUR_MS);
  expect(await read(user, pin)).toBe('not_found');
});

test.each([
  ['times_missing', 1, null],
  ['ends_before_start', 3, 2],
  ['already_over', -3, -1],
  ['lasts_too_long', 1, 31 * 24],
  ['starts_too_late', 400 * 24, 401 * 24],
  ['ok', -1, 1],
])('an event is answered %s when it runs from hour %s to hour %s', async (outcome, start, end) => {
  const times = { startsAt: inHours(start), endsAt: end && inHours(end) };
  expect(await outcomeOf(add(await server.signUp(), { kind: 'event', ...times }))).toBe(outcome);
});

test('only its author removes a pin, or reuses its id', async () => {
  const [author, other] = [await server.signUp(), await server.signUp()];
  const pin = await add(author);
  expect(await remove(other, pin)).toBe('not_found');
  expect(await outcomeOf(add(other, { id: pin.id }))).toBe('not_found');
  expect(await read(other, pin)).toBe('ok');
  expect(await remove(author, pin)).toBe('ok');
  expect(await read(other, pin)).toBe('not_found');
});

test('a retry makes one pin, and counts once toward the daily limit', async () => {
  const user = await server.signUp();
  const id = randomUUID();
  expect(await race(5, () => add(user, { id }))).toEqual({ ok: 5 });
  expect(await race(PINS_A_DAY, () => add(user))).toEqual({ ok: PINS_A_DAY - 1, rate_limited: 1 });
});

test('when two operators remove a pin at once, its guests are told once', async () => {
  const { id } = await add(await server.signUp());
  const told = [];
  const hooks = { beforeRemoval: async (_platform, _trx, pinId) => void told.push(pinId) };
  const removals = await Promise.all([removePin(server.context, id, hooks), removePin(server.context, id, hooks)]);
  expect(removals.toSorted()).toEqual([false, true]);
  expect(told).toEqual([id]);
});
