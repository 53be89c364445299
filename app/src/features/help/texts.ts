import { msg } from '@lingui/core/macro';
import type { helpErrors } from '@garage/core/help/contracts';
import { NO_FIX_TEXT } from '../../platform/location/LocationProblem';
import type { ErrorTexts } from '../../ui/errorText';

export const helpTexts: ErrorTexts<typeof helpErrors & { location_denied: never; no_fix: never }> = {
  help_limit: msg`You have used all of your requests for today.`,
  help_taken: msg`Another driver is already helping.`,
  help_ended: msg`This request has ended.`,
  help_not_accepted: msg`This request has no helper at the moment.`,
  help_own_request: msg`You cannot accept your own request.`,
  help_stood_down: msg`You cannot accept this request a second time.`,
  location_denied: msg`This needs your location, and the app is not allowed to use it.`,
  no_fix: NO_FIX_TEXT,
};
