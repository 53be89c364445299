import type { NotNull } from 'kysely';
import { localDayOf } from '@garage/core/measures/localTime';
import type { Instant } from '@garage/core/measures/time';
import type { Transaction } from '../../../platform/database.ts';
import type { Platform } from '../../../platform/platform.ts';
import type { WindUp } from '../../account/deletion.ts';
import { notify } from '../../notifications/notify.ts';
import { removePin } from '../../pins/pins.ts';
import { guestsToTell } from './notices.ts';

interface HostedEvent {
  id: string;
  authorId: string;
  startsAt: Instant;
}

/** Cancels the user's events that are not over. */
export const windUpEvents: WindUp = async (platform, userId) => {
  const events = await platform.db
    .selectFrom('pins')
    .select(['id', 'authorId', 'startsAt'])
    .where('authorId', '=', userId)
    .where('startsAt', 'is not', null)
    .where('expiresAt', '>', platform.clock.now().toISOString())
    .$narrowType<{ startsAt: NotNull }>()
    .execute();
  for (const event of events) {
    await removePin(platform, event.id, { beforeRemoval: (_, trx) => tellGuests(platform, trx, event) });
  }
};

// The usual notice quotes the title, and so would go with the account. This one gives only the day.
async function tellGuests(
  platform: Platform,
  trx: Transaction,
  { id, authorId, startsAt }: HostedEvent,
): Promise<void> {
  const start = new Date(localDayOf(startsAt));
  await notify(platform, trx, {
    to: await guestsToTell(trx, id, authorId),
    topic: 'events',
    route: '/community?tab=events',
    compose(i18n) {
      const day = start.toLocaleDateString(i18n.locale, { day: 'numeric', month: 'long', timeZone: 'UTC' });
      return {
        title: i18n._('An event was cancelled'),
        body: i18n._('The event on {day} will not take place: its organiser has deleted their account.', { day }),
      };
    },
  });
}
