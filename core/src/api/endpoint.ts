import type { z } from 'zod';

/** One contract gives the route's validation, the app's typed call and the OpenAPI entry. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Answers without a session. */
  public?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Absent when the answer is empty or is not JSON. */
  response?: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type Input<E extends Endpoint> = { -readonly [P in keyof E as Extract<P, Part>]: z.input<NonNullable<E[P]>> };

/** What a handler receives, after validation. */
export type ParsedInput<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type Output<E extends Endpoint> = E extends { response: infer R } ? z.output<R> : undefined;

export const endpoint = <const E extends Endpoint>(contract: E): E => contract;

export interface UntypedInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

/** The address of a call from the server's root, with every value escaped. */
export function urlOf<E extends Endpoint>(contract: E, input: Omit<Input<E>, 'body'>): string {
  const { params = {}, query = {} } = input as UntypedInput;
  const path = contract.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return `/api${path}${search && `?${search}`}`;
}
