import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { ParkingPin } from '@garage/core/parking/pin';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/states';
import { StorageRefused } from '../../ui/StorageRefused';
import { useParking } from './useParking';

/** Shows a screen once it is known whether there is a pin. */
export function WithPin({ children }: { children: (pin: ParkingPin | null) => ReactNode }): ReactNode {
  const { t } = useLingui();
  const { status, pin } = useParking();
  if (status === 'open') return children(pin);
  return (
    <Screen title={t`Find my car`} back="/">
      {status === 'refused' ? <StorageRefused /> : <Loading />}
    </Screen>
  );
}
