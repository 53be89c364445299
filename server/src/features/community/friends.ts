import type { I18n } from '@lingui/core';
import { accountErrors } from '@garage/core/account/contracts';
import { errors } from '@garage/core/api/errors';
import { peopleErrors, type Contact } from '@garage/core/community/people';
import { DAY_MS } from '@garage/core/measures/time';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Database, Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { personNamed, profileOf } from '../account/profiles.ts';
import { notify } from '../notifications/notify.ts';
import { between, contactSeenBy } from './contacts.ts';

const FRIEND_REQUESTS: Cap = { name: 'friend-requests', limit: 50, windowMs: DAY_MS };

export async function askToBeFriends(platform: Platform, userId: string, username: string): Promise<Contact> {
  const person = await personNamed(platform.db, username);
  return between(platform.db, userId, person.id, async (trx) => {
    const contact = await contactSeenBy(trx, userId, person);
    if (!contact) throw accountErrors.unknown_username();
    switch (contact.relation) {
      case 'blocked':
        throw peopleErrors.blocked_by_you();
      case 'asking_me':
        await accept(platform, trx, userId, person.id);
        return { ...contact, relation: 'friend' };
      case 'stranger':
        await ask(platform, trx, userId, person.id);
        return { ...contact, relation: 'asked_by_me' };
      default:
        return contact;
    }
  });
}

export const acceptRequest = (platform: Platform, userId: string, requesterId: string): Promise<void> =>
  between(platform.db, userId, requesterId, (trx) => accept(platform, trx, userId, requesterId));

export async function endFriendship(db: Database, one: string, other: string): Promise<void> {
  await db
    .deleteFrom('friendships')
    .where('requesterId', 'in', [one, other])
    .where('addresseeId', 'in', [one, other])
    .execute();
}

async function ask(platform: Platform, trx: Transaction, requesterId: string, addresseeId: string): Promise<void> {
  await spend({ db: trx, clock: platform.clock }, FRIEND_REQUESTS, requesterId);
  await trx.insertInto('friendships').values({ requesterId, addresseeId, status: 'pending' }).execute();
  await tell(platform, trx, requesterId, addresseeId, (i18n, username) => ({
    title: i18n._('Friend request'),
    body: i18n._('{username} wants to be your friend.', { username }),
  }));
}

async function accept(platform: Platform, trx: Transaction, addresseeId: string, requesterId: string): Promise<void> {
  const request = { requesterId, addresseeId };
  const { status } = await trx
    .selectFrom('friendships')
    .select('status')
    .where((eb) => eb.and(request))
    .forUpdate()
    .executeTakeFirstOrThrow(() => errors.not_found());
  if (status === 'accepted') return;

  await trx
    .updateTable('friendships')
    .set({ status: 'accepted' })
    .where((eb) => eb.and(request))
    .execute();
  await tell(platform, trx, addresseeId, requesterId, (i18n, username) => ({
    title: i18n._('New friend'),
    body: i18n._('{username} accepted your friend request.', { username }),
  }));
}

async function tell(
  platform: Platform,
  trx: Transaction,
  actorId: string,
  otherId: string,
  wording: (i18n: I18n, username: string) => { title: string; body: string },
): Promise<void> {
  const { username } = await profileOf(trx, actorId);
  await notify(platform, trx, {
    to: [otherId],
    topic: 'chats',
    route: '/community?tab=friends',
    actorId,
    collapseKey: `friend.${actorId}`,
    compose: (i18n) => wording(i18n, username),
  });
}
