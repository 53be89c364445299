import { Platform } from 'react-native';
import { create } from 'zustand';
import type { MeasuredPosition } from '@garage/core/parking/pin';
import { isSharpEnough, placesCarBetter, SETTLING_MS, type Sighting } from '@garage/core/parking/settling';
import { watchFixes } from '../../../platform/location/gps';
import type { Fix } from '../../../platform/location/types';

const FRESH_MS = 10_000;

/** Set while the GPS is being watched for a new pin. */
export const useLocating = create<{ pinId: string; stop: () => void } | null>(() => null);

export function stopLocating(): void {
  useLocating.getState()?.stop();
  useLocating.setState(null, true);
}

// A phone's first report can come from its cache, from streets ago. A browser leaves those out by itself.
const isStale = ({ takenAt }: Fix): boolean => Platform.OS !== 'web' && Date.now() - takenAt > FRESH_MS;
const positionIn = ({ lat, lng, accuracyM }: Fix): MeasuredPosition => ({ lat, lng, accuracyM });

/** Reports each fix that places the car better than the last, until the GPS has settled. */
export function locateCar(pinId: string, onBetter: (position: MeasuredPosition) => void): void {
  stopLocating();

  const tappedAt = Date.now();
  let best: Sighting | null = null;
  let firstTakenAt: number | undefined;

  function consider(fix: Fix): void {
    if (useLocating.getState()?.pinId !== pinId) return;
    // Later reports are live whatever their time says: the phone's clock may differ from the satellites'.
    firstTakenAt ??= fix.takenAt;
    if (fix.takenAt === firstTakenAt && isStale(fix)) return;
    const sighting = { ...fix, msAfterTap: Date.now() - tappedAt };
    if (!placesCarBetter(sighting, best)) return;
    best = sighting;
    onBetter(positionIn(fix));
    if (isSharpEnough(fix)) stopLocating();
  }

  // A failure only means that there is no fix for now.
  const stopWatching = watchFixes(consider, () => undefined);
  const timer = setTimeout(stopLocating, SETTLING_MS);
  function stop(): void {
    clearTimeout(timer);
    stopWatching();
  }
  useLocating.setState({ pinId, stop }, true);
}
