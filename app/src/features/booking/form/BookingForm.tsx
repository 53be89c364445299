import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { bookVisit, getSlots, MAX_NOTE_LENGTH } from '@garage/core/booking/contracts';
import type { Vehicle } from '@garage/core/garage/tables';
import type { ProviderPage } from '@garage/core/providers/listing';
import { api } from '../../../platform/api';
import { newId } from '../../../platform/ids';
import { refresh } from '../../../platform/queries';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SelectField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { useForm } from '../../../ui/form/useForm';
import { joined } from '../../../ui/format';
import { toast } from '../../../ui/toast';
import { useGarage } from '../../garage/GarageProvider';
import { vehicleOption } from '../../garage/vehicles/vehicleOption';
import { offerNotifications } from '../../notifications/device';
import { useBookingWish } from '../../providers/bookingWish';
import { providerName } from '../../providers/kinds';
import { durationText, priceFromText } from '../../providers/texts';
import { BOOKING_TEXTS } from '../texts';
import { SlotField } from './SlotField';

const wishedOrFirst = (choices: { id: string }[], wished?: string): string =>
  (choices.find(({ id }) => id === wished) ?? choices[0])?.id ?? '';

export function BookingForm({ provider, vehicles }: { provider: ProviderPage; vehicles: Vehicle[] }): ReactNode {
  const { t } = useLingui();
  const { sync } = useGarage();
  const wish = useBookingWish();
  const [id] = useState(newId);

  const form = useForm({
    initial: {
      serviceId: wishedOrFirst(provider.catalog, wish.serviceId),
      vehicleId: wishedOrFirst(vehicles, wish.vehicleId),
      slotStart: '',
      note: wish.note?.slice(0, MAX_NOTE_LENGTH) ?? '',
    },
    schema: bookVisit.body,
    texts: BOOKING_TEXTS,
    read(values, fields) {
      if (!values.slotStart) fields.fail('slotStart', t`Choose a time.`);
      return { ...values, id, providerId: provider.id };
    },
    async onSubmit(body) {
      // The server may not have the vehicle yet.
      await sync.syncNow();
      await api.call(bookVisit, { body }).finally(() => void refresh(getSlots));
      void offerNotifications();
    },
  });
  const { serviceId } = form.values;
  const service = provider.catalog.find((item) => item.id === serviceId);

  function finish(): void {
    router.replace('/appointments');
    toast(t`Request sent. You will be told when it is answered.`);
  }

  return (
    <FormScreen
      form={form}
      title={t`Book a visit`}
      subtitle={providerName(provider)}
      back={`/providers/${provider.id}`}
      submitLabel={t`Request booking`}
      onDone={finish}
    >
      <SelectField
        label={t({ message: 'Service', context: "an item of a provider's catalog" })}
        hint={service && joined(priceFromText(service), durationText(service.durationMin))}
        options={provider.catalog.map((item) => ({ value: item.id, label: item.name }))}
        value={serviceId}
        onChange={(next) => {
          form.field('serviceId').onChange(next);
          // A longer job may not fit the chosen time.
          form.field('slotStart').onChange('');
        }}
      />
      <SelectField label={t`Vehicle`} options={vehicles.map(vehicleOption)} {...form.field('vehicleId')} />
      <SlotField providerId={provider.id} serviceId={serviceId} {...form.field('slotStart')} />
      <TextField
        label={t`Note`}
        hint={t`The provider sees this, your username, and the vehicle's model and plate.`}
        multiline
        {...form.field('note')}
      />
    </FormScreen>
  );
}
