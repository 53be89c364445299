import { plural } from '@lingui/core/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import type { Input } from '@garage/core/api/endpoint';
import { getMapArea, type Cluster, type Spot } from '@garage/core/map/contracts';
import type { MapMarker, Viewport } from '../../platform/map/types';
import { useApiQuery } from '../../platform/queries';
import { useColors, useIsDesktop } from '../../ui/theme';
import { SPOT_ICONS, spotColor, spotName } from './spots';
import { REFRESH_MS, type Exploring } from './useExploring';

// Here a cluster spans a few doors, and is listed instead of being zoomed into.
const LIST_CLUSTERS_FROM_ZOOM = 16;

function areaOf(viewport: Viewport | null): Input<typeof getMapArea>['query'] {
  const [west, south, east, north] = viewport?.bounds ?? [0, 0, 0, 0];
  // Half steps keep the clusters from regrouping at every small pinch.
  const zoom = Math.floor((viewport?.zoom ?? 0) * 2 + 0.01) / 2;
  return { west: Math.max(west, -180), south, east: Math.min(east, 180), north, zoom };
}

/** What stands in view. Without a connection, the markers that were last seen stay. */
export function useMarkers({ viewport, center, kinds, selected, select, goTo }: Exploring): {
  markers: MapMarker[];
  error: unknown;
} {
  const colors = useColors();
  const isDesktop = useIsDesktop();
  const { data, error } = useApiQuery(
    getMapArea,
    { query: { ...areaOf(viewport), kinds } },
    { enabled: viewport !== null, refetchInterval: REFRESH_MS },
  );
  const [shown, setShown] = useState(data);
  if (data && data !== shown) setShown(data);

  const zoom = viewport?.zoom ?? 0;
  const chosen = selected && 'id' in selected ? selected : null;

  const ofSpot = (spot: Spot): MapMarker => ({
    id: spot.id,
    lat: spot.lat,
    lng: spot.lng,
    label: spotName(spot),
    icon: SPOT_ICONS[spot.kind],
    color: spotColor(spot.kind, colors),
    selected: spot === chosen,
    onPress() {
      select(spot);
      // The sheet would cover it.
      if (!isDesktop && spot.lat < center.lat) goTo(spot, zoom);
    },
  });

  const ofCluster = (cluster: Cluster): MapMarker => {
    const { lat, lng, count, kind } = cluster;
    return {
      id: `${lat},${lng}`,
      lat,
      lng,
      count,
      label: plural(count, { one: '# place', other: '# places' }),
      icon: MapPin,
      color: kind ? spotColor(kind, colors) : undefined,
      selected: cluster === selected,
      onPress: () => (zoom >= LIST_CLUSTERS_FROM_ZOOM ? select(cluster) : goTo(cluster, zoom + 2)),
    };
  };

  const spots = [...(shown?.spots.filter(({ id }) => id !== chosen?.id) ?? []), ...(chosen ? [chosen] : [])];
  return { markers: [...(shown?.clusters.map(ofCluster) ?? []), ...spots.map(ofSpot)], error };
}
