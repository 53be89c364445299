import { compareDays, type Day } from '../measures/days.ts';
import { median } from '../measures/median.ts';
import { kmBetween, type DistanceUnit } from '../measures/units.ts';
import { FUELS, type Fuel } from './fuels.ts';
import { outOfOrderReadings, readingsOf, type OdometerRecords } from './odometer.ts';
import type { FuelLog } from './tables.ts';

/** The driving between two full tanks of one fuel. */
export interface Stretch {
  from: Day;
  to: Day;
  km: number;
  quantity: number;
  /** So little fuel for the distance that fill-ups must be missing. It stays out of the average. */
  isGap: boolean;
}

export interface FuelEntry {
  log: FuelLog;
  /** The stretch that this fill-up ends. */
  stretch: Stretch | null;
  flag: 'out_of_order' | 'duplicate' | null;
}

export interface FuelSummary {
  fuel: Fuel;
  /** Oldest first, without gaps. */
  stretches: Stretch[];
  /** Total fuel over total distance. */
  averagePer100Km: number | null;
}

export interface FuelHistory {
  /** Oldest first. */
  entries: FuelEntry[];
  /** One for each fuel that was logged, the most used first. */
  summaries: FuelSummary[];
}

const STRETCHES_BEFORE_GAPS_SHOW = 5;

export const per100Km = ({ quantity, km }: Pick<Stretch, 'quantity' | 'km'>): number => (quantity * 100) / km;

export const averagePer100Km = (stretches: Stretch[]): number =>
  per100Km({
    quantity: stretches.reduce((sum, { quantity }) => sum + quantity, 0),
    km: stretches.reduce((sum, { km }) => sum + km, 0),
  });

export function fuelHistory(records: OdometerRecords): FuelHistory {
  const entries = flagEntries([...records.fuelLogs].sort(inFillingOrder), outOfOrderReadings(readingsOf(records)));
  const summaries = FUELS.flatMap((fuel): FuelSummary[] => {
    const ofFuel = entries.filter(({ log }) => log.fuel === fuel);
    if (ofFuel.length === 0) return [];
    const all = measureBetweenFullTanks(ofFuel, records.vehicle.distanceUnit);
    markGaps(all);
    const stretches = all.filter(({ isGap }) => !isGap);
    return [{ fuel, stretches, averagePer100Km: stretches.length > 0 ? averagePer100Km(stretches) : null }];
  });
  return { entries, summaries: summaries.sort((a, b) => b.stretches.length - a.stretches.length) };
}

// Within a day, a fill with no reading or a partial one comes before the full one that ends its stretch.
const inFillingOrder = (a: FuelLog, b: FuelLog): number =>
  compareDays(a.date, b.date) ||
  (a.odometerKm ?? -1) - (b.odometerKm ?? -1) ||
  Number(a.fullTank) - Number(b.fullTank) ||
  FUELS.indexOf(a.fuel) - FUELS.indexOf(b.fuel) ||
  b.quantity - a.quantity ||
  (a.id < b.id ? -1 : 1);

const isSameFill = (a: FuelLog, b: FuelLog | undefined): boolean =>
  a.fuel === b?.fuel &&
  a.odometerKm === b.odometerKm &&
  a.quantity === b.quantity &&
  (a.odometerKm !== null || a.date === b.date);

const flagEntries = (logs: FuelLog[], outOfOrder: Set<string>): FuelEntry[] =>
  logs.map((log, index) => ({
    log,
    stretch: null,
    flag: isSameFill(log, logs[index - 1]) ? 'duplicate' : outOfOrder.has(log.id) ? 'out_of_order' : null,
  }));

/** Sets each entry's stretch, and returns the stretches. */
function measureBetweenFullTanks(entries: FuelEntry[], unit: DistanceUnit): Stretch[] {
  const stretches: Stretch[] = [];
  let start: { date: Day; km: number; endedStretch: Stretch | null } | undefined;
  let quantity = 0;

  for (const entry of entries) {
    const { log, flag } = entry;
    if (flag === 'duplicate') continue;
    if (log.missedPrevious) start = undefined;
    // The fuel was burnt even when its reading is missing or wrong, so it counts toward the stretch.
    quantity += log.quantity;
    if (!log.fullTank || log.odometerKm === null || flag) continue;

    const km = start ? kmBetween(start.km, log.odometerKm, unit) : 0;
    if (start && km === 0) {
      // Topped up without moving: the tank was not quite full before.
      if (start.endedStretch) start.endedStretch.quantity += quantity;
    } else {
      if (start) {
        entry.stretch = { from: start.date, to: log.date, km, quantity, isGap: false };
        stretches.push(entry.stretch);
      }
      start = { date: log.date, km: log.odometerKm, endedStretch: entry.stretch };
    }
    quantity = 0;
  }
  return stretches;
}

// A partial fill wrongly marked full also looks too low, but the next stretch makes up for it.
function markGaps(stretches: Stretch[]): void {
  if (stretches.length < STRETCHES_BEFORE_GAPS_SHOW) return;
  const threshold = median(stretches.map(per100Km)) / 2;
  stretches.forEach((stretch, index) => {
    stretch.isGap = per100Km(stretch) < threshold && averagePer100Km(stretches.slice(index, index + 2)) < threshold;
  });
}
