import type { Generated } from 'kysely';
import type { Instant } from '@garage/core/measures/time';
import type { NotificationTopic } from '@garage/core/notifications/contracts';

declare module '../../platform/database.ts' {
  interface Tables {
    notifications: {
      id: Generated<string>;
      userId: string;
      actorId: string | null;
      topic: NotificationTopic;
      title: string;
      body: string;
      route: string;
      collapseKey: string | null;
      read: Generated<boolean>;
      createdAt: Instant;
    };
    mutedTopics: { userId: string; topic: NotificationTopic };
    pushTokens: { token: string; sessionId: string };
  }
}
