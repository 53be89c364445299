import type { I18n } from '@lingui/core';
import { inChunksOf } from '@garage/core/api/chunks';
import type { NotificationTopic } from '@garage/core/notifications/contracts';
import type { Database } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { translatorFor } from '../../platform/translation.ts';
import { sendPushes } from './pushes.ts';

export interface Notice {
  to: string[];
  topic: NotificationTopic;
  /** The screen that it opens, such as `/appointments`. */
  route: string;
  /** Called with each recipient's language. */
  compose: (i18n: I18n) => { title: string; body: string };
  /** The user whom the text names or quotes. The notice is deleted with their account. */
  actorId?: string;
  /** A notice replaces the earlier one with this key in the inbox, as a chat's latest message does. */
  collapseKey?: string;
  /** How long a push is worth delivering. */
  ttlSeconds?: number;
}

/** Puts a notice in each inbox and queues its push. Both happen only if the caller's transaction commits. */
export async function notify({ jobs, clock }: Platform, trx: Database, notice: Notice): Promise<void> {
  // Null, so that a notice does not inherit the actor of the one that it replaces.
  const { topic, route, actorId = null, collapseKey, ttlSeconds } = notice;
  const createdAt = clock.now().toISOString();
  const shared = { topic, route, actorId, collapseKey, createdAt };

  for (const userIds of inChunksOf(1000, notice.to.toSorted())) {
    const recipients = await trx
      .selectFrom('profiles')
      .select(['id', 'language'])
      .where('id', 'in', userIds)
      .orderBy('id')
      .execute();
    if (recipients.length === 0) continue;
    const entries = await trx
      .insertInto('notifications')
      .values(
        recipients.map(({ id, language }) => ({ userId: id, ...shared, ...notice.compose(translatorFor(language)) })),
      )
      .onConflict((conflict) =>
        conflict.columns(['userId', 'collapseKey']).doUpdateSet((eb) => ({
          ...shared,
          title: eb.ref('excluded.title'),
          body: eb.ref('excluded.body'),
          read: false,
        })),
      )
      .returning('id')
      .execute();
    await jobs.enqueue(trx, sendPushes, { notificationIds: entries.map(({ id }) => id), createdAt, ttlSeconds });
  }
}
