import type { Analysis } from '@garage/core/assistant/analysis';
import type { KnownComplaints } from '@garage/core/assistant/complaints';
import type { Question } from '@garage/core/assistant/contracts';
import type { Instant } from '@garage/core/measures/time';

export interface StoredCheck extends Question {
  id: string;
  userId: string;
  vehicleName: string;
  analysis: Analysis;
  /** As they stood when the check was made. */
  complaints: KnownComplaints | null;
  isCanned: boolean;
  createdAt: Instant;
}

declare module '../../platform/database.ts' {
  interface Tables {
    aiUsage: { userId: string; month: string; used: number };
    aiReservations: { checkId: string; userId: string; expiresAt: Instant };
    aiChecks: StoredCheck;
    aiPhotos: { id: string; userId: string; fileId: string; createdAt: Instant };
    complaints: {
      odiNumber: number;
      makeKey: string;
      modelKey: string;
      year: number | null;
      components: string[];
      summary: string;
      isSample: boolean;
    };
  }
}
