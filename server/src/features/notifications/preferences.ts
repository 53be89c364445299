import {
  NOTIFICATION_TOGGLES,
  type NotificationPreferences,
  type NotificationToggle,
} from '@garage/core/notifications/contracts';
import type { Database } from '../../platform/database.ts';

export async function preferencesOf(db: Database, userId: string): Promise<NotificationPreferences> {
  const muted = await db.selectFrom('mutedTopics').select('topic').where('userId', '=', userId).execute();
  const entries = NOTIFICATION_TOGGLES.map((toggle) => [toggle, !muted.some(({ topic }) => topic === toggle)]);
  return Object.fromEntries(entries) as NotificationPreferences;
}

export async function switchTopic(
  db: Database,
  userId: string,
  topic: NotificationToggle,
  enabled: boolean,
): Promise<void> {
  if (enabled) {
    await db.deleteFrom('mutedTopics').where('userId', '=', userId).where('topic', '=', topic).execute();
  } else {
    await db
      .insertInto('mutedTopics')
      .values({ userId, topic })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
