import * as fc from 'fast-check';
import { distanceBetween } from '../measures/geo.ts';
import { allowanceAfter, areaAround, mayReopen, needsOtherWays, statusAt } from './rules.ts';

const at = (time, day = 10) => `2027-03-${day}T${time}:00.000Z`;

test('an area lies within 800 m of the spot, and rounding it again changes nothing', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), (spot) => {
      const area = areaAround(spot);
      expect(distanceBetween(spot, area)).toBeLessThan(800);
      expect(areaAround(area)).toEqual(area);
    }),
    { seed: 9 },
  );
  expect(areaAround({ lat: 41.71514, lng: 44.78349 })).toEqual({ lat: 41.72, lng: 44.78 });
});

test('a request expires on the minute, unless it has a helper', () => {
  const request = { outcome: null, helperId: null, expiresAt: at('13:00') };
  expect(statusAt(request, at('12:59'))).toBe('open');
  expect(statusAt(request, at('13:00'))).toBe('expired');
  expect(statusAt({ ...request, helperId: 'someone' }, at('18:00'))).toBe('accepted');
});

test('other ways are offered at once with nobody in reach, and otherwise after five minutes', () => {
  expect(needsOtherWays({ reached: 0, openedAt: at('12:00') }, at('12:00'))).toBe(true);
  expect(needsOtherWays({ reached: 4, openedAt: at('12:00') }, at('12:04'))).toBe(false);
  expect(needsOtherWays({ reached: 4, openedAt: at('12:00') }, at('12:05'))).toBe(true);
});

test('a resolved request can be reopened for an hour, and a cancelled one never', () => {
  expect(mayReopen({ status: 'resolved', endedAt: at('12:00') }, at('12:59'))).toBe(true);
  expect(mayReopen({ status: 'resolved', endedAt: at('12:00') }, at('13:00'))).toBe(false);
  expect(mayReopen({ status: 'cancelled', endedAt: at('12:00') }, at('12:01'))).toBe(false);
});

test('each request comes back to the allowance 24 hours after it was sent', () => {
  const sent = [at('23:50'), at('22:00'), at('23:00')];
  expect(allowanceAfter(sent, at('00:10', 11))).toEqual({ left: 0, nextAt: at('22:00', 11) });
  expect(allowanceAfter(sent, at('22:00', 11))).toEqual({ left: 1, nextAt: null });
});
