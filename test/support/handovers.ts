import { randomUUID } from 'node:crypto';
import { shareGarage } from '@garage/core/sharing/contracts';
import { acceptTransfer, offerTransfer } from '@garage/core/transfer/contracts';

/** Returns the input that names the share in later calls. */
export async function share(owner, { username }, id = randomUUID()) {
  await owner.call(shareGarage, { body: { id, username } });
  return { params: { shareId: id } };
}

/** Returns the input that names the offer in later calls. */
export async function offer(seller, { username }, vehicleId, id = randomUUID()) {
  await seller.call(offerTransfer, { body: { id, vehicleId, username } });
  return { params: { transferId: id } };
}

export const sell = async (seller, buyer, vehicleId) =>
  buyer.call(acceptTransfer, await offer(seller, buyer, vehicleId));
