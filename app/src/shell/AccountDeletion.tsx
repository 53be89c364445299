import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { useGarage } from '../features/garage/GarageProvider';
import { toast } from '../ui/toast';
import { clearDevice } from './clearDevice';

export function AccountDeletion(): ReactNode {
  const { t } = useLingui();
  const garage = useGarage();

  async function leave(): Promise<void> {
    router.dismissTo('/');
    await clearDevice(garage);
    toast(t`Your account has been deleted.`);
  }
  return <DeleteAccountScreen onDeleted={leave} />;
}
