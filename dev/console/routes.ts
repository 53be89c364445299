import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { errors } from '@garage/core/api/errors';
import type { StandIns } from '../standIns/standIns.ts';
import { consolePage } from './page.ts';
import { SWITCHES } from './switches.ts';

const LOOPBACK = /^(::1|(::ffff:)?127\.[\d.]+)$/;

export async function registerConsole(http: FastifyInstance, standIns: StandIns, websiteUrl: string): Promise<void> {
  await http.register(
    (dev, _options, done) => {
      const hidden = { schema: { hide: true } };
      // The API is open to phones on the network. The codes that sign anyone in are not.
      dev.addHook('onRequest', ({ ip }, _reply, next) => next(LOOPBACK.test(ip) ? undefined : errors.not_found()));

      dev.get('/', hidden, (_, reply) => reply.type('text/html').send(consolePage(standIns, websiteUrl).source));
      dev.get<{ Querystring: { to?: string } }>('/mail', hidden, ({ query: { to } }) =>
        to ? standIns.mailer.to(to) : standIns.mailer.sent,
      );
      dev.get('/pushes', hidden, () => standIns.notifier.sent);
      for (const [name, behaviours] of Object.entries(SWITCHES)) {
        const schema = { hide: true, querystring: z.object({ behaviour: z.enum(behaviours) }) };
        dev.post(`/${name}`, { schema }, ({ query }, reply) => {
          Object.assign(standIns[name as keyof typeof SWITCHES], query);
          return reply.redirect('/dev', 303);
        });
      }
      done();
    },
    { prefix: '/dev' },
  );
}
