import type { Position } from '@garage/core/measures/geo';
import { remembered } from '../remembered';
import type { Camera } from './types';

export const ZOOMS = { region: 9, town: 12, street: 14 };

export const TBILISI: Position = { lat: 41.694, lng: 44.801 };
const GEORGIA: Camera = {
  fit: [
    { lat: 41.1, lng: 40.3 },
    { lat: 43.5, lng: 46.5 },
  ],
};

/** Where the user last looked closely at the map. */
export const useLastArea = remembered<{ area: { center: Position; zoom: number } | null }>('account', 'mapArea', {
  area: null,
});

/** Where a map opens while the user's position is not known. */
export const lastAreaOrCountry = (): Camera => useLastArea.getState().area ?? GEORGIA;
