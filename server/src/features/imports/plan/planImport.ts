import { ApiError } from '@garage/core/api/errors';
import { FUELS_OF } from '@garage/core/garage/fuels';
import { importErrors } from '@garage/core/imports/contracts';
import type { Answers, ImportOptions } from '@garage/core/imports/options';
import type { Preview, Question } from '@garage/core/imports/preview';
import type { Day } from '@garage/core/measures/days';
import type { Language } from '@garage/core/measures/languages';
import { translatorFor } from '../../../platform/translation.ts';
import { openFile } from '../files/openFile.ts';
import { Reading } from '../reading/reading.ts';
import { readSheets } from '../reading/readSheets.ts';
import { writesOf, type Writes } from './batches.ts';
import { noteDoubts } from './doubts.ts';
import { historyOf, summaryOf } from './summary.ts';
import { chooseTargets, type KnownVehicle, type Target } from './targets.ts';

export interface PlanRequest {
  path: string;
  options: ImportOptions;
  /** A preview has no writes, and may have open questions. */
  purpose: 'preview' | 'import';
  language: Language;
  today: Day;
  garage: KnownVehicle[];
}

export interface Plan extends Writes {
  preview: Preview;
}

/** Runs in a worker, from which an `ApiError` can return only as plain values. */
export default async function planImport(
  request: PlanRequest,
): Promise<Plan | { refusal: ConstructorParameters<typeof ApiError> }> {
  try {
    return await plan(request);
  } catch (error) {
    if (error instanceof ApiError) return { refusal: [error.status, error.code, error.message, error.details] };
    throw error;
  }
}

async function plan({ path, options, purpose, language, today, garage }: PlanRequest): Promise<Plan> {
  const reading = new Reading(translatorFor(language), options);
  const { format, vehicles: drafts } = readSheets(reading, await openFile(path), habitsOfChosen(garage, options));
  const targets = chooseTargets(reading, drafts, garage);
  const vehicles = targets.map((target) => {
    const history = historyOf(target.draft);
    noteDoubts(reading, target, history, today);
    return summaryOf(target, history);
  });

  const asked = [...reading.questions.values()];
  const isOpen = ({ option }: Question): boolean => option === 'vehicles' || options[option] === undefined;
  const questions = asked.filter(isOpen);
  const preview: Preview = {
    format,
    vehicles,
    rows: countRows(reading, targets),
    problems: reading.problems.sort((a, b) => (a.sheet === b.sheet ? a.line - b.line : a.sheet < b.sheet ? -1 : 1)),
    questions,
    answered: asked.filter((question) => !isOpen(question)),
    tables: reading.tables,
  };
  if (purpose === 'preview') return { preview, batches: [], attachments: [] };
  if (questions.length > 0) throw importErrors.questions_open({ questions });
  return { preview, ...writesOf(targets) };
}

function habitsOfChosen(garage: KnownVehicle[], { vehicles = [] }: ImportOptions): Partial<Answers> {
  const chosen = garage.find(({ vehicle }) => vehicle.id === vehicles[0]?.into)?.vehicle;
  return chosen ? { distance: chosen.distanceUnit, fuel: FUELS_OF[chosen.fuelType][0] } : {};
}

function countRows({ rowsRead, problems }: Reading, targets: Target[]): Preview['rows'] {
  const counts = { read: rowsRead, imported: 0, known: 0, skipped: problems.filter(({ skipped }) => skipped).length };
  for (const { draft, fresh, existing } of targets) {
    const imported = new Set(fresh.map(({ place }) => place)).size;
    counts.imported += imported;
    counts.known += new Set(draft.records.map(({ place }) => place)).size - imported;
    if (draft.place) counts[existing ? 'known' : 'imported'] += 1;
  }
  return counts;
}
