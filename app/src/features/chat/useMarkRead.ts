import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { listConversations, markRoomRead } from '@garage/core/chat/contracts';
import { api } from '../../platform/api';
import { onForeground } from '../../platform/foreground';
import { refresh } from '../../platform/queries';

/** Tells the server what the user has in view, which also spares them its push. */
export function useMarkRead(roomId: string, seq: number | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!seq) return;
      const mark = (): void => {
        if (AppState.currentState === 'background') return;
        // If this fails, the messages count as unread until the room is opened again.
        api.call(markRoomRead, { params: { roomId }, body: { seq } }).then(
          () => refresh(listConversations),
          () => undefined,
        );
      };
      mark();
      return onForeground(mark);
    }, [roomId, seq]),
  );
}
