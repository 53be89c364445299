import { toFix, type Fix, type LocationPermission } from './types';

// Safari goes on reporting `prompt` after the user has answered.
let answer: LocationPermission = 'undetermined';

export async function locationPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? answer : state;
}

// A browser asks only when a position is wanted.
export async function askForLocation(): Promise<LocationPermission> {
  answer = await new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: 500 },
    );
  });
  return answer;
}

export function watchFixes(onFix: (fix: Fix) => void, onFailure: () => void): () => void {
  const watch = navigator.geolocation.watchPosition((reported) => onFix(toFix(reported)), onFailure, {
    enableHighAccuracy: true,
    maximumAge: 5000,
  });
  return () => navigator.geolocation.clearWatch(watch);
}
