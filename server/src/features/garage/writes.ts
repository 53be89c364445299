import { sql } from 'kysely';
import { inChunksOf } from '@garage/core/api/chunks';
import {
  CHILD_TABLES,
  fieldNames,
  fieldsOf,
  TABLES,
  type AnyRow,
  type Origin,
  type Table,
} from '@garage/core/garage/tables';
import { anyOf } from '../../platform/reading.ts';
import type { Commit } from './commits.ts';
import { ownedRows } from './reads.ts';
import { changesReading, noteIdentityChanges, noteRetractions } from './retractions.ts';
import { synced } from './tables.ts';
import { moveFiles, releaseFiles } from './vehicleFiles.ts';

const ROWS_PER_INSERT = 1000;

/**
 * Inserts valid rows whose vehicles are the owner's, and returns the ids that went in. An id that
 * is in use, or ever was, stays out.
 */
export async function insertRows(commit: Commit, table: Table, rows: AnyRow[], origin: Origin): Promise<Set<string>> {
  const { trx, ownerId, counter, at } = commit;
  const inserted = new Set<string>();
  const fields = ['id', ...fieldNames(table)];
  const columns = sql.join(fields.map((field) => sql.ref(field)));
  const keys = fields.map((field) => [field, field.replace(/[A-Z]/g, '_$&').toLowerCase()] as const);
  for (const chunk of inChunksOf(ROWS_PER_INSERT, rows)) {
    // The rows go as one JSON value: building a query with a parameter for each field costs more than running it.
    const json = JSON.stringify(chunk.map((row) => Object.fromEntries(keys.map(([field, key]) => [key, row[field]]))));
    const { rows: ids } = await sql<{ id: string }>`
      insert into ${sql.table(table)} (${columns}, owner_id, counter, origin, received_at)
      select ${columns}, ${ownerId}, ${counter}, ${origin}, ${at}
      from json_populate_recordset(null::${sql.table(table)}, ${json})
      on conflict do nothing returning id
    `.execute(trx);
    for (const { id } of ids) inserted.add(id);
  }
  if (inserted.size === 0) return inserted;

  // Checked afterwards, because an insert may have waited out another owner's delete of that id.
  const tombstones = await trx
    .selectFrom('tombstones')
    .select('id')
    .where('tableName', '=', table)
    .where('id', '=', anyOf([...inserted]))
    .execute();
  const buried = tombstones.map(({ id }) => id);
  if (buried.length > 0) await synced(trx).deleteFrom(table).where('id', '=', anyOf(buried)).execute();
  return inserted.difference(new Set(buried));
}

/** Replaces one of the owner's rows with a valid later version. */
export async function updateRow(commit: Commit, table: Table, before: AnyRow, after: AnyRow): Promise<void> {
  const changed = fieldNames(table).filter((name) => before[name] !== after[name]);
  await synced(commit.trx)
    .updateTable(table)
    .set({
      ...fieldsOf(table, after, changed),
      counter: commit.counter,
      ...(changed.length > 0 && { editedAt: commit.at }),
    })
    .where('id', '=', before.id)
    .execute();
  if (changesReading(before, after)) await noteRetractions(commit, table, 'replaced', [before]);
  if (table === 'vehicles') await noteIdentityChanges(commit, before, after);
  // A part that is no longer fitted leaves the history as surely as one that is deleted.
  if (before.installedOn && !after.installedOn) await noteRetractions(commit, table, 'deleted', [before]);
  await releaseFiles(commit.trx, table, [before]);
}

/** Makes the next pull bring the row again. */
export const restampRow = (commit: Commit, table: Table, row: AnyRow): Promise<void> =>
  updateRow(commit, table, row, row);

/** Deletes those of the rows that are the owner's; a vehicle takes its records with it. */
export async function deleteRows(commit: Commit, table: Table, ids: string[]): Promise<Set<string>> {
  const rows = await ownedRows(commit.trx, commit.ownerId, table, ids);
  const owned = rows.map(({ id }) => id);
  if (owned.length === 0) return new Set();

  await leaveTombstones(commit, table, 'id', owned);
  if (table === 'vehicles') for (const child of CHILD_TABLES) await leaveTombstones(commit, child, 'vehicleId', owned);
  else await noteRetractions(commit, table, 'deleted', rows);
  await synced(commit.trx).deleteFrom(table).where('id', '=', anyOf(owned)).execute();
  await releaseFiles(commit.trx, table, rows);
  return new Set(owned);
}

/** Moves a vehicle of `from`'s, with every record and file, into `to`'s garage. */
export async function moveVehicle(from: Commit, to: Commit, vehicleId: string): Promise<void> {
  const { trx, ownerId, counter } = to;
  for (const table of TABLES) {
    const column = table === 'vehicles' ? 'id' : 'vehicleId';
    await leaveTombstones(from, table, column, [vehicleId]);
    const moved = await synced(trx)
      .updateTable(table)
      .set({ ownerId, counter })
      .where(column, '=', vehicleId)
      .returning('id')
      .execute();
    // The vehicle may be coming back to an earlier owner.
    await trx
      .deleteFrom('tombstones')
      .where('ownerId', '=', ownerId)
      .where('tableName', '=', table)
      .where('id', '=', anyOf(moved.map(({ id }) => id)))
      .execute();
  }
  await moveFiles(trx, vehicleId, ownerId);
}

async function leaveTombstones(
  { trx, ownerId, counter }: Commit,
  table: Table,
  column: string,
  ids: string[],
): Promise<void> {
  await sql`
    insert into tombstones (id, table_name, owner_id, counter)
    select id, ${table}, owner_id, ${counter} from ${sql.table(table)}
    where owner_id = ${ownerId} and ${sql.ref(column)} = ${anyOf(ids)}
  `.execute(trx);
}
