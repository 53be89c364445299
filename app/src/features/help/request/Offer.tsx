import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { roomIdOf } from '@garage/core/chat/rooms';
import { acceptHelpRequest, type HelpRequest } from '@garage/core/help/contracts';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { StatusCard } from '../StatusCard';
import { useStep } from '../useStep';

/** A request as someone sees it who has no part in it. */
export function Offer({ request }: { request: HelpRequest }): ReactNode {
  const { t } = useLingui();
  const { id, role, status, points } = request;
  const accept = useStep(acceptHelpRequest, request, {
    onDone: () => router.navigate(`/chat/${roomIdOf('help', id)}`),
  });

  if (role === 'former_helper' || status !== 'open') {
    const outcome = status === 'accepted' ? t`Another driver is helping` : t`This request has ended`;
    return (
      <StatusCard
        icon={HeartHandshake}
        tone="neutral"
        title={role === 'former_helper' ? t`You are no longer the helper` : outcome}
        text={t`You do not need to go. Thank you.`}
      >
        <Button variant="secondary" label={t`See who else needs help`} href="/help" />
      </StatusCard>
    );
  }
  return (
    <StatusCard
      icon={HandHelping}
      title={t`A driver needs a hand`}
      text={t`If you accept, they see your username and can send you their exact spot in a chat.`}
    >
      <Button label={t`Accept and help`} {...accept} />
      {points > 0 && (
        <Text variant="caption" color="muted" align="center">{t`You earn ${points} points when it is resolved.`}</Text>
      )}
    </StatusCard>
  );
}
