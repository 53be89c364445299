import { jest } from '@jest/globals';
import sharp from 'sharp';
import { createApiClient } from '@garage/core/api/client';
import { MINUTE_MS } from '@garage/core/measures/time';
import { getPlan } from '@garage/core/plans/contracts';
import { asker, MID_MONTH } from '../../../test/support/assistant.ts';
import { photo, sidewaysPhoto } from '../../../test/support/files.ts';
import { outcomeOf, serverForTests } from '../../../test/support/jestServer.ts';
import { completion, startModelServer } from '../../../test/support/modelServer.ts';
import { startServerProcess } from '../../../test/support/serverProcess.ts';
import { openAiAnalyzer } from './openAiAnalyzer.ts';

const model = await startModelServer();
const server = serverForTests({
  ports: { analyzer: openAiAnalyzer({ baseUrl: model.baseUrl, model: 'test-model', apiKey: 'secret' }) },
});

const ANSWER = {
  causes: [
    { title: 'Dust', likelihood: 0.2, urgency: 'low' },
    { title: 'Worn pads', likelihood: 0.7, urgency: 'medium' },
  ],
  suggestions: [{ kind: 'part', name: 'Pads' }],
};
const answering = (answer) => () => completion({ content: JSON.stringify(answer) });
const silence = () => new Promise(() => undefined);
const throttling = (reply) =>
  reply
    .code(429)
    .header('retry-after-ms', '1')
    .send({ error: { message: 'Slow down' } });

beforeEach(() => {
  server.clock.set(MID_MONTH);
  Object.assign(model, { requests: [], respond: answering(ANSWER) });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => model.stop());

test('the model learns the car, its reading and recent service, and nothing about its owner', async () => {
  const owner = await asker(server, {
    vehicle: { plate: 'AB-123-CD', vin: 'JTDKN3DU5F0123456', chassisNumber: 'NHP10-2345678' },
    records: { serviceRecords: [{ odometerKm: 91_000, workshop: 'Vake Motors', notes: 'Call me at home' }] },
  });
  const check = await owner.ask({ language: 'ka' });

  const [{ body, headers }] = model.requests;
  expect(headers.authorization).toBe('Bearer secret');
  expect(body).toMatchObject({ model: 'test-model', response_format: { type: 'json_schema' } });
  expect(body.messages[0].content).toContain('Georgian');
  expect(JSON.parse(body.messages[1].content).vehicle).toEqual({
    make: 'Toyota',
    model: 'Camry',
    year: 2015,
    fuelType: 'petrol',
    odometerKm: 91_000,
    recentService: [{ date: '2026-01-15', odometerKm: 91_000, title: 'Oil change' }],
  });
  for (const secret of [owner.id, owner.username, owner.vehicleId]) expect(JSON.stringify(body)).not.toContain(secret);
  expect(check).toMatchObject({ isCanned: false, causes: [{ title: 'Worn pads' }, { title: 'Dust' }] });
});

test('photos reach the model upright, scaled down and without their place', async () => {
  const damage = [{ area: 'Door', severity: 'minor', repair: 'Polish' }];
  model.respond = answering({ ...ANSWER, damage });
  const owner = await asker(server);
  const photoIds = [await owner.upload(await sidewaysPhoto()), await owner.upload(await photo(3136, 1000))];
  expect(await owner.ask({ mode: 'damage', description: '', photoIds })).toMatchObject({ damage, complaints: null });

  const [, ...images] = model.requests[0].body.messages[1].content;
  const sent = images.map(({ image_url: { url } }) =>
    Buffer.from(url.replace('data:image/jpeg;base64,', ''), 'base64'),
  );
  const seen = await Promise.all(sent.map((bytes) => sharp(bytes).metadata()));
  expect(seen.map(({ width, height, exif }) => [width, height, exif])).toEqual([
    [400, 600, undefined],
    [1568, 500, undefined],
  ]);
});

test('a throttled call is tried again, and counts once', async () => {
  model.respond = (reply) => (model.requests.length === 1 ? throttling(reply) : answering(ANSWER)());
  const owner = await asker(server);
  await owner.ask();
  expect([model.requests.length, await owner.used()]).toEqual([2, 1]);
});

test.each([
  ['a refusal', () => completion({ content: null, refusal: 'I cannot help with that.' })],
  ['lasting throttling', throttling],
  ['a wrong key', (reply) => reply.code(401).send({ error: { message: 'Bad key' } })],
  ['bad JSON', () => completion({ content: '{"causes": [' })],
  ['another shape', answering({ ...ANSWER, causes: [{ title: 'Pads', likelihood: 70, urgency: 'now' }] })],
  ['an answer without a cause', answering({ causes: [], suggestions: [] })],
])('%s is not counted, and leaves the last check usable', async (_name, respond) => {
  model.respond = respond;
  const owner = await asker(server, { used: 9 });
  expect(await outcomeOf(owner.ask())).toBe('analysis_failed');
  expect(await owner.used()).toBe(9);

  model.respond = answering(ANSWER);
  expect(await outcomeOf(owner.ask())).toBe('ok');
});

test('silence ends after 30 seconds, and is not counted', async () => {
  const owner = await asker(server);
  const deadline = new AbortController();
  const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
  model.respond = () => {
    deadline.abort(new DOMException('The time is up.', 'TimeoutError'));
    return silence();
  };

  expect(await outcomeOf(owner.ask())).toBe('analysis_failed');
  expect(timeout).toHaveBeenCalledWith(30_000);
  expect(await owner.used()).toBe(0);
});

test('a production server that is killed mid-call costs the user nothing', async () => {
  const production = await startServerProcess(server, { AI_BASE_URL: model.baseUrl, AI_MODEL: 'test-model' });
  try {
    server.clock.set(new Date());
    const owner = await asker(server, { used: 9 });
    const client = createApiClient({ baseUrl: production.url, token: owner.token, fetch });
    expect(await client.call(getPlan)).toMatchObject({ offer: null });

    model.respond = () => production.stop().then(answering(ANSWER));
    expect(await outcomeOf(owner.ask({}, client))).toBe('offline');

    model.respond = answering(ANSWER);
    server.clock.advance(MINUTE_MS);
    expect(await outcomeOf(owner.ask())).toBe('ok');
  } finally {
    await production.stop();
  }
});
