import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { distanceBetween } from '@garage/core/measures/geo';
import { onForeground } from '../foreground';
import { askForLocation, locationPermission, watchFixes } from './gps';
import type { Fix, LocationPermission } from './types';

const NO_FIX_AFTER_MS = 10_000;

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

export type Whereabouts =
  { status: 'located'; fix: Fix } | { status: 'locating' | 'denied' | 'unavailable'; fix: null };

/** Asks for permission, then follows the device while the screen is in view, in steps of at least `stepM`. */
export function useLocation({ stepM = 100, enabled = true } = {}): Whereabouts {
  const permission = useLocationPermission();
  const isWanted = useIsFocused() && enabled;
  const [fix, setFix] = useState<Fix | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isWanted && permission === 'undetermined') void requestLocation();
    if (!isWanted || permission !== 'granted') return;
    const fail = (): void => setHasFailed(true);
    const timer = setTimeout(fail, NO_FIX_AFTER_MS);
    const stop = watchFixes(
      (next) => setFix((last) => (last && distanceBetween(last, next) < stepM ? last : next)),
      fail,
    );
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [isWanted, permission, stepM]);

  if (permission === 'denied') return { status: 'denied', fix: null };
  return fix ? { status: 'located', fix } : { status: hasFailed ? 'unavailable' : 'locating', fix: null };
}
