import { z } from 'zod';
import { DAY_MS } from './time.ts';

/** A calendar day as `YYYY-MM-DD`. No time zone moves it, and days sort as text. */
export type Day = string;

export const day = z.iso.date().refine((value) => value >= '1900' && value < '2200', { message: 'bad_date' });

const pad = (value: number): string => String(value).padStart(2, '0');
const fromUtc = (time: number): Day => new Date(time).toISOString().slice(0, 10);

/** The day that the local calendar shows at this moment. */
export const dayOf = (moment: Date): Day =>
  `${moment.getFullYear()}-${pad(moment.getMonth() + 1)}-${pad(moment.getDate())}`;

/** Local noon of the day, for pickers and formatters that want a `Date`. */
export const noonOf = (value: Day): Date => new Date(`${value}T12:00:00`);

/** `YYYY-MM`. */
export const monthOf = (value: Day): string => value.slice(0, 7);

export const addDays = (value: Day, count: number): Day => fromUtc(Date.parse(value) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Clamps to the month's end: a month after 31 January is the last of February. */
export function addMonths(value: Day, count: number): Day {
  const start = new Date(value);
  const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + count];
  return fromUtc(Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

export const compareDays = (a: Day, b: Day): number => (a < b ? -1 : a > b ? 1 : 0);
