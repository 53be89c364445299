export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const VOLUME_UNITS = ['l', 'us_gal', 'uk_gal'] as const;
export const CONSUMPTION_UNITS = ['l_100km', 'us_mpg', 'uk_mpg'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type ConsumptionUnit = (typeof CONSUMPTION_UNITS)[number];

export const KM_PER: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };
export const LITRES_PER: Record<VolumeUnit, number> = { l: 1, us_gal: 3.785411784, uk_gal: 4.54609 };

export const roundTo = (value: number, digits: number): number => Math.round(value * 10 ** digits) / 10 ** digits;

/** Whole kilometres. A kilometre is shorter than a mile, so whole miles always read back as typed. */
export const toKm = (distance: number, unit: DistanceUnit): number => Math.round(Math.round(distance) * KM_PER[unit]);

export const fromKm = (km: number, unit: DistanceUnit): number => Math.round(km / KM_PER[unit]);

/** The distance between two stored readings, without the error of having rounded miles to kilometres. */
export const kmBetween = (startKm: number, endKm: number, unit: DistanceUnit): number =>
  (fromKm(endKm, unit) - fromKm(startKm, unit)) * KM_PER[unit];

export const toLitres = (volume: number, unit: VolumeUnit): number => roundTo(volume * LITRES_PER[unit], 6);

export const fromLitres = (litres: number, unit: VolumeUnit): number => roundTo(litres / LITRES_PER[unit], 4);

export function convertConsumption(litresPer100Km: number, unit: ConsumptionUnit): number {
  if (unit === 'l_100km') return litresPer100Km;
  const gallons = litresPer100Km / LITRES_PER[unit === 'us_mpg' ? 'us_gal' : 'uk_gal'];
  return 100 / KM_PER.mi / gallons;
}
