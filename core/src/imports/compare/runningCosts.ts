import type { FuelHistory, Stretch } from '../../garage/consumption.ts';
import { soundReadings, unrecordedStretches, type Driving } from '../../garage/distance.ts';
import type { Fuel } from '../../garage/fuels.ts';
import { spendingByCurrency, type CostItem, type Spending } from '../../garage/ledger.ts';
import type { OdometerRecords, Reading } from '../../garage/odometer.ts';
import type { FuelLog } from '../../garage/tables.ts';
import { addDays, daysBetween, monthOf, type Day } from '../../measures/days.ts';

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

export interface FuelUse {
  fuel: Fuel;
  /** Oldest first. */
  logs: FuelLog[];
  stretches: Stretch[];
}

export interface RunningCosts {
  km: number;
  /** How much of the period the vehicle's records span, and at least 1. A car bought last month is not spread over a year. */
  months: number;
  spending: Spending[];
  fuels: FuelUse[];
}

const DAYS_PER_MONTH = 365.25 / 12;

export function runningCosts(
  records: OdometerRecords,
  ledger: CostItem[],
  history: FuelHistory,
  { from, to }: Period,
): RunningCosts {
  const isWithin = (day: Day): boolean => day >= from && day <= to;
  const sound = soundReadings(records);
  const gaps = unrecordedStretches(history);
  const recordedUntil = (day: Day): number =>
    gaps.reduce((km, gap) => km - gap.km * shareDriven(day, gap), odometerAfter(day, sound));
  const ends = [ledger[0], ledger.at(-1), sound[0], sound.at(-1)].flatMap((item) => item?.date ?? []).sort();
  const [first = from, last = from] = [ends[0], ends.at(-1)];

  return {
    km: Math.max(0, recordedUntil(to) - recordedUntil(addDays(from, -1))),
    months: Math.max(1, (daysBetween(first > from ? first : from, last < to ? last : to) + 1) / DAYS_PER_MONTH),
    spending: spendingByCurrency(ledger.filter(({ date }) => isWithin(date))),
    fuels: history.summaries
      .map(({ fuel, stretches }) => ({
        fuel,
        logs: history.entries.map(({ log }) => log).filter((log) => log.fuel === fuel && isWithin(log.date)),
        stretches: stretches.filter((stretch) => isWithin(stretch.to)),
      }))
      .filter(({ logs }) => logs.length > 0),
  };
}

/** The odometer at the end of a day, as if the driving between two readings had been even. */
function odometerAfter(day: Day, readings: Reading[]): number {
  const next = readings.findIndex(({ date }) => date > day);
  const [before, after] = [readings[next - 1], readings[next]];
  if (!before || !after) return (after ?? readings.at(-1))?.km ?? 0;
  return before.km + ((after.km - before.km) * daysBetween(before.date, day)) / daysBetween(before.date, after.date);
}

function shareDriven(day: Day, { from, to }: Driving): number {
  if (day >= to) return 1;
  return day <= from ? 0 : daysBetween(from, day) / daysBetween(from, to);
}

/** What a litre, or a unit of CNG or electricity, cost on average, in minor units. Free fuel says nothing of its price. */
export function averagePrice(logs: FuelLog[], currency: string): number | null {
  const paid = logs.filter((log) => log.currency === currency && log.costMinor);
  const quantity = paid.reduce((sum, log) => sum + log.quantity, 0);
  return quantity > 0 ? paid.reduce((sum, { costMinor }) => sum + (costMinor ?? 0), 0) / quantity : null;
}

/** Each month's average price, on the day of its last fill-up. */
export function priceOverTime(logs: FuelLog[], currency: string): { day: Day; minor: number }[] {
  const months = new Map<string, FuelLog[]>();
  for (const log of logs) {
    const month = months.get(monthOf(log.date)) ?? [];
    month.push(log);
    months.set(monthOf(log.date), month);
  }
  return [...months.values()].flatMap((month) => {
    const [minor, day] = [averagePrice(month, currency), month.at(-1)?.date];
    return minor && day ? { day, minor } : [];
  });
}
