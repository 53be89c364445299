import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Radar from 'lucide-react-native/icons/radar';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { widenHelpRequest, type HelpRequest } from '@garage/core/help/contracts';
import { MAX_RADIUS_KM, needsOtherWays } from '@garage/core/help/rules';
import type { Instant } from '@garage/core/measures/time';
import { useIsOnline } from '../../../platform/connection';
import { Button } from '../../../ui/Button';
import { format } from '../../../ui/format';
import { Notice } from '../../../ui/Notice';
import { OtherWays } from '../OtherWays';
import { StatusCard } from '../StatusCard';
import { useStep } from '../useStep';
import { CancelButton } from './buttons';

/** The requester, before anyone has accepted. */
export function Waiting({ request, now }: { request: HelpRequest; now: Instant }): ReactNode {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const widen = useStep(widenHelpRequest, request);
  const { reached, radiusKm } = request;
  const [until, widest] = [format.time(request.expiresAt), MAX_RADIUS_KM];

  return (
    <>
      <StatusCard
        icon={RadioTower}
        tone={reached ? 'accent' : 'warning'}
        title={
          reached
            ? plural(reached, { one: 'Sent to # driver', other: 'Sent to # drivers' })
            : t`No helpers within ${radiusKm} km`
        }
        text={
          reached
            ? t`You will be told as soon as someone accepts. Your request stays open until ${until}.`
            : t`Your request has reached nobody yet. It stays open until ${until}, in case a helper comes near.`
        }
      >
        <CancelButton request={request} />
      </StatusCard>
      {(needsOtherWays(request, now) || !isOnline) && (
        <OtherWays>
          {radiusKm < widest && <Button icon={Radar} label={t`Search up to ${widest} km`} {...widen} />}
        </OtherWays>
      )}
      <Notice
        title={t`While you wait`}
        text={t`Switch on your hazard lights, put out the warning triangle, and stand away from the traffic.`}
      />
    </>
  );
}
