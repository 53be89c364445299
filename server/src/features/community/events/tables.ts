import type { Generated } from 'kysely';
import type { Instant } from '@garage/core/measures/time';

declare module '../../../platform/database.ts' {
  interface Tables {
    rsvps: { pinId: string; userId: string; reminded: Generated<boolean>; createdAt: Instant };
  }
}
