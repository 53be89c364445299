import { errors } from '@garage/core/api/errors';
import { roomIdOf } from '@garage/core/chat/rooms';
import { communityErrors, MAX_COMMUNITIES_JOINED, MAX_MEMBERS, type Role } from '@garage/core/community/communities';
import type { Database, Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { leaveRoom, openRoom } from '../chat/rooms.ts';
import { lockPerson } from '../people/persons.ts';

/** A user in a community. */
export interface Place {
  communityId: string;
  userId: string;
}

/** Changes to one community take turns, so that two admins cannot remove each other. */
const lockCommunity = (trx: Transaction, communityId: string): Promise<{ memberCount: number }> =>
  trx
    .selectFrom('communities')
    .select('memberCount')
    .where('id', '=', communityId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => errors.not_found());

export async function roleOf(db: Database, { communityId, userId }: Place): Promise<Role | null> {
  const membership = await db
    .selectFrom('memberships')
    .select('role')
    .where((eb) => eb.and({ communityId, userId }))
    .executeTakeFirst();
  return membership?.role ?? null;
}

/** Throws `not_found` unless the user leads the community. */
export function asAdmin(db: Database, admin: Place, work: (trx: Transaction) => Promise<unknown>): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockCommunity(trx, admin.communityId);
    if ((await roleOf(trx, admin)) !== 'admin') throw errors.not_found();
    await work(trx);
  });
}

export function join(platform: Platform, place: Place): Promise<void> {
  return platform.db.transaction().execute(async (trx) => {
    const { memberCount } = await lockCommunity(trx, place.communityId);
    if (await roleOf(trx, place)) return;
    const ban = await trx
      .selectFrom('communityBans')
      .selectAll()
      .where((eb) => eb.and(place))
      .executeTakeFirst();
    if (ban) throw communityErrors.removed_from_community();
    if (memberCount >= MAX_MEMBERS) throw communityErrors.community_full();
    await enrol(platform, trx, place, 'member');
  });
}

export function leave(db: Database, place: Place): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockCommunity(trx, place.communityId);
    await strikeOff(trx, place);
  });
}

export async function enrol(
  platform: Platform,
  trx: Transaction,
  { communityId, userId }: Place,
  role: Role,
): Promise<void> {
  await lockPerson(trx, userId);
  const joined = await trx.selectFrom('memberships').select('communityId').where('userId', '=', userId).execute();
  if (joined.length >= MAX_COMMUNITIES_JOINED) throw communityErrors.too_many_communities();

  const joinedAt = platform.clock.now().toISOString();
  await trx.insertInto('memberships').values({ communityId, userId, role, joinedAt }).execute();
  await openRoom(platform, trx, roomIdOf('community', communityId), [userId], { withHistory: true });
}

/** The database passes on a community that this leaves with no admin, and deletes one left empty. */
export async function strikeOff(trx: Transaction, { communityId, userId }: Place): Promise<void> {
  await leaveRoom(trx, roomIdOf('community', communityId), [userId]);
  await trx
    .deleteFrom('memberships')
    .where((eb) => eb.and({ communityId, userId }))
    .execute();
}
