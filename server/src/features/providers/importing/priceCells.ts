import type { Day } from '@garage/core/measures/days';
import { localMoment } from '@garage/core/measures/localTime';
import { DEFAULT_CURRENCY, toMinor } from '@garage/core/measures/money';
import type { Instant } from '@garage/core/measures/time';
import { readNumber } from '@garage/core/measures/typedNumber';
import { FUEL_GRADES, type FuelGrade } from '@garage/core/providers/fuelPrices';
import { brandKeyOf } from '@garage/core/providers/searchText';
import { dateOrderOf, readDay } from '../../imports/cells/dates.ts';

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

const withoutCurrency = (cell: string): string => cell.replace(/₾|gel|ლარი/i, '').trim();

/** A whole number, and then a cell that starts like its decimals and not like a date. */
export const mayBeOnePrice = (cell: string, next: string): boolean =>
  /^\d+$/.test(withoutCurrency(cell)) && /^\d{1,3}\D*$/.test(next);

export function readPrice(cell: string): number {
  const read = readNumber(withoutCurrency(cell), 'decimal');
  if (read.kind !== 'number') throw new BadCell('price', cell, 'is not a number of lari');
  if (read.value < PRICE_GEL.min || read.value > PRICE_GEL.max) {
    throw new BadCell('price', cell, `is not between ${PRICE_GEL.min} and ${PRICE_GEL.max} lari`);
  }
  return toMinor(read.value, DEFAULT_CURRENCY);
}

const TIME = /(\d?\d):(\d\d(?::\d\d(?:\.\d+)?)?)\s?(?:([AP])M)?\s?(Z|UTC|GMT)?([+-]\d\d)?:?(\d\d)?$/;

/** A time with no zone is Georgia's, and a day with no time counts from its start. */
function momentOn(day: Day, cell: string): number {
  const [, hour = '0', minutes = '00', half, utc, zoneHours, zoneMinutes = '00'] = TIME.exec(cell.toUpperCase()) ?? [];
  const hourOfDay = half ? (Number(hour) % 12) + (half === 'P' ? 12 : 0) : hour;
  const time = `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
  return (utc ?? zoneHours) ? Date.parse(`${day}T${time}${zoneHours ?? '+00'}:${zoneMinutes}`) : localMoment(day, time);
}

/** The whole column settles whether days or months come first. An empty cell means now. */
export function momentReader(column: string[], now: Date): (cell: string) => Instant {
  const { likeliest, doubt } = dateOrderOf(column, 'dmy');
  return (cell) => {
    if (cell === '') return now.toISOString();
    const [day, otherDay] = new Set((doubt?.choices ?? [likeliest]).flatMap((order) => readDay(cell, order) ?? []));
    if (otherDay) throw new BadCell('date', cell, `could be ${day} or ${otherDay}. Write the one you mean`);
    const moment = day ? momentOn(day, cell) : NaN;
    if (Number.isNaN(moment)) throw new BadCell('date', cell, 'cannot be read. Write it as YYYY-MM-DD');
    if (moment > now.getTime()) throw new BadCell('date', cell, 'is in the future');
    return new Date(moment).toISOString();
  };
}
