import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import { inChunksOf } from '@garage/core/api/chunks';
import { isLiquid, type Fuel } from '@garage/core/garage/fuels';
import { vehicleName, type AnyRow, type Table, type Vehicle, type VehicleRecords } from '@garage/core/garage/tables';
import type { Separator } from '@garage/core/imports/export/contracts';
import { compareDays } from '@garage/core/measures/days';
import { toMajor } from '@garage/core/measures/money';
import { fromKm, fromLitres, KM_PER, LITRES_PER, roundTo, toKm, toLitres } from '@garage/core/measures/units';
import { fieldColumnsOf, guardText, type FieldColumn } from './columns.ts';

export interface Exported {
  garage: VehicleRecords[];
  separator: Separator;
  /** Where each photo and document lies in the archive, by its id. */
  filePaths: Map<string, string>;
}

type Cell = string | number;
type Column = [header: string, cellOf: (row: AnyRow, vehicle: Vehicle) => Cell];

const ROWS_AT_ONCE = 500;

export const csvOf = (table: Table, exported: Exported): Readable =>
  Readable.from(linesOf(table, exported), { objectMode: false });

async function* linesOf(table: Table, { garage, separator, filePaths }: Exported): AsyncGenerator<string> {
  const columns = columnsOf(table, filePaths);
  const options: Options = {
    delimiter: separator === 'comma' ? ',' : ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n\t;]|,\D/,
    cast: { string: guardText, number: (value) => String(value).replace('.', separator === 'comma' ? '.' : ',') },
  };
  // The byte-order mark is what makes Excel read Georgian and Russian.
  yield stringify([columns.map(([header]) => header)], { ...options, bom: true });
  for (const records of garage) {
    const rows = (table === 'vehicles' ? [records.vehicle] : records[table]) as AnyRow[];
    for (const chunk of inChunksOf(ROWS_AT_ONCE, rows.toSorted(oldestFirst))) {
      yield stringify(
        chunk.map((row) => columns.map(([, cellOf]) => cellOf(row, records.vehicle))),
        options,
      );
      await letOthersRun();
    }
  }
}

const dayOfRow = (row: AnyRow): string => String(row.date ?? row.installedOn ?? row.dueDate ?? row.receivedAt);
const oldestFirst = (a: AnyRow, b: AnyRow): number =>
  compareDays(dayOfRow(a), dayOfRow(b)) || Number(a.odometerKm ?? 0) - Number(b.odometerKm ?? 0);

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
