import type { AppSchema, DatabaseAdapter, RawRecord, SchemaMigrations, TableSchema } from '@nozbe/watermelondb';
import type { BatchOperation, CachedQueryResult } from '@nozbe/watermelondb/adapters/type';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { inTransaction, type Sql } from './sql';
import { batchStatements } from './sqlBatch';
import { eraseAll } from './sqlSchema';

const unused = (...parameters: unknown[]): void =>
  (parameters.at(-1) as ResultCallback<never>)({
    error: new Error('The store does not use this part of WatermelonDB.'),
  });

/** Runs WatermelonDB on expo-sqlite, on every platform. docs/architecture.md says why its own adapters will not do. */
export function sqlAdapter(sql: Sql, dbName: string, schema: AppSchema, migrations: SchemaMigrations): DatabaseAdapter {
  // WatermelonDB wants only the id of a record that it already holds.
  const held = new Set<string>();
  let queue: Promise<unknown> = Promise.resolve();

  // It also needs its calls answered in order.
  function inTurn<T>(callback: ResultCallback<T>, work: () => Promise<T>): void {
    queue = queue.then(work).then(
      (value) => callback({ value }),
      (error: Error) => callback({ error }),
    );
  }

  function rawOrId(table: string, row: { id: string }): RawRecord | string {
    if (held.has(table + row.id)) return row.id;
    held.add(table + row.id);
    return sanitizedRaw(row, schema.tables[table] as TableSchema);
  }

  function select({ description: { sql: query } }: SerializedQuery): Promise<{ id: string }[]> {
    if (!query) throw new Error('The store writes its queries in SQL.');
    return sql.getAllAsync(query.sql, query.values);
  }

  return {
    dbName,
    schema,
    migrations,
    query: (query, callback: ResultCallback<CachedQueryResult>) =>
      inTurn(callback, async () => (await select(query)).map((row) => rawOrId(query.table, row))),
    find: unused,
    queryIds: unused,
    unsafeQueryRaw: unused,
    count: unused,
    batch(operations: BatchOperation[], callback) {
      // Encoded at once, since raw records may change while the batch waits its turn.
      const statements = batchStatements(operations, schema);
      inTurn(callback, async () => {
        await inTransaction(sql, async () => {
          for (const statement of statements) await sql.runAsync(...statement);
        });
        for (const [, table, item] of operations) {
          if (typeof item === 'string') held.delete(table + item);
          else held.add(table + item.id);
        }
      });
    },
    unsafeResetDatabase: (callback) =>
      inTurn(callback, async () => {
        await eraseAll(sql, schema);
        held.clear();
      }),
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
