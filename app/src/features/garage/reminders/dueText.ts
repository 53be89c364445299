import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import type { DueItem } from '@garage/core/garage/reminders';
import type { Reminder } from '@garage/core/garage/tables';
import type { DistanceUnit } from '@garage/core/measures/units';
import { format, joined } from '../../../ui/format';
import { DOCUMENT_LABELS } from '../labels';

export function dueTitle({ reminder, document }: DueItem): string {
  if (reminder) return reminder.title;
  const name = document.title || i18n._(DOCUMENT_LABELS[document.type]);
  return t`Renew: ${name}`;
}

/** When it is due: the day, the distance left, and the day that the distance points to. */
export function dueText({ dueDate, kmLeft, predictedDate, reminder }: DueItem, unit: DistanceUnit): string {
  const dueKm = reminder?.dueOdometerKm ?? null;
  const distance = format.odometer(Math.abs(kmLeft ?? dueKm ?? 0), unit);
  const day = predictedDate && format.day(predictedDate);
  return joined(
    dueDate && format.day(dueDate),
    dueKm !== null && (kmLeft === null ? t`at ${distance}` : kmLeft < 0 ? t`${distance} over` : t`${distance} left`),
    day && t`around ${day}`,
  );
}

export function repeatText({ repeatMonths, repeatKm }: Reminder, unit: DistanceUnit): string {
  const distance = repeatKm !== null && format.odometer(repeatKm, unit);
  return joined(
    repeatMonths !== null && plural(repeatMonths, { one: 'every # month', other: 'every # months' }),
    distance && t`every ${distance}`,
  );
}
