import { REQUEST_LIFE_MS } from '@garage/core/help/rules';
import { instantAfter, type Instant } from '@garage/core/measures/time';
import type { Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { nearestHelpers } from './matching.ts';
import { news, tell } from './notices.ts';
import type { StoredRequest } from './tables.ts';

export const hourFrom = (now: Instant): Pick<StoredRequest, 'openedAt' | 'expiresAt'> => ({
  openedAt: now,
  expiresAt: instantAfter(now, REQUEST_LIFE_MS),
});

/** Those who were told of a request: all of them, or only those who did or did not stand down. */
export async function recipientsOf(
  trx: Transaction,
  requestId: string,
  only: { stoodDown?: boolean } = {},
): Promise<string[]> {
  const recipients = await trx
    .selectFrom('helpRecipients')
    .select('userId')
    .where((eb) => eb.and({ requestId, ...only }))
    .execute();
  return recipients.map(({ userId }) => userId);
}

/** Tells the nearest helpers, and adds them to the number that the request has reached. */
export async function broadcast(
  platform: Platform,
  trx: Transaction,
  request: StoredRequest,
  except: string[] = [],
): Promise<void> {
  const helperIds = await nearestHelpers(trx, request, platform.clock.now().toISOString(), except);
  if (helperIds.length === 0) return;
  await trx
    .insertInto('helpRecipients')
    .values(helperIds.map((userId) => ({ requestId: request.id, userId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx
    .updateTable('helpRequests')
    .set({ reached: request.reached + helperIds.length })
    .where('id', '=', request.id)
    .execute();
  await tell(platform, trx, request.id, helperIds, news.needed(request));
}
