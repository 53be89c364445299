import type { SelectQueryBuilder } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { DISCOVERED_AT_ONCE, type Community, type CommunityDetails } from '@garage/core/community/communities';
import { DAY_MS } from '@garage/core/measures/time';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Database, Tables } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { asAdmin, enrol, type Place } from './memberships.ts';

const NEW_COMMUNITIES: Cap = { name: 'new-communities', limit: 5, windowMs: DAY_MS };

const seenBy = (db: Database, viewerId: string): SelectQueryBuilder<Tables, 'communities', Community> =>
  db
    .selectFrom('communities')
    .select(['id', 'name', 'description', 'memberCount'])
    .select((eb) =>
      eb
        .selectFrom('memberships')
        .select('role')
        .whereRef('communityId', '=', 'communities.id')
        .where('userId', '=', viewerId)
        .as('role'),
    );

const joinedBy = (db: Database, userId: string): SelectQueryBuilder<Tables, 'memberships', { communityId: string }> =>
  db.selectFrom('memberships').select('communityId').where('userId', '=', userId);

export const communityFor = (db: Database, { communityId, userId }: Place): Promise<Community> =>
  seenBy(db, userId)
    .where('id', '=', communityId)
    .executeTakeFirstOrThrow(() => errors.not_found());

export const communitiesOf = (db: Database, userId: string): Promise<Community[]> =>
  seenBy(db, userId).where('id', 'in', joinedBy(db, userId)).orderBy('name').execute();

export const communitiesInCommon = (db: Database, userId: string, otherId: string): Promise<Community[]> =>
  seenBy(db, userId)
    .where('id', 'in', joinedBy(db, userId))
    .where('id', 'in', joinedBy(db, otherId))
    .orderBy('name')
    .execute();

/** Every word must occur, in the name or the description. */
export function discover(db: Database, userId: string, search: string): Promise<Community[]> {
  const largest = seenBy(db, userId).orderBy('memberCount', 'desc').orderBy('id').limit(DISCOVERED_AT_ONCE);
  if (search === '') return largest.where('id', 'not in', joinedBy(db, userId)).execute();

  const patterns = search.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return largest
    .where((eb) => eb.and(patterns.map((pattern) => eb('name', 'ilike', pattern).or('description', 'ilike', pattern))))
    .execute();
}

export function foundCommunity(platform: Platform, founder: Place, details: CommunityDetails): Promise<Community> {
  const { db, clock } = platform;
  return db.transaction().execute(async (trx) => {
    const created = await trx
      .insertInto('communities')
      .values({ ...details, id: founder.communityId, createdAt: clock.now().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) {
      await spend({ db: trx, clock }, NEW_COMMUNITIES, founder.userId);
      await enrol(platform, trx, founder, 'admin');
    }
    const community = await communityFor(trx, founder);
    if (community.role !== 'admin') throw errors.not_found();
    return community;
  });
}

export const editCommunity = (db: Database, admin: Place, details: CommunityDetails): Promise<void> =>
  asAdmin(db, admin, (trx) =>
    trx.updateTable('communities').set(details).where('id', '=', admin.communityId).execute(),
  );
