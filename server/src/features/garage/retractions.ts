import { inChunksOf } from '@garage/core/api/chunks';
import { vehicleIdOf, type AnyRow, type Table } from '@garage/core/garage/tables';
import type { Day } from '@garage/core/measures/days';
import type { Commit } from './commits.ts';
import type { Retraction } from './tables.ts';

const readingOf = (row: AnyRow): number | null => (row.odometerKm ?? row.typedOdometerKm ?? null) as number | null;

export const lowersReading = (before: AnyRow, after: AnyRow): boolean =>
  (readingOf(after) ?? -1) < (readingOf(before) ?? -1);

/** Remembers what the rows said, so that a vehicle's history cannot be tidied without trace. */
export async function noteRetractions(
  { trx, at }: Commit,
  table: Table,
  kind: Retraction['kind'],
  rows: AnyRow[],
): Promise<void> {
  const retractions = rows.map((row): Retraction => ({
    vehicleId: vehicleIdOf(table, row),
    tableName: table,
    kind,
    date: (row.date ?? row.typedOdometerOn ?? row.installedOn ?? null) as Day | null,
    odometerKm: readingOf(row),
    stoodSince: String(row.receivedAt),
    retractedAt: at,
  }));
  for (const chunk of inChunksOf(1000, retractions)) await trx.insertInto('retractions').values(chunk).execute();
}
