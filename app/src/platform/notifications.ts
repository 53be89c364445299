import { t } from '@lingui/core/macro';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface LocalNotification {
  at: Date;
  title: string;
  body: string;
  route: string;
}

export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

const CHANNEL = 'default';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
});

export async function notificationPermission(): Promise<NotificationPermission> {
  const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
  // On Android, the permission can stand while the app's notifications are switched off.
  if (granted && status === Notifications.PermissionStatus.DENIED) return 'denied';
  return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

// Android prompts only once a channel exists. Before version 13 it never prompts, so all that uses the channel opens it.
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t`Notifications`,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function askToNotify(): Promise<void> {
  await openChannel();
  await Notifications.requestPermissionsAsync();
}

let rescheduling = Promise.resolve();

/** Replaces all that was scheduled. Calls take turns, so that two cannot leave duplicates. */
export function scheduleOnly(notifications: LocalNotification[]): Promise<void> {
  const replace = async (): Promise<void> => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (notifications.length > 0) await openChannel();
    for (const { at, title, body, route } of notifications) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { route } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
    }
  };
  rescheduling = rescheduling.then(replace, replace);
  return rescheduling;
}

/** Null in a build that is not linked to an Expo project. */
export async function pushToken(): Promise<string | null> {
  const projectId = (Constants.expoConfig?.extra as { eas?: { projectId?: string } } | undefined)?.eas?.projectId;
  if (!projectId) return null;
  await openChannel();
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
}

/** Works offline too, when the server cannot be told that the session is over. */
export async function stopNotifications(): Promise<void> {
  await scheduleOnly([]);
  // Not waited for: Android asks Firebase over the network to drop the token.
  void Promise.allSettled([
    Notifications.dismissAllNotificationsAsync(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}

/** Calls back with the route of each tapped notification, including the one that started the app. */
export function onNotificationOpened(open: (route: string) => void): () => void {
  const handle = (response: Notifications.NotificationResponse | null): void => {
    const route = response?.notification.request.content.data?.route;
    if (typeof route !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(route);
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
