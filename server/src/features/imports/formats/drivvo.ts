import type { ColumnRole } from '@garage/core/imports/options';
import { looksLikeDate } from '../cells/dates.ts';
import { unitsIn } from '../cells/units.ts';
import { meaningOf, squashed } from '../cells/words.ts';
import { validFacts } from '../reading/drafts.ts';
import type { Grid } from '../reading/grid.ts';
import { rowsUnder, type Format } from './format.ts';

const SECTIONS = {
  fills: /^(refuell?ing|reabastecimiento|abastecimento)$/,
  services: /^(service|servicio|serviço)$/,
  costs: /^(expense|gasto|despesa)$/,
  reference: /^(vehicle|vehículo|veículo)$/,
};

const NAMES: Partial<Record<ColumnRole, RegExp>> = {
  vehicle: /^(vehicle(name)?|(nomedo)?veículo|(nombredel)?vehículo|автомобиль)$/,
  odometer: /^(odometer|одометр)/,
  date: /^(date|дата)$/,
  fuel: /^((second|third)?fuel|(второе|третье)?топливо)$/,
  unitPrice: /^(price|цена)/,
  total: /^(totalcost|общаястоимость)$/,
  quantity: /^(volume|объ[её]м)$/,
  full: /^(filledtank|полныйбак)/,
  title: /^(typeof(service|expense)|вид(сервиса|расхода))$/,
  place: /station$|location$|^local|^(posto.*|азс|названиесервиса|местныйрасход)$/,
  notes: /^(notes?|title|reason|notas?|notiz(en)?|notatki|observa.*|примечание|заголовок)$/,
};

const FUEL_SET: ColumnRole[] = ['fuel', 'unitPrice', 'total', 'quantity', 'full'];

/** Headers follow the phone's language, but the first columns keep their order in all of them. */
function rolesOf(grid: Grid, holdsFills: boolean): (ColumnRole | null)[] {
  const named = grid.keys.map((key) => meaningOf(key, NAMES) ?? null);
  const fuels = hasThreeFuels(grid) ? [...FUEL_SET, ...FUEL_SET, ...FUEL_SET] : FUEL_SET;
  const order: ColumnRole[] = ['odometer', 'date', ...(holdsFills ? fuels : (['total', 'title'] as const))];
  if (order.every((role) => named.includes(role)) || grid.has('date', 'totalcost')) return named;
  if (looksLikeDate(grid.lines[0]?.cells[2] ?? '')) order.unshift('vehicle');
  return named.map((role, column) => order[column] ?? role);
}

const hasThreeFuels = ({ keys }: Grid): boolean =>
  keys.some((key, column) => key !== '' && key === keys[column + 5] && key === keys[column + 10]);

/** The website writes letters outside ASCII as `%u010C`, or `%E9` for the first few. */
const decode = (text: string): string =>
  text.replace(/%u([\dA-F]{4})|%([C-F][\dA-F])/g, (_, long?: string, short?: string) =>
    String.fromCharCode(parseInt(long ?? short ?? '', 16)),
  );

export const drivvo: Format = {
  name: 'drivvo',
  recognises: (grid) =>
    hasThreeFuels(grid) ||
    grid.has('filledtankcompletely') ||
    (meaningOf(squashed(grid.title), SECTIONS) !== undefined && grid.keys.some((key) => NAMES.title?.test(key))),
  layoutOf(grid) {
    const holds = hasThreeFuels(grid) || grid.has('volume') ? 'fills' : meaningOf(squashed(grid.title), SECTIONS);
    if (holds === undefined || holds === 'reference') return holds;
    return { holds, columns: rolesOf(grid, holds === 'fills'), decode };
  },
  facts: (grids) => ({
    vehicles: rowsUnder(grids, 'manufacturer').map((cell) => ({
      name: decode(cell('vehiclename') || cell('name')),
      facts: validFacts({
        make: decode(cell('manufacturer')),
        model: decode(cell('model')),
        year: Number(cell('year')),
        plate: decode(cell('licenseplate')),
        vin: cell('vinvehicleidentificationnumber'),
      }),
    })),
    // The website can write "gal" over litres. Beside kilometres, that is the likelier story.
    likely: grids.some(({ header }) => header.some((name) => unitsIn(name).distance === 'km')) ? { volume: 'l' } : {},
  }),
};
