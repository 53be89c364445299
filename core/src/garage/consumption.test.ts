import * as fc from 'fast-check';
import { vehicleWith } from '../../../test/support/records.ts';
import { addDays } from '../measures/days.ts';
import { convertConsumption, roundTo, toKm, toLitres } from '../measures/units.ts';
import { fuelHistory, per100Km } from './consumption.ts';

/** Each fill is `[odometer, quantity, other fields]`, a week after the one before. */
const logsOf = (fills) =>
  fills.map(([odometerKm, quantity, rest], index) => ({
    date: addDays('2026-01-01', index * 7),
    odometerKm,
    quantity,
    ...rest,
  }));
const historyOf = (fills, vehicle) => fuelHistory(vehicleWith({ fuelLogs: logsOf(fills) }, vehicle));
const each = ({ entries }) => entries.map(({ stretch }) => stretch && roundTo(per100Km(stretch), 1));
const average = ({ summaries }) => roundTo(summaries[0].averagePer100Km, 1);
const partial = { fullTank: false };

test.each([
  [
    'several partial fills',
    [
      [10000, 40],
      [10300, 15, partial],
      [10500, 10, partial],
      [10800, 31],
    ],
    [null, null, null, 7],
    7,
  ],
  [
    'a missed fill-up',
    [
      [20000, 40],
      [20500, 40],
      [21500, 38, { missedPrevious: true }],
      [22000, 30],
    ],
    [null, 8, null, 6],
    7,
  ],
  [
    'stretches of unequal length',
    [
      [30000, 45],
      [30900, 45],
      [31000, 12],
    ],
    [null, 5, 12],
    5.7,
  ],
  [
    'a fill with no reading',
    [
      [40000, 40],
      [null, 35],
      [41000, 37],
    ],
    [null, null, 7.2],
    7.2,
  ],
  [
    'one day typed out of order',
    [
      [50000, 40],
      [51000, 48, { date: '2026-02-01' }],
      [50400, 28, { date: '2026-02-01' }],
    ],
    [null, 7, 8],
    7.6,
  ],
  [
    'a back-dated receipt',
    [
      [60000, 40],
      [61000, 40],
      [60500, 35, { date: '2026-01-04' }],
    ],
    [null, 7, 8],
    7.5,
  ],
  [
    'two charges at one reading',
    [
      [5000, 50],
      [5300, 40, partial],
      [5300, 11],
    ],
    [null, null, 17],
    17,
  ],
  [
    'a top-up without moving',
    [
      [1000, 40],
      [1500, 35],
      [1500, 5],
      [2000, 40],
    ],
    [null, 8, null, 8],
    8,
  ],
  [
    'tenths on the odometer',
    [
      [toKm(12000.4, 'km'), 9],
      [toKm(12150.9, 'km'), 6.02],
    ],
    [null, 4],
    4,
  ],
])('%s', (_, fills, consumptions, overall) => {
  const history = historyOf(fills);
  expect(each(history)).toEqual(consumptions);
  expect(average(history)).toBe(overall);
});

test('each fuel is measured by itself', () => {
  const { summaries } = historyOf([
    [70000, 40, { fuel: 'lpg' }],
    [70400, 38, { fuel: 'lpg' }],
    [70400, 10],
  ]);
  expect(summaries).toMatchObject([
    { fuel: 'lpg', averagePer100Km: 9.5 },
    { fuel: 'petrol', averagePer100Km: null },
  ]);
});

test('miles give the same figures wherever the odometer stands', () => {
  fc.assert(
    fc.property(fc.nat(300_000), (start) => {
      const over = (miles, litres) =>
        historyOf(
          [
            [toKm(start, 'mi'), 1],
            [toKm(start + miles, 'mi'), litres],
          ],
          { distanceUnit: 'mi' },
        ).summaries[0].averagePer100Km;
      const [american, british] = [over(300, toLitres(10, 'us_gal')), over(400, 45)];
      const shown = [convertConsumption(american, 'us_mpg'), american, convertConsumption(british, 'uk_mpg'), british];
      expect(shown.map((figure) => figure.toFixed(1))).toEqual(['30.0', '7.8', '40.4', '7.0']);
    }),
    { seed: 1 },
  );
});

test.each([
  ['low', 1200],
  ['high', 120_000],
])('a reading that is too %s flags itself alone, and its fuel still counts', (_, typo) => {
  const history = historyOf([
    [11000, 40],
    [11500, 40],
    [typo, 40],
    [12500, 40],
    [13000, 40],
  ]);
  expect(history.entries.map(({ flag }) => flag)).toEqual([null, null, 'out_of_order', null, null]);
  expect(average(history)).toBe(8);
});

test('of two readings that contradict each other, the fall is flagged', () => {
  expect(
    historyOf([
      [11000, 40],
      [10000, 40],
    ]).entries.map(({ flag }) => flag),
  ).toEqual([null, 'out_of_order']);
});

test('the same fill twice is flagged and counted once', () => {
  const history = historyOf([
    [1000, 40],
    [1500, 35],
    [1500, 35],
    [2000, 45],
  ]);
  expect(history.entries.map(({ flag }) => flag)).toEqual([null, null, 'duplicate', null]);
  expect(average(history)).toBe(8);
});

describe('an unmarked gap', () => {
  const steady = [
    [0, 40],
    [500, 40],
    [1000, 40],
    [1500, 40],
  ];
  const gaps = ({ entries }) => entries.filter(({ stretch }) => stretch?.isGap).map(({ log }) => log.odometerKm);

  test('stays out of the average once there are five stretches', () => {
    expect(gaps(historyOf([...steady, [9000, 40]]))).toEqual([]);
    const history = historyOf([...steady, [9000, 40], [9500, 40]]);
    expect(gaps(history)).toEqual([9000]);
    expect(average(history)).toBe(8);
  });

  test('is not a short fill that the next one makes up for', () => {
    const history = historyOf([...steady, [2000, 8], [2100, 40]]);
    expect(gaps(history)).toEqual([]);
    expect(average(history)).toBe(8);
  });
});

test('the order in which logs were stored changes nothing, and no figure is infinite', () => {
  const log = fc.record({
    date: fc.nat(5).map((days) => addDays('2026-01-01', days)),
    odometerKm: fc.option(fc.nat(8).map((step) => step * 100)),
    quantity: fc.integer({ min: 1, max: 3 }),
    fullTank: fc.boolean(),
    fuel: fc.constantFrom('petrol', 'lpg'),
  });
  fc.assert(
    fc.property(fc.array(log, { maxLength: 20 }), (fuelLogs) => {
      const records = vehicleWith({ fuelLogs });
      const history = fuelHistory(records);
      expect(fuelHistory({ ...records, fuelLogs: records.fuelLogs.toReversed() })).toEqual(history);
      expect(each(history).filter((figure) => figure !== null && !Number.isFinite(figure))).toEqual([]);
    }),
    { seed: 1 },
  );
});
