import * as fc from 'fast-check';
import { localMoment, localTimeOf } from '../measures/localTime.ts';
import { ALL_DAY, everyDay, openingAt } from '../providers/hours.ts';
import { readOsmHours } from '../providers/osmHours.ts';
import { freeSlots } from './slots.ts';

const MONDAY = '2027-03-01';
const at = (time) => localMoment(MONDAY, time);
const LONG_BEFORE = new Date('2027-02-20');

const startsOf = (hours, { durationMin = 60, now = LONG_BEFORE, ...diary } = {}) =>
  freeSlots(
    { hours: readOsmHours(hours), bays: 1, slotStepMin: 60, taken: [], ...diary },
    MONDAY,
    durationMin,
    now,
  ).map(({ start }) => localTimeOf(new Date(start)));

test('a visit starts from opening time, and ends by lunch or closing', () => {
  expect(startsOf('Mo 09:30-12:00,14:00-16:00')).toEqual(['09:30', '10:30', '14:00', '15:00']);
  expect(startsOf('Tu-Su 09:00-18:00')).toEqual([]);
});

test('hours and visits can run past midnight', () => {
  expect(startsOf('Su 22:00-02:00')).toEqual(['00:00', '01:00']);
  expect(startsOf('24/7', { slotStepMin: 15, durationMin: 120 })).toHaveLength(96);
});

test('the first slot is a full hour away', () => {
  expect(startsOf('09:00-12:00', { now: new Date(at('09:00')) })).toEqual(['10:00', '11:00']);
  expect(startsOf('09:00-12:00', { now: new Date(at('09:00') + 1) })).toEqual(['11:00']);
});

test('a visit in a bay that was given up still takes a place', () => {
  const taken = [{ bay: 2, start: at('10:00'), end: at('11:00') }];
  expect(startsOf('09:00-12:00', { taken })).toEqual(['09:00', '11:00']);
});

test('whatever is booked from the free slots stays within the hours and never shares a bay', () => {
  const hour = fc.nat(23).map((value) => `${String(value).padStart(2, '0')}:00`);
  const period = fc.oneof(fc.constant(ALL_DAY), fc.record({ opens: hour, closes: hour }));
  const wishes = fc.array(fc.tuple(fc.integer({ min: 5, max: 720 }), fc.nat()), { maxLength: 12 });
  fc.assert(
    fc.property(period, fc.integer({ min: 1, max: 3 }), wishes, (open, bays, wished) => {
      const diary = { hours: everyDay([open]), bays, slotStepMin: 30, taken: [] };
      for (const [durationMin, pick] of wished) {
        const slots = freeSlots(diary, MONDAY, durationMin, LONG_BEFORE);
        const slot = slots[pick % slots.length];
        if (!slot) continue;
        const { isOpen, until } = openingAt(diary.hours, new Date(slot.start));
        expect(isOpen && (until === null || Date.parse(until) >= slot.end) && slot.bay <= bays).toBe(true);
        expect(
          diary.taken.filter(({ bay, start, end }) => bay === slot.bay && start < slot.end && slot.start < end),
        ).toEqual([]);
        diary.taken.push(slot);
      }
    }),
    { seed: 6, numRuns: 100 },
  );
});
