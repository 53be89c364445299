import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { makeKeyOf, modelKeyOf } from '@garage/core/assistant/carNames';
import { entriesIn } from './readFile.ts';

// Imports take turns, while checks go on reading what was there before.
const BEGIN = `
  begin;
  lock table complaints in exclusive mode;
  create temporary table incoming (
    odi_number bigint, make_key text, model_key text, year integer, component text, summary text
  ) on commit drop`;

const COPY = 'copy incoming from stdin (format csv, force_not_null (make_key, model_key, summary))';

const MAKE_ROOM = `
  analyze incoming;
  delete from complaints where is_sample;
  delete from complaints where odi_number in (select odi_number from incoming)`;

const INSERT = `
  insert into complaints (make_key, year, model_key, odi_number, components, summary, is_sample)
  select make_key, year, model_key, odi_number, array_remove(array_agg(distinct component), null), max(summary), $1
  from incoming
  group by make_key, year, model_key, odi_number`;

async function* rowsIn(path: string): AsyncGenerator<unknown[]> {
  for await (const { odiNumber, make, model, year, components, summary } of entriesIn(path)) {
    const makeKey = makeKeyOf(make);
    for (const component of components)
      yield [odiNumber, makeKey, modelKeyOf(makeKey, model), year, component, summary];
  }
}

/**
 * Adds a file's complaints, all or none, and returns their number. They replace the samples and any with the same
 * number. Others stay, since NHTSA also publishes its data in several files.
 */
export async function importComplaints(pool: pg.Pool, path: string, { areSamples = false } = {}): Promise<number> {
  const client = await pool.connect();
  try {
    await client.query(BEGIN);
    await pipeline(rowsIn(path), stringify({ quoted_string: true }), client.query(copyFrom(COPY)));
    const { rows } = await client.query<{ count: number }>('select count(distinct odi_number) from incoming');
    if (!rows[0]?.count) throw new Error('The file holds no complaints about vehicles.');
    await client.query(MAKE_ROOM);
    await client.query(INSERT, [areSamples]);
    await client.query('analyze complaints (make_key, year, model_key); commit');
    return rows[0].count;
  } catch (cause) {
    throw new Error(`Nothing was imported: ${(cause as Error).message}`, { cause });
  } finally {
    // Closing the connection rolls back whatever was not committed, even in the middle of a copy.
    client.release(true);
  }
}
