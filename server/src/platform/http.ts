import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context.ts';
import { replyWithError } from './errorReplies.ts';
import { limitRequests } from './requestLimits.ts';
import { sendSecurityHeaders } from './securityHeaders.ts';
import { serveWebsite } from './website.ts';

/** Fastify with all that is the same for every feature. */
export async function createHttpServer({ log, settings }: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const fastify = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    // An address that is malformed or too long fails before any route or error handler is chosen.
    frameworkErrors: (error, request, reply) => void replyWithError(error, request, reply),
  });
  fastify.setValidatorCompiler(validatorCompiler);
  fastify.setSerializerCompiler(serializerCompiler);
  fastify.setErrorHandler(replyWithError);
  fastify.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  // The route's pattern, never its address: addresses hold positions and secret links.
  fastify.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'Answered');
    done();
  });

  sendSecurityHeaders(fastify, settings);
  await limitRequests(fastify, settings.requestsPerMinute);
  await fastify.register(multipart);
  await fastify.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
  });
  await fastify.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Vehicle Garage Roadside', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
  });
  fastify.get('/api/openapi.json', { schema: { hide: true } }, () => fastify.swagger());
  await serveWebsite(fastify, settings.websiteDir);
  return fastify;
}
