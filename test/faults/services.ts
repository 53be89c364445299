import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import Fastify from 'fastify';
import { SMTPServer } from 'smtp-server';

/** Keeps the sign-in code that each address was last sent. */
export async function startMailServer() {
  const codes = new Map<string, string | undefined>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) =>
      void text(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) codes.set(address, /^Subject: (\d{6})/m.exec(mail)?.[1]);
        done();
      }, done),
  });
  smtp.on('error', () => undefined);
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    codes,
    [Symbol.dispose]: () => void server.close(),
  };
}

/** Answers as Expo's push service does, and keeps the text of each push. */
export async function startPushService() {
  const pushed = new Set<string>();
  const expo = Fastify({ forceCloseConnections: true });
  expo.post<{ Body: { body: string }[] }>('/push/send', ({ body: pushes }) => {
    for (const { body } of pushes) pushed.add(body);
    return { data: pushes.map(() => ({ status: 'ok', id: crypto.randomUUID() })) };
  });
  const origin = await expo.listen({ host: '127.0.0.1', port: 0 });
  return { url: `${origin}/push`, pushed, [Symbol.asyncDispose]: () => expo.close() };
}
