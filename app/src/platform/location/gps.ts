import * as Location from 'expo-location';
import { toFix, type Fix, type LocationPermission } from './types';

const permissionOf = ({ granted, status }: Location.LocationPermissionResponse): LocationPermission =>
  granted ? 'granted' : status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';

export const locationPermission = async (): Promise<LocationPermission> =>
  permissionOf(await Location.getForegroundPermissionsAsync());

export const askForLocation = async (): Promise<LocationPermission> =>
  permissionOf(await Location.requestForegroundPermissionsAsync());

/** Reports each fix until stopped. `onFailure` means that there is none for now, as when location is switched off. */
export function watchFixes(onFix: (fix: Fix) => void, onFailure: () => void): () => void {
  const watching = Location.watchPositionAsync(
    { accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 1 },
    (reported) => onFix(toFix(reported)),
    onFailure,
  ).catch(onFailure);
  return () => void watching.then((subscription) => subscription?.remove());
}
