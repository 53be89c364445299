import { readDay } from '../cells/dates.ts';
import { categoryNamed } from '../cells/words.ts';
import { validFacts } from '../reading/drafts.ts';
import type { Grid } from '../reading/grid.ts';
import { coded, rowsUnder, type CellOf, type Format, type Layout } from './format.ts';

/** By a code's hundreds. Ethanol (3) and flex fuel (7) go in a petrol tank. */
const FUELS = [undefined, 'petrol', 'diesel', 'petrol', 'lpg', 'cng', 'electricity', 'petrol'];
const MEASURES = { 0: 'l', 1: 'us gal', 2: 'uk gal', 4: 'kg' };
const NO_REMINDER = '2011-01-01';

const fuelOf = (code: string | undefined): string | undefined => FUELS[Math.floor(parseInt(code ?? '') / 100)];
const isLog = (grid: Grid): boolean => grid.has('data', 'full') && grid.keys.some((key) => key.startsWith('odo'));
const isSecondTank = (cell: CellOf): boolean => parseInt(cell('tanknumber')) === 2;

const vehicleIn = (grids: Grid[]): CellOf | undefined =>
  rowsUnder(grids, 'distunit').find((cell) => /^\d/.test(cell('distunit')));

/** A reminder is written as a cost of nothing, and is no proof of a service. */
const isReminder = (cell: CellOf): boolean =>
  !/[1-9]/.test(cell('cost')) &&
  (parseInt(cell('remindodo')) > 0 ||
    (readDay(cell('reminddate'), 'dmy') ?? readDay(cell('reminddate'), 'mdy') ?? NO_REMINDER) !== NO_REMINDER);

function log(grids: Grid[]): Layout {
  const vehicle = vehicleIn(grids);
  return {
    holds: 'fills',
    columns: {
      date: /^data$/,
      odometer: /^odo/,
      fuel: /^fueltype$/,
      quantity: /^(fuel|kg$|kwh$|m3$)/,
      full: /^full$/,
      total: /^price/,
      unitPrice: /^volumeprice$/,
      missed: /^missed$/,
      place: /^city/,
      notes: /^notes/,
    },
    derived: {
      // 2 is a tank level that the app estimated.
      full: (cell) => coded(cell('full'), { 2: 'no' }),
      fuel: (cell) =>
        fuelOf(cell('fueltype')) ??
        fuelOf(vehicle?.(isSecondTank(cell) ? 'tank2type' : 'tank1type')) ??
        (isSecondTank(cell) ? 'Tank 2' : ''),
      // The header shows only the first tank's unit.
      quantityUnit: (cell) => (isSecondTank(cell) ? coded(vehicle?.('fuelunittank2'), MEASURES) : undefined),
    },
  };
}

function costs(grids: Grid[]): Layout {
  const names = new Map(rowsUnder(grids, 'costtypeid', 'name').map((cell) => [cell('costtypeid'), cell('name')]));
  // The names are translated and can be edited, but the built-in categories keep their numbers.
  const builtIn = { 1: 'Service', 2: 'Maintenance', 4: 'Registration', 31: 'Insurance' };
  return {
    columns: {
      title: /^costtitle$/,
      date: /^date$/,
      odometer: /^odo$/,
      category: /^costtypeid$/,
      notes: /^notes$/,
      total: /^cost$/,
    },
    derived: {
      category(cell) {
        if (isReminder(cell)) return 'Reminder';
        const name = names.get(cell('costtypeid')) ?? '';
        return categoryNamed(name) ? name : (coded(cell('costtypeid'), builtIn) ?? name);
      },
    },
    isNotSpending: (cell) => parseInt(cell('istemplate')) === 1 || parseInt(cell('isincome')) === 1,
  };
}

export const fuelio: Format = {
  name: 'fuelio',
  recognises: (grid) => isLog(grid) || grid.has('costtitle', 'costtypeid'),
  layoutOf(grid, grids) {
    if (isLog(grid)) return log(grids);
    if (grid.has('costtitle')) return costs(grids);
    return ['distunit', 'costtypeid', 'idcategory', 'namebrand'].some((key) => grid.has(key)) ? 'reference' : undefined;
  },
  facts(grids) {
    const cell = vehicleIn(grids);
    if (!cell) return {};
    const facts = validFacts({
      make: cell('make'),
      model: cell('model'),
      year: Number(cell('year')),
      vin: cell('vin'),
      plate: cell('plate'),
      consumptionUnit: coded(cell('consumptionunit'), { 1: 'us_mpg', 2: 'uk_mpg' }),
    });
    return {
      vehicles: [{ name: cell('name'), facts }],
      stated: { distance: coded(cell('distunit'), ['km', 'mi'] as const) },
      likely: { dateOrder: /^m/i.test(cell('importcsvdateformat')) ? 'mdy' : 'dmy' },
    };
  },
};
