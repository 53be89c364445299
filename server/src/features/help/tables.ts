import type { Generated, Selectable } from 'kysely';
import type { HelpType } from '@garage/core/help/contracts';
import type { HelpOutcome } from '@garage/core/help/rules';
import type { Instant } from '@garage/core/measures/time';
import type { Tables } from '../../platform/database.ts';

declare module '../../platform/database.ts' {
  interface Tables {
    helpers: {
      userId: string;
      optedIn: boolean;
      radiusKm: number;
      lat: number | null;
      lng: number | null;
      locatedAt: Instant | null;
    };
    helpRequests: {
      id: string;
      requesterId: string;
      helperId: string | null;
      type: HelpType;
      note: string;
      lat: number;
      lng: number;
      radiusKm: number;
      reached: Generated<number>;
      outcome: HelpOutcome | null;
      createdAt: Instant;
      openedAt: Instant;
      expiresAt: Instant;
      endedAt: Instant | null;
    };
    helpRecipients: { requestId: string; userId: string; stoodDown: Generated<boolean> };
    pointsEntries: {
      id: Generated<string>;
      userId: string;
      amount: number;
      reason: HelpType;
      requestId: string | null;
      createdAt: Instant;
    };
  }
}

export type StoredRequest = Selectable<Tables['helpRequests']>;
