import { derivedId } from '../api/ids.ts';
import { addDays, addMonths, compareDays, daysBetween, type Day } from '../measures/days.ts';
import { fromKm, toKm, type DistanceUnit } from '../measures/units.ts';
import { odometerOf, outOfOrderReadings, readingsOf, type OdometerRecords, type Reading } from './odometer.ts';
import { MAX_ODOMETER_KM } from './records.ts';
import type { Fields, Reminder, Row, VehicleRecords } from './tables.ts';

const SOON = { days: 14, km: 500 };
const RECENT_DRIVING_DAYS = 180;
const FURTHEST_PREDICTION_DAYS = 3650;
const URGENCIES = ['overdue', 'due', 'soon', 'upcoming', 'snoozed'] as const;
export type Urgency = (typeof URGENCIES)[number];

type Subject = { reminder: Reminder; document?: never } | { document: Row<'documents'>; reminder?: never };

/** An open reminder, or a document's expiry. */
export type DueItem = Subject & {
  id: string;
  urgency: Urgency;
  dueDate: Day | null;
  kmLeft: number | null;
  /** When recent driving will reach the due reading. */
  predictedDate: Day | null;
};

/** What a vehicle needs, the most pressing first. */
export function dueItems(records: VehicleRecords, today: Day): DueItem[] {
  const open = records.reminders.filter(({ status }) => status !== 'done');
  const odometer = odometerOf(records);
  const pace = open.some(({ dueOdometerKm }) => dueOdometerKm !== null) ? recentPace(records) : null;

  const reminders = open.map((reminder): DueItem => {
    const { id, dueDate, dueOdometerKm, status, snoozedUntil } = reminder;
    const kmLeft = dueOdometerKm === null || odometer === null ? null : dueOdometerKm - odometer;
    const isSnoozed = status === 'snoozed' && snoozedUntil !== null && snoozedUntil > today;
    return {
      id,
      reminder,
      dueDate,
      kmLeft,
      urgency: isSnoozed ? 'snoozed' : urgencyOf(dueDate, kmLeft, today),
      predictedDate: pace && kmLeft !== null && kmLeft > 0 ? predictDay(pace, kmLeft, today) : null,
    };
  });
  const expiries = records.documents.flatMap((document): DueItem[] => {
    const { id, expiresOn: dueDate } = document;
    if (dueDate === null) return [];
    return [{ id, document, dueDate, kmLeft: null, predictedDate: null, urgency: urgencyOf(dueDate, null, today) }];
  });
  return [...reminders, ...expiries].sort(
    (a, b) =>
      URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency) ||
      compareDays(expectedDay(a) ?? '9999', expectedDay(b) ?? '9999'),
  );
}

/** The day to tell the owner: the end of a snooze, or else the sooner of the due and the predicted day. */
export function expectedDay({ urgency, reminder, dueDate, predictedDate }: DueItem): Day | null {
  if (urgency === 'snoozed') return reminder?.snoozedUntil ?? null;
  return dueDate && predictedDate && predictedDate < dueDate ? predictedDate : (dueDate ?? predictedDate);
}

export function urgencyOf(dueDate: Day | null, kmLeft: number | null, today: Day): Urgency {
  const days = dueDate === null ? Infinity : daysBetween(today, dueDate);
  const km = kmLeft ?? Infinity;
  if (days < 0 || km < 0) return 'overdue';
  if (days === 0 || km === 0) return 'due';
  return days <= SOON.days || km <= SOON.km ? 'soon' : 'upcoming';
}

interface Pace {
  last: Reading;
  kmPerDay: number;
}

function recentPace(records: OdometerRecords): Pace | null {
  const all = readingsOf(records);
  const flagged = outOfOrderReadings(all);
  const readings = all.filter(({ id }) => !flagged.has(id));
  const last = readings.reduce<Reading | null>((top, reading) => (top && top.km > reading.km ? top : reading), null);
  if (!last) return null;
  const since = addDays(last.date, -RECENT_DRIVING_DAYS);
  const earlier = readings.filter(({ date, km }) => date < last.date && km < last.km);
  const first = earlier.find(({ date }) => date >= since) ?? earlier.at(-1);
  return first ? { last, kmPerDay: (last.km - first.km) / daysBetween(first.date, last.date) } : null;
}

function predictDay({ last, kmPerDay }: Pace, kmLeft: number, today: Day): Day | null {
  const days = Math.ceil(kmLeft / kmPerDay);
  if (days > FURTHEST_PREDICTION_DAYS) return null;
  const predicted = addDays(last.date, days);
  return predicted > today ? predicted : today;
}

export const successorIdOf = (reminderId: string): string => derivedId(reminderId, 'successor');

export interface Completion {
  doneOn: Day;
  doneOdometerKm: number | null;
}

/**
 * The reminder that follows a repeating one, counted from its completion. Its id follows from the
 * completed one's, so completing on two devices, or correcting a completion, leaves one successor.
 */
export function successorOf(
  { id, vehicleId, title, repeatMonths, repeatKm, dueOdometerKm }: Fields<'reminders'> & { id: string },
  { doneOn, doneOdometerKm }: Completion,
  unit: DistanceUnit,
): { id: string; fields: Fields<'reminders'> } | null {
  const startKm = doneOdometerKm ?? dueOdometerKm;
  const nextDate = repeatMonths === null ? null : addMonths(doneOn, repeatMonths);
  const nextKm =
    repeatKm === null || startKm === null
      ? null
      : Math.min(toKm(fromKm(startKm, unit) + fromKm(repeatKm, unit), unit), MAX_ODOMETER_KM);
  if (nextDate === null && nextKm === null) return null;
  return {
    id: successorIdOf(id),
    fields: { vehicleId, title, repeatMonths, repeatKm, dueDate: nextDate, dueOdometerKm: nextKm, ...OPEN_REMINDER },
  };
}

export const OPEN_REMINDER = { status: 'active', snoozedUntil: null, doneOn: null, doneOdometerKm: null } as const;
