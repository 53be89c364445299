import { z } from 'zod';

/** A whole number of minor units (tetri, cents). Currencies are never added together. */
export interface Money {
  minor: number;
  currency: string;
}

export const DEFAULT_CURRENCY = 'GEL';
const MAX_MINOR = 1_000_000_000_000;

export const currency = z.string().regex(/^[A-Z]{3}$/);
export const minorUnits = z.int().min(0).max(MAX_MINOR);

/** Offered in forms, most likely first. Records may hold any ISO 4217 code. */
export const CURRENCIES = (
  'GEL USD EUR TRY AMD AZN RUB UAH GBP AED AUD BRL BYN CAD CHF CLP CNY CZK DKK HUF ILS INR JPY KRW KWD KZT ' +
  'MDL MXN NOK NZD PLN RON RSD SAR SEK UZS ZAR'
).split(' ');

// From ISO 4217, and not from Intl: stored amounts must not change meaning with a runtime's locale data.
const WITHOUT_MINOR_UNIT = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '));
const IN_THOUSANDTHS = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export const minorDigits = (code: string): number =>
  WITHOUT_MINOR_UNIT.has(code) ? 0 : IN_THOUSANDTHS.has(code) ? 3 : 2;

/** Rounds half up. Cutting to 15 digits first removes the binary error that would turn 1.005 into 1.00. */
export const toMinor = (amount: number, code: string): number =>
  Math.round(Number((amount * 10 ** minorDigits(code)).toPrecision(15)));

export const toMajor = (minor: number, code: string): number => minor / 10 ** minorDigits(code);
