import { randomUUID } from 'node:crypto';
import { listMessages } from '@garage/core/chat/contracts';
import * as communities from '@garage/core/community/communities';
import { addCommunity, addDirectChat, say } from '../../../../dev/conversations.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';

const server = serverForTests();
const users = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const rolesSeenBy = async (user, communityId) =>
  Object.fromEntries(
    (await user.call(communities.listMembers, { params: { communityId } })).map(({ id, role }) => [id, role]),
  );

test('creating twice makes one community, and nobody else can take it by its id', async () => {
  const [founder, other] = await users(2);
  const body = { id: randomUUID(), name: 'Once', description: '' };

  expect(await race(8, () => founder.call(communities.createCommunity, { body }))).toEqual({ ok: 8 });
  expect(await outcomeOf(other.call(communities.createCommunity, { body }))).toBe('not_found');
  expect(await founder.call(communities.listMyCommunities)).toEqual([{ ...body, role: 'admin', memberCount: 1 }]);
  expect(await race(8, () => addCommunity(founder))).toEqual({ ok: 4, rate_limited: 4 });
});

test('search finds every word in the name or description, largest first, and takes signs literally', async () => {
  const [founder, member, seeker] = await users(3);
  await addCommunity(founder, [], { name: 'Subaru Kutaisi', description: '100% boxer' });
  await addCommunity(founder, [member], { name: 'სუბარუს კლუბი', description: 'Subaru owners in Tbilisi' });
  const found = async (user, search) =>
    (await user.call(communities.discoverCommunities, { query: { search } })).map(({ name }) => name);

  expect(await found(seeker, 'SUBARU')).toEqual(['სუბარუს კლუბი', 'Subaru Kutaisi']);
  expect(await found(seeker, ' tbilisi  სუბარუ ')).toEqual(['სუბარუს კლუბი']);
  expect(await found(seeker, '%')).toEqual(['Subaru Kutaisi']);
  expect(await found(seeker, '\\')).toEqual([]);
  expect(await found(member, '')).toContain('Subaru Kutaisi');
  expect(await found(member, '')).not.toContain('სუბარუს კლუბი');
});

test('joining, however often, counts once and opens the history and the member list', async () => {
  const [founder, newcomer] = await users(2);
  const { communityId, roomId } = await addCommunity(founder);
  const params = { communityId };
  await say(founder, roomId, 'Welcome');
  expect(await outcomeOf(rolesSeenBy(newcomer, communityId))).toBe('not_found');

  expect(await race(8, () => newcomer.call(communities.joinCommunity, { params }))).toEqual({ ok: 8 });
  expect(await newcomer.call(communities.getCommunity, { params })).toMatchObject({ role: 'member', memberCount: 2 });
  expect(await newcomer.call(listMessages, { params: { roomId }, query: {} })).toMatchObject({
    messages: [{ text: 'Welcome' }],
  });
});

test('only admins edit, promote and remove, and the last one cannot step down', async () => {
  const [admin, member] = await users(2);
  const { communityId } = await addCommunity(admin, [member]);
  const setRole = (user, { id }, role) =>
    outcomeOf(user.call(communities.setMemberRole, { params: { communityId, memberId: id }, body: { role } }));
  const rename = (user) =>
    outcomeOf(
      user.call(communities.updateCommunity, { params: { communityId }, body: { name: 'Renamed', description: '' } }),
    );

  expect([await setRole(member, member, 'admin'), await rename(member)]).toEqual(['not_found', 'not_found']);
  expect(await outcomeOf(member.call(communities.removeMember, { params: { communityId, memberId: admin.id } }))).toBe(
    'not_found',
  );
  expect(await setRole(admin, admin, 'member')).toBe('last_admin');
  expect([await setRole(admin, member, 'admin'), await rename(member)]).toEqual(['ok', 'ok']);
  expect(await admin.call(communities.listMyCommunities)).toMatchObject([{ name: 'Renamed' }]);

  const rivals = [admin, member];
  const oust = (index) =>
    rivals[index].call(communities.removeMember, { params: { communityId, memberId: rivals[1 - index].id } });
  expect(await race(2, oust)).toEqual({ ok: 1, not_found: 1 });
});

test('a removed member stays out until an admin allows them back', async () => {
  const [admin, member, bystander] = await users(3);
  const { communityId } = await addCommunity(admin, [member, bystander]);
  const params = { communityId, memberId: member.id };
  const rejoin = () => outcomeOf(member.call(communities.joinCommunity, { params }));

  await admin.call(communities.removeMember, { params });
  expect(await rejoin()).toBe('removed_from_community');
  expect(await rolesSeenBy(admin, communityId)).toHaveProperty(member.id, 'removed');
  expect(await rolesSeenBy(bystander, communityId)).not.toHaveProperty(member.id);
  expect(await outcomeOf(member.call(communities.allowBack, { params }))).toBe('not_found');
  await admin.call(communities.allowBack, { params });
  expect(await rejoin()).toBe('ok');
});

test('a community passes to its longest member when its admin is deleted or leaves, and goes with its last', async () => {
  const [founder, second, third] = await users(3);
  const { communityId, roomId } = await addCommunity(founder, [second]);
  const params = { communityId };
  server.clock.advance(1000);
  await third.call(communities.joinCommunity, { params });
  const direct = await addDirectChat(founder, second);
  await say(founder, roomId, 'Mine');

  await server.db.deleteFrom('profiles').where('id', '=', founder.id).execute();
  expect(await rolesSeenBy(third, communityId)).toEqual({ [second.id]: 'admin', [third.id]: 'member' });
  expect(await third.call(listMessages, { params: { roomId }, query: {} })).toMatchObject({ messages: [] });

  await second.call(communities.leaveCommunity, { params });
  expect(await third.call(communities.getCommunity, { params })).toMatchObject({ role: 'admin', memberCount: 1 });

  await third.call(communities.leaveCommunity, { params });
  expect(await outcomeOf(third.call(communities.getCommunity, { params }))).toBe('not_found');
  expect(await server.db.selectFrom('chatRooms').select('id').where('id', 'in', [roomId, direct]).execute()).toEqual(
    [],
  );
});
