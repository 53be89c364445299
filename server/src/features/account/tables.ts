import type { Generated } from 'kysely';
import type { Language } from '@garage/core/measures/languages';
import type { Instant } from '@garage/core/measures/time';

declare module '../../platform/database.ts' {
  interface Tables {
    profiles: {
      id: Generated<string>;
      email: string;
      username: string;
      language: Language;
      avatarId: string | null;
      createdAt: Instant;
      suspendedAt: Instant | null;
    };
    signInCodes: { email: string; hash: Buffer; attempts: number; expiresAt: Instant };
    sessions: { id: Generated<string>; userId: string; expiresAt: Instant };
  }
}
