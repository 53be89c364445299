import { vehicleWith } from '../../../../test/support/records.ts';
import { fuelHistory } from '../../garage/consumption.ts';
import { recordedDistanceKm } from '../../garage/distance.ts';
import { costLedger } from '../../garage/ledger.ts';
import { averagePrice, priceOverTime, runningCosts } from './runningCosts.ts';

const records = vehicleWith({
  fuelLogs: [
    { date: '2026-01-01', odometerKm: 10_000, quantity: 40, costMinor: 12_000 },
    { date: '2026-01-21', odometerKm: 11_000, quantity: 60, costMinor: 24_000 },
    { date: '2026-02-10', odometerKm: 12_000, quantity: 50, costMinor: 5000, currency: 'USD' },
    { date: '2026-02-20', odometerKm: 125_000, quantity: 30, costMinor: 0 },
    { date: '2026-03-02', odometerKm: 13_000, quantity: 20, costMinor: 7000 },
    { date: '2026-04-01', odometerKm: 14_000, quantity: 50, costMinor: 20_000 },
  ],
  costs: [{ date: '2026-02-15', category: 'insurance', costMinor: 30_000 }],
});
const during = (from, to) => runningCosts(records, costLedger(records), fuelHistory(records), { from, to });

test('over all time, the distance is that of the Costs tab, and the months are those that have records', () => {
  const { km, months } = during('1900-01-01', '2030-01-01');
  expect(km).toBe(recordedDistanceKm(records));
  expect(months).toBeCloseTo(3, 1);
});

test('a gap in the records is left out of the distance, as on the Costs tab', () => {
  const fuelLogs = [0, 500, 1000, 1500, 9000, 9500].map((odometerKm, index) => ({
    odometerKm,
    date: `2026-0${index + 1}-01`,
  }));
  const gappy = vehicleWith({ fuelLogs });
  const kmSince = (from) => runningCosts(gappy, costLedger(gappy), fuelHistory(gappy), { from, to: '2026-12-31' }).km;

  expect(kmSince('2026-01-01')).toBe(recordedDistanceKm(gappy));
  expect(kmSince('2026-04-15')).toBeCloseTo(500);
});

test('a period takes its share of the distance between two readings, and ignores a mistyped one', () => {
  expect(during('2026-02-01', '2026-02-28').km).toBe(28 * 50);
});

test("a period's costs are kept apart by currency and by category", () => {
  expect(during('2026-02-01', '2026-03-31').spending).toMatchObject([
    { currency: 'GEL', minor: 37_000, byCategory: { fuel: 7000, insurance: 30_000 } },
    { currency: 'USD', minor: 5000 },
  ]);
});

test('a period with no records has no distance and no costs', () => {
  expect(during('2027-01-01', '2027-12-31')).toEqual({ km: 0, months: 1, spending: [], fuels: [] });
});

test('the price of a litre is weighed by quantity, and leaves out free fuel and other currencies', () => {
  expect(averagePrice(records.fuelLogs, 'EUR')).toBeNull();
  expect(priceOverTime(records.fuelLogs, 'GEL')).toEqual([
    { day: '2026-01-21', minor: 360 },
    { day: '2026-03-02', minor: 350 },
    { day: '2026-04-01', minor: 400 },
  ]);
});
