import { readNumber } from '@garage/core/measures/typedNumber';
import { unitsIn, type Units } from './units.ts';

/** A number with whatever unit was typed beside it. The two readings differ only for the likes of `14,200`. */
export interface Amount {
  asThousands: number;
  asDecimal: number;
  units: Units;
}

const LONGEST = 60;
const NO_UNITS: Units = { rest: '' };
const WITH_UNITS = /^([\p{L}\p{Sc} ]*)([\d.,](?:[\d.,'’ ]*\d)?) ?([\p{L}\p{Sc}][\p{L}\p{Sc} ./·]*3?)?$/u;
const EXPONENT = /^\d+([.,]\d+)?e[+-]?\d{1,2}$/i;

export function readAmount(cell: string): Amount | undefined {
  if (cell.length > LONGEST) return undefined;
  const plain = amountOf(cell, NO_UNITS);
  if (plain) return plain;

  const text = cell.normalize('NFKC');
  if (EXPONENT.test(text)) return exactly(Number(text.replace(',', '.')), NO_UNITS);
  const [, before = '', digits = '', after = ''] = WITH_UNITS.exec(text) ?? [];
  const units = unitsIn(`${before} ${after}`);
  return units.rest ? undefined : amountOf(digits, units);
}

const exactly = (value: number, units: Units): Amount => ({ asThousands: value, asDecimal: value, units });

function amountOf(digits: string, units: Units): Amount | undefined {
  const typed = readNumber(digits, 'ask');
  if (typed.kind === 'ambiguous') return { asThousands: typed.asThousands, asDecimal: typed.asDecimal, units };
  return typed.kind === 'number' ? exactly(typed.value, units) : undefined;
}

/** What the last mark of a number such as `1,340` is. */
export const markIn = (cell: string): string | undefined => /([.,])\d+\D*$/.exec(cell)?.[1];

/** The decimal mark, if the numbers that leave no doubt agree on one. */
export function decimalMarkOf(cells: string[]): string | undefined {
  const marks = new Set<string | undefined>();
  for (const cell of cells) {
    const amount = readAmount(cell);
    if (!amount || amount.asDecimal !== amount.asThousands) continue;
    const mark = markIn(cell);
    if (mark) marks.add(cell.split(mark).length === 2 || !Number.isInteger(amount.asDecimal) ? mark : undefined);
  }
  marks.delete(undefined);
  return marks.size === 1 ? [...marks][0] : undefined;
}

export const numbersIn = (cells: string[]): number[] => cells.flatMap((cell) => readAmount(cell)?.asDecimal ?? []);
