import { sql } from 'kysely';
import { blockPerson } from '@garage/core/community/people';
import * as help from '@garage/core/help/contracts';
import { DAY_MS } from '@garage/core/measures/time';
import { getInbox, registerPushToken } from '@garage/core/notifications/contracts';
import { about, askForHelp, helperAt, lonelySpot, northOf, noticesOf } from '../../../../test/support/help.ts';
import { outcomeOf, serverForTests } from '../../../../test/support/jestServer.ts';

const server = serverForTests();

const nearbyOf = async (user) => (await user.call(help.listHelpRequests)).nearby.map(({ id }) => id);
const storedPositionOf = ({ id }) =>
  server.db.selectFrom('helpers').select(['lat', 'lng']).where('userId', '=', id).executeTakeFirst();

async function expectOutOfReach(user, request) {
  expect(await nearbyOf(user)).toEqual([]);
  expect(await noticesOf(user)).toEqual([]);
  expect(await outcomeOf(user.call(help.getHelpRequest, about(request)))).toBe('not_found');
  expect(await outcomeOf(user.call(help.acceptHelpRequest, about(request)))).toBe('not_found');
}

test("a request reaches those within both the requester's radius and their own", async () => {
  const spot = lonelySpot();
  const requester = await helperAt(server, spot);
  const near = await helperAt(server, northOf(spot, 5));
  await near.call(registerPushToken, { body: { token: near.id } });
  const [homebody, far] = [await helperAt(server, northOf(spot, 5), 2), await helperAt(server, northOf(spot, 11), 50)];

  const request = await askForHelp(requester, spot, { note: 'I have cables' });
  await server.context.jobs.drain();

  expect(request).toMatchObject({ status: 'open', reached: 1, radiusKm: 10 });
  expect(await nearbyOf(near)).toEqual([request.id]);
  expect(server.notifier.sent).toMatchObject([
    { token: near.id, body: 'I have cables', route: `/help/${request.id}`, ttlSeconds: 3600 },
  ]);
  expect(await nearbyOf(requester)).toEqual([]);
  for (const user of [homebody, far, await server.signUp()]) await expectOutOfReach(user, request);
});

test('widening to 50 km tells only those who were not told yet', async () => {
  const spot = lonelySpot();
  const requester = await server.signUp();
  await helperAt(server, northOf(spot, 3));
  const far = await helperAt(server, northOf(spot, 40), 50);
  const unwilling = await helperAt(server, northOf(spot, 40));
  const request = await askForHelp(requester, spot);

  await requester.call(help.widenHelpRequest, about(request));
  expect(await requester.call(help.widenHelpRequest, about(request))).toMatchObject({ radiusKm: 50, reached: 2 });
  expect(await noticesOf(far)).toEqual(['A driver nearby has a flat battery']);
  await expectOutOfReach(unwilling, request);
  expect(await outcomeOf(far.call(help.setHelpRadius, { body: { radiusKm: 51 } }))).toBe('invalid');
});

test('the nearest 100 get the push, and the rest still find it in the list', async () => {
  const spot = lonelySpot();
  await sql`
    with crowd as (
      insert into profiles (email, username, language, created_at)
      select 'crowd' || n || '@example.com', 'crowd' || n, 'en', ${server.clock.now()} from generate_series(1, 100) n
      returning id
    )
    insert into helpers (user_id, opted_in, radius_km, lat, lng, located_at)
    select id, true, 10, ${spot.lat}, ${spot.lng}, ${server.clock.now()} from crowd`.execute(server.db);
  const furthest = await helperAt(server, northOf(spot, 6));

  const request = await askForHelp(await server.signUp(), spot);

  expect(request.reached).toBe(100);
  expect(await noticesOf(furthest)).toEqual([]);
  expect(await nearbyOf(furthest)).toEqual([request.id]);
  expect(await furthest.call(help.acceptHelpRequest, about(request))).toMatchObject({ role: 'helper' });
});

test('people do not reach each other when either has blocked the other', async () => {
  const spot = lonelySpot();
  const [requester, blocked, blocker] = [
    await server.signUp(),
    await helperAt(server, spot),
    await helperAt(server, spot),
  ];
  await requester.call(blockPerson, { params: { personId: blocked.id } });
  await blocker.call(blockPerson, { params: { personId: requester.id } });

  const request = await askForHelp(requester, spot);

  expect(request.reached).toBe(0);
  for (const user of [blocked, blocker]) await expectOutOfReach(user, request);
});

test("no reply holds a helper's position or distance, nor the requester's exact spot", async () => {
  const requester = await server.signUp();
  const helper = await helperAt(server, { lat: 12.38642, lng: 56.81357 });
  const request = await askForHelp(requester, { lat: 12.34567, lng: 56.78912 });
  const repliesTo = (user) =>
    Promise.all([
      user.call(help.getHelpSettings),
      user.call(help.listHelpRequests),
      user.call(help.getHelpRequest, about(request)),
      user.call(getInbox),
    ]);

  const [requesterBefore, helperBefore] = [await repliesTo(requester), await repliesTo(helper)];
  expect(JSON.stringify(requesterBefore)).not.toMatch(new RegExp(`${helper.id}|${helper.username}`));
  expect(JSON.stringify(helperBefore)).not.toMatch(new RegExp(`${requester.id}|${requester.username}`));

  const accepted = await helper.call(help.acceptHelpRequest, about(request));
  const replies = [
    request,
    requesterBefore,
    helperBefore,
    accepted,
    await repliesTo(requester),
    await repliesTo(helper),
  ];
  const numbers = new Set();
  JSON.stringify(replies, (_, value) => (typeof value === 'number' && numbers.add(value), value));
  const [area, counts, radius, points] = [[12.35, 56.79], [0, 1, 2, 3], 10, 50];
  expect(numbers).toEqual(new Set([...area, ...counts, radius, points]));

  expect(await storedPositionOf(helper)).toEqual({ lat: 12.39, lng: 56.81 });
  const stored = server.db.selectFrom('helpRequests').select(['lat', 'lng']).where('id', '=', request.id);
  expect(await stored.executeTakeFirst()).toEqual({ lat: 12.35, lng: 56.79 });
});

test('opting out erases the position, and a late report does not bring it back', async () => {
  const spot = lonelySpot();
  const helper = await helperAt(server, spot, 25);
  await helper.call(help.optOutOfHelp);
  await helper.call(help.moveHelper, { body: spot });

  expect(await storedPositionOf(helper)).toEqual({ lat: null, lng: null });
  expect(await helper.call(help.getHelpSettings)).toEqual({ optedIn: false, radiusKm: 25, isReachable: false });
  await expectOutOfReach(helper, await askForHelp(await server.signUp(), spot));
});

test('a position serves for seven days, is then erased, and opening the app renews it', async () => {
  const spot = lonelySpot();
  const helper = await helperAt(server, spot);
  server.clock.advance(7 * DAY_MS);

  const request = await askForHelp(await server.signUp(), spot);
  await expectOutOfReach(helper, request);
  await server.context.jobs.run('forget-old-helper-positions');
  expect(await storedPositionOf(helper)).toEqual({ lat: null, lng: null });

  await helper.call(help.moveHelper, { body: spot });
  expect(await nearbyOf(helper)).toEqual([request.id]);
});
