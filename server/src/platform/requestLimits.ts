import { hash } from 'node:crypto';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { errors } from '@garage/core/api/errors';
import { MINUTE_MS } from '@garage/core/measures/time';

// Many phones share one address behind a mobile operator.
const SESSIONS_PER_CLIENT = 10;

/** The network address that a request counts against. One IPv6 subscriber holds a whole /64. */
export const clientOf = ({ ip }: FastifyRequest): string => normalizeIP(ip);

/** Refuses a flood before it reaches the database, so each process counts in its own memory. See `caps.ts` for exact limits. */
export async function limitRequests(fastify: FastifyInstance, perMinute: number): Promise<void> {
  await fastify.register(rateLimit, { global: false, timeWindow: MINUTE_MS });
  const ofClient = fastify.createRateLimit({ max: perMinute * SESSIONS_PER_CLIENT, keyGenerator: clientOf });
  const ofSession = fastify.createRateLimit({
    max: perMinute,
    keyGenerator: ({ headers }) => hash('sha256', headers.authorization ?? ''),
  });

  fastify.addHook('onRequest', async (request) => {
    if (!request.routeOptions.url?.startsWith('/api/')) return;
    // The session first, so that one runaway phone does not use up what its neighbours share.
    for (const count of request.headers.authorization ? [ofSession, ofClient] : [ofClient]) {
      const use = await count(request);
      if (!use.isAllowed && use.isExceeded) throw errors.rate_limited({ retryAfterSeconds: use.ttlInSeconds });
    }
  });
}
