import { errors } from '@garage/core/api/errors';
import { vehicleName } from '@garage/core/garage/tables';
import { DAY_MS, instantAfter } from '@garage/core/measures/time';
import { DAYS_TO_ANSWER, transferErrors, type Transfer } from '@garage/core/transfer/contracts';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Platform } from '../../platform/platform.ts';
import { beginCommits } from '../garage/commits.ts';
import { ownedVehicle } from '../garage/reads.ts';
import { personFoundBy } from '../people/blocks.ts';
import { personIn } from '../people/persons.ts';
import { expireOffer, statusAt } from './expiry.ts';
import { announceTransfer } from './notices.ts';

const OFFERS: Cap = { name: 'transfer-offers', limit: 100, windowMs: DAY_MS };
const LISTED_AFTER_EXPIRY_MS = 7 * DAY_MS;
const MOST_LISTED = 200;

export async function offerTransfer(
  platform: Platform,
  senderId: string,
  { id, vehicleId, username }: { id: string; vehicleId: string; username: string },
): Promise<void> {
  const { db, clock } = platform;
  await db.transaction().execute(async (trx) => {
    // Without the garage's lock, an offer could be made for a vehicle that is just leaving.
    await beginCommits(trx, [senderId], clock.now());
    const { id: recipientId } = await personFoundBy(trx, senderId, username);
    const known = await trx.selectFrom('transfers').selectAll().where('id', '=', id).executeTakeFirst();
    if (known?.senderId === senderId && known.recipientId === recipientId && known.vehicleId === vehicleId) return;
    if (known) throw errors.not_found();

    const vehicle = await ownedVehicle(trx, senderId, vehicleId);
    if (recipientId === senderId) throw transferErrors.transfer_to_self();
    await spend({ db: trx, clock }, OFFERS, senderId);
    await expireOffer(platform, trx, vehicleId);
    const offer = await trx
      .insertInto('transfers')
      .values({
        id,
        vehicleId,
        vehicleName: vehicleName(vehicle),
        plate: vehicle.plate,
        senderId,
        recipientId,
        status: 'pending',
        expiresAt: instantAfter(clock.now(), DAYS_TO_ANSWER * DAY_MS),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => transferErrors.transfer_pending());
    await announceTransfer(platform, trx, offer);
  });
}

export async function transfersOf({ db, clock }: Platform, userId: string): Promise<Transfer[]> {
  const now = clock.now();
  const transfers = await db
    .selectFrom('transfers')
    .select(['id', 'vehicleId', 'vehicleName', 'plate', 'status', 'expiresAt'])
    .select([personIn('transfers.senderId').as('sender'), personIn('transfers.recipientId').as('recipient')])
    .where((eb) => eb.or({ senderId: userId, recipientId: userId }))
    .where('expiresAt', '>', instantAfter(now, -LISTED_AFTER_EXPIRY_MS))
    .orderBy((eb) => eb('status', '=', 'pending'), 'desc')
    .orderBy('expiresAt', 'desc')
    .limit(MOST_LISTED)
    .execute();
  return transfers.map((transfer) => ({ ...transfer, status: statusAt(now, transfer) }));
}
