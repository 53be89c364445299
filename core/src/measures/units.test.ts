import * as fc from 'fast-check';
import { fromKm, fromLitres, toKm, toLitres } from './units.ts';

test('45,004 miles saved and reopened ten times is still 45,004', () => {
  let miles = 45_004;
  for (let round = 0; round < 10; round++) miles = fromKm(toKm(miles, 'mi'), 'mi');
  expect(miles).toBe(45_004);
});

test('whole miles, and gallons to three places, read back as typed', () => {
  fc.assert(
    fc.property(fc.nat(5_000_000), fc.nat(999_999), fc.constantFrom('us_gal', 'uk_gal'), (miles, thousandths, unit) => {
      expect(fromKm(toKm(miles, 'mi'), 'mi')).toBe(miles);
      expect(fromLitres(toLitres(thousandths / 1000, unit), unit)).toBe(thousandths / 1000);
    }),
    { seed: 1 },
  );
});
