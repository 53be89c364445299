import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { errors, hasCode } from '@garage/core/api/errors';
import { getRoom, type Room } from '@garage/core/chat/contracts';
import { partsOfRoom, type RoomKindName } from '@garage/core/chat/rooms';
import { useApiQuery } from '../../platform/queries';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ErrorState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { space, themed, useIsDesktop } from '../../ui/theme';
import { Composer } from './Composer';
import { ConversationList } from './ConversationList';
import { RoomMessages } from './RoomMessages';
import { useMarkRead } from './useMarkRead';
import { useTimeline } from './useTimeline';

const KINDS: Record<RoomKindName, { name: MessageDescriptor; about: MessageDescriptor }> = {
  community: { name: msg`Community chat`, about: msg`About this community` },
  dm: { name: msg`Direct message`, about: msg`View profile` },
  help: { name: msg`Help on the road`, about: msg`View the request` },
};

export function ChatScreen(): ReactNode {
  const styles = useStyles();
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return (
    <View style={styles.panes}>
      {useIsDesktop() && <ConversationPane openRoomId={roomId} />}
      <RoomScreen key={roomId} roomId={roomId} />
    </View>
  );
}

function RoomScreen({ roomId }: { roomId: string }): ReactNode {
  const { t } = useLingui();
  const { data: room, ...query } = useApiQuery(getRoom, { params: { roomId } }, { refetchInterval: 15_000 });
  const timeline = useTimeline(roomId);

  // Reading is marked only once it is known what was unread.
  const [onArrival, setOnArrival] = useState<Room>();
  if (!onArrival && room && query.isFetchedAfterMount && !query.error) setOnArrival(room);
  useMarkRead(roomId, onArrival && timeline.data?.head);

  if (hasCode(query.error, 'not_found', 'invalid')) {
    return (
      <Screen title={t`Chat`} back="/community" width="wide">
        <ErrorState error={errors.not_found()} onRetry={query.refetch} />
      </Screen>
    );
  }
  const kind = KINDS[partsOfRoom(roomId).kind];
  return (
    <Screen
      title={room?.title ?? t`Chat`}
      subtitle={room && t(kind.name)}
      back="/community"
      width="wide"
      scroll={false}
      actions={room && <IconButton icon={Info} label={t(kind.about)} href={room.route} />}
      footer={<Composer roomId={roomId} />}
    >
      <RoomMessages
        roomId={roomId}
        timeline={timeline}
        onArrival={onArrival}
        isModerator={room?.isModerator ?? false}
      />
    </Screen>
  );
}

function ConversationPane({ openRoomId }: { openRoomId: string }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="complementary" aria-label={t`Chats`} style={[styles.list, { paddingTop: top + space.xl }]}>
      <Row style={styles.listHeader}>
        <Text variant="title" grow>{t`Chats`}</Text>
        <IconButton icon={SquarePen} label={t`New message`} href="/chat/new" />
      </Row>
      <ConversationList openRoomId={openRoomId} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '36%', maxWidth: 400, minWidth: 280, borderRightWidth: 1, borderColor: colors.line },
  listHeader: { paddingHorizontal: space.lg },
}));
