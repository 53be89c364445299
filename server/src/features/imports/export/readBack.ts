import { posix } from 'node:path';
import { MAX_FILE_BYTES } from '@garage/core/api/uploads';
import { TABLES, type FieldValue, type Table } from '@garage/core/garage/tables';
import { importErrors } from '@garage/core/imports/contracts';
import { IMPORT_LIMITS, megabytes } from '@garage/core/imports/options';
import { minorDigits, toMinor } from '@garage/core/measures/money';
import { KM_PER, toLitres } from '@garage/core/measures/units';
import { unitsIn } from '../cells/units.ts';
import { flagNamed, squashed } from '../cells/words.ts';
import type { OpenedFile } from '../files/openFile.ts';
import type { Sheet } from '../files/sheet.ts';
import { NO_ID, validRow, type Drafts, type DraftVehicle } from '../reading/drafts.ts';
import { Grid } from '../reading/grid.ts';
import type { Reading } from '../reading/reading.ts';
import { readRows, Unreadable, type Row } from '../reading/row.ts';
import { fieldColumnsOf, unguardText, type FieldColumn } from './columns.ts';

type FoundColumn = FieldColumn & { index: number };

interface ExportedTable {
  table: Table;
  grid: Grid;
  columns: FoundColumn[];
}

const MOST_LINES_ABOVE_HEADER = 10;

/** Recognises a table of our own export by its headers, whatever the file is called by now. */
export function exportedTableOf({ name, lines }: Sheet): ExportedTable | undefined {
  const header = lines.slice(0, MOST_LINES_ABOVE_HEADER).find(({ cells }) => cells.map(squashed).includes('vehicleid'));
  if (!header) return undefined;
  const grid = new Grid(name, '', header, lines.slice(lines.indexOf(header) + 1));
  return TABLES.map((table) => ({
    table,
    grid,
    columns: fieldColumnsOf(table).map((column) => ({ ...column, index: grid.keys.indexOf(squashed(column.header)) })),
  })).find(({ columns }) => columns.every(({ index }) => index >= 0));
}

export function readExport(
  reading: Reading,
  drafts: Drafts,
  tables: ExportedTable[],
  enclosed: OpenedFile['enclosed'],
): void {
  const { i18n } = reading;
  reading.settleDateOrder(
    tables.flatMap(({ grid, columns }) =>
      columns.flatMap(({ kind, index }) => (kind === 'day' ? grid.column(index) : [])),
    ),
  );
  let attachedBytes = 0;

  for (const { table, grid, columns } of tables) {
    const indexOf = (field: string): number => columns.find((column) => column.field === field)?.index ?? -1;
    const fileColumn = columns.find(({ kind }) => kind === 'file')?.index ?? -1;

    readRows(reading, grid, (row) => {
      const name = unguardText(grid.cell(row.line, 'vehicle'));
      const vehicle = drafts.vehicle(
        grid.cell(row.line, 'vehicleid').toLowerCase().slice(0, NO_ID.length) || squashed(name),
        name,
      );
      const fields = Object.fromEntries(columns.map((column) => [column.field, valueOf(row, column, vehicle)]));
      const valid = validRow(row, table, fields, indexOf);

      const path = row.text(fileColumn) && posix.join(posix.dirname(grid.sheet), row.text(fileColumn));
      const bytes = enclosed.get(path) ?? Infinity;
      const filePath = bytes <= MAX_FILE_BYTES ? path : undefined;
      if (filePath && (attachedBytes += bytes) > megabytes(IMPORT_LIMITS.archiveMb))
        throw importErrors.file_too_large();

      if (table === 'vehicles') {
        if (path && !filePath) row.doubts.push(i18n._('The photo is not in the archive, or is too large.'));
        Object.assign(vehicle, { facts: valid, place: row.place, photoPath: filePath });
      } else if (table === 'documents' && !filePath) {
        throw new Unreadable(i18n._('The file of this document is not in the archive, or is too large.'));
      } else {
        vehicle.records.push({
          table,
          row: valid,
          place: row.place,
          filePath,
          exportedId: grid.cell(row.line, 'reminderid'),
        });
      }
    });
  }
}

function valueOf(row: Row, { kind, index }: FoundColumn, vehicle: DraftVehicle): FieldValue {
  const text = row.text(index);
  switch (kind) {
    case 'text':
      return unguardText(text);
    case 'word':
      return text.toLowerCase();
    case 'code':
      return text.toUpperCase();
    case 'day':
      return row.day(index);
    case 'count':
      return row.amount(index)?.asThousands ?? null;
    case 'flag':
      return flagNamed(text, 'full') ?? row.refuse(index);
    case 'file':
      return NO_ID;
    case 'money':
      return minorUnitsIn(row, index);
    case 'distance':
      return kilometresIn(row, index, vehicle);
    case 'quantity':
      return quantityIn(row, index, vehicle);
  }
}

// We write no thousands, but a spreadsheet may have added them. Few currencies have three decimals.
function minorUnitsIn(row: Row, index: number): number | null {
  const currency = row.grid.cell(row.line, 'currency').toUpperCase();
  const amount = row.amount(index);
  return amount && toMinor(minorDigits(currency) === 3 ? amount.asDecimal : amount.asThousands, currency);
}

function kilometresIn(row: Row, index: number, { facts }: DraftVehicle): number | null {
  const amount = row.amount(index);
  if (!amount) return null;
  const unitColumn = row.grid.keys.indexOf('distanceunit');
  const unit = amount.units.distance ?? unitsIn(row.text(unitColumn)).distance ?? refuseUnit(row, index);
  facts.distanceUnit ??= unit;
  return Math.round(amount.asThousands * KM_PER[unit]);
}

function quantityIn(row: Row, index: number, { facts }: DraftVehicle): number | null {
  const amount = row.amount(index);
  if (!amount) return null;
  const unit = amount.units.measure ?? unitsIn(row.grid.cell(row.line, 'quantityunit')).measure;
  if (unit === undefined || unit === 'gal') return refuseUnit(row, index);
  if (unit === 'kg' || unit === 'm3') facts.cngUnit ??= unit;
  else if (unit !== 'kwh') facts.volumeUnit ??= unit;
  return unit === 'us_gal' || unit === 'uk_gal' ? toLitres(amount.asDecimal, unit) : amount.asDecimal;
}

function refuseUnit(row: Row, index: number): never {
  const { i18n } = row;
  throw new Unreadable(
    i18n._('The row does not say which unit “{value}” in the column “{column}” is in.', row.quote(index)),
  );
}
