import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Person } from '@garage/core/account/contracts';
import { errors } from '@garage/core/api/errors';
import { HELP_LIMITS, type HelpAllowance, type HelpRequest } from '@garage/core/help/contracts';
import { allowanceAfter, POINTS_FOR_HELP, REQUESTS_A_DAY, statusAt } from '@garage/core/help/rules';
import type { Database, Tables } from '../../platform/database.ts';
import { nearestTo } from '../../platform/nearby.ts';
import { personIn } from '../people/persons.ts';
import { canMeet, withinBothRadii } from './matching.ts';
import type { Driver } from './settings.ts';
import type { StoredRequest } from './tables.ts';

interface Row extends StoredRequest {
  /** Null if the driver was never told of it. */
  stoodDown: boolean | null;
  partner: Person | null;
  rewardedId: string | null;
}

const stoodDown = (userId: string): RawBuilder<boolean | null> =>
  sql`(select stood_down from help_recipients where request_id = help_requests.id and user_id = ${userId})`;

/** The requester's helper, or the helper's requester. Null for anyone else. */
export const partnerOf = (userId: string): RawBuilder<Person | null> =>
  personIn(sql`case ${userId}::uuid when requester_id then helper_id when helper_id then requester_id end`);

const takesPart = (userId: string): RawBuilder<boolean> => sql`(requester_id = ${userId} or helper_id = ${userId})`;

const requestsSeenBy = (db: Database, { userId }: Driver): SelectQueryBuilder<Tables, 'helpRequests', Row> =>
  db
    .selectFrom('helpRequests')
    .selectAll()
    .select([
      stoodDown(userId).as('stoodDown'),
      sql<string | null>`(select user_id from points_entries where request_id = help_requests.id)`.as('rewardedId'),
      partnerOf(userId).as('partner'),
    ]);

function roleIn(row: Row, userId: string): HelpRequest['role'] {
  if (row.requesterId === userId) return 'requester';
  if (row.helperId === userId) return 'helper';
  return row.stoodDown ? 'former_helper' : 'neighbour';
}

function present(row: Row, { userId, now }: Driver): HelpRequest {
  const { id, type, note, lat, lng, radiusKm, openedAt, expiresAt, endedAt, partner } = row;
  const role = roleIn(row, userId);
  const earnsPoints = role !== 'requester' && (row.rewardedId ?? userId) === userId;
  return {
    ...{ id, role, type, note, radiusKm, openedAt, expiresAt, endedAt, partner },
    status: statusAt(row, now),
    area: { lat, lng },
    reached: role === 'requester' ? row.reached : null,
    points: earnsPoints ? POINTS_FOR_HELP : 0,
  };
}

/** Throws `not_found` unless the driver takes or took part in it, was told of it, or is in reach during its hour. */
export async function requestFor(db: Database, driver: Driver, requestId: string): Promise<HelpRequest> {
  const { userId, radiusKm, area, now } = driver;
  const isInReach = area ? sql`${withinBothRadii(radiusKm, area)} and expires_at > ${now}` : sql`false`;
  const isNeighbour = sql<boolean>`(${stoodDown(userId)} is not null or ${isInReach})`;
  const tookPart = sql<boolean>`${stoodDown(userId)} is true`;
  const row = await requestsSeenBy(db, driver)
    .where('id', '=', requestId)
    .where((eb) =>
      eb.or([takesPart(userId), tookPart, eb.and([isNeighbour, canMeet(userId, 'helpRequests.requesterId')])]),
    )
    .executeTakeFirstOrThrow(() => errors.not_found());
  return present(row, driver);
}

/** Those under way come first, so that the limit never hides one. */
export async function ownRequests(db: Database, driver: Driver): Promise<HelpRequest[]> {
  const rows = await requestsSeenBy(db, driver)
    .where(takesPart(driver.userId))
    .orderBy(sql`outcome is not null`)
    .orderBy('openedAt', 'desc')
    .limit(HELP_LIMITS.listed)
    .execute();
  return rows.map((row) => present(row, driver));
}

/** Also those that were sent before the driver came into reach, or whose push went to nearer drivers. */
export async function nearbyRequests(db: Database, driver: Driver): Promise<HelpRequest[]> {
  const { userId, radiusKm, area, now } = driver;
  if (!area) return [];
  const rows = await requestsSeenBy(db, driver)
    .where('outcome', 'is', null)
    .where('helperId', 'is', null)
    .where('expiresAt', '>', now)
    .where('requesterId', '<>', userId)
    .where(withinBothRadii(radiusKm, area))
    .where(stoodDown(userId), 'is not', true)
    .where(canMeet(userId, 'helpRequests.requesterId'))
    .orderBy(nearestTo(area))
    .limit(HELP_LIMITS.listed)
    .execute();
  return rows.map((row) => present(row, driver));
}

export async function allowanceOf(db: Database, { userId, now }: Driver): Promise<HelpAllowance> {
  const latest = await db
    .selectFrom('helpRequests')
    .select('createdAt')
    .where('requesterId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(REQUESTS_A_DAY)
    .execute();
  return allowanceAfter(
    latest.map(({ createdAt }) => createdAt),
    now,
  );
}
