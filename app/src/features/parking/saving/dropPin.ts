import type { ParkingDetails, ParkingPin } from '@garage/core/parking/pin';
import { newId } from '../../../platform/ids';
import { amendPin, changePin, useSavedPin } from '../../../store/parking/savedPin';
import { toastError } from '../../../ui/toast';
import { locateCar } from './locateCar';

const WAIT_FOR_FIX_MS = 2000;

export interface Drop {
  pin: ParkingPin;
  replaced: ParkingPin | null;
}

/** Saves a pin with the first fix, or after a short wait with none. Better fixes go on sharpening it. */
export async function dropPin(details: ParkingDetails): Promise<Drop> {
  const id = newId();
  let pin: ParkingPin = { ...details, id, lat: null, lng: null, accuracyM: null, savedAt: new Date().toISOString() };
  let isWaiting = true;

  const stopLocating = await new Promise<() => void>((resolve) => {
    const timer = setTimeout(() => resolve(stop), WAIT_FOR_FIX_MS);
    const stop = locateCar(id, (position) => {
      if (!isWaiting) return void amendPin(id, position).catch(toastError);
      pin = { ...pin, ...position };
      clearTimeout(timer);
      resolve(stop);
    });
  });
  isWaiting = false;

  const replaced = await changePin(() => pin);
  whenPinIsGone(id, stopLocating);
  return { pin, replaced };
}

function whenPinIsGone(id: string, listener: () => void): void {
  const unsubscribe = useSavedPin.subscribe(({ pin }) => {
    if (pin?.id === id) return;
    unsubscribe();
    listener();
  });
}
