import type { Position } from '@garage/core/measures/geo';
import type { Language } from '@garage/core/measures/languages';
import places from './places.json';

export type PlaceKind = 'country' | 'sea' | 'capital' | 'city' | 'town' | 'village' | 'district';

export interface Place extends Position {
  kind: PlaceKind;
  names: Record<Language, string>;
  population: number;
}

/** The largest first. Reach it by `import()` alone, or it joins every first visit. */
export const PLACES = places as Place[];
