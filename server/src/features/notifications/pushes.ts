import { instantAfter, type Instant } from '@garage/core/measures/time';
import type { Context } from '../../platform/context.ts';
import type { Task } from '../../platform/jobs.ts';
import type { PushOutcome, PushReceipt } from '../../ports/notifier.ts';

export const sendPushes: Task<{ notificationIds: string[]; createdAt: Instant; ttlSeconds?: number }> = {
  name: 'send-pushes',
};
const checkReceipts: Task<PushReceipt[]> = { name: 'check-push-receipts' };

const RECEIPT_DELAY_SECONDS = 15 * 60;
// A push holds 4,096 bytes in all, and a Georgian letter takes three.
const MAX_BODY_LETTERS = 400;

export function handlePushJobs({ db, jobs, notifier, clock, log }: Context): void {
  async function settle({ deadTokens, failures }: PushOutcome): Promise<void> {
    if (failures.length > 0) log.warn({ failures }, 'Some pushes were not delivered');
    if (deadTokens.length > 0) await db.deleteFrom('pushTokens').where('token', 'in', deadTokens).execute();
  }

  jobs.handle(sendPushes, async ({ notificationIds, createdAt, ttlSeconds }) => {
    const now = clock.now().toISOString();
    if (!notifier || (ttlSeconds && now >= instantAfter(createdAt, ttlSeconds * 1000))) return;
    const wanted = await db
      .selectFrom('notifications as n')
      .innerJoin('sessions', 'sessions.userId', 'n.userId')
      .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
      .leftJoin('mutedTopics as muted', (join) =>
        join.onRef('muted.userId', '=', 'n.userId').onRef('muted.topic', '=', 'n.topic'),
      )
      .select(['token', 'title', 'body', 'route'])
      .where('n.id', 'in', notificationIds)
      // A notice that has replaced this one has a job of its own.
      .where('n.createdAt', '=', createdAt)
      .where('n.read', '=', false)
      .where('muted.userId', 'is', null)
      .where('sessions.expiresAt', '>', now)
      .execute();
    if (wanted.length === 0) return;

    const { receipts, ...outcome } = await notifier.send(
      wanted.map((push) => ({ ...push, body: Array.from(push.body).slice(0, MAX_BODY_LETTERS).join(''), ttlSeconds })),
    );
    await settle(outcome);
    if (receipts.length > 0) await jobs.enqueue(db, checkReceipts, receipts, RECEIPT_DELAY_SECONDS);
  });

  jobs.handle(checkReceipts, async (receipts) => {
    if (notifier) await settle(await notifier.checkReceipts(receipts));
  });
}

/** A session has one token, and a token one session: a phone that changes hands stops getting the old account's pushes. */
export async function keepPushToken({ db }: Context, sessionId: string, token: string): Promise<void> {
  await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).where('token', '<>', token).execute();
  await db
    .insertInto('pushTokens')
    .values({ token, sessionId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
    .execute();
}
