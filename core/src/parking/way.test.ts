import * as fc from 'fast-check';
import { compassPointOf, sideOf, turnBetween, wayToCar } from './way.ts';

const car = (accuracyM) => ({ lat: 41.7151, lng: 44.7871, accuracyM });
const southOfCar = (metres, accuracyM) => ({ ...car(accuracyM), lat: 41.7151 - metres / 111_195 });

test.each([
  [20, 25, 8, true],
  [20, 8, 25, true],
  [20, 8, 8, false],
  [4, null, null, true],
  [6, null, null, false],
])('%d m away, with accuracies of %s and %s m, arrived is %s', (metres, ofWalker, ofCar, hasArrived) => {
  expect(wayToCar(southOfCar(metres, ofWalker), car(ofCar))).toMatchObject({ hasArrived, bearing: 0 });
});

test('a bearing is named by the nearest of eight points, on both sides of north', () => {
  expect([0, 22, 23, 90, 200, 337, 338, 359.9].map(compassPointOf).join(' ')).toBe('n n ne e s nw n n');
});

test('the car is ahead, to a side or behind, also across north', () => {
  expect([10, 80, 170, 270].map((bearing) => sideOf(bearing, 350))).toEqual(['ahead', 'right', 'behind', 'left']);
});

test('a needle that has spun any number of times reaches its direction by half a turn at most', () => {
  const angle = fc.integer({ min: -5000, max: 5000 });
  fc.assert(
    fc.property(angle, angle, (from, to) => {
      const turn = turnBetween(from, to);
      expect(Math.abs(turn)).toBeLessThanOrEqual(180);
      expect(Math.abs((from + turn - to) % 360)).toBe(0);
    }),
    { seed: 1 },
  );
});
