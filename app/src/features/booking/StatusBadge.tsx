import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { AppointmentStatus } from '@garage/core/booking/rules';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/theme';

const STATUSES: Record<AppointmentStatus, [MessageDescriptor, Tone]> = {
  requested: [msg`Requested`, 'warning'],
  confirmed: [msg`Confirmed`, 'success'],
  completed: [msg`Completed`, 'accent'],
  cancelled: [msg`Cancelled`, 'neutral'],
  declined: [msg`Declined`, 'neutral'],
};

export function StatusBadge({ status }: { status: AppointmentStatus }): ReactNode {
  const { t } = useLingui();
  const [label, tone] = STATUSES[status];
  return <Badge label={t(label)} tone={tone} />;
}
