import type { Day } from './days.ts';
import { HOUR_MS, instantAfter, type Instant } from './time.ts';

// Providers and dossiers keep Asia/Tbilisi's time, which has no summer time. Hermes cannot look a zone's offset up.
const OFFSET_MS = 4 * HOUR_MS;

/** The day on Georgia's calendar, wherever the device or the server is. */
export const localDayOf = (moment: Date | Instant): Day => instantAfter(moment, OFFSET_MS).slice(0, 10);

/** `HH:mm` on Georgia's clock. */
export const localTimeOf = (moment: Date | Instant): string => instantAfter(moment, OFFSET_MS).slice(11, 16);

/** When Georgia's clock shows this day and time, in milliseconds since 1970. */
export const localMoment = (day: Day, time = '00:00'): number => Date.parse(`${day}T${time}Z`) - OFFSET_MS;

/** From 0 for Monday. */
export const weekdayOf = (day: Day): number => (new Date(day).getUTCDay() + 6) % 7;
