import type { FastifyInstance } from 'fastify';

const GRACE_MS = 20_000;

/** On SIGTERM or SIGINT: takes no new requests, finishes those under way, and exits. The same signal again exits at once. */
export function stopOnSignals(http: FastifyInstance): void {
  async function stop(signal: string): Promise<void> {
    http.log.info({ signal }, 'Stopping');
    // A connection that was busy when closing began would otherwise be kept alive after its answer.
    setInterval(() => http.server.closeIdleConnections(), 100);
    setTimeout(() => http.server.closeAllConnections(), GRACE_MS);
    await http.close();
    process.exit();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop(signal));
}
