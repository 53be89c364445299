import type { ColumnRole } from '@garage/core/imports/options';
import { median } from '@garage/core/measures/median';
import { numbersIn } from '../cells/amounts.ts';
import { looksLikeDate } from '../cells/dates.ts';
import { meaningOfHeader, type HeaderMeaning } from '../cells/headers.ts';
import { unitsIn } from '../cells/units.ts';
import { flagNamed } from '../cells/words.ts';
import type { Grid } from './grid.ts';

export type Roles = (ColumnRole | null)[];

interface Guess {
  roles: Roles;
  /** A column that the owner should look at. */
  unsure: number | undefined;
  /** A column called "Price", which the others do not explain, and what its figures suggest. */
  openPrice: { column: number; assumed: 'total' | 'unitPrice' } | undefined;
}

const SAMPLE_ROWS = 200;
const VAGUE = new Set<HeaderMeaning | undefined>(['price', 'amount', 'distance', 'spending', undefined]);
const WORTH_KEEPING = new Set<HeaderMeaning | undefined>([
  'date',
  'odometer',
  'quantity',
  'total',
  'amount',
  'spending',
]);

/** Works out an owner's own columns from their names and from what stands under them. */
export function guessRoles(grid: Grid): Guess {
  const samples = grid.header.map((_, column) => grid.column(column).slice(0, SAMPLE_ROWS));
  const isNumeric = samples.map((cells) => numbersIn(cells).length > cells.length / 2);
  const isDated = samples.map((cells) => cells.filter(looksLikeDate).length > cells.length / 2);
  const meanings = grid.header.map((header, column) =>
    refine(meaningOfHeader(header), samples[column] ?? [], isNumeric[column]),
  );
  const roles = meanings.map((meaning, column) =>
    !VAGUE.has(meaning) && (meaning === 'notes' || meanings.indexOf(meaning) === column)
      ? (meaning as ColumnRole)
      : null,
  );

  const lacks = (role: ColumnRole): boolean => !roles.includes(role);
  const unread = (fits: (column: number) => boolean | undefined): number | undefined =>
    [...roles.keys()].find((column) => roles[column] === null && fits(column));
  function assign(role: ColumnRole, column: number | undefined): number | undefined {
    if (column === undefined || !lacks(role)) return undefined;
    roles[column] = role;
    return column;
  }
  const called = (meaning: HeaderMeaning): number | undefined => unread((column) => meanings[column] === meaning);

  const guessedDate = assign(
    'date',
    unread((column) => isDated[column]),
  );
  const guessedOdometer = assign('odometer', called('distance'));
  const hasMoney = !lacks('total') || !lacks('unitPrice') || called('price') !== undefined;
  const guessedQuantity = hasMoney ? assign('quantity', called('amount')) : undefined;
  assign('total', called('amount'));
  if (lacks('quantity') || !lacks('unitPrice')) assign('total', called('price'));
  const guessedTotal = assign('total', called('spending'));
  if (!lacks('total') && !lacks('quantity')) assign('unitPrice', called('price'));
  const price = assign('total', called('price'));
  for (const [column, meaning] of meanings.entries()) if (meaning === 'title') roles[column] ??= 'notes';

  const lacksFigures = lacks('odometer') || lacks('quantity') || (lacks('total') && lacks('unitPrice'));
  const leftOut = unread(
    (column) =>
      (samples[column]?.length !== 0 && WORTH_KEEPING.has(meanings[column])) ||
      (lacksFigures && isNumeric[column] && !/^(n|no|id|nr)?$/.test(grid.keys[column] ?? '')),
  );
  // A bare "Quantity" beside descriptions may count parts.
  const quantity = roles.indexOf('quantity');
  const countsPieces =
    quantity >= 0 && !lacks('title') && lacks('fuel') && !unitsIn(grid.header[quantity] ?? '').measure;
  const tripsAsReadings = guessedOdometer !== undefined && !isSteady(numbersIn(samples[guessedOdometer] ?? []));
  return {
    roles,
    unsure:
      leftOut ??
      guessedQuantity ??
      guessedTotal ??
      guessedDate ??
      (tripsAsReadings ? guessedOdometer : countsPieces ? quantity : undefined),
    openPrice:
      price === undefined ? undefined : { column: price, assumed: priceKind(grid, price, roles.indexOf('quantity')) },
  };
}

/** "Fuel" can stand over names or litres, "Service" over words or money, and "Type" over anything. */
function refine(meaning: HeaderMeaning | undefined, cells: string[], isNumeric = false): HeaderMeaning | undefined {
  const isOctane = (cell: string): boolean => /^(8[79]|9[1-8]|100|\D+)$/.test(cell);
  if (meaning === 'fuel' && isNumeric && !cells.every(isOctane)) return 'amount';
  if ((meaning === 'title' || meaning === 'place') && isNumeric) return 'spending';
  if (meaning === 'spending' && !isNumeric) return undefined;
  const isFullOrPartial =
    cells.length > 0 && cells.every((cell) => flagNamed(cell, 'full') !== flagNamed(cell, 'partial'));
  return isFullOrPartial && (meaning === undefined || meaning === 'category') ? 'full' : meaning;
}

/** Readings mostly run one way. The lengths of trips go up and down. */
function isSteady(values: number[]): boolean {
  const steps = values.slice(1).map((value, index) => Math.sign(value - (values[index] ?? 0)));
  return Math.abs(steps.reduce((sum, step) => sum + step, 0)) >= 0.75 * steps.length;
}

/** A unit price stays level from fill to fill, whereas a total follows the quantity. */
function priceKind({ lines }: Grid, priceColumn: number, quantityColumn: number): 'total' | 'unitPrice' {
  const fills = lines.slice(0, SAMPLE_ROWS).flatMap(({ cells }) => {
    const [price, quantity] = numbersIn([cells[priceColumn] ?? '', cells[quantityColumn] ?? '']);
    return price && quantity ? { price, perUnit: price / quantity } : [];
  });
  const [prices, perUnit] = [fills.map((fill) => fill.price), fills.map((fill) => fill.perUnit)];
  if (median(perUnit) < 0.5) return 'unitPrice';
  const unevenness = (values: number[]): number =>
    values.slice(1).reduce((sum, value, index) => sum + Math.abs(Math.log(value / (values[index] ?? 1))), 0);
  return fills.length > 3 && !prices.every(Number.isInteger) && unevenness(prices) < unevenness(perUnit)
    ? 'unitPrice'
    : 'total';
}
