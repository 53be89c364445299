import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApiError, errors } from '@garage/core/api/errors';
import { isOutage } from './outages.ts';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation
      .slice(0, 10)
      .map((issue) => ({ field: issue.instancePath.slice(1), message: issue.message }));
    return new ApiError(400, 'invalid', issues.map((issue) => `${issue.field}: ${issue.message}`).join('; '), {
      issues,
    });
  }
  if (statusCode === 413) return errors.too_large();
  if (statusCode === 429) return errors.rate_limited();
  if (statusCode < 500) return new ApiError(statusCode, 'invalid', message);
  return isOutage(error) ? errors.unavailable() : errors.server_error();
}

/** Answers every failure as `{code, message, …}`. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message, details } = toApiError(error);
  if (code === 'server_error' || code === 'unavailable') {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  if (typeof details.retryAfterSeconds === 'number') reply.header('retry-after', details.retryAfterSeconds);
  return reply
    .code(status)
    .type('application/json')
    .send({ ...details, code, message });
}
