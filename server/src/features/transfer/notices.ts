import type { I18n } from '@lingui/core';
import { DAYS_TO_ANSWER, type TransferStatus } from '@garage/core/transfer/contracts';
import type { Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { profileOf } from '../account/profiles.ts';
import { notify } from '../notifications/notify.ts';
import type { StoredTransfer } from './tables.ts';

/** `username` is the other side's. */
type Wording = (i18n: I18n, username: string) => string;

const TO_SENDER: Partial<Record<TransferStatus, Wording>> = {
  accepted: (i18n, username) => i18n._('@{username} accepted the vehicle. It has left your garage.', { username }),
  declined: (i18n, username) => i18n._('@{username} declined the vehicle. It stays in your garage.', { username }),
  expired: (i18n, username) =>
    i18n._('@{username} did not answer in time. The vehicle stays in your garage.', { username }),
};

const TO_RECIPIENT: Partial<Record<TransferStatus, Wording>> = {
  pending: (i18n, username) =>
    i18n._('@{username} wants to hand this vehicle over to you. Accept within {days} days.', {
      username,
      days: DAYS_TO_ANSWER,
    }),
  accepted: (i18n, username) =>
    i18n._('The vehicle from @{username} is now yours, with all its records.', { username }),
  cancelled: (i18n, username) => i18n._('@{username} cancelled the transfer.', { username }),
  expired: (i18n, username) => i18n._('The offer from @{username} has expired.', { username }),
};

/** Tells the two sides where their transfer now stands. */
export async function announceTransfer(platform: Platform, trx: Transaction, transfer: StoredTransfer): Promise<void> {
  const { id, status, senderId, recipientId, vehicleName } = transfer;
  const sides = [
    { userId: senderId, otherId: recipientId, wording: TO_SENDER[status] },
    { userId: recipientId, otherId: senderId, wording: TO_RECIPIENT[status] },
  ];
  for (const { userId, otherId, wording } of sides) {
    if (!wording) continue;
    const { username } = await profileOf(trx, otherId);
    await notify(platform, trx, {
      to: [userId],
      topic: 'account',
      route: '/',
      actorId: otherId,
      collapseKey: `transfer:${id}`,
      compose: (i18n) => ({ title: vehicleName, body: wording(i18n, username) }),
    });
  }
}
