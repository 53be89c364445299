import { getProfile } from '@garage/core/account/contracts';
import { outcomeOf, race, serverForTests } from '../../../test/support/jestServer.ts';

const healthFrom = (server, forwardedFor) =>
  fetch(`${server.url}/api/health`, { headers: { 'x-forwarded-for': forwardedFor } });

describe('behind a trusted proxy', () => {
  const server = serverForTests({
    settings: {
      requestsPerMinute: 3,
      trustedProxies: ['127.0.0.1'],
      publicUrl: 'https://garage.example.com',
      mapStyleUrl: 'https://maps.example.com/style.json?key=abc',
      mapTileUrls: ['https://tiles.example.com'],
    },
  });

  test("the website may talk to its own server and the map's, and only by HTTPS", async () => {
    const { headers } = await healthFrom(server, '192.0.2.1');

    expect(headers.get('content-security-policy').split(';')).toContain(
      "connect-src 'self' blob: wss://garage.example.com https://maps.example.com https://tiles.example.com",
    );
    expect(headers.get('strict-transport-security')).toMatch(/^max-age=\d+$/);
  });

  test('a session past its limit is refused, and its neighbour is not', async () => {
    const [busy, neighbour] = [await server.signUp(), await server.signUp()];

    expect(await race(40, () => busy.call(getProfile))).toEqual({ ok: 2, rate_limited: 38 });
    expect(await outcomeOf(neighbour.call(getProfile))).toBe('ok');
  });

  test('a client is the address that the proxy saw, whatever it claims, and an IPv6 network is one client', async () => {
    for (let index = 1; index <= 30; index++) await healthFrom(server, `192.0.2.${index}, 2001:db8::${index}`);
    const refusal = await healthFrom(server, '2001:db8::ffff');

    expect(await refusal.json()).toMatchObject({ code: 'rate_limited' });
    expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await healthFrom(server, '192.0.2.1')).status).toBe(200);
  });
});

describe('with no trusted proxy', () => {
  const server = serverForTests({ settings: { requestsPerMinute: 1 } });

  test('a forwarded address is not believed', async () => {
    for (let index = 1; index <= 10; index++) await healthFrom(server, `192.0.2.${index}`);
    expect((await healthFrom(server, '192.0.2.200')).status).toBe(429);
  });
});
