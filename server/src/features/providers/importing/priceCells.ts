import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { dayOf } from '@garage/core/measures/days';
import { DEFAULT_CURRENCY, toMinor } from '@garage/core/measures/money';
import type { Instant } from '@garage/core/measures/time';
import { readNumber } from '@garage/core/measures/typedNumber';
import { FUEL_GRADES, type FuelGrade } from '@garage/core/providers/fuelPrices';
import { localMoment } from '@garage/core/providers/localTime';
import { brandKeyOf } from '@garage/core/providers/searchText';

/** Why a row cannot be read. */
export class BadCell extends Error {
  constructor(column: string, value: string, problem: string) {
    super(`The ${column} ${JSON.stringify(value)} ${problem}`);
  }
}

// As the pumps spell them. Matching by sound takes care of letter case, spaces and the Russian names.
const IN_GEORGIAN: Record<FuelGrade, string> = {
  regular: 'რეგულარი',
  premium: 'პრემიუმი',
  super: 'სუპერი',
  diesel: 'დიზელი',
  euro_diesel: 'ევრო დიზელი',
  lpg: 'თხევადი გაზი',
  cng: 'ბუნებრივი აირი',
};
const GRADES = new Map(
  FUEL_GRADES.flatMap((grade) => [grade, IN_GEORGIAN[grade]].map((name) => [brandKeyOf(name), grade])),
);

export function readGrade(cell: string): FuelGrade {
  const grade = GRADES.get(brandKeyOf(cell));
  if (!grade) throw new BadCell('grade', cell, `is none of ${FUEL_GRADES.join(', ')}`);
  return grade;
}

// Wide enough for any market, and narrow enough to catch a lost decimal point.
const PRICE_GEL = { min: 0.5, max: 20 };

export function readPrice(cell: string): number {
  const read = readNumber(cell.replace(/₾|gel|ლარი/i, ''), 'decimal');
  if (read.kind !== 'number') throw new BadCell('price', cell, 'is not a number of lari');
  if (read.value < PRICE_GEL.min || read.value > PRICE_GEL.max) {
    throw new BadCell('price', cell, `is not between ${PRICE_GEL.min} and ${PRICE_GEL.max} lari`);
  }
  return toMinor(read.value, DEFAULT_CURRENCY);
}

const DAY_PATTERNS = ['yyyy-M-d', 'yyyy/M/d', 'yyyy.M.d', 'yyyyMMdd'].concat(
  ['d.M.', 'd/M/', 'M/d/', 'd-M-', 'M-d-', 'd MMMM ', 'd-MMMM-', 'MMMM d, '].flatMap((start) => [
    `${start}yyyy`,
    `${start}yy`,
  ]),
);
const DAY_AND_TIME = /^(.{1,30}?)(?:[T ](\d?\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[+-]\d\d:?\d\d)?)?$/;

/** An empty cell means now. A time with no zone is Georgia's, and a day with no time counts from its start. */
export function readMoment(cell: string, now: Date): Instant {
  if (cell === '') return now.toISOString();
  const [, written = '', time = '00:00', zone] = DAY_AND_TIME.exec(cell) ?? [];
  const readings = DAY_PATTERNS.map((pattern) => parse(written, pattern, now));
  const [day, otherDay] = new Set(readings.filter((date) => isValid(date) && date.getFullYear() >= 2000).map(dayOf));
  if (otherDay) throw new BadCell('date', cell, `could be ${day} or ${otherDay}. Write the one you mean`);

  const clock = time.replace(/^\d:/, '0$&');
  const moment = zone ? Date.parse(`${day}T${clock}${zone}`) : localMoment(day ?? '', clock);
  if (!day || Number.isNaN(moment)) throw new BadCell('date', cell, 'cannot be read. Write it as YYYY-MM-DD');
  if (moment > now.getTime()) throw new BadCell('date', cell, 'is in the future');
  return new Date(moment).toISOString();
}
