import { msg, t } from '@lingui/core/macro';
import { format as formatDate } from 'date-fns/format';
import type { Message } from '@garage/core/chat/contracts';
import { dayOf, daysBetween, type Day } from '@garage/core/measures/days';
import type { Instant } from '@garage/core/measures/time';
import { today } from '../../platform/today';
import type { ErrorTexts } from '../../ui/errorText';
import { format } from '../../ui/format';

export const sendingTexts: ErrorTexts = {
  rate_limited: msg`You are sending too fast. Wait a minute.`,
  not_found: msg`You are no longer in this chat.`,
};

export const summaryOf = ({ isRemoved, text }: Message): string =>
  isRemoved ? t`Message removed` : text || t`Shared location`;

export function dayHeading(day: Day): string {
  const age = daysBetween(day, today());
  return age === 0 ? t`Today` : age === 1 ? t`Yesterday` : format.day(day);
}

/** As briefly as is unambiguous: a time, a weekday or a date. */
export function lastActive(instant: Instant): string {
  const age = daysBetween(dayOf(new Date(instant)), today());
  if (age <= 0) return format.time(instant);
  return formatDate(new Date(instant), age < 7 ? 'EEE' : age < 330 ? 'd MMM' : 'd MMM yyyy');
}
