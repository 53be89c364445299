import { parse, type Info } from 'csv-parse/sync';
import type { Instant } from '@garage/core/measures/time';
import type { FuelGrade } from '@garage/core/providers/fuelPrices';
import { BadCell, mayBeOnePrice, momentReader, readGrade, readPrice } from './priceCells.ts';
import type { Skipped } from './report.ts';

export interface PriceRow {
  row: string;
  brand: string;
  station: string;
  grade: FuelGrade;
  priceMinor: number;
  updatedAt: Instant;
}

// By a heading's first word, so that "Price (GEL)" and "station_id" are found too.
const HEADINGS = {
  brand: /^(brand|chain)/i,
  station: /^station/i,
  grade: /^(grade|fuel$|fuel.(type|grade))/i,
  price: /^price/i,
  date: /^(date|updated)/i,
};
type Column = keyof typeof HEADINGS;

interface Line {
  record: string[];
  info: Info;
}

function isHeader(cells: string[]): boolean {
  const has = (column: Column): boolean => cells.some((cell) => HEADINGS[column].test(cell.trim()));
  return has('grade') && has('price') && (has('brand') || has('station'));
}

/** The header and all below it. The separator is the one that makes a header of some line. */
function linesFromHeader(content: string): { delimiter: string; table: Line[] } {
  const top = content.split(/[\r\n]/, 200).map((line) => line.replaceAll('"', ''));
  const delimiter = [',', ';', '\t', '|'].find((mark) => top.some((line) => isHeader(line.split(mark))));
  if (!delimiter) throw new Error('No header names the columns "grade", "price", and "brand" or "station".');
  const lines = parse(content, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    trim: true,
  }) as unknown as Line[];
  return { delimiter, table: lines.slice(lines.findIndex(({ record }) => isHeader(record))) };
}

export function readPriceFile(content: string, now: Date): { rows: PriceRow[]; skipped: Skipped[] } {
  const { delimiter, table } = linesFromHeader(content);
  const [first, ...lines] = table;
  const header = first?.record ?? [];
  const cellOf = ({ record }: Line, column: Column, offset = 0): string =>
    record[header.findIndex((heading) => HEADINGS[column].test(heading.trim())) + offset]?.trim() ?? '';
  const readMoment = momentReader(
    lines.map((line) => cellOf(line, 'date')),
    now,
  );

  function readLine(line: Line): Omit<PriceRow, 'row'> {
    // An unquoted decimal comma splits 3,89 into two cells, and would leave a price of 3.
    const surplus = line.record.slice(header.length).find(Boolean);
    if (surplus) throw new BadCell('cell', surplus, 'has no column. Put quotes around values that hold the separator');
    // The second half can also fill a column that the row leaves out.
    const [price, next] = [cellOf(line, 'price'), cellOf(line, 'price', 1)];
    if (delimiter === ',' && mayBeOnePrice(price, next))
      throw new BadCell('price', price, `could be ${price},${next}. Write it with a decimal point`);
    return {
      brand: cellOf(line, 'brand'),
      station: cellOf(line, 'station'),
      grade: readGrade(cellOf(line, 'grade')),
      priceMinor: readPrice(price),
      updatedAt: readMoment(cellOf(line, 'date')),
    };
  }

  const rows: PriceRow[] = [];
  const skipped: Skipped[] = [];
  for (const line of lines) {
    const row = `line ${line.info.lines}`;
    try {
      rows.push({ row, ...readLine(line) });
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      skipped.push({ row, reason: error.message });
    }
  }
  return { rows, skipped };
}
