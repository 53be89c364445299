import type { AppSchema, DatabaseAdapter, DirtyRaw, SchemaMigrations, TableSchema } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { inTransaction, type Sql } from './sql';
import { batchStatements } from './sqlBatch';
import { columnsOf, eraseAll } from './sqlSchema';

const unused = (...parameters: unknown[]): void =>
  (parameters.at(-1) as ResultCallback<never>)({
    error: new Error('The store does not use this part of WatermelonDB.'),
  });

/**
 * Runs WatermelonDB on expo-sqlite for `LocalDatabase`, which reads each table once and whole.
 * docs/architecture.md says why WatermelonDB's own adapters will not do.
 */
export function sqlAdapter(sql: Sql, dbName: string, schema: AppSchema, migrations: SchemaMigrations): DatabaseAdapter {
  let queue: Promise<unknown> = Promise.resolve();

  // WatermelonDB needs its calls answered in order.
  function inTurn<T>(callback: ResultCallback<T>, work: () => Promise<T>): void {
    queue = queue.then(work).then(
      (value) => callback({ value }),
      (error: Error) => callback({ error }),
    );
  }

  // As one JSON value, which crosses from the database's thread far faster than cell by cell.
  async function readWhole(table: TableSchema): Promise<DirtyRaw[]> {
    const pairs = columnsOf(table).map((column) => `'${column}', "${column}"`);
    const [found] = await sql.getAllAsync<{ json: string }>(
      `select json_group_array(json_object(${pairs.join()})) as json from "${table.name}"`,
      [],
    );
    return JSON.parse(found?.json ?? '[]') as DirtyRaw[];
  }

  return {
    dbName,
    schema,
    migrations,
    query(query, callback) {
      const table = schema.tables[query.table] as TableSchema;
      inTurn(callback, async () => (await readWhole(table)).map((row) => sanitizedRaw(row, table)));
    },
    batch(operations, callback) {
      // Encoded at once, since raw records may change while the batch waits its turn.
      const statements = batchStatements(operations, schema);
      const run = async (): Promise<void> => {
        for (const statement of statements) await sql.runAsync(...statement);
      };
      inTurn(callback, statements.length > 1 ? () => inTransaction(sql, run) : run);
    },
    unsafeResetDatabase: (callback) => inTurn(callback, () => eraseAll(sql, schema)),
    find: unused,
    queryIds: unused,
    unsafeQueryRaw: unused,
    count: unused,
    getDeletedRecords: unused,
    destroyDeletedRecords: unused,
    unsafeLoadFromSync: unused,
    provideSyncJson: unused,
    unsafeExecute: unused,
    getLocal: unused,
    setLocal: unused,
    removeLocal: unused,
  };
}
