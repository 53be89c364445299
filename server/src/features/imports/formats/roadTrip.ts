import { currency } from '@garage/core/measures/money';
import { unitsIn } from '../cells/units.ts';
import { rowsUnder, type Format, type Layout } from './format.ts';

const SHARED = {
  date: /^date$/,
  odometer: /^odometer/,
  notes: /^note$/,
  place: /^location$/,
  currency: /^currencycode$/,
};

const FUEL: Layout = {
  holds: 'fills',
  columns: {
    ...SHARED,
    quantity: /^fillamount$/,
    quantityUnit: /^fillunits$/,
    unitPrice: /^priceperunit$/,
    total: /^totalprice$/,
    partial: /^partialfill$/,
    missed: /^reset$/,
    fuel: /^octane$/,
  },
};

const MAINTENANCE: Layout = { columns: { ...SHARED, title: /^description$/, total: /^cost$/, category: /^type$/ } };

export const roadTrip: Format = {
  name: 'roadtrip',
  recognises: (grid) => grid.has('fillamount', 'fillunits') || grid.has('subtype', 'reminderinterval'),
  layoutOf(grid) {
    if (grid.has('fillamount')) return FUEL;
    if (grid.has('description', 'cost')) return MAINTENANCE;
    return grid.has('homecurrency') ? 'reference' : undefined;
  },
  facts(grids) {
    const [cell] = rowsUnder(grids, 'homecurrency');
    if (!cell) return {};
    return {
      vehicles: [{ name: cell('name'), facts: {} }],
      stated: {
        distance: unitsIn(cell('odometer')).distance,
        currency: currency.safeParse(cell('homecurrency').toUpperCase()).data,
      },
    };
  },
};
