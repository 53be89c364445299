import { DATE_ORDERS, type DateOrder } from '@garage/core/imports/options';
import { addDays, day, type Day } from '@garage/core/measures/days';

const LONGEST = 60;
const TIME = /(?:t|,? )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)? ?(?:z|utc|gmt)?(?:[+-]\d\d:?(?:\d\d)?)?$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const YEAR_WORD = / ?(?:г|года|წ|წელი)?\.?$/;
const NUMERIC = /^(\d{1,4})([./-]) ?(\d{1,2})\2 ?(\d{1,4})$/;
const DAY_THEN_MONTH = /^(?<date>\d{1,2})(?:st|nd|rd|th)?[ ./-]*(?<name>\p{L}{3,})[ .,/-]+(?<year>\d{4}|\d\d)$/u;
const MONTH_THEN_DAY = /^(?<name>\p{L}{3,})[ ./-]+(?<date>\d{1,2})(?:st|nd|rd|th)?[ ,/-]+(?<year>\d{4}|\d\d)$/u;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
/** A spreadsheet's count of days, from 1982 to 2064. */
const SERIAL = /^([3-5]\d{4})(?:[.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';

const MONTHS = [
  'january январь იანვარი',
  'february февраль თებერვალი',
  'march март მარტი',
  'april апрель აპრილი',
  'may май мая მაისი',
  'june июнь ივნისი',
  'july июль ივლისი',
  'august август აგვისტო',
  'september сентябрь სექტემბერი',
  'october октябрь ოქტომბერი',
  'november ноябрь ნოემბერი',
  'december декабрь დეკემბერი',
];

/** From 1 to 12, or 0 for none. */
const monthStarting = (start: string): number => MONTHS.findIndex((names) => ` ${names}`.includes(` ${start}`)) + 1;

/** The time is dropped and never converted: a record keeps the day that its owner saw. */
const bare = (cell: string): string =>
  cell.length > LONGEST
    ? ''
    : cell
        .normalize('NFKC')
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .replace(TIME, '')
        .replace(WEEKDAY, '')
        .replace(YEAR_WORD, '');

function dayFrom(year = '', month = '', date = ''): Day | undefined {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const written = `${century}${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return written.length === 10 && Number(month) <= 12 && day.safeParse(written).success ? written : undefined;
}

function withMonthName(text: string): Day | undefined {
  const { date, name, year } = (DAY_THEN_MONTH.exec(text) ?? MONTH_THEN_DAY.exec(text))?.groups ?? {};
  const month = name ? monthStarting(name.slice(0, 3)) : 0;
  return month > 0 ? dayFrom(year, String(month), date) : undefined;
}

/** Whether a name, such as a sheet's, is a month with or without its year. */
export function isMonthName(name: string): boolean {
  const word = bare(name).replace(/[\d\s.-]+$/, '');
  return word.length >= 3 && monthStarting(word) > 0;
}

export function looksLikeDate(cell: string): boolean {
  const text = bare(cell);
  return NUMERIC.test(text) || withMonthName(text) !== undefined;
}

export function readDay(cell: string, order: DateOrder): Day | undefined {
  const text = bare(cell);
  const [, first, , second, third] = NUMERIC.exec(text) ?? [];
  if (first) {
    if (first.length === 4 || order === 'ymd') return dayFrom(first, second, third);
    return order === 'dmy' ? dayFrom(third, second, first) : dayFrom(third, first, second);
  }
  const [, serial] = SERIAL.exec(text) ?? [];
  if (serial) return addDays(SERIAL_EPOCH, Number(serial));
  const [, year, month, date] = COMPACT.exec(text) ?? [];
  return year ? dayFrom(year, month, date) : withMonthName(text);
}

interface OrderEvidence {
  likeliest: DateOrder;
  /** The orders that remain possible, and a date that they read differently. Absent when the dates settle it. */
  doubt?: { choices: DateOrder[]; example: string };
}

/** Settles the order from all of a file's dates together, never row by row. */
export function dateOrderOf(cells: string[], usual: DateOrder): OrderEvidence {
  const dates = [...new Set(cells.filter((cell) => !/^\d{4}/.test(cell)).map(bare))].filter((text) =>
    NUMERIC.test(text),
  );
  // Nobody writes the month first between dots.
  const isDotted = dates.every((text) => text.includes('.'));
  const readable = (order: DateOrder): Set<string> => new Set(dates.filter((text) => readDay(text, order)));
  const readBy = { dmy: readable('dmy'), mdy: readable('mdy'), ymd: readable('ymd') };
  const likeliest = DATE_ORDERS.reduce(
    (best, order) => (readBy[order].size > readBy[best].size ? order : best),
    isDotted ? 'dmy' : usual,
  );

  const choices = DATE_ORDERS.filter(
    (order) =>
      order === likeliest ||
      !readBy[order].isSubsetOf(readBy[likeliest]) ||
      (!isDotted && readBy[order].size === readBy[likeliest].size),
  );
  const example = dates.find((text) => choices.some((order) => readDay(text, order) !== readDay(text, likeliest)));
  return { likeliest, ...(example && { doubt: { choices, example } }) };
}
