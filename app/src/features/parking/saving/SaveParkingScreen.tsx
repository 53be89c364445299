import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { NO_DETAILS, parkingDetails } from '@garage/core/parking/pin';
import { useLocationPermission } from '../../../platform/location/useLocation';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useForm } from '../../../ui/form/useForm';
import { Card, Stack } from '../../../ui/layout';
import { PermissionNotice } from '../../../ui/PermissionNotice';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { saveParking } from './actions';
import { CarParkScene } from './CarParkScene';
import { DetailFields } from './DetailFields';

export function SaveParkingScreen(): ReactNode {
  const { t } = useLingui();
  const form = useForm({ initial: NO_DETAILS, schema: parkingDetails, onSubmit: (details) => saveParking(details) });
  const screen = { title: t`Find my car`, back: '/' };

  if (useLocationPermission() === 'denied') {
    return (
      <Screen {...screen} footer={<Button label={t`Save parking`} disabled />}>
        <Invitation />
        <PermissionNotice text={t`Saving parking needs your location, to mark where the car is.`} />
      </Screen>
    );
  }
  // The form never leaves by itself: Navigate takes its place once there is a pin.
  return (
    <FormScreen {...screen} form={{ ...form, isSubmitted: false }} submitLabel={t`Save parking`}>
      <Invitation />
      <DetailFields form={form} />
    </FormScreen>
  );
}

function Invitation(): ReactNode {
  const { t } = useLingui();
  return (
    <Card gap="lg">
      <CarParkScene />
      <Stack gap="xs">
        <Text variant="heading" align="center">{t`No parking saved`}</Text>
        <Text color="muted" align="center">
          {t`Save your spot before you walk away, and an arrow will lead you back. It needs no signal and stays on this device.`}
        </Text>
      </Stack>
    </Card>
  );
}
