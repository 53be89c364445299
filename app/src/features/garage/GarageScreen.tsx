import { useLingui } from '@lingui/react/macro';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loading } from '../../ui/states';
import { InboxButton } from '../notifications/InboxButton';
import { useIsFirstSyncing, useVehicles } from './GarageProvider';
import { AttentionBanner } from './sync/AttentionBanner';
import { useSyncSummary } from './sync/useSyncSummary';
import { VehicleCards } from './vehicles/VehicleCards';

/** `above` and `below` hold what other features add to the garage. */
export function GarageScreen({ above, below }: { above: ReactNode; below: ReactNode }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Garage`} subtitle={useSyncSummary()} width="wide" actions={<InboxButton />}>
      <AttentionBanner />
      {above}
      <OwnVehicles />
      {below}
    </Screen>
  );
}

function OwnVehicles(): ReactNode {
  const { t } = useLingui();
  const vehicles = useVehicles();
  const isFirstSyncing = useIsFirstSyncing();
  const addVehicle = { label: t`Add vehicle`, icon: Plus, href: '/vehicles/new' };

  if (vehicles.length > 0) {
    return (
      <>
        <VehicleCards vehicles={vehicles} />
        <Button variant="plain" {...addVehicle} />
      </>
    );
  }
  if (isFirstSyncing) return <Loading />;
  return (
    <EmptyState
      icon={CarFront}
      title={t`Your garage is empty`}
      text={t`Add your car to track its fuel, service, costs and papers. It all works with no signal.`}
      action={addVehicle}
    />
  );
}
