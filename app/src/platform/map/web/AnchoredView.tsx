import type { Map as WebMap } from 'maplibre-gl';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { Touchable } from '../../../ui/Touchable';
import { mapLibre } from '../mapLibre.web';
import type { Overlay } from '../types';

/** Shows a view in an element that MapLibre keeps over its place. */
export function AnchoredView({
  map,
  lat,
  lng,
  offset: [right, down] = [0, 0],
  zIndex,
  label,
  view,
  onPress,
}: Overlay & { map: WebMap }): ReactNode {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    Object.assign(element.style, { zIndex, pointerEvents: onPress ? 'auto' : 'none' });
    return new mapLibre.Marker({ element });
  });

  useLayoutEffect(() => void marker.setLngLat([lng, lat]).setOffset([right, down]), [marker, lat, lng, right, down]);
  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(
    onPress ? (
      <Touchable aria-label={label} onPress={onPress}>
        {view}
      </Touchable>
    ) : (
      <View {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>{view}</View>
    ),
    marker.getElement(),
  );
}
