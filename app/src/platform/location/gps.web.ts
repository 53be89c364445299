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

const WATCH: PositionOptions = { enableHighAccuracy: true, maximumAge: 5000 };
const REPEAT_EVERY_MS = 30_000;

const watchers = new Set<{ onFix: (fix: Fix) => void; onFailure: () => void }>();
let watch: { id: number; repeater: ReturnType<typeof setInterval>; lastFix?: Fix } | undefined;

function report(fix: Fix): void {
  if (watch) watch.lastFix = fix;
  for (const { onFix } of watchers) onFix(fix);
}

// A browser reports only moves and failures, so with no report since, the last fix still holds.
function repeat(): void {
  if (watch?.lastFix) report({ ...watch.lastFix, takenAt: Date.now() });
}

function fail(): void {
  if (watch) watch.lastFix = undefined;
  for (const { onFailure } of watchers) onFailure();
}

// All share one watch, because Chromium tells a second one nothing until the device moves.
export function watchFixes(onFix: (fix: Fix) => void, onFailure: () => void): () => void {
  const watcher = { onFix, onFailure };
  watchers.add(watcher);
  watch ??= {
    id: navigator.geolocation.watchPosition((reported) => report(toFix(reported, Date.now())), fail, WATCH),
    repeater: setInterval(repeat, REPEAT_EVERY_MS),
  };
  const { lastFix } = watch;
  if (lastFix) queueMicrotask(() => watchers.has(watcher) && onFix({ ...lastFix, takenAt: Date.now() }));

  return () => {
    watchers.delete(watcher);
    if (watchers.size > 0 || !watch) return;
    navigator.geolocation.clearWatch(watch.id);
    clearInterval(watch.repeater);
    watch = undefined;
  };
}
