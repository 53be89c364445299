import { fieldsOf, vehicleIdOf, type AnyRow, type Fields, type Table } from '@garage/core/garage/tables';
import { applyEdit } from './edits';
import type { Garage, GarageBatch, GarageRows, TrackedRow } from './schema';
import { FILE_FIELDS, fileIdOf, unsentFields } from './tracking';

/** Something that the owner typed and the server does not have. It waits to be put back, fixed or discarded. */
export interface AttentionItem {
  id: string;
  table: Table;
  record: AnyRow;
  changed: string[];
  /** A refusal's reason, `restored`, or the code of the error that refused a file. */
  reason: string;
}

export const toAttentionItem = (row: GarageRows['attention']): AttentionItem => ({
  ...row,
  record: JSON.parse(row.record) as AnyRow,
  changed: row.changed.split(',').filter(Boolean),
});

const toRow = (item: AttentionItem): GarageRows['attention'] => ({
  ...item,
  record: JSON.stringify(item.record),
  changed: item.changed.join(),
});

export function setAside(
  { newId }: Garage,
  batch: GarageBatch,
  table: Table,
  row: TrackedRow,
  reason: string,
  changed = unsentFields(table, row),
): void {
  batch.put(
    'attention',
    toRow({ id: newId(), table, record: { ...fieldsOf(table, row), id: row.id }, changed, reason }),
  );
}

export const discard = ({ db }: Garage, itemIds: string[]): Promise<void> =>
  db.write((batch) => itemIds.forEach((id) => batch.remove('attention', id)));

/**
 * Saves the items as the owner's edits again. One whose vehicle is gone goes to `otherVehicleId`, or
 * else stays in the list.
 */
export function putBack(garage: Garage, itemIds: string[], otherVehicleId?: string): Promise<void> {
  const { db, files, newId } = garage;
  return db.write(async (batch) => {
    const chosen = new Set(itemIds);
    const items = (await db.all('attention')).map(toAttentionItem);
    // The id under which each vehicle now stands in the garage.
    const vehicleIds = new Map((await db.all('vehicles')).map(({ id }) => [id, id]));

    async function save({ id: itemId, table, record, changed, reason }: AttentionItem): Promise<string> {
      const held = await db.find(table, record.id);
      // The server never takes a deleted id again.
      const isBuried = !held && !['restored', 'invalid', 'garage_full'].includes(reason);
      const id = isBuried ? newId() : record.id;
      const fileId = fileIdOf(record);
      const file = (fileId ? await files.read(fileId) : null) ?? undefined;
      const fileFields = file ? { [FILE_FIELDS[table] ?? '']: newId() } : {};
      const fields = { ...record, ...fileFields } as unknown as Fields<Table>;
      await applyEdit(garage, batch, {
        table,
        id,
        fields,
        file,
        changed: held && [...changed, ...Object.keys(fileFields)],
      });
      batch.remove('deletions', id);
      batch.remove('attention', itemId);
      return id;
    }

    for (const item of items) {
      if (item.table === 'vehicles' && chosen.has(item.id)) vehicleIds.set(item.record.id, await save(item));
    }
    for (const item of items.filter(({ table }) => table !== 'vehicles')) {
      const ownVehicleId = vehicleIds.get(vehicleIdOf(item.table, item.record));
      const vehicleId = chosen.has(item.id) ? (ownVehicleId ?? otherVehicleId) : ownVehicleId;
      if (!vehicleId) continue;
      const moved = { ...item, record: { ...item.record, vehicleId } };
      if (chosen.has(item.id)) await save(moved);
      else if (vehicleId !== item.record.vehicleId) batch.put('attention', toRow(moved));
    }
  });
}
