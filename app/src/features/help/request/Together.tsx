import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import type { Person } from '@garage/core/account/contracts';
import { roomIdOf } from '@garage/core/chat/rooms';
import { resolveHelpRequest, withdrawHelp, type HelpRequest } from '@garage/core/help/contracts';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/layout';
import { StatusCard } from '../StatusCard';
import { useStep } from '../useStep';
import { CancelButton, StillNeedHelpButton } from './buttons';
import { ShareSpotButton } from './ShareSpotButton';

/** The requester or the helper, from acceptance until it is resolved. */
export function Together({ request, partner }: { request: HelpRequest; partner: Person }): ReactNode {
  const { t } = useLingui();
  const { username } = partner;
  const roomId = roomIdOf('help', request.id);
  const isRequester = request.role === 'requester';
  const resolve = useStep(resolveHelpRequest, request, {
    question: {
      title: t`Is the problem solved?`,
      text: t`This ends the request for both of you. Your chat stays.`,
      confirmLabel: t`Yes, it is resolved`,
      cancelLabel: t`Not yet`,
    },
  });
  const withdraw = useStep(withdrawHelp, request, {
    question: {
      title: t`Withdraw your help?`,
      text: t`@${username} is told, and the request goes to other drivers. You cannot accept it again.`,
      confirmLabel: t`Withdraw`,
      cancelLabel: t`Keep helping`,
      destructive: true,
    },
  });

  return (
    <>
      <StatusCard
        person={partner}
        title={isRequester ? t`@${username} will help you` : t`You are helping @${username}`}
        text={
          isRequester
            ? t`They need your exact location to find you.`
            : t`Look in the chat for their exact spot, and tell them when you will be there.`
        }
      >
        {isRequester && <ShareSpotButton key={partner.id} roomId={roomId} />}
        <Button
          variant={isRequester ? 'secondary' : 'primary'}
          icon={MessageCircle}
          label={t`Open chat`}
          href={`/chat/${roomId}`}
        />
      </StatusCard>
      <Card gap="xs">
        <Button variant="secondary" icon={CircleCheck} label={t`Mark as resolved`} {...resolve} />
        {isRequester ? (
          <>
            <StillNeedHelpButton request={request} />
            <CancelButton request={request} />
          </>
        ) : (
          <Button variant="plain" label={t`I cannot come`} {...withdraw} />
        )}
      </Card>
    </>
  );
}
