import { errors } from '@garage/core/api/errors';
import type { Room, RoomHeader } from '@garage/core/chat/contracts';
import { partsOfRoom, roomIdOf, type RoomKindName } from '@garage/core/chat/rooms';
import type { Database, Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';

/** What chat asks of the feature that owns a kind of room. Who is in a room is set by `openRoom` and `leaveRoom`. */
export interface RoomKind {
  /** How rooms that the viewer is in look to them. A subject is a room's id after the dot; one left out is not shown. */
  describe: (db: Database, viewerId: string, subjects: string[]) => Promise<(RoomHeader & { subject: string })[]>;
}

export type RoomKinds = Record<RoomKindName, RoomKind>;

/**
 * Creates the room if need be, and lets these users in. Newcomers see only what is sent from now on, unless
 * `withHistory`. Those who are in it already keep their place.
 */
export async function openRoom(
  { clock }: Platform,
  trx: Transaction,
  roomId: string,
  userIds: string[],
  { withHistory = false } = {},
): Promise<void> {
  // The update locks the room, so no message slips in between reading its end and letting them in.
  const { lastSeq } = await trx
    .insertInto('chatRooms')
    .values({ id: roomId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet((eb) => ({ lastSeq: eb.ref('chatRooms.lastSeq') })))
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  const place = { roomId, hiddenSeq: withHistory ? 0 : lastSeq, readSeq: lastSeq, joinedAt: clock.now().toISOString() };
  await trx
    .insertInto('roomMembers')
    .values(userIds.map((userId) => ({ ...place, userId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const roomExists = async (db: Database, roomId: string): Promise<boolean> =>
  (await db.selectFrom('chatRooms').select('id').where('id', '=', roomId).executeTakeFirst()) !== undefined;

/** Ends these users' place in a room. From the commit on they get nothing of it, live or from history. */
export async function leaveRoom(trx: Transaction, roomId: string, userIds: string[]): Promise<void> {
  await trx.deleteFrom('roomMembers').where('roomId', '=', roomId).where('userId', 'in', userIds).execute();
  await trx.deleteFrom('notifications').where('collapseKey', '=', roomId).where('userId', 'in', userIds).execute();
}

/** The header of each room, by its id. */
export async function headersOf(
  db: Database,
  kinds: RoomKinds,
  viewerId: string,
  roomIds: string[],
): Promise<Map<string, RoomHeader>> {
  const headers = new Map<string, RoomHeader>();
  for (const [kind, rooms] of Map.groupBy(roomIds.map(partsOfRoom), (room) => room.kind)) {
    const subjects = rooms.map((room) => room.subject);
    for (const { subject, ...header } of await kinds[kind].describe(db, viewerId, subjects)) {
      headers.set(roomIdOf(kind, subject), header);
    }
  }
  return headers;
}

/** Throws `not_found` unless the viewer is in the room. */
export async function roomFor(db: Database, kinds: RoomKinds, viewerId: string, roomId: string): Promise<Room> {
  const place = await placeIn(db, roomId, viewerId);
  const header = (await headersOf(db, kinds, viewerId, [roomId])).get(roomId);
  if (!header) throw errors.not_found();
  return { ...header, ...place, id: roomId };
}

/** Throws `not_found` unless the user is in the room. */
export const placeIn = (db: Database, roomId: string, userId: string): Promise<{ readSeq: number; lastSeq: number }> =>
  db
    .selectFrom('roomMembers')
    .innerJoin('chatRooms', 'chatRooms.id', 'roomId')
    .select(['readSeq', 'lastSeq'])
    .where('roomId', '=', roomId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => errors.not_found());
