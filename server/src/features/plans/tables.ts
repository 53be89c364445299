import type { Instant } from '@garage/core/measures/time';
import type { Checkout } from '@garage/core/plans/contracts';

declare module '../../platform/database.ts' {
  interface Tables {
    plusPeriods: { userId: string; endsAt: Instant };
    checkouts: Checkout & { userId: string; reference: string; createdAt: Instant };
  }
}
