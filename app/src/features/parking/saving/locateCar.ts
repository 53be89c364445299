import { Platform } from 'react-native';
import { create } from 'zustand';
import type { MeasuredPosition } from '@garage/core/parking/pin';
import { placesCarBetter, SETTLING_MS, type Sighting } from '@garage/core/parking/settling';
import { watchFixes } from '../../../platform/location/gps';
import type { Fix } from '../../../platform/location/types';

const FRESH_MS = 10_000;

/** The id of the pin that the GPS is being watched for. */
export const usePinBeingLocated = create<string | null>(() => null);

// A phone's first report can come from its cache, from streets ago. A browser leaves those out by itself.
const isStale = ({ takenAt }: Fix): boolean => Platform.OS !== 'web' && Date.now() - takenAt > FRESH_MS;

/** Reports each fix that places the car better than the last, until the GPS has settled or it is stopped. */
export function locateCar(pinId: string, onBetter: (position: MeasuredPosition) => void): () => void {
  const tappedAt = Date.now();
  let best: Sighting | null = null;
  let firstTakenAt: number | undefined;

  function consider(fix: Fix): void {
    // Later reports are live whatever their time says: the phone's clock may differ from the satellites'.
    firstTakenAt ??= fix.takenAt;
    if (fix.takenAt === firstTakenAt && isStale(fix)) return;
    const position = { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM };
    const sighting = { ...position, msAfterTap: Date.now() - tappedAt };
    if (!placesCarBetter(sighting, best)) return;
    best = sighting;
    onBetter(position);
  }

  function stop(): void {
    clearTimeout(timer);
    stopWatching();
    usePinBeingLocated.setState((id) => (id === pinId ? null : id), true);
  }

  usePinBeingLocated.setState(pinId, true);
  // A failure only means that there is no fix for now.
  const stopWatching = watchFixes(consider, () => undefined);
  const timer = setTimeout(stop, SETTLING_MS);
  return stop;
}
