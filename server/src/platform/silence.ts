import type { Socket } from 'node:net';
import pg from 'pg';

const QUIET_MS = 2000;
const ASKING_MS = 5000;

export const SILENT_DATABASE = 'The database has gone silent';

// PostgreSQL would otherwise keep the locks of a client that vanished for two hours.
const INTRODUCTION = `
  select pg_backend_pid() as pid,
    set_config('tcp_keepalives_idle', '10', false),
    set_config('tcp_keepalives_interval', '5', false),
    set_config('tcp_keepalives_count', '3', false)`;

/**
 * Ends a connection whose answer will never come. A plain timeout cannot tell that from a long import, so whenever an
 * answer is late, another connection asks whether the database is still working on it.
 */
export async function watchForSilence(client: pg.Client, connectionString: string): Promise<void> {
  const socket = client.connection.stream as Socket;
  let answeredBytes = socket.bytesWritten;
  let pid: number | null = null;

  async function check(): Promise<void> {
    if (socket.bytesWritten === answeredBytes) return;
    const { bytesRead } = socket;
    if ((await mayBeWorking(connectionString, pid)) || socket.bytesRead > bytesRead) socket.setTimeout(QUIET_MS);
    else socket.destroy(new Error(SILENT_DATABASE));
  }

  client.on('drain', () => (answeredBytes = socket.bytesWritten));
  socket.setTimeout(QUIET_MS).on('timeout', () => void check());
  pid = (await client.query<{ pid: number }>(INTRODUCTION)).rows[0]?.pid ?? null;
}

async function mayBeWorking(connectionString: string, pid: number | null): Promise<boolean> {
  const asker = new pg.Client({ connectionString, connectionTimeoutMillis: ASKING_MS, query_timeout: ASKING_MS });
  asker.on('error', () => undefined);
  try {
    await asker.connect();
    const { rowCount } = await asker.query(
      "select from pg_stat_activity where pid = $1 and state not like 'idle%' and wait_event is distinct from 'ClientWrite'",
      [pid],
    );
    return rowCount === 1;
  } catch (error) {
    // A refusal, such as for too many connections, is a sign of life.
    return error instanceof pg.DatabaseError;
  } finally {
    void asker.end();
  }
}
