import type { Position } from '@garage/core/measures/geo';

export type LocationPermission = 'granted' | 'undetermined' | 'denied';

export interface Fix extends Position {
  accuracyM: number | null;
  /** When the device was last known to be there, in milliseconds since 1970. */
  takenAt: number;
}

interface Reported {
  coords: { latitude: number; longitude: number; accuracy: number | null };
}

export const toFix = ({ coords }: Reported, takenAt: number): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  takenAt,
});
