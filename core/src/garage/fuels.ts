export const FUELS = ['petrol', 'diesel', 'lpg', 'cng', 'electricity'] as const;
export type Fuel = (typeof FUELS)[number];

export const FUEL_TYPES = [
  'petrol',
  'diesel',
  'hybrid',
  'petrol_lpg',
  'petrol_cng',
  'plug_in_hybrid',
  'electric',
  'lpg',
  'cng',
] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

/** What each kind of vehicle is filled with, the usual fuel first. */
export const FUELS_OF: Record<FuelType, readonly [Fuel, ...Fuel[]]> = {
  petrol: ['petrol'],
  diesel: ['diesel'],
  hybrid: ['petrol'],
  petrol_lpg: ['lpg', 'petrol'],
  petrol_cng: ['cng', 'petrol'],
  plug_in_hybrid: ['petrol', 'electricity'],
  electric: ['electricity'],
  lpg: ['lpg'],
  cng: ['cng'],
};

/** Liquids are stored in litres and may be shown in gallons. CNG and electricity stay as typed. */
export const isLiquid = (fuel: Fuel): boolean => fuel !== 'cng' && fuel !== 'electricity';
