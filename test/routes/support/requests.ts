import { once } from 'node:events';
import { request as openRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import type { TestServer } from '../../support/server.ts';

/** A value that JavaScript cannot write for us: its text in JSON, and in an address. */
export class Raw {
  json: string;
  inUrl: string;

  constructor(json: string, inUrl = encodeURIComponent(json)) {
    this.json = json;
    this.inUrl = inUrl;
  }
}

function asJson(value) {
  let raw;
  const json = JSON.stringify(value, (_, each) => (each instanceof Raw ? ((raw = each), '<raw>') : each));
  return json?.replace('"<raw>"', () => raw.json);
}

const inUrl = (value) =>
  value instanceof Raw ? value.inUrl : encodeURIComponent(typeof value === 'string' ? value : (asJson(value) ?? ''));

async function contentOf({ body, bytes, file, options, contentType }) {
  if (file !== undefined) {
    const form = new FormData();
    form.append('file', new Blob([Buffer.from(file)]), 'log.csv');
    form.append('options', asJson(options) ?? '');
    const encoded = new Response(form);
    return { content: Buffer.from(await encoded.arrayBuffer()), type: encoded.headers.get('content-type') };
  }
  if (bytes !== undefined) return { content: bytes, type: contentType ?? 'application/octet-stream' };
  return body === undefined ? {} : { content: asJson(body), type: 'application/json' };
}

/** Unlike the app's client, this sends whatever it is given. Thousands of calls to `fetch` would be slow. */
export async function send({ url }: TestServer, token: string | null, { method, path }, request) {
  const query = Object.entries(request.query ?? {}).map(([name, value]) => `${name}=${inUrl(value)}`);
  const address = `${path.replace(/{(\w+)}/g, (_, name) => inUrl(request.params[name]))}?${query.join('&')}`;
  const { content, type } = await contentOf(request);
  const headers = { ...(token && { authorization: `Bearer ${token}` }), ...(type && { 'content-type': type }) };
  const outgoing = openRequest(url + address, { method, headers });
  if (content !== undefined) outgoing.setHeader('content-length', Buffer.byteLength(content));
  const [response] = await once(outgoing.end(content), 'response');
  return { status: response.statusCode, text: await text(response) };
}

/** Every value in a request, lists and objects too, with its path, such as `body.changes.0.id`. */
export function fieldsIn({ params, query, body, options }) {
  const within = (parent, path) =>
    Object.entries(typeof parent === 'object' ? (parent ?? {}) : {}).flatMap(([key, value]) => [
      { path: `${path}.${key}`, value },
      ...within(value, `${path}.${key}`),
    ]);
  return Object.entries({ params, query, body, options }).flatMap(([part, value]) => within(value, part));
}

/** A copy with another value at the path. */
export function withField(parent, path: string, value) {
  const [key, ...rest] = path.split('.');
  const child = rest.length > 0 ? withField(parent[key], rest.join('.'), value) : value;
  return Array.isArray(parent) ? parent.with(Number(key), child) : { ...parent, [key]: child };
}
