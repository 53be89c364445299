import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { importComplaints } from '../../server/src/features/assistant/complaints/import.ts';
import { runCheck } from '../../server/src/features/assistant/runCheck.ts';
import { vehiclesOf } from '../../server/src/features/garage/reads.ts';
import { CannedAnalyzer } from '../standIns/cannedAnalyzer.ts';
import type { Demo } from './demo.ts';

export const SAMPLE_COMPLAINTS = join(import.meta.dirname, 'complaints.json');

export async function loadAssistantSamples({ context, owner }: Demo): Promise<void> {
  const { db, pool } = context;
  const hasRealOnes = await db.selectFrom('complaints').select('odiNumber').limit(1).executeTakeFirst();
  if (!hasRealOnes) await importComplaints(pool, SAMPLE_COMPLAINTS, { areSamples: true });

  const prius = (await vehiclesOf(db, owner.id)).find(({ model }) => model === 'Prius');
  if (!prius) throw new Error('The sample garage has no Prius.');
  // Always canned, so that starting up never calls a model that someone pays for.
  await runCheck({ ...context, analyzer: new CannedAnalyzer() }, owner.id, {
    id: randomUUID(),
    vehicleId: prius.id,
    mode: 'symptom',
    description: 'The brakes squeal on the way down from Gudauri, and the pedal feels soft.',
    photoIds: [],
  });
}
