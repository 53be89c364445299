import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { id, instant, requiredText } from '../api/fields.ts';

export const NOTIFICATION_TOGGLES = ['reminders', 'appointments', 'help', 'chats', 'events'] as const;
export type NotificationToggle = (typeof NOTIFICATION_TOGGLES)[number];

/** `account` covers what cannot be switched off, such as a car being handed to you. */
const topic = z.enum([...NOTIFICATION_TOGGLES, 'account']);
export type NotificationTopic = z.infer<typeof topic>;

const preferences = z.record(z.enum(NOTIFICATION_TOGGLES), z.boolean());
export type NotificationPreferences = z.infer<typeof preferences>;

const settings = z.object({ preferences, pushAvailable: z.boolean() });

const inboxEntry = z.object({
  id,
  topic,
  title: z.string(),
  body: z.string(),
  /** The screen that it opens. */
  route: z.string(),
  createdAt: instant,
  read: z.boolean(),
});

export const INBOX_SIZE = 200;

export const getInbox = endpoint({
  method: 'GET',
  path: '/notifications',
  summary: `List your newest ${INBOX_SIZE} notifications`,
  response: z.array(inboxEntry),
});

export const markInboxRead = endpoint({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark notifications as read',
  body: z.object({ ids: z.array(id).min(1).max(INBOX_SIZE) }),
});

export const getNotificationSettings = endpoint({
  method: 'GET',
  path: '/notifications/settings',
  summary: 'Read which notifications you get',
  response: settings,
});

export const updateNotificationSettings = endpoint({
  method: 'PATCH',
  path: '/notifications/settings',
  summary: 'Switch one kind of notification on or off',
  body: z.object({ topic: z.enum(NOTIFICATION_TOGGLES), enabled: z.boolean() }),
  response: settings,
});

export const registerPushToken = endpoint({
  method: 'PUT',
  path: '/notifications/push-token',
  summary: 'Receive pushes on this device until its session ends',
  body: z.object({ token: requiredText(200) }),
});
