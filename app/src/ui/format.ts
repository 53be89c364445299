import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { format as formatDate } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { dayOf, noonOf, type Day } from '@garage/core/measures/days';
import { formatMoney, formatNumber } from '@garage/core/measures/format';
import type { Position } from '@garage/core/measures/geo';
import type { Language } from '@garage/core/measures/languages';
import type { Instant } from '@garage/core/measures/time';
import { fromKm, type DistanceUnit } from '@garage/core/measures/units';

const language = (): Language => i18n.locale as Language;
const number = (value: number, digits = 0, maxDigits = digits): string =>
  formatNumber(value, language(), digits, maxDigits);
const distanceUnit = (unit: DistanceUnit): string => (unit === 'km' ? t`km` : t`mi`);

/** Figures and dates in the user's language. Screens are drawn anew when that changes. */
export const format = {
  number,
  money: (minor: number, currency: string, digits?: number): string =>
    formatMoney({ minor, currency }, language(), digits),
  distanceUnit,
  /** A stored reading or distance in a vehicle's unit. */
  odometer: (km: number, unit: DistanceUnit): string => `${number(fromKm(km, unit))}\u00a0${distanceUnit(unit)}`,
  /** How far away something is. */
  metres: (metres: number): string =>
    metres < 999.5
      ? `${number(metres)}\u00a0${t`m`}`
      : `${number(metres / 1000, metres < 10_000 ? 1 : 0)}\u00a0${t`km`}`,
  /** With points in every language, as dispatchers and maps take them. */
  coordinates: ({ lat, lng }: Position, separator = ', '): string => lat.toFixed(5) + separator + lng.toFixed(5),
  day: (day: Day): string => formatDate(noonOf(day), 'd MMM yyyy'),
  /** The day of an instant, on the device's calendar. */
  dayAt: (instant: Instant): string => format.day(dayOf(new Date(instant))),
  /** Takes a day or `YYYY-MM`. */
  month: (month: string, pattern = 'LLLL yyyy'): string => formatDate(noonOf(`${month.slice(0, 7)}-01`), pattern),
  time: (instant: Instant): string => formatDate(new Date(instant), 'HH:mm'),
  dayAndTime: (instant: Instant): string => formatDate(new Date(instant), 'EEE d MMM, HH:mm'),
  /** The end names its day only when that is another one. */
  span: (start: Instant, end: Instant): string =>
    `${format.dayAndTime(start)} – ${(dayOf(new Date(start)) === dayOf(new Date(end)) ? format.time : format.dayAndTime)(end)}`,
  /** "3 hours ago", "in 2 days". */
  fromNow: (instant: Instant): string => formatDistanceToNowStrict(new Date(instant), { addSuffix: true }),
};

/** Joins the parts of a line that are present. */
export const joined = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');
