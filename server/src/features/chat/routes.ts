import * as contracts from '@garage/core/chat/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { withPreparedStatements } from '../../platform/prepared.ts';
import { announcer } from './announcements.ts';
import { conversationsOf, markRead } from './conversations.ts';
import { pageOf } from './history.ts';
import { serveLiveMessages } from './live.ts';
import { pushUnread, tellThoseNotLooking } from './pushes.ts';
import { assertMayRemove, eraseMessage } from './removal.ts';
import { roomFor, type RoomKinds } from './rooms.ts';
import { send } from './sending.ts';

export async function registerChat(api: Api, context: Context, { rooms }: { rooms: RoomKinds }): Promise<void> {
  const { db, pool, jobs } = context;
  const announce = announcer(pool);
  const prepared = { ...context, db: withPreparedStatements(pool) };

  api.handle(contracts.listConversations, ({ userId }) => conversationsOf(db, rooms, userId));
  api.handle(contracts.getRoom, ({ userId, params }) => roomFor(db, rooms, userId, params.roomId));
  api.handle(contracts.listMessages, ({ userId, params, query }) => pageOf(db, userId, params.roomId, query.before));
  api.handle(contracts.markRoomRead, ({ userId, params, body }) => markRead(db, userId, params.roomId, body.seq));
  api.handle(contracts.sendMessage, ({ userId, params, body }) =>
    send(prepared, announce, { ...body, roomId: params.roomId, senderId: userId }),
  );
  api.handle(contracts.removeMessage, async ({ userId, params: { messageId } }) => {
    await assertMayRemove(db, rooms, userId, messageId);
    await eraseMessage(db, announce, messageId);
  });

  jobs.handle(pushUnread, ({ roomId }) => tellThoseNotLooking(context, rooms, roomId));
  await serveLiveMessages(api, prepared);
}
