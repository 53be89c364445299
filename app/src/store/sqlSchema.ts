import type { AppSchema, SchemaMigrations, TableSchema } from '@nozbe/watermelondb';
import type { MigrationStep } from '@nozbe/watermelondb/Schema/migrations';
import { inTransaction, type Sql } from './sql';

export const columnsOf = (table: TableSchema | undefined): string[] => [
  'id',
  '_status',
  '_changed',
  ...Object.keys(table?.columns ?? {}),
];

export const quoted = (names: string[]): string => names.map((name) => `"${name}"`).join();

const createTable = (table: TableSchema): string =>
  `create table "${table.name}" (${quoted(columnsOf(table))}, primary key (id))`;

// An added column needs no default: WatermelonDB reads a missing value as its type's empty one.
function statementsOf(step: MigrationStep): string[] {
  if (step.type === 'create_table') return [createTable(step.schema)];
  if (step.type === 'add_columns') return step.columns.map(({ name }) => `alter table "${step.table}" add "${name}"`);
  return [step.sql];
}

const runTogether = (sql: Sql, statements: string[]): Promise<void> =>
  inTransaction(sql, () => sql.execAsync(statements.join(';')));

/** Creates or migrates the tables. WatermelonDB's own adapters wipe a database that they cannot migrate; this refuses. */
export async function prepareSchema(sql: Sql, schema: AppSchema, migrations: SchemaMigrations): Promise<void> {
  const [stored] = await sql.getAllAsync<{ user_version: number }>('pragma user_version', []);
  const version = stored?.user_version ?? 0;
  if (version === schema.version) return;

  const setVersion = `pragma user_version = ${schema.version}`;
  if (version === 0) return runTogether(sql, [...Object.values(schema.tables).map(createTable), setVersion]);

  const pending = migrations.sortedMigrations.filter(
    ({ toVersion }) => toVersion > version && toVersion <= schema.version,
  );
  if (pending.length !== schema.version - version)
    throw new Error(`No migration leads from version ${version} to ${schema.version}.`);
  return runTogether(sql, [...pending.flatMap(({ steps }) => steps.flatMap(statementsOf)), setVersion]);
}

export async function eraseAll(sql: Sql, schema: AppSchema): Promise<void> {
  await runTogether(
    sql,
    Object.keys(schema.tables).map((table) => `delete from "${table}"`),
  );
  // Deleted rows stay readable in the file until it is rewritten.
  await sql.execAsync('vacuum');
}
