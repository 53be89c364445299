import { errors } from '@garage/core/api/errors';
import { transferErrors } from '@garage/core/transfer/contracts';
import type { Context } from '../../platform/context.ts';
import type { Database, Transaction } from '../../platform/database.ts';
import { beginCommits } from '../garage/commits.ts';
import { ownedVehicle } from '../garage/reads.ts';
import { assertRoomInGarage } from '../garage/room.ts';
import { moveVehicle } from '../garage/writes.ts';
import { statusAt } from './expiry.ts';
import { announceTransfer } from './notices.ts';
import type { StoredTransfer } from './tables.ts';

/** Ends what a later feature keeps for the vehicle's old owner, in the transaction that moved the vehicle. */
export type OnTransfer = (context: Context, trx: Transaction, vehicleId: string) => Promise<void>;

/** Who may give each answer. */
const SIDES = { accepted: 'recipientId', declined: 'recipientId', cancelled: 'senderId' } as const;

interface Answer {
  transferId: string;
  userId: string;
  status: keyof typeof SIDES;
}

const answerableOffer = (db: Database, { transferId, userId, status }: Answer): Promise<StoredTransfer> =>
  db
    .selectFrom('transfers')
    .selectAll()
    .where('id', '=', transferId)
    .where(SIDES[status], '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => errors.not_found());

/** The first answer stands. Returns false when this one only repeats it. */
async function recordAnswer(context: Context, trx: Transaction, answer: Answer): Promise<boolean> {
  const offer = await answerableOffer(trx, answer);
  const before = statusAt(context.clock.now(), offer);
  const { status } = answer;
  if (before === status) return false;
  if (before === 'expired') throw transferErrors.transfer_expired();
  if (before !== 'pending') throw transferErrors.transfer_closed();
  await trx.updateTable('transfers').set({ status }).where('id', '=', offer.id).execute();
  await announceTransfer(context, trx, { ...offer, status });
  return true;
}

export async function callOffTransfer(
  context: Context,
  answer: Answer & { status: 'declined' | 'cancelled' },
): Promise<void> {
  await context.db.transaction().execute((trx) => recordAnswer(context, trx, answer));
}

export async function acceptTransfer(
  context: Context,
  userId: string,
  transferId: string,
  onTransfer: OnTransfer[],
): Promise<void> {
  const { db, clock } = context;
  const answer: Answer = { transferId, userId, status: 'accepted' };
  const { senderId, vehicleId } = await answerableOffer(db, answer);

  await db.transaction().execute(async (trx) => {
    // The garages are locked before the offer, as they are when its vehicle is deleted.
    const [from, to] = await beginCommits(trx, [senderId, userId], clock.now());
    if (!(await recordAnswer(context, trx, answer))) return;
    await ownedVehicle(trx, senderId, vehicleId);
    await assertRoomInGarage(trx, userId);
    await moveVehicle(from, to, vehicleId);
    // Read under the lock, so that it falls after all that the old owner wrote.
    await trx.insertInto('ownerChanges').values({ vehicleId, changedAt: clock.now().toISOString() }).execute();
    for (const hook of onTransfer) await hook(context, trx, vehicleId);
  });
}
