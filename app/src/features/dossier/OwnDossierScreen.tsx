import type { ReactNode } from 'react';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { OwnVehicle } from '../garage/vehicles/OwnVehicle';
import { DossierOfRecords } from './DossierOfRecords';
import { useOwnPast } from './useOwnPast';

export const OwnDossierScreen = (): ReactNode => (
  <OwnVehicle>{(records) => <OwnDossier records={records} />}</OwnVehicle>
);

const OwnDossier = ({ records }: { records: VehicleRecords }): ReactNode => (
  <DossierOfRecords records={records} {...useOwnPast(records.vehicle)} />
);
