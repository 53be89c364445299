import { sql } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { vehicleIdOf, type AnyRow, type Table } from '@garage/core/garage/tables';
import { DAY_MS, instantAfter } from '@garage/core/measures/time';
import type { Database, Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { anyOf } from '../../platform/reading.ts';
import { preparePhotoOrPdf } from '../../platform/uploads.ts';
import { beginCommits } from './commits.ts';
import { ownedVehicle } from './reads.ts';

/** Whether a user may read an owner's garage. */
export type MayViewGarage = (db: Database, userId: string, ownerId: string) => Promise<boolean>;

const isUnused = sql<boolean>`
  not exists (select from documents where file_id = vehicle_files.id and vehicle_id = vehicle_files.vehicle_id)
  and not exists (select from vehicles where photo_id = vehicle_files.id and id = vehicle_files.vehicle_id)`;

/** Stores a file once, however often the device sends it. */
export async function storeVehicleFile(
  { db, files, clock }: Platform,
  ownerId: string,
  { vehicleId, fileId }: { vehicleId: string; fileId: string },
  bytes: Buffer,
): Promise<void> {
  await ownedVehicle(db, ownerId, vehicleId);
  const upload = await preparePhotoOrPdf(bytes);
  await db.transaction().execute(async (trx) => {
    await beginCommits(trx, [ownerId], clock.now());
    await ownedVehicle(trx, ownerId, vehicleId);
    const known = await trx.selectFrom('vehicleFiles').select('vehicleId').where('id', '=', fileId).executeTakeFirst();
    if (known?.vehicleId === vehicleId) return;
    if (known) throw errors.not_found();
    await trx
      .insertInto('vehicleFiles')
      .values({ id: fileId, vehicleId, storedFileId: await files.save(trx, ownerId, upload) })
      .execute();
  });
}

/** The stored file behind a vehicle's photo or document, if the user may see it. */
export async function readableFile(
  db: Database,
  userId: string,
  fileId: string,
  mayViewGarage: MayViewGarage,
): Promise<string> {
  const file = await db
    .selectFrom('vehicleFiles')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleFiles.vehicleId')
    .select(['storedFileId', 'ownerId'])
    .where('vehicleFiles.id', '=', fileId)
    .executeTakeFirst();
  if (!file || !(await mayViewGarage(db, userId, file.ownerId))) throw errors.not_found();
  return file.storedFileId;
}

/** Ends all access to the files that these rows named, unless a record still uses them. */
export async function releaseFiles(trx: Transaction, table: Table, rows: AnyRow[]): Promise<void> {
  const ids = rows.map((row) => row.fileId ?? row.photoId).filter((id) => typeof id === 'string');
  if (ids.length === 0) return;
  await trx
    .deleteFrom('vehicleFiles')
    .where('id', '=', anyOf(ids))
    .where('vehicleId', '=', anyOf(rows.map((row) => vehicleIdOf(table, row))))
    .where(isUnused)
    .execute();
}

/** Lets go of files whose records never arrived. */
export async function releaseAbandonedFiles({ db, clock }: Platform): Promise<void> {
  const old = db
    .selectFrom('storedFiles')
    .select('id')
    .where('createdAt', '<', instantAfter(clock.now(), -30 * DAY_MS));
  await db.deleteFrom('vehicleFiles').where('storedFileId', 'in', old).where(isUnused).execute();
}

export async function moveFiles(trx: Transaction, vehicleId: string, ownerId: string): Promise<void> {
  await trx.deleteFrom('vehicleFiles').where('vehicleId', '=', vehicleId).where(isUnused).execute();
  const ofVehicle = trx.selectFrom('vehicleFiles').select('storedFileId').where('vehicleId', '=', vehicleId);
  await trx.updateTable('storedFiles').set({ ownerId }).where('id', 'in', ofVehicle).execute();
}
