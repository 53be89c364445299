/** What a lone separator before three digits, as in `14,200`, means in a field. */
export type LoneSeparator = 'thousands' | 'decimal' | 'ask';

export type TypedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; asThousands: number; asDecimal: number }
  | { kind: 'empty' }
  | { kind: 'invalid' };

const MAX_LENGTH = 40;
const LONE_SEPARATOR = /^([1-9]\d{0,2})[.,](\d{3})$/;
const UNGROUPED = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
// One mark between all groups of three, then perhaps a different one before the decimals.
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

const number = (whole = '', decimals = ''): number => Number(`0${whole.replace(/\D/g, '')}.${decimals}`);

/** Reads an unsigned number as its writer meant it: `40,5`, `40.5`, `1 250,50`, `1.250,50`, `14,200`. */
export function readNumber(typed: string, lone: LoneSeparator): TypedNumber {
  const text = typed.trim().replace(/[\s'’]/g, ' ');
  if (text === '') return { kind: 'empty' };
  if (text.length > MAX_LENGTH) return { kind: 'invalid' };

  const unclear = LONE_SEPARATOR.exec(text);
  if (unclear) {
    const [asThousands, asDecimal] = [number(text), number(unclear[1], unclear[2])];
    if (lone === 'ask') return { kind: 'ambiguous', asThousands, asDecimal };
    return { kind: 'number', value: lone === 'thousands' ? asThousands : asDecimal };
  }

  const ungrouped = UNGROUPED.exec(text);
  if (ungrouped) return { kind: 'number', value: number(ungrouped[1], ungrouped[2]) };

  const grouped = GROUPED.exec(text);
  return grouped ? { kind: 'number', value: number(grouped[1], grouped[3]) } : { kind: 'invalid' };
}
