import type { ParsedInput } from '@garage/core/api/endpoint';
import { answers, type Analysis } from '@garage/core/assistant/analysis';
import * as contracts from '@garage/core/assistant/contracts';
import { vehicleName } from '@garage/core/garage/tables';
import { HOUR_MS } from '@garage/core/measures/time';
import { refund, spend, type Cap } from '../../platform/caps.ts';
import type { Context } from '../../platform/context.ts';
import type { AiAnalyzer, AnalysisInput } from '../../ports/aiAnalyzer.ts';
import { profileOf } from '../account/profiles.ts';
import { ownedVehicle, recordsOf } from '../garage/reads.ts';
import { charge, release, reserve } from './allowance.ts';
import { complaintsAbout } from './complaints/search.ts';
import { readPhotos } from './photos.ts';
import { checkOf } from './results.ts';
import type { StoredCheck } from './tables.ts';
import { vehicleSummary } from './vehicleSummary.ts';

type Request = ParsedInput<typeof contracts.runCheck>['body'];

// A call that gives no result is free to the user, but not to whoever pays for the model.
const UNCOUNTED_CALLS: Cap = { name: 'uncounted-ai-calls', limit: 30, windowMs: HOUR_MS };

/** Asking again with the same id gives the stored result, and costs nothing. */
export async function runCheck(context: Context, userId: string, request: Request): Promise<contracts.Check> {
  const { db, clock, analyzer } = context;
  if (!analyzer) throw contracts.assistantErrors.ai_not_configured();

  const reservation = await db.transaction().execute((trx) => reserve(trx, userId, request.id, clock.now()));
  if (reservation) {
    try {
      const check = await examine(context, analyzer, userId, request);
      await db.transaction().execute(async (trx) => {
        await charge(trx, reservation);
        await trx.insertInto('aiChecks').values(check).execute();
      });
    } catch (error) {
      await release(db, reservation);
      throw error;
    }
  }
  return checkOf(db, userId, request.id);
}

async function examine(
  context: Context,
  analyzer: AiAnalyzer,
  userId: string,
  { language, ...question }: Request,
): Promise<StoredCheck> {
  const { db, clock, log } = context;
  const { mode, description } = question;
  const vehicle = await ownedVehicle(db, userId, question.vehicleId);
  const complaints = mode === 'symptom' ? await complaintsAbout(db, vehicle, description) : null;
  const input: AnalysisInput = {
    mode,
    description,
    language: language ?? (await profileOf(db, userId)).language,
    vehicle: vehicleSummary(await recordsOf(db, vehicle)),
    photos: await readPhotos(context, userId, question.photoIds),
    complaints: complaints?.matches.map(({ summary }) => summary) ?? [],
  };

  await spend(context, UNCOUNTED_CALLS, userId);
  const answer = await validAnswer(analyzer, input).catch((error: Error & { statusCode?: number }) => {
    // Not the message, which may quote what the user wrote.
    log.warn({ reason: error.name, status: error.statusCode }, 'The model gave no usable answer');
    throw contracts.assistantErrors.analysis_failed();
  });
  await refund(context, UNCOUNTED_CALLS, userId);

  return {
    ...question,
    userId,
    vehicleName: vehicleName(vehicle),
    analysis: answer,
    complaints,
    isCanned: analyzer.isCanned,
    createdAt: clock.now().toISOString(),
  };
}

const USABLE_ANSWERS = { ...answers, symptom: answers.symptom.refine(({ causes }) => causes.length > 0) };

async function validAnswer(analyzer: AiAnalyzer, input: AnalysisInput): Promise<Analysis> {
  const signal = AbortSignal.timeout(contracts.ANALYSIS_TIMEOUT_MS);
  const answer = USABLE_ANSWERS[input.mode].parse(await analyzer.analyze(input, signal));
  return { ...answer, causes: answer.causes.toSorted((a, b) => b.likelihood - a.likelihood) };
}
