import { dateOrderOf } from '../cells/dates.ts';
import type { Grid } from '../reading/grid.ts';
import type { Format } from './format.ts';

const isFuel = (grid: Grid): boolean => grid.has('fuelconsumed', 'isfilltofull');
// Its names are everyday words, so only their order tells this table from an owner's own.
const isService = ({ keys }: Grid): boolean =>
  /^date,(odometer,description,notes,cost|description,cost,notes,odometer)\b/.test(keys.join());

export const lubeLogger: Format = {
  name: 'lubelogger',
  recognises: (grid) => isFuel(grid) || isService(grid),
  layoutOf: (grid) =>
    isFuel(grid) || isService(grid)
      ? {
          holds: isFuel(grid) ? 'fills' : 'services',
          columns: {
            date: /^date$/,
            odometer: /^odometer$/,
            quantity: /^fuelconsumed$/,
            total: /^cost$/,
            full: /^isfilltofull$/,
            missed: /^missedfuelup$/,
            title: /^description$/,
            notes: /^(notes|tags)$/,
          },
        }
      : {},
  // It names no units. Dates that can be American suggest American ones.
  facts(grids) {
    const dates = grids.flatMap((grid) => grid.column(grid.keys.indexOf('date')));
    const isAmerican = dateOrderOf(dates, 'mdy').likeliest === 'mdy';
    return { likely: isAmerican ? { dateOrder: 'mdy', distance: 'mi', currency: 'USD' } : {} };
  },
};
