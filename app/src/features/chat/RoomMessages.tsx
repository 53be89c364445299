import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Room } from '@garage/core/chat/contracts';
import { partsOfRoom } from '@garage/core/chat/rooms';
import { useProfile } from '../../platform/session';
import { EmptyState, Loaded } from '../../ui/states';
import { entriesOf, type Entry } from './entries';
import { MessageActions } from './MessageActions';
import { MessageList } from './MessageList';
import { useOutbox } from './outbox';
import type { Timeline } from './useTimeline';

interface Props {
  roomId: string;
  timeline: Timeline;
  /** The room as it was when the screen opened, which says what was unread then. */
  onArrival: Room | undefined;
  isModerator: boolean;
}

export function RoomMessages({ roomId, timeline, onArrival, isModerator }: Props): ReactNode {
  const { t } = useLingui();
  const me = useProfile();
  const outbox = useOutbox(({ unsent }) => unsent);
  const [chosen, setChosen] = useState<Entry | null>(null);
  const sent = timeline.data?.messages;
  const entries = useMemo(
    () =>
      entriesOf(
        me,
        sent ?? [],
        outbox.filter((unsent) => unsent.roomId === roomId),
        onArrival,
      ),
    [me, sent, outbox, roomId, onArrival],
  );

  if (entries.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <Loaded query={timeline}>
          {() => <EmptyState icon={MessageCircle} title={t`No messages yet`} text={t`Write the first one below.`} />}
        </Loaded>
      </ScrollView>
    );
  }
  return (
    <>
      <MessageList
        entries={entries}
        isGroup={partsOfRoom(roomId).kind === 'community'}
        onLoadOlder={timeline.data?.hasOlder ? timeline.loadOlder : undefined}
        onChoose={setChosen}
      />
      {chosen && <MessageActions entry={chosen} isModerator={isModerator} onClose={() => setChosen(null)} />}
    </>
  );
}
