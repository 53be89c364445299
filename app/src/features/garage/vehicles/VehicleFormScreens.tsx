import type { ReactNode } from 'react';
import { useRefusedRecord } from '../sync/useRefusedRecord';
import { OwnVehicle } from './OwnVehicle';
import { VehicleForm } from './VehicleForm';

export function AddVehicleScreen(): ReactNode {
  const { refused, settle } = useRefusedRecord();
  return <VehicleForm draft={refused ?? {}} onSaved={settle} />;
}

export const EditVehicleScreen = (): ReactNode => (
  <OwnVehicle outlivesRemoval>{(records) => <VehicleForm draft={records.vehicle} records={records} />}</OwnVehicle>
);
