import type { JSONColumnType, Kysely } from 'kysely';
import type { Refusal } from '@garage/core/garage/contracts';
import { fieldNames, provenance, type AnyRow, type Row, type Table } from '@garage/core/garage/tables';
import type { Day } from '@garage/core/measures/days';
import type { Instant } from '@garage/core/measures/time';
import type { Database } from '../../platform/database.ts';

type SyncedTables = { [T in Table]: Row<T> & { ownerId: string; counter: number } };

export interface Retraction {
  vehicleId: string;
  tableName: Table;
  recordId: string;
  /** A deleted record, a replaced reading, or a change to the vehicle's field of that name. */
  kind: 'deleted' | 'replaced' | 'vin' | 'chassisNumber';
  date: Day | null;
  odometerKm: number | null;
  stoodSince: Instant;
  retractedAt: Instant;
}

declare module '../../platform/database.ts' {
  interface Tables extends SyncedTables {
    garageHeads: { ownerId: string; counter: number };
    garageCommits: {
      ownerId: string;
      counter: number;
      batchId: string | null;
      refusals: JSONColumnType<Refusal[] | null, string | undefined>;
    };
    tombstones: { id: string; tableName: Table; ownerId: string; counter: number };
    vehicleFiles: { id: string; vehicleId: string; storedFileId: string };
    retractions: Retraction;
  }
}

/** The database as sync sees it: nine tables that it treats alike. */
export const synced = (db: Database): Kysely<Record<Table, AnyRow>> => db as never;

/** The columns of a table that leave the server. */
export const rowColumns = (table: Table): string[] => ['id', ...fieldNames(table), ...Object.keys(provenance.shape)];
