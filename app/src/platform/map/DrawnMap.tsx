import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useIsOnline } from '../connection';
import { currentLanguage } from '../language';
import { Canvas } from './Canvas';
import { Credit } from './Credit';
import { labelsInView } from './labels';
import { mapStyle, type Geography } from './mapStyle';
import { HereDot, MarkerShape, SELECTED_OFFSET } from './MarkerShape';
import { PALETTES } from './palettes';
import { PlaceName } from './PlaceName';
import type { MapMarker, MapViewProps, Overlay, Viewport } from './types';
import { useStreetStyle } from './useStreetStyle';

const LAYERS = { name: 1, here: 2, cluster: 3, marker: 4, selected: 5 };

const overlayOf = ({ id, lat, lng, label, onPress, ...shape }: MapMarker): Overlay => ({
  // Phones measure an overlay when it is added, so one that changes its shape is added anew.
  id: `${id} ${shape.selected ? 'selected' : (shape.count ?? 1)}`,
  lat,
  lng,
  label,
  onPress,
  view: <MarkerShape {...shape} />,
  zIndex: shape.selected ? LAYERS.selected : shape.count ? LAYERS.cluster : LAYERS.marker,
  offset: shape.selected ? SELECTED_OFFSET : undefined,
});

export function DrawnMap({
  geography,
  markers = [],
  here,
  outlineOnly,
  tone = 'neutral',
  onMove,
  ...props
}: MapViewProps & { geography: Geography }): ReactNode {
  const { t } = useLingui();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isStyleBroken, setIsStyleBroken] = useState(false);
  const [areTilesArriving, setAreTilesArriving] = useState(true);
  const streets = useStreetStyle(!outlineOnly && !isStyleBroken);
  const needsSketch = !useIsOnline() || !streets || !areTilesArriving;
  // A street style is drawn for one ground, and the usual ones are light.
  const palette = PALETTES[tone][useColorScheme() === 'dark' && !streets ? 'dark' : 'light'];
  const style = useMemo(
    () => mapStyle(palette, geography, streets, needsSketch),
    [palette, geography, streets, needsSketch],
  );

  const labels =
    needsSketch && viewport
      ? labelsInView(geography.places, viewport, here ? [...markers, here] : markers, currentLanguage())
      : [];
  const overlays: Overlay[] = [
    ...labels.map(({ name, kind, ...label }) => ({
      ...label,
      view: <PlaceName name={name} kind={kind} palette={palette} />,
      zIndex: LAYERS.name,
    })),
    ...markers.map(overlayOf),
  ];
  if (here)
    overlays.push({
      id: 'here',
      lat: here.lat,
      lng: here.lng,
      label: t`You are here`,
      view: <HereDot />,
      zIndex: LAYERS.here,
    });

  return (
    <>
      <Canvas
        {...props}
        style={style}
        hasStreets={streets !== null}
        overlays={overlays}
        onMove={(moved) => {
          setViewport(moved);
          onMove?.(moved);
        }}
        onStyleFailure={() => setIsStyleBroken(true)}
        onTiles={setAreTilesArriving}
      />
      <Credit palette={palette} />
    </>
  );
}
