import { z } from 'zod';
import { instant } from '../api/fields.ts';
import { nearbyProvider } from './listing.ts';

export const FUEL_GRADES = ['regular', 'premium', 'super', 'diesel', 'euro_diesel', 'lpg', 'cng'] as const;
export const fuelGrade = z.enum(FUEL_GRADES);
export type FuelGrade = z.infer<typeof fuelGrade>;

export const pricedStation = nearbyProvider.extend({
  grade: fuelGrade,
  /** Tetri for a litre, or for a cubic metre of CNG. */
  priceMinor: z.int(),
  updatedAt: instant,
  /** Set for the whole brand, and not seen at this station. */
  isChainPrice: z.boolean(),
});
export type PricedStation = z.infer<typeof pricedStation>;
