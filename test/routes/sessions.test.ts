import { signOut } from '@garage/core/account/contracts';
import { serverForTests } from '../support/jestServer.ts';
import { sceneWithEverything } from '../support/scene.ts';
import { fieldsIn, send } from './support/requests.ts';
import { exampleOf, routesOf, startAfresh } from './support/routes.ts';

const PUBLIC = [
  'GET /dossiers/{token}',
  'GET /dossiers/{token}/photo',
  'GET /health',
  'GET /map/rescuers',
  'GET /map/style',
  'POST /auth/code',
  'POST /auth/verify',
];

const server = serverForTests();
let scene, routes;
beforeAll(async () => {
  scene = await sceneWithEverything(server);
  routes = await routesOf(scene);
});

test('the API document calls only the listed routes public', () => {
  expect(routes.flatMap(({ name, isDeclaredPublic }) => (isDeclaredPublic ? name : [])).sort()).toEqual(PUBLIC);
});

test.each([
  ['no token', async () => null],
  ['a token without its signature', async () => scene.user.token.replace(/[^.]+$/, '')],
  [
    'the token of an ended session',
    async () => {
      const { call, token } = await server.signUp(scene.user.username);
      await call(signOut);
      return token;
    },
  ],
])('with %s, only the public routes answer', async (_, tokenOf) => {
  const token = await tokenOf();
  const answering = [];
  for (const route of routes) {
    const { status, text } = await send(server, token, route, { ...exampleOf(route, scene), body: undefined });
    if (status !== 401 || JSON.parse(text).code !== 'unauthorized') answering.push(route.name);
  }
  expect(answering.sort()).toEqual(PUBLIC);
});

// The other tests spoil these examples, which proves something only if they are whole and sound.
test('every route has an example in support/examples.ts that fills all its fields and succeeds', async () => {
  const faults = [];
  for (const route of routes) {
    const example = exampleOf(route, scene);
    const unfilled = route.fields.filter(
      (field) => !fieldsIn(example).some(({ path, value }) => path === field && value !== undefined),
    );
    const { status, text } = await send(server, await startAfresh(scene), route, example);
    if (unfilled.length > 0 || status >= 300) faults.push({ route: route.name, unfilled, status, text });
  }
  expect(faults).toEqual([]);
});
