import { forgetJobsHolding } from '../../platform/storedJobs.ts';
import type { WindUp } from '../account/deletion.ts';

/** The jobs that check receipts hold push tokens. Others' dead tokens in them show again at their next push. */
export const windUpPushes: WindUp = async ({ db }, userId) => {
  const phones = await db
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select('token')
    .where('userId', '=', userId)
    .execute();
  await forgetJobsHolding(
    db,
    phones.map(({ token }) => [{ token }]),
  );
};
