import { clearShownFiles } from '../platform/files/showing';
import { stopNotifications } from '../platform/notifications';
import { queryClient } from '../platform/queries';
import { forgetAccountValues } from '../platform/remembered';
import { forgetSession } from '../platform/session';
import type { OpenGarage } from '../store/garage/openGarage';

/** Removes everything of the account from this device. */
export async function clearDevice(garage: OpenGarage): Promise<void> {
  await garage.erase();
  await stopNotifications();
  await forgetSession();
  queryClient.clear();
  forgetAccountValues();
  clearShownFiles();
}
