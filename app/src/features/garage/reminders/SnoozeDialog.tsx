import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Reminder } from '@garage/core/garage/tables';
import { addDays, addMonths, type Day } from '@garage/core/measures/days';
import { today } from '../../../platform/today';
import { saveRecords } from '../../../store/garage/edits';
import { Dialog } from '../../../ui/Dialog';
import { format } from '../../../ui/format';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { toastError } from '../../../ui/toast';
import { useGarage } from '../GarageProvider';

export function SnoozeDialog({ reminder, onClose }: { reminder: Reminder; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const garage = useGarage();
  const choices = [
    { title: t`Until tomorrow`, until: addDays(today(), 1) },
    { title: t`For a week`, until: addDays(today(), 7) },
    { title: t`For a month`, until: addMonths(today(), 1) },
  ];

  function snooze(snoozedUntil: Day | null): Promise<void> {
    const fields = { ...reminder, snoozedUntil, status: snoozedUntil ? ('snoozed' as const) : ('active' as const) };
    return saveRecords(garage, {
      table: 'reminders',
      id: reminder.id,
      fields,
      changed: ['status', 'snoozedUntil'],
    }).then(onClose, toastError);
  }

  return (
    <Dialog title={t`Snooze`} onClose={onClose}>
      <RowGroup>
        {choices.map(({ title, until }) => (
          <ListRow key={title} title={title} subtitle={format.day(until)} onPress={() => snooze(until)} />
        ))}
        {reminder.status === 'snoozed' && <ListRow title={t`Stop snoozing`} onPress={() => snooze(null)} />}
      </RowGroup>
    </Dialog>
  );
}
