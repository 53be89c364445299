import { z } from 'zod';
import { requiredText, TEXT_LIMITS } from '../api/fields.ts';

const phrase = requiredText(TEXT_LIMITS.title);

/** Mildest first. */
const URGENCIES = ['low', 'medium', 'high'] as const;
export const urgency = z.enum(URGENCIES);
export type Urgency = z.infer<typeof urgency>;

export const cause = z.object({ title: phrase, likelihood: z.number().min(0).max(1), urgency });
export type Cause = z.infer<typeof cause>;

export const damagedArea = z.object({
  area: phrase,
  severity: z.enum(['minor', 'moderate', 'severe']),
  repair: phrase,
});
export type DamagedArea = z.infer<typeof damagedArea>;

export const suggestedWork = z.object({ kind: z.enum(['part', 'service']), name: phrase });

const analysis = z.object({
  causes: z.array(cause).max(12),
  suggestions: z.array(suggestedWork).max(12),
  damage: z.array(damagedArea).max(20).optional(),
});
export type Analysis = z.infer<typeof analysis>;

/** What a model answers in each mode. Strict structured output allows no optional keys. */
export const answers = { symptom: analysis.omit({ damage: true }), damage: analysis.required() };

/** An unlikely cause counts too: the owner cannot tell which one it is. */
export const highestUrgency = (causes: Cause[]): Urgency | null =>
  URGENCIES.filter((level) => causes.some((candidate) => candidate.urgency === level)).at(-1) ?? null;
