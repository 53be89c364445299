import type { ParsedInput } from '@garage/core/api/endpoint';
import { errors } from '@garage/core/api/errors';
import { helpErrors, type HelpRequest, type requestHelp } from '@garage/core/help/contracts';
import { areaAround } from '@garage/core/help/rules';
import type { Platform } from '../../platform/platform.ts';
import { lockPerson } from '../people/persons.ts';
import { broadcast, hourFrom } from './broadcast.ts';
import { news, tell } from './notices.ts';
import { allowanceOf, requestFor } from './reads.ts';
import { driverOf } from './settings.ts';

/** Asking needs no opt-in: someone who is stranded has consented by asking. */
export function sendRequest(
  platform: Platform,
  requesterId: string,
  { id, type, note, ...spot }: ParsedInput<typeof requestHelp>['body'],
): Promise<HelpRequest> {
  return platform.db.transaction().execute(async (trx) => {
    await lockPerson(trx, requesterId);
    const driver = await driverOf(platform, trx, requesterId);
    const { radiusKm, now } = driver;
    const { left, nextAt } = await allowanceOf(trx, driver);

    const created = await trx
      .insertInto('helpRequests')
      .values({ id, requesterId, type, note, ...areaAround(spot), radiusKm, createdAt: now, ...hourFrom(now) })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (created && left === 0) throw helpErrors.help_limit({ nextAt });
    if (created) await broadcast(platform, trx, created);

    const request = await requestFor(trx, driver, id);
    if (request.role !== 'requester') throw errors.not_found();
    return request;
  });
}

/** Tells each requester, once, that nobody came. */
export function closeExpiredRequests(platform: Platform): Promise<void> {
  return platform.db.transaction().execute(async (trx) => {
    const expired = await trx
      .updateTable('helpRequests')
      .set((eb) => ({ outcome: 'expired', endedAt: eb.ref('expiresAt') }))
      .where('outcome', 'is', null)
      .where('helperId', 'is', null)
      .where('expiresAt', '<=', platform.clock.now().toISOString())
      .returning(['id', 'requesterId'])
      .execute();
    for (const { id, requesterId } of expired) await tell(platform, trx, id, [requesterId], news.expired());
  });
}
