import { ApiError } from '@garage/core/api/errors';
import { CHILD_TABLES, type AnyRow } from '@garage/core/garage/tables';
import type { Preview } from '@garage/core/imports/preview';
import { dayOf } from '@garage/core/measures/days';
import { inParts } from '../../platform/cursor.ts';
import type { Database, Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { anyOf, inSnapshot } from '../../platform/reading.ts';
import { inWorker } from '../../platform/workers.ts';
import { vehiclesOf } from '../garage/reads.ts';
import { synced } from '../garage/tables.ts';
import { fingerprintOf, IDENTIFYING_FIELDS } from './fingerprints.ts';
import type planImport from './plan/planImport.ts';
import type { Plan, PlanRequest } from './plan/planImport.ts';
import type { KnownVehicle } from './plan/targets.ts';
import type { UploadedFile } from './upload.ts';

const PLANNER = new URL('./plan/planImport.ts', import.meta.url);

/** Works out, on another thread, what the file would add to the garage as it stands. */
export async function planFor(
  { db, clock }: Platform,
  ownerId: string,
  { path, options }: UploadedFile,
  purpose: PlanRequest['purpose'],
): Promise<Plan> {
  const owner = db.selectFrom('profiles').select('language').where('id', '=', ownerId);
  const { language } = await owner.executeTakeFirstOrThrow();
  const garage = await inSnapshot(db, (snapshot) => knownVehicles(snapshot, ownerId));
  const request = { path, options, purpose, language, garage, today: dayOf(clock.now()) };
  const result = await inWorker<typeof planImport>(PLANNER, request);
  if ('refusal' in result) throw new ApiError(...result.refusal);
  return result;
}

export const previewFile = async (platform: Platform, ownerId: string, upload: UploadedFile): Promise<Preview> =>
  (await planFor(platform, ownerId, upload, 'preview')).preview;

async function knownVehicles(snapshot: Transaction, ownerId: string): Promise<KnownVehicle[]> {
  const vehicles = await vehiclesOf(snapshot, ownerId);
  const known = new Map(vehicles.map((vehicle): [string, KnownVehicle] => [vehicle.id, { vehicle, fingerprints: [] }]));
  const edited = new Map<string, string>();

  for (const table of CHILD_TABLES) {
    const records = synced(snapshot)
      .selectFrom(table)
      .select(['id', 'vehicleId', 'editedAt', ...IDENTIFYING_FIELDS[table]])
      .where('ownerId', '=', ownerId)
      .$castTo<AnyRow>();
    for await (const rows of inParts(snapshot, records)) {
      for (const row of rows) {
        const fingerprint = fingerprintOf(table, row);
        known.get(String(row.vehicleId))?.fingerprints.push(fingerprint);
        if (row.editedAt) edited.set(row.id, fingerprint);
      }
    }
  }
  if (edited.size > 0) await addOriginals(snapshot, known, edited);
  return [...known.values()];
}

/** A record that was corrected after its import still stands for the row that it came from. */
async function addOriginals(
  db: Database,
  known: Map<string, KnownVehicle>,
  edited: Map<string, string>,
): Promise<void> {
  const batches = db
    .selectFrom('importBatches')
    .selectAll()
    .where('vehicleId', '=', anyOf([...known.keys()]));
  for (const { vehicleId, ids, fingerprints } of await batches.execute()) {
    const originals = fingerprints.filter((original, index) => (edited.get(ids[index] ?? '') ?? original) !== original);
    known.get(vehicleId)?.fingerprints.push(...originals);
  }
}
