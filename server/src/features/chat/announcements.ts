import type pg from 'pg';
import { inBatches } from '../../platform/batches.ts';
import { publish } from '../../platform/channels.ts';

export const CHANNEL = 'chat_messages';
/** As many ids as fit a payload. */
export const IDS_PER_ANNOUNCEMENT = 200;

/** Tells every server process that a committed message is new or has changed. */
export type Announce = (messageId: string) => Promise<void>;

export const announcer = (pool: pg.Pool): Announce =>
  inBatches(IDS_PER_ANNOUNCEMENT, (messageIds) => publish(pool, CHANNEL, messageIds.join(' ')));

export const announcedIds = (payload: string): string[] => payload.split(' ');
