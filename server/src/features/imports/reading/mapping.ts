import type { ColumnRole } from '@garage/core/imports/options';
import { decimalMarkOf } from '../cells/amounts.ts';
import { unitsIn, type Units } from '../cells/units.ts';
import { meaningOf } from '../cells/words.ts';
import type { FileFacts, Layout } from '../formats/format.ts';
import type { Grid } from './grid.ts';
import { guessRoles, type Roles } from './guessRoles.ts';
import type { Reading } from './reading.ts';
import { shortened, type Row } from './row.ts';

/** What each column of a table holds. A role may repeat, as when one row has two fuels or several kinds of cost. */
export class Mapping {
  readonly grid: Grid;
  readonly layout: Layout;
  readonly facts: FileFacts;
  readonly #columns: Map<ColumnRole | null, number[]>;
  readonly #units: Units[];
  readonly #findings = new Map<string, unknown>();

  constructor(grid: Grid, roles: Roles, layout: Layout, facts: FileFacts) {
    this.grid = grid;
    this.layout = layout;
    this.facts = facts;
    this.#columns = Map.groupBy(roles.keys(), (column) => roles[column] ?? null);
    this.#units = grid.header.map(unitsIn);
  }

  all(role: ColumnRole): number[] {
    return this.#columns.get(role) ?? [];
  }

  /** -1 if there is none, which reads as an empty cell. */
  at(role: ColumnRole, nth = 0): number {
    return this.#columns.get(role)?.[nth] ?? -1;
  }

  has(role: ColumnRole): boolean {
    return this.#columns.has(role);
  }

  text(row: Row, role: ColumnRole, nth = 0): string {
    const { derived, decode } = this.layout;
    const text = derived?.[role]?.((key) => this.grid.cell(row.line, key)) ?? row.text(this.at(role, nth));
    return decode?.(text) ?? text;
  }

  headerUnits(role: ColumnRole, nth = 0): Partial<Units> {
    return (this.has(role) && this.#units[this.at(role, nth)]) || {};
  }

  /** Works something out from whole columns once, however many rows ask. */
  once<Finding>(name: string, find: () => Finding): Finding {
    if (!this.#findings.has(name)) this.#findings.set(name, find());
    return this.#findings.get(name) as Finding;
  }

  decimalMark(column: number): string | undefined {
    return this.once(`mark ${column}`, () => decimalMarkOf(this.grid.column(column)));
  }
}

/** Giving one of these to a column takes it from the column that had it. */
const SINGLE_ROLES = new Set<ColumnRole>(['date', 'odometer', 'currency', 'title', 'category', 'place', 'vehicle']);

/** Maps a table's columns by its layout or by guessing, applies the owner's corrections, and asks where unsure. */
export function mapColumns(reading: Reading, grid: Grid, layout: Layout, facts: FileFacts): Mapping {
  const { i18n, options, tables } = reading;
  const corrections = (options.columns ?? []).filter(
    ({ table, column }) => table === tables.length && column < grid.header.length,
  );
  const { columns } = layout;
  const guess = columns ? undefined : guessRoles(grid);
  const roles =
    guess?.roles ??
    grid.keys.map((key, index) => (Array.isArray(columns) ? columns[index] : meaningOf(key, columns ?? {})) ?? null);
  const nameOf = (column: number): string => shortened(grid.header[column] || String(column + 1));

  const price = guess?.openPrice;
  if (price && !corrections.some(({ column }) => column === price.column)) {
    const message = i18n._('Is “{column}” the total paid, or the price of one litre or gallon?', {
      column: nameOf(price.column),
    });
    roles[price.column] = reading.answer('price', () => ({ message, assumed: price.assumed }));
  }

  const derived = { ...layout.derived };
  for (const { column, role } of corrections) {
    for (const changed of [roles[column], role]) if (changed && roles[column] !== role) derived[changed] = undefined;
    if (role && SINGLE_ROLES.has(role) && roles.includes(role)) roles[roles.indexOf(role)] = null;
    roles[column] = role;
  }

  if (!roles.includes('date') || !roles.some((role) => role === 'quantity' || role === 'total' || role === 'title')) {
    reading.ask(
      'columns',
      i18n._('Which columns hold the date, the quantity and the cost? Their names were not recognised.'),
    );
  } else if (guess?.unsure !== undefined) {
    reading.ask(
      'columns',
      i18n._('It is not clear what the column “{column}” holds. Are the columns matched correctly?', {
        column: nameOf(guess.unsure),
      }),
    );
  }

  tables.push({
    title: shortened(grid.title || grid.sheet),
    columns: grid.header.map((header, column) => ({
      header: shortened(header),
      example: shortened(grid.lines.find(({ cells }) => cells[column])?.cells[column] ?? ''),
      role: roles[column] ?? null,
    })),
  });
  return new Mapping(grid, roles, { ...layout, derived }, facts);
}
