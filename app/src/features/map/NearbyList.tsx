import { useLingui } from '@lingui/react/macro';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { isPin, listNearbySpots } from '@garage/core/map/contracts';
import { contains } from '@garage/core/map/mercator';
import { useCanDrawMap } from '../../platform/map/availability';
import { useApiQuery } from '../../platform/queries';
import { Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { EmptyState, Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { OsmCredit } from '../providers/sources';
import { SpotRow } from './SpotRow';
import { REFRESH_MS, type Exploring } from './useExploring';

export function NearbyList({ exploring, onAdd }: { exploring: Exploring; onAdd: () => void }): ReactNode {
  const { t } = useLingui();
  const { origin, kinds, location, viewport, select, reveal } = exploring;
  const canDrawMap = useCanDrawMap();
  const query = useApiQuery(
    listNearbySpots,
    { query: { lat: origin.lat, lng: origin.lng, kinds } },
    { keepPrevious: true, refetchInterval: REFRESH_MS },
  );

  return (
    <Loaded query={query}>
      {(spots) => (
        <List
          items={spots}
          keyOf={({ id }) => id}
          // Moving the map sorts the list anew, so it moves only when it must.
          renderItem={(spot) => (
            <SpotRow
              spot={spot}
              from={location.fix}
              onPress={viewport && !contains(viewport.bounds, spot) ? reveal : select}
            />
          )}
          header={
            <>
              {!canDrawMap && <Notice text={t`This device cannot draw the map, so here is the list.`} />}
              <Row wrap gap="none" justify="space-between">
                <Text variant="heading" role="heading" aria-level={2}>
                  {origin === location.fix ? t`Nearest to you` : t`In this area`}
                </Text>
                <OsmCredit providers={spots.flatMap((spot) => (isPin(spot) ? [] : spot))} />
              </Row>
            </>
          }
          empty={
            <EmptyState
              icon={MapPinPlus}
              title={t`Nothing on the map yet`}
              text={t`Change the filters, or add the first pin.`}
              action={{ label: t`Add the first pin`, onPress: onAdd }}
            />
          }
        />
      )}
    </Loaded>
  );
}
