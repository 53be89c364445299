import { FUEL_TYPES, FUELS_OF, type FuelType } from '@garage/core/garage/fuels';
import type { Fields } from '@garage/core/garage/tables';
import type { DraftVehicle } from '../reading/drafts.ts';

const USUAL_CONSUMPTION_UNIT = { l: 'l_100km', us_gal: 'us_mpg', uk_gal: 'uk_mpg' } as const;

/** A new vehicle takes the file's units and fuels. Its make, model and year are there once the owner has answered. */
export const newVehicleFields = (draft: DraftVehicle): Omit<Fields<'vehicles'>, 'make' | 'model' | 'year'> => ({
  vin: '',
  chassisNumber: '',
  plate: '',
  fuelType: fuelTypeOf(draft),
  typedOdometerKm: null,
  typedOdometerOn: null,
  photoId: null,
  distanceUnit: 'km',
  volumeUnit: 'l',
  consumptionUnit: USUAL_CONSUMPTION_UNIT[draft.facts.volumeUnit ?? 'l'],
  cngUnit: 'm3',
  ...draft.facts,
});

/** The first kind of vehicle that takes the most of the fuels bought, and among those, the fewest others. */
function fuelTypeOf({ records }: DraftVehicle): FuelType {
  const bought = new Set(records.map(({ row }) => row.fuel));
  const fit = (type: FuelType): number => FUELS_OF[type].reduce((sum, fuel) => sum + (bought.has(fuel) ? 2 : -1), 0);
  return FUEL_TYPES.reduce((best, type) => (fit(type) > fit(best) ? type : best));
}
