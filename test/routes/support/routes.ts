import type { Scene } from '../../support/scene.ts';
import type { TestServer } from '../../support/server.ts';
import { examplesFor } from './examples.ts';

/** Every route of the OpenAPI document, named as in `GET /pins/{pinId}`, in the order of the examples. */
export async function routesOf(scene: Scene) {
  const { paths } = await (await fetch(`${scene.server.url}/api/openapi.json`)).json();
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security, parameters = [], requestBody }]) => ({
      name: `${method.toUpperCase()} ${path.replace('/api', '')}`,
      method: method.toUpperCase(),
      path,
      isDeclaredPublic: !security?.length,
      fields: [
        ...parameters.map((parameter) => `${parameter.in === 'path' ? 'params' : 'query'}.${parameter.name}`),
        ...Object.keys(requestBody?.content['application/json'].schema.properties ?? {}).map((name) => `body.${name}`),
      ],
    })),
  );
  const order = Object.keys(examplesFor(scene));
  return routes
    .filter(({ path }) => path.startsWith('/api/'))
    .sort((a, b) => order.indexOf(a.name) - order.indexOf(b.name));
}

export function exampleOf({ name, path }, scene: Scene, fresh?: (taken: string) => string) {
  const example = examplesFor(scene, fresh)[name] ?? {};
  const params = Object.fromEntries([...path.matchAll(/{(\w+)}/g)].map(([, param]) => [param, scene.ids[param]]));
  return { ...example, params: { ...params, ...example.params } };
}

/** Each route gets a session of its own and a full allowance, whatever was sent before. */
export async function startAfresh({ server, user }: Scene) {
  await liftCaps(server);
  return (await server.signUp(user.username)).token;
}

export const liftCaps = ({ db }: TestServer) => db.deleteFrom('rateLimits').execute();
