import { CsvError, parse, type Options } from 'csv-parse/sync';
import { importErrors } from '@garage/core/imports/contracts';
import { IMPORT_LIMITS } from '@garage/core/imports/options';
import { looksLikeDate, readDay } from '../cells/dates.ts';
import { withStandardQuotes } from '../formats/spritmonitor.ts';
import { lineOf, type Line } from './sheet.ts';

const SEPARATORS = ['\t', ';', ',', '|'];
const LINE_END = /\r\n|\r|\n/;
const SAMPLE = { characters: 50_000, rows: 100 };
const MOST_ROWS_WITH_EMPTY_ONES = 3 * IMPORT_LIMITS.rows;

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  // Keeps a line of a million separators from becoming a million cells.
  ignore_last_delimiters: 20 * IMPORT_LIMITS.columns,
};

export function readCsv(bytes: Uint8Array): Line[] {
  const text = withStandardQuotes(decode(bytes));
  const delimiter = separatorOf(text.slice(0, SAMPLE.characters));
  const lines: Line[] = [];
  let [number, rows] = [1, 0];

  function take(cells: string[]): null {
    const continuations = cells.flatMap((cell) => (LINE_END.test(cell) ? cell.split(LINE_END).slice(1) : []));
    const swallowsRows = continuations.some((rest) => isDatedRow(rest.split(delimiter, cells.length), 3));
    const line = lineOf(number, cells.map(withoutStrayQuotes), swallowsRows);
    if (line) lines.push(line);
    number += 1 + continuations.length;
    if (lines.length > IMPORT_LIMITS.rows || ++rows > MOST_ROWS_WITH_EMPTY_ONES) throw importErrors.too_many_rows();
    return null;
  }

  try {
    parse(text, { ...LENIENT, delimiter, on_record: take });
  } catch (error) {
    throw error instanceof CsvError ? importErrors.unclosed_quote({ line: number }) : error;
  }
  return lines;
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw importErrors.not_utf8();
  }
}

// The parser leaves the quotes on a cell when a space follows the closing one.
const withoutStrayQuotes = (cell: string): string => (cell.endsWith(' ') ? cell.replace(/^"([^"]*)" +$/, '$1') : cell);

const isDatedRow = (cells: string[], leastCells: number): boolean =>
  cells.length >= leastCells && cells.some((cell) => looksLikeDate(cell) || readDay(cell, 'dmy'));

/** Counting marks would mistake decimal commas for separators. The true one leaves dates standing alone. */
function separatorOf(sample: string): string {
  const trials = SEPARATORS.map((delimiter) => {
    const rows = parse(sample, { ...LENIENT, delimiter, to: SAMPLE.rows, skip_records_with_error: true });
    const dated = rows.filter((cells) =>
      isDatedRow(
        cells.map((cell) => cell.trim()),
        2,
      ),
    );
    return { delimiter, dated: dated.length, split: rows.filter((cells) => cells.length > 1).length };
  });
  return trials.sort((a, b) => b.dated - a.dated || b.split - a.split)[0]?.delimiter ?? ',';
}
