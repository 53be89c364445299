import { importErrors } from '@garage/core/imports/contracts';
import { IMPORT_LIMITS } from '@garage/core/imports/options';

/** A row that is not empty. */
export interface Line {
  /** Where it starts, as an editor or a spreadsheet counts. */
  number: number;
  /** Trimmed, and without the empty ones at the end. */
  cells: string[];
  /** How many cells were written, empty ones included. */
  width: number;
  /** A quoted cell holds what looks like further rows. */
  swallowsRows: boolean;
}

/** A CSV file, or one sheet of a workbook. */
export interface Sheet {
  name: string;
  lines: Line[];
}

export function lineOf(number: number, written: string[], swallowsRows = false): Line | undefined {
  const trimmed = written.map((cell) => cell.trim());
  const cells = trimmed.slice(0, trimmed.findLastIndex(Boolean) + 1);
  if (cells.length > IMPORT_LIMITS.columns) throw importErrors.too_many_columns();
  return cells.length > 0 ? { number, cells, width: written.length, swallowsRows } : undefined;
}
