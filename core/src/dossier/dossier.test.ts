import * as fc from 'fast-check';
import { vehicleWith } from '../../../test/support/records.ts';
import { addDays } from '../measures/days.ts';
import { compileDossier, currentResale, IN_FULL } from './dossier.ts';
import { findingsOf } from './findings.ts';
import { traceOdometer } from './odometerTrace.ts';

const past = (facts = {}) => ({ ownerChanges: [], removedEntries: 0, withdrawnReadings: [], ...facts });
const daily = (readings) => ({
  fuelLogs: readings.map((odometerKm, index) => ({ date: addDays('2026-01-01', index), odometerKm })),
});
const received = (day, origin = 'owner') => ({ receivedAt: `${day}T10:00:00.000Z`, origin });
const sold = past({ ownerChanges: ['2026-04-30T21:00:00.000Z'] });

test('the timeline runs newest first, and says where each entry came from', () => {
  const records = vehicleWith(
    {
      serviceRecords: [
        { date: '2026-02-01', ...received('2026-02-01', 'workshop') },
        { date: '2026-03-01', ...received('2026-03-01', 'workshop'), editedAt: '2026-03-09T10:00:00.000Z' },
        { date: '2019-05-05', ...received('2026-06-01', 'import') },
      ],
      modifications: [{ date: '2026-04-01', ...received('2026-04-01') }],
      parts: [{ installedOn: '2026-06-01', ...received('2026-06-02') }, { installedOn: null }],
      costs: [{ date: '2026-07-01' }],
    },
    received('2026-01-10'),
  );
  const { entries, counts } = compileDossier(records, sold, IN_FULL);

  expect(entries.map(({ date, kind, source }) => `${date} ${kind} ${source}`)).toEqual([
    '2026-07-01 cost unsent',
    '2026-06-01 part owner',
    '2026-05-01 transfer server',
    '2026-04-01 modification previous_owner',
    '2026-03-01 service workshop_edited',
    '2026-02-01 service workshop',
    '2026-01-10 added server',
    '2019-05-05 service import',
  ]);
  expect(counts).toMatchObject({ services: 3, confirmed: 1, edited: 1, owners: 2 });
});

test('a device that has yet to hear from the server does not claim that nothing was removed', () => {
  const kindsWith = (known) =>
    findingsOf(compileDossier(vehicleWith(daily([1, 2])), known, IN_FULL)).map(({ kind }) => kind);
  expect(kindsWith(undefined)).toEqual(['steady_rise']);
  expect(kindsWith(past())).toEqual(['steady_rise', 'nothing_removed']);
});

test('a rough reading typed on the vehicle is no fall, but a later log below it is', () => {
  const fallsWith = (typedOdometerKm, typedOdometerOn) =>
    traceOdometer(vehicleWith(daily([150_400]), { typedOdometerKm, typedOdometerOn }), []).falls;
  expect(fallsWith(150_000, '2026-02-01')).toEqual([]);
  expect(fallsWith(210_000, '2025-12-01')).toEqual([{ date: '2026-01-01', km: 150_400, fromKm: 210_000 }]);
});

test.each([
  ['above the next reading', '2026-01-02', 3500, 1],
  ['above the last reading', '2026-02-01', 3001, 1],
  ['that the next reading bears out', '2026-01-02', 2500, 0],
  ['that was a duplicate', '2026-01-03', 3000, 0],
])('a removed reading %s (%s, %d km) gives %d marks', (_, date, km, marks) => {
  const { withdrawn } = traceOdometer(vehicleWith(daily([1000, 2000, 3000])), [
    { date, km, withdrawnOn: '2026-03-01' },
  ]);
  expect(withdrawn).toHaveLength(marks);
});

test('small falls cannot crowd a large one out of the findings', () => {
  const records = vehicleWith(daily([10, 9, 20, 19, 30, 29, 90_000, 40, 50, 49]));
  const findings = findingsOf(compileDossier(records, past(), IN_FULL));
  expect(findings[0]).toMatchObject({ kind: 'fall', fromKm: 90_000, km: 40 });
  expect(findings[3]).toMatchObject({ kind: 'more_doubts', count: 2 });
});

test('thinning a long chart keeps its ends and both ends of every fall', () => {
  const steps = fc.array(fc.integer({ min: -20, max: 900 }), { minLength: 450, maxLength: 900 });
  const property = fc.property(steps, (distances) => {
    let km = 50_000;
    const all = distances.map((distance) => (km += distance));
    const { readings, falls } = traceOdometer(vehicleWith(daily(all)), []);
    const drawn = readings.map((reading) => reading.km);

    expect(falls).toHaveLength(distances.slice(1).filter((distance) => distance < 0).length);
    expect(drawn).toEqual(expect.arrayContaining([all[0], km, ...falls.flatMap((fall) => [fall.fromKm, fall.km])]));
    expect(drawn.length).toBeLessThanOrEqual(201 + 2 * falls.length);
  });
  fc.assert(property, { seed: 7, numRuns: 15 });
});

test("a new owner's for-sale sheet does not carry the price that they bought at", () => {
  const theirs = { date: '2026-04-01', ...received('2026-04-01') };
  const mine = { date: '2026-09-01', askingPriceMinor: 7, ...received('2026-09-01') };
  expect(currentResale(vehicleWith({ resaleEntries: [theirs] }), sold)).toBeUndefined();
  expect(currentResale(vehicleWith({ resaleEntries: [mine, theirs] }), sold)).toMatchObject(mine);
});
