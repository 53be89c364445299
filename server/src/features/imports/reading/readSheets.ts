import { importErrors } from '@garage/core/imports/contracts';
import { IMPORT_LIMITS, type Answers } from '@garage/core/imports/options';
import type { FormatName } from '@garage/core/imports/preview';
import { squashed } from '../cells/words.ts';
import { exportedTableOf, readExport } from '../export/readBack.ts';
import type { OpenedFile } from '../files/openFile.ts';
import { formatOf } from '../formats/formats.ts';
import { Drafts, type DraftVehicle } from './drafts.ts';
import { gridsOf } from './findGrids.ts';
import type { Grid } from './grid.ts';
import { mapColumns, type Mapping } from './mapping.ts';
import type { Reading } from './reading.ts';
import { recordOf } from './records.ts';
import { readRows, shortened, Unreadable, type Row } from './row.ts';
import { vehiclesOfSheets } from './sheetVehicles.ts';

/** The one reader behind every format. `likely` holds what the garage suggests for the file's open questions. */
export function readSheets(
  reading: Reading,
  { sheets, enclosed }: OpenedFile,
  likely: Partial<Answers>,
): { format: FormatName; vehicles: DraftVehicle[] } {
  const { i18n } = reading;
  const exported = sheets.flatMap((sheet) => exportedTableOf(sheet) ?? []);
  const foreign = sheets
    .filter(({ name, lines }) => lines.length > 0 && !exported.some(({ grid }) => grid.sheet === name))
    .map((sheet) => ({ sheet, grids: gridsOf(sheet) }));
  const grids = [...exported.map(({ grid }) => grid), ...foreign.flatMap((each) => each.grids)];
  if (grids.length === 0 && foreign.length > 0) throw importErrors.not_a_table();

  if (grids.length > IMPORT_LIMITS.tables) throw importErrors.too_many_tables();

  const drafts = new Drafts();
  readExport(reading, drafts, exported, enclosed);
  for (const { sheet } of foreign.filter((each) => each.grids.length === 0)) {
    leaveOut(reading, sheet.name, sheet.lines, i18n._('This sheet is not a table of dated records.'));
  }

  const mappings = foreign.flatMap((each) => mapTables(reading, each.grids, likely));
  const dates = mappings.flatMap((mapping) => mapping.grid.column(mapping.at('date')));
  reading.settleDateOrder(dates, mappings[0]?.facts.likely?.dateOrder);
  const sheetVehicles = vehiclesOfSheets(mappings, reading.dateOrder);
  for (const mapping of mappings) {
    const { grid } = mapping;
    readRows(reading, grid, (row) => takeRow(row, mapping, drafts, sheetVehicles.get(grid.sheet) ?? ''));
  }

  if (reading.rowsRead === 0) throw importErrors.empty_file();
  const format = exported.length > 0 ? 'garage' : formatOf(grids).name;
  return { format, vehicles: drafts.all.filter(({ records, place }) => records.length > 0 || place) };
}

function mapTables(reading: Reading, grids: Grid[], likely: Partial<Answers>): Mapping[] {
  const { i18n } = reading;
  const format = formatOf(grids);
  const facts = format.facts?.(grids) ?? {};
  return grids.flatMap((grid) => {
    const layout = format.layoutOf(grid, grids);
    if (layout === 'reference' || grid.lines.length === 0) return [];
    if (layout) return mapColumns(reading, grid, layout, { ...facts, likely: { ...facts.likely, ...likely } });
    const section = shortened(grid.title);
    leaveOut(
      reading,
      grid.sheet,
      grid.lines,
      i18n._('The section “{section}” holds no fill-ups, services or costs.', { section }),
    );
    return [];
  });
}

function leaveOut(reading: Reading, sheet: string, lines: Grid['lines'], reason: string): void {
  reading.rowsRead += lines.length;
  for (const { number } of lines) reading.skip({ sheet, line: number }, reason);
}

function takeRow(row: Row, mapping: Mapping, drafts: Drafts, sheetVehicle: string): void {
  const { i18n } = row;
  const { grid, layout, facts } = mapping;
  if (layout.isNotSpending?.((key) => grid.cell(row.line, key))) {
    throw new Unreadable(i18n._('Income, templates and the purchase price are not running costs.'));
  }

  const described = facts.vehicles ?? [];
  const name = mapping.text(row, 'vehicle') || (described.length === 1 && described[0]?.name) || sheetVehicle;
  const vehicle = mapping.once(`vehicle ${name}`, () =>
    drafts.vehicle(squashed(name), name, described.find((each) => squashed(each.name) === squashed(name))?.facts),
  );
  vehicle.records.push(...filledSets(row, mapping).map((nth) => recordOf({ row, mapping, nth, vehicle })));
}

/** Which of a row's repeated quantities and totals hold anything. */
function filledSets(row: Row, mapping: Mapping): number[] {
  const count = Math.max(mapping.all('quantity').length, mapping.all('total').length);
  if (count < 2) return [0];
  const filled = [...Array(count).keys()].filter(
    (nth) => row.amount(mapping.at('quantity', nth))?.asDecimal || row.amount(mapping.at('total', nth))?.asDecimal,
  );
  return filled.length > 0 ? filled : [0];
}
