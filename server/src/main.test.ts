import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { requestCode, verifyCode } from '@garage/core/account/contracts';
import { createApiClient } from '@garage/core/api/client';
import { serverForTests } from '../../test/support/jestServer.ts';
import { startServerProcess } from '../../test/support/serverProcess.ts';

const server = serverForTests();

test('production mails the sign-in code by SMTP', async () => {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => text(stream).then((mail) => done(null, String(mails.push(mail)))),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const production = await startServerProcess(server, { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
  try {
    const { call } = createApiClient({ baseUrl: production.url, token: null, fetch });
    await call(requestCode, { body: { email: 'driver@example.com' } });
    const [, code] = /^Subject: (\d{6})/m.exec(mails[0]);

    expect(await call(verifyCode, { body: { email: 'driver@example.com', code } })).toMatchObject({ isNew: true });
  } finally {
    await production.stop();
    smtp.close();
  }
});
