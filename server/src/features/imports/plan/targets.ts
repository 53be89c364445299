import { errors } from '@garage/core/api/errors';
import type { Vehicle } from '@garage/core/garage/tables';
import { vehicleDetails } from '@garage/core/imports/options';
import { squashed } from '../cells/words.ts';
import { fingerprintOf } from '../fingerprints.ts';
import { validFacts, type DraftRecord, type DraftVehicle } from '../reading/drafts.ts';
import type { Reading } from '../reading/reading.ts';

/** One of the owner's vehicles, with a fingerprint for each of its records. */
export interface KnownVehicle {
  vehicle: Vehicle;
  fingerprints: string[];
}

export type MarkedRecord = DraftRecord & { fingerprint: string };

/** Where a file's vehicle goes, and those of its records that are not there yet. */
export interface Target {
  draft: DraftVehicle;
  existing: Vehicle | undefined;
  fresh: MarkedRecord[];
}

interface Candidate {
  vehicle: Vehicle;
  /** How many of its records have each fingerprint. */
  held: Map<string, number>;
}

interface Arrival {
  draft: DraftVehicle;
  records: MarkedRecord[];
  into: string | undefined;
}

export function chooseTargets(reading: Reading, drafts: DraftVehicle[], garage: KnownVehicle[]): Target[] {
  const { i18n, options } = reading;
  const candidates = garage.map(({ vehicle, fingerprints }): Candidate => ({ vehicle, held: tally(fingerprints) }));
  const arrivals = drafts.map((draft): Arrival => {
    const { into, make, model, year } = options.vehicles?.find(({ key }) => key === draft.key) ?? {};
    Object.assign(draft.facts, validFacts({ make, model, year }));
    const records = draft.records.map((record) =>
      Object.assign(record, { fingerprint: fingerprintOf(record.table, record.row) }),
    );
    return { draft, records, into };
  });
  matchUnchosen(arrivals, candidates);

  return arrivals.map(({ draft, records, into = 'new' }) => {
    if (into === 'new') {
      if (!vehicleDetails.safeParse(draft.facts).success) {
        reading.ask(
          'vehicles',
          i18n._(
            'Which vehicle are these records for? Choose one of yours, or give the make, model and year of a new one.',
          ),
        );
      }
      return { draft, existing: undefined, fresh: records };
    }
    const chosen = candidates.find(({ vehicle }) => vehicle.id === into);
    if (!chosen) throw errors.not_found();
    return {
      draft,
      existing: chosen.vehicle,
      fresh: records.filter(({ fingerprint }) => !takeOne(chosen.held, fingerprint)),
    };
  });
}

function tally(fingerprints: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const fingerprint of fingerprints) counts.set(fingerprint, (counts.get(fingerprint) ?? 0) + 1);
  return counts;
}

/** Each stored record answers for one row, so two equal parking fees on one day stay two. */
function takeOne(held: Map<string, number>, fingerprint: string): boolean {
  const count = held.get(fingerprint) ?? 0;
  if (count > 0) held.set(fingerprint, count - 1);
  return count > 0;
}

/** Pairs the file's vehicles with the owner's, the surest pairs first. */
function matchUnchosen(arrivals: Arrival[], candidates: Candidate[]): void {
  const pairs = arrivals.flatMap((arrival) => {
    const fingerprints = new Set(arrival.records.map(({ fingerprint }) => fingerprint));
    return candidates.map((candidate) => ({
      arrival,
      id: candidate.vehicle.id,
      score: likeness(arrival.draft, fingerprints, candidate),
    }));
  });
  for (const { arrival, id } of pairs.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)) {
    if (!arrivals.some(({ into }) => into === id)) arrival.into ??= id;
  }
}

function likeness({ key, facts }: DraftVehicle, fingerprints: Set<string>, { vehicle, held }: Candidate): number {
  // Our own export keys a vehicle by its id.
  if (key === vehicle.id) return 100;
  const agrees = (field: 'vin' | 'plate' | 'make' | 'model' | 'year'): boolean | undefined =>
    facts[field] && vehicle[field] ? squashed(String(facts[field])) === squashed(String(vehicle[field])) : undefined;
  if (agrees('vin') === false) return 0;

  const shared = fingerprints.intersection(held).size;
  const names = [agrees('make'), agrees('model'), agrees('year')];
  // Two cars can have one fee on one day, so a few shared records do not outweigh another name.
  const isContradicted = [...names, agrees('plate')].includes(false);
  const sharesHistory = shared > (isContradicted ? 2 : 0) && shared >= Math.min(fingerprints.size, held.size) / 2;
  return (
    (agrees('vin') ? 8 : 0) +
    (agrees('plate') ? 4 : 0) +
    (sharesHistory ? 2 + shared / Math.max(fingerprints.size, held.size) : 0) +
    (names.every(Boolean) && !isContradicted ? 1 : 0)
  );
}
