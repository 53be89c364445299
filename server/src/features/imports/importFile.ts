import { errors, hasCode } from '@garage/core/api/errors';
import { importErrors, type PastImport } from '@garage/core/imports/contracts';
import { violates, type Database } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { beginCommits, type Commit } from '../garage/commits.ts';
import { assertRoomInGarage } from '../garage/room.ts';
import { insertRows } from '../garage/writes.ts';
import { withStoredAttachments, type StoredAttachment } from './attachments.ts';
import { findImport } from './history.ts';
import { unpackBatch } from './plan/batches.ts';
import type { Plan } from './plan/planImport.ts';
import { planFor } from './planning.ts';
import type { UploadedFile } from './upload.ts';

const ATTEMPTS = 3;

/**
 * Adds what the garage lacks of a file, in one transaction. Reading a large file takes too long to hold the garage's
 * lock meanwhile, so a plan is made first, and made again if the garage has changed since.
 */
export async function importFile(
  platform: Platform,
  ownerId: string,
  id: string,
  upload: UploadedFile,
): Promise<PastImport> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await planAndWrite(platform, ownerId, id, upload);
    } catch (error) {
      if (violates(error, 'imports_pkey')) throw errors.not_found();
      if (attempt === ATTEMPTS || !hasCode(error, 'garage_busy')) throw error;
    }
  }
}

async function planAndWrite(
  platform: Platform,
  ownerId: string,
  id: string,
  upload: UploadedFile,
): Promise<PastImport> {
  const { db, clock } = platform;
  const plannedAfter = await lastCommit(db, ownerId);
  const earlier = await findImport(db, ownerId, id);
  if (earlier) return earlier;
  await assertRoomInGarage(db, ownerId);

  const plan = await planFor(platform, ownerId, upload, 'import');
  const { format, vehicles } = plan.preview;
  const records = vehicles.reduce((sum, { newRecords }) => sum + newRecords, 0);
  const summary = { id, fileName: upload.fileName, format, records };
  if (plan.batches.length === 0) return { ...summary, importedAt: clock.now().toISOString() };

  return withStoredAttachments(platform, ownerId, upload.path, plan.attachments, (attachments) =>
    db.transaction().execute(async (trx) => {
      const [commit] = await beginCommits(trx, [ownerId], clock.now());
      if ((await lastCommit(trx, ownerId, commit.counter)) !== plannedAfter) throw importErrors.garage_busy();
      const done = { ...summary, importedAt: commit.at };
      await trx
        .insertInto('imports')
        .values({ ...done, ownerId })
        .execute();
      await writePlan(commit, id, plan, attachments);
      return done;
    }),
  );
}

async function lastCommit(db: Database, ownerId: string, before = Number.MAX_SAFE_INTEGER): Promise<number | null> {
  const { counter } = await db
    .selectFrom('garageCommits')
    .select((eb) => eb.fn.max<number | null>('counter').as('counter'))
    .where('ownerId', '=', ownerId)
    .where('counter', '<', before)
    .executeTakeFirstOrThrow();
  return counter;
}

async function writePlan(commit: Commit, importId: string, plan: Plan, attachments: StoredAttachment[]): Promise<void> {
  for (const packed of plan.batches) {
    const { rows, ...batch } = unpackBatch(packed);
    await insertRows(commit, batch.tableName, rows, 'import');
    await commit.trx
      .insertInto('importBatches')
      .values({ ...batch, importId })
      .execute();
  }
  for (const attachment of attachments) await commit.trx.insertInto('vehicleFiles').values(attachment).execute();
}
