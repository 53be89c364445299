import { monthOf, type Day } from '../measures/days.ts';
import { per100Km, type Stretch } from './consumption.ts';

export interface ConsumptionPoint {
  day: Day;
  per100Km: number;
  /** Driving went unrecorded between the point before and this one. */
  afterGap: boolean;
}

const MOST_SINGLE_POINTS = 40;

/** A point for each stretch, or for each month once there are too many to tell apart. */
export function consumptionOverTime(stretches: Stretch[]): ConsumptionPoint[] {
  const periods: Stretch[] = [];
  for (const stretch of stretches) {
    const period = periods.at(-1);
    if (period && stretches.length > MOST_SINGLE_POINTS && monthOf(period.to) === monthOf(stretch.to)) {
      period.to = stretch.to;
      period.km += stretch.km;
      period.quantity += stretch.quantity;
    } else {
      periods.push({ ...stretch });
    }
  }
  return periods.map((period, index) => ({
    day: period.to,
    per100Km: per100Km(period),
    afterGap: period.from !== (periods[index - 1]?.to ?? period.from),
  }));
}
