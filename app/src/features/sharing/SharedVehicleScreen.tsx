import { useLingui } from '@lingui/react/macro';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import { VehicleScreen } from '../garage/vehicles/VehicleScreen';
import { SharedVehicle } from './SharedVehicle';

export function SharedVehicleScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <SharedVehicle>
      {(records) => (
        <VehicleScreen
          records={records}
          menu={[{ title: t`History dossier`, icon: FileClock, href: `/shared/${records.vehicle.id}/dossier` }]}
        />
      )}
    </SharedVehicle>
  );
}
