import { errors } from '@garage/core/api/errors';
import { communityErrors, type Member, type Role } from '@garage/core/community/communities';
import type { Database } from '../../platform/database.ts';
import { asAdmin, roleOf, strikeOff, type Place } from './memberships.ts';

export async function membersSeenBy(db: Database, viewer: Place): Promise<Member[]> {
  const role = await roleOf(db, viewer);
  if (!role) throw errors.not_found();
  const people = db.selectFrom('profiles').select(['id', 'username', 'avatarId']);
  const members = await people
    .innerJoin('memberships', 'userId', 'id')
    .select('role')
    .where('communityId', '=', viewer.communityId)
    .orderBy('role')
    .orderBy('username')
    .execute();
  if (role !== 'admin') return members;

  const removed = await people
    .innerJoin('communityBans', 'userId', 'id')
    .where('communityId', '=', viewer.communityId)
    .orderBy('username')
    .execute();
  return [...members, ...removed.map((person) => ({ ...person, role: 'removed' as const }))];
}

export function changeRole(db: Database, admin: Place, memberId: string, role: Role): Promise<void> {
  const { communityId } = admin;
  return asAdmin(db, admin, async (trx) => {
    await trx
      .updateTable('memberships')
      .set({ role })
      .where((eb) => eb.and({ communityId, userId: memberId }))
      .returning('role')
      .executeTakeFirstOrThrow(() => errors.not_found());
    await trx
      .selectFrom('memberships')
      .select('userId')
      .where((eb) => eb.and({ communityId, role: 'admin' }))
      .executeTakeFirstOrThrow(() => communityErrors.last_admin());
  });
}

export function expel(db: Database, admin: Place, memberId: string): Promise<void> {
  const member = { communityId: admin.communityId, userId: memberId };
  return asAdmin(db, admin, async (trx) => {
    if (memberId === admin.userId || !(await roleOf(trx, member))) throw errors.not_found();
    await strikeOff(trx, member);
    await trx.insertInto('communityBans').values(member).execute();
  });
}

export const liftBan = (db: Database, admin: Place, memberId: string): Promise<void> =>
  asAdmin(db, admin, (trx) =>
    trx
      .deleteFrom('communityBans')
      .where('communityId', '=', admin.communityId)
      .where('userId', '=', memberId)
      .execute(),
  );
