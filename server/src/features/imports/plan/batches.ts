import { randomUUID } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { inChunksOf } from '@garage/core/api/chunks';
import { successorIdOf } from '@garage/core/garage/reminders';
import type { AnyRow } from '@garage/core/garage/tables';
import type { DraftRecord } from '../reading/drafts.ts';
import type { ImportBatch } from '../tables.ts';
import { newVehicleFields } from './newVehicle.ts';
import type { Target } from './targets.ts';

/** A photo or a document to take from the archive. */
export interface Attachment {
  id: string;
  vehicleId: string;
  path: string;
}

export interface Writes {
  /** Parents first. They cross between threads packed, so that the server's thread holds one batch's rows at a time. */
  batches: Uint8Array[];
  attachments: Attachment[];
}

type Batch = ImportBatch & { rows: AnyRow[] };

const ROWS_PER_BATCH = 1000;

const packBatch = (batch: Batch): Uint8Array => deflateRawSync(JSON.stringify(batch), { level: 1 });

export const unpackBatch = (packed: Uint8Array): Batch => JSON.parse(inflateRawSync(packed).toString()) as Batch;

/** Every id is new, since one that an undo deleted is never accepted again. */
export function writesOf(targets: Target[]): Writes {
  const writes: Writes = { batches: [], attachments: [] };
  for (const { draft, existing, fresh } of targets) {
    const vehicleId = existing?.id ?? randomUUID();
    const attach = (path: string): string => {
      const id = randomUUID();
      writes.attachments.push({ id, vehicleId, path });
      return id;
    };
    const add = (tableName: ImportBatch['tableName'], rows: AnyRow[], fingerprints: string[]): void => {
      writes.batches.push(packBatch({ vehicleId, tableName, ids: rows.map(({ id }) => id), fingerprints, rows }));
    };

    if (!existing) {
      const vehicle = {
        ...newVehicleFields(draft),
        id: vehicleId,
        photoId: draft.photoPath ? attach(draft.photoPath) : null,
      };
      add('vehicles', [vehicle], []);
    }
    for (const [table, records] of Map.groupBy(fresh, (record) => record.table)) {
      const linkedIds = table === 'reminders' ? reminderIds(records) : undefined;
      for (const chunk of inChunksOf(ROWS_PER_BATCH, records)) {
        const rows = chunk.map((record) => ({
          ...record.row,
          id: linkedIds?.get(record) ?? randomUUID(),
          vehicleId,
          ...(record.filePath && { fileId: attach(record.filePath) }),
        }));
        add(
          table,
          rows,
          chunk.map(({ fingerprint }) => fingerprint),
        );
      }
    }
  }
  return writes;
}

/** A completed reminder finds its successor by a derived id, so the new ids must be derived alike. */
function reminderIds(reminders: DraftRecord[]): Map<DraftRecord, string> {
  const byExportedId = new Map(reminders.map((reminder) => [reminder.exportedId, reminder]));
  const successorOf = ({ exportedId = '' }: DraftRecord): DraftRecord | undefined =>
    byExportedId.get(successorIdOf(exportedId));
  const successors = new Set(reminders.map(successorOf));

  const ids = new Map<DraftRecord, string>();
  for (const first of reminders.filter((reminder) => !successors.has(reminder))) {
    let id: string = randomUUID();
    for (let next: DraftRecord | undefined = first; next; next = successorOf(next), id = successorIdOf(id))
      ids.set(next, id);
  }
  return ids;
}
