import { sql, type RawBuilder } from 'kysely';
import { HELP_LIMITS } from '@garage/core/help/contracts';
import type { Position } from '@garage/core/measures/geo';
import type { Instant } from '@garage/core/measures/time';
import type { Database } from '../../platform/database.ts';
import { isWithin, metresFrom, nearestTo } from '../../platform/nearby.ts';
import { notBlocked } from '../people/blocks.ts';
import { oldestPositionAt } from './settings.ts';
import type { StoredRequest } from './tables.ts';

/** Whether a helper's or a request's row lies within this radius of the position, and within its own. */
export const withinBothRadii = (radiusKm: number, position: Position): RawBuilder<boolean> =>
  sql`(${isWithin(radiusKm * 1000, position)} and ${metresFrom(position)} <= radius_km * 1000)`;

/** Whether the user in this column can be brought together with the other: not suspended, and no block between them. */
export const canMeet = (userId: string, column: string): RawBuilder<boolean> =>
  sql`(${notBlocked(userId, sql.ref(column))}
    and not exists (select from profiles where profiles.id = ${sql.ref(column)} and suspended_at is not null))`;

type Search = Pick<StoredRequest, 'requesterId' | 'lat' | 'lng' | 'radiusKm'>;

/** The ids of those who get a request's push, nearest first. */
export async function nearestHelpers(
  db: Database,
  search: Search,
  now: Instant,
  except: string[] = [],
): Promise<string[]> {
  const helpers = await db
    .selectFrom('helpers')
    .select('userId')
    .where(withinBothRadii(search.radiusKm, search))
    .where('locatedAt', '>', oldestPositionAt(now))
    .where('userId', 'not in', [search.requesterId, ...except])
    .where(canMeet(search.requesterId, 'helpers.userId'))
    .orderBy(nearestTo(search))
    // PostgreSQL guesses that few rows lie in any box, and given a plain limit would fetch and sort a whole city's.
    // A limit that it cannot see makes it walk the index outward instead.
    .limit(sql<number>`(select ${sql.lit(HELP_LIMITS.pushes)})`)
    .execute();
  return helpers.map(({ userId }) => userId);
}
