import type { I18n } from '@lingui/core';
import type { Day } from '@garage/core/measures/days';
import { readAmount, type Amount } from '../cells/amounts.ts';
import { readDay } from '../cells/dates.ts';
import type { Line } from '../files/sheet.ts';
import type { Grid } from './grid.ts';
import type { Place, Reading } from './reading.ts';

/** Thrown with the reason why a row is left out. */
export class Unreadable extends Error {}

const LONGEST_QUOTE = 60;
const NOTHING = /^[-–—]?$/;

export const shortened = (text: string): string =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE).toWellFormed()}…` : text;

/** Reads the cells of one row by their position. A cell that makes no sense leaves the row out, and says why. */
export class Row {
  readonly reading: Reading;
  readonly i18n: I18n;
  readonly grid: Grid;
  readonly line: Line;
  readonly place: Place;
  /** Reported only if the row is imported. */
  readonly doubts: string[] = [];

  constructor(reading: Reading, grid: Grid, line: Line) {
    this.reading = reading;
    this.i18n = reading.i18n;
    this.grid = grid;
    this.line = line;
    this.place = { sheet: grid.sheet, line: line.number };
  }

  text(column: number): string {
    return column < 0 ? '' : (this.line.cells[column] ?? '');
  }

  /** A cell as messages name it. */
  quote(column: number): { column: string; value: string } {
    return { column: shortened(this.grid.header[column] || String(column + 1)), value: shortened(this.text(column)) };
  }

  day(column: number): Day | null {
    const { i18n } = this;
    if (NOTHING.test(this.text(column))) return null;
    const day = readDay(this.text(column), this.reading.dateOrder);
    if (day) return day;
    throw new Unreadable(i18n._('“{value}” in the column “{column}” is not a date.', this.quote(column)));
  }

  amount(column: number): Amount | null {
    const { i18n } = this;
    const text = this.text(column);
    if (NOTHING.test(text)) return null;
    const amount = readAmount(text);
    if (amount) return amount;
    throw new Unreadable(
      /^[-−(]/.test(text) && readAmount(text.replace(/[-−()]/g, ''))
        ? i18n._(
            '“{value}” in the column “{column}” is below zero. Refunds and income are not imported.',
            this.quote(column),
          )
        : i18n._('“{value}” in the column “{column}” is not a number.', this.quote(column)),
    );
  }

  refuse(column: number): never {
    const { i18n } = this;
    throw new Unreadable(
      this.text(column)
        ? i18n._('“{value}” is not a possible value for the column “{column}”.', this.quote(column))
        : i18n._('The column “{column}” is empty.', this.quote(column)),
    );
  }
}

/** Every row is counted here, and is then either taken or listed with a reason. */
export function readRows(reading: Reading, grid: Grid, take: (row: Row) => void): void {
  const { i18n } = reading;
  for (const line of grid.lines) {
    const row = new Row(reading, grid, line);
    reading.rowsRead += 1;
    if (line.swallowsRows) {
      reading.doubt(row.place, i18n._('A cell seems to hold further rows. Look for a stray quotation mark.'));
    }
    try {
      if (line.cells.length > grid.header.length) {
        throw new Unreadable(
          i18n._('The row has more cells than the header. A value with a separator in it needs quotation marks.'),
        );
      }
      take(row);
      for (const doubt of row.doubts) reading.doubt(row.place, doubt);
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      reading.skip(row.place, error.message);
    }
  }
}
