import { meaningOf } from '../cells/words.ts';
import type { Grid } from '../reading/grid.ts';
import { coded, type CellOf, type Format, type Layout } from './format.ts';

const FUEL_CODES = {
  diesel: /^([1-4]|25|26)$/,
  petrol: /^([6-9]|15|16|18|20|22)$/,
  lpg: /^12$/,
  cng: /^1[34]$/,
  electricity: /^(19|24)$/,
  AdBlue: /^21$/,
};

const SHARED = {
  date: /^(datum|date)$/,
  odometer: /^(kmstand|tachostand|odometer)$/,
  total: /^(kosten|gesamtpreis|totalprice)$/,
  currency: /^(währung|currency)$/,
  notes: /^(bemerkung|note)$/,
};

const fuelOf = (cell: CellOf): string | undefined => meaningOf(cell('kraftstoff') || cell('fuel'), FUEL_CODES);
/** 0 is a fill marked invalid, 1 a full one, 2 a partial one, and 3 the first of a new series. */
const kindOf = (cell: CellOf): string => cell('tankart') || cell('type');

const FILLS: Layout = {
  holds: 'fills',
  columns: {
    ...SHARED,
    quantity: /^(spritmenge|quantity)$/,
    full: /^(tankart|type)$/,
    fuel: /^(kraftstoff|fuel)$/,
    place: /^(tankstelle|company)$/,
  },
  derived: {
    fuel: fuelOf,
    quantityUnit: (cell) => (fuelOf(cell) === 'cng' ? 'kg' : cell('spritmenge') && 'l'),
    full: (cell) => coded(kindOf(cell), ['no', 'yes', 'no', 'yes']),
    missed: (cell) => coded(kindOf(cell), ['yes', 'no', 'no', 'yes']),
  },
};

const COSTS: Layout = {
  columns: { ...SHARED, category: /^(kostenart|costtype)$/ },
  isNotSpending: (cell) => /^(purchase price|kaufpreis|refund|ghg bonus)$/i.test(cell('kostenart') || cell('costtype')),
};

const isFills = (grid: Grid): boolean => grid.has('spritmenge') || grid.has('quantity', 'drivingstyle');
const isCosts = (grid: Grid): boolean =>
  grid.has('kostenart', 'währung') || grid.has('costtype', 'totalprice', 'currency');

export const spritmonitor: Format = {
  name: 'spritmonitor',
  recognises: (grid) => isFills(grid) || isCosts(grid),
  layoutOf: (grid) => (isFills(grid) ? FILLS : isCosts(grid) ? COSTS : {}),
};

/** Spritmonitor writes a quotation mark in a note as `\"`, where CSV doubles it. */
export const withStandardQuotes = (text: string): string =>
  /^(Datum;Km-Stand|Date;Odometer;(Trip|Cost type));/.test(text) ? text.replaceAll('\\"', '""') : text;
