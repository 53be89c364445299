import Fastify from 'fastify';
import { expoNotifier } from './expoNotifier.ts';

const dead = { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } };
const requests = [];
const expo = Fastify();
let notifier;

expo.post('/send', ({ body, headers }, reply) => {
  requests.push({ messages: body, authorization: headers.authorization });
  if (requests.length === 1) return reply.code(429).send({ errors: [{ code: 'TOO_MANY_REQUESTS' }] });
  return { data: body.map(({ to }) => (to === 'token-120' ? dead : { status: 'ok', id: `receipt-${to}` })) };
});
expo.post('/getReceipts', () => ({
  data: {
    a: { status: 'ok' },
    b: dead,
    c: { status: 'error', message: 'Too big', details: { error: 'MessageTooBig' } },
  },
}));

beforeAll(async () => {
  notifier = expoNotifier(await expo.listen({ host: '127.0.0.1', port: 0 }), 'secret');
});
afterAll(() => expo.close());

test('pushes go a hundred at a time, are retried when throttled, and report dead tokens', async () => {
  const pushes = Array.from({ length: 150 }, (_, index) => ({
    token: `token-${index}`,
    title: 'Hi',
    body: '',
    route: '/help',
    ttlSeconds: 3600,
  }));
  const { deadTokens, receipts } = await notifier.send(pushes);

  expect(requests.map(({ messages }) => messages.length)).toEqual([100, 100, 50]);
  expect(requests[0].authorization).toBe('Bearer secret');
  expect(requests[0].messages[0]).toMatchObject({ to: 'token-0', ttl: 3600, data: { route: '/help' } });
  expect(deadTokens).toEqual(['token-120']);
  expect(receipts).toHaveLength(149);
});

test('receipts reveal dead tokens and other failures', async () => {
  const receipts = ['a', 'b', 'c', 'not-ready'].map((id) => ({ id, token: `token-${id}` }));
  expect(await notifier.checkReceipts(receipts)).toEqual({ deadTokens: ['token-b'], failures: ['MessageTooBig'] });
});
