import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { useProfile } from '../../platform/session';
import { openGarage, type OpenGarage } from '../../store/garage/openGarage';
import type { GarageContents } from '../../store/garage/view';
import { Loading } from '../../ui/states';
import { StorageRefused } from '../../ui/StorageRefused';

const GarageContext = createContext<OpenGarage | null>(null);

/** Opens the signed-in owner's garage, and shows its children once that is read. */
export function GarageProvider({ children }: { children: ReactNode }): ReactNode {
  const { email } = useProfile();
  const [garage, setGarage] = useState<OpenGarage | 'refused'>();
  useEffect(() => {
    openGarage(email).then(setGarage, (error: unknown) => {
      console.error(error);
      setGarage('refused');
    });
  }, [email]);

  if (garage === 'refused') return <StorageRefused />;
  return garage ? <GarageContext value={garage}>{children}</GarageContext> : <Loading />;
}

export function useGarage(): OpenGarage {
  const garage = use(GarageContext);
  if (!garage) throw new Error('This screen needs the garage.');
  return garage;
}

export const useGarageContents = <T,>(select: (contents: GarageContents) => T): T =>
  useStore(useGarage().contents, select);

/** The owner's vehicles with all their records, from the device. */
export const useVehicles = (): VehicleRecords[] => useGarageContents(({ vehicles }) => vehicles);

export const useVehicle = (vehicleId: string | undefined): VehicleRecords | undefined =>
  useGarageContents(({ vehicles }) => vehicles.find(({ vehicle }) => vehicle.id === vehicleId));

/** True while a new device's first sync may still bring vehicles. */
export function useIsFirstSyncing(): boolean {
  const hasSynced = useGarageContents((contents) => contents.hasSynced);
  const hasFailed = useStore(useGarage().sync.status, ({ failures }) => failures > 0);
  return !hasSynced && !hasFailed;
}
