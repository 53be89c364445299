import { placesCarBetter } from './settling.ts';

const fix = (accuracyM, seconds) => ({ lat: 41.7, lng: 44.8, accuracyM, msAfterTap: seconds * 1000 });

test('any fix is better than none, until the driver has had time to leave', () => {
  expect(placesCarBetter(fix(900, 19), null)).toBe(true);
  expect(placesCarBetter(fix(null, 1), null)).toBe(true);
  expect(placesCarBetter(fix(3, 21), null)).toBe(false);
});

test('a satellite fix replaces a rough first one, or one of unknown accuracy', () => {
  expect(placesCarBetter(fix(6, 8), fix(65, 0))).toBe(true);
  expect(placesCarBetter(fix(40, 8), fix(null, 0))).toBe(true);
});

test('the pin does not follow a driver who walks away with a slightly sharper fix', () => {
  expect(placesCarBetter(fix(4, 10), fix(10, 0))).toBe(false);
});
