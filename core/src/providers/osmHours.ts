import { ALL_DAY, everyDay, weeklyHours, type Period, type WeeklyHours } from './hours.ts';

const WEEKDAYS = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
// The longest value that OpenStreetMap allows.
const MAX_LENGTH = 255;

/**
 * Reads the weekly part of OpenStreetMap's `opening_hours`, such as `Mo-Fr 09:00-13:00,14:00-18:00; Su off`.
 * Anything else gives null, because unknown hours mislead nobody.
 */
export function readOsmHours(written: string): WeeklyHours | null {
  const rules = written.toLowerCase().replace(/\s/g, '').split(';').filter(Boolean);
  if (rules.length === 0 || written.length > MAX_LENGTH) return null;
  const hours = everyDay([]);
  for (const rule of rules) {
    const [, days = '', times = ''] = /^([a-z,-]*?)(off|closed|\d.*)$/.exec(rule) ?? [];
    const [weekdays, periods] = [weekdaysIn(days || 'mo-su'), periodsIn(times)];
    if (!weekdays || !periods) return null;
    for (const weekday of weekdays) hours[weekday] = periods;
  }
  return weeklyHours.safeParse(hours).data ?? null;
}

function weekdaysIn(written: string): number[] | null {
  const weekdays = [];
  // Public holidays are no part of a week.
  for (const range of written.split(',').filter((part) => part !== 'ph')) {
    const [first = -1, last = first] = range.split('-').map((name) => WEEKDAYS.indexOf(name));
    if (first < 0 || last < 0) return null;
    for (let step = 0; step <= (last - first + 7) % 7; step++) weekdays.push((first + step) % 7);
  }
  return weekdays;
}

const onTheClock = (time: string): string => time.padStart(5, '0').replace('24:00', '00:00');

function periodsIn(written: string): Period[] | null {
  if (written === 'off' || written === 'closed') return [];
  if (written === '24/7') return [ALL_DAY];
  const periods = [];
  for (const range of written.split(',')) {
    const [, opens, closes] = /^(\d?\d:\d\d)-(\d?\d:\d\d)\+?$/.exec(range) ?? [];
    if (!opens || !closes) return null;
    periods.push({ opens: onTheClock(opens), closes: onTheClock(closes) });
  }
  return periods;
}
