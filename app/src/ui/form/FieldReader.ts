import { t } from '@lingui/core/macro';
import { minorDigits, toMajor, toMinor } from '@garage/core/measures/money';
import { readNumber, type LoneSeparator } from '@garage/core/measures/typedNumber';
import { fromKm, toKm, type DistanceUnit } from '@garage/core/measures/units';

/** In a total, `1,250` could mean either, unless the currency settles it. */
export const loneSeparatorIn = (currency: string): LoneSeparator =>
  (({ 0: 'thousands', 3: 'decimal' }) as const)[minorDigits(currency)] ?? 'ask';

/** Turns a form's text into values, and collects what is wrong by field. An empty field reads as null. */
export class FieldReader<Values> {
  readonly errors: Partial<Record<keyof Values, string>> = {};
  private readonly values: Values;

  constructor(values: Values) {
    this.values = values;
  }

  /** The first complaint about a field stands. */
  fail(name: keyof Values, text: string): void {
    this.errors[name] ??= text;
  }

  /** For fields that the schema lets be empty and this form does not. */
  require(...names: (keyof Values)[]): void {
    for (const name of names) if (String(this.values[name]).trim() === '') this.fail(name, t`This is required.`);
  }

  number(name: keyof Values, lone: LoneSeparator = 'decimal'): number | null {
    const read = readNumber(String(this.values[name]), lone);
    if (read.kind === 'invalid') this.fail(name, t`Enter a number, such as 40 or 40.5.`);
    if (read.kind === 'ambiguous') this.fail(name, t`Choose which amount you mean.`);
    return read.kind === 'number' ? read.value : null;
  }

  km(name: keyof Values, unit: DistanceUnit): number | null {
    const distance = this.number(name, 'thousands');
    return distance === null ? null : toKm(distance, unit);
  }

  minor(name: keyof Values, currency: string): number | null {
    const amount = this.number(name, loneSeparatorIn(currency));
    return amount === null ? null : toMinor(amount, currency);
  }
}

/** Stored values as the text that reads back as them. */
export const asTyped = {
  number: (value?: number | null): string => String(value ?? ''),
  km: (km: number | null | undefined, unit: DistanceUnit): string =>
    typeof km === 'number' ? String(fromKm(km, unit)) : '',
  minor: (minor: number | null | undefined, currency: string): string =>
    typeof minor === 'number' ? String(toMajor(minor, currency)) : '',
};
