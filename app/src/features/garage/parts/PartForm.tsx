import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { DateField } from '../../../ui/form/DateField';
import { MoneyField } from '../../../ui/form/MoneyField';
import { TextField } from '../../../ui/form/TextField';
import { RecordFormFrame } from '../records/RecordFormFrame';
import { initialPrice, useRecordForm, type RecordFormProps } from '../records/useRecordForm';

export function PartForm(props: RecordFormProps<'parts'>): ReactNode {
  const { t } = useLingui();
  const { name = '', partNumber = '', installedOn, source = 'manual', notes = '' } = props.draft;
  const form = useRecordForm(props, {
    initial: {
      name,
      partNumber,
      source,
      notes,
      installedOn: installedOn ?? '',
      ...initialPrice(props.draft, props.records),
    },
    read: (values, fields) => ({
      installedOn: values.installedOn || null,
      costMinor: fields.minor('costMinor', values.currency),
    }),
  });

  return (
    <RecordFormFrame form={form} {...props}>
      <TextField label={t`Name`} {...form.field('name')} />
      <TextField label={t`Part number`} autoCapitalize="characters" autoCorrect={false} {...form.field('partNumber')} />
      <DateField
        label={t`Installed on`}
        hint={t`Leave it empty until the part is fitted. Its cost counts from that day.`}
        optional
        {...form.field('installedOn')}
      />
      <MoneyField label={t`Cost`} currency={form.field('currency')} {...form.field('costMinor')} />
      <TextField label={t`Notes`} multiline {...form.field('notes')} />
    </RecordFormFrame>
  );
}
