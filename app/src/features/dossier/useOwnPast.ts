import { useEffect } from 'react';
import { getVehiclePast } from '@garage/core/dossier/contracts';
import type { VehiclePast } from '@garage/core/dossier/schemas';
import type { Vehicle } from '@garage/core/garage/tables';
import { useApiQuery } from '../../platform/queries';
import { remembered } from '../../platform/remembered';
import { useVehicles } from '../garage/GarageProvider';

const useKeptPasts = remembered<Partial<Record<string, VehiclePast>>>('account', 'vehiclePasts', {});

/** What the server knows of the owner's vehicle. Its last answer is kept, so that the dossier is whole offline. */
export function useOwnPast({ id: vehicleId, receivedAt }: Vehicle): {
  past: VehiclePast | undefined;
  isLoading: boolean;
} {
  const vehicles = useVehicles();
  const kept = useKeptPasts((pasts) => pasts[vehicleId]);
  const { data, isLoading } = useApiQuery(
    getVehiclePast,
    { params: { vehicleId } },
    // A record that was deleted just before is sent, and so counted, only once its Undo has lapsed.
    { enabled: Boolean(receivedAt), refetchInterval: 10_000 },
  );

  useEffect(() => {
    if (!data) return;
    const pasts = { ...useKeptPasts.getState(), [vehicleId]: data };
    useKeptPasts.setState(Object.fromEntries(vehicles.map(({ vehicle: { id } }) => [id, pasts[id]])), true);
  }, [data, vehicleId, vehicles]);

  return { past: data ?? kept, isLoading };
}
