import type { Position } from '@garage/core/measures/geo';

export type LocationPermission = 'granted' | 'undetermined' | 'denied';

export interface Fix extends Position {
  accuracyM: number | null;
  /** Milliseconds since 1970. */
  takenAt: number;
}

interface Reported {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export const toFix = ({ coords, timestamp }: Reported): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  takenAt: timestamp,
});
