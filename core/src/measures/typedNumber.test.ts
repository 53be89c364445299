import * as fc from 'fast-check';
import { toMinor } from './money.ts';
import { readNumber } from './typedNumber.ts';

const valueOf = (text, lone = 'ask') => readNumber(text, lone).value;

test.each([
  ['40,5', 40.5],
  ['40.5', 40.5],
  [',5', 0.5],
  ['40.', 40],
  ['0,125', 0.125],
  ['1 250,50', 1250.5],
  ['1.250,50', 1250.5],
  ['1,250.50', 1250.5],
  ["1'250.50", 1250.5],
  ['1.234.567', 1_234_567],
  ['1832.328', 1832.328],
])('%s is %d', (text, value) => {
  expect(valueOf(text)).toBe(value);
});

test.each(['abc', '-5', '1e3', '.', '1,2,3', '12 34', '1.250.50', '9'.repeat(50)])('%s is not a number', (text) => {
  expect(readNumber(text, 'decimal')).toEqual({ kind: 'invalid' });
});

test('a lone separator before three digits depends on the field', () => {
  expect(valueOf('14,200', 'thousands')).toBe(14_200);
  expect(valueOf('1,859', 'decimal')).toBe(1.859);
  expect(readNumber('1.250', 'ask')).toEqual({ kind: 'ambiguous', asThousands: 1250, asDecimal: 1.25 });
});

test('spaces in thousands, no-break ones too, add up', () => {
  const costs = ['1\u00a0250,50', '980,25', '12\u202f000'].map((text) => toMinor(valueOf(text), 'GEL'));
  expect(costs.reduce((sum, minor) => sum + minor)).toBe(1_423_075);
});

test('amounts round to the minor unit of their currency', () => {
  expect(toMinor(41.37 * 1.859, 'EUR')).toBe(7691);
  expect(toMinor(38.5 * 1340, 'CLP')).toBe(51_590);
  expect(toMinor(1.005, 'GEL')).toBe(101);
});

test('an amount reads back however a locale writes it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ru-RU', 'ka-GE', 'de-CH');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2_000_000_000 }), locales, (minor, locale) => {
      expect(toMinor(valueOf((minor / 100).toLocaleString(locale, { minimumFractionDigits: 2 })), 'GEL')).toBe(minor);
    }),
    { seed: 1 },
  );
});
