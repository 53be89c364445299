import { createContext, use, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { useOpenGarage, type OpenGarage } from '../../store/garage/openGarage';
import type { GarageContents } from '../../store/garage/view';
import { Afterwards } from '../../ui/Afterwards';
import { Loading } from '../../ui/states';
import { StorageRefused } from '../../ui/StorageRefused';

const GarageContext = createContext<OpenGarage | null>(null);

/** Shows its children once the garage is read. Until then it shows why not, unless it is `quiet`. */
export function GarageProvider({ quiet, children }: { quiet?: boolean; children: ReactNode }): ReactNode {
  const garage = useOpenGarage();
  if (garage === 'closed')
    return (
      !quiet && (
        <Afterwards>
          <Loading />
        </Afterwards>
      )
    );
  if (garage === 'refused') return !quiet && <StorageRefused />;
  return <GarageContext value={garage}>{children}</GarageContext>;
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
