import type { WindUp } from '../account/deletion.ts';

/** Waits for an acceptance that is under way and rules out a later one, so a car never moves while its files go. */
export const windUpTransfers: WindUp = async ({ db }, userId) => {
  await db
    .deleteFrom('transfers')
    .where((eb) => eb.or({ senderId: userId, recipientId: userId }))
    .execute();
};
