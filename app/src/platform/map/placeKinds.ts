import type { PlaceKind } from './gazetteer';

/** The zooms between which each kind is named, and the size of its letters. */
export const PLACE_KINDS: Record<PlaceKind, { from: number; until: number; fontSize: number }> = {
  country: { from: 4, until: 8, fontSize: 13 },
  sea: { from: 4, until: 9, fontSize: 13 },
  capital: { from: 3, until: 12, fontSize: 16 },
  city: { from: 5.4, until: 15, fontSize: 13 },
  town: { from: 6.8, until: 15, fontSize: 12 },
  village: { from: 8.2, until: 15, fontSize: 11 },
  district: { from: 10.5, until: 16, fontSize: 12 },
};
