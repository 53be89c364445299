import { randomUUID } from 'node:crypto';
import { getRoom, listConversations, listMessages, sendMessage } from '@garage/core/chat/contracts';
import { blockPerson } from '@garage/core/community/people';
import * as help from '@garage/core/help/contracts';
import { DAY_MS, HOUR_MS } from '@garage/core/measures/time';
import { about, askForHelp, helperAt, lonelySpot, noticesOf } from '../../../../test/support/help.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';

const server = serverForTests();

/** A request that reached two helpers. `act(user, contract)` calls about it. */
async function breakdown() {
  const spot = lonelySpot();
  const [requester, helper, other] = await Promise.all([1, 2, 3].map(() => helperAt(server, spot)));
  const request = await askForHelp(requester, spot);
  return { requester, helper, other, request, act: (user, contract) => user.call(contract, about(request)) };
}

async function acceptedBreakdown() {
  const scene = await breakdown();
  await scene.act(scene.helper, help.acceptHelpRequest);
  return scene;
}

const balanceOf = async (user) => (await user.call(help.getPoints)).balance;
const block = (user, { id }) => user.call(blockPerson, { params: { personId: id } });
const deleteAccount = ({ id }) => server.db.deleteFrom('profiles').where('id', '=', id).execute();

test('twenty parallel accepts give one helper, and the others are told', async () => {
  const spot = lonelySpot();
  const helpers = await Promise.all(Array.from({ length: 20 }, () => helperAt(server, spot)));
  const requester = await server.signUp();
  const request = await askForHelp(requester, spot);

  const outcomes = await race(20, (index) => helpers[index].call(help.acceptHelpRequest, about(request)));

  expect(outcomes).toEqual({ ok: 1, help_taken: 19 });
  const { partner } = await requester.call(help.getHelpRequest, about(request));
  expect(await noticesOf(requester)).toEqual([`@${partner.username} will help you`]);
  for (const loser of helpers.filter(({ id }) => id !== partner.id)) {
    expect(await noticesOf(loser)).toEqual(['Another driver is helping']);
    expect(await loser.call(help.getHelpRequest, about(request))).toMatchObject({ status: 'accepted', partner: null });
  }
});

test('parallel resolves from both sides give 50 points once', async () => {
  const { requester, helper, act } = await acceptedBreakdown();

  expect(await race(20, (index) => act(index % 2 ? helper : requester, help.resolveHelpRequest))).toEqual({ ok: 20 });
  expect(await helper.call(help.getPoints)).toMatchObject({
    balance: 50,
    history: [{ amount: 50, reason: 'battery' }],
  });
  expect(await balanceOf(requester)).toBe(0);
});

test('parallel requests cannot pass three a day, and a retry is not a fourth', async () => {
  const [requester, spot] = [await server.signUp(), lonelySpot()];

  expect(await race(20, () => askForHelp(requester, spot))).toEqual({ ok: 3, help_limit: 17 });
  const [{ id }] = (await requester.call(help.listHelpRequests)).mine;
  expect(await outcomeOf(askForHelp(requester, spot, { id }))).toBe('ok');
  expect(await outcomeOf(askForHelp(await helperAt(server, spot), spot, { id }))).toBe('not_found');

  await requester.call(help.cancelHelpRequest, about({ id }));
  expect(await outcomeOf(askForHelp(requester, spot))).toBe('help_limit');
  server.clock.advance(DAY_MS);
  expect(await outcomeOf(askForHelp(requester, spot))).toBe('ok');
});

test('nobody earns points from their own request', async () => {
  const { requester, act } = await breakdown();

  expect(await outcomeOf(act(requester, help.acceptHelpRequest))).toBe('help_own_request');
  expect(await outcomeOf(act(requester, help.resolveHelpRequest))).toBe('help_not_accepted');
  expect(await balanceOf(requester)).toBe(0);
});

test('a neighbour can change nothing, and a helper cannot act for the requester', async () => {
  const { helper, other, act } = await acceptedBreakdown();
  const forRequester = [help.cancelHelpRequest, help.reopenHelpRequest, help.widenHelpRequest];

  for (const step of forRequester) expect(await outcomeOf(act(helper, step))).toBe('not_found');
  for (const step of [...forRequester, help.resolveHelpRequest, help.withdrawHelp]) {
    expect(await outcomeOf(act(other, step))).toBe('not_found');
  }
});

test.each([
  ['the helper withdraws', 'helper', help.withdrawHelp],
  ['the requester still needs help', 'requester', help.reopenHelpRequest],
])('when %s, the request opens for another hour at no cost', async (_, who, step) => {
  const scene = await acceptedBreakdown();
  const { requester, helper, other, act } = scene;
  server.clock.advance(1.5 * HOUR_MS);

  await act(scene[who], step);

  const { mine, allowance } = await requester.call(help.listHelpRequests);
  expect(mine).toMatchObject([{ status: 'open', reached: 1, partner: null }]);
  expect(allowance.left).toBe(2);
  expect(await noticesOf(other)).toEqual(['A driver nearby has a flat battery']);
  expect(await helper.call(help.listHelpRequests)).toMatchObject({ mine: [], nearby: [] });
  expect(await outcomeOf(act(helper, help.acceptHelpRequest))).toBe('help_stood_down');
  expect(await act(other, help.acceptHelpRequest)).toMatchObject({ role: 'helper', partner: { id: requester.id } });
});

test('only the present helper is in the chat, and sees no spot that was shared with an earlier one', async () => {
  const { requester, helper, other, request, act } = await acceptedBreakdown();
  const room = { params: { roomId: `help.${request.id}` } };
  const location = { lat: 41.71234, lng: 44.78765 };
  await requester.call(sendMessage, { ...room, body: { id: randomUUID(), location } });

  expect((await helper.call(listMessages, { ...room, query: {} })).messages).toMatchObject([{ location }]);
  expect(await outcomeOf(other.call(getRoom, room))).toBe('not_found');

  await act(requester, help.reopenHelpRequest);
  expect(await requester.call(getRoom, room)).toMatchObject({ title: 'Help request', person: null });
  await act(other, help.acceptHelpRequest);
  expect(await outcomeOf(helper.call(listMessages, { ...room, query: {} }))).toBe('not_found');
  expect((await other.call(listMessages, { ...room, query: {} })).messages).toEqual([]);
});

test('withdrawing a day later sends nobody out', async () => {
  const { helper, other, act } = await acceptedBreakdown();
  server.clock.advance(DAY_MS);

  expect(await act(helper, help.withdrawHelp)).toMatchObject({ status: 'expired' });
  expect(await noticesOf(other)).toEqual(['Another driver is helping']);
});

test.each([
  ['helper', 'requester', 'Your helper cannot come'],
  ['requester', 'helper', 'The driver is looking for other help'],
])('when the %s blocks the %s, the request goes out to others with the usual news', async (who, whom, notice) => {
  const scene = await acceptedBreakdown();
  const { requester, helper, other, request, act } = scene;

  await block(scene[who], scene[whom]);

  expect(await act(requester, help.getHelpRequest)).toMatchObject({ status: 'open', reached: 1, partner: null });
  expect(await act(helper, help.getHelpRequest)).toMatchObject({ role: 'former_helper' });
  expect(await outcomeOf(helper.call(getRoom, { params: { roomId: `help.${request.id}` } }))).toBe('not_found');
  expect(await noticesOf(scene[whom])).toEqual([notice]);
  expect(await noticesOf(other)).toEqual(['A driver nearby has a flat battery']);
});

test('blocking someone else keeps the helper, and blocking the helper a day later sends nobody out', async () => {
  const { requester, helper, other, act } = await acceptedBreakdown();
  const stranger = await server.signUp();
  for (const user of [requester, helper]) await block(user, stranger);
  expect(await act(requester, help.getHelpRequest)).toMatchObject({ status: 'accepted' });

  server.clock.advance(DAY_MS);
  await block(requester, helper);
  expect(await act(requester, help.getHelpRequest)).toMatchObject({ status: 'expired', partner: null });
  expect(await noticesOf(other)).toEqual(['Another driver is helping']);
});

test('a request that is resolved, reopened and resolved again gives points once', async () => {
  const { requester, helper, other, act } = await acceptedBreakdown();
  await act(helper, help.resolveHelpRequest);
  await act(requester, help.reopenHelpRequest);

  expect(await act(other, help.acceptHelpRequest)).toMatchObject({ points: 0 });
  await act(requester, help.resolveHelpRequest);
  expect([await balanceOf(helper), await balanceOf(other)]).toEqual([50, 0]);
});

test('an unaccepted request expires after 60 minutes, and its sender is told', async () => {
  const { requester, helper, act } = await breakdown();
  server.clock.advance(HOUR_MS);

  expect(await act(requester, help.getHelpRequest)).toMatchObject({ status: 'expired' });
  expect((await helper.call(help.listHelpRequests)).nearby).toEqual([]);
  expect(await outcomeOf(act(helper, help.acceptHelpRequest))).toBe('help_ended');
  expect(await outcomeOf(act(requester, help.reopenHelpRequest))).toBe('help_ended');
  await server.context.jobs.run('close-expired-help-requests');
  expect(await noticesOf(requester)).toEqual(['Your help request has expired']);
});

test('cancelling tells the helper, and leaves no points to claim', async () => {
  const { requester, helper, act } = await acceptedBreakdown();
  await act(requester, help.cancelHelpRequest);

  expect(await noticesOf(helper)).toEqual(['The help request was cancelled']);
  expect(await outcomeOf(act(helper, help.resolveHelpRequest))).toBe('help_ended');
});

test("a request outlives its helper's account, and points outlive the requester's", async () => {
  const { requester, helper, other, act } = await acceptedBreakdown();
  await deleteAccount(helper);
  await act(other, help.acceptHelpRequest);
  await act(other, help.resolveHelpRequest);
  await deleteAccount(requester);

  expect(await balanceOf(other)).toBe(50);
  expect(await other.call(listConversations)).toEqual([]);
});
