import pg from 'pg';
import type { Logger } from './log.ts';

const RECONNECT_MS = 500;
const PROBE_MS = 15_000;

/**
 * Tells every server process. Call it after the commit: a notifying transaction holds a lock on all others that
 * notify until it ends, which is also why this one does not wait for the disk. A payload ends at 7,999 bytes.
 */
export async function publish(pool: pg.Pool, channel: string, payload: string): Promise<void> {
  await pool.query({
    name: 'publish',
    text: "select set_config('synchronous_commit', 'off', true), pg_notify($1, $2)",
    values: [channel, payload],
  });
}

interface Subscription {
  databaseUrl: string;
  channel: string;
  log: Logger;
  onPayload: (payload: string) => void;
  /** PostgreSQL does not replay what was published while the connection was down. */
  onResumed: () => void;
}

/** Listens on a connection of its own, and makes a new one whenever that is lost. The result stops it. */
export async function subscribe({
  databaseUrl,
  channel,
  log,
  onPayload,
  onResumed,
}: Subscription): Promise<() => Promise<void>> {
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function listen(): Promise<void> {
    const mine = new pg.Client({
      connectionString: databaseUrl,
      application_name: `listen ${channel}`,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    client = mine;
    let isLost = false;
    function replace(error: Error): void {
      if (isLost || isStopped) return;
      isLost = true;
      log.warn({ channel, reason: error.message }, 'A listening connection was lost');
      void mine.end();
      clearInterval(timer);
      timer = setTimeout(() => void listen(), RECONNECT_MS);
    }
    mine.on('error', replace).on('notification', ({ payload = '' }) => onPayload(payload));

    try {
      await mine.connect();
      await mine.query(`listen ${mine.escapeIdentifier(channel)}`);
    } catch (error) {
      return replace(error as Error);
    }
    // A connection that only listens would never notice that its network has gone silent.
    timer = setInterval(() => void mine.query('select').catch(replace), PROBE_MS).unref();
    onResumed();
  }

  await listen();
  return async () => {
    isStopped = true;
    clearInterval(timer);
    await client.end();
  };
}
