import { z } from 'zod';
import type { ApiClient } from '@garage/core/api/client';
import { rowSchema, TABLES, type AnyRow, type Table } from '@garage/core/garage/tables';
import type { DeviceFiles } from '../../platform/files/types';
import type { Batch, DatabaseDefinition, LocalDatabase } from '../localDatabase';

const id = z.string();
const table = z.enum(TABLES);

/** Tables that never leave the device. */
const bookkeeping = {
  /** One row: whose garage this is, and how far it has synced. */
  syncState: z.object({ id, owner: z.string(), cursor: z.number(), seen: z.number() }),
  /** Frozen batches of changes, as JSON, that the server has not answered yet. */
  outbox: z.object({ id, position: z.number(), changes: z.string() }),
  /** Records that the owner deleted, hidden at once and sent when Undo lapses. */
  deletions: z.object({ id, table, sendAt: z.number() }),
  /** Files that the server does not have yet. */
  uploads: z.object({ id, table, recordId: id }),
  /** What the server would not take: the record as JSON, and the fields that the owner had changed. */
  attention: z.object({ id, table, record: z.string(), changed: z.string(), reason: z.string() }),
};

export const garageDatabase: DatabaseDefinition = {
  name: 'garage',
  version: 1,
  migrations: [],
  tables: { ...Object.fromEntries(TABLES.map((name) => [name, rowSchema(name)])), ...bookkeeping },
};

/** A record with WatermelonDB's marks: whether the server has it, and which fields changed since. */
export type TrackedRow = AnyRow & { _status: 'created' | 'updated' | 'synced'; _changed: string };

export type GarageRows = Record<Table, TrackedRow> & {
  [Name in keyof typeof bookkeeping]: z.infer<(typeof bookkeeping)[Name]>;
};
export type GarageBatch = Batch<GarageRows>;

/** All that the garage needs of a device. */
export interface Garage {
  db: LocalDatabase<GarageRows>;
  files: DeviceFiles;
  api: ApiClient;
  newId: () => string;
  now: () => number;
}
