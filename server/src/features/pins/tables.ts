import type { Instant } from '@garage/core/measures/time';
import type { PinKind } from '@garage/core/pins/contracts';

declare module '../../platform/database.ts' {
  interface Tables {
    pins: {
      id: string;
      authorId: string;
      kind: PinKind;
      title: string;
      note: string;
      lat: number;
      lng: number;
      startsAt: Instant | null;
      expiresAt: Instant;
      createdAt: Instant;
    };
  }
}
