import type * as Phone from './notifications';

// A website cannot schedule notifications. Its users have the inbox and the reminder list, and the settings say so.
const nothing = (): Promise<void> => Promise.resolve();

export const notificationPermission: typeof Phone.notificationPermission = () => Promise.resolve('unsupported');
export const askToNotify: typeof Phone.askToNotify = nothing;
export const scheduleOnly: typeof Phone.scheduleOnly = nothing;
export const pushToken: typeof Phone.pushToken = () => Promise.resolve(null);
export const stopNotifications: typeof Phone.stopNotifications = nothing;
export const onNotificationOpened: typeof Phone.onNotificationOpened = () => () => undefined;
