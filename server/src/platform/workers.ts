import { Piscina } from 'piscina';
import { errors } from '@garage/core/api/errors';

const MOST_WAITING = 50;

// One thread bounds the memory that such work can take, and gives it back when idle.
const pool = new Piscina({ minThreads: 0, maxThreads: 1, idleTimeout: 10_000 });

/**
 * Calls a module's default export on another thread, so that long computing does not hold up other
 * requests. Input and result are copied, so neither can hold functions or class instances.
 */
export function inWorker<Work extends (input: never) => unknown>(
  module: URL,
  input: Parameters<Work>[0],
): Promise<Awaited<ReturnType<Work>>> {
  if (pool.queueSize >= MOST_WAITING) return Promise.reject(errors.unavailable());
  return pool.run(input, { filename: module.href }) as Promise<Awaited<ReturnType<Work>>>;
}
