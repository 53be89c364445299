import { isDeadlock, type Database } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';

/**
 * Ends what foreign keys cannot, such as a promise that someone else is waiting on. It runs before the account goes
 * or once it is suspended, in transactions of its own, and is safe to repeat.
 */
export type WindUp = (platform: Platform, userId: string) => Promise<void>;

export async function deleteAccount(platform: Platform, userId: string, windUps: WindUp[]): Promise<void> {
  const { db, files, log } = platform;
  for (const windUp of windUps) await windUp(platform, userId);

  const stored = await deleteRows(db, userId);
  // A restored backup brings the account back, and this line tells the operator which to delete again.
  log.info({ userId }, 'An account was deleted');
  await files
    .erase(stored.map(({ id }) => id))
    .catch((err: unknown) => log.warn({ err }, "A deleted account's files are left for the sweep"));
}

/** Returns the account's files. The delete reaches into every table, so no order of locks keeps it clear of all writers. */
async function deleteRows(db: Database, userId: string, triesLeft = 3): Promise<{ id: string }[]> {
  try {
    return await db.transaction().execute(async (trx) => {
      // The lock lets no file be added between listing them and the delete.
      const profile = await trx
        .selectFrom('profiles')
        .select('email')
        .where('id', '=', userId)
        .forUpdate()
        .executeTakeFirst();
      if (!profile) return [];
      const owned = await trx.selectFrom('storedFiles').select('id').where('ownerId', '=', userId).execute();
      await trx.deleteFrom('signInCodes').where('email', '=', profile.email).execute();
      await trx.deleteFrom('profiles').where('id', '=', userId).execute();
      return owned;
    });
  } catch (error) {
    if (triesLeft === 0 || !isDeadlock(error)) throw error;
    return deleteRows(db, userId, triesLeft - 1);
  }
}
