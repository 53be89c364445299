import type { Answers, ColumnRole } from '@garage/core/imports/options';
import type { FormatName } from '@garage/core/imports/preview';
import type { VehicleFacts } from '../reading/drafts.ts';
import type { Grid } from '../reading/grid.ts';

/** A row's cell under a header. Headers are named squashed: in lower case, with only their letters and digits. */
export type CellOf = (key: string) => string;

/** How to read one table. */
export interface Layout {
  /** Left out, each row's words decide. */
  holds?: 'fills' | 'services' | 'costs';
  /** The headers of each role, or the roles by position. Left out, they are guessed as for an owner's spreadsheet. */
  columns?: Partial<Record<ColumnRole, RegExp>> | (ColumnRole | null)[];
  /** Turns an app's codes into words that the reader knows. */
  derived?: Partial<Record<ColumnRole, (cell: CellOf) => string | undefined>>;
  decode?: (text: string) => string;
  isNotSpending?: (cell: CellOf) => boolean;
}

/** What a file says outside its records. */
export interface FileFacts {
  vehicles?: { name: string; facts: VehicleFacts }[];
  stated?: Partial<Pick<Answers, 'distance' | 'currency'>>;
  /** The answers to assume. The owner is still asked. */
  likely?: Partial<Answers>;
}

export interface Format {
  name: FormatName;
  recognises: (grid: Grid) => boolean;
  /** `reference` for a table that only explains the others. The rows of one with no layout are listed as left out. */
  layoutOf: (grid: Grid, all: Grid[]) => Layout | 'reference' | undefined;
  facts?: (grids: Grid[]) => FileFacts;
}

/** The cells of each row of the first table that has these headers. */
export function rowsUnder(grids: Grid[], ...keys: string[]): CellOf[] {
  const grid = grids.find((each) => each.has(...keys));
  return grid?.lines.map((line) => (key) => grid.cell(line, key)) ?? [];
}

/** Looks up a numeric code. An empty cell has none. */
export const coded = <Value>(cell: string | undefined, values: Record<number, Value>): Value | undefined =>
  values[parseInt(cell ?? '')];
