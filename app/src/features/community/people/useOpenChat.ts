import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { openDirectChat } from '@garage/core/community/people';
import { api } from '../../../platform/api';
import { toastError } from '../../../ui/toast';
import { communityTexts } from '../texts';

export async function goToChatWith(personId: string, how: 'navigate' | 'replace'): Promise<void> {
  const { roomId } = await api.call(openDirectChat, { params: { personId } });
  router[how](`/chat/${roomId}`);
}

/** Takes a person's id. */
export const useOpenChat = (how: 'navigate' | 'replace' = 'navigate'): UseMutationResult<void, Error, string> =>
  useMutation({
    mutationFn: (personId) => goToChatWith(personId, how),
    onError: (error) => toastError(error, communityTexts),
  });
