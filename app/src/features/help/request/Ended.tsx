import { useLingui } from '@lingui/react/macro';
import Award from 'lucide-react-native/icons/award';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { roomIdOf } from '@garage/core/chat/rooms';
import type { HelpRequest } from '@garage/core/help/contracts';
import { mayReopen } from '@garage/core/help/rules';
import type { Instant } from '@garage/core/measures/time';
import { Button } from '../../../ui/Button';
import { OtherWays } from '../OtherWays';
import { StatusCard } from '../StatusCard';
import { StillNeedHelpButton } from './buttons';

/** The requester or the helper, once it is over. */
export function Ended({ request, now }: { request: HelpRequest; now: Instant }): ReactNode {
  const { t } = useLingui();
  const { id, role, status, points } = request;

  if (status === 'expired') {
    return (
      <>
        <StatusCard icon={Hourglass} tone="warning" title={t`Nobody could come`} text={t`Your request has expired.`}>
          <Button label={t`Ask again`} href="/help/request" />
        </StatusCard>
        <OtherWays />
      </>
    );
  }
  if (status === 'cancelled') {
    const text = role === 'helper' ? t`You do not need to go. Thank you.` : t`Nobody is coming. You can ask again.`;
    return (
      <StatusCard icon={CircleSlash} tone="neutral" title={t`Request cancelled`} text={text}>
        {role === 'requester' && <Button variant="secondary" label={t`Ask again`} href="/help/request" />}
      </StatusCard>
    );
  }
  if (role === 'helper') {
    const title = points > 0 ? t`You earned ${points} points` : t`Resolved`;
    return (
      <StatusCard icon={Award} tone="success" title={title} text={t`Thank you for getting a driver back on the road.`}>
        <Button variant="secondary" label={t`See my points`} href="/profile/points" />
      </StatusCard>
    );
  }
  return (
    <StatusCard icon={CircleCheck} tone="success" title={t`Resolved`} text={t`Have a safe drive.`}>
      {request.partner && (
        <Button variant="secondary" label={t`Say thank you`} href={`/chat/${roomIdOf('help', id)}`} />
      )}
      {mayReopen(request, now) && <StillNeedHelpButton request={request} />}
    </StatusCard>
  );
}
