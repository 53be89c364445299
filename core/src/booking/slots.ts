import type { Day } from '../measures/days.ts';
import { localMoment } from '../measures/localTime.ts';
import { DAY_MS, MINUTE_MS } from '../measures/time.ts';
import { openStretches, type Span, type WeeklyHours } from '../providers/hours.ts';
import { earliestBookable } from './rules.ts';

/** A stretch of time in one bay. Bays count from 1. */
export interface Slot extends Span {
  bay: number;
}

export interface Diary {
  hours: WeeklyHours;
  bays: number;
  slotStepMin: number;
  taken: Slot[];
}

const overlapping = (slots: Slot[], { start, end }: Span): Slot[] =>
  slots.filter((slot) => slot.start < end && start < slot.end);

function freeBay(bays: number, taken: Slot[]): number | undefined {
  const busy = new Set(taken.map(({ bay }) => bay));
  // A visit in a bay that was given up since still needs a place.
  if (busy.size >= bays) return undefined;
  let bay = 1;
  while (busy.has(bay)) bay++;
  return bay;
}

/** The visits of this length that could still be booked to start on a day, in order. Each ends by closing time. */
export function freeSlots(diary: Diary, day: Day, durationMin: number, now: Date): Slot[] {
  const [step, duration] = [diary.slotStepMin * MINUTE_MS, durationMin * MINUTE_MS];
  const from = Math.max(localMoment(day), Date.parse(earliestBookable(now)));
  const midnight = localMoment(day) + DAY_MS;
  const taken = overlapping(diary.taken, { start: from, end: midnight + duration });

  const slots = [];
  for (const open of openStretches(diary.hours, day, 1)) {
    const first = open.start + Math.max(0, Math.ceil((from - open.start) / step)) * step;
    for (let start = first; start < midnight && start + duration <= open.end; start += step) {
      const span = { start, end: start + duration };
      const bay = freeBay(diary.bays, overlapping(taken, span));
      if (bay) slots.push({ ...span, bay });
    }
  }
  return slots;
}
