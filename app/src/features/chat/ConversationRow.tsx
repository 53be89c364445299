import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Conversation } from '@garage/core/chat/contracts';
import { useProfile } from '../../platform/session';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, themed } from '../../ui/theme';
import { Touchable, type Action } from '../../ui/Touchable';
import { RoomAvatar } from './RoomAvatar';
import { lastActive, summaryOf } from './texts';
import { UnreadBadge } from './UnreadBadge';

interface Props extends Action {
  conversation: Conversation;
  isOpen?: boolean;
}

export function ConversationRow({ conversation, isOpen = false, ...action }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const me = useProfile();
  const { title, person, lastMessage, activeAt } = conversation;
  const unread = isOpen ? 0 : conversation.unread;

  function preview(): string {
    if (!lastMessage) return t`No messages yet`;
    const words = summaryOf(lastMessage).replace(/\s+/g, ' ');
    if (lastMessage.sender.id === me.id) return t`You: ${words}`;
    return person ? words : `${lastMessage.sender.username}: ${words}`;
  }

  return (
    <Touchable {...action} aria-current={isOpen ? 'page' : undefined} style={[styles.row, isOpen && styles.open]}>
      <RoomAvatar room={conversation} size={48} />
      <Stack gap="xs" grow>
        <Row gap="sm">
          <Text variant="strong" numberOfLines={1} grow>
            {title}
          </Text>
          <Text variant="caption" color={unread > 0 ? 'accent' : 'muted'} tabular>
            {lastActive(activeAt)}
          </Text>
        </Row>
        <Row gap="sm">
          <Text variant="label" color={unread > 0 ? 'text' : 'muted'} numberOfLines={1} grow style={styles.preview}>
            {preview()}
          </Text>
          <UnreadBadge unread={unread} />
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  open: { backgroundColor: colors.sunken },
  preview: { fontWeight: '400', paddingVertical: 1 },
}));
