import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { create } from 'zustand';
import { distanceBetween } from '@garage/core/measures/geo';
import { onForeground } from '../foreground';
import { askForLocation, locationPermission, watchFixes } from './gps';
import { isStale, staleAge } from './staleAge';
import type { Fix, LocationPermission } from './types';

const NO_FIX_AFTER_MS = 10_000;
const CHECK_AGE_EVERY_MS = 1000;

const usePermission = create<LocationPermission | null>(() => null);
const checkPermission = (): void =>
  void locationPermission().then((permission) => usePermission.setState(permission, true));

/** Shows the system's prompt, unless the user has answered it before. */
export async function requestLocation(): Promise<LocationPermission> {
  const permission = await askForLocation();
  usePermission.setState(permission, true);
  return permission;
}

/** Null until it is known. It never prompts, and notices a change made in the settings. */
export function useLocationPermission(): LocationPermission | null {
  useEffect(() => {
    checkPermission();
    return onForeground(checkPermission);
  }, []);
  return usePermission();
}

/** `age` is set once the fix is stale. Whoever shows or sends it as the user's position must say so. */
export type Whereabouts =
  | { status: 'located'; fix: Fix; age: string | null }
  | { status: 'locating' | 'denied' | 'unavailable'; fix: null; age: null };

/** Asks for permission, then follows the device while the screen is in view, in steps of at least `stepM`. */
export function useLocation({ stepM = 100, enabled = true } = {}): Whereabouts {
  const permission = useLocationPermission();
  const isWanted = useIsFocused() && enabled;
  const [fix, setFix] = useState<Fix | null>(null);
  const [age, setAge] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  // A report within the step leaves `fix` as it is, but shows that it still holds.
  const latest = useRef<Fix>(null);

  useEffect(() => {
    if (isWanted && permission === 'undetermined') void requestLocation();
    if (!isWanted || permission !== 'granted') return;
    const fail = (): void => setHasFailed(true);
    const checkAge = (): void => setAge(latest.current && staleAge(latest.current));
    function follow(next: Fix): void {
      const wasStale = latest.current && isStale(latest.current);
      latest.current = next;
      setFix((last) => (last && !wasStale && distanceBetween(last, next) < stepM ? last : next));
      checkAge();
    }
    const timer = setTimeout(fail, NO_FIX_AFTER_MS);
    const ageing = setInterval(checkAge, CHECK_AGE_EVERY_MS);
    const stop = watchFixes(follow, fail);
    return () => {
      clearTimeout(timer);
      clearInterval(ageing);
      stop();
    };
  }, [isWanted, permission, stepM]);

  if (permission === 'denied') return { status: 'denied', fix: null, age: null };
  return fix
    ? { status: 'located', fix, age }
    : { status: hasFailed ? 'unavailable' : 'locating', fix: null, age: null };
}
