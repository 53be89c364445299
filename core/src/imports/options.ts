import { z } from 'zod';
import { id } from '../api/fields.ts';
import { FUELS } from '../garage/fuels.ts';
import { recordSchemas } from '../garage/records.ts';
import { currency } from '../measures/money.ts';
import { DISTANCE_UNITS, VOLUME_UNITS } from '../measures/units.ts';

export const IMPORT_LIMITS = {
  tableMb: 12,
  /** A workbook's or an archive's tables, once unpacked. */
  unpackedMb: 30,
  archiveMb: 500,
  rows: 60_000,
  columns: 100,
  tables: 100,
  vehicles: 100,
} as const;

export const megabytes = (count: number): number => count * 1024 * 1024;

/** What a column can hold. */
export const COLUMN_ROLES = [
  'date',
  'odometer',
  'quantity',
  'total',
  'unitPrice',
  'currency',
  'quantityUnit',
  'fuel',
  'full',
  'partial',
  'missed',
  'title',
  'category',
  'place',
  'notes',
  'vehicle',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Each applies only where the file itself does not say. */
export const answers = z.object({
  dateOrder: z.enum(DATE_ORDERS),
  distance: z.enum(DISTANCE_UNITS),
  volume: z.enum(VOLUME_UNITS),
  fuel: z.enum(FUELS),
  price: z.enum(['total', 'unitPrice']),
  loneSeparator: z.enum(['thousands', 'decimal']),
  currency,
});
export type Answers = z.infer<typeof answers>;

export const vehicleDetails = recordSchemas.vehicles.pick({ make: true, model: true, year: true });

const vehicleChoice = vehicleDetails.partial().extend({
  /** As the preview gives it. A file that names no vehicle has the empty key. */
  key: z.string().max(200).default(''),
  /** Left out, the records go to the vehicle that matches, or else to a new one. */
  into: z.union([id, z.literal('new')]).optional(),
});
export type VehicleChoice = z.infer<typeof vehicleChoice>;

const columnChoice = z.object({ table: z.int().min(0), column: z.int().min(0), role: z.enum(COLUMN_ROLES).nullable() });

export const importOptions = z.strictObject({
  ...answers.partial().shape,
  /** Corrections to the preview's `tables`, by position. An empty list confirms them. */
  columns: z.array(columnChoice).max(1000).optional(),
  vehicles: z.array(vehicleChoice).max(IMPORT_LIMITS.vehicles).optional(),
});
export type ImportOptions = z.infer<typeof importOptions>;
