import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Output } from '@garage/core/api/endpoint';
import { errors } from '@garage/core/api/errors';
import { EVENT_LIMITS, type Gathering, type getEvent } from '@garage/core/community/events/contracts';
import type { Position } from '@garage/core/measures/geo';
import { violates, type Tables } from '../../../platform/database.ts';
import { isWithin } from '../../../platform/nearby.ts';
import type { Platform } from '../../../platform/platform.ts';
import { notBlocked } from '../../people/blocks.ts';
import { livePins } from '../../pins/pins.ts';

const gatheringsFor = ({ db, clock }: Platform, userId: string): SelectQueryBuilder<Tables, 'pins', Gathering> =>
  livePins(db, clock.now())
    .select([
      sql<number>`(select count(*) from rsvps where pin_id = pins.id)`.as('going'),
      sql<boolean>`exists (select from rsvps where pin_id = pins.id and user_id = ${userId})`.as('isGoing'),
    ])
    .where('pins.startsAt', 'is not', null)
    .where(notBlocked(userId, sql.ref('pins.authorId')))
    .$narrowType<{ startsAt: NotNull }>();

/** What a user hosts or goes to is listed wherever it is, and however much comes before it nearby. */
export async function upcomingEvents(
  platform: Platform,
  userId: string,
  { lat, lng }: Partial<Position>,
): Promise<Gathering[]> {
  const { db } = platform;
  const soonest = gatheringsFor(platform, userId).orderBy('pins.startsAt').limit(EVENT_LIMITS.listed);
  const ownIds = db
    .selectFrom('rsvps')
    .select('pinId as id')
    .where('userId', '=', userId)
    .union(db.selectFrom('pins').select('id').where('authorId', '=', userId));
  const nearby =
    lat === undefined || lng === undefined
      ? soonest
      : soonest.where(isWithin(EVENT_LIMITS.nearbyKm * 1000, { lat, lng }));

  const found = await Promise.all([soonest.where('pins.id', 'in', ownIds).execute(), nearby.execute()]);
  const distinct = new Map(found.flat().map((gathering) => [gathering.id, gathering]));
  return [...distinct.values()].sort((a, b) => a.startsAt.localeCompare(b.startsAt));
}

const gatheringFor = (platform: Platform, userId: string, pinId: string): Promise<Gathering> =>
  gatheringsFor(platform, userId)
    .where('pins.id', '=', pinId)
    .executeTakeFirstOrThrow(() => errors.not_found());

export async function eventWithGuests(
  platform: Platform,
  userId: string,
  pinId: string,
): Promise<Output<typeof getEvent>> {
  const gathering = await gatheringFor(platform, userId, pinId);
  const guests = await platform.db
    .selectFrom('rsvps')
    .innerJoin('profiles', 'profiles.id', 'rsvps.userId')
    .select(['profiles.id', 'username', 'avatarId'])
    .where('pinId', '=', pinId)
    .where(notBlocked(userId, sql.ref('rsvps.userId')))
    .orderBy('rsvps.createdAt')
    .limit(EVENT_LIMITS.guestsListed)
    .execute();
  return { ...gathering, guests };
}

export async function attend(platform: Platform, userId: string, pinId: string): Promise<void> {
  await gatheringFor(platform, userId, pinId);
  try {
    await platform.db
      .insertInto('rsvps')
      .values({ pinId, userId, createdAt: platform.clock.now().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } catch (error) {
    // It was cancelled this very moment.
    throw violates(error, 'rsvps_pin_id_fkey') ? errors.not_found() : error;
  }
}

export async function stayAway({ db }: Platform, userId: string, pinId: string): Promise<void> {
  await db.deleteFrom('rsvps').where('pinId', '=', pinId).where('userId', '=', userId).execute();
}
