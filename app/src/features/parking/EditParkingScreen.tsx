import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { parkingDetails, type ParkingPin } from '@garage/core/parking/pin';
import { amendPin } from '../../store/parking/savedPin';
import { FormScreen } from '../../ui/form/FormScreen';
import { useForm } from '../../ui/form/useForm';
import { DetailFields } from './saving/DetailFields';
import { WithPin } from './WithPin';

export const EditParkingScreen = (): ReactNode => (
  <WithPin>{(pin) => (pin ? <DetailsForm key={pin.id} pin={pin} /> : <Redirect href="/parking" />)}</WithPin>
);

function DetailsForm({ pin: { id, floor, spot, note } }: { pin: ParkingPin }): ReactNode {
  const { t } = useLingui();
  const form = useForm({
    initial: { floor, spot, note },
    schema: parkingDetails,
    onSubmit: (details) => amendPin(id, details),
  });
  return (
    <FormScreen form={form} title={t`Where you parked`} back="/parking">
      <DetailFields form={form} />
    </FormScreen>
  );
}
