import { vehicleWith } from '../../../test/support/records.ts';
import { recordedDistanceKm } from './distance.ts';
import { costLedger, spendingByCurrency } from './ledger.ts';

const records = vehicleWith({
  fuelLogs: [
    { date: '2026-03-01', costMinor: 15_000, odometerKm: 1000 },
    { date: '2026-03-31', costMinor: null, odometerKm: 1600 },
  ],
  serviceRecords: [{ date: '2026-02-28', costMinor: 0 }],
  parts: [
    { installedOn: '2026-03-05', costMinor: 4000 },
    { installedOn: null, costMinor: 99_900 },
  ],
  modifications: [{ date: '2026-04-01', costMinor: 6000 }],
  costs: [{ date: '2026-01-01', category: 'insurance', costMinor: 30_000, currency: 'USD' }],
});

test('priced records and installed parts make the ledger, and free work counts as zero', () => {
  expect(costLedger(records).map(({ refId, minor }) => [refId, minor])).toEqual([
    [records.modifications[0].id, 6000],
    [records.parts[0].id, 4000],
    [records.fuelLogs[0].id, 15_000],
    [records.serviceRecords[0].id, 0],
    [records.costs[0].id, 30_000],
  ]);
});

test('totals go by category and month, and currencies stay apart', () => {
  const [lari, dollars] = spendingByCurrency(costLedger(records));
  expect(lari).toMatchObject({
    currency: 'GEL',
    minor: 25_000,
    byCategory: { fuel: 15_000, service: 0, parts: 10_000 },
  });
  expect(lari.byMonth.get('2026-03')).toEqual({ fuel: 15_000, parts: 4000 });
  expect(dollars).toMatchObject({ currency: 'USD', minor: 30_000 });
});

test('costs are spread over the distance that the records cover', () => {
  expect(recordedDistanceKm(records)).toBe(600);
});

test('a gap in the records does not make driving look cheaper', () => {
  const fuelLogs = [0, 500, 1000, 1500, 9000, 9500].map((odometerKm, index) => ({
    odometerKm,
    date: `2026-0${index + 1}-01`,
  }));
  expect(recordedDistanceKm(vehicleWith({ fuelLogs }))).toBe(2000);
});

test.each([
  ['a full tank', [{ odometerKm: 9000, missedPrevious: true }]],
  ['a partial one', [{ odometerKm: 9000, missedPrevious: true, fullTank: false }]],
  ['one with no reading', [{ odometerKm: null, missedPrevious: true }, { odometerKm: 9000 }]],
])('nor do fill-ups that the owner says were missed before %s', (_, afterGap) => {
  const fuelLogs = [{ odometerKm: 0 }, { odometerKm: 500 }, ...afterGap, { odometerKm: 9500 }].map((log, index) => ({
    ...log,
    date: `2026-0${index + 1}-01`,
  }));
  expect(recordedDistanceKm(vehicleWith({ fuelLogs }))).toBe(1000);
});
