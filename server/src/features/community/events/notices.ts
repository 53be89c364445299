import { sql, type NotNull } from 'kysely';
import { HOUR_MS, instantAfter, MINUTE_MS } from '@garage/core/measures/time';
import type { Transaction } from '../../../platform/database.ts';
import type { Platform } from '../../../platform/platform.ts';
import { notify } from '../../notifications/notify.ts';
import { notBlocked } from '../../people/blocks.ts';
import { livePins } from '../../pins/pins.ts';

const NOTICE_MS = HOUR_MS;

/** Tells each guest once, in the last hour before the start. */
export async function remindGuests(platform: Platform): Promise<void> {
  const now = platform.clock.now();
  const startingSoon = await livePins(platform.db, now)
    .where('pins.startsAt', '>', now.toISOString())
    .where('pins.startsAt', '<=', instantAfter(now, NOTICE_MS))
    .$narrowType<{ startsAt: NotNull }>()
    .execute();

  for (const { id, title, author, startsAt } of startingSoon) {
    // The server does not know a guest's time zone, so the notice counts minutes.
    const minutes = Math.ceil((Date.parse(startsAt) - now.getTime()) / MINUTE_MS);
    await platform.db.transaction().execute(async (trx) => {
      const guests = await trx
        .updateTable('rsvps')
        .set({ reminded: true })
        .where('pinId', '=', id)
        .where('reminded', '=', false)
        .where(notBlocked(author.id, sql.ref('rsvps.userId')))
        .returning('userId')
        .execute();
      await notify(platform, trx, {
        to: guests.map(({ userId }) => userId),
        topic: 'events',
        route: `/events/${id}`,
        actorId: author.id,
        collapseKey: `event.${id}`,
        ttlSeconds: minutes * 60,
        compose: (i18n) => ({
          title,
          body: i18n._('{minutes, plural, one {Starts in # minute.} other {Starts in # minutes.}}', { minutes }),
        }),
      });
    });
  }
}

/** Those who hear of a cancellation. */
export async function guestsToTell(trx: Transaction, pinId: string, hostId: string): Promise<string[]> {
  const guests = await trx
    .selectFrom('rsvps')
    .select('userId')
    .where('pinId', '=', pinId)
    .where('userId', '<>', hostId)
    .where(notBlocked(hostId, sql.ref('rsvps.userId')))
    .execute();
  return guests.map(({ userId }) => userId);
}

/** Does nothing for a community pin, or for an event that is over. */
export async function tellGuestsOfCancellation(platform: Platform, trx: Transaction, pinId: string): Promise<void> {
  const pin = await livePins(trx, platform.clock.now()).where('pins.id', '=', pinId).executeTakeFirst();
  if (!pin) return;
  await notify(platform, trx, {
    to: await guestsToTell(trx, pinId, pin.author.id),
    topic: 'events',
    route: '/community?tab=events',
    actorId: pin.author.id,
    collapseKey: `event.${pinId}`,
    compose: (i18n) => ({
      title: i18n._('Cancelled: {title}', { title: pin.title }),
      body: i18n._('This event will not take place.'),
    }),
  });
}
