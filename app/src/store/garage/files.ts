import { ApiError, hasCode } from '@garage/core/api/errors';
import { downloadFile, uploadFile } from '@garage/core/garage/contracts';
import { vehicleIdOf } from '@garage/core/garage/tables';
import type { Bytes } from '../../platform/files/types';
import { setAside, toAttentionItem } from './attention';
import type { Garage, GarageRows } from './schema';
import { edited, fileIdOf } from './tracking';

export type FileSize = 'full' | 'thumbnail';

/** Sends each queued file that a record still names. */
export async function sendUploads(garage: Garage): Promise<void> {
  const { db, files, api } = garage;
  for (const queued of await db.all('uploads')) {
    const row = await db.find(queued.table, queued.recordId);
    const upload = row && fileIdOf(row) === queued.id ? await files.read(queued.id) : null;
    try {
      if (row && upload) {
        await api.call(
          uploadFile,
          { params: { vehicleId: vehicleIdOf(queued.table, row), fileId: queued.id } },
          { upload },
        );
      }
      await db.write((batch) => batch.remove('uploads', queued.id));
    } catch (error) {
      // Its vehicle has yet to be sent, or has just gone. The next sync settles which.
      if (hasCode(error, 'not_found')) continue;
      if (!(error instanceof ApiError) || ![400, 413, 415].includes(error.status)) throw error;
      await withdraw(garage, queued, error.code);
    }
  }
}

/** Takes a refused file out of the garage, so that no device shows a document that it cannot open. */
function withdraw(garage: Garage, { id, table, recordId }: GarageRows['uploads'], reason: string): Promise<void> {
  return garage.db.write(async (batch) => {
    batch.remove('uploads', id);
    const row = await garage.db.find(table, recordId);
    if (!row || fileIdOf(row) !== id) return;
    if (table === 'vehicles') {
      setAside(garage, batch, table, row, reason, []);
      batch.put(table, edited(table, row, { id: recordId, photoId: null }));
    } else {
      // The copy gets its own id, since the server never takes a deleted one again.
      setAside(garage, batch, table, { ...row, id: garage.newId() }, reason, []);
      batch.put('deletions', { id: recordId, table, sendAt: garage.now() });
    }
  });
}

/** A file of the owner's, from the device if it is there. Once fetched it stays, for reading offline. */
export async function readFile({ files, api }: Garage, fileId: string, size: FileSize): Promise<Bytes> {
  const name = size === 'full' ? fileId : `${fileId}.${size}`;
  const kept = (await files.read(name)) ?? (await files.read(fileId));
  if (kept) return kept;
  const bytes = await api.download(downloadFile, { params: { fileId }, query: { size } });
  await files.write(name, bytes);
  return bytes;
}

/** Removes the files of records that were deleted or handed on. */
export function pruneFiles({ db, files }: Garage): Promise<void> {
  // As a write, so that it cannot fall between a new file and its record.
  return db.write(async () => {
    const names = await files.names();
    if (names.length === 0) return;
    const waiting = (await db.all('attention')).map((row) => toAttentionItem(row).record);
    const inUse = new Set([...(await db.all('vehicles')), ...(await db.all('documents')), ...waiting].map(fileIdOf));
    for (const name of names) if (!inUse.has(name.replace(/\..*/, ''))) await files.remove(name);
  });
}
