import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { toFix, type Fix, type LocationPermission } from './types';

const permissionOf = ({ granted, status }: Location.LocationPermissionResponse): LocationPermission =>
  granted ? 'granted' : status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';

// Android reports a lapsed "Only this time" as a refusal. Only asking tells them apart: after a firm no, it shows nothing.
let isRefusalCertain = Platform.OS !== 'android';

export async function locationPermission(): Promise<LocationPermission> {
  const permission = permissionOf(await Location.getForegroundPermissionsAsync());
  return permission === 'denied' && !isRefusalCertain ? 'undetermined' : permission;
}

export async function askForLocation(): Promise<LocationPermission> {
  const permission = permissionOf(await Location.requestForegroundPermissionsAsync());
  isRefusalCertain = true;
  return permission;
}

const WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 1000,
  // A phone that stands still must hear of a sharper fix too.
  distanceInterval: 0,
  // Android would ask for Google's location service at each watch, and on a no would withhold the GPS as well.
  mayShowUserSettingsDialog: false,
};

/** Reports each fix until stopped. `onFailure` means that there is none for now, as when location is switched off. */
export function watchFixes(onFix: (fix: Fix) => void, onFailure: () => void): () => void {
  let firstTimestamp: number | undefined;
  function report(reported: Location.LocationObject): void {
    // The first can come from the cache. Later ones are live, though the satellites' clock may differ from the phone's.
    firstTimestamp ??= reported.timestamp;
    onFix(toFix(reported, reported.timestamp === firstTimestamp ? firstTimestamp : Date.now()));
  }
  const watching = Location.watchPositionAsync(WATCH, report, onFailure).catch(onFailure);
  return () => void watching.then((subscription) => subscription?.remove());
}
