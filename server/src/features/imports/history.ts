import { errors } from '@garage/core/api/errors';
import { CHILD_TABLES } from '@garage/core/garage/tables';
import type { PastImport } from '@garage/core/imports/contracts';
import { DAY_MS, instantAfter } from '@garage/core/measures/time';
import type { Database } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { beginCommits, type Commit } from '../garage/commits.ts';
import { synced } from '../garage/tables.ts';
import { deleteRows } from '../garage/writes.ts';
import type { ImportBatch } from './tables.ts';

const SUMMARY = ['id', 'fileName', 'format', 'records', 'importedAt'] as const;
const MOST_LISTED = 50;
/** An import that is undone this soon was a mistake, and not a part of the vehicle's history. */
const TRACELESS_UNDO_MS = DAY_MS;

export const findImport = (db: Database, ownerId: string, id: string): Promise<PastImport | undefined> =>
  db.selectFrom('imports').select(SUMMARY).where('ownerId', '=', ownerId).where('id', '=', id).executeTakeFirst();

export const latestImports = (db: Database, ownerId: string): Promise<PastImport[]> =>
  db
    .selectFrom('imports')
    .select(SUMMARY)
    .where('ownerId', '=', ownerId)
    .where('id', 'in', (eb) =>
      eb
        .selectFrom('importBatches')
        .innerJoin('vehicles', 'vehicles.id', 'importBatches.vehicleId')
        .select('importId')
        .where('vehicles.ownerId', '=', ownerId),
    )
    .orderBy('importedAt', 'desc')
    .limit(MOST_LISTED)
    .execute();

export function undoImport({ db, clock }: Platform, ownerId: string, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const [commit] = await beginCommits(trx, [ownerId], clock.now());
    const past = await findImport(trx, ownerId, id);
    if (!past) throw errors.not_found();

    const batches = await trx.deleteFrom('importBatches').where('importId', '=', id).returningAll().execute();
    for (const [vehicleId, ofVehicle] of Map.groupBy(batches, (batch) => batch.vehicleId)) {
      await removeBatches(commit, vehicleId, ofVehicle);
      if (commit.at > instantAfter(past.importedAt, TRACELESS_UNDO_MS)) continue;
      await trx
        .deleteFrom('retractions')
        .where('vehicleId', '=', vehicleId)
        .where('stoodSince', '=', past.importedAt)
        .where('retractedAt', '=', commit.at)
        .execute();
    }
  });
}

/** A vehicle that the import made goes too, unless it has gained other records since. */
async function removeBatches(commit: Commit, vehicleId: string, batches: ImportBatch[]): Promise<void> {
  const ofRecords = batches.filter(({ tableName }) => tableName !== 'vehicles');
  const madeVehicle = ofRecords.length < batches.length;
  if (madeVehicle && (await holdsOnly(commit, vehicleId, new Set(ofRecords.flatMap(({ ids }) => ids))))) {
    await deleteRows(commit, 'vehicles', [vehicleId]);
  } else {
    for (const { tableName, ids } of ofRecords) await deleteRows(commit, tableName, ids);
  }
}

async function holdsOnly({ trx }: Commit, vehicleId: string, imported: Set<string>): Promise<boolean> {
  for (const table of CHILD_TABLES) {
    const rows = await synced(trx).selectFrom(table).select('id').where('vehicleId', '=', vehicleId).execute();
    if (rows.some(({ id }) => !imported.has(id))) return false;
  }
  return true;
}
