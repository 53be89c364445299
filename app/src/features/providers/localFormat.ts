import { format as formatDate } from 'date-fns/format';
import { addDays, noonOf, type Day } from '@garage/core/measures/days';
import type { Instant } from '@garage/core/measures/time';
import { localDayOf, localTimeOf } from '@garage/core/measures/localTime';

const A_MONDAY = '2024-01-01';

export const dayText = (day: Day, pattern = 'EEE d MMM'): string => formatDate(noonOf(day), pattern);

export const weekdayName = (weekday: number, pattern = 'EEEE'): string => dayText(addDays(A_MONDAY, weekday), pattern);

/** On the provider's clock, whichever zone the device is set to. */
export const localDayAndTime = (moment: Instant): string => `${dayText(localDayOf(moment))}, ${localTimeOf(moment)}`;
