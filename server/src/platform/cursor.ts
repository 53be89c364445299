import { sql, type Expression } from 'kysely';
import type { Transaction } from './database.ts';

const ROWS_AT_ONCE = 500;

/** A query's rows in parts, so that no number of them fills the memory. A transaction reads one such query at a time. */
export async function* inParts<Row>(trx: Transaction, query: Expression<Row>): AsyncGenerator<Row[]> {
  await sql`declare parts no scroll cursor for ${query}`.execute(trx);
  let rows: Row[];
  do {
    ({ rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from parts`.execute(trx));
    yield rows;
  } while (rows.length === ROWS_AT_ONCE);
  await sql`close parts`.execute(trx);
}
