import type { Change, PushReply, Refusal } from '@garage/core/garage/contracts';
import { recordSchemas } from '@garage/core/garage/records';
import { TABLES, type AnyRow, type Table } from '@garage/core/garage/tables';
import type { Platform } from '../../platform/platform.ts';
import { anyOf } from '../../platform/reading.ts';
import { assertNotRestored, beginCommits, type Commit } from './commits.ts';
import { ownedRows } from './reads.ts';
import { isGarageFull, takesRoom } from './room.ts';
import { synced } from './tables.ts';
import { deleteRows, insertRows, restampRow, updateRow } from './writes.ts';

interface Batch {
  batchId: string;
  seen: number;
  changes: Change[];
}

/** Applies a device's batch once. A batch that was applied before gets the answer that it got then. */
export function applyBatch(
  { db, clock }: Platform,
  ownerId: string,
  { batchId, seen, changes }: Batch,
): Promise<PushReply> {
  return db.transaction().execute(async (trx) => {
    const [commit] = await beginCommits(trx, [ownerId], clock.now());
    await assertNotRestored(trx, ownerId, seen);
    const known = await trx
      .selectFrom('garageCommits')
      .select(['counter', 'refusals'])
      .where('ownerId', '=', ownerId)
      .where('batchId', '=', batchId)
      .executeTakeFirst();
    if (known) return { counter: known.counter, refusals: known.refusals ?? [] };

    const refusals: Refusal[] = [];
    const byTable = Map.groupBy(changes, ({ table }) => table);
    const isFull = await isGarageFull(trx, ownerId);
    for (const table of TABLES) refusals.push(...(await applyWrites(commit, table, byTable.get(table) ?? [], isFull)));
    for (const table of TABLES.toReversed())
      refusals.push(...(await applyDeletes(commit, table, byTable.get(table) ?? [])));

    await trx
      .updateTable('garageCommits')
      .set({ batchId, refusals: JSON.stringify(refusals) })
      .where('ownerId', '=', ownerId)
      .where('counter', '=', commit.counter)
      .execute();
    return { counter: commit.counter, refusals };
  });
}

async function applyWrites(commit: Commit, table: Table, changes: Change[], isFull: boolean): Promise<Refusal[]> {
  const writes = changes.filter(({ action }) => action !== 'delete');
  const rows = await ownedRows(
    commit.trx,
    commit.ownerId,
    table,
    writes.map(({ id }) => id),
  );
  const stored = new Map(rows.map((row) => [row.id, row]));
  const refusals: Refusal[] = [];
  const fresh: AnyRow[] = [];

  for (const { id, action, fields } of writes) {
    const before = stored.get(id);
    if (!before && action === 'update') {
      refusals.push({ table, id, reason: 'gone' });
      continue;
    }
    // Parsing drops whatever an owner may not write, and a record never changes its vehicle.
    const merged = recordSchemas[table].safeParse(
      before ? { ...before, ...fields, vehicleId: before.vehicleId } : fields,
    );
    if (!merged.success || (isFull && takesRoom(before, { id, ...merged.data }))) {
      const field = merged.error?.issues[0]?.path.join('.');
      refusals.push({ table, id, reason: merged.success ? 'garage_full' : 'invalid', field });
      if (before) await restampRow(commit, table, before);
    } else if (before) {
      const after = { ...before, ...merged.data };
      await updateRow(commit, table, before, after);
      stored.set(id, after);
    } else {
      fresh.push({ id, ...merged.data });
    }
  }
  return [...refusals, ...(await applyCreates(commit, table, fresh))];
}

async function applyCreates(commit: Commit, table: Table, rows: AnyRow[]): Promise<Refusal[]> {
  const parentIds = table === 'vehicles' ? [] : rows.map(({ vehicleId }) => String(vehicleId));
  const parents = await ownedRows(commit.trx, commit.ownerId, 'vehicles', parentIds);
  const hasParent = (row: AnyRow): boolean => table === 'vehicles' || parents.some(({ id }) => id === row.vehicleId);

  // Inserting another owner's id would wait for their write to it, and two such pushes could deadlock.
  const inUse = await synced(commit.trx)
    .selectFrom(table)
    .select('id')
    .where('id', '=', anyOf(rows.map(({ id }) => id)))
    .execute();
  const insertable = rows.filter((row) => hasParent(row) && !inUse.some(({ id }) => id === row.id));

  const inserted = await insertRows(commit, table, insertable, 'owner');
  return rows
    .filter(({ id }) => !inserted.has(id))
    .map((row) => ({ table, id: row.id, reason: hasParent(row) ? 'gone' : 'parent_gone' }));
}

async function applyDeletes(commit: Commit, table: Table, changes: Change[]): Promise<Refusal[]> {
  const ids = changes.filter(({ action }) => action === 'delete').map(({ id }) => id);
  const deleted = await deleteRows(commit, table, ids);
  return ids.filter((id) => !deleted.has(id)).map((id) => ({ table, id, reason: 'gone' }));
}
