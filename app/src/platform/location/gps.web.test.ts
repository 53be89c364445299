import { HOUR_MS } from '@garage/core/measures/time';
import { watchFixes } from './gps.web';

const { jest } = import.meta;

test("a browser's fix stays current while it is silent, and ages once it has failed", () => {
  const geolocation = { watchPosition: jest.fn(), clearWatch: jest.fn() };
  Object.defineProperty(globalThis, 'navigator', { value: { geolocation }, configurable: true });
  jest.useFakeTimers({ now: 0 });
  const onFix = jest.fn();
  const stop = watchFixes(onFix, jest.fn());
  const [report, fail] = geolocation.watchPosition.mock.lastCall;

  report({ coords: { latitude: 41.7, longitude: 44.8, accuracy: 8 } });
  jest.advanceTimersByTime(HOUR_MS);
  fail();
  jest.advanceTimersByTime(HOUR_MS);
  expect(onFix).toHaveBeenLastCalledWith({ lat: 41.7, lng: 44.8, accuracyM: 8, takenAt: HOUR_MS });

  stop();
  expect(jest.getTimerCount()).toBe(0);
});
