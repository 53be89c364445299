import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { DamagedArea, Urgency } from '@garage/core/assistant/analysis';
import { Badge } from '../../../ui/Badge';

const URGENCIES = {
  low: { tone: 'neutral', label: msg`Can wait` },
  medium: { tone: 'warning', label: msg`Check soon` },
  high: { tone: 'danger', label: msg`Urgent` },
} as const;

const SEVERITIES = {
  minor: { tone: 'neutral', label: msg`Minor damage` },
  moderate: { tone: 'warning', label: msg`Moderate damage` },
  severe: { tone: 'danger', label: msg`Severe damage` },
} as const;

export function UrgencyBadge({ urgency }: { urgency: Urgency }): ReactNode {
  const { t } = useLingui();
  return <Badge tone={URGENCIES[urgency].tone} label={t(URGENCIES[urgency].label)} />;
}

export function SeverityBadge({ severity }: Pick<DamagedArea, 'severity'>): ReactNode {
  const { t } = useLingui();
  return <Badge tone={SEVERITIES[severity].tone} label={t(SEVERITIES[severity].label)} />;
}
