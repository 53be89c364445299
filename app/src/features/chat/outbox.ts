import { i18n } from '@lingui/core';
import { create } from 'zustand';
import { sendMessage, type Draft } from '@garage/core/chat/contracts';
import type { Instant } from '@garage/core/measures/time';
import { api } from '../../platform/api';
import { newId } from '../../platform/ids';
import { staleFixRemark } from '../../platform/location/LocationProblem';
import { staleAge } from '../../platform/location/staleAge';
import type { Fix } from '../../platform/location/types';
import { remembered } from '../../platform/remembered';
import { tellListeners } from './liveSocket';

export interface Unsent extends Draft {
  roomId: string;
  writtenAt: Instant;
}

/** What the server has not acknowledged, oldest first. */
export const useOutbox = remembered<{ unsent: Unsent[] }>('account', 'chat-outbox', { unsent: [] });

type Attempt = 'sending' | { error: unknown };

/** By message id. An unsent message with no attempt was left by an earlier run of the app. */
export const useAttempts = create<Record<string, Attempt | undefined>>(() => ({}));

let queue: Promise<unknown> = Promise.resolve();

/** Resolves to whether the server took it. If not, it waits in the room with "Retry". */
export const sendText = (roomId: string, text: string): Promise<boolean> => post(roomId, { text, location: null });

/** Resolves as `sendText` does. A stale fix goes with its age. */
export function sendLocation(roomId: string, fix: Fix): Promise<boolean> {
  const age = staleAge(fix);
  return post(roomId, { text: age ? i18n._(staleFixRemark(age)) : '', location: { lat: fix.lat, lng: fix.lng } });
}

function post(roomId: string, content: Omit<Draft, 'id'>): Promise<boolean> {
  const message = { ...content, id: newId(), roomId, writtenAt: new Date().toISOString() };
  useOutbox.setState(({ unsent }) => ({ unsent: [...unsent, message] }));
  return trySending(message);
}

/** Only the writer retries: by then a location may be stale, or a help room may have another helper. */
export function trySending(message: Unsent): Promise<boolean> {
  useAttempts.setState({ [message.id]: 'sending' });
  // One at a time, so that messages arrive as they were written.
  const attempt = queue.then(() => deliver(message));
  queue = attempt;
  return attempt;
}

async function deliver({ id, roomId, text, location }: Unsent): Promise<boolean> {
  try {
    // Signing out empties the outbox, and the next account must not send what was waiting.
    if (!useOutbox.getState().unsent.some((message) => message.id === id)) return false;
    const message = await api.call(sendMessage, { params: { roomId }, body: { id, text, location } });
    await tellListeners({ type: 'message', message });
    forgetUnsent(id);
    return true;
  } catch (error) {
    useAttempts.setState({ [id]: { error } });
    return false;
  }
}

export function forgetUnsent(id: string): void {
  useOutbox.setState(({ unsent }) => ({ unsent: unsent.filter((message) => message.id !== id) }));
}
