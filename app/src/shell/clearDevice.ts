import { clearShownFiles } from '../platform/files/showing';
import { stopNotifications } from '../platform/notifications';
import { queryClient } from '../platform/queries';
import { forgetAccountValues } from '../platform/remembered';
import { forgetSession } from '../platform/session';
import type { OpenGarage } from '../store/garage/openGarage';
import { removePin } from '../store/parking/savedPin';

/** Removes everything of the account from this device. */
export async function clearDevice(garage: OpenGarage): Promise<void> {
  // The widget follows the pin.
  await removePin();
  await garage.erase();
  await stopNotifications();
  await forgetSession();
  queryClient.clear();
  forgetAccountValues();
  clearShownFiles();
}
