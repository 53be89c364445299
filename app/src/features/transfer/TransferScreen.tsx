import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { vehicleName, type VehicleRecords } from '@garage/core/garage/tables';
import { useProfile } from '../../platform/session';
import { Screen } from '../../ui/Screen';
import { Loaded, Loading } from '../../ui/states';
import { OwnVehicle } from '../garage/vehicles/OwnVehicle';
import { OfferForm } from './OfferForm';
import { OutgoingOffer } from './OutgoingOffer';
import { useTransfers } from './useTransfers';

export const TransferScreen = (): ReactNode => <OwnVehicle>{(records) => <Handover records={records} />}</OwnVehicle>;

function Handover({ records }: { records: VehicleRecords }): ReactNode {
  const { t } = useLingui();
  const me = useProfile();
  // Seller and buyer often stand side by side, waiting for this screen to change.
  const transfers = useTransfers(5000);
  const latest = transfers.data?.find(({ vehicleId }) => vehicleId === records.vehicle.id);
  const mine = latest?.sender.id === me.id ? latest : undefined;

  if (transfers.data && mine?.status !== 'pending' && mine?.status !== 'accepted') {
    return <OfferForm key={mine?.id} records={records} lastOffer={mine} />;
  }
  return (
    <Screen
      title={t`Transfer ownership`}
      subtitle={vehicleName(records.vehicle)}
      back={`/vehicles/${records.vehicle.id}`}
    >
      <Loaded query={transfers}>
        {() => (mine?.status === 'pending' ? <OutgoingOffer {...mine} /> : <Loading />)}
      </Loaded>
    </Screen>
  );
}
