import { useEffect, useEffectEvent, useState } from 'react';
import { SPOT_KINDS, type Cluster, type Spot, type SpotKind } from '@garage/core/map/contracts';
import { contains } from '@garage/core/map/mercator';
import type { Position } from '@garage/core/measures/geo';
import { useLocation, type Whereabouts } from '../../platform/location/useLocation';
import { lastAreaOrCountry, TBILISI, useLastArea, ZOOMS } from '../../platform/map/areas';
import type { Camera, Viewport } from '../../platform/map/types';
import { lastAddedPin } from '../pins/lastAdded';

/** How often the map and its list ask for what others have added. */
export const REFRESH_MS = 6000;

/** What the map, its list and its search share. */
export interface Exploring {
  location: Whereabouts;
  camera: Camera;
  /** Null until a map is drawn. */
  viewport: Viewport | null;
  /** The middle of the area that is being looked at. */
  center: Position;
  /** What lists measure from: the user while they are in that area, and otherwise its middle. */
  origin: Position;
  filter: SpotKind[];
  /** The filter as the API takes it. */
  kinds: string;
  /** A cluster is selected when no zoom would part it. */
  selected: Spot | Cluster | null;
  setFilter: (filter: SpotKind[]) => void;
  select: (selected: Spot | Cluster | null) => void;
  goTo: (center: Position, zoom: number) => void;
  /** Selects a spot and brings it into view. */
  reveal: (spot: Spot) => void;
  onMove: (viewport: Viewport) => void;
}

export function useExploring(): Exploring {
  const location = useLocation({ stepM: 25 });
  const { fix } = location;
  const [camera, setCamera] = useState(lastAreaOrCountry);
  const [seen, setSeen] = useState<{ viewport: Viewport; after: Camera } | null>(null);
  const [filter, setFilter] = useState<SpotKind[]>([]);
  const [selected, select] = useState<Exploring['selected']>(null);

  // The first fix moves the map, unless the user has already sent it somewhere.
  if (fix && camera.key === undefined) setCamera({ center: fix, zoom: ZOOMS.town, key: 0 });

  function goTo({ lat, lng }: Position, zoom: number): void {
    setCamera(({ key = 0 }) => ({ center: { lat, lng }, zoom, key: key + 1 }));
    rememberArea({ lat, lng }, zoom);
  }

  function reveal(spot: Spot): void {
    select(spot);
    goTo(spot, Math.max(seen?.viewport.zoom ?? 0, ZOOMS.street));
  }

  function onMove(viewport: Viewport): void {
    setSeen({ viewport, after: camera });
    rememberArea(viewport.center, viewport.zoom);
  }

  const onPinAdded = useEffectEvent(reveal);
  useEffect(() => lastAddedPin.subscribe((pin) => pin && onPinAdded(pin)), []);

  // Until the map has followed the camera, and where there is no map, the camera says where we are.
  const inView = seen?.after === camera ? seen.viewport : null;
  const center = inView?.center ?? ('center' in camera ? camera.center : TBILISI);
  const isUserThere = fix && (inView ? contains(inView.bounds, fix) : camera.key === 0);
  return {
    location,
    camera,
    viewport: seen?.viewport ?? null,
    center,
    origin: isUserThere ? fix : center,
    filter,
    kinds: (filter.length > 0 ? filter : SPOT_KINDS).join(),
    selected,
    setFilter,
    select,
    goTo,
    reveal,
    onMove,
  };
}

function rememberArea(center: Position, zoom: number): void {
  if (zoom >= ZOOMS.region) useLastArea.setState({ area: { center, zoom } });
}
