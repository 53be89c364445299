import type { Generated } from 'kysely';
import type { Position } from '@garage/core/measures/geo';
import type { Instant } from '@garage/core/measures/time';

declare module '../../platform/database.ts' {
  interface Tables {
    chatRooms: { id: string; lastSeq: Generated<number>; pushQueuedAt: Instant | null };
    roomMembers: {
      roomId: string;
      userId: string;
      hiddenSeq: number;
      readSeq: number;
      pushedSeq: Generated<number>;
      joinedAt: Instant;
    };
    messages: {
      id: string;
      roomId: string;
      seq: number;
      senderId: string;
      text: string;
      location: Position | null;
      isRemoved: Generated<boolean>;
      sentAt: Instant;
    };
  }
}
