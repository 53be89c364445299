import type { ReactNode } from 'react';
import { isPin, type Spot } from '@garage/core/map/contracts';
import type { Position } from '@garage/core/measures/geo';
import { format, joined } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { ProviderFacts } from '../providers/ProviderFacts';
import { SpotIcon } from './SpotIcon';
import { spotCaption, spotName } from './spots';

interface Props {
  spot: Spot;
  from: Position | null;
  onPress: (spot: Spot) => void;
}

export const SpotRow = ({ spot, from, onPress }: Props): ReactNode => (
  <ListRow
    leading={<SpotIcon kind={spot.kind} />}
    title={spotName(spot)}
    subtitle={joined(
      spotCaption(spot, from),
      isPin(spot) ? spot.startsAt && format.dayAndTime(spot.startsAt) : spot.address,
    )}
    onPress={() => onPress(spot)}
  >
    {!isPin(spot) && <ProviderFacts provider={spot} />}
  </ListRow>
);
