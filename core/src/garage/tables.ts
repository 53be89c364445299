import { z } from 'zod';
import { id, instant } from '../api/fields.ts';
import { recordSchemas } from './records.ts';

export type Table = keyof typeof recordSchemas;
export type ChildTable = Exclude<Table, 'vehicles'>;

/** Parents first. */
export const TABLES = Object.keys(recordSchemas) as [Table, ...Table[]];
export const CHILD_TABLES = TABLES.filter((table) => table !== 'vehicles');

/** What the server attests about a record. A device can set none of it; until the first sync it is null. */
export const provenance = z.object({
  receivedAt: instant.nullable(),
  editedAt: instant.nullable(),
  origin: z.enum(['owner', 'import', 'workshop']).nullable(),
});
export type Provenance = z.infer<typeof provenance>;
export type Origin = NonNullable<Provenance['origin']>;

export type Fields<T extends Table> = z.infer<(typeof recordSchemas)[T]>;
export type Row<T extends Table> = { [K in T]: Fields<K> & Provenance & { id: string } }[T];

export type Vehicle = Row<'vehicles'>;
export type FuelLog = Row<'fuelLogs'>;
export type Reminder = Row<'reminders'>;

/** A vehicle with all its records: what screens, rules, the dossier and exports work on. */
export type VehicleRecords = { vehicle: Vehicle } & { [T in ChildTable]: Row<T>[] };

export const fieldNames = (table: Table): string[] => Object.keys(recordSchemas[table].shape);

/** Builds an object with an entry for each table of a vehicle's records. */
export const perChildTable = <V>(valueOf: (table: ChildTable) => V): Record<ChildTable, V> =>
  Object.fromEntries(CHILD_TABLES.map((table) => [table, valueOf(table)])) as Record<ChildTable, V>;

export const withoutRecords = (vehicle: Vehicle): VehicleRecords => ({ vehicle, ...perChildTable(() => []) });

export const vehicleName = ({ year, make, model }: Pick<Vehicle, 'year' | 'make' | 'model'>): string =>
  `${year} ${make} ${model}`;

export type FieldValue = string | number | boolean | null;

/** A row of any table, for the code that moves rows without reading them. */
export type AnyRow = { id: string } & Record<string, FieldValue>;

export const rowSchema = (table: Table): z.ZodObject =>
  z.object({ id, ...recordSchemas[table].shape, ...provenance.shape });

export const vehicleIdOf = (table: Table, row: AnyRow): string =>
  table === 'vehicles' ? row.id : String(row.vehicleId);

/** The named fields of a row; by default, all that an owner may write. */
export const fieldsOf = (table: Table, row: AnyRow, names = fieldNames(table)): Record<string, FieldValue> =>
  Object.fromEntries(names.map((name) => [name, row[name] ?? null]));
