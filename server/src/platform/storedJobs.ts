import { sql } from 'kysely';
import type { Database } from './database.ts';

/** Deletes the jobs, waiting or done, whose data contains one of these values. */
export async function forgetJobsHolding(db: Database, values: object[]): Promise<void> {
  const payloads = values.map((data) => JSON.stringify({ data }));
  await sql`delete from pgboss.job where data @> any(${payloads}::jsonb[])`.execute(db);
}
