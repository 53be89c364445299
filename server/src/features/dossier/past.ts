import { sql } from 'kysely';
import { DAYS_TO_CORRECT_TYPO } from '@garage/core/dossier/provenance';
import type { VehiclePast } from '@garage/core/dossier/schemas';
import { compareDays } from '@garage/core/measures/days';
import { localDayOf } from '@garage/core/measures/localTime';
import type { Database } from '../../platform/database.ts';

// Ten years of weekly fill-ups. Undoing an import can withdraw a hundred times as many.
const MOST_WITHDRAWN = 500;

/** The caller has checked who may see the vehicle. */
export async function pastOf(db: Database, vehicleId: string): Promise<VehiclePast> {
  const changes = await db
    .selectFrom('ownerChanges')
    .select('changedAt')
    .where('vehicleId', '=', vehicleId)
    .orderBy('changedAt')
    .execute();

  const retractions = db.selectFrom('retractions').where('vehicleId', '=', vehicleId);
  const fittedParts = db
    .selectFrom('parts')
    .select('id')
    .where('vehicleId', '=', vehicleId)
    .where('installedOn', 'is not', null);
  const removed = await retractions
    .select(({ fn }) => fn.count<number>('recordId').distinct().as('count'))
    .where('kind', '=', 'deleted')
    .where('tableName', 'in', ['serviceRecords', 'parts', 'modifications', 'costs'])
    // A part with no day was never fitted, so it never stood in the timeline.
    .where('date', 'is not', null)
    .where((eb) => eb('tableName', '!=', 'parts').or('recordId', 'not in', fittedParts))
    .executeTakeFirstOrThrow();
  const late = retractions.where(
    sql<boolean>`retracted_at - stood_since >= make_interval(days => ${DAYS_TO_CORRECT_TYPO})`,
  );
  const withdrawn = await late
    .select((eb) => ['date', 'stoodSince', 'retractedAt', eb.ref('odometerKm').$notNull().as('km')])
    .select(({ fn }) => fn.countAll<number>().over().as('total'))
    .where('odometerKm', 'is not', null)
    .orderBy('odometerKm', 'desc')
    .orderBy('date')
    .limit(MOST_WITHDRAWN)
    .execute();
  const renumbered = await late
    .select('retractedAt')
    .where('kind', 'in', ['vin', 'chassisNumber'])
    .orderBy('retractedAt')
    .execute();

  return {
    ownerChanges: changes.map(({ changedAt }) => changedAt),
    identityChanges: [...new Set(renumbered.map(({ retractedAt }) => localDayOf(retractedAt)))],
    removedEntries: removed.count,
    withdrawnReadings: withdrawn
      .map(({ date, km, stoodSince, retractedAt }) => ({
        date: date ?? localDayOf(stoodSince),
        km,
        withdrawnOn: localDayOf(retractedAt),
      }))
      .sort((a, b) => compareDays(a.date, b.date)),
    uncheckedReadings: (withdrawn[0]?.total ?? 0) - withdrawn.length,
  };
}
