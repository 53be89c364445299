import { z } from 'zod';
import type { Message } from './contracts.ts';

export const SOCKET_PATH = '/api/chat/socket';
export const HEARTBEAT_MS = 25_000;

/** The only frame that a client sends. The token travels here because addresses end up in logs. */
export const helloFrame = z.object({ type: z.literal('hello'), token: z.string() });

export type ServerFrame =
  /** Messages flow from now on. Whatever came earlier must be fetched. */
  { type: 'ready' } | { type: 'heartbeat' } | { type: 'message'; message: Message };

export const CLOSE_CODES = { malformed: 4400, unauthorized: 4401, tooManySockets: 4429, tryLater: 1013 } as const;
