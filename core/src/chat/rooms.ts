import { z } from 'zod';

export type RoomKindName = 'community' | 'dm' | 'help';

export const roomId = z.string().regex(/^(community|dm|help)\.[0-9a-f_-]{36,73}$/);

/** The subject is a community's id or a help request's. */
export const roomIdOf = (kind: RoomKindName, subject: string): string => `${kind}.${subject}`;

/** The same room whichever of the two opens it. */
export const directRoomIdOf = (one: string, other: string): string => roomIdOf('dm', [one, other].sort().join('_'));

export function partsOfRoom(id: string): { kind: RoomKindName; subject: string } {
  const [kind, subject = ''] = id.split('.');
  return { kind: kind as RoomKindName, subject };
}
