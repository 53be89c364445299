import { row, vehicleWith } from '../../../test/support/records.ts';
import { fromKm, toKm } from '../measures/units.ts';
import { dueItems, successorOf } from './reminders.ts';

const TODAY = '2026-06-01';
const due = (reminder, fuelLogs = []) =>
  dueItems(vehicleWith({ reminders: [{ dueDate: null, ...reminder }], fuelLogs }), TODAY)[0];

test('a repeating reminder stays overdue until it is completed', () => {
  expect(due({ dueDate: '2026-04-22', repeatMonths: 1 }).urgency).toBe('overdue');
});

test('a reminder is due by whichever comes first, its day or its reading', () => {
  expect(due({ dueDate: TODAY, dueOdometerKm: 99_000 }, [{ odometerKm: 10_000 }]).urgency).toBe('due');
  expect(due({ dueDate: '2030-01-01', dueOdometerKm: 10_000 }, [{ odometerKm: 10_000 }]).urgency).toBe('due');
});

test('a snooze ends on its day', () => {
  expect(due({ dueDate: '2026-05-01', status: 'snoozed', snoozedUntil: '2026-06-02' }).urgency).toBe('snoozed');
  expect(due({ dueDate: '2026-05-01', status: 'snoozed', snoozedUntil: TODAY }).urgency).toBe('overdue');
});

test('a reminder by distance gets its day from recent driving', () => {
  const fuelLogs = [
    { date: '2020-01-01', odometerKm: 0 },
    { date: '2026-05-01', odometerKm: 10_000 },
    { date: '2026-05-31', odometerKm: 11_500 },
  ];
  expect(due({ dueOdometerKm: 12_500 }, fuelLogs).predictedDate).toBe('2026-06-20');
});

test("a document's expiry stands among the reminders, the most pressing first", () => {
  const records = vehicleWith({ reminders: [{ dueDate: '2026-09-01' }], documents: [{ expiresOn: '2026-06-05' }, {}] });
  expect(dueItems(records, TODAY)).toMatchObject([
    { urgency: 'soon', document: records.documents[0] },
    { urgency: 'upcoming' },
  ]);
});

describe('the next reminder', () => {
  const yearly = row('reminders', { repeatMonths: 12, repeatKm: 15_000 });

  test('counts from the completion, and keeps its id when that is corrected', () => {
    const mistaken = successorOf(yearly, { doneOn: '2026-04-20', doneOdometerKm: 618_000 }, 'km');
    const corrected = successorOf(yearly, { doneOn: '2026-04-20', doneOdometerKm: 61_800 }, 'km');
    expect(corrected).toMatchObject({
      id: mistaken.id,
      fields: { dueDate: '2027-04-20', dueOdometerKm: 76_800, status: 'active' },
    });
  });

  test("is clamped to the month's end", () => {
    const next = successorOf(
      row('reminders', { repeatMonths: 1 }),
      { doneOn: '2027-01-31', doneOdometerKm: null },
      'km',
    );
    expect(next.fields.dueDate).toBe('2027-02-28');
  });

  test('adds whole miles', () => {
    const next = successorOf(
      row('reminders', { repeatKm: toKm(5000, 'mi') }),
      { doneOn: TODAY, doneOdometerKm: toKm(45_004, 'mi') },
      'mi',
    );
    expect(fromKm(next.fields.dueOdometerKm, 'mi')).toBe(50_004);
  });

  test('does not exist without a repeat', () => {
    expect(successorOf(row('reminders'), { doneOn: TODAY, doneOdometerKm: 1 }, 'km')).toBeNull();
  });
});
