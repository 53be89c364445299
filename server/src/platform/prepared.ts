import { hash } from 'node:crypto';
import type pg from 'pg';
import { openDatabase, type Database } from './database.ts';

/**
 * The same database, for the few busy queries that take longer to plan than to run. Every connection keeps each
 * distinct text for good, so pass lists as one array and never with `in`.
 */
export function withPreparedStatements(pool: pg.Pool): Database {
  async function connect(): Promise<object> {
    const client = await pool.connect();
    return {
      query: (text: string, values: unknown[]) => client.query({ name: hash('sha1', text), text, values }),
      release: () => client.release(),
    };
  }
  return openDatabase({ connect } as pg.Pool);
}
