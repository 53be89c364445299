import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { positionOf, type ParkingDetails, type ParkingPin } from '@garage/core/parking/pin';
import { locationPermission } from '../../../platform/location/gps';
import { requestLocation } from '../../../platform/location/useLocation';
import { changePin, removePin } from '../../../store/parking/savedPin';
import { ACTION_TOAST_MS, toast, toastError } from '../../../ui/toast';
import { dropPin, type Drop } from './dropPin';

let lastDrop: Drop | undefined;
let saving: Promise<void> | undefined;

const undoTo = (pin: ParkingPin): Parameters<typeof toast>[1] => ({
  label: t`Undo`,
  onPress: () => changePin(() => pin).catch(toastError),
});

/** Asks for location if need be, saves where the device is, and says so. Refused, it saves nothing. */
export function saveParking(details: ParkingDetails): Promise<void> {
  // A second tap joins the first. It would take the GPS from it, and the first would then save no position.
  saving ??= save(details).finally(() => (saving = undefined));
  return saving;
}

async function save(details: ParkingDetails): Promise<void> {
  const isAllowed = (await locationPermission()) === 'granted' || (await requestLocation()) === 'granted';
  if (!isAllowed) return;

  const drop = await dropPin(details);
  // After a second tap while it is on offer, Undo must still lead to the pin that the first tap replaced.
  if (lastDrop?.replaced && isRepeat(lastDrop, drop)) drop.replaced = lastDrop.replaced;
  lastDrop = drop;
  announce(drop);
}

const isRepeat = (first: Drop, second: Drop): boolean =>
  second.replaced?.id === first.pin.id &&
  Date.parse(second.pin.savedAt) - Date.parse(first.pin.savedAt) < ACTION_TOAST_MS;

function announce({ pin, replaced }: Drop): void {
  const text = positionOf(pin) ? t`Parking saved` : t`Parking saved, with no GPS position so far`;
  if (replaced) toast(text, undoTo(replaced));
  else toast(text, pin.floor ? undefined : { label: t`Add floor`, onPress: () => router.navigate('/parking/edit') });
}

export async function clearParking(): Promise<void> {
  const cleared = await removePin();
  if (cleared) toast(t`Parking cleared`, undoTo(cleared));
}
