import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import { useState, type ReactNode } from 'react';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { Screen } from '../../../ui/Screen';
import { EmptyState, Loading } from '../../../ui/states';
import { useGarageContents, useVehicle } from '../GarageProvider';

interface Props {
  /** Goes on showing a vehicle that leaves the garage meanwhile, so that an open form keeps what was typed. */
  outlivesRemoval?: boolean;
  children: (records: VehicleRecords) => ReactNode;
}

/** Finds the vehicle that the route's `vehicleId` names in the owner's garage, or says that it is not there. */
export function OwnVehicle({ outlivesRemoval, children }: Props): ReactNode {
  const { t } = useLingui();
  const current = useVehicle(useLocalSearchParams<{ vehicleId: string }>().vehicleId);
  const hasSynced = useGarageContents((contents) => contents.hasSynced);
  const [first, setFirst] = useState(current);
  if (current && !first) setFirst(current);

  const records = current ?? (outlivesRemoval ? first : undefined);
  if (records) return children(records);
  return (
    <Screen title={t`Vehicle`} back="/">
      {hasSynced ? (
        <EmptyState
          icon={CarFront}
          tone="neutral"
          title={t`This vehicle is not in your garage`}
          text={t`It may have been deleted or handed to a new owner.`}
          action={{ label: t`Back to the garage`, href: '/' }}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
