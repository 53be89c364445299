import { stringify, type Options } from 'csv-stringify/sync';
import { sql, type Expression } from 'kysely';
import { isLiquid, type Fuel } from '@garage/core/garage/fuels';
import { fieldNames, vehicleName, type AnyRow, type Table, type Vehicle } from '@garage/core/garage/tables';
import type { Separator } from '@garage/core/imports/export/contracts';
import { toMajor } from '@garage/core/measures/money';
import { fromKm, fromLitres, KM_PER, LITRES_PER, roundTo, toKm, toLitres } from '@garage/core/measures/units';
import { inParts } from '../../../platform/cursor.ts';
import type { Transaction } from '../../../platform/database.ts';
import { rowColumns, synced } from '../../garage/tables.ts';
import { fieldColumnsOf, guardText, type FieldColumn } from './columns.ts';

export interface Exported {
  vehicles: Vehicle[];
  separator: Separator;
  /** Where each photo and document lies in the archive, by its id. */
  filePaths: Map<string, string>;
}

type Cell = string | number;
type Column = [header: string, cellOf: (row: AnyRow, vehicle: Vehicle) => Cell];

/** The text is held whole, so that a slow download does not keep a database connection. */
export async function csvOf(
  snapshot: Transaction,
  table: Table,
  { vehicles, separator, filePaths }: Exported,
): Promise<Buffer> {
  const columns = columnsOf(table, filePaths);
  const options: Options = {
    delimiter: separator === 'comma' ? ',' : ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n\t;]|,\D/,
    cast: { string: guardText, number: (value) => String(value).replace('.', separator === 'comma' ? '.' : ',') },
  };
  // The byte-order mark is what makes Excel read Georgian and Russian.
  const parts = [Buffer.from(stringify([columns.map(([header]) => header)], { ...options, bom: true }))];
  for (const vehicle of vehicles) {
    for await (const rows of inParts(snapshot, oldestFirst(snapshot, table, vehicle.id))) {
      const lines = rows.map((row) => columns.map(([, cellOf]) => cellOf(row, vehicle)));
      parts.push(Buffer.from(stringify(lines, options)));
    }
  }
  return Buffer.concat(parts);
}

function oldestFirst(snapshot: Transaction, table: Table, vehicleId: string): Expression<AnyRow> {
  const fields: string[] = fieldNames(table);
  const order = ['date', 'installedOn', 'dueDate', 'odometerKm'].filter((field) => fields.includes(field));
  return synced(snapshot)
    .selectFrom(table)
    .select(rowColumns(table))
    .where(table === 'vehicles' ? 'id' : 'vehicleId', '=', vehicleId)
    .orderBy(sql.join([...order, 'receivedAt'].map((field) => sql.ref(field))))
    .$castTo<AnyRow>();
}

function columnsOf(table: Table, filePaths: Exported['filePaths']): Column[] {
  const fields = fieldColumnsOf(table);
  const lastDistance = table === 'vehicles' ? undefined : fields.findLast(({ kind }) => kind === 'distance');
  const columns: Column[] = [['Vehicle', (_, vehicle) => vehicleName(vehicle)]];
  for (const column of fields) {
    columns.push([column.header, (row, vehicle) => written(column, row, vehicle, filePaths)]);
    if (column === lastDistance) columns.push(['Distance unit', (_, vehicle) => vehicle.distanceUnit]);
    if (column.kind === 'quantity') columns.push(['Quantity unit', quantityUnitOf]);
  }
  if (table === 'reminders') columns.push(['Reminder ID', ({ id }) => id]);
  return [...columns, ['Vehicle ID', (_, { id }) => id]];
}

const quantityUnitOf = ({ fuel }: AnyRow, { volumeUnit, cngUnit }: Vehicle): string =>
  fuel === 'electricity' ? 'kwh' : fuel === 'cng' ? cngUnit : volumeUnit;

/** Miles and gallons are written as the app shows them, unless only more digits would read back the same. */
function written({ field, kind }: FieldColumn, row: AnyRow, vehicle: Vehicle, filePaths: Exported['filePaths']): Cell {
  const value = row[field] ?? '';
  const { distanceUnit, volumeUnit } = vehicle;
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'string') return kind === 'file' ? (filePaths.get(value) ?? '') : value;
  if (kind === 'money') return toMajor(value, String(row.currency));
  if (kind === 'distance') {
    const shown = fromKm(value, distanceUnit);
    return toKm(shown, distanceUnit) === value ? shown : roundTo(value / KM_PER[distanceUnit], 1);
  }
  if (kind === 'quantity' && volumeUnit !== 'l' && isLiquid(row.fuel as Fuel)) {
    const shown = fromLitres(value, volumeUnit);
    return toLitres(shown, volumeUnit) === value ? shown : roundTo(value / LITRES_PER[volumeUnit], 8);
  }
  return value;
}
