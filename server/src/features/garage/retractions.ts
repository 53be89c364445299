import { inChunksOf } from '@garage/core/api/chunks';
import { vehicleIdOf, type AnyRow, type Table } from '@garage/core/garage/tables';
import type { Day } from '@garage/core/measures/days';
import type { Instant } from '@garage/core/measures/time';
import type { Transaction } from '../../platform/database.ts';
import { anyOf } from '../../platform/reading.ts';
import type { Commit } from './commits.ts';
import type { Retraction } from './tables.ts';

const readingOf = (row: AnyRow): number | null => (row.odometerKm ?? row.typedOdometerKm ?? null) as number | null;

/** Any change counts: a reading that was raised a little and then deleted would otherwise never have stood. */
export const changesReading = (before: AnyRow, after: AnyRow): boolean => readingOf(after) !== readingOf(before);

/** Remembers what the rows said, so that a vehicle's history cannot be tidied without trace. */
export async function noteRetractions(
  { trx, at }: Commit,
  table: Table,
  kind: Retraction['kind'],
  rows: AnyRow[],
): Promise<void> {
  const changedAt = await lastChanges(trx, table, ['deleted', 'replaced'], rows);
  const retractions = rows.map((row): Retraction => ({
    vehicleId: vehicleIdOf(table, row),
    tableName: table,
    recordId: row.id,
    kind,
    date: (row.date ?? row.typedOdometerOn ?? row.installedOn ?? null) as Day | null,
    odometerKm: readingOf(row),
    // Not the row's `editedAt`, which an edit to its notes would move.
    stoodSince: changedAt.get(row.id) ?? String(row.receivedAt),
    retractedAt: at,
  }));
  for (const chunk of inChunksOf(1000, retractions)) await trx.insertInto('retractions').values(chunk).execute();
}

const bareNumber = (written: unknown): string =>
  String(written)
    .toUpperCase()
    .replace(/[\s\p{P}]/gu, '');

/** Remembers when a VIN or chassis number changed, so that a history cannot pass for another car's. Not what it was. */
export async function noteIdentityChanges({ trx, at }: Commit, before: AnyRow, after: AnyRow): Promise<void> {
  for (const kind of ['vin', 'chassisNumber'] as const) {
    const old = bareNumber(before[kind]);
    if (old === bareNumber(after[kind])) continue;
    const changedAt = await lastChanges(trx, 'vehicles', [kind], [before]);
    const retraction: Retraction = {
      vehicleId: before.id,
      tableName: 'vehicles',
      recordId: before.id,
      kind,
      date: null,
      odometerKm: null,
      // An empty field never stood. Filling it in is noted because the new number stands from then.
      stoodSince: old ? (changedAt.get(before.id) ?? String(before.receivedAt)) : at,
      retractedAt: at,
    };
    await trx.insertInto('retractions').values(retraction).execute();
  }
}

async function lastChanges(
  trx: Transaction,
  table: Table,
  kinds: Retraction['kind'][],
  rows: AnyRow[],
): Promise<Map<string, Instant>> {
  const changes = await trx
    .selectFrom('retractions')
    .select(({ fn }) => ['recordId', fn.max('retractedAt').as('at')])
    .where('recordId', '=', anyOf(rows.map(({ id }) => id)))
    .where('tableName', '=', table)
    .where('kind', 'in', kinds)
    .groupBy('recordId')
    .execute();
  return new Map(changes.map(({ recordId, at }) => [recordId, at]));
}
