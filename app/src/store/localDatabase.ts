import { appSchema, Database, Model } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { z } from 'zod';
import { tableOf } from './columns';
import type { Sql } from './sql';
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
  private readonly loaded = new Map<string, Promise<Map<string, Model>>>();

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

  async all<Table extends Name<Rows>>(table: Table, where?: (row: Rows[Table]) => boolean): Promise<Rows[Table][]> {
    const rows = Array.from((await this.models(table)).values(), (model): Rows[Table] => model._raw as never);
    return where ? rows.filter(where) : rows;
  }

  async byId<Table extends Name<Rows>>(table: Table, ids: string[]): Promise<Map<string, Rows[Table]>> {
    const models = await this.models(table);
    return new Map(ids.filter((id) => models.has(id)).map((id) => [id, models.get(id)?._raw as never]));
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
    return this.database.write(async () => {
      await this.database.unsafeResetDatabase();
      this.loaded.clear();
    });
  }

  /** Each table is read once. Every call to SQLite crosses to another thread, and a garage fits in memory. */
  private models(table: string): Promise<Map<string, Model>> {
    const load = async (): Promise<Map<string, Model>> =>
      new Map((await this.database.get(table).query().fetch()).map((model) => [model.id, model]));
    const models = this.loaded.get(table) ?? load();
    this.loaded.set(table, models);
    return models;
  }

  private async store(pending: Pending): Promise<void> {
    const tables = await Promise.all(
      [...pending].map(async ([table, rows]) => ({ table, rows, models: await this.models(table) })),
    );
    const steps = tables.flatMap(({ table, rows, models }) => {
      const collection = this.database.get(table);
      return [...rows].flatMap(([id, row]) => {
        const model = models.get(id) ?? (row && collection.prepareCreateFromDirtyRaw(row));
        if (!model) return [];
        const step = { model, models, before: model._raw, isKept: row !== null };
        if (models.has(id)) {
          model._raw = sanitizedRaw(row ?? model._raw, collection.schema);
          if (row) model.prepareUpdate();
          else model.prepareDestroyPermanently();
        }
        return step;
      });
    });
    try {
      await this.database.batch(steps.map(({ model }) => model));
    } catch (error) {
      // WatermelonDB would go on answering with values that never reached the disk.
      for (const { model, before } of steps) model._raw = before;
      throw error;
    }
    for (const { model, models, isKept } of steps) {
      if (isKept) models.set(model.id, model);
      else models.delete(model.id);
    }
  }
}
