import { msg } from '@lingui/core/macro';
import type { transferErrors } from '@garage/core/transfer/contracts';
import type { ErrorTexts } from '../../ui/errorText';
import { accountTexts } from '../account/texts';
import { sendingTexts } from '../garage/sync/sendEverything';

export const transferTexts: ErrorTexts<typeof transferErrors> = {
  ...accountTexts,
  ...sendingTexts,
  transfer_to_self: msg`This vehicle is already yours. Enter the new owner's username.`,
  transfer_pending: msg`This vehicle is already on offer. Cancel that transfer first.`,
  transfer_expired: msg`This offer has expired. The owner can make a new one.`,
  transfer_closed: msg`This offer was already answered or cancelled.`,
};
