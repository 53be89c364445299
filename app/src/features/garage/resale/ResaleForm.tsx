import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { today } from '../../../platform/today';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { DateField } from '../../../ui/form/DateField';
import { asTyped } from '../../../ui/form/FieldReader';
import { MoneyField } from '../../../ui/form/MoneyField';
import { TextField } from '../../../ui/form/TextField';
import { optionsOf } from '../../../ui/options';
import { figures } from '../figures';
import { CONDITION_LABELS } from '../labels';
import { newestFirst } from '../records/cells';
import { RecordFormFrame } from '../records/RecordFormFrame';
import { useRecordForm, type RecordFormProps } from '../records/useRecordForm';

export function ResaleForm(props: RecordFormProps<'resaleEntries'>): ReactNode {
  const { t } = useLingui();
  const { draft, records } = props;
  // A new entry is usually a new price for the same description.
  const {
    condition = 'good',
    notes = '',
    currency = figures.lastCurrency(records),
  } = { ...newestFirst(records.resaleEntries)[0], ...draft };
  const form = useRecordForm(props, {
    initial: {
      date: draft.date ?? today(),
      condition,
      notes,
      currency,
      askingPriceMinor: asTyped.minor(draft.askingPriceMinor, currency),
    },
    read: (values, fields) => ({ askingPriceMinor: fields.minor('askingPriceMinor', values.currency) }),
  });

  return (
    <RecordFormFrame form={form} {...props}>
      <MoneyField label={t`Asking price`} currency={form.field('currency')} {...form.field('askingPriceMinor')} />
      <ChoiceField label={t`Condition`} options={optionsOf(CONDITION_LABELS)} {...form.field('condition')} />
      <DateField label={t`Date`} {...form.field('date')} />
      <TextField label={t`Notes`} hint={t`What a buyer should know`} multiline {...form.field('notes')} />
    </RecordFormFrame>
  );
}
