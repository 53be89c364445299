import type { DateOrder } from '@garage/core/imports/options';
import { isMonthName, readDay } from '../cells/dates.ts';
import { categoryNamed, fuelNamed, squashed, wordsOf } from '../cells/words.ts';
import type { Mapping } from './mapping.ts';

const WORD = /[\p{L}\p{N}]+/gu;
const LOOSE_MARKS = /^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu;
const LONGEST_NAME = 250;
const FILLER =
  /^((sheet|table|data|logs?|лист|ფურცელი)\d*|csv|history|records?|costs?|expenses?|ups?|and|журнал|история|расходы?|затраты|и|ისტორია|ხარჯ(ებ)?ი|და)$/i;
const NUMBERING = /^(\d\d?|(19|20)\d\d)$/;
const QUALIFIER = /^(others?|misc|road|spare|annual|winter|summer|аи|прочи?е|другие|разное|зимние|летние|სხვა)$/;
const ANY_VEHICLE = /^(car|vehicle|авто|машина|მანქანა)$/i;

/**
 * The vehicle that each sheet is named for, if the names tell of several. A sheet that names none is then kept apart,
 * so that the owner is asked where it goes.
 */
export function vehiclesOfSheets(mappings: Mapping[], dateOrder: DateOrder): Map<string, string> {
  const sheets = [...Map.groupBy(mappings, ({ grid }) => grid.sheet)].map(([sheet, tables]) => ({
    sheet,
    name: withoutTopic(sheet, (year) => isMostlyOf(year, tables, dateOrder)),
    hasFills: tables.some((table) => table.has('quantity')),
  }));

  // A month that stands alone among other names is a car, such as a Nissan March.
  const periods = new Set(sheets.map(({ name }) => name).filter((name) => isMonthName(name) || NUMBERING.test(name)));
  for (const each of sheets) if (isOrdinary(each.name) || (periods.size > 1 && periods.has(each.name))) each.name = '';

  const vehicles = new Set(sheets.filter(({ name, hasFills }) => name || hasFills).map(({ name }) => squashed(name)));
  return new Map(vehicles.size > 1 ? sheets.map(({ sheet, name }) => [sheet, name]) : []);
}

/** Leaves "Prius" of "Prius fuel log 2025". A year that is not that of the records may be the model's, and stays. */
function withoutTopic(sheet: string, isYearOfRecords: (year: string) => boolean): string {
  const name = sheet.slice(0, LONGEST_NAME).replace(WORD, (word) => (isTopic(word) ? '' : word));
  const undated = /\p{L}/u.test(name)
    ? name.replace(/(19|20)\d\d/, (year) => (isYearOfRecords(year) ? '' : year))
    : name;
  return undated.replace(LOOSE_MARKS, '').replace(/\s+/g, ' ');
}

function isTopic(word: string): boolean {
  if (FILLER.test(word)) return true;
  // One car burns both petrol and gas, but a "Golf diesel" is another Golf, and the 100 of an Audi is no octane.
  const fuel = fuelNamed(word);
  return categoryNamed(word) !== undefined && fuel !== 'diesel' && fuel !== 'electricity' && !/\d/.test(word);
}

const isOrdinary = (name: string): boolean =>
  ANY_VEHICLE.test(name) ||
  wordsOf(name).every((word) => NUMBERING.test(word) || QUALIFIER.test(word) || categoryNamed(word));

function isMostlyOf(year: string, tables: Mapping[], dateOrder: DateOrder): boolean {
  const dates = tables.flatMap((table) => table.grid.column(table.at('date')));
  return dates.filter((cell) => readDay(cell, dateOrder)?.startsWith(year)).length > dates.length / 2;
}
