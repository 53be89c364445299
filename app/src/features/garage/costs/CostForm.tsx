import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { today } from '../../../platform/today';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { DateField } from '../../../ui/form/DateField';
import { MoneyField } from '../../../ui/form/MoneyField';
import { TextField } from '../../../ui/form/TextField';
import { optionsOf } from '../../../ui/options';
import { CATEGORY_LABELS } from '../labels';
import { RecordFormFrame } from '../records/RecordFormFrame';
import { initialPrice, useRecordForm, type RecordFormProps } from '../records/useRecordForm';

export function CostForm(props: RecordFormProps<'costs'>): ReactNode {
  const { t } = useLingui();
  const { category = 'other', title = '', date = today(), notes = '' } = props.draft;
  const form = useRecordForm(props, {
    initial: { category, title, date, notes, ...initialPrice(props.draft, props.records) },
    read: ({ currency }, fields) => ({ costMinor: fields.minor('costMinor', currency) }),
  });

  return (
    <RecordFormFrame form={form} {...props}>
      <MoneyField
        label={t`Amount`}
        autoFocus={props.isNew}
        currency={form.field('currency')}
        {...form.field('costMinor')}
      />
      <ChoiceField label={t`Category`} options={optionsOf(CATEGORY_LABELS)} {...form.field('category')} />
      <TextField label={t`Title`} {...form.field('title')} />
      <DateField label={t`Date`} {...form.field('date')} />
      <TextField label={t`Notes`} multiline {...form.field('notes')} />
    </RecordFormFrame>
  );
}
