import type { Database, Transaction } from '../../../platform/database.ts';

export interface Skipped {
  /** Where to find it in the file. */
  row: string;
  reason: string;
}

export interface ImportReport {
  /** How many rows went in, by kind of provider or grade of fuel. */
  counts: Record<string, number>;
  skipped: Skipped[];
}

export interface ImportOptions {
  dryRun?: boolean;
}

export function countBy<Row>(rows: Row[], kindOf: (row: Row) => string): Record<string, number> {
  return Object.fromEntries([...Map.groupBy(rows, kindOf)].map(([kind, { length }]) => [kind, length]));
}

/** All or nothing. A dry run does the same work and takes it back, so it reports just what a real one would. */
export async function atomically<Result>(
  db: Database,
  { dryRun }: ImportOptions,
  work: (trx: Transaction) => Promise<Result>,
): Promise<Result> {
  if (!dryRun) return db.transaction().execute(work);
  const trx = await db.startTransaction().execute();
  return work(trx).finally(() => trx.rollback().execute());
}

const figure = (count: number): string => count.toLocaleString('en');

export function describeReport({ counts, skipped }: ImportReport, { dryRun }: ImportOptions): string {
  const imported = Object.values(counts).reduce((sum, count) => sum + count, 0);
  return [
    `Rows read: ${figure(imported + skipped.length)}`,
    `${dryRun ? 'Would import' : 'Imported'}: ${figure(imported)}`,
    ...Object.entries(counts)
      .map(([kind, count]) => `  ${kind}: ${figure(count)}`)
      .sort(),
    `Skipped: ${figure(skipped.length)}`,
    ...[...Map.groupBy(skipped, ({ reason }) => reason)].map(
      ([reason, rows]) => `  ${reason} (${figure(rows.length)}): ${rows.map(({ row }) => row).join(', ')}`,
    ),
    ...(dryRun ? ['This was a dry run. Nothing was changed.'] : []),
  ].join('\n');
}
