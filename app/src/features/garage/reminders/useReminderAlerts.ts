import { useLingui } from '@lingui/react';
import { useEffect } from 'react';
import { expectedDay } from '@garage/core/garage/reminders';
import { vehicleName, type VehicleRecords } from '@garage/core/garage/tables';
import { dayOf } from '@garage/core/measures/days';
import { scheduleOnly, type LocalNotification } from '../../../platform/notifications';
import { useToday } from '../../../platform/today';
import { useNotificationPermission, useReminderToggle } from '../../notifications/device';
import { figures } from '../figures';
import { useVehicles } from '../GarageProvider';
import { tabHref } from '../kinds';
import { dueTitle } from './dueText';

// iOS keeps 64 local notifications and drops the rest in silence.
const MOST_SCHEDULED = 60;
const SETTLE_MS = 500;

function soonestAlerts(vehicles: VehicleRecords[], now: Date): LocalNotification[] {
  const alerts = vehicles.flatMap((records) =>
    figures.due(records, dayOf(now)).flatMap((item) => {
      // A predicted day adds to the due date's alert. Only a snooze silences that.
      const days = new Set(
        [expectedDay(item), item.dueDate].filter((day) => day !== null && day >= (expectedDay(item) ?? '')),
      );
      return [...days].map((day) => ({
        at: new Date(`${day}T09:00:00`),
        title: dueTitle(item),
        body: vehicleName(records.vehicle),
        route: tabHref(records.vehicle.id, 'reminders'),
      }));
    }),
  );
  return alerts
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MOST_SCHEDULED);
}

/** Keeps the phone's 09:00 alerts in step with the garage: on opening, and after each edit or sync. */
export function useReminderAlerts(): void {
  const vehicles = useVehicles();
  const today = useToday();
  const { locale } = useLingui().i18n;
  const { isOn } = useReminderToggle();
  const isAllowed = useNotificationPermission() === 'granted';

  useEffect(() => {
    if (!isAllowed) return;
    const timer = setTimeout(() => void scheduleOnly(isOn ? soonestAlerts(vehicles, new Date()) : []), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [vehicles, today, locale, isOn, isAllowed]);
}
