import { setImmediate } from 'node:timers/promises';
import type pg from 'pg';

/**
 * For a row that nearly every request reads: requests that arrive together share one round trip. The statement takes
 * an array of ids. It is always sent after the call, so an answer is never stale.
 */
export function sharedLookup<Row extends { id: string }>(
  pool: pg.Pool,
  statement: { name: string; text: string },
): (id: string) => Promise<Row | undefined> {
  let gathering: { ids: string[]; rows: Promise<Map<string, Row>> } | undefined;

  async function read(ids: string[]): Promise<Map<string, Row>> {
    await setImmediate();
    gathering = undefined;
    const { rows } = await pool.query<Row>({ ...statement, values: [ids] });
    return new Map(rows.map((row) => [row.id, row]));
  }

  return async (id) => {
    const ids = gathering?.ids ?? [];
    ids.push(id);
    gathering ??= { ids, rows: read(ids) };
    return (await gathering.rows).get(id);
  };
}
