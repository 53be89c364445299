import type { Platform } from '../../platform/platform.ts';
import type { WindUp } from './deletion.ts';

/** Ends every session of the account, and keeps it from signing in. Its data stays. */
export async function suspendAccount(platform: Platform, userId: string, windUps: WindUp[]): Promise<void> {
  const { db, clock } = platform;
  await db.transaction().execute(async (trx) => {
    await trx
      .updateTable('profiles')
      .set({ suspendedAt: clock.now().toISOString() })
      .where('id', '=', userId)
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
  });
  // Last, so that the account cannot promise anything anew.
  for (const windUp of windUps) await windUp(platform, userId);
}

export async function reinstateAccount({ db }: Platform, userId: string): Promise<void> {
  await db.updateTable('profiles').set({ suspendedAt: null }).where('id', '=', userId).execute();
}
