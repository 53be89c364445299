import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { List } from '../../ui/List';
import { EmptyState, Loaded } from '../../ui/states';
import type { Action } from '../../ui/Touchable';
import { ConversationRow } from './ConversationRow';
import { useConversations } from './useConversations';

interface Props {
  /** The room shown beside the list. Choosing another then takes its place. */
  openRoomId?: string;
}

export function ConversationList({ openRoomId }: Props): ReactNode {
  const { t } = useLingui();
  const opening = (roomId: string): Action =>
    openRoomId ? { onPress: () => router.setParams({ roomId }) } : { href: `/chat/${roomId}` };
  return (
    <Loaded query={useConversations()}>
      {(conversations) => (
        <List
          items={conversations}
          keyOf={({ id }) => id}
          renderItem={(conversation) => (
            <ConversationRow
              conversation={conversation}
              isOpen={conversation.id === openRoomId}
              {...opening(conversation.id)}
            />
          )}
          empty={
            <EmptyState
              icon={MessagesSquare}
              title={t`No chats yet`}
              text={t`Join a community to talk with its drivers, or write to someone you know.`}
              action={{ label: t`Find a community`, href: '/community?tab=communities' }}
            />
          }
        />
      )}
    </Loaded>
  );
}
