import { appSchema, Database, Model, Q, type RawRecord } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { z } from 'zod';
import { tableOf } from './columns';
import { WHERE_ID_IN, type Sql, type SqlValue } from './sql';
import { sqlAdapter } from './sqlAdapter';
import { prepareSchema } from './sqlSchema';

export interface DatabaseDefinition {
  name: string;
  /** Raise it, and add a migration, whenever a table's schema gains a field. */
  version: number;
  migrations: Parameters<typeof schemaMigrations>[0]['migrations'];
  tables: Record<string, z.ZodObject>;
}

type RowTypes<Rows> = Record<keyof Rows, { id: string }>;
type Name<Rows> = keyof Rows & string;

/** Changes that are stored together or not at all. Reads do not see them until then. */
export interface Batch<Rows> {
  put<Table extends Name<Rows>>(table: Table, row: Rows[Table]): void;
  remove(table: Name<Rows>, id: string): void;
}

type Pending = Map<string, Map<string, object | null>>;

/** A WatermelonDB database that takes and gives plain rows. A row is never changed in place. */
export class LocalDatabase<Rows extends RowTypes<Rows>> {
  private readonly database: Database;

  private constructor(database: Database) {
    this.database = database;
  }

  static async open<Rows extends RowTypes<Rows>>(
    sql: Sql,
    definition: DatabaseDefinition,
  ): Promise<LocalDatabase<Rows>> {
    const tables = Object.entries(definition.tables).map(([name, fields]) => tableOf(name, fields));
    const schema = appSchema({ version: definition.version, tables });
    const migrations = schemaMigrations({ migrations: definition.migrations });
    await prepareSchema(sql, schema, migrations);
    const modelClasses = tables.map(({ name }) => Object.assign(class extends Model {}, { table: name }));
    return new LocalDatabase(
      new Database({ adapter: sqlAdapter(sql, definition.name, schema, migrations), modelClasses }),
    );
  }

  /** `clauses` is the SQL that follows the table's name. */
  async all<Table extends Name<Rows>>(table: Table, clauses = '', ...values: SqlValue[]): Promise<Rows[Table][]> {
    return (await this.models(table, clauses, values)).map((model) => model._raw as never);
  }

  async byId<Table extends Name<Rows>>(table: Table, ids: string[]): Promise<Map<string, Rows[Table]>> {
    const rows = ids.length > 0 ? await this.all(table, WHERE_ID_IN, JSON.stringify(ids)) : [];
    return new Map(rows.map((row) => [row.id, row]));
  }

  async find<Table extends Name<Rows>>(table: Table, id: string): Promise<Rows[Table] | undefined> {
    return (await this.byId(table, [id])).get(id);
  }

  /** Writes take turns, so what `work` reads stays true until its batch is stored. */
  write<Result>(work: (batch: Batch<Rows>) => Result | Promise<Result>): Promise<Result> {
    return this.database.write(async () => {
      const pending: Pending = new Map();
      const note = (table: string, id: string, row: object | null): void => {
        pending.set(table, (pending.get(table) ?? new Map<string, object | null>()).set(id, row));
      };
      const result = await work({
        put: (table, row) => note(table, row.id, row),
        remove: (table, id) => note(table, id, null),
      });
      if (pending.size > 0) await this.store(pending);
      return result;
    });
  }

  /** Tells of the rows that each batch stores in a table or removes from it. */
  observe<Table extends Name<Rows>>(
    table: Table,
    listener: (stored: Rows[Table][], removed: Rows[Table][]) => void,
  ): () => void {
    const subscription = this.database.get(table).changes.subscribe((changes) => {
      const rowsOf = (removed: boolean): Rows[Table][] =>
        changes.filter(({ type }) => (type === 'destroyed') === removed).map(({ record }) => record._raw as never);
      listener(rowsOf(false), rowsOf(true));
    });
    return () => subscription.unsubscribe();
  }

  erase(): Promise<void> {
    return this.database.write(() => this.database.unsafeResetDatabase());
  }

  private models(table: string, clauses: string, values: SqlValue[]): Promise<Model[]> {
    return this.database
      .get(table)
      .query(Q.unsafeSqlQuery(`select * from "${table}" ${clauses}`, values))
      .fetch();
  }

  private async store(pending: Pending): Promise<void> {
    const existing = new Map<string, { model: Model; raw: RawRecord }>();
    for (const [table, rows] of pending) {
      for (const model of await this.models(table, WHERE_ID_IN, [JSON.stringify([...rows.keys()])])) {
        existing.set(table + model.id, { model, raw: model._raw });
      }
    }
    const prepared = [...pending].flatMap(([table, rows]) => {
      const collection = this.database.get(table);
      return [...rows].flatMap(([id, row]) => {
        const model = existing.get(table + id)?.model;
        if (!model) return row ? collection.prepareCreateFromDirtyRaw(row) : [];
        model._raw = sanitizedRaw(row ?? model._raw, collection.schema);
        return row ? model.prepareUpdate() : model.prepareDestroyPermanently();
      });
    });
    try {
      await this.database.batch(prepared);
    } catch (error) {
      // WatermelonDB would go on answering with values that never reached the disk.
      for (const { model, raw } of existing.values()) model._raw = raw;
      throw error;
    }
  }
}
