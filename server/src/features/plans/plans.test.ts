import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@garage/core/measures/time';
import { getCheckout, getPlan, startCheckout } from '@garage/core/plans/contracts';
import { admin } from '../../../../test/support/admin.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';

const server = serverForTests();
beforeEach(() => void (server.payments.behaviour = 'approve'));

const pay = (user, id = randomUUID()) => user.call(startCheckout, { body: { id, plan: 'plus' } });

async function daysOfPlus(user) {
  const { plan, plusUntil } = await user.call(getPlan);
  return plan === 'free' ? 0 : Math.round((Date.parse(plusUntil) - server.clock.now().getTime()) / DAY_MS);
}

test('a payment gives 30 days however often it is confirmed, and a second one adds to them', async () => {
  const user = await server.signUp();
  const id = randomUUID();
  expect(await race(8, () => pay(user, id))).toEqual({ ok: 8 });
  await user.call(getCheckout, { params: { checkoutId: id } });
  expect(await daysOfPlus(user)).toBe(30);

  await pay(user);
  expect(await daysOfPlus(user)).toBe(60);
});

test('a declined checkout leaves the plan free, and stays declined', async () => {
  const user = await server.signUp();
  server.payments.behaviour = 'decline';
  const { id } = await pay(user);
  server.payments.behaviour = 'approve';

  expect(await pay(user, id)).toMatchObject({ status: 'declined' });
  expect(await daysOfPlus(user)).toBe(0);
});

test('someone who pays and never returns gets Plus, and nobody else can claim the checkout', async () => {
  const [user, stranger] = [await server.signUp(), await server.signUp()];
  server.payments.behaviour = 'wait';
  const { id } = await pay(user);
  server.payments.behaviour = 'approve';
  expect(await outcomeOf(pay(stranger, id))).toBe('not_found');
  expect(await daysOfPlus(user)).toBe(0);

  await server.context.jobs.run('settle-open-checkouts');
  expect([await daysOfPlus(user), await daysOfPlus(stranger)]).toEqual([30, 0]);
});

test('Plus that an operator grants ends by itself, and an operator can end it sooner', async () => {
  const user = await server.signUp();
  await admin(server, 'plus', 'grant', user.email.toUpperCase(), '--days', '2');
  expect(await daysOfPlus(user)).toBe(2);
  server.clock.advance(2 * DAY_MS);
  expect(await user.call(getPlan)).toMatchObject({ plan: 'free', plusUntil: null });

  await pay(user);
  await admin(server, 'plus', 'end', user.username);
  expect(await daysOfPlus(user)).toBe(0);
});
