import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { listConversations, type Conversation } from '@garage/core/chat/contracts';
import { refresh, useApiQuery } from '../../platform/queries';
import { listenToChat } from './liveSocket';

const GATHER_MS = 300;

/** Fetches the list again when messages arrive: once for a burst, and one request at a time. */
function followMessages(): () => void {
  let isStale = false;
  let isFetching = false;
  async function catchUp(): Promise<void> {
    isFetching = true;
    while (isStale) {
      await new Promise<void>((resolve) => setTimeout(resolve, GATHER_MS));
      isStale = false;
      await refresh(listConversations);
    }
    isFetching = false;
  }
  return listenToChat(({ type }) => {
    isStale ||= type !== 'heartbeat';
    if (!isFetching) void catchUp();
  });
}

export function useConversations(): UseQueryResult<Conversation[]> {
  useFocusEffect(followMessages);
  return useApiQuery(listConversations, {});
}
