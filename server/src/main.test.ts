import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { requestCode, verifyCode } from '@garage/core/account/contracts';
import { createApiClient } from '@garage/core/api/client';
import { createDatabaseIfMissing, databaseNameIn, onServerOf, withDatabaseName } from '../../dev/databases.ts';
import { until } from '../../test/support/chatSocket.ts';
import { serverForTests } from '../../test/support/jestServer.ts';
import { startServerProcess } from '../../test/support/serverProcess.ts';

const server = serverForTests();
const mails = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onData: (stream, _session, done) => text(stream).then((mail) => done(null, String(mails.push(mail)))),
});

describe('two production processes that start together on an empty database', () => {
  let DATABASE_URL, first, second;

  beforeAll(async () => {
    const { databaseUrl } = server.context.settings;
    DATABASE_URL = withDatabaseName(databaseUrl, `${databaseNameIn(databaseUrl)}_empty`);
    await createDatabaseIfMissing(DATABASE_URL);
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const env = { DATABASE_URL, SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, LOG_LEVEL: 'debug' };
    [first, second] = await Promise.all([startServerProcess(server, env), startServerProcess(server, env)]);
  });

  afterAll(async () => {
    await Promise.all([first.stop(), second.stop()]);
    smtp.close();
    await onServerOf(DATABASE_URL, (client) =>
      client.query(`drop database ${databaseNameIn(DATABASE_URL)} with (force)`),
    );
  });

  async function signIn(email) {
    const callOn = ({ url }) => createApiClient({ baseUrl: url, token: null, fetch }).call;
    await callOn(first)(requestCode, { body: { email } });
    const [, code] = /^Subject: (\d{6})/m.exec(mails.at(-1));
    return { code, ...(await callOn(second)(verifyCode, { body: { email, code } })) };
  }

  test('share a sign-in, whose code goes by SMTP', async () => {
    expect(await signIn('driver@example.com')).toMatchObject({ isNew: true });
  });

  test('have no dev console and no sample account', async () => {
    for (const path of ['/dev', '/dev/mail', '/dev/pushes']) expect((await fetch(first.url + path)).status).toBe(404);
    expect(await signIn('demo@example.com')).toMatchObject({ isNew: true });
  });

  test('log no address, code, token or position', async () => {
    const { code, token } = await signIn('private@example.com');
    const headers = { authorization: `Bearer ${token}` };
    for (const path of ['nowhere', 'profile']) await fetch(`${second.url}/api/${path}?lat=41.7151`, { headers });
    await until(() => second.log().includes('/api/profile'));

    expect(first.log() + second.log()).not.toMatch(new RegExp(`private@|(?<!"pid":)\\b${code}\\b|${token}|41\\.7151`));
  });

  test('answer the request under way before they stop', async () => {
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const slow = request(`${first.url}/api/auth/code`, { method: 'POST', headers });
    await once(slow, 'continue');
    const stopped = first.stop('SIGTERM');
    await until(() => first.log().includes('Stopping'));

    const [answer] = await once(slow.end(JSON.stringify({ email: 'late@example.com' })), 'response');
    await stopped;
    expect([answer.statusCode, first.child.exitCode]).toEqual([204, 0]);
  });
});
