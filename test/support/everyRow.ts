import type { TestServer } from './server.ts';

/** Each row as text, by table. The tables come from the catalog, so a new one counts. */
export async function everyRow({ context: { pool } }: Pick<TestServer, 'context'>) {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const contents: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`select to_json(found)::text as text from ${name} as found order by 1`);
    contents[name] = rows.map(({ text }) => text);
  }
  return contents;
}
