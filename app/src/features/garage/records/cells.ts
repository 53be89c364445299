import type { Vehicle } from '@garage/core/garage/tables';
import { compareDays, type Day } from '@garage/core/measures/days';
import { format } from '../../../ui/format';

/** Nothing for a record with no price. A price of zero is shown. */
export const costText = ({ costMinor, currency }: { costMinor: number | null; currency: string }): string =>
  costMinor === null ? '' : format.money(costMinor, currency);

export const readingText = (km: number | null, { distanceUnit }: Vehicle): string =>
  km === null ? '' : format.odometer(km, distanceUnit);

export const newestFirst = <Dated extends { date: Day; receivedAt: string | null }>(records: Dated[]): Dated[] =>
  [...records]
    .reverse()
    .sort((a, b) => compareDays(b.date, a.date) || compareDays(b.receivedAt ?? 'unsent', a.receivedAt ?? 'unsent'));
