import { z } from 'zod';
import { person, username } from '../account/contracts.ts';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, instant } from '../api/fields.ts';

export const DAYS_TO_ANSWER = 7;

const transfer = z.object({
  id,
  vehicleId: id,
  /** As they were when the offer was made. */
  vehicleName: z.string(),
  plate: z.string(),
  sender: person,
  recipient: person,
  status: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']),
  expiresAt: instant,
});
export type Transfer = z.infer<typeof transfer>;
export type TransferStatus = Transfer['status'];

export const transferErrors = defineErrors({
  transfer_to_self: [400, 'You cannot transfer a vehicle to yourself.'],
  transfer_pending: [409, 'This vehicle is already on offer.'],
  transfer_expired: [409, 'The offer has expired.'],
  transfer_closed: [409, 'The offer was already answered or cancelled.'],
});

export const listTransfers = endpoint({
  method: 'GET',
  path: '/transfers',
  summary: 'List the recent offers from you and to you: the pending ones, then the newest',
  response: z.array(transfer),
});

export const offerTransfer = endpoint({
  method: 'POST',
  path: '/transfers',
  summary: `Offer a vehicle to a user, who has ${DAYS_TO_ANSWER} days to accept`,
  body: z.object({ id, vehicleId: id, username }),
});

const params = z.object({ transferId: id });

export const acceptTransfer = endpoint({
  method: 'POST',
  path: '/transfers/:transferId/accept',
  summary: 'Take an offered vehicle, with its records and files, into your garage',
  params,
});

export const declineTransfer = endpoint({
  method: 'POST',
  path: '/transfers/:transferId/decline',
  summary: 'Decline an offered vehicle',
  params,
});

export const cancelTransfer = endpoint({
  method: 'POST',
  path: '/transfers/:transferId/cancel',
  summary: 'Take back your pending offer',
  params,
});
