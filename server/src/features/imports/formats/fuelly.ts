import { factsInName } from '../reading/drafts.ts';
import { rowsUnder, type Format } from './format.ts';

export const fuelly: Format = {
  name: 'fuelly',
  recognises: (grid) => grid.has('fuelupdate'),
  layoutOf: (grid) =>
    grid.has('fuelupdate')
      ? {
          holds: 'fills',
          columns: {
            vehicle: /^carname$/,
            odometer: /^odometer$/,
            quantity: /^(gallons|lit(re|er)s)$/,
            unitPrice: /^price$/,
            date: /^fuelupdate$/,
            notes: /^(notes|tags)$/,
            missed: /^missedfuelup$/,
            partial: /^partialfuelup$/,
            place: /^brand$/,
          },
        }
      : {},
  facts(grids) {
    const models = new Map(rowsUnder(grids, 'carname').map((cell) => [cell('carname'), cell('model')]));
    // The odometer has no unit, but the column of trips is named for it.
    const has = (key: string): boolean => grids.some((grid) => grid.has(key));
    return {
      vehicles: [...models].map(([name, model]) => ({ name, facts: factsInName(model) })),
      stated: { distance: has('miles') ? 'mi' : has('km') ? 'km' : undefined },
      likely: has('gallons') ? { currency: 'USD', dateOrder: 'mdy' } : {},
    };
  },
};
