import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { recordSchemas } from '@garage/core/garage/records';
import type { Completion } from '@garage/core/garage/reminders';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { day } from '@garage/core/measures/days';
import { today } from '../../../platform/today';
import { Dialog } from '../../../ui/Dialog';
import { DateField } from '../../../ui/form/DateField';
import { asTyped } from '../../../ui/form/FieldReader';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { NumberField } from '../../../ui/form/TextField';
import { useForm } from '../../../ui/form/useForm';
import { format } from '../../../ui/format';
import { figures } from '../figures';

const schema = z.object({ doneOn: day, doneOdometerKm: recordSchemas.reminders.shape.doneOdometerKm.unwrap() });

interface Props {
  title: string;
  records: VehicleRecords;
  onComplete: (completion: Completion) => Promise<void>;
  onClose: () => void;
}

/** Asks for the reading that the next reminder will count from. */
export function CompleteDialog({ title, records, onComplete, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const unit = records.vehicle.distanceUnit;
  const form = useForm({
    initial: { doneOn: today(), doneOdometerKm: asTyped.km(figures.odometer(records), unit) },
    schema,
    read: ({ doneOn }, fields) => ({ doneOn, doneOdometerKm: fields.km('doneOdometerKm', unit) }),
    check({ doneOn }, fields) {
      if (doneOn > today()) fields.fail('doneOn', t`This date is in the future.`);
    },
    onSubmit: (completion) => onComplete(completion).then(onClose),
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <DateField label={t`Done on`} {...form.field('doneOn')} />
      <NumberField label={t`Done at`} suffix={format.distanceUnit(unit)} {...form.field('doneOdometerKm')} />
      <SubmitButton form={form} label={t`Mark done`} />
    </Dialog>
  );
}
