import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import { MESSAGES_PER_PAGE, type Message } from '@garage/core/chat/contracts';
import type { Tables } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { IS_VISIBLE, MESSAGE } from './history.ts';
import type { Readers } from './readers.ts';

type Delivery = Message & { sessionIds: string[][] | null };

/**
 * Makes the function that hands announced messages to this process's readers. One process's announcement can overtake
 * another's. Every reader would notice the jump and fetch history, so what was overtaken is fetched here, once.
 */
export function courier(platform: Platform, readers: Readers): (messageIds: string[]) => Promise<void> {
  const reachedSeqs = new LRUCache<string, number>({ max: 10_000 });
  const handOut = ({ sessionIds, ...message }: Delivery): void =>
    readers.send(sessionIds?.flat() ?? [], { type: 'message', message });

  return async (messageIds) => {
    if (readers.isEmpty) return;
    for (const delivery of await deliveriesOf(platform, sql`id = any(${messageIds})`)) {
      const { roomId, seq } = delivery;
      const reached = reachedSeqs.get(roomId) ?? seq;
      const overtaken = seq - reached - 1;
      if (overtaken > 0 && overtaken <= MESSAGES_PER_PAGE) {
        (await deliveriesOf(platform, sql`room_id = ${roomId} and seq > ${reached} and seq < ${seq}`)).forEach(handOut);
      }
      handOut(delivery);
      reachedSeqs.set(roomId, Math.max(seq, reached));
    }
  };
}

/** Membership, blocks and sessions are read anew for each message, so that ending any of them takes effect at once. */
function deliveriesOf(
  { db, clock }: Platform,
  which: ExpressionOrFactory<Tables, 'messages', SqlBool>,
): Promise<Delivery[]> {
  // By member and not as a join, which the planner may answer by reading every session.
  const audience = sql<string[][] | null>`(
    select json_agg(array(select id from sessions where user_id = room_members.user_id and expires_at > ${clock.now()}))
    from room_members where ${IS_VISIBLE})`;
  return db
    .selectFrom('messages')
    .select([...MESSAGE, audience.as('sessionIds')])
    .where(which)
    .orderBy('seq')
    .execute();
}
