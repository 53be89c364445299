import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { OPEN_REMINDER } from '@garage/core/garage/reminders';
import { DateField } from '../../../ui/form/DateField';
import { asTyped } from '../../../ui/form/FieldReader';
import { SuggestField } from '../../../ui/form/SuggestField';
import { NumberField } from '../../../ui/form/TextField';
import { format } from '../../../ui/format';
import { Columns, Section } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { offerNotifications } from '../../notifications/device';
import { lastReadingHint } from '../records/odometerRule';
import { RecordFormFrame } from '../records/RecordFormFrame';
import { useRecordForm, type RecordFormProps } from '../records/useRecordForm';
import { commonJobs } from '../service/commonJobs';
import { correctionEdits } from './completion';

const TEXTS = { never_due: msg`Give a due date, a due reading, or both.` };

export function ReminderForm(props: RecordFormProps<'reminders'>): ReactNode {
  const { t } = useLingui();
  const { records } = props;
  const draft = { ...OPEN_REMINDER, ...props.draft };
  const unit = records.vehicle.distanceUnit;

  async function onSaved(): Promise<void> {
    void offerNotifications();
    await props.onSaved?.();
  }

  const form = useRecordForm(
    { ...props, onSaved },
    {
      texts: TEXTS,
      initial: {
        title: draft.title ?? '',
        dueDate: draft.dueDate ?? '',
        dueOdometerKm: asTyped.km(draft.dueOdometerKm, unit),
        repeatMonths: asTyped.number(draft.repeatMonths),
        repeatKm: asTyped.km(draft.repeatKm, unit),
        doneOn: draft.doneOn ?? '',
        doneOdometerKm: asTyped.km(draft.doneOdometerKm, unit),
      },
      read: (values, fields) => ({
        dueDate: values.dueDate || null,
        dueOdometerKm: fields.km('dueOdometerKm', unit),
        repeatMonths: fields.number('repeatMonths'),
        repeatKm: fields.km('repeatKm', unit),
        status: draft.status,
        snoozedUntil: draft.snoozedUntil,
        doneOn: draft.status === 'done' ? values.doneOn : null,
        doneOdometerKm: fields.km('doneOdometerKm', unit),
      }),
      editsOf: (edit) => [
        edit,
        ...(edit.changed?.some((name) => name.startsWith('done'))
          ? correctionEdits(records, { ...edit.fields, id: edit.id })
          : []),
      ],
    },
  );
  const suffix = format.distanceUnit(unit);

  return (
    <RecordFormFrame form={form} {...props}>
      <SuggestField label={t`Title`} suggestions={commonJobs()} {...form.field('title')} />
      {draft.status === 'done' && (
        <Columns>
          <DateField label={t`Done on`} {...form.field('doneOn')} />
          <NumberField label={t`Done at`} suffix={suffix} {...form.field('doneOdometerKm')} />
        </Columns>
      )}
      <Columns>
        <DateField label={t`Due date`} optional {...form.field('dueDate')} />
        <NumberField
          label={t`Due reading`}
          hint={lastReadingHint(records)}
          suffix={suffix}
          {...form.field('dueOdometerKm')}
        />
      </Columns>
      <Section title={t`Repeat`}>
        <Text
          variant="caption"
          color="muted"
        >{t`The next one counts from the day and reading at which you mark this one done.`}</Text>
        <Columns>
          <NumberField label={t`Months between`} inputMode="numeric" {...form.field('repeatMonths')} />
          <NumberField label={t`Distance between`} suffix={suffix} {...form.field('repeatKm')} />
        </Columns>
      </Section>
    </RecordFormFrame>
  );
}
