import type { Platform } from '../../platform/platform.ts';

/** Ends every session of the account, and keeps it from signing in. Its data stays. */
export async function suspendAccount({ db, clock }: Platform, userId: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await trx
      .updateTable('profiles')
      .set({ suspendedAt: clock.now().toISOString() })
      .where('id', '=', userId)
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
  });
}

export async function reinstateAccount({ db }: Platform, userId: string): Promise<void> {
  await db.updateTable('profiles').set({ suspendedAt: null }).where('id', '=', userId).execute();
}
