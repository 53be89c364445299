import type { ReactNode } from 'react';
import { getVehiclePast } from '@garage/core/dossier/contracts';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { useApiQuery } from '../../platform/queries';
import { SharedVehicle } from '../sharing/SharedVehicle';
import { DossierOfRecords } from './DossierOfRecords';

export const SharedDossierScreen = (): ReactNode => (
  <SharedVehicle>{(records) => <SharedDossier records={records} />}</SharedVehicle>
);

function SharedDossier({ records }: { records: VehicleRecords }): ReactNode {
  const { data, isLoading } = useApiQuery(getVehiclePast, { params: { vehicleId: records.vehicle.id } });
  return <DossierOfRecords records={records} past={data} isLoading={isLoading} />;
}
