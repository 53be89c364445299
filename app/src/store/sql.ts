export type SqlValue = string | number | boolean | null;

/** The part of expo-sqlite's database that the store needs. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, values: SqlValue[]): Promise<Row[]>;
}

export async function inTransaction(sql: Sql, work: () => Promise<void>): Promise<void> {
  await sql.execAsync('begin immediate');
  try {
    await work();
    await sql.execAsync('commit');
  } catch (error) {
    // SQLite has rolled back by itself after some errors, such as a full disk.
    await sql.execAsync('rollback').catch(() => undefined);
    throw error;
  }
}
