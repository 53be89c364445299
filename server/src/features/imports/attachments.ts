import { ApiError } from '@garage/core/api/errors';
import type { Platform } from '../../platform/platform.ts';
import { preparePhotoOrPdf } from '../../platform/uploads.ts';
import { openZip } from './files/zip.ts';
import type { Attachment } from './plan/batches.ts';

export interface StoredAttachment {
  id: string;
  vehicleId: string;
  storedFileId: string;
}

/** Stores an archive's photos and documents as any upload is stored, and removes them again unless `keep` succeeds. */
export async function withStoredAttachments<Result>(
  { db, files }: Platform,
  ownerId: string,
  archivePath: string,
  attachments: Attachment[],
  keep: (stored: StoredAttachment[]) => Promise<Result>,
): Promise<Result> {
  if (attachments.length === 0) return keep([]);
  using zip = await openZip(archivePath);
  const stored: StoredAttachment[] = [];
  try {
    for (const { id, vehicleId, path } of attachments) {
      const upload = await preparePhotoOrPdf(await zip.read(path)).catch((error: unknown) => {
        throw error instanceof ApiError ? new ApiError(error.status, error.code, error.message, { file: path }) : error;
      });
      stored.push({ id, vehicleId, storedFileId: await files.save(db, ownerId, upload) });
    }
    return await keep(stored);
  } catch (error) {
    await files.remove(
      db,
      stored.map(({ storedFileId }) => storedFileId),
    );
    throw error;
  }
}
