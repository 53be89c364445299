import { readFile } from 'node:fs/promises';
import { sql, type RawBuilder } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { DAY_MS, instantAfter } from '@garage/core/measures/time';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Database } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { preparePhoto } from '../../platform/uploads.ts';

// Models scale anything larger down themselves.
const LONGEST_SIDE_PX = 1568;
const UPLOADS: Cap = { name: 'damage-photos', limit: 200, windowMs: DAY_MS };

export async function photoFileOf(db: Database, userId: string, id: string): Promise<string> {
  const { fileId } = await db
    .selectFrom('aiPhotos')
    .select('fileId')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => errors.not_found());
  return fileId;
}

/** The first upload under an id stands. */
export async function storePhoto(platform: Platform, userId: string, id: string, bytes: Buffer): Promise<void> {
  const { db, files, clock } = platform;
  await spend(platform, UPLOADS, userId);
  const fileId = await files.save(db, userId, await preparePhoto(bytes, LONGEST_SIDE_PX));
  const stored = await db
    .insertInto('aiPhotos')
    .values({ id, userId, fileId, createdAt: clock.now().toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (stored) return;
  await files.remove(db, [fileId]);
  await photoFileOf(db, userId, id);
}

export const readPhotos = ({ db, files }: Platform, userId: string, ids: string[]): Promise<Buffer[]> =>
  Promise.all(ids.map(async (id) => readFile(files.pathOf(await photoFileOf(db, userId, id)))));

/** Removes those photos that meet the condition and that no result shows. */
export async function removeUnusedPhotos({ db, files }: Platform, condition: RawBuilder<boolean>): Promise<void> {
  const isUnused = sql<boolean>`
    not exists (select from ai_checks where user_id = ai_photos.user_id and ai_photos.id = any(photo_ids))`;
  const photos = await db.selectFrom('aiPhotos').select('fileId').where(condition).where(isUnused).execute();
  const fileIds = photos.map(({ fileId }) => fileId);
  await files.remove(db, fileIds);
}

export const removeAbandonedPhotos = (platform: Platform): Promise<void> =>
  removeUnusedPhotos(platform, sql`created_at < ${instantAfter(platform.clock.now(), -DAY_MS)}`);
