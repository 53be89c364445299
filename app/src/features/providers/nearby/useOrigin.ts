import { useState } from 'react';
import type { Position } from '@garage/core/measures/geo';
import { useLocation } from '../../../platform/location/useLocation';
import { TBILISI } from '../../../platform/map/areas';
import type { Place } from '../../../platform/map/gazetteer';
import { remembered } from '../../../platform/remembered';

export type Town = Pick<Place, 'lat' | 'lng' | 'names'>;

const useLastTown = remembered<{ town: Town }>('account', 'lastTown', {
  town: { ...TBILISI, names: { en: 'Tbilisi', ka: 'თბილისი', ru: 'Тбилиси' } },
});

export interface Origin {
  /** Null while the device is finding itself. */
  position: Position | null;
  /** Null when the position is the device's own. */
  town: Town | null;
  canLocate: boolean;
  choose: (town: Town | null) => void;
}

/** Where "nearby" is: the town that the user chose, or else the device's position, or else their last town. */
export function useOrigin(): Origin {
  const { status, fix } = useLocation({ stepM: 300 });
  const lastTown = useLastTown(({ town }) => town);
  const [chosen, setChosen] = useState<Town | null>(null);
  const canLocate = status === 'located' || status === 'locating';
  const town = chosen ?? (canLocate ? null : lastTown);
  const place = town ?? fix;
  return {
    position: place && { lat: place.lat, lng: place.lng },
    town,
    canLocate,
    choose(next) {
      setChosen(next);
      if (next) useLastTown.setState({ town: next });
    },
  };
}
