import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { today } from '../../../platform/today';
import { DateField } from '../../../ui/form/DateField';
import { asTyped } from '../../../ui/form/FieldReader';
import { MoneyField } from '../../../ui/form/MoneyField';
import { SuggestField } from '../../../ui/form/SuggestField';
import { NumberField, TextField } from '../../../ui/form/TextField';
import { format } from '../../../ui/format';
import { Columns } from '../../../ui/layout';
import { lastReadingHint, odometerRule } from '../records/odometerRule';
import { RecordFormFrame } from '../records/RecordFormFrame';
import { initialPrice, useRecordForm, type RecordFormProps } from '../records/useRecordForm';
import { commonJobs } from './commonJobs';

export function ServiceForm(props: RecordFormProps<'serviceRecords'>): ReactNode {
  const { t } = useLingui();
  const { id, draft, records } = props;
  const unit = records.vehicle.distanceUnit;
  const { date = today(), title = '', workshop = '', notes = '' } = draft;
  const form = useRecordForm(props, {
    initial: {
      date,
      title,
      workshop,
      notes,
      odometerKm: asTyped.km(draft.odometerKm, unit),
      ...initialPrice(draft, records),
    },
    read: ({ currency }, fields) => ({
      odometerKm: fields.km('odometerKm', unit),
      costMinor: fields.minor('costMinor', currency),
    }),
    check: odometerRule(id, records),
  });

  return (
    <RecordFormFrame form={form} {...props}>
      <SuggestField label={t`Work done`} suggestions={commonJobs()} {...form.field('title')} />
      <DateField label={t`Date`} {...form.field('date')} />
      <Columns>
        <NumberField
          label={t`Odometer`}
          hint={lastReadingHint(records)}
          suffix={format.distanceUnit(unit)}
          {...form.field('odometerKm')}
        />
        <MoneyField label={t`Cost`} currency={form.field('currency')} {...form.field('costMinor')} />
      </Columns>
      <TextField label={t`Workshop`} {...form.field('workshop')} />
      <TextField label={t`Notes`} multiline {...form.field('notes')} />
    </RecordFormFrame>
  );
}
