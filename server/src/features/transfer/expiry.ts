import type { TransferStatus } from '@garage/core/transfer/contracts';
import type { Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { announceTransfer } from './notices.ts';
import type { StoredTransfer } from './tables.ts';

export const statusAt = (
  now: Date,
  { status, expiresAt }: Pick<StoredTransfer, 'status' | 'expiresAt'>,
): TransferStatus => (status === 'pending' && expiresAt <= now.toISOString() ? 'expired' : status);

/** Closes the vehicle's offer if its time has run out, which makes room for another. */
export async function expireOffer(platform: Platform, trx: Transaction, vehicleId: string): Promise<void> {
  const expired = await trx
    .updateTable('transfers')
    .set({ status: 'expired' })
    .where('vehicleId', '=', vehicleId)
    .where('status', '=', 'pending')
    .where('expiresAt', '<=', platform.clock.now().toISOString())
    .returningAll()
    .executeTakeFirst();
  if (expired) await announceTransfer(platform, trx, expired);
}

export async function expireOffers(platform: Platform): Promise<void> {
  const { db, clock } = platform;
  const lapsed = await db
    .selectFrom('transfers')
    .select('vehicleId')
    .where('status', '=', 'pending')
    .where('expiresAt', '<=', clock.now().toISOString())
    .execute();
  for (const { vehicleId } of lapsed) await db.transaction().execute((trx) => expireOffer(platform, trx, vehicleId));
}
