import { useLingui } from '@lingui/react/macro';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import type { Completion, DueItem } from '@garage/core/garage/reminders';
import type { Reminder } from '@garage/core/garage/tables';
import { compareDays } from '@garage/core/measures/days';
import { today, useToday } from '../../../platform/today';
import { saveRecords } from '../../../store/garage/edits';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/Button';
import { format, joined } from '../../../ui/format';
import { toast, toastError } from '../../../ui/toast';
import { figures } from '../figures';
import { useGarage } from '../GarageProvider';
import { readingText } from '../records/cells';
import { byId, RecordList, type TabProps } from '../records/RecordList';
import type { RecordLine } from '../records/RecordRow';
import { CompleteDialog } from './CompleteDialog';
import { completionEdits, reopeningEdit } from './completion';
import { dueText, dueTitle, repeatText } from './dueText';
import { SnoozeDialog } from './SnoozeDialog';
import { UrgencyBadge } from './UrgencyBadge';

export function RemindersTab({ records }: TabProps): ReactNode {
  const { t } = useLingui();
  const garage = useGarage();
  const [completing, setCompleting] = useState<Reminder>();
  const [snoozing, setSnoozing] = useState<Reminder>();
  const unit = records.vehicle.distanceUnit;
  const done = records.reminders
    .filter(({ status }) => status === 'done')
    .sort((a, b) => compareDays(b.doneOn ?? '', a.doneOn ?? ''));

  async function complete(reminder: Reminder, completion: Completion): Promise<void> {
    const edits = completionEdits(records, reminder, completion);
    await saveRecords(garage, ...edits);
    // One that has a successor is corrected in its form instead, which moves the successor too.
    if (edits.length > 1) return;
    toast(t({ message: 'Done', context: 'a completed reminder' }), {
      label: t`Undo`,
      onPress: () => saveRecords(garage, reopeningEdit(reminder)).catch(toastError),
    });
  }

  // One tap, unless the next reminder depends on today's reading.
  const markDone = (reminder: Reminder): unknown =>
    reminder.repeatKm === null
      ? complete(reminder, { doneOn: today(), doneOdometerKm: null }).catch(toastError)
      : setCompleting(reminder);

  function describeOpen(item: DueItem): RecordLine {
    const { reminder, urgency } = item;
    const [title, due, repeat] = [dueTitle(item), dueText(item, unit), reminder ? repeatText(reminder, unit) : ''];
    const badge = urgency !== 'upcoming' && <UrgencyBadge item={item} />;
    const controls = reminder && (
      <>
        {badge && (
          <IconButton
            icon={AlarmClock}
            color="muted"
            label={t`Snooze ${title}`}
            onPress={() => setSnoozing(reminder)}
          />
        )}
        <IconButton
          icon={CircleCheck}
          color="accent"
          label={t`Mark done: ${title}`}
          onPress={() => markDone(reminder)}
        />
      </>
    );
    return {
      table: reminder ? 'reminders' : 'documents',
      isMention: !reminder,
      title,
      subtitle: due,
      badge,
      controls,
      cells: [title, due, repeat, badge],
    };
  }

  function describeDone({ title, doneOn, doneOdometerKm }: Reminder): RecordLine {
    const when = joined(doneOn && format.day(doneOn), readingText(doneOdometerKm, records.vehicle));
    const badge = <Badge tone="success" label={t({ message: 'Done', context: 'a completed reminder' })} />;
    return { title, subtitle: when, badge, cells: [title, when, '', badge] };
  }

  return (
    <>
      <RecordList<DueItem | Reminder>
        records={records}
        table="reminders"
        items={[...figures.due(records, useToday()), ...done]}
        idOf={byId}
        controlCount={2}
        columns={[
          { label: t`Title`, weight: 1.4 },
          { label: t`When`, weight: 2 },
          { label: t`Repeat`, weight: 1.4 },
          { label: t`Status` },
        ]}
        describe={(item) => ('urgency' in item ? describeOpen(item) : describeDone(item))}
      />
      {completing && (
        <CompleteDialog
          title={completing.title}
          records={records}
          onComplete={(completion) => complete(completing, completion)}
          onClose={() => setCompleting(undefined)}
        />
      )}
      {snoozing && <SnoozeDialog reminder={snoozing} onClose={() => setSnoozing(undefined)} />}
    </>
  );
}
