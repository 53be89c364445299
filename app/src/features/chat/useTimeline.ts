import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { listMessages, type MessagePage } from '@garage/core/chat/contracts';
import { RoomFeed } from '@garage/core/chat/RoomFeed';
import { api } from '../../platform/api';
import { queryClient } from '../../platform/queries';
import { listenToChat } from './liveSocket';
import { forgetUnsent, useOutbox } from './outbox';

export interface Timeline {
  data: MessagePage | undefined;
  error: unknown;
  refetch: () => unknown;
  loadOlder: () => void;
}

// The query cache lets a room that was open a moment ago show at once, and signing out empties it.
const cacheKeyOf = (roomId: string): string[] => [listMessages.path, roomId];

/** A room's messages, kept live while its screen is in view. Key the component by the room. */
export function useTimeline(roomId: string): Timeline {
  const [data, setData] = useState(() => queryClient.getQueryData<MessagePage>(cacheKeyOf(roomId)));
  const [error, setError] = useState<unknown>(null);
  const [feed] = useState(
    () =>
      new RoomFeed({
        fetchPage: (before) => api.call(listMessages, { params: { roomId }, query: { before } }),
        onChange(timeline) {
          queryClient.setQueryData(cacheKeyOf(roomId), timeline);
          setData(timeline);
          setError(null);
          settleOutbox(timeline);
        },
      }),
  );

  useFocusEffect(
    useCallback(() => {
      let isBehind = false;
      const fail = (failure: unknown): void => {
        isBehind = true;
        setError(failure);
      };
      feed.refresh().catch(fail);
      return listenToChat(async (frame) => {
        if (frame.type === 'message') {
          if (frame.message.roomId === roomId) await feed.receive(frame.message).catch(fail);
        } else if (frame.type === 'ready' || isBehind) {
          isBehind = false;
          await feed.refresh().catch(fail);
        }
      });
    }, [feed, roomId]),
  );

  return {
    data,
    error,
    refetch: () => feed.refresh().catch(setError),
    loadOlder: () => void feed.loadOlder().catch(setError),
  };
}

/** A message can be stored although its acknowledgement never came. */
function settleOutbox({ messages }: MessagePage): void {
  for (const { id } of useOutbox.getState().unsent) {
    if (messages.some((message) => message.id === id)) forgetUnsent(id);
  }
}
