import { compareDays, type Day } from '../measures/days.ts';
import type { Fuel } from './fuels.ts';
import type { VehicleRecords } from './tables.ts';

export interface Reading {
  /** The record that holds it. */
  id: string;
  source: 'fuel' | 'service' | 'vehicle';
  date: Day;
  km: number;
  fuel?: Fuel;
}

export type OdometerRecords = Pick<VehicleRecords, 'vehicle' | 'fuelLogs' | 'serviceRecords'>;

/** Every dated reading, by day, and within a day by odometer. */
export function readingsOf({ vehicle, fuelLogs, serviceRecords }: OdometerRecords): Reading[] {
  const readings: Reading[] = [];
  for (const { id, date, odometerKm: km, fuel } of fuelLogs) {
    if (km !== null) readings.push({ id, source: 'fuel', date, km, fuel });
  }
  for (const { id, date, odometerKm: km } of serviceRecords) {
    if (km !== null) readings.push({ id, source: 'service', date, km });
  }
  const { id, typedOdometerOn: date, typedOdometerKm: km } = vehicle;
  if (km !== null && date !== null) readings.push({ id, source: 'vehicle', date, km });
  return readings.sort((a, b) => compareDays(a.date, b.date) || a.km - b.km);
}

/** The highest reading. It is derived, so correcting or deleting a typo repairs it. */
export function odometerOf({ vehicle, fuelLogs, serviceRecords }: OdometerRecords): number | null {
  let highest = vehicle.typedOdometerKm;
  for (const { odometerKm } of [...fuelLogs, ...serviceRecords]) {
    if (odometerKm !== null && odometerKm > (highest ?? -1)) highest = odometerKm;
  }
  return highest;
}

export interface OdometerConflict {
  /** Where the new reading has to be, seen from the one in the way. */
  mustBe: 'above' | 'below';
  reading: Reading;
}

/** The reading that a typed one contradicts, if any. Forms enforce this; imports and sync only flag. */
export function odometerConflict(
  typed: Omit<Reading, 'source'>,
  records: OdometerRecords,
  today: Day,
): OdometerConflict | null {
  const readings = readingsOf(records);
  const others = readings.filter(({ id }) => id !== typed.id);
  const isLatest = typed.date >= today && others.length === readings.length;

  let floor: Reading | undefined;
  let ceiling: Reading | undefined;
  for (const other of others) {
    const repeatsFill = other.km === typed.km && typed.fuel !== undefined && other.fuel === typed.fuel;
    const isEarlier = isLatest || other.date < typed.date;
    // The reading typed on the vehicle is only ever a floor.
    const isLater = !isEarlier && other.date > typed.date && other.source !== 'vehicle';
    if (isLater) {
      if ((other.km < typed.km || repeatsFill) && other.km < (ceiling?.km ?? Infinity)) ceiling = other;
    } else if (((isEarlier && other.km > typed.km) || repeatsFill) && other.km >= (floor?.km ?? 0)) {
      floor = other;
    }
  }
  if (floor) return { mustBe: 'above', reading: floor };
  return ceiling ? { mustBe: 'below', reading: ceiling } : null;
}

/**
 * The ids of readings that break the odometer's rise: all but the longest run that never falls.
 * One typo, too high or too low, so flags itself and not the years of records after it.
 */
export function outOfOrderReadings(readings: Reading[]): Set<string> {
  const logged = readings.filter(({ source }) => source !== 'vehicle');
  const flagged = new Set(logged.map(({ id }) => id));
  for (let link = longestRise(logged); link; link = link.later) flagged.delete(link.reading.id);

  const typed = readings.find(({ source }) => source === 'vehicle');
  if (typed) for (const { id, date, km } of logged) if (date > typed.date && km < typed.km) flagged.add(id);
  return flagged;
}

interface Link {
  reading: Reading;
  later: Link | undefined;
}

// Patience sorting, from the newest reading back, so that of two equally long runs the one that keeps
// the earlier reading wins and the fall is what gets flagged.
function longestRise(readings: Reading[]): Link | undefined {
  const starts: Link[] = [];
  for (const reading of [...readings].reverse()) {
    let [low, high] = [0, starts.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((starts[middle]?.reading.km ?? 0) >= reading.km) low = middle + 1;
      else high = middle;
    }
    starts[low] = { reading, later: starts[low - 1] };
  }
  return starts.at(-1);
}
