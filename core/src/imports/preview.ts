import { z } from 'zod';
import { CONSUMPTION_UNITS, DISTANCE_UNITS, VOLUME_UNITS } from '../measures/units.ts';
import { COLUMN_ROLES, importOptions } from './options.ts';

export const formatName = z.enum([
  'garage',
  'fuelio',
  'drivvo',
  'fuelly',
  'spritmonitor',
  'roadtrip',
  'lubelogger',
  'spreadsheet',
]);
export type FormatName = z.infer<typeof formatName>;

const totals = z.array(z.object({ minor: z.number(), currency: z.string() }));

const vehiclePreview = z.object({
  key: z.string(),
  /** Empty when the file names no vehicle. */
  name: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.number().nullable(),
  /** The owner's vehicle that the records would join, or null for a new one. */
  into: z.string().nullable(),
  newRecords: z.number(),
  distanceUnit: z.enum(DISTANCE_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  consumptionUnit: z.enum(CONSUMPTION_UNITS),
  // These cover the fill-ups alone.
  fills: z.number(),
  partialFills: z.number(),
  litres: z.number(),
  firstDate: z.string().nullable(),
  lastDate: z.string().nullable(),
  lowestOdometerKm: z.number().nullable(),
  highestOdometerKm: z.number().nullable(),
  averageLPer100Km: z.number().nullable(),
  fuelSpent: totals,
  services: z.number(),
  servicesSpent: totals,
  costs: z.number(),
  costsSpent: totals,
  /** Parts, reminders, documents and the rest, which only our own export holds. */
  otherRecords: z.number(),
});
export type VehiclePreview = z.infer<typeof vehiclePreview>;

const problem = z.object({
  /** The sheet of a workbook or the file in an archive; otherwise empty. */
  sheet: z.string(),
  line: z.number(),
  message: z.string(),
  /** False for a row that is doubted, and imported all the same. */
  skipped: z.boolean(),
});
export type Problem = z.infer<typeof problem>;

const question = z.object({
  /** The option that answers it. */
  option: importOptions.keyof(),
  message: z.string(),
  choices: z.array(z.string()),
  /** What the preview's figures rest on until it is answered. */
  assumed: z.string().nullable(),
});
export type Question = z.infer<typeof question>;

const tablePreview = z.object({
  title: z.string(),
  columns: z.array(z.object({ header: z.string(), example: z.string(), role: z.enum(COLUMN_ROLES).nullable() })),
});
export type TablePreview = z.infer<typeof tablePreview>;

export const preview = z.object({
  format: formatName,
  vehicles: z.array(vehiclePreview),
  /** `read` is the sum of the other three. `known` rows are in the garage already. */
  rows: z.object({ read: z.number(), imported: z.number(), known: z.number(), skipped: z.number() }),
  problems: z.array(problem),
  questions: z.array(question),
  answered: z.array(question),
  tables: z.array(tablePreview),
});
export type Preview = z.infer<typeof preview>;
