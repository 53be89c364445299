import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { DueItem } from '@garage/core/garage/reminders';
import { Badge } from '../../../ui/Badge';
import { format } from '../../../ui/format';

export function UrgencyBadge({ item: { urgency, reminder } }: { item: DueItem }): ReactNode {
  const { t } = useLingui();
  if (urgency === 'overdue') return <Badge tone="danger" label={t`Overdue`} />;
  if (urgency === 'due') return <Badge tone="warning" label={t`Due now`} />;
  if (urgency === 'soon') return <Badge tone="warning" label={t`Soon`} />;
  if (urgency !== 'snoozed' || !reminder?.snoozedUntil) return null;
  const day = format.day(reminder.snoozedUntil);
  return <Badge label={t`Snoozed until ${day}`} />;
}
