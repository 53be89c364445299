import type { Fuel } from '@garage/core/garage/fuels';
import { addDays, type Day } from '@garage/core/measures/days';
import { roundTo } from '@garage/core/measures/units';
import { seededRandom } from '../random.ts';

export interface FillUp {
  date: Day;
  odometerKm: number;
  fuel: Fuel;
  quantity: number;
  costMinor: number;
}

interface Habits {
  count: number;
  lastDay: Day;
  daysApart: number;
  startKm: number;
  kmApart: number;
  per100Km: number;
  /** Per litre, in minor units, on the last day. */
  price: number;
  fuel?: Fuel;
}

/** Plausible fill-ups, oldest first: thirstier in winter, with prices that creep up. */
export function fillUps({
  count,
  lastDay,
  daysApart,
  startKm,
  kmApart,
  per100Km,
  price,
  fuel = 'petrol',
}: Habits): FillUp[] {
  const random = seededRandom(startKm);
  let odometerKm = startKm;
  return Array.from({ length: count }, (_, index) => {
    const date = addDays(lastDay, -Math.round((count - 1 - index) * daysApart));
    const km = Math.round(kmApart * (0.85 + 0.3 * random()));
    const season = 1 + 0.07 * Math.cos(((Number(date.slice(5, 7)) - 1) * Math.PI) / 6);
    const quantity = roundTo((km / 100) * per100Km * season * (0.96 + 0.08 * random()), 2);
    odometerKm += km;
    return {
      date,
      odometerKm,
      fuel,
      quantity,
      costMinor: Math.round(quantity * price * (0.82 + (0.18 * index) / count)),
    };
  });
}
