import { startServer, type TestServer } from './server.ts';

/** One server for a jest file or `describe` block. Its properties are there once the tests begin. */
export function serverForTests(overrides?: Parameters<typeof startServer>[0]) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(overrides)));
  afterAll(() => server.stop());
  return server;
}

/** `ok`, or the code that the call was refused with. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );

/** Makes the calls at once and counts their outcomes, as in `{ ok: 1, slot_taken: 19 }`. */
export async function race(count: number, call: (index: number) => Promise<unknown>) {
  const tally: Record<string, number> = {};
  for (const outcome of await Promise.all(Array.from({ length: count }, (_, index) => outcomeOf(call(index))))) {
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}
