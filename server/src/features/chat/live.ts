import websocket from '@fastify/websocket';
import { sql } from 'kysely';
import { CLOSE_CODES, HEARTBEAT_MS, SOCKET_PATH } from '@garage/core/chat/frames';
import type { Api } from '../../platform/api.ts';
import { inBatches } from '../../platform/batches.ts';
import { subscribe } from '../../platform/channels.ts';
import type { Context } from '../../platform/context.ts';
import { announcedIds, CHANNEL, IDS_PER_ANNOUNCEMENT } from './announcements.ts';
import { courier } from './delivery.ts';
import { greet } from './handshake.ts';
import { Readers } from './readers.ts';

const MAX_FRAME_BYTES = 2048;

/** Serves the socket, and hands each announced message to this process's readers. */
export async function serveLiveMessages({ fastify, authenticate }: Api, context: Context): Promise<void> {
  const { log, settings } = context;
  const readers = new Readers();
  const handOut = courier(context, readers);

  const deliver = inBatches<string>(IDS_PER_ANNOUNCEMENT, (messageIds) =>
    handOut(messageIds).catch((err: unknown) => {
      // Nobody knows whom these were for. Readers fetch what they missed when they reconnect.
      log.warn({ err }, 'Messages could not be delivered');
      readers.close(readers.sessionIds, CLOSE_CODES.tryLater);
    }),
  );
  const unsubscribe = await subscribe({
    databaseUrl: settings.databaseUrl,
    channel: CHANNEL,
    log,
    onPayload: (payload) => announcedIds(payload).forEach((messageId) => void deliver(messageId)),
    onResumed: () => readers.send(readers.sessionIds, { type: 'ready' }),
  });
  const heartbeat = setInterval(() => {
    readers.checkPulse();
    closeEndedSessions(context, readers).catch((err: unknown) => log.warn({ err }, 'Sessions could not be checked'));
  }, HEARTBEAT_MS).unref();

  await fastify.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, autoPong: false },
    // A broken frame is the client's fault, and ws has already begun to close that socket.
    errorHandler: (error) => log.debug({ reason: error.message }, 'A socket failed'),
    async preClose() {
      clearInterval(heartbeat);
      // A polite close would wait for readers that have stalled.
      for (const socket of fastify.websocketServer.clients) socket.terminate();
      await unsubscribe();
    },
  });
  fastify.get(SOCKET_PATH, { websocket: true }, (socket) => greet(socket, authenticate, readers));
}

async function closeEndedSessions({ db, clock }: Context, readers: Readers): Promise<void> {
  if (readers.isEmpty) return;
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${readers.sessionIds}::uuid[]) as held (id)
    where not exists (select from sessions where sessions.id = held.id and expires_at > ${clock.now()})`.execute(db);
  readers.close(
    rows.map(({ id }) => id),
    CLOSE_CODES.unauthorized,
  );
}
