import { errors } from '@garage/core/api/errors';
import type { Database } from '../../platform/database.ts';

export async function membersOf(db: Database, providerId: string): Promise<string[]> {
  const members = await db
    .selectFrom('providerMembers')
    .select('userId')
    .where('providerId', '=', providerId)
    .execute();
  return members.map(({ userId }) => userId);
}

/** Throws `not_found` unless the user runs the listing. */
export async function assertMember(db: Database, userId: string, providerId: string): Promise<void> {
  if (!(await membersOf(db, providerId)).includes(userId)) throw errors.not_found();
}

/** Whether there was such a member. */
export async function removeMember(db: Database, userId: string, providerId: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('providerMembers')
    .where('providerId', '=', providerId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
