import { msg } from '@lingui/core/macro';
import type { sharingErrors } from '@garage/core/sharing/contracts';
import type { ErrorTexts } from '../../ui/errorText';
import { accountTexts } from '../account/texts';

export const sharingTexts: ErrorTexts<typeof sharingErrors> = {
  ...accountTexts,
  share_with_self: msg`That is your own username. Enter the other person's.`,
  already_shared: msg`This person can already see your garage.`,
};
