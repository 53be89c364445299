import { msg, t } from '@lingui/core/macro';
import type { Instant } from '@garage/core/measures/time';
import type { planErrors } from '@garage/core/plans/contracts';
import type { ErrorTexts } from '../../ui/errorText';
import { format } from '../../ui/format';

export const PLAN_TEXTS: ErrorTexts<typeof planErrors> = {
  payments_not_configured: msg`Payments are not set up on this server, so Plus cannot be bought here. Whoever runs it can give you Plus.`,
  payments_failed: msg`The payment service did not answer. Try again shortly.`,
};

export function planText(plusUntil: Instant | null): string {
  if (!plusUntil) return t`Free plan`;
  const endDay = format.dayAt(plusUntil);
  return t`Plus until ${endDay}`;
}
