import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { getMapArea, isPin, listNearbySpots, type Cluster, type Spot } from '@garage/core/map/contracts';
import { refresh, useApiQuery } from '../../platform/queries';
import { IconButton } from '../../ui/Button';
import { Row, RowGroup, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { PinDetails } from '../pins/PinDetails';
import { ProviderDetails } from './ProviderDetails';
import { SpotIcon } from './SpotIcon';
import { SpotRow } from './SpotRow';
import { spotCaption, spotName } from './spots';
import type { Exploring } from './useExploring';

interface Props {
  exploring: Exploring;
}

/** The sheet for whatever is selected. */
export function Selection({ exploring }: Props): ReactNode {
  const { t } = useLingui();
  const { selected, select, location } = exploring;
  if (!selected) return null;

  const spot: Spot | null = 'id' in selected ? selected : null;
  const count = 'count' in selected ? selected.count : 1;
  const title = spot ? spotName(spot) : plural(count, { one: '# place', other: '# places' });
  const close = (): void => select(null);

  function onRemoved(): void {
    close();
    void refresh(getMapArea, listNearbySpots);
  }

  return (
    <Sheet label={title} onClose={close}>
      <Row>
        {spot && <SpotIcon kind={spot.kind} />}
        <Stack gap="none" grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {spot && (
            <Text variant="caption" color="muted">
              {spotCaption(spot, location.fix)}
            </Text>
          )}
        </Stack>
        <IconButton icon={X} label={t`Close`} onPress={close} />
      </Row>
      {'count' in selected ? (
        <ClusterMembers cluster={selected} exploring={exploring} />
      ) : isPin(selected) ? (
        <PinDetails key={selected.id} pin={selected} onRemoved={onRemoved} />
      ) : (
        <ProviderDetails provider={selected} />
      )}
    </Sheet>
  );
}

function ClusterMembers({
  cluster: { lat, lng, count },
  exploring: { kinds, location, select },
}: Props & { cluster: Cluster }): ReactNode {
  return (
    <Loaded query={useApiQuery(listNearbySpots, { query: { lat, lng, kinds } })}>
      {(spots) => (
        <RowGroup>
          {spots.slice(0, count).map((spot) => (
            <SpotRow key={spot.id} spot={spot} from={location.fix} onPress={select} />
          ))}
        </RowGroup>
      )}
    </Loaded>
  );
}
