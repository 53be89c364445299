import { useLingui } from '@lingui/react/macro';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import FileClock from 'lucide-react-native/icons/file-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import type { MenuItem } from '../../../ui/Menu';
import { OwnVehicle } from './OwnVehicle';
import { VehicleScreen } from './VehicleScreen';

export function OwnVehicleScreen(): ReactNode {
  const { t } = useLingui();
  const menuOf = (vehicleId: string): MenuItem[] => [
    { title: t`Edit vehicle`, icon: Pencil, href: `/vehicles/${vehicleId}/edit` },
    { title: t`History dossier`, icon: FileClock, href: `/vehicles/${vehicleId}/dossier` },
    { title: t`Share garage`, icon: UsersRound, href: '/sharing' },
    { title: t`Transfer ownership`, icon: ArrowRightLeft, href: `/vehicles/${vehicleId}/transfer` },
  ];
  return <OwnVehicle>{(records) => <VehicleScreen records={records} menu={menuOf(records.vehicle.id)} />}</OwnVehicle>;
}
