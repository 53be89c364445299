import { addDays, daysBetween, type Day } from '../measures/days.ts';
import { fromKm, type DistanceUnit } from '../measures/units.ts';
import type { OdometerTrace } from './schemas.ts';

interface ChartAxes {
  /** In the vehicle's unit. */
  range: [low: number, high: number];
  /** How far across the chart a day lies, from 0 to 1. */
  shareOf: (day: Day) => number;
  /** At most so many evenly spaced days. Far apart, the month is enough to name one. */
  marks: (room: number) => { day: Day; isMonthEnough: boolean }[];
}

/** The odometer chart's axes, on screen and on paper. Null while there is too little to draw. */
export function chartAxesOf({ readings, withdrawn }: OdometerTrace, unit: DistanceUnit): ChartAxes | null {
  const points = [...readings, ...withdrawn];
  if (points.length < 2) return null;
  const days = points.map(({ date }) => date).sort();
  const values = points.map(({ km }) => fromKm(km, unit)).sort((a, b) => a - b);
  const [first = '', last = '', low = 0, high = 0] = [days[0], days.at(-1), values[0], values.at(-1)];
  const span = daysBetween(first, last);

  return {
    range: [low, Math.max(high, low + 10)],
    shareOf: (day) => (span > 0 ? daysBetween(first, day) / span : 0.5),
    marks(room) {
      const count = Math.min(room, span + 1);
      return Array.from({ length: count }, (_, index) => ({
        day: addDays(first, Math.round((span * index) / Math.max(1, count - 1))),
        isMonthEnough: span > 31 * count,
      }));
    },
  };
}
