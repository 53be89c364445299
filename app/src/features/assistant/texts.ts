import { msg } from '@lingui/core/macro';
import type { assistantErrors } from '@garage/core/assistant/contracts';
import type { ErrorTexts } from '../../ui/errorText';

export const ASSISTANT_TEXTS: ErrorTexts<typeof assistantErrors> & ErrorTexts = {
  allowance_spent: msg`You have used this month's checks.`,
  check_in_progress: msg`An earlier check is still running. Try again in a minute.`,
  analysis_failed: msg`We couldn't analyse this, and it was not counted. Try again, or add more detail.`,
  ai_not_configured: msg`No AI service is set up on this server, so checks cannot be run.`,
  symptom_needed: msg`Describe what the car does.`,
  photos_go_with_damage: msg`Add at least one photo.`,
  unsupported_file: msg`One of the files is not a JPEG, PNG or WebP photo. Remove it and try again.`,
};
