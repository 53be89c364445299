import type { Day } from '../measures/days.ts';
import type { Dossier, OdometerTrace } from './schemas.ts';

export type Finding = { tone: 'success' | 'warning' | 'neutral' } & (
  | { kind: 'too_few_readings' | 'steady_rise' | 'nothing_removed' }
  | ({ kind: 'fall' } & OdometerTrace['falls'][number])
  | ({ kind: 'withdrawn' } & OdometerTrace['withdrawn'][number])
  | { kind: 'identity_changed'; date: Day }
  | { kind: 'more_doubts' | 'unchecked' | 'confirmed' | 'removed' | 'edited'; count: number }
);

const MOST_SPELLED_OUT = 3;

/** What a buyer should know at a glance, the odometer first. */
export function findingsOf({ odometer, identityChanges, counts }: Dossier): Finding[] {
  const { uncheckedReadings, confirmed, removed, edited } = counts;
  const findings = odometerFindings(odometer, uncheckedReadings);
  for (const date of identityChanges) findings.push({ kind: 'identity_changed', tone: 'warning', date });
  if (confirmed > 0) findings.push({ kind: 'confirmed', tone: 'success', count: confirmed });
  if (removed === 0) findings.push({ kind: 'nothing_removed', tone: 'success' });
  if (removed) findings.push({ kind: 'removed', tone: 'warning', count: removed });
  if (edited > 0) findings.push({ kind: 'edited', tone: 'neutral', count: edited });
  return findings;
}

// The gravest are spelled out, so that a heap of trifles cannot bury them.
const gravest = <T>(doubts: T[], sizeOf: (doubt: T) => number): T[] =>
  [...doubts].sort((a, b) => sizeOf(b) - sizeOf(a)).slice(0, MOST_SPELLED_OUT);

function odometerFindings({ readings, falls, withdrawn }: OdometerTrace, unchecked: number): Finding[] {
  const tone = 'warning';
  const doubts = [
    ...gravest(falls, ({ fromKm, km }) => fromKm - km).map((fall): Finding => ({ kind: 'fall', tone, ...fall })),
    ...gravest(withdrawn, ({ km }) => km).map((reading): Finding => ({ kind: 'withdrawn', tone, ...reading })),
  ];
  const count = falls.length + withdrawn.length - doubts.length;
  if (count > 0) doubts.push({ kind: 'more_doubts', tone, count });
  if (unchecked > 0) doubts.push({ kind: 'unchecked', tone, count: unchecked });
  if (doubts.length > 0) return doubts;
  return [
    readings.length < 2 ? { kind: 'too_few_readings', tone: 'neutral' } : { kind: 'steady_rise', tone: 'success' },
  ];
}
