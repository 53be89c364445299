import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { id, text } from '../api/fields.ts';

const kind = z.enum(['message', 'pin', 'profile']);
export type ReportKind = z.infer<typeof kind>;

const reason = z.enum(['spam', 'abuse', 'scam', 'unsafe', 'other']);
export type ReportReason = z.infer<typeof reason>;

export const reportSubject = z.object({ kind, subjectId: id });
export type ReportSubject = z.infer<typeof reportSubject>;

export const sendReport = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report a message, a pin or a profile to the operators',
  body: reportSubject.extend({ id, reason, note: text(1000).default('') }),
});
export type NewReport = z.output<typeof sendReport.body>;
