import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { HelpRequest } from '@garage/core/help/contracts';
import { isUnderWay } from '@garage/core/help/rules';
import { distanceBetween } from '@garage/core/measures/geo';
import { format, joined } from '../../ui/format';
import { Text } from '../../ui/Text';
import { useReportedArea } from './useHelperPosition';

/** When a request was sent and, for someone who might drive there, roughly how far it is. */
export function WhenAndWhere({ request }: { request: HelpRequest }): ReactNode {
  const { t } = useLingui();
  const here = useReportedArea();
  const mightGo = request.role !== 'requester' && isUnderWay(request);
  const km = here && mightGo ? Math.max(1, Math.round(distanceBetween(here, request.area) / 1000)) : null;
  const time = format.time(request.openedAt);
  return (
    <Text variant="caption" color="muted">
      {joined(
        km !== null && t`About ${km} km away`,
        request.status === 'open' ? t`Sent at ${time}` : format.dayAndTime(request.openedAt),
      )}
    </Text>
  );
}
