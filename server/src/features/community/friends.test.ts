import { randomUUID } from 'node:crypto';
import * as people from '@garage/core/community/people';
import { getInbox } from '@garage/core/notifications/contracts';
import { addCommunity, addDirectChat } from '../../../../dev/conversations.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';

const server = serverForTests();
const pair = () => Promise.all([server.signUp(), server.signUp()]);
const ask = (user, { username }) => user.call(people.requestFriend, { body: { username } });
const act = (user, contract, { id }) => user.call(contract, { params: { personId: id } });
const view = (user, { username }) => user.call(people.getPerson, { params: { username } });
const relationsOf = (...users) =>
  Promise.all(users.map(async (user) => (await user.call(people.listContacts)).map(({ relation }) => relation).join()));

test('a request by username is accepted by its addressee alone, and either side can end the friendship', async () => {
  const [asker, asked] = await pair();
  expect(await race(4, () => ask(asker, { username: ` @${asked.username.toUpperCase()}` }))).toEqual({ ok: 4 });
  expect(await relationsOf(asker, asked)).toEqual(['asked_by_me', 'asking_me']);
  expect(await asked.call(getInbox)).toMatchObject([{ title: 'Friend request', route: '/community?tab=friends' }]);

  expect(await outcomeOf(act(asker, people.acceptFriend, asked))).toBe('not_found');
  await act(asked, people.acceptFriend, asker);
  expect(await relationsOf(asker, asked)).toEqual(['friend', 'friend']);
  expect(await asker.call(getInbox)).toMatchObject([{ title: 'New friend' }]);

  await act(asker, people.removeFriend, asked);
  expect(await relationsOf(asker, asked)).toEqual(['', '']);
});

test('a declined request is gone, and two that cross make a friendship', async () => {
  const [one, other] = await pair();
  await ask(one, other);
  await act(other, people.removeFriend, one);
  expect(await relationsOf(one, other)).toEqual(['', '']);

  await Promise.all([ask(one, other), ask(other, one)]);
  expect(await relationsOf(one, other)).toEqual(['friend', 'friend']);
});

test('nobody befriends, blocks or writes to themselves or to no one', async () => {
  const user = await server.signUp();
  const outcomesFor = (other) =>
    Promise.all([ask(user, other), act(user, people.blockPerson, other), addDirectChat(user, other)].map(outcomeOf));
  expect(await outcomesFor(user)).toEqual(['yourself', 'yourself', 'yourself']);
  expect(await outcomesFor({ id: randomUUID(), username: 'nobody' })).toEqual([
    'unknown_username',
    'not_found',
    'not_found',
  ]);
});

test('a block ends the friendship, and to the blocked the blocker does not exist', async () => {
  const [blocker, blocked] = await pair();
  await Promise.all([ask(blocker, blocked), ask(blocked, blocker)]);
  await act(blocker, people.blockPerson, blocked);

  expect(await relationsOf(blocker, blocked)).toEqual(['blocked', '']);
  expect(await blocker.call(getInbox)).toEqual([]);
  expect(await outcomeOf(ask(blocked, blocker))).toBe('unknown_username');
  expect(await outcomeOf(view(blocked, blocker))).toBe('unknown_username');
  expect(await outcomeOf(ask(blocker, blocked))).toBe('blocked_by_you');
});

test('a profile shows the name and the communities in common, and nothing else', async () => {
  const [viewer, other] = await pair();
  const { communityId } = await addCommunity(other, [viewer], { name: 'Shared' });
  await addCommunity(other);
  expect(await view(viewer, other)).toEqual({
    id: other.id,
    username: other.username,
    avatarId: null,
    relation: 'stranger',
    sharedCommunities: [{ id: communityId, name: 'Shared' }],
  });
});
