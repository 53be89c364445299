import type { Generated } from 'kysely';
import type { Role } from '@garage/core/community/communities';
import type { ReportKind, ReportReason } from '@garage/core/community/reports';
import type { Instant } from '@garage/core/measures/time';

declare module '../../platform/database.ts' {
  interface Tables {
    communities: { id: string; name: string; description: string; memberCount: Generated<number>; createdAt: Instant };
    memberships: { communityId: string; userId: string; role: Role; joinedAt: Instant };
    communityBans: { communityId: string; userId: string };
    friendships: { requesterId: string; addresseeId: string; status: 'pending' | 'accepted' };
    reports: {
      id: string;
      number: Generated<number>;
      reporterId: string;
      kind: ReportKind;
      subjectId: string;
      authorId: string;
      excerpt: string;
      reason: ReportReason;
      note: string;
      createdAt: Instant;
      outcome: 'dismissed' | 'removed' | null;
      settledAt: Instant | null;
    };
  }
}
