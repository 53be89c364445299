import { vehicleWith } from '../../../test/support/records.ts';
import { odometerConflict, odometerOf, outOfOrderReadings, readingsOf } from './odometer.ts';

const TODAY = '2026-04-01';
const march = vehicleWith({
  fuelLogs: [
    { date: '2026-03-01', odometerKm: 60_000 },
    { date: '2026-03-20', odometerKm: 61_000 },
  ],
});

function verdict(records, km, typed = {}) {
  const conflict = odometerConflict({ id: 'new', date: TODAY, fuel: 'petrol', km, ...typed }, records, TODAY);
  return conflict ? `${conflict.mustBe} ${conflict.reading.km}` : 'fits';
}

test("today's log must be above the last of its fuel, and not below the odometer", () => {
  expect(verdict(march, 61_001)).toBe('fits');
  expect(verdict(march, 61_000)).toBe('above 61000');
  expect(verdict(march, 61_000, { fuel: 'lpg' })).toBe('fits');
  expect(verdict(march, 59_000, { fuel: 'lpg' })).toBe('above 61000');
});

test('a back-dated log must fit between the days before and after it', () => {
  expect(verdict(march, 60_500, { date: '2026-03-10' })).toBe('fits');
  expect(verdict(march, 61_200, { date: '2026-03-10' })).toBe('below 61000');
  expect(verdict(march, 59_000, { date: '2026-03-10' })).toBe('above 60000');
});

test('logs of one past day may be typed in any order', () => {
  expect(verdict(march, 60_400, { date: '2026-03-20' })).toBe('fits');
});

test("an edit of today's first log is not held to the second", () => {
  const records = vehicleWith({
    fuelLogs: [
      { date: TODAY, odometerKm: 100 },
      { date: TODAY, odometerKm: 700 },
    ],
  });
  expect(verdict(records, 150, { id: records.fuelLogs[0].id })).toBe('fits');
});

test('deleting a typo repairs the odometer', () => {
  const records = vehicleWith({ fuelLogs: [{ odometerKm: 90_000 }, { odometerKm: 905_000 }] });
  expect(verdict(records, 90_500)).toBe('above 905000');
  records.fuelLogs.pop();
  expect(odometerOf(records)).toBe(90_000);
  expect(verdict(records, 90_500)).toBe('fits');
});

test('the reading typed on the vehicle is a floor from its day on, and nothing before', () => {
  const typed = { typedOdometerKm: 20_000, typedOdometerOn: '2026-03-15' };
  expect(verdict(vehicleWith({}, typed), 19_000)).toBe('above 20000');
  expect(verdict(vehicleWith({}, typed), 19_000, { date: '2026-03-01' })).toBe('fits');
  expect(verdict(vehicleWith({}, typed), 25_000, { date: '2026-03-01' })).toBe('fits');

  const records = vehicleWith({ fuelLogs: [{ date: '2026-03-01', odometerKm: 25_000 }] }, typed);
  expect(outOfOrderReadings(readingsOf(records)).size).toBe(0);
  expect(odometerOf(records)).toBe(25_000);
});
