import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { today } from '../../../platform/today';
import { DateField } from '../../../ui/form/DateField';
import { MoneyField } from '../../../ui/form/MoneyField';
import { TextField } from '../../../ui/form/TextField';
import { RecordFormFrame } from '../records/RecordFormFrame';
import { initialPrice, useRecordForm, type RecordFormProps } from '../records/useRecordForm';

export function ModForm(props: RecordFormProps<'modifications'>): ReactNode {
  const { t } = useLingui();
  const { title = '', date = today(), notes = '' } = props.draft;
  const form = useRecordForm(props, {
    initial: { title, date, notes, ...initialPrice(props.draft, props.records) },
    read: ({ currency }, fields) => ({ costMinor: fields.minor('costMinor', currency) }),
  });

  return (
    <RecordFormFrame form={form} {...props}>
      <TextField label={t`Title`} {...form.field('title')} />
      <DateField label={t`Date`} {...form.field('date')} />
      <MoneyField label={t`Cost`} currency={form.field('currency')} {...form.field('costMinor')} />
      <TextField label={t`Notes`} multiline {...form.field('notes')} />
    </RecordFormFrame>
  );
}
