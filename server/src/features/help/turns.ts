import type { Updateable } from 'kysely';
import { errors } from '@garage/core/api/errors';
import type { HelpRequest } from '@garage/core/help/contracts';
import type { Instant } from '@garage/core/measures/time';
import type { Tables, Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { tell, type News } from './notices.ts';
import { requestFor } from './reads.ts';
import { driverOf } from './settings.ts';
import type { StoredRequest } from './tables.ts';

/** One user's hold on a request, during which nobody else can change it. */
export interface Turn extends Pick<HelpRequest, 'role' | 'status'> {
  platform: Platform;
  trx: Transaction;
  userId: string;
  now: Instant;
  /** As it was when the turn began. */
  request: StoredRequest;
  change: (changes: Updateable<Tables['helpRequests']>) => Promise<StoredRequest>;
  tell: (to: string[], news: News) => Promise<void>;
}

/** Runs a step under the request's row lock, which is what makes one helper win. Answers the request as it then is. */
export function takeTurn(
  platform: Platform,
  userId: string,
  requestId: string,
  step: (turn: Turn) => Promise<void>,
): Promise<HelpRequest> {
  return platform.db.transaction().execute(async (trx) => {
    const request = await trx
      .selectFrom('helpRequests')
      .selectAll()
      .where('id', '=', requestId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => errors.not_found());
    const driver = await driverOf(platform, trx, userId);
    const { role, status } = await requestFor(trx, driver, requestId);

    await step({
      platform,
      trx,
      userId,
      now: driver.now,
      request,
      role,
      status,
      change: (changes) =>
        trx
          .updateTable('helpRequests')
          .set(changes)
          .where('id', '=', requestId)
          .returningAll()
          .executeTakeFirstOrThrow(),
      tell: (to, news) => tell(platform, trx, requestId, to, news),
    });
    return requestFor(trx, driver, requestId);
  });
}
