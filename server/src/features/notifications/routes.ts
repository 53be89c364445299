import type { Output } from '@garage/core/api/endpoint';
import { DAY_MS, instantAfter } from '@garage/core/measures/time';
import * as contracts from '@garage/core/notifications/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { preferencesOf, switchTopic } from './preferences.ts';
import { handlePushJobs, keepPushToken } from './pushes.ts';

const INBOX_KEPT_MS = 90 * DAY_MS;

export function registerNotifications(api: Api, context: Context): void {
  const { db, clock, jobs, notifier } = context;

  api.handle(contracts.getInbox, ({ userId }) =>
    db
      .selectFrom('notifications')
      .select(['id', 'topic', 'title', 'body', 'route', 'createdAt', 'read'])
      .where('userId', '=', userId)
      .orderBy('createdAt', 'desc')
      .limit(contracts.INBOX_SIZE)
      .execute(),
  );
  api.handle(contracts.markInboxRead, ({ userId, body }) =>
    db
      .updateTable('notifications')
      .set({ read: true })
      .where('userId', '=', userId)
      .where('id', 'in', body.ids)
      .execute(),
  );

  const settingsOf = async (userId: string): Promise<Output<typeof contracts.getNotificationSettings>> => ({
    preferences: await preferencesOf(db, userId),
    pushAvailable: notifier !== null,
  });
  api.handle(contracts.getNotificationSettings, ({ userId }) => settingsOf(userId));
  api.handle(contracts.updateNotificationSettings, async ({ userId, body }) => {
    await switchTopic(db, userId, body.topic, body.enabled);
    return settingsOf(userId);
  });

  api.handle(contracts.registerPushToken, ({ sessionId, body }) => keepPushToken(context, sessionId, body.token));

  handlePushJobs(context);
  jobs.every('27 3 * * *', 'forget-old-notifications', () =>
    db.deleteFrom('notifications').where('createdAt', '<', instantAfter(clock.now(), -INBOX_KEPT_MS)).execute(),
  );
}
