import { useLingui } from '@lingui/react/macro';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { useGarageContents } from '../garage/GarageProvider';

export function ImportInvitation(): ReactNode {
  const { t } = useLingui();
  const isEmpty = useGarageContents(({ hasSynced, vehicles }) => hasSynced && vehicles.length === 0);
  return (
    isEmpty && (
      <Button variant="plain" compact icon={Upload} label={t`Bring your records from another app`} href="/import" />
    )
  );
}
