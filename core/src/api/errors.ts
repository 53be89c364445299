/** A refusal that the API answers as `{code, message, ...details}`. The app translates `code`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: Record<string, unknown>;

  constructor(status: number, code: string, message: string, details: Record<string, unknown> = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

type ErrorFactory = (details?: Record<string, unknown>) => ApiError;

/** Declares a feature's refusals as `code: [status, message]`. */
export function defineErrors<Code extends string>(
  table: Record<Code, [status: number, message: string]>,
): Record<Code, ErrorFactory> {
  const factories = Object.entries<[number, string]>(table).map(([code, [status, message]]): [string, ErrorFactory] => [
    code,
    (details) => new ApiError(status, code, message, details),
  ]);
  return Object.fromEntries(factories) as Record<Code, ErrorFactory>;
}

export const errors = defineErrors({
  invalid: [400, 'The request is not valid.'],
  unauthorized: [401, 'Sign in to continue.'],
  // Also the answer for whatever belongs to someone else.
  not_found: [404, 'Not found.'],
  too_large: [413, 'The request is too large.'],
  rate_limited: [429, 'Too many requests. Try again later.'],
  server_error: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The service is unavailable. Try again shortly.'],
});

export const hasCode = (error: unknown, ...codes: string[]): boolean =>
  error instanceof ApiError && codes.includes(error.code);
