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

const watchers = new Set<{ onFix: (fix: Fix) => void; onFailure: () => void }>();
let watch: { id: number; lastFix?: Fix } | undefined;

function report(reported: GeolocationPosition): void {
  const fix = toFix(reported);
  if (watch) watch.lastFix = fix;
  for (const { onFix } of watchers) onFix(fix);
}

// All share one watch, because Chromium tells a second one nothing until the device moves.
export function watchFixes(onFix: (fix: Fix) => void, onFailure: () => void): () => void {
  const watcher = { onFix, onFailure };
  watchers.add(watcher);
  const fail = (): void => watchers.forEach((each) => each.onFailure());
  watch ??= { id: navigator.geolocation.watchPosition(report, fail, { enableHighAccuracy: true, maximumAge: 5000 }) };
  // With no report since, the last fix still holds.
  const { lastFix } = watch;
  if (lastFix) queueMicrotask(() => watchers.has(watcher) && onFix({ ...lastFix, takenAt: Date.now() }));

  return () => {
    watchers.delete(watcher);
    if (watchers.size > 0 || !watch) return;
    navigator.geolocation.clearWatch(watch.id);
    watch = undefined;
  };
}
