import type { Language } from './languages.ts';
import { minorDigits, toMajor, type Money } from './money.ts';

// Chromium ships no Georgian number data. Georgian writes numbers as Russian does.
const NUMBER_LOCALES: Record<Language, string> = { en: 'en', ka: 'ru', ru: 'ru' };
const SYMBOLS: Record<string, string> = { GEL: '₾', USD: '$', EUR: '€', GBP: '£' };

// Making a formatter costs a hundred times as much as using one.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, language: Language, digits = 0, maxDigits = digits): string {
  const key = `${language}${digits}${maxDigits}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(NUMBER_LOCALES[language], {
      minimumFractionDigits: digits,
      maximumFractionDigits: maxDigits,
    });
    formatters.set(key, formatter);
  }
  return formatter.format(value);
}

export const currencySymbol = (currency: string): string => SYMBOLS[currency] ?? currency;

export function formatMoney({ minor, currency }: Money, language: Language, digits = minorDigits(currency)): string {
  const amount = formatNumber(toMajor(minor, currency), language, digits);
  const symbolLeads = language === 'en' && currency !== 'GEL' && currency in SYMBOLS;
  return symbolLeads ? `${currencySymbol(currency)}${amount}` : `${amount}\u00a0${currencySymbol(currency)}`;
}
