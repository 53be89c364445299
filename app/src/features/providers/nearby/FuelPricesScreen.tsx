import { useLingui } from '@lingui/react/macro';
import Fuel from 'lucide-react-native/icons/fuel';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { getFuelPrices } from '@garage/core/providers/contracts';
import type { FuelGrade } from '@garage/core/providers/fuelPrices';
import { useApiQuery } from '../../../platform/queries';
import { remembered } from '../../../platform/remembered';
import { optionsOf } from '../../../ui/options';
import { Screen } from '../../../ui/Screen';
import { EmptyState, Loaded } from '../../../ui/states';
import { TabStrip } from '../../../ui/TabStrip';
import { GRADE_LABELS } from '../texts';
import { BesideMap } from './BesideMap';
import { OriginBar } from './OriginBar';
import { StationList } from './StationList';
import { useOrigin } from './useOrigin';

const useChoice = remembered<{ grade: FuelGrade }>('account', 'fuelGrade', { grade: 'regular' });

export function FuelPricesScreen(): ReactNode {
  const { t } = useLingui();
  const { grade } = useChoice();
  const origin = useOrigin();
  const query = useApiQuery(
    getFuelPrices,
    { query: { lat: 0, lng: 0, ...origin.position, grade } },
    { enabled: origin.position !== null, keepPrevious: true },
  );
  // The list may stay while the driver moves, but one grade's prices must never stand under another's name.
  const data = query.data?.stations.some((station) => station.grade !== grade) ? undefined : query.data;

  return (
    <Screen title={t`Fuel prices`} back="/map" width="wide" scroll={false}>
      <TabStrip tabs={optionsOf(GRADE_LABELS)} value={grade} onChange={(next) => useChoice.setState({ grade: next })} />
      <BesideMap origin={origin} providers={data?.stations}>
        <OriginBar origin={origin} />
        <Loaded query={{ ...query, data }}>
          {({ isInGeorgia, stations }) => {
            if (stations.length > 0) return <StationList stations={stations} />;
            return isInGeorgia ? (
              <EmptyState icon={Fuel} title={t`No prices nearby`} text={t`Try another grade or another town.`} />
            ) : (
              <EmptyState
                icon={Globe}
                tone="neutral"
                title={t`Fuel prices are not available in your region`}
                text={t`They cover Georgia only. Choose a town there to plan a trip.`}
              />
            );
          }}
        </Loaded>
      </BesideMap>
    </Screen>
  );
}
