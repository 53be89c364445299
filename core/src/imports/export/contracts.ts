import { z } from 'zod';
import { endpoint } from '../../api/endpoint.ts';
import { id } from '../../api/fields.ts';
import { TABLES, type Table } from '../../garage/tables.ts';

export const CSV_NAMES: Record<Table, string> = {
  vehicles: 'vehicles.csv',
  fuelLogs: 'fuel.csv',
  serviceRecords: 'service.csv',
  parts: 'parts.csv',
  costs: 'costs.csv',
  reminders: 'reminders.csv',
  documents: 'documents.csv',
  modifications: 'modifications.csv',
  resaleEntries: 'resale.csv',
};

const exportQuery = z.object({
  /** Left out, the whole garage. */
  vehicleId: id.optional(),
  /** Semicolons come with decimal commas, as spreadsheets set to Georgian or Russian expect. */
  separator: z.enum(['comma', 'semicolon']).default('comma'),
});
export type Separator = z.infer<typeof exportQuery>['separator'];

export const exportArchive = endpoint({
  method: 'GET',
  path: '/exports/archive',
  summary: 'Download a ZIP archive of every record, document and photo',
  query: exportQuery,
});

export const exportTable = endpoint({
  method: 'GET',
  path: '/exports/tables/:table',
  summary: 'Download one kind of record as CSV',
  params: z.object({ table: z.enum(TABLES) }),
  query: exportQuery,
});
