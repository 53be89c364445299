import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { completeVisit, type AgendaEntry } from '@garage/core/booking/contracts';
import { api } from '../../../platform/api';
import { asTyped } from '../../../ui/form/FieldReader';
import { FormScreen } from '../../../ui/form/FormScreen';
import { MoneyField } from '../../../ui/form/MoneyField';
import { NumberField, TextField } from '../../../ui/form/TextField';
import { useForm } from '../../../ui/form/useForm';
import { format, joined } from '../../../ui/format';
import { Columns } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Loaded } from '../../../ui/states';
import { BOOKING_TEXTS } from '../texts';
import { useAgenda } from './useAgenda';

export function CompletionScreen(): ReactNode {
  const { t } = useLingui();
  const { providerId, appointmentId } = useLocalSearchParams<{ providerId: string; appointmentId: string }>();
  const query = useAgenda();
  const back = `/business/${providerId}`;
  const confirmed = query.data?.visits.find(({ id, status }) => id === appointmentId && status === 'confirmed');
  // Once open, the form outlives a change of status, so that nothing typed is lost.
  const [visit, setVisit] = useState(confirmed);
  if (confirmed && !visit) setVisit(confirmed);

  if (visit) return <CompletionForm visit={visit} back={back} />;
  return (
    <Screen title={t`Complete visit`} back={back}>
      <Loaded query={query}>{() => <Notice tone="warning" text={t(BOOKING_TEXTS.status_changed)} />}</Loaded>
    </Screen>
  );
}

function CompletionForm({ visit, back }: { visit: AgendaEntry; back: string }): ReactNode {
  const { t } = useLingui();
  const { id, serviceName, priceFromMinor, currency, distanceUnit } = visit;
  const form = useForm({
    initial: {
      title: serviceName,
      odometerKm: '',
      costMinor: asTyped.minor(priceFromMinor, currency),
      currency,
      notes: '',
    },
    schema: completeVisit.body,
    texts: BOOKING_TEXTS,
    read: (values, fields) => ({
      ...values,
      odometerKm: fields.km('odometerKm', distanceUnit),
      costMinor: fields.minor('costMinor', values.currency),
    }),
    onSubmit: (body) => api.call(completeVisit, { params: { appointmentId: id }, body }),
  });
  return (
    <FormScreen
      form={form}
      title={t`Complete visit`}
      subtitle={joined(visit.vehicleName, visit.plate)}
      back={back}
      submitLabel={t`Complete visit`}
    >
      <Notice
        text={t`This goes into the owner's garage as a record confirmed by you. You cannot change it afterwards.`}
      />
      <TextField label={t`Work done`} {...form.field('title')} />
      <Columns>
        <NumberField label={t`Odometer`} suffix={format.distanceUnit(distanceUnit)} {...form.field('odometerKm')} />
        <MoneyField label={t`Price`} currency={form.field('currency')} {...form.field('costMinor')} />
      </Columns>
      <TextField label={t`Notes`} multiline {...form.field('notes')} />
    </FormScreen>
  );
}
