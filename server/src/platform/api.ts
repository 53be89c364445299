import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Endpoint, Output, ParsedInput } from '@garage/core/api/endpoint';

export interface Session {
  userId: string;
  sessionId: string;
}

/** Throws `unauthorized` unless the token names a live session. */
export type Authenticate = (token: string) => Promise<Session>;

type Call<E extends Endpoint> = ParsedInput<E> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (E extends { public: true } ? unknown : Session);

type Handler<E extends Endpoint> = (call: Call<E>) => Promise<E extends { response: unknown } ? Output<E> : unknown>;

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

export interface Api {
  /** Serves a contract. Unless it is public, the session is checked before the body is read. */
  handle<E extends Endpoint>(contract: E, handler: Handler<E>, options?: { bodyLimit?: number }): void;
  authenticate: Authenticate;
  /** For what is not a request and an answer, such as sockets. */
  fastify: FastifyInstance;
}

export function createApi(fastify: FastifyInstance, authenticate: Authenticate): Api {
  fastify.decorateRequest('session', null);
  const requireSession = async (request: FastifyRequest): Promise<void> => {
    request.session = await authenticate(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
  };

  return {
    fastify,
    authenticate,
    handle(contract, handler, options) {
      const { method, path, summary, params, query, body, response } = contract;
      fastify.route({
        ...options,
        method,
        url: `/api${path}`,
        schema: {
          summary,
          security: contract.public ? [] : [{ session: [] }],
          ...(params && { params }),
          ...(query && { querystring: query }),
          ...(body && { body }),
          ...(response && { response: { 200: response } }),
        },
        onRequest: contract.public ? [] : [requireSession],
        async handler(request, reply) {
          reply.header('cache-control', 'no-store');
          const input = { params: request.params, query: request.query, body: request.body };
          const result = await handler({ ...input, ...request.session, request, reply } as never);
          if (reply.sent) return reply;
          return response ? reply.send(result) : reply.code(204).send();
        },
      });
    },
  };
}
