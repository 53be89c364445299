import { successorOf, type Completion } from '@garage/core/garage/reminders';
import type { Fields, VehicleRecords } from '@garage/core/garage/tables';
import type { Edit } from '../../../store/garage/edits';

type Identified = Fields<'reminders'> & { id: string };

const COMPLETION_FIELDS = ['status', 'doneOn', 'doneOdometerKm'];

/** Marks a reminder done and, if it repeats, makes the next one. */
export function completionEdits({ vehicle }: VehicleRecords, reminder: Identified, completion: Completion): Edit[] {
  const fields = { ...reminder, ...completion, status: 'done' as const };
  const done: Edit = { table: 'reminders', id: reminder.id, fields, changed: COMPLETION_FIELDS };
  const successor = successorOf(reminder, completion, vehicle.distanceUnit);
  return successor ? [done, { table: 'reminders', ...successor }] : [done];
}

/** Takes a reminder as it was before its completion. */
export const reopeningEdit = (open: Identified): Edit => ({
  table: 'reminders',
  id: open.id,
  fields: open,
  changed: COMPLETION_FIELDS,
});

/** Moves the next reminder when the completion that it counts from is corrected. */
export function correctionEdits({ vehicle, reminders }: VehicleRecords, corrected: Identified): Edit[] {
  const { doneOn, doneOdometerKm } = corrected;
  const successor = doneOn === null ? null : successorOf(corrected, { doneOn, doneOdometerKm }, vehicle.distanceUnit);
  const isOpen = reminders.some(({ id, status }) => id === successor?.id && status !== 'done');
  return successor && isOpen ? [{ table: 'reminders', ...successor, changed: ['dueDate', 'dueOdometerKm'] }] : [];
}
