import { msg } from '@lingui/core/macro';
import type { accountErrors } from '@garage/core/account/contracts';
import type { ErrorTexts } from '../../ui/errorText';

export const accountTexts: ErrorTexts<typeof accountErrors> & ErrorTexts = {
  wrong_code: msg`That code is wrong or has expired. Check it, or ask for a new one.`,
  mail_failed: msg`We could not send the code. Try again in a minute.`,
  account_suspended: msg`This account has been suspended. To ask why, reply to the email with your code.`,
  username_taken: msg`That username is taken. Choose another.`,
  unknown_username: msg`Nobody has that username. Check its spelling.`,
  bad_email: msg`Enter an email address, such as name@example.com.`,
  bad_code: msg`Enter the six digits from the email.`,
  bad_username: msg`A username has 3 to 30 Latin letters, digits, dots, dashes or underscores.`,
};
