import { z } from 'zod';
import { addDays, type Day } from '../measures/days.ts';
import { localDayOf, localMoment, weekdayOf } from '../measures/localTime.ts';
import { DAY_MS, type Instant } from '../measures/time.ts';

export const MAX_PERIODS_A_DAY = 3;

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** One that does not close after it opens runs into the next day, so 00:00 to 00:00 is all day. */
const period = z.object({ opens: clockTime, closes: clockTime });
export type Period = z.infer<typeof period>;

export const ALL_DAY: Period = { opens: '00:00', closes: '00:00' };
export const isAllDay = ({ opens, closes }: Period): boolean => opens === ALL_DAY.opens && closes === ALL_DAY.closes;

/** Seven days from Monday. A day with no periods is closed. */
export const weeklyHours = z.array(z.array(period).max(MAX_PERIODS_A_DAY)).length(7);
export type WeeklyHours = z.infer<typeof weeklyHours>;

export const everyDay = (periods: Period[]): WeeklyHours => Array.from({ length: 7 }, () => periods);

/** In milliseconds since 1970. The end is not part of it. */
export interface Span {
  start: number;
  end: number;
}

/** The periods that open on a day. */
const spansOn = (hours: WeeklyHours, day: Day): Span[] =>
  (hours[weekdayOf(day)] ?? []).map(({ opens, closes }) => ({
    start: localMoment(day, opens),
    end: localMoment(day, closes) + (closes > opens ? 0 : DAY_MS),
  }));

/** Unbroken stretches of opening, in order, from the eve of `day` until `daysAhead` after it. */
export function openStretches(hours: WeeklyHours, day: Day, daysAhead: number): Span[] {
  const days = Array.from({ length: daysAhead + 2 }, (_, index) => addDays(day, index - 1));
  const stretches: Span[] = [];
  for (const span of days.flatMap((each) => spansOn(hours, each)).sort((a, b) => a.start - b.start)) {
    const last = stretches.at(-1);
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else stretches.push(span);
  }
  return stretches;
}

export interface Opening {
  isOpen: boolean;
  /** When that changes. Null if it never does. */
  until: Instant | null;
}

export function openingAt(hours: WeeklyHours, now: Date): Opening {
  const stretch = openStretches(hours, localDayOf(now), 7).find(({ end }) => end > now.getTime());
  if (!stretch) return { isOpen: false, until: null };
  if (stretch.start > now.getTime()) return { isOpen: false, until: new Date(stretch.start).toISOString() };
  return { isOpen: true, until: stretch.end - stretch.start > 7 * DAY_MS ? null : new Date(stretch.end).toISOString() };
}
