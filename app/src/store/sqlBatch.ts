import type { AppSchema, DirtyRaw } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { SqlValue } from './sql';
import { columnsOf, quoted } from './sqlSchema';

const WHERE_ID_IN = 'where id in (select value from json_each(?))';

type Statement = [source: string, values: SqlValue[]];

/**
 * One statement for each run of like operations, with its rows as one JSON value. Every call crosses
 * to another thread, so a statement for each row would take seconds on a first sync.
 */
export function batchStatements(operations: BatchOperation[], schema: AppSchema): Statement[] {
  const runs: { type: BatchOperation[0]; table: string; items: (string | DirtyRaw)[] }[] = [];
  for (const [type, table, item] of operations) {
    const run = runs.at(-1);
    if (run?.type === type && run.table === table) run.items.push(item);
    else runs.push({ type, table, items: [item] });
  }

  return runs.map(({ type, table, items }): Statement => {
    if (type === 'destroyPermanently') return [`delete from "${table}" ${WHERE_ID_IN}`, [JSON.stringify(items)]];
    if (type === 'markAsDeleted')
      return [`update "${table}" set _status = 'deleted' ${WHERE_ID_IN}`, [JSON.stringify(items)]];

    const columns = columnsOf(schema.tables[table]);
    const rows = (items as Record<string, SqlValue>[]).map((raw) => columns.map((column) => raw[column]));
    return [
      `insert or replace into "${table}" (${quoted(columns)})
       select ${columns.map((_, index) => `value ->> ${index}`).join()} from json_each(?)`,
      [JSON.stringify(rows)],
    ];
  });
}
