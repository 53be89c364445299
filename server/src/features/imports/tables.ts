import type { Table } from '@garage/core/garage/tables';
import type { PastImport } from '@garage/core/imports/contracts';

export interface ImportBatch {
  vehicleId: string;
  tableName: Table;
  ids: string[];
  fingerprints: string[];
}

declare module '../../platform/database.ts' {
  interface Tables {
    imports: PastImport & { ownerId: string };
    importBatches: ImportBatch & { importId: string };
  }
}
