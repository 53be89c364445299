import type { Instant } from '@garage/core/measures/time';

declare module '../../platform/database.ts' {
  interface Tables {
    garageShares: { id: string; ownerId: string; viewerId: string; createdAt: Instant; revokedAt: Instant | null };
  }
}
