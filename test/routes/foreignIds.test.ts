import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { everyRow } from '../support/everyRow.ts';
import { serverForTests } from '../support/jestServer.ts';
import { sceneWithEverything } from '../support/scene.ts';
import { fieldsIn, send, withField } from './support/requests.ts';
import { exampleOf, routesOf } from './support/routes.ts';

/** Listings, pins, communities and people are there to be found. */
const OPEN_TO_ALL = [
  'GET /avatars/{avatarId} params.avatarId',
  'GET /providers/{providerId} params.providerId',
  'GET /providers/{providerId}/fuel-prices params.providerId',
  'GET /providers/{providerId}/slots params.providerId',
  'POST /providers/{providerId}/claims params.providerId',
  'GET /pins/{pinId} params.pinId',
  'GET /events/{pinId} params.pinId',
  'PUT /events/{pinId}/rsvp params.pinId',
  'GET /communities/{communityId} params.communityId',
  'PUT /communities/{communityId}/membership params.communityId',
  'DELETE /communities/{communityId}/membership params.communityId',
  'PUT /direct-chats/{personId} params.personId',
  'PUT /blocks/{personId} params.personId',
  'DELETE /blocks/{personId} params.personId',
];

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const IS_ID = new RegExp(`^(\\w+\\.)?${UUID.source}$`);
const FRESH = 'made on the device';

const server = serverForTests();
let mine, theirs, routes, theirRows;
beforeAll(async () => {
  [mine, theirs] = await Promise.all([sceneWithEverything(server), sceneWithEverything(server)]);
  routes = await routesOf(mine);
  theirRows = await rowsNaming(theirs);
});

/** Where a route takes an id that is not open to all, with the other user's id for each place. */
function foreignIdsFor(route) {
  const marked = fieldsIn(exampleOf(route, theirs, () => FRESH));
  return fieldsIn(exampleOf(route, theirs, (taken) => taken))
    .map((field, index) => ({ ...field, isFresh: marked[index].value === FRESH }))
    .filter(
      ({ path, value }) =>
        typeof value === 'string' && IS_ID.test(value) && !OPEN_TO_ALL.includes(`${route.name} ${path}`),
    );
}

/** The answer, without the ids and counters that differ in any two. */
async function answerWith(route, fields) {
  const request = fields.reduce((sent, { path, value }) => withField(sent, path, value), exampleOf(route, mine));
  const { status, text } = await send(server, mine.user.token, route, request);
  return { status, text: text.replace(UUID, 'id').replace(/"counter":\d+/, '"counter":0') };
}

/** Every row that holds an id of the scene's, without what the job behind chat's pushes changes in its own time. */
async function rowsNaming({ ids, user, friend, neighbour, pest }) {
  const anyId = new RegExp([...Object.values(ids), user.id, friend.id, neighbour.id, pest.id].join('|'));
  const rows = Object.entries(await everyRow(server)).flatMap(([table, all]) =>
    table.startsWith('public.') ? all : [],
  );
  return new Set(
    rows
      .filter((row) => anyId.test(row) && !row.includes('"/chat/'))
      .map((row) => row.replace(/"(pushed_seq|push_queued_at)":[^,]*/, '')),
  );
}

test("another user's id is answered exactly as an unknown one", async () => {
  const leaks = [];
  for (const route of routes) {
    const foreign = foreignIdsFor(route).filter(({ isFresh }) => !isFresh);
    for (const fields of [...foreign.map((field) => [field]), ...(foreign.length > 1 ? [foreign] : [])]) {
      const unknownIds = fields.map(({ path, value }) => ({ path, value: value.replace(UUID, randomUUID()) }));
      const [real, unknown] = [await answerWith(route, fields), await answerWith(route, unknownIds)];
      // A request that goes through can use something up, so it is the repeat that must match.
      const again = real.status < 300 ? await answerWith(route, fields) : real;
      if (real.status !== unknown.status || !isDeepStrictEqual(again, unknown)) {
        leaks.push({ route: route.name, fields, real, unknown });
      }
    }
  }
  expect(leaks).toEqual([]);
});

test("nothing can be created under another user's id", async () => {
  const accepted = [];
  for (const route of routes) {
    // Each garage has batch ids of its own.
    for (const field of foreignIdsFor(route).filter(({ isFresh, path }) => isFresh && path !== 'body.batchId')) {
      const { status, text } = await answerWith(route, [field]);
      const [, change] = /^body\.changes\.(\d+)/.exec(field.path) ?? [];
      const refusal = change
        ? JSON.stringify({ table: exampleOf(route, mine).body.changes[change].table, id: 'id', reason: 'gone' })
        : '"code":"not_found"';
      if (!text.includes(refusal)) accepted.push({ route: route.name, field: field.path, status, text });
    }
  }
  expect(accepted).toEqual([]);
});

test("none of that changed or removed a row of the other user's", async () => {
  expect(theirRows.size).toBeGreaterThan(100);
  expect([...theirRows.difference(await rowsNaming(theirs))]).toEqual([]);
});

test('what is listed as open to all still exists', () => {
  const fields = routes.flatMap((route) => route.fields.map((field) => `${route.name} ${field}`));
  expect(fields).toEqual(expect.arrayContaining(OPEN_TO_ALL));
});
