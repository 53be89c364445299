import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, instant, text } from '../api/fields.ts';
import { language } from '../measures/languages.ts';
import { allowance } from './allowance.ts';
import { cause, damagedArea, suggestedWork } from './analysis.ts';
import { knownComplaints } from './complaints.ts';

export const ANALYSIS_TIMEOUT_MS = 30_000;
export const MAX_PHOTOS = 4;
export const CHECKS_PER_PAGE = 20;

const mode = z.enum(['symptom', 'damage']);
export type Mode = z.infer<typeof mode>;

export const question = z
  .object({
    vehicleId: id,
    mode,
    description: text(2000).default(''),
    photoIds: z.array(id).max(MAX_PHOTOS).default([]),
  })
  .refine((asked) => asked.mode === 'damage' || asked.description !== '', {
    path: ['description'],
    message: 'symptom_needed',
  })
  .refine(({ mode: asked, photoIds }) => (asked === 'damage' ? photoIds.length > 0 : photoIds.length === 0), {
    path: ['photoIds'],
    message: 'photos_go_with_damage',
  });
export type Question = z.infer<typeof question>;

/** What "Apply to garage" makes of each kind of suggestion. */
export const SUGGESTION_TABLES = { part: 'parts', service: 'reminders' } as const;

const suggestion = suggestedWork.extend({
  /** The record that it last became, which may have been deleted since. */
  lastRecordId: id.nullable(),
  /** The id to give a record made from it now. Every device gets the same, so applying twice makes one. */
  nextRecordId: id,
});
export type Suggestion = z.infer<typeof suggestion>;

const checkSummary = z.object({
  id,
  vehicleId: id,
  vehicleName: z.string(),
  mode,
  description: z.string(),
  photoIds: z.array(id),
  /** Most likely first. */
  causes: z.array(cause),
  damage: z.array(damagedArea).optional(),
  suggestions: z.array(suggestion),
  isCanned: z.boolean(),
  createdAt: instant,
});
export type CheckSummary = z.infer<typeof checkSummary>;

const check = checkSummary.extend({ complaints: knownComplaints.nullable() });
export type Check = z.infer<typeof check>;

export const assistantErrors = defineErrors({
  allowance_spent: [402, "This month's checks are used up."],
  check_in_progress: [409, 'An earlier check is still running. Try again in a minute.'],
  analysis_failed: [503, "We couldn't analyse this. It was not counted."],
  ai_not_configured: [503, 'This server has no AI service.'],
});

export const getAllowance = endpoint({
  method: 'GET',
  path: '/assistant/allowance',
  summary: "Read how many of this month's checks you have used",
  response: allowance.extend({ isConfigured: z.boolean() }),
});

export const runCheck = endpoint({
  method: 'POST',
  path: '/assistant/checks',
  summary: 'Have a symptom or uploaded photos analysed. Only a stored result counts',
  body: question.safeExtend({ id, language: language.optional() }),
  response: check,
});

export const listChecks = endpoint({
  method: 'GET',
  path: '/assistant/checks',
  summary: `List ${CHECKS_PER_PAGE} of your results, newest first`,
  query: z.object({ olderThan: id.optional() }),
  response: z.object({ checks: z.array(checkSummary), hasOlder: z.boolean() }),
});

const checkParams = z.object({ checkId: id });

export const getCheck = endpoint({
  method: 'GET',
  path: '/assistant/checks/:checkId',
  summary: 'Read a result',
  params: checkParams,
  response: check,
});

export const deleteCheck = endpoint({
  method: 'DELETE',
  path: '/assistant/checks/:checkId',
  summary: 'Delete a result with its photos. It stays counted',
  params: checkParams,
});

const photoParams = z.object({ photoId: id });

export const uploadDamagePhoto = endpoint({
  method: 'PUT',
  path: '/assistant/photos/:photoId',
  summary: 'Upload a photo for a damage check, as application/octet-stream',
  params: photoParams,
});

export const downloadDamagePhoto = endpoint({
  method: 'GET',
  path: '/assistant/photos/:photoId',
  summary: 'Download one of your damage photos',
  params: photoParams,
});
