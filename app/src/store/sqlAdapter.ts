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
  let untaken: Map<string, string> | undefined;

  // WatermelonDB needs its calls answered in order.
  function inTurn<T>(callback: ResultCallback<T>, work: () => Promise<T>): void {
    queue = queue.then(work).then(
      (value) => callback({ value }),
      (error: Error) => callback({ error }),
    );
  }

  // All tables in one statement, each as one JSON value: every call, and every cell, crosses from another thread.
  async function readAll(): Promise<Map<string, string>> {
    const selects = Object.values(schema.tables).map((table) => {
      const pairs = columnsOf(table).map((column) => `'${column}', "${column}"`);
      return `(select json_group_array(json_object(${pairs.join()})) from "${table.name}") as "${table.name}"`;
    });
    const [tables = {}] = await sql.getAllAsync<Record<string, string>>(`select ${selects.join()}`, []);
    return new Map(Object.entries(tables));
  }

  /** A table is asked for once, and again only after the database was erased. */
  async function takeRows({ name }: TableSchema): Promise<DirtyRaw[]> {
    untaken ??= await readAll();
    const json = untaken.get(name) ?? '[]';
    untaken.delete(name);
    return JSON.parse(json) as DirtyRaw[];
  }

  return {
    dbName,
    schema,
    migrations,
    query(query, callback) {
      const table = schema.tables[query.table] as TableSchema;
      inTurn(callback, async () => (await takeRows(table)).map((row) => sanitizedRaw(row, table)));
    },
    batch(operations, callback) {
      // Encoded at once, since raw records may change while the batch waits its turn.
      const statements = batchStatements(operations, schema);
      const run = async (): Promise<void> => {
        for (const statement of statements) await sql.runAsync(...statement);
      };
      inTurn(callback, statements.length > 1 ? () => inTransaction(sql, run) : run);
    },
    unsafeResetDatabase: (callback) => inTurn(callback, () => eraseAll(sql, schema).then(() => untaken?.clear())),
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
