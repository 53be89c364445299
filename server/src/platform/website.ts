import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { errors } from '@garage/core/api/errors';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}\./;

/** Serves the exported website, where every screen's address is the same page. Anything else is `not_found`. */
export async function serveWebsite(fastify: FastifyInstance, root: string | null): Promise<void> {
  if (root) {
    await fastify.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header('cache-control', HAS_CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  fastify.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/^\/(api|_expo|assets|dev)(\/|\?|$)/.test(request.url);
    if (!root || !isScreen) throw errors.not_found();
    return reply.sendFile('index.html');
  });
}
