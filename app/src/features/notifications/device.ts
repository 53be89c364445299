import { useQuery } from '@tanstack/react-query';
import { getNotificationSettings, registerPushToken } from '@garage/core/notifications/contracts';
import { api } from '../../platform/api';
import {
  askToNotify,
  notificationPermission,
  pushToken,
  type NotificationPermission,
} from '../../platform/notifications';
import { queryClient } from '../../platform/queries';
import { remembered } from '../../platform/remembered';

const PERMISSION_KEY = ['notification-permission'];

/** Reminders are scheduled on the device, so their toggle has to be known offline. */
export const useReminderToggle = remembered('account', 'reminder-toggle', { isOn: true });

export const useNotificationPermission = (): NotificationPermission | undefined =>
  useQuery({ queryKey: PERMISSION_KEY, queryFn: notificationPermission }).data;

/** Shows the system's prompt if it was never answered. Call it when the user has just done something worth hearing about. */
export async function offerNotifications(): Promise<void> {
  await askToNotify();
  await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
}

/** Registers the device for pushes, and keeps its copy of the reminder toggle current. */
export function useNotificationSetup(): void {
  useQuery({
    queryKey: [registerPushToken.path],
    enabled: useNotificationPermission() === 'granted',
    async queryFn() {
      const token = await pushToken();
      if (token) await api.call(registerPushToken, { body: { token } });
      return token;
    },
  });
  useQuery({
    queryKey: [getNotificationSettings.path, 'device'],
    async queryFn() {
      const { preferences } = await api.call(getNotificationSettings);
      useReminderToggle.setState({ isOn: preferences.reminders });
      return null;
    },
  });
}
