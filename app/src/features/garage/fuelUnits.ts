import { t } from '@lingui/core/macro';
import { isLiquid, type Fuel } from '@garage/core/garage/fuels';
import type { Vehicle } from '@garage/core/garage/tables';
import { convertConsumption, fromLitres, KM_PER, toLitres } from '@garage/core/measures/units';
import { format } from '../../ui/format';

/** How a vehicle's owner measures one of its fuels. */
export interface FuelUnits {
  quantityUnit: string;
  /** What the form calls the quantity. */
  quantityName: string;
  shown: (stored: number) => number;
  stored: (shown: number) => number;
  consumptionUnit: string;
  consumption: (per100Km: number) => number;
}

const unchanged = (quantity: number): number => quantity;

export function fuelUnitsOf({ volumeUnit, consumptionUnit, distanceUnit, cngUnit }: Vehicle, fuel: Fuel): FuelUnits {
  if (isLiquid(fuel)) {
    return {
      quantityUnit: volumeUnit === 'l' ? t`L` : t`gal`,
      quantityName: volumeUnit === 'l' ? t`Litres` : t`Gallons`,
      shown: (litres) => fromLitres(litres, volumeUnit),
      stored: (volume) => toLitres(volume, volumeUnit),
      consumptionUnit: consumptionUnit === 'l_100km' ? t`L/100 km` : t`mpg`,
      consumption: (per100Km) => convertConsumption(per100Km, consumptionUnit),
    };
  }
  const quantityUnit = fuel === 'electricity' ? t`kWh` : cngUnit === 'kg' ? t`kg` : t`m³`;
  return {
    quantityUnit,
    quantityName: fuel === 'electricity' ? t`Energy` : t`Quantity`,
    shown: unchanged,
    stored: unchanged,
    consumptionUnit: `${quantityUnit}/100 ${format.distanceUnit(distanceUnit)}`,
    consumption: (per100Km) => per100Km * KM_PER[distanceUnit],
  };
}
