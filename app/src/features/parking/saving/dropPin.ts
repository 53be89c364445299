import type { ParkingDetails, ParkingPin } from '@garage/core/parking/pin';
import { newId } from '../../../platform/ids';
import { amendPin, changePin, useSavedPin } from '../../../store/parking/savedPin';
import { toastError } from '../../../ui/toast';
import { locateCar, stopLocating, useLocating } from './locateCar';

const WAIT_FOR_FIX_MS = 2000;

export interface Drop {
  pin: ParkingPin;
  replaced: ParkingPin | null;
}

// A pin that was cleared or undone needs the GPS no longer.
useSavedPin.subscribe(({ pin }, before) => {
  const locatedId = useLocating.getState()?.pinId;
  if (before.pin?.id === locatedId && pin?.id !== locatedId) stopLocating();
});

/** Saves a pin with the first fix, or after a short wait with none. Better fixes go on sharpening it. */
export async function dropPin(details: ParkingDetails): Promise<Drop> {
  const id = newId();
  let pin: ParkingPin = { ...details, id, lat: null, lng: null, accuracyM: null, savedAt: new Date().toISOString() };
  let isWaiting = true;

  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, WAIT_FOR_FIX_MS);
    locateCar(id, (position) => {
      if (!isWaiting) return void amendPin(id, position).catch(toastError);
      pin = { ...pin, ...position };
      clearTimeout(timer);
      resolve();
    });
  });
  isWaiting = false;
  return { pin, replaced: await changePin(() => pin) };
}
