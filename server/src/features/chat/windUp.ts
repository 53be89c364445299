import { forgetJobsHolding } from '../../platform/storedJobs.ts';
import type { WindUp } from '../account/deletion.ts';

/** A direct chat's id holds both users' ids, and its push jobs hold that. */
export const windUpChats: WindUp = async ({ db }, userId) => {
  const rooms = await db
    .selectFrom('roomMembers')
    .select('roomId')
    .where('userId', '=', userId)
    .where('roomId', 'like', 'dm.%')
    .execute();
  await forgetJobsHolding(db, rooms);
};
