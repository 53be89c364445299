import { openingAt } from './hours.ts';
import { readOsmHours } from './osmHours.ts';

// 1 March 2027 is a Monday.
const inTbilisi = (day, time) => new Date(`2027-03-0${day}T${time}+04:00`);

test.each([
  ['Mo-Fr 09:00-18:00', [1, '09:00'], true, [1, '18:00']],
  ['Mo-Fr 09:00-18:00', [5, '18:00'], false, [8, '09:00']],
  ['Mo-Su 09:00-13:00,14:00-18:00', [2, '13:30'], false, [2, '14:00']],
  ['Sa-Mo 20:00-02:00', [2, '01:00'], true, [2, '02:00']],
  ['9:00 - 20:00; Su off; PH off', [7, '12:00'], false, [8, '09:00']],
  ['Mo-Fr 00:00-24:00', [3, '03:00'], true, [6, '00:00']],
  ['Mo 09:00-10:00', [1, '11:00'], false, [8, '09:00']],
  ['24/7', [1, '00:00'], true, null],
  ['PH,Mo-Su 00:00-24:00+', [7, '23:59'], true, null],
  ['off', [1, '12:00'], false, null],
])('with the hours %s, at %j open is %s until %j', (hours, now, isOpen, until) => {
  expect(openingAt(readOsmHours(hours), inTbilisi(...now))).toEqual({
    isOpen,
    until: until && inTbilisi(...until).toISOString(),
  });
});

test.each([
  '',
  '"ask"',
  'sunrise-sunset',
  'Apr-Oct 09:00-18:00',
  'Mo-Sa 10:00 - 7:00, Su off',
  'Mo 09:00-25:00',
  'Mo-Fr',
])('the hours %j are not guessed at', (written) => expect(readOsmHours(written)).toBeNull());
