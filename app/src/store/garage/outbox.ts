import { inChunksOf } from '@garage/core/api/chunks';
import { PUSH_BATCH_SIZE, type Change } from '@garage/core/garage/contracts';
import { CHILD_TABLES, fieldsOf, TABLES, vehicleIdOf } from '@garage/core/garage/tables';
import type { Garage } from './schema';
import { unsentFields } from './tracking';

/** Freezes all that is unsent into batches: parents, children, then deletes. The outbox must be empty. */
export function freezeChanges({ db, newId, now }: Garage): Promise<void> {
  return db.write(async (batch) => {
    const deletions = await db.all('deletions', ({ sendAt }) => sendAt <= now());
    const deleted = new Set(deletions.map(({ id }) => id));
    const changes: Change[] = [];

    for (const table of TABLES) {
      for (const row of await db.all(table, ({ _status }) => _status !== 'synced')) {
        if (deleted.has(row.id) || deleted.has(vehicleIdOf(table, row))) continue;
        const action = row._status === 'created' ? 'create' : 'update';
        changes.push({ table, id: row.id, action, fields: fieldsOf(table, row, unsentFields(table, row)) });
      }
    }

    for (const { table, id } of deletions) {
      changes.push({ table, id, action: 'delete', fields: {} });
      batch.remove(table, id);
      batch.remove('deletions', id);
      if (table !== 'vehicles') continue;
      for (const child of CHILD_TABLES) {
        for (const row of await db.all(child, ({ vehicleId }) => vehicleId === id)) batch.remove(child, row.id);
      }
    }

    inChunksOf(PUSH_BATCH_SIZE, changes).forEach((chunk, position) => {
      batch.put('outbox', { id: newId(), position, changes: JSON.stringify(chunk) });
    });
  });
}
